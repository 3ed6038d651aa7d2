import { screen, waitFor } from '@testing-library/react-native';

/** Resolves when no export is running. */
export function waitForExport(): Promise<void> {
  return waitFor(() => {
    if (screen.queryByLabelText('Export progress')) throw new Error('The export is still running');
  });
}
