import { randomUUID } from 'node:crypto';

import { createDemoRecords } from '@dev/demo/records/createDemoRecords';

import { findText, openApp, simulateDevice } from '../support/app';
import { choosePhoto, openStackA12 } from '../support/photos';
import { captureScreenshot } from '../support/screenshots';
import { createTestTeam } from '../support/testTeams';
import { pressButton } from '../support/userActions';

const PHOTO_ENDPOINT = /handlePhotoRequest/;

async function captureGallery(page, name) {
  await page.getByText('Photo added').waitFor({ state: 'hidden' });
  await findText(page, 'Photos').evaluate((title) => title.scrollIntoView({ block: 'start' }));
  await page.mouse.wheel(0, -30);
  await captureScreenshot(page, name);
}

async function addPhoto(page, options) {
  await pressButton(page, 'New photo');
  await choosePhoto(page, options);
}

test('own photos', async () => {
  const { owner } = await createTestTeam(createDemoRecords);
  const page = await openApp({ account: owner });
  await openStackA12(page);
  await captureGallery(page, 'photos-empty');

  await pressButton(page, 'New photo');
  await captureScreenshot(page, 'photos-add');
  await simulateDevice(page, { isCameraAllowed: false });
  await pressButton(page, 'Take photo');
  await captureScreenshot(page, 'photos-camera-refused');
  await choosePhoto(page);
  await findText(page, 'Uploaded').waitFor();

  await page.context().setOffline(true);
  await addPhoto(page, { hue: 40 });
  await addPhoto(page, { hue: 170, width: 1800, height: 2400 });
  await captureGallery(page, 'photos-queued');

  await page.route(PHOTO_ENDPOINT, (route) => route.abort());
  await page.context().setOffline(false);
  await findText(page, '2 photos not uploaded').waitFor();
  await captureGallery(page, 'photos-failed');

  await pressButton(page, 'Photo 1, Failed');
  await captureScreenshot(page, 'photos-viewer');
  await page.mouse.dblclick(195, 500, { delay: 40 });
  await captureScreenshot(page, 'photos-viewer-zoomed');
  await pressButton(page, 'Delete photo');
  await captureScreenshot(page, 'photos-delete');
});

test('teammates’ photos without a file', async () => {
  const { owner } = await createTestTeam((context) => {
    const records = createDemoRecords(context);
    const { memberId, now } = context;
    const photo = {
      ...{ id: randomUUID(), createdBy: memberId, createdAt: now, updatedAt: now, deleted: false },
      recordType: 'stack',
      recordId: records.stacks.find(({ number }) => number === 'A-12').id,
      ...{ remoteUrl: null, position: null, takenAt: now },
    };
    return { ...records, photos: [photo] };
  });
  const page = await openApp({ account: owner });
  await openStackA12(page);
  await addPhoto(page);
  await findText(page, 'Uploaded').waitFor();
  await findText(page, 'Not uploaded yet').waitFor();
  await pressButton(page, 'Back');

  await page.route(PHOTO_ENDPOINT, (route) => route.abort());
  await page.evaluate(() => window.preview.services.files.remove('photos'));
  await openStackA12(page);
  await findText(page, 'Could not load').waitFor();
  await captureGallery(page, 'photos-download-failed');
  await pressButton(page, 'Photo 1, Could not load');
  await captureScreenshot(page, 'photos-viewer-failed');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await findText(page, 'Needs a connection').waitFor();
  await captureGallery(page, 'photos-download-offline');
});
