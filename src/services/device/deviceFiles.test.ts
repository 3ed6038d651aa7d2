import { Directory, File } from 'expo-file-system';

import { deviceFiles } from './deviceFiles';

// jest-expo runs expo-file-system's JavaScript against the package's in-memory native module.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

afterEach(async () => {
  jest.restoreAllMocks();
  await deviceFiles.remove('layers');
});

test('writeFile creates the parent directories', async () => {
  await deviceFiles.writeFile('layers/a/name.txt', 'Aladağ');

  expect(await deviceFiles.readText('layers/a/name.txt')).toBe('Aladağ');
});

test('writeFile replaces an existing file', async () => {
  await deviceFiles.writeFile('layers/data', Uint8Array.of(1, 2, 3));
  await deviceFiles.writeFile('layers/data', Uint8Array.of(9));

  expect([...(await deviceFiles.readBytes('layers/data'))]).toEqual([9]);
});

test('a write that fails halfway keeps the previous content', async () => {
  await deviceFiles.writeFile('layers/name.txt', 'previous');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function () {
    write.call(this, 'ne');
    throw new Error('ENOSPC');
  });

  await expect(deviceFiles.writeFile('layers/name.txt', 'next')).rejects.toThrow('ENOSPC');

  expect(await deviceFiles.readText('layers/name.txt')).toBe('previous');
});

test('a writer replaces the file with its appended chunks', async () => {
  await deviceFiles.writeFile('layers/data', Uint8Array.of(7, 7, 7, 7, 7));

  const writer = await deviceFiles.createWriter('layers/data');
  await writer.append(Uint8Array.of(1, 2));
  await writer.append(Uint8Array.of(3));
  await writer.close();

  expect([...(await deviceFiles.readBytes('layers/data'))]).toEqual([1, 2, 3]);
});

test('a reader returns ranges in any order, and fewer bytes at the end', async () => {
  await deviceFiles.writeFile('layers/data', Uint8Array.of(1, 2, 3, 4));

  const reader = await deviceFiles.openReader('layers/data');

  expect(reader.size).toBe(4);
  expect([...(await reader.read(3, 10))]).toEqual([4]);
  expect([...(await reader.read(0, 2))]).toEqual([1, 2]);
});

test('listDirectory returns the names of files and directories', async () => {
  await deviceFiles.writeFile('layers/a/index.json', '{}');
  await deviceFiles.writeFile('layers/my plan.json', '{}');

  expect((await deviceFiles.listDirectory('layers')).sort()).toEqual(['a', 'my plan.json']);
});

test('a missing directory is empty', async () => {
  expect(await deviceFiles.listDirectory('layers')).toEqual([]);
});

// The in-memory module nests a moved directory in its target, unlike the Kotlin and Swift code.
test('moveDirectory creates the parent of the target, but not the target', async () => {
  const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();

  await deviceFiles.moveDirectory('layers/temporary', 'layers/user/a');

  const [target] = move.mock.lastCall;
  expect(target.uri).toMatch(/\/layers\/user\/a\/?$/);
  expect([target.parentDirectory.exists, target.exists]).toEqual([true, false]);
});

test('moveDirectory rejects an existing target', async () => {
  await deviceFiles.writeFile('layers/a/index.json', '{}');
  await deviceFiles.writeFile('layers/b/index.json', '{}');

  await expect(deviceFiles.moveDirectory('layers/a', 'layers/b')).rejects.toThrow('already exists');
});

test.each(['layers/a/index.json', 'layers/a'])('remove deletes %s', async (path) => {
  await deviceFiles.writeFile('layers/a/index.json', '{}');

  await deviceFiles.remove(path);

  expect(await deviceFiles.hasFile('layers/a/index.json')).toBe(false);
});

test('remove accepts a missing path', async () => {
  await expect(deviceFiles.remove('layers/missing')).resolves.toBeUndefined();
});
