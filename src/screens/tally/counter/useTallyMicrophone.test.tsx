import { screen } from '@testing-library/react-native';

import { runAndSettle } from '@dev/testing/renderApp';
import { buildTally } from '@dev/testing/tallyBuilders';
import { renderTallyTab, speakTranscript } from '@dev/testing/tallyScreens';
import { pressControl } from '@dev/testing/userActions';

async function startListening({ tally = buildTally(), speech } = {}) {
  const { services } = await renderTallyTab({ records: { tallies: [tally] }, speech });
  await pressControl(/^Compartment 112/);
  await pressControl('Count by voice');
  return services;
}

test('counts a spoken tree and confirms it', async () => {
  const services = await startListening();
  await speakTranscript(services, 'pine thirty-two');
  expect(screen.getByLabelText('Pine 32 cm: 1')).toBeOnTheScreen();
  expect(screen.getByText('Pine 32 cm added')).toBeOnTheScreen();
  expect(screen.getByText('Heard “pine thirty-two”')).toBeOnTheScreen();
});

test('a diameter alone counts for the last species, in the nearest class', async () => {
  const services = await startListening();
  await speakTranscript(services, 'fir thirty');
  await speakTranscript(services, 'twenty nine');
  expect(screen.getByLabelText('Fir 30 cm: 2')).toBeOnTheScreen();
});

test('"undo" removes the last tree', async () => {
  const services = await startListening();
  await speakTranscript(services, 'thirty');
  await speakTranscript(services, 'undo');
  expect(screen.getByText('Pine 30 cm undone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pine 30 cm: 10')).toBeOnTheScreen();
});

test('an interim result is shown and not counted', async () => {
  const { speech } = await startListening();
  await runAndSettle(() => speech.activeRequest.onInterimTranscript('pine thirty'));
  expect(screen.getByText('“pine thirty”')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pine, 10 trees')).toBeOnTheScreen();
});

test.each([
  ['pine three two', 'Nothing counted'],
  ['pine three', 'At least 5 cm'],
  ['pine 320', 'At most 200 cm'],
])('%j counts nothing and says why', async (transcript, expectedTitle) => {
  const services = await startListening();
  await speakTranscript(services, transcript);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(`Heard “${transcript}”`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pine, 10 trees')).toBeOnTheScreen();
});

test('the first tree of a tally needs its species', async () => {
  const services = await startListening({ tally: buildTally({ rows: [] }) });
  await speakTranscript(services, 'thirty');
  expect(screen.getByText('Say the species first')).toBeOnTheScreen();
});

test('"stop" closes the microphone', async () => {
  const services = await startListening();
  await speakTranscript(services, 'stop');
  expect(services.speech.activeRequest).toBeNull();
});

test('listening stops when the screen loses focus', async () => {
  const { speech } = await startListening();
  await pressControl('32 cm has no factor');
  expect(speech.activeRequest).toBeNull();
});

test('a refused permission hides the microphone, and taps still count', async () => {
  await startListening({ speech: { accessAfterPrompt: 'denied' } });
  expect(screen.queryByLabelText('Count by voice')).toBeNull();
  await pressControl('Add Pine 30 cm');
  expect(screen.getByLabelText('Pine 30 cm: 11')).toBeOnTheScreen();
});
