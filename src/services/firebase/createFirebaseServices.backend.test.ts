import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { deleteApp, getApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { EMULATOR_PROJECT_ID } from '@dev/backend/emulatorConfig';
import { createJpegBytes, uploadBytes } from '@dev/backend/testing/samplePhotos';
import { createSampleRecord } from '@dev/backend/testing/sampleRecords';
import {
  connectEmulatorDevice,
  createCredentials,
  getCurrentUser,
  signUp,
} from '@dev/backend/testing/testDevices';

import { createFirebaseServices } from './createFirebaseServices';
import { toPhotoUrl } from './photoUrl';

const HOST = '127.0.0.1';
const STACKS = { teamId: 'team', collection: 'stacks' };
const REMOTE_PATH = 'team/user/photo.jpg';

// After a failed request, the Auth SDK leaves a 30 s timer that would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });

const handleRequest = jest.fn();
const server = createServer(handleRequest);
let user;
let device;

function dropConnections() {
  handleRequest.mockReset().mockImplementation((request) => request.socket.destroy());
}

function respondWith(status, body) {
  handleRequest
    .mockReset()
    .mockImplementation((_request, response) => response.writeHead(status).end(body));
}

/** Signs up on the emulator, then restarts the app with `server` as every Firebase endpoint. */
beforeAll(async () => {
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  const appName = randomUUID();
  const { files, ...firstRun } = await signUp(connectEmulatorDevice(appName));
  const { apiKey } = getApp(appName).options;
  await deleteApp(getApp(appName));

  dropConnections();
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey }, appName);
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(auth, `http://${HOST}:${port}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), HOST, port);
  connectFunctionsEmulator(getFunctions(app), HOST, port);
  const photoEndpointUrl = `http://${HOST}:${port}/photos`;
  device = { ...createFirebaseServices({ app, auth, files, photoEndpointUrl }), files };
  user = firstRun.user;
  await auth.authStateReady();
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const REQUESTS = {
  signIn: () => device.auth.signIn(createCredentials()),
  signUp: () => device.auth.signUp({ ...createCredentials(), displayName: 'Test User' }),
  sendPasswordReset: () => device.auth.sendPasswordReset(user.email),
  listTeams: () => device.teamApi.listTeams(user.id),
  getTeam: () => device.teamApi.getTeam('team', user.id),
  createTeam: () => device.teamApi.createTeam('Test District'),
  readServerTime: () => device.remoteRecords.readServerTime(user.id),
  pushRecord: () => device.remoteRecords.pushRecord(STACKS, createSampleRecord('stacks', user.id)),
  deleteRecordAsOwner: () => device.remoteRecords.deleteRecordAsOwner(STACKS, 'stack', 1),
  getRecord: () => device.remoteRecords.getRecord(STACKS, 'stack'),
  countRecords: () => device.remoteRecords.countRecords(STACKS),
  pullRecords: () => device.remoteRecords.pullRecords(STACKS, 0, async () => undefined),
  uploadPhoto: () => uploadBytes(device, REMOTE_PATH, createJpegBytes()),
  getPhoto: () => device.photoStore.get(toPhotoUrl(REMOTE_PATH)),
};

test('the persisted user is reported with no connection', async () => {
  expect(await getCurrentUser(device.auth)).toEqual(user);
});

describe.each(Object.keys(REQUESTS))('%s', (name) => {
  test('is unreachable when the connection drops', async () => {
    dropConnections();

    await expect(REQUESTS[name]()).rejects.toMatchObject({
      kind: 'unreachable',
      message: 'Could not reach the server. Check your connection and try again.',
    });
  });

  test('is unreachable behind a 503 error page', async () => {
    respondWith(503, '<html>Service Unavailable</html>');

    await expect(REQUESTS[name]()).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

test.each([
  [
    'createTeam',
    '{"error":{"status":"INTERNAL","message":"INTERNAL"}}',
    'Something went wrong on the server. Try again.',
  ],
  ['getPhoto', 'Internal Server Error', 'The photo server returned error 500.'],
])('%s fails when the function crashes', async (name, body, message) => {
  respondWith(500, body);

  await expect(REQUESTS[name]()).rejects.toMatchObject({ kind: 'failed', message });
});

test.each(['get', 'remove'])('photoStore.%s sends no request for an HTTP URL', async (method) => {
  respondWith(200, '');
  const url = `http://${HOST}:${server.address().port}/${REMOTE_PATH}`;

  await expect(device.photoStore[method](url)).rejects.toThrow('invalid address');
  expect(handleRequest).not.toHaveBeenCalled();
});
