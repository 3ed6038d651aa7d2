import { FirebaseError } from 'firebase/app';

import { runRequest } from './runRequest';

afterEach(() => jest.useRealTimers());

function respondAfter(delayMs) {
  return runRequest(() => new Promise((resolve) => setTimeout(resolve, delayMs, 'response'))).catch(
    (error) => error,
  );
}

test('a response just within 30 s is returned', async () => {
  jest.useFakeTimers();
  const outcome = respondAfter(29_999);

  await jest.runAllTimersAsync();

  expect(await outcome).toBe('response');
});

test('a request with no response after 30 s is unreachable', async () => {
  jest.useFakeTimers();
  const outcome = respondAfter(30_001);

  await jest.runAllTimersAsync();

  expect(await outcome).toMatchObject({ kind: 'unreachable' });
});

test('a synchronous SDK error is a failure', async () => {
  const request = runRequest(() => {
    throw new FirebaseError('invalid-argument', 'Unsupported field value: undefined');
  });

  await expect(request).rejects.toMatchObject({ kind: 'failed' });
});

test('an uncommon Auth error keeps its message', async () => {
  const error = new FirebaseError(
    'auth/operation-not-allowed',
    'Firebase: Error (auth/operation-not-allowed).',
  );

  await expect(runRequest(() => Promise.reject(error))).rejects.toMatchObject({
    kind: 'failed',
    message: error.message,
  });
});
