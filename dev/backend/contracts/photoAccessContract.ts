import { beforeAll, describe, expect, test } from '@jest/globals';

import {
  createJpegBytes,
  createRemotePath,
  downloadBytes,
  uploadBytes,
} from '../testing/samplePhotos';
import { createSampleRecord } from '../testing/sampleRecords';
import { createTeamCallers, type ConnectDevice, type TeamCallers } from '../testing/testDevices';

const DENIED = { kind: 'denied' };
const NON_MEMBERS = ['removedMember', 'outsider', 'signedOut'] as const;

export function describePhotoAccessContract(connectDevice: ConnectDevice): void {
  describe('photo access', () => {
    const bytes = createJpegBytes();
    let team: TeamCallers;

    beforeAll(async () => {
      team = await createTeamCallers(connectDevice);
    });

    async function uploadAsAuthor(): Promise<{ remotePath: string; url: string }> {
      const remotePath = createRemotePath(team.teamId, team.author.user.id);
      return { remotePath, url: await uploadBytes(team.author, remotePath, bytes) };
    }

    test("attaches an uploaded photo to a teammate's stack", async () => {
      const { teamId, author, teammate } = team;
      const stack = createSampleRecord('stacks', teammate.user.id);
      await teammate.remoteRecords.pushRecord({ teamId, collection: 'stacks' }, stack);
      const photo = { ...createSampleRecord('photos', author.user.id), recordId: stack.id };
      photo.remoteUrl = await uploadBytes(
        author,
        `${teamId}/${author.user.id}/${photo.id}.jpg`,
        bytes,
      );

      await author.remoteRecords.pushRecord({ teamId, collection: 'photos' }, photo);

      expect(
        await teammate.remoteRecords.getRecord({ teamId, collection: 'photos' }, photo.id),
      ).toEqual(photo);
    });

    test.each(['owner', 'teammate', ...NON_MEMBERS] as const)(
      "denies %s an upload under the author's id",
      async (caller) => {
        const remotePath = createRemotePath(team.teamId, team.author.user.id);

        await expect(uploadBytes(team[caller], remotePath, bytes)).rejects.toMatchObject(DENIED);
      },
    );

    test.each(['owner', 'teammate'] as const)(
      "denies %s replacing the author's photo",
      async (caller) => {
        const { remotePath } = await uploadAsAuthor();

        await expect(
          uploadBytes(team[caller], remotePath, createJpegBytes()),
        ).rejects.toMatchObject(DENIED);
      },
    );

    test.each(['removedMember', 'outsider'] as const)(
      'denies %s an upload under their own id',
      async (caller) => {
        const remotePath = createRemotePath(team.teamId, team[caller].user.id);

        await expect(uploadBytes(team[caller], remotePath, bytes)).rejects.toMatchObject(DENIED);
      },
    );

    test.each(['owner', 'teammate'] as const)('lets %s download a photo', async (caller) => {
      const { url } = await uploadAsAuthor();

      expect(await downloadBytes(team[caller], url)).toEqual(bytes);
    });

    test.each(NON_MEMBERS)('denies %s a download', async (caller) => {
      const { url } = await uploadAsAuthor();

      await expect(team[caller].photoStore.get(url)).rejects.toMatchObject(DENIED);
    });

    test("lets the owner remove a member's photo", async () => {
      const { url } = await uploadAsAuthor();

      await team.owner.photoStore.remove(url);

      await expect(team.author.photoStore.get(url)).rejects.toThrow('no longer on the server');
    });

    test.each(['teammate', ...NON_MEMBERS] as const)(
      "keeps the author's photo when %s removes it",
      async (caller) => {
        const { url } = await uploadAsAuthor();

        await expect(team[caller].photoStore.remove(url)).rejects.toMatchObject(DENIED);
        expect(await downloadBytes(team.author, url)).toEqual(bytes);
      },
    );
  });
}
