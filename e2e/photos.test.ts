import { createDemoRecords } from '@dev/demo/records/createDemoRecords';

import { findText, openApp, reopenApp } from './support/app';
import { choosePhoto, openStackA12 } from './support/photos';
import { createTestTeam } from './support/testTeams';
import { pressButton } from './support/userActions';

test('acceptance check 8: a photo added offline is queued, then uploaded and visible on another device', async () => {
  const { owner, member } = await createTestTeam(createDemoRecords);
  const memberPage = await openApp({ account: member });
  await openStackA12(memberPage);
  await memberPage.context().setOffline(true);

  await pressButton(memberPage, 'Add photo');
  await choosePhoto(memberPage, { width: 2400, height: 1800 });
  await findText(memberPage, 'Queued').waitFor();
  await reopenApp(memberPage);
  await openStackA12(memberPage);
  await findText(memberPage, 'Queued').waitFor();

  await memberPage.context().setOffline(false);
  await findText(memberPage, 'Uploaded').waitFor();
  await pressButton(memberPage, 'Back');
  await findText(memberPage, 'Up to date').waitFor();

  const ownerPage = await openApp({ account: owner });
  await openStackA12(ownerPage);
  await pressButton(ownerPage, 'Photo 1, Uploaded');
  const size = await ownerPage
    .getByAltText('Full-size photo')
    .evaluate((image) => image.decode().then(() => [image.naturalWidth, image.naturalHeight]));
  expect(size).toEqual([1600, 1200]);
});
