import { LIMITS } from '@/domain/limits';
import { getEmulatorFunctionUrl } from '@dev/backend/createEmulatorServices';
import { EMULATOR_LOOPBACK_HOST } from '@dev/backend/emulatorConfig';
import { createFunctionCaller } from '@dev/backend/testing/functionRequests';
import { createJpegBytes, createRemotePath } from '@dev/backend/testing/samplePhotos';

// The suites in dev/backend/contracts cover the requests that the app makes, for every caller.

const ENDPOINT_URL = getEmulatorFunctionUrl(EMULATOR_LOOPBACK_HOST, 'handlePhotoRequest');

let uploader;
let teamId;
let remotePath;

beforeAll(async () => {
  uploader = await createFunctionCaller();
  teamId = (await uploader.teamApi.createTeam('Test District')).team.id;
});

beforeEach(() => {
  remotePath = createRemotePath(teamId, uploader.user.id);
});

function sendRequest(
  method,
  { body, headers = { Authorization: `Bearer ${uploader.idToken}` } } = {},
) {
  return fetch(`${ENDPOINT_URL}?path=${remotePath}`, {
    method,
    body,
    headers: { ...headers, ...(body && { 'Content-Type': 'image/jpeg' }) },
  });
}

describe.each(['PUT', 'GET', 'DELETE'])('%s', (method) => {
  test.each([{}, { Authorization: 'Bearer invalid' }])(
    'with the headers %j is 401',
    async (headers) => {
      expect((await sendRequest(method, { headers })).status).toBe(401);
    },
  );
});

test.each([
  ['no body', undefined, 'Only JPEG photos can be uploaded.'],
  ['HTML', Buffer.from('<html></html>'), 'Only JPEG photos can be uploaded.'],
  ['1 byte too many', createJpegBytes(LIMITS.maxPhotoBytes + 1), 'A photo can be at most 4 MB.'],
])('an upload with %s is refused', async (_description, body, message) => {
  const response = await sendRequest('PUT', { body });

  expect([response.status, await response.json()]).toEqual([400, { message }]);
});

test('concurrent uploads of different bytes store exactly one', async () => {
  const responses = await Promise.all(
    [createJpegBytes(), createJpegBytes()].map((body) => sendRequest('PUT', { body })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('a download is a JPEG that no cache may keep', async () => {
  await sendRequest('PUT', { body: createJpegBytes() });

  const { headers } = await sendRequest('GET');

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
});

test('POST is 405', async () => {
  expect((await sendRequest('POST')).status).toBe(405);
});

test('a CORS preflight allows the Authorization header', async () => {
  const { headers } = await sendRequest('OPTIONS', {
    headers: {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'PUT',
      'Access-Control-Request-Headers': 'authorization',
    },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': 'http://localhost:8081',
    'access-control-allow-headers': 'authorization',
  });
});
