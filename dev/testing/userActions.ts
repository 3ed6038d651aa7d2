import { act, fireEvent, screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

import { runAndSettle } from './renderApp';

const TAB_NAMES = ['Stacks', 'Map', 'Tally', 'Shipments', 'Reports'];
/** The tab navigator sets state 32 ms after each change of tab. */
const TAB_SETTLE_MS = 50;

/** Presses the visible control with the accessibility label or text `name`. */
export async function pressControl(name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(/^(button|tab|radio|switch|checkbox|link)$/, { name });
  const isTab = TAB_NAMES.includes(control.props.accessibilityLabel);
  // The handler's promise is not awaited, because it may wait for a dialog's answer.
  await runAndSettle(() => void fireEvent.press(control));
  if (isTab) await act(() => setTimeout(TAB_SETTLE_MS));
}

/** Replaces the text of the visible field labelled `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

/** Opens the picker of the field or chip `label`, and chooses or adds `option`. */
export async function chooseOption(label: string, option: string): Promise<void> {
  await pressControl(new RegExp(`^${label}: `));
  if (screen.queryByLabelText(option)) return pressControl(option);
  await enterText('Search or type a new one', option);
  await pressControl(`Add “${option}”`);
}
