import { ServiceError } from '@/services/serviceError';
import { createPhotoTeam, getStoredPhoto, takePhoto } from '@dev/testing/photoTeam';

import { getUploadState } from './photoRecords';

const UNREACHABLE = new ServiceError('unreachable', 'No connection.');

function readUploadState(device, photoId) {
  const { uploadErrors } = device.session.photos.state.getState();
  return getUploadState(getStoredPhoto(device, photoId), uploadErrors);
}

/** Starts the member's device offline, with one queued photo. */
async function queuePhoto() {
  const team = await createPhotoTeam();
  const device = team.memberDevice;
  device.setOnline(false);
  const photo = await takePhoto(device, team.stack);
  const upload = jest.spyOn(device.services.photoStore, 'upload');
  async function reconnect() {
    device.setOnline(true);
    await team.clock.advance(0);
  }
  return { ...team, device, photo, upload, reconnect };
}

/** Holds the next upload until the returned function is called. */
function delayUpload(upload) {
  return new Promise((onStarted) => {
    upload.mockImplementationOnce(
      (...paths) =>
        new Promise((resolve) => {
          onStarted(() => resolve(upload(...paths)));
        }),
    );
  });
}

test('a photo stays queued while offline, without a request', async () => {
  const { device, photo, upload, clock } = await queuePhoto();

  await clock.advance(600_000);

  expect(readUploadState(device, photo.id)).toBe('queued');
  expect(upload).not.toHaveBeenCalled();
});

test('reconnecting uploads the photo under its photographer', async () => {
  const { device, photo, reconnect, backend, teamId, member } = await queuePhoto();

  await reconnect();

  expect(readUploadState(device, photo.id)).toBe('uploaded');
  expect(backend.listPhotoPaths()).toEqual([`${teamId}/${member.id}/${photo.id}.jpg`]);
});

test('a queued photo survives a restart', async () => {
  const { device, photo, reconnect } = await queuePhoto();

  await device.start();
  await reconnect();

  expect(readUploadState(device, photo.id)).toBe('uploaded');
});

test('a slow upload stays queued and is sent once', async () => {
  const { device, photo, upload, reconnect, clock } = await queuePhoto();
  void delayUpload(upload);
  await reconnect();

  device.session.photos.retryFailed();
  await clock.advance(120_000);

  expect(readUploadState(device, photo.id)).toBe('queued');
  expect(upload).toHaveBeenCalledTimes(1);
});

test('a refused upload fails, keeps its file and is not repeated', async () => {
  const { device, photo, upload, reconnect, clock } = await queuePhoto();
  upload.mockRejectedValue(new ServiceError('denied', 'Not a member.'));

  await reconnect();
  await clock.advance(600_000);

  expect(readUploadState(device, photo.id)).toBe('failed');
  expect(await device.session.photos.loadPhotoUri(photo)).not.toBeNull();
  expect(upload).toHaveBeenCalledTimes(1);
});

test('retryFailed uploads a failed photo', async () => {
  const { device, photo, upload, reconnect, clock } = await queuePhoto();
  upload.mockRejectedValueOnce(new ServiceError('failed', 'Server error.'));
  await reconnect();

  device.session.photos.retryFailed();
  await clock.advance(0);

  expect(readUploadState(device, photo.id)).toBe('uploaded');
});

test('an upload to an unreachable server fails and is retried after a minute', async () => {
  const { device, photo, upload, reconnect, clock } = await queuePhoto();
  upload.mockRejectedValueOnce(UNREACHABLE);
  await reconnect();

  await clock.advance(59_000);
  expect(readUploadState(device, photo.id)).toBe('failed');

  await clock.advance(1000);
  expect(readUploadState(device, photo.id)).toBe('uploaded');
});

test('an upload that is interrupted by going offline stays queued', async () => {
  const { device, photo, upload, reconnect } = await queuePhoto();
  upload.mockImplementationOnce(async () => {
    device.setOnline(false);
    throw UNREACHABLE;
  });

  await reconnect();

  expect(readUploadState(device, photo.id)).toBe('queued');
});

test('one failed upload does not stop the others', async () => {
  const { device, stack, photo, upload, reconnect } = await queuePhoto();
  const secondPhoto = await takePhoto(device, stack);
  upload.mockRejectedValueOnce(new ServiceError('failed', 'Server error.'));

  await reconnect();

  const states = [photo, secondPhoto].map(({ id }) => readUploadState(device, id));
  expect(states.sort()).toEqual(['failed', 'uploaded']);
});

test('a photo that is deleted during its upload leaves no file on the server', async () => {
  const { device, photo, upload, reconnect, clock, backend } = await queuePhoto();
  const pendingUpload = delayUpload(upload);
  await reconnect();
  const finishUpload = await pendingUpload;

  await device.session.records.deleteRecord('photos', photo.id);
  finishUpload();
  await clock.advance(0);

  expect(upload).toHaveBeenCalledTimes(2);
  expect(getStoredPhoto(device, photo.id).deleted).toBe(true);
  expect(backend.listPhotoPaths()).toEqual([]);
});

test('a second device of the photographer does not upload a photo that it has no file of', async () => {
  const { device, photo, member, startDevice, clock } = await queuePhoto();
  device.session.photos.stop();
  await device.syncOnline();
  const secondDevice = await startDevice(member);

  await secondDevice.syncOnline();
  await clock.advance(0);

  expect(readUploadState(secondDevice, photo.id)).toBe('queued');
});

test('a closed session uploads nothing', async () => {
  const { device, upload, reconnect } = await queuePhoto();

  await device.session.close();
  await reconnect();

  expect(upload).not.toHaveBeenCalled();
});

test('saving a stack does not scan the photos', async () => {
  const { device, reconnect, syncAll } = await queuePhoto();
  await reconnect();
  await syncAll();
  const { photos } = device.session.records.state.getState();
  const listAll = jest.spyOn(photos, 'listAll');
  const listActive = jest.spyOn(photos, 'listActive');

  await device.createStack();
  await syncAll();

  expect([...listAll.mock.calls, ...listActive.mock.calls]).toEqual([]);
});
