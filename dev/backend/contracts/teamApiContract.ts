import { beforeAll, describe, expect, test } from '@jest/globals';

import { LIMITS } from '@/domain/limits';
import type { TeamSnapshot } from '@/domain/team';

import {
  createTeamCallers,
  signUp,
  type ConnectDevice,
  type SignedInDevice,
  type TeamCallers,
} from '../testing/testDevices';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function describeTeamApiContract(connectDevice: ConnectDevice): void {
  describe('TeamApi.createTeam', () => {
    let owner: SignedInDevice;
    let snapshot: TeamSnapshot;

    beforeAll(async () => {
      owner = await signUp(connectDevice(), 'Test Owner');
      snapshot = await owner.teamApi.createTeam('  Test District ');
    });

    test('creates a team with a UUID, the trimmed name and an invite code', () => {
      expect(snapshot.team).toEqual({
        id: expect.stringMatching(UUID_PATTERN),
        name: 'Test District',
        ownerId: owner.user.id,
        inviteCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
        createdAt: expect.any(Number),
      });
    });

    test('makes the caller its owner, under the display name given at sign-up', () => {
      expect(snapshot.members).toEqual([
        {
          teamId: snapshot.team.id,
          userId: owner.user.id,
          role: 'owner',
          displayName: 'Test Owner',
          email: owner.user.email,
          joinedAt: expect.any(Number),
        },
      ]);
    });

    test('gives the team the default factors, authored by the owner', () => {
      expect(snapshot.conversionFactors).toMatchObject({
        id: snapshot.team.id,
        createdBy: owner.user.id,
        m3PerSter: { firewood: 0.65, pulpwood: 0.7, mineProp: 0.7, industrialOther: 0.7 },
      });
    });

    test('returns what getTeam later returns', async () => {
      expect(await owner.teamApi.getTeam(snapshot.team.id, owner.user.id)).toEqual(snapshot);
    });

    test('accepts a name of the maximum length', async () => {
      const name = 'ş'.repeat(LIMITS.maxNameLength);

      expect((await owner.teamApi.createTeam(name)).team.name).toBe(name);
    });

    test.each([
      ['blank', '   ', 'Enter a team name.'],
      ['too long', 'a'.repeat(LIMITS.maxNameLength + 1), 'A team name has at most 100 characters.'],
    ])('refuses a name that is %s', async (_description, name, message) => {
      await expect(owner.teamApi.createTeam(name)).rejects.toMatchObject({
        kind: 'failed',
        message,
      });
    });

    test('denies a signed-out caller', async () => {
      await expect(connectDevice().teamApi.createTeam('Test District')).rejects.toMatchObject({
        kind: 'denied',
        message: 'Sign in to continue.',
      });
    });
  });

  describe('TeamApi.listTeams and getTeam', () => {
    let team: TeamCallers;

    beforeAll(async () => {
      team = await createTeamCallers(connectDevice);
    });

    test('lists owned and joined teams', async () => {
      await team.teammate.teamApi.createTeam('Second District');

      const snapshots = await team.teammate.teamApi.listTeams(team.teammate.user.id);

      expect(snapshots.map((snapshot) => snapshot.team.name).sort()).toEqual([
        'Second District',
        'Test District',
      ]);
    });

    test('shows a member all current members', async () => {
      const snapshot = await team.author.teamApi.getTeam(team.teamId, team.author.user.id);

      expect(snapshot?.members.map(({ userId }) => userId).sort()).toEqual(
        [team.owner, team.author, team.teammate].map(({ user }) => user.id).sort(),
      );
    });

    test.each(['removedMember', 'outsider'] as const)('lists no team for %s', async (caller) => {
      expect(await team[caller].teamApi.listTeams(team[caller].user.id)).toEqual([]);
    });

    test.each(['removedMember', 'outsider'] as const)('returns null to %s', async (caller) => {
      expect(await team[caller].teamApi.getTeam(team.teamId, team[caller].user.id)).toBeNull();
    });

    test("denies listing another user's teams", async () => {
      await expect(team.outsider.teamApi.listTeams(team.owner.user.id)).rejects.toMatchObject({
        kind: 'denied',
      });
    });

    test('denies a signed-out caller instead of reporting a removal', async () => {
      await expect(
        team.signedOut.teamApi.getTeam(team.teamId, team.author.user.id),
      ).rejects.toMatchObject({ kind: 'denied' });
    });
  });
}
