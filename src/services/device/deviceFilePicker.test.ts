import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { deviceFilePicker } from './deviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

const ATTACHMENT_URI = 'content://mail.provider/messages/12/attachments/0.1';

let latestUrl;
let urlListener;

beforeEach(() => {
  latestUrl = null;
  Linking.getLinkingURL.mockImplementation(() => latestUrl);
  Linking.clearInitialURL.mockImplementation(() => (latestUrl = null));
  Linking.addEventListener.mockImplementation((_type, listener) => {
    urlListener = listener;
    return { remove: () => (urlListener = undefined) };
  });
});

afterEach(() => jest.restoreAllMocks());

function createFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file.uri;
}

function openUrl(url) {
  latestUrl = url;
  urlListener?.({ url });
}

function collectOpenedFiles() {
  const files = [];
  deviceFilePicker.subscribeToOpenedFiles((file) => files.push(file));
  return files;
}

test('a cancelled picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile()).toBeNull();
});

test('the picker accepts every type, and copies the file only on iOS', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await deviceFilePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });
});

test('a picked file has its display name, and its size even if the picker reports none', async () => {
  const uri = createFile(`${Paths.cache.uri}DocumentPicker/5f2c.kmz`);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Plan.kmz' }] });

  expect(await deviceFilePicker.pickFile()).toMatchObject({ name: 'Plan.kmz', size: 3 });
});

test('a content URI is read without a file handle', async () => {
  const open = jest.spyOn(File.prototype, 'open');
  const files = collectOpenedFiles();
  openUrl(createFile(ATTACHMENT_URI));

  const reader = await files[0].openReader();

  expect([...(await reader.read(1, 10))]).toEqual([2, 3]);
  expect(open).not.toHaveBeenCalled();
});

test.each([
  ['content://files.provider/Download/Alada%C4%9F%202027.KMZ', /^Aladağ 2027\.KMZ$/],
  ['content://storage.documents/document/primary%3Aplan.kml', /^plan\.kml$/],
  ['content://storage.documents/document/primary%3AMaps%2Fplan.kml', /^plan\.kml$/],
  [ATTACHMENT_URI, /^Attachment \d+ \w+ \d\d:\d\d$/],
])('the file at %s is named %s', (uri, expectedName) => {
  const files = collectOpenedFiles();

  openUrl(createFile(uri));

  expect(files[0].name).toMatch(expectedName);
});

test('a file in the iOS Inbox moves to the cache and stays readable', async () => {
  const uri = createFile('file:///container/Documents/Inbox/plan.kmz');
  const files = collectOpenedFiles();

  openUrl(uri);

  expect(new File(uri).exists).toBe(false);
  expect([...(await (await files[0].openReader()).read(0, 3))]).toEqual([1, 2, 3]);
});

test('the file that launched the app is reported to the first subscriber only', () => {
  latestUrl = createFile(ATTACHMENT_URI);

  expect(collectOpenedFiles()).toHaveLength(1);
  expect(collectOpenedFiles()).toHaveLength(0);
});

test('a reported file is not repeated to a later subscriber', () => {
  collectOpenedFiles();
  openUrl(createFile(ATTACHMENT_URI));

  expect(collectOpenedFiles()).toEqual([]);
});

test('a launch URL that is no longer readable is ignored', () => {
  latestUrl = 'content://mail.provider/expired';

  expect(collectOpenedFiles()).toEqual([]);
});

test('a link that is not a file is ignored', () => {
  const files = collectOpenedFiles();

  openUrl('sterwood://stacks');

  expect(files).toEqual([]);
});
