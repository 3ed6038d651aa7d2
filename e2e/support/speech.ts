import type { Page } from 'playwright-core';

/** Types `transcript` into the speech stand-in, as the final result of the running recognition. */
export async function speakTranscript(page: Page, transcript: string): Promise<void> {
  const input = page.getByLabel('Transcript');
  await input.fill(transcript);
  await input.press('Enter');
}
