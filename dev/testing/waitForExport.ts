import { screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

import { runAndSettle } from './renderApp';

const POLL_INTERVAL_MS = 30;

/** Renders each step of a running export, until the export has ended. */
export async function waitForExport(): Promise<void> {
  while (screen.queryByLabelText('Export progress')) {
    await runAndSettle(() => setTimeout(POLL_INTERVAL_MS));
  }
}
