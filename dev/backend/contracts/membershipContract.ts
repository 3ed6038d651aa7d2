import { beforeAll, describe, expect, test } from '@jest/globals';

import type { Membership, TeamSnapshot } from '@/domain/team';

import {
  createTeamCallers,
  signUp,
  type ConnectDevice,
  type SignedInDevice,
  type TeamCallers,
} from '../testing/testDevices';

const UNKNOWN_CODE = 'ZZZZZZZZ';
const UNKNOWN_CODE_MESSAGE = 'No team has this invite code. Check it with the team owner.';

function findMembership(
  snapshot: TeamSnapshot | null,
  { user }: SignedInDevice,
): Membership | undefined {
  return snapshot?.members.find(({ userId }) => userId === user.id);
}

async function failToJoin(device: SignedInDevice, attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(device.teamApi.joinTeam(UNKNOWN_CODE)).rejects.toThrow(UNKNOWN_CODE_MESSAGE);
  }
}

export function describeMembershipContract(connectDevice: ConnectDevice): void {
  describe('TeamApi.joinTeam', () => {
    let team: TeamCallers;

    beforeAll(async () => {
      team = await createTeamCallers(connectDevice);
    });

    test('adds the caller as a member, with the display name and e-mail address', async () => {
      const device = await signUp(connectDevice(), 'New Member');

      const snapshot = await device.teamApi.joinTeam(team.inviteCode);

      expect(findMembership(snapshot, device)).toMatchObject({
        role: 'member',
        displayName: 'New Member',
        email: device.user.email,
      });
    });

    test("returns the team's current factors", async () => {
      const { conversionFactors } = await team.owner.teamApi.joinTeam(team.inviteCode);
      const editedFactors = { ...conversionFactors, volumePerTreeByClass: { 30: 0.6 } };
      await team.owner.remoteRecords.pushRecord(
        { teamId: team.teamId, collection: 'conversionFactors' },
        editedFactors,
      );
      const device = await signUp(connectDevice());

      const snapshot = await device.teamApi.joinTeam(team.inviteCode);

      expect(snapshot.conversionFactors).toEqual(editedFactors);
    });

    test('ignores case and spaces in the code', async () => {
      const device = await signUp(connectDevice());
      const typedCode =
        ` ${team.inviteCode.slice(0, 4)} ${team.inviteCode.slice(4)}\n`.toLowerCase();

      expect((await device.teamApi.joinTeam(typedCode)).team.id).toBe(team.teamId);
    });

    test.each(['owner', 'teammate'] as const)('keeps the membership of %s', async (caller) => {
      const device = team[caller];
      const membership = findMembership(
        await device.teamApi.getTeam(team.teamId, device.user.id),
        device,
      );

      const snapshot = await device.teamApi.joinTeam(team.inviteCode);

      expect(snapshot.members).toContainEqual(membership);
    });

    test.each(['', 'ABC', '../teams/x'])('refuses the malformed code %j', async (code) => {
      await expect(team.outsider.teamApi.joinTeam(code)).rejects.toMatchObject({
        kind: 'failed',
        message: UNKNOWN_CODE_MESSAGE,
      });
    });

    test('accepts the right code after 4 failures', async () => {
      const device = await signUp(connectDevice());
      await failToJoin(device, 4);

      expect((await device.teamApi.joinTeam(team.inviteCode)).team.id).toBe(team.teamId);
    });

    test('refuses the right code after 5 failures', async () => {
      const device = await signUp(connectDevice());
      await failToJoin(device, 5);

      await expect(device.teamApi.joinTeam(team.inviteCode)).rejects.toMatchObject({
        kind: 'failed',
        message: 'Too many wrong invite codes. Try again in an hour.',
      });
    });

    test('keeps counting failures after a successful join', async () => {
      const device = await signUp(connectDevice());
      await failToJoin(device, 4);
      await device.teamApi.joinTeam(team.inviteCode);
      await failToJoin(device, 1);

      await expect(device.teamApi.joinTeam(UNKNOWN_CODE)).rejects.toThrow('Too many wrong');
    });

    test('denies a signed-out caller', async () => {
      await expect(team.signedOut.teamApi.joinTeam(team.inviteCode)).rejects.toMatchObject({
        kind: 'denied',
      });
    });
  });

  describe('TeamApi.removeMember', () => {
    async function removeOnlyMember(): Promise<{
      owner: SignedInDevice;
      member: SignedInDevice;
      before: TeamSnapshot;
      after: TeamSnapshot;
    }> {
      const owner = await signUp(connectDevice());
      const member = await signUp(connectDevice());
      const { team } = await owner.teamApi.createTeam('Test District');
      const before = await member.teamApi.joinTeam(team.inviteCode);
      const after = await owner.teamApi.removeMember(team.id, member.user.id);
      return { owner, member, before, after };
    }

    test('leaves the other members', async () => {
      const { owner, after } = await removeOnlyMember();

      expect(after.members.map(({ userId }) => userId)).toEqual([owner.user.id]);
    });

    test('invalidates the invite code that the member knew', async () => {
      const { member, before } = await removeOnlyMember();

      await expect(member.teamApi.joinTeam(before.team.inviteCode)).rejects.toThrow(
        UNKNOWN_CODE_MESSAGE,
      );
    });

    test('lets the member rejoin with the new invite code', async () => {
      const { member, after } = await removeOnlyMember();

      const snapshot = await member.teamApi.joinTeam(after.team.inviteCode);

      expect(findMembership(snapshot, member)?.role).toBe('member');
    });

    test('changes nothing when it is repeated', async () => {
      const { owner, member, after } = await removeOnlyMember();

      expect(await owner.teamApi.removeMember(after.team.id, member.user.id)).toEqual(after);
    });

    describe('callers', () => {
      let team: TeamCallers;

      beforeAll(async () => {
        team = await createTeamCallers(connectDevice);
      });

      test('refuses to remove the owner', async () => {
        await expect(
          team.owner.teamApi.removeMember(team.teamId, team.owner.user.id),
        ).rejects.toMatchObject({ kind: 'failed', message: 'The team owner cannot be removed.' });
      });

      test.each(['author', 'teammate', 'removedMember', 'outsider', 'signedOut'] as const)(
        'denies %s',
        async (caller) => {
          await expect(
            team[caller].teamApi.removeMember(team.teamId, team.author.user.id),
          ).rejects.toMatchObject({ kind: 'denied' });
        },
      );
    });
  });
}
