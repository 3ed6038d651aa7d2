import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createMemoryFiles } from '@dev/testing/memoryFiles';

import { describePhotoStoreContract } from './contracts/photoStoreContract';
import { createDirectoryPhotoStore } from './directoryPhotoStore';
import { createJpegBytes, createRemotePath, uploadBytes } from './testing/samplePhotos';

const directory = mkdtempSync(path.join(tmpdir(), 'sterwood photos '));
const files = createMemoryFiles();
const device = { files, photoStore: createDirectoryPhotoStore({ files, directory }) };

afterAll(() => rmSync(directory, { recursive: true }));

describePhotoStoreContract(async () => ({ device, teamId: 'team', uploaderId: 'user' }));

test('returns the file:// URL of a file with the uploaded bytes', async () => {
  const bytes = createJpegBytes();

  const url = await uploadBytes(device, createRemotePath('team', 'user'), bytes);

  expect(readFileSync(fileURLToPath(url))).toEqual(bytes);
});
