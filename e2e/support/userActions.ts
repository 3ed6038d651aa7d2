import type { Locator, Page } from 'playwright-core';

import type { Account } from '@dev/demo/demoAccounts';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Goes from the sign-in screen to Team Select. */
export async function signUp(page: Page, account: Account): Promise<void> {
  await pressButton(page, 'Create an account');
  await enterText(page, 'Your name', account.displayName);
  await enterText(page, 'E-mail', account.email);
  await enterText(page, 'Password', account.password);
  await pressButton(page, 'Create account');
}

/** Opens the editor from the stack list, and fills the number and a new or existing compartment. */
export async function startStack(
  page: Page,
  number: string,
  compartmentCode: string,
): Promise<void> {
  await pressButton(page, 'New stack');
  await enterText(page, 'Stack number', number);
  await pressButton(page, /^Compartment: /);
  const searchField = page.getByLabel('Search or type a new one', { exact: true });
  await searchField.fill(compartmentCode);
  await searchField.press('Enter');
  await searchField.waitFor({ state: 'hidden' });
}

/** Enters a stack of 2 × 1 × 1.5 m in compartment 5, and presses Save. */
export async function saveFirewoodStack(page: Page, number: string): Promise<void> {
  await startStack(page, number, '5');
  await page.getByLabel('Firewood', { exact: true }).click();
  await enterText(page, 'Length', '2');
  await enterText(page, 'Width', '1');
  await enterText(page, 'Height', '1.5');
  await pressButton(page, 'Save');
}

export function findStackRow(page: Page, number: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^Stack ${number},`) });
}
