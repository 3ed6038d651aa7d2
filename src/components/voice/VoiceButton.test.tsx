import { screen } from '@testing-library/react-native';

import { renderTeam, runAndSettle } from '@dev/testing/renderApp';
import { speakTranscript } from '@dev/testing/tallyScreens';
import { enterText, pressControl } from '@dev/testing/userActions';

async function openStackEditor(speech = {}) {
  const { services } = await renderTeam({
    prepare: (device) => void Object.assign(device.speech, speech),
  });
  await pressControl('New stack');
  return services;
}

async function speakIntoField(services, fieldLabel, transcript) {
  await pressControl(`Speak ${fieldLabel}`);
  await speakTranscript(services, transcript);
}

test('acceptance check 7: "two point five" in the length field reads 2.5', async () => {
  const services = await openStackEditor();
  await speakIntoField(services, 'Length', 'two point five');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('2.5');
});

test('shows which field is listening', async () => {
  await openStackEditor();
  await pressControl('Speak Width');
  expect(screen.getByText('Listening: Width')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop listening')).toBeOnTheScreen();
});

test('ambiguous speech keeps the value and shows the heard text', async () => {
  const services = await openStackEditor();
  await enterText('Length', '3');
  await speakIntoField(services, 'Length', 'two five');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('3');
  expect(screen.getByText('Heard “two five”')).toBeOnTheScreen();
});

test('a spoken value is validated like a typed one', async () => {
  const services = await openStackEditor();
  await speakIntoField(services, 'Length', 'forty');
  expect(screen.getByText('At most 30 m')).toBeOnTheScreen();
});

test("a log piece converts a spoken unit to its field's unit", async () => {
  const services = await openStackEditor();
  await pressControl('Logs');
  await speakIntoField(services, 'Mid-diameter', 'point three metres');
  expect(screen.getByLabelText('Mid-diameter')).toHaveDisplayValue('30');
});

test('"A twelve" gives the stack number A-12', async () => {
  const services = await openStackEditor();
  await speakIntoField(services, 'Stack number', 'A twelve');
  expect(screen.getByLabelText('Stack number')).toHaveDisplayValue('A-12');
});

test('a pick list takes the spoken option', async () => {
  const services = await openStackEditor();
  await speakIntoField(services, 'Species', 'beach');
  expect(screen.getByRole('button', { name: 'Species: Beech' })).toBeOnTheScreen();
});

test('dictation is appended to text typed while listening', async () => {
  const services = await openStackEditor();
  await pressControl('Speak Note');
  await enterText('Note', 'Wet ground.');
  await speakTranscript(services, 'Use the upper road.');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wet ground. Use the upper road.');
});

test('a recognizer failure says what to do', async () => {
  const { speech } = await openStackEditor();
  await pressControl('Speak Length');
  await runAndSettle(() => speech.emitResult({ status: 'failed', failure: 'offlineModelMissing' }));
  expect(screen.getByText('Offline speech is not installed')).toBeOnTheScreen();
});

test('a refused permission hides every voice button', async () => {
  await openStackEditor({ accessAfterPrompt: 'denied' });
  await pressControl('Speak Length');
  expect(screen.queryAllByLabelText(/^Speak /)).toEqual([]);
});

test('a phone with no engine shows no voice button', async () => {
  await openStackEditor({ access: 'noEngine' });
  expect(screen.queryAllByLabelText(/^Speak /)).toEqual([]);
});

test('leaving the editor closes the microphone', async () => {
  const { speech } = await openStackEditor();
  await pressControl('Speak Length');
  await pressControl('Back');
  expect(speech.activeRequest).toBeNull();
});
