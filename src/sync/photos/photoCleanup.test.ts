import { ServiceError } from '@/services/serviceError';
import { createPhotoTeam, getStoredPhoto, listPhotoFiles, takePhoto } from '@dev/testing/photoTeam';

/** The member has uploaded a photo of the owner's stack, and the owner has viewed it. */
async function sharePhoto() {
  const team = await createPhotoTeam();
  const { id: photoId } = await takePhoto(team.memberDevice, team.stack);
  await team.syncAll();
  await team.ownerDevice.session.photos.loadPhotoUri(getStoredPhoto(team.ownerDevice, photoId));
  async function countFiles() {
    return {
      server: team.backend.listPhotoPaths().length,
      owner: (await listPhotoFiles(team.ownerDevice)).length,
      member: (await listPhotoFiles(team.memberDevice)).length,
    };
  }
  return { ...team, photoId, countFiles };
}

test('deleting a photo removes its file from the server and every device', async () => {
  const { memberDevice, photoId, syncAll, countFiles } = await sharePhoto();

  await memberDevice.session.records.deleteRecord('photos', photoId);
  await syncAll();

  expect(await countFiles()).toEqual({ server: 0, owner: 0, member: 0 });
});

test('the owner removes the server file while the photographer is offline', async () => {
  const { ownerDevice, memberDevice, photoId, clock, countFiles } = await sharePhoto();
  memberDevice.setOnline(false);

  await ownerDevice.session.records.deleteRecord('photos', photoId);
  await ownerDevice.syncOnline();
  await clock.advance(0);

  expect(await countFiles()).toEqual({ server: 0, owner: 0, member: 1 });
});

test('deleting a stack removes the photos that teammates added to it', async () => {
  const { ownerDevice, stack, photoId, syncAll, countFiles } = await sharePhoto();

  await ownerDevice.deleteStack(stack.id);
  await syncAll();

  expect(getStoredPhoto(ownerDevice, photoId).deleted).toBe(true);
  expect(await countFiles()).toEqual({ server: 0, owner: 0, member: 0 });
});

test('a deletion that the server has not accepted removes no file', async () => {
  const { memberDevice, photoId, syncAll, countFiles } = await sharePhoto();
  jest
    .spyOn(memberDevice.services.remoteRecords, 'pushRecord')
    .mockRejectedValue(new ServiceError('unreachable', 'No connection.'));

  await memberDevice.session.records.deleteRecord('photos', photoId);
  await syncAll();

  expect(await countFiles()).toEqual({ server: 1, owner: 1, member: 1 });
});

test('a failed removal is repeated after a restart', async () => {
  const { memberDevice, ownerDevice, photoId, clock, countFiles } = await sharePhoto();
  ownerDevice.setOnline(false);
  const remove = jest.spyOn(memberDevice.services.photoStore, 'remove');
  remove.mockRejectedValue(new ServiceError('unreachable', 'No connection.'));
  await memberDevice.session.records.deleteRecord('photos', photoId);
  await memberDevice.syncOnline();
  await clock.advance(0);
  expect(await countFiles()).toMatchObject({ server: 1 });

  remove.mockRestore();
  await memberDevice.start();
  await clock.advance(0);

  expect(await countFiles()).toMatchObject({ server: 0 });
});

test('a completed removal is not repeated after a restart', async () => {
  const { memberDevice, photoId, syncAll } = await sharePhoto();
  const remove = jest.spyOn(memberDevice.services.photoStore, 'remove');
  await memberDevice.session.records.deleteRecord('photos', photoId);
  await syncAll();

  await memberDevice.start();
  await syncAll();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('a queued photo of a deleted stack is never uploaded', async () => {
  const { ownerDevice, stack, syncAll } = await createPhotoTeam();
  const upload = jest.spyOn(ownerDevice.services.photoStore, 'upload');
  ownerDevice.setOnline(false);
  await takePhoto(ownerDevice, stack);

  await ownerDevice.deleteStack(stack.id);
  await syncAll();

  expect(upload).not.toHaveBeenCalled();
  expect(await listPhotoFiles(ownerDevice)).toEqual([]);
});
