import { pressControl } from './userActions';

/** Opens Settings from a tab, and then the menu row whose title is `rowTitle`. */
export async function openSettings(rowTitle?: string): Promise<void> {
  await pressControl('Settings');
  if (rowTitle) await pressControl(new RegExp(`^${rowTitle},`));
}
