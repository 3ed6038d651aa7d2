import { fireEvent, screen } from '@testing-library/react-native';

import { runAndSettle } from './renderApp';

/** Presses the visible control with the accessibility label or text `name`. */
export async function pressControl(name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(/^(button|tab|radio|switch|checkbox|link)$/, { name });
  // The handler's promise is not awaited, because it may wait for a dialog's answer.
  await runAndSettle(() => void fireEvent.press(control));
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
