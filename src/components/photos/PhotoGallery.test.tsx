import { screen } from '@testing-library/react-native';

import { LIMITS } from '@/domain/limits';
import { ServiceError } from '@/services/serviceError';
import { createJpegBytes } from '@dev/backend/testing/samplePhotos';
import { buildMetadata, buildStack, TEST_MEMBER, TEST_OWNER } from '@dev/testing/recordBuilders';
import { renderTeam, runAndSettle } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

const STACK = buildStack();
const POSITION = { lat: 40.6, lng: 31.5, accuracyM: 4 };

function buildPhoto(fields = {}) {
  const photoFields = { remoteUrl: 'sterwood://photos/remote.jpg', position: null, takenAt: 1 };
  return { ...buildMetadata(), recordType: 'stack', recordId: STACK.id, ...photoFields, ...fields };
}

/** Opens the owner's stack, whose `photos` download unless the test changes `download`. */
async function openStack({ photos = [], role = 'owner', download } = {}) {
  const app = await renderTeam({
    role,
    records: { stacks: [STACK], photos },
    prepare: ({ photoStore }) => {
      photoStore.get = download ?? (async () => createJpegBytes());
    },
  });
  await pressControl(/^Stack A-1/);
  return app;
}

async function addPhoto(sourceLabel = 'Take photo') {
  await pressControl('New photo');
  await pressControl(sourceLabel);
}

const setOnline = ({ connectivity }, isOnline) =>
  runAndSettle(() => connectivity.setOnline(isOnline));

describe('adding a photo', () => {
  test('a photo taken offline is queued, and uploaded after reconnecting', async () => {
    const { services } = await openStack();
    await setOnline(services, false);

    await addPhoto();
    expect(screen.getByLabelText('Photo 1, Queued')).toBeVisible();
    expect(screen.getByText('1 photo will upload when you are back online.')).toBeVisible();

    await setOnline(services, true);
    expect(await screen.findByLabelText('Photo 1, Uploaded')).toBeVisible();
  });

  test('a member can add a photo to a teammate’s stack', async () => {
    const { backend, teamId } = await openStack({ role: 'member' });

    await addPhoto();

    expect(backend.listRecords(teamId, 'photos')).toMatchObject([
      { recordId: STACK.id, createdBy: TEST_MEMBER.id },
    ]);
  });

  test.each([
    ['Take photo', POSITION],
    ['Choose from gallery', null],
  ])('“%s” stores the position %j', async (sourceLabel, position) => {
    const { services, backend, teamId } = await openStack();
    services.location.setPosition(POSITION);

    await addPhoto(sourceLabel);

    expect(backend.listRecords(teamId, 'photos')).toMatchObject([{ position }]);
  });

  test('the gallery still works when the camera is refused', async () => {
    const { services } = await openStack();
    services.imagePicker.results.camera = { status: 'denied', canAskAgain: true };

    await addPhoto();
    expect(screen.getByText('Camera permission needed')).toBeVisible();

    await pressControl('Choose from gallery');
    expect(await screen.findByLabelText('Photo 1, Uploaded')).toBeVisible();
  });

  test('a blocked camera leads to the system settings', async () => {
    const { services } = await openStack();
    services.imagePicker.results.camera = { status: 'denied', canAskAgain: false };
    await addPhoto();

    await pressControl('Open settings');

    expect(services.linking.settingsOpenCount).toBe(1);
  });

  test('cancelling the picker adds nothing', async () => {
    const { services } = await openStack();
    services.imagePicker.results.camera = { status: 'cancelled' };

    await addPhoto();
    await pressControl('Close');

    expect(screen.getByText('None yet')).toBeVisible();
  });

  test('a photo over the size limit gets a message', async () => {
    const { services } = await openStack();
    const jpegBytes = createJpegBytes(LIMITS.maxPhotoBytes + 1);
    services.imagePicker.results.camera = { status: 'picked', jpegBytes };

    await addPhoto();

    expect(screen.getByText('A photo can be at most 4 MB.')).toBeVisible();
  });

  test('a failed upload shows its cause and can be retried', async () => {
    const { services } = await openStack();
    jest
      .spyOn(services.photoStore, 'upload')
      .mockRejectedValueOnce(new ServiceError('failed', 'The server is busy.'));

    await addPhoto();
    expect(screen.getByLabelText('Photo 1, Failed')).toBeVisible();
    expect(screen.getByText(/The server is busy/)).toBeVisible();

    await pressControl('Retry upload');
    expect(await screen.findByLabelText('Photo 1, Uploaded')).toBeVisible();
  });
});

describe('viewing photos', () => {
  test('only the photos of this stack are shown', async () => {
    await openStack({ photos: [buildPhoto(), buildPhoto({ recordId: 'another-stack' })] });

    expect(screen.getByText('1 photo')).toBeVisible();
  });

  test('a photo that a teammate has not uploaded says so', async () => {
    await openStack({ photos: [buildPhoto({ createdBy: TEST_MEMBER.id, remoteUrl: null })] });

    expect(screen.getByLabelText('Photo 1, Not uploaded yet')).toBeVisible();
  });

  test('a photo that could not be downloaded loads after reconnecting', async () => {
    const download = jest.fn().mockRejectedValue(new ServiceError('unreachable', 'Offline.'));
    const { services } = await openStack({ photos: [buildPhoto()], download });
    await setOnline(services, false);
    expect(screen.getByLabelText('Photo 1, Needs a connection')).toBeVisible();

    download.mockResolvedValue(createJpegBytes());
    await setOnline(services, true);

    expect(screen.getByLabelText('Photo 1, Uploaded')).toBeVisible();
  });

  test('the viewer repeats a failed download', async () => {
    const download = jest.fn().mockRejectedValue(new ServiceError('failed', 'Missing.'));
    await openStack({ photos: [buildPhoto()], download });
    await pressControl('Photo 1, Could not load');

    download.mockResolvedValue(createJpegBytes());
    await pressControl('Try again');

    expect(screen.getByLabelText('Full-size photo')).toBeVisible();
  });

  test('the viewer steps from the newest photo to older ones', async () => {
    const olderPhoto = buildPhoto({ createdBy: TEST_MEMBER.id, takenAt: 1 });
    await openStack({ photos: [olderPhoto, buildPhoto({ takenAt: 2 })] });
    await pressControl('Photo 1, Uploaded');

    await pressControl('Next photo');

    expect(screen.getByText('2 of 2')).toBeVisible();
    expect(screen.getByText(TEST_MEMBER.displayName)).toBeVisible();
    expect(screen.getByLabelText('Next photo')).toBeDisabled();
  });
});

describe('deleting a photo', () => {
  test.each(['member', 'owner'])('the %s can delete the member’s photo', async (role) => {
    const photos = [buildPhoto({ createdBy: TEST_MEMBER.id })];
    const { backend, teamId } = await openStack({ role, photos });
    await pressControl('Photo 1, Uploaded');

    await pressControl('Delete photo');
    await pressControl('Delete');

    expect(screen.getByText('None yet')).toBeVisible();
    expect(backend.listRecords(teamId, 'photos')).toMatchObject([{ deleted: true }]);
  });

  test('a member cannot delete a teammate’s photo', async () => {
    await openStack({ role: 'member', photos: [buildPhoto({ createdBy: TEST_OWNER.id })] });

    await pressControl('Photo 1, Uploaded');

    expect(screen.getByText('1 of 1')).toBeVisible();
    expect(screen.queryByLabelText('Delete photo')).toBeNull();
  });
});
