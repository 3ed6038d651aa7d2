import { LIMITS } from '@/domain/limits';
import { createJpegBytes } from '@dev/backend/testing/samplePhotos';
import { createPhotoTeam, getStoredPhoto, listPhotoFiles, takePhoto } from '@dev/testing/photoTeam';

/** Returns the owner's copy of a photo record that the member has uploaded. */
async function receivePhoto() {
  const team = await createPhotoTeam();
  const { id } = await takePhoto(team.memberDevice, team.stack);
  await team.syncAll();
  const device = team.ownerDevice;
  const download = jest.spyOn(device.services.photoStore, 'get');
  return { device, download, photo: getStoredPhoto(device, id) };
}

test('a photo over the size limit is refused before anything is stored', async () => {
  const { memberDevice, stack } = await createPhotoTeam();

  const result = takePhoto(memberDevice, stack, createJpegBytes(LIMITS.maxPhotoBytes + 1));

  await expect(result).rejects.toThrow('at most 4 MB');
  expect(await listPhotoFiles(memberDevice)).toEqual([]);
});

test('the file is removed if its record cannot be stored', async () => {
  const { memberDevice, stack } = await createPhotoTeam();
  jest.spyOn(memberDevice.session.records, 'createRecord').mockRejectedValue(new Error('Full'));

  await expect(takePhoto(memberDevice, stack)).rejects.toThrow('Full');

  expect(await listPhotoFiles(memberDevice)).toEqual([]);
});

test('no record is stored if the file cannot be written', async () => {
  const { memberDevice, stack } = await createPhotoTeam();
  jest.spyOn(memberDevice.services.files, 'writeFile').mockRejectedValue(new Error('Full'));

  await expect(takePhoto(memberDevice, stack)).rejects.toThrow('Full');

  expect(memberDevice.session.records.state.getState().photos.listAll()).toEqual([]);
});

test('a downloaded photo is available offline after a restart', async () => {
  const { device, photo } = await receivePhoto();
  const uri = await device.session.photos.loadPhotoUri(photo);

  device.setOnline(false);
  await device.start();

  expect(await device.session.photos.loadPhotoUri(photo)).toBe(uri);
});

test('simultaneous loads share one download', async () => {
  const { device, download, photo } = await receivePhoto();

  await Promise.all([photo, photo].map(device.session.photos.loadPhotoUri));

  expect(download).toHaveBeenCalledTimes(1);
});

test('a failed download can be repeated', async () => {
  const { device, download, photo } = await receivePhoto();
  download.mockRejectedValueOnce(new Error('No connection'));

  await expect(device.session.photos.loadPhotoUri(photo)).rejects.toThrow('No connection');

  expect(await device.session.photos.loadPhotoUri(photo)).toEqual(expect.any(String));
});

test('a photo that its photographer has not uploaded has no URI', async () => {
  const { device, photo } = await receivePhoto();

  expect(await device.session.photos.loadPhotoUri({ ...photo, remoteUrl: null })).toBeNull();
});
