import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeSpeech } from '@dev/testing/fakeSpeech';

import { createVoiceController } from './voiceController';

async function createController(speechOverrides = {}) {
  const speech = Object.assign(createFakeSpeech(), speechOverrides);
  const connectivity = {
    subscribeToNetwork(listener) {
      connectivity.setOnline = listener;
      return () => {};
    },
    subscribeToForeground(listener) {
      connectivity.setForeground = listener;
      listener(true);
      return () => {};
    },
  };
  const controller = createVoiceController({ speech, connectivity });
  controller.connect();
  await flushPromises();

  async function startListening(mode = 'value', ownerId = 'owner') {
    const handlers = { onTranscripts: jest.fn(), onProblem: jest.fn() };
    void controller.startListening({ ownerId, mode, expectedPhrases: [], ...handlers });
    await flushPromises();
    return handlers;
  }
  async function emitResult(result) {
    speech.emitResult(result);
    await flushPromises();
  }
  const emitTranscript = (text) => emitResult({ status: 'recognized', transcripts: [text] });
  const getState = controller.state.getState;
  return { speech, connectivity, controller, getState, startListening, emitResult, emitTranscript };
}

test('asks for permission at first use only', async () => {
  const { speech, startListening } = await createController();
  expect(speech.promptCount).toBe(0);
  await startListening();
  await startListening();
  expect(speech.promptCount).toBe(1);
});

test.each(['denied', 'noEngine'])('is unavailable with access %s', async (access) => {
  const { getState } = await createController({ access });
  expect(getState().isAvailable).toBe(false);
});

test('stays unavailable after a refusal that the system would let it repeat', async () => {
  const voice = await createController({ accessAfterPrompt: 'undetermined' });
  const { onProblem } = await voice.startListening();
  voice.connectivity.setForeground(true);
  await flushPromises();
  expect(onProblem).toHaveBeenCalledWith('denied');
  expect(voice.getState().isAvailable).toBe(false);
});

test('becomes available after a grant in the system settings', async () => {
  const { speech, connectivity, getState } = await createController({ access: 'denied' });
  speech.access = 'granted';
  connectivity.setForeground(true);
  await flushPromises();
  expect(getState().isAvailable).toBe(true);
});

test('tells the recognizer that the phone is offline', async () => {
  const { speech, connectivity, startListening } = await createController();
  connectivity.setOnline(false);
  await startListening();
  expect(speech.activeRequest.isOnline).toBe(false);
});

test('stops after one value', async () => {
  const { speech, getState, startListening, emitTranscript } = await createController();
  await startListening('value');
  await emitTranscript('four');
  expect(speech.activeRequest).toBeNull();
  expect(getState().listeningOwnerId).toBeNull();
});

test('delivers each command once and listens on through silence', async () => {
  const { startListening, emitResult, emitTranscript } = await createController();
  const { onTranscripts } = await startListening('command');
  await emitTranscript('thirty');
  await emitResult({ status: 'silence' });
  await emitTranscript('thirty');
  expect(onTranscripts.mock.calls).toEqual([[['thirty']], [['thirty']]]);
});

test('stops listening for commands after 100 silences', async () => {
  const { speech, startListening, emitResult } = await createController();
  const { onProblem } = await startListening('command');
  for (let index = 0; index < 100; index += 1) await emitResult({ status: 'silence' });
  expect(onProblem).toHaveBeenCalledWith('silence');
  expect(speech.activeRequest).toBeNull();
});

test('reports a failure and stops', async () => {
  const { speech, startListening, emitResult } = await createController();
  const { onProblem } = await startListening('command');
  await emitResult({ status: 'failed', failure: 'network' });
  expect(onProblem).toHaveBeenCalledWith('network');
  expect(speech.activeRequest).toBeNull();
});

test('finishing ends command mode', async () => {
  const { speech, controller, startListening } = await createController();
  const { onProblem } = await startListening('command');
  controller.finishListening();
  await flushPromises();
  expect(speech.activeRequest).toBeNull();
  expect(onProblem).not.toHaveBeenCalled();
});

test('a second control takes over the microphone', async () => {
  const { startListening, emitTranscript } = await createController();
  const first = await startListening('value', 'length');
  const second = await startListening('value', 'width');
  await emitTranscript('four');
  expect(first.onTranscripts).not.toHaveBeenCalled();
  expect(second.onTranscripts).toHaveBeenCalledWith(['four']);
});

test('closes the microphone when the app leaves the foreground', async () => {
  const { speech, connectivity, startListening } = await createController();
  await startListening('command');
  connectivity.setForeground(false);
  await flushPromises();
  expect(speech.activeRequest).toBeNull();
});
