import { once } from 'node:events';
import { createServer } from 'node:net';

import { checkPortsAreFree, findChromium } from './prerequisites';

afterEach(() => jest.restoreAllMocks());

test('a busy port is named with its purpose', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address();

  await expect(checkPortsAreFree({ firestore: port })).rejects.toThrow(`${port} (firestore)`);
  server.close();
});

test('CHROMIUM_PATH takes precedence over PATH', () => {
  jest.replaceProperty(process, 'env', { ...process.env, CHROMIUM_PATH: process.execPath });
  expect(findChromium()).toBe(process.execPath);
});

test('a wrong CHROMIUM_PATH is named', () => {
  jest.replaceProperty(process, 'env', { ...process.env, CHROMIUM_PATH: '/missing/chromium' });
  expect(findChromium).toThrow('/missing/chromium');
});
