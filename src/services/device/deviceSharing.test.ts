import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceSharing } from './deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const WORKBOOK = {
  fileName: 'Stack list.xlsx',
  mimeType: 'application/x-workbook',
  uti: 'org.example.workbook',
  bytes: Uint8Array.of(1, 2, 3),
};

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('shares a file under its own name', async () => {
  await deviceSharing.shareFile(WORKBOOK);

  expect(getSharedFile().name).toBe('Stack list.xlsx');
});

test('passes the MIME type for Android and the type identifier for iOS', async () => {
  await deviceSharing.shareFile(WORKBOOK);

  expect(shareAsync.mock.lastCall[1]).toMatchObject({
    mimeType: WORKBOOK.mimeType,
    UTI: WORKBOOK.uti,
  });
});

test('replaces an earlier export with the same name', async () => {
  await deviceSharing.shareFile(WORKBOOK);
  await deviceSharing.shareFile({ ...WORKBOOK, bytes: Uint8Array.of(9) });

  expect([...(await getSharedFile().bytes())]).toEqual([9]);
});

test('shares text through the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceSharing.shareText('Invite code ABCD2345');

  expect(share).toHaveBeenCalledWith({ message: 'Invite code ABCD2345' });
});
