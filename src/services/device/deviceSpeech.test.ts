import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { deviceSpeech } from './deviceSpeech';

jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const emitter = new EventEmitter();
  return {
    ExpoSpeechRecognitionModule: {
      emitter,
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
    },
  };
});

const isAndroid = Platform.OS === 'android';

function emitResult(isFinal, ...transcripts) {
  const results = transcripts.map((transcript) => ({ transcript, confidence: 1, segments: [] }));
  recognizer.emitter.emit('result', { isFinal, results });
}

function emitError(error) {
  recognizer.emitter.emit('error', { error, message: error });
}

async function emitEnd() {
  recognizer.emitter.emit('end', null);
  await jest.advanceTimersByTimeAsync(0);
}

async function startRecognition(overrides = {}) {
  const recognition = deviceSpeech.startRecognition({
    mode: 'value',
    expectedPhrases: ['Pine'],
    isOnline: true,
    onInterimTranscript: jest.fn(),
    ...overrides,
  });
  await jest.advanceTimersByTimeAsync(0);
  return recognition;
}

function getStartOptions() {
  return recognizer.start.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(recognizer, {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(() => emitError('aborted')),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    supportsRecording: () => true,
    getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: [] }),
    androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_success' })),
    requestPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  });
});

afterEach(async () => {
  await emitEnd();
  jest.useRealTimers();
});

describe('access', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('permission %j is %s', async (permission, expected) => {
    recognizer.getPermissionsAsync = async () => permission;
    expect(await deviceSpeech.getAccess()).toBe(expected);
  });

  test('reports a phone with no engine', async () => {
    recognizer.isRecognitionAvailable = () => false;
    recognizer.supportsOnDeviceRecognition = () => false;
    expect(await deviceSpeech.getAccess()).toBe('noEngine');
  });

  test('a grant requests the offline model, on Android only', async () => {
    await deviceSpeech.requestAccess();
    await jest.advanceTimersByTimeAsync(0);
    expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});

describe('options', () => {
  test('a value uses the hints for short utterances', async () => {
    await startRecognition();
    expect(getStartOptions()).toMatchObject({
      lang: 'en-US',
      contextualStrings: ['Pine'],
      maxAlternatives: 5,
      iosTaskHint: 'confirmation',
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
      requiresOnDeviceRecognition: false,
      continuous: false,
    });
  });

  test('dictation adds punctuation', async () => {
    await startRecognition({ mode: 'dictation' });
    expect(getStartOptions()).toMatchObject({ iosTaskHint: 'dictation', addsPunctuation: true });
  });

  test('recognizes on the device when offline', async () => {
    await startRecognition({ isOnline: false });
    expect(getStartOptions().requiresOnDeviceRecognition).toBe(true);
  });

  test('uses an installed model online too, on Android only', async () => {
    recognizer.getSupportedLocales = async () => ({ installedLocales: ['en-US'] });
    await startRecognition();
    expect(getStartOptions().requiresOnDeviceRecognition).toBe(isAndroid);
  });

  test('a command is continuous until its final result, on Android only', async () => {
    const { result } = await startRecognition({ mode: 'command' });
    emitResult(true, 'pine 32');
    expect((await result).status).toBe('recognized');
    expect(getStartOptions().continuous).toBe(isAndroid);
    expect(recognizer.abort).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});

describe('events', () => {
  test('returns the alternatives of the final result', async () => {
    const { result } = await startRecognition();
    emitResult(true, ' 2.5', 'to .5', '');
    expect(await result).toEqual({ status: 'recognized', transcripts: ['2.5', 'to .5'] });
  });

  test('reports an interim result without returning it', async () => {
    const onInterimTranscript = jest.fn();
    const { result } = await startRecognition({ onInterimTranscript });
    emitResult(false, 'thirty');
    recognizer.emitter.emit('nomatch', null);
    await emitEnd();
    expect(onInterimTranscript).toHaveBeenCalledWith('thirty');
    expect(await result).toEqual({ status: 'silence' });
  });

  test('a repeated final result does not reach the next recognition', async () => {
    await startRecognition();
    emitResult(true, 'pine 32');
    const { result } = await startRecognition();
    emitResult(true, ' pine 32');
    await emitEnd();
    emitResult(true, 'fir 28');
    expect(await result).toEqual({ status: 'recognized', transcripts: ['fir 28'] });
  });

  test.each([
    ['no-speech', { status: 'silence' }],
    ['speech-timeout', { status: 'silence' }],
    ['aborted', { status: 'cancelled' }],
    ['not-allowed', { status: 'failed', failure: 'denied' }],
    ['service-not-allowed', { status: 'failed', failure: 'engineDisabled' }],
    ['language-not-supported', { status: 'failed', failure: 'engineDisabled' }],
    ['network', { status: 'failed', failure: 'network' }],
    ['audio-capture', { status: 'failed', failure: 'microphone' }],
    ['interrupted', { status: 'failed', failure: 'microphone' }],
    ['busy', { status: 'failed', failure: 'unknown' }],
    ['client', { status: 'failed', failure: 'unknown' }],
    ['unknown', { status: 'failed', failure: 'unknown' }],
  ])('error %s gives %j', async (code, expected) => {
    const { result } = await startRecognition();
    emitError(code);
    expect(await result).toEqual(expected);
  });

  test('an unsupported language offline means that the model is missing', async () => {
    const { result } = await startRecognition({ isOnline: false });
    emitError('language-not-supported');
    expect(await result).toEqual({ status: 'failed', failure: 'offlineModelMissing' });
  });

  test('an error without an end event does not block the next recognition', async () => {
    await startRecognition();
    emitError('not-allowed');
    await startRecognition();
    await jest.advanceTimersByTimeAsync(1000);
    expect(recognizer.start).toHaveBeenCalledTimes(2);
  });

  test('removes its listeners at the end event', async () => {
    await startRecognition();
    await emitEnd();
    expect(recognizer.emitter.eventNames()).toEqual([]);
  });
});

describe('stopping', () => {
  test('finish returns what was said', async () => {
    const recognition = await startRecognition();
    recognizer.stop.mockImplementation(() => emitResult(true, 'four'));
    recognition.finish();
    expect(await recognition.result).toEqual({ status: 'recognized', transcripts: ['four'] });
  });

  test('cancel aborts the recognizer', async () => {
    const recognition = await startRecognition();
    recognition.cancel();
    expect(await recognition.result).toEqual({ status: 'cancelled' });
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
  });

  test('a recognition cancelled while queued never opens the microphone', async () => {
    (await startRecognition()).cancel();
    (await startRecognition()).cancel();
    await emitEnd();
    expect(recognizer.start).toHaveBeenCalledTimes(1);
  });
});
