import { randomUUID } from 'node:crypto';

import { getApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';

import { getEmulatorFunctionUrl } from '../createEmulatorServices';
import { EMULATOR_LOOPBACK_HOST } from '../emulatorConfig';
import { connectEmulatorDevice, signUp, type SignedInDevice } from './testDevices';

export type FunctionCaller = SignedInDevice & { idToken: string };

/** Signs up a user whose ID token a test can send without the client services. */
export async function createFunctionCaller(): Promise<FunctionCaller> {
  const appName = randomUUID();
  const device = await signUp(connectEmulatorDevice(appName));
  const idToken = await getAuth(getApp(appName)).currentUser?.getIdToken();
  if (!idToken) throw new Error('No user is signed in after signUp');
  return { ...device, idToken };
}

/** Returns the response body of a callable function: `{ result }` or `{ error }`. */
export async function postToFunction(
  name: string,
  data: unknown,
  idToken: string,
): Promise<unknown> {
  const response = await fetch(getEmulatorFunctionUrl(EMULATOR_LOOPBACK_HOST, name), {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  return response.json();
}
