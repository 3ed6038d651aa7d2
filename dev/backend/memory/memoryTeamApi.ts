import { ServiceError } from '@/services/serviceError';
import type { TeamApi } from '@/services/teamApi';

import { MESSAGES } from '../../../functions/src/messages';
import { generateInviteCode, parseInviteCode } from '../../../functions/src/teams/inviteCode';
import { listRecentFailures, MAX_JOIN_FAILURES } from '../../../functions/src/teams/joinFailures';
import { getTeamNameError } from '../../../functions/src/teams/teamDocuments';
import type { MemoryConnection } from './memoryConnection';

export function createMemoryTeamApi(connection: MemoryConnection): TeamApi {
  const { server } = connection;

  return {
    async listTeams(userId) {
      connection.requireUserId(userId);
      return [...server.teams.keys()]
        .filter((teamId) => server.getRole(teamId, userId))
        .map((teamId) => server.getTeamSnapshot(teamId));
    },

    async getTeam(teamId, userId) {
      connection.requireUserId(userId);
      return server.getRole(teamId, userId) ? server.getTeamSnapshot(teamId) : null;
    },

    async createTeam(name) {
      const owner = connection.requireUser();
      const nameError = getTeamNameError(name.trim());
      if (nameError) throw new ServiceError('failed', nameError);
      return server.getTeamSnapshot(server.createTeam(name.trim(), owner).id);
    },

    async joinTeam(typedCode) {
      const user = connection.requireUser();
      const now = server.clock.now();
      const failures = listRecentFailures(server.joinFailuresByUserId.get(user.id) ?? [], now);
      if (failures.length >= MAX_JOIN_FAILURES) {
        throw new ServiceError('failed', MESSAGES.tooManyJoinFailures);
      }
      const inviteCode = parseInviteCode(typedCode);
      const entry = [...server.teams.values()].find(({ team }) => team.inviteCode === inviteCode);
      if (!entry) {
        server.joinFailuresByUserId.set(user.id, [...failures, now]);
        throw new ServiceError('failed', MESSAGES.unknownInviteCode);
      }
      server.addMember(entry.team.id, user);
      return server.getTeamSnapshot(entry.team.id);
    },

    async removeMember(teamId, userId) {
      connection.requireOwner(teamId);
      const role = server.getRole(teamId, userId);
      if (role === 'owner') throw new ServiceError('failed', MESSAGES.ownerNotRemovable);
      if (role === 'member') {
        const entry = server.getTeam(teamId);
        entry.members = entry.members.filter((member) => member.userId !== userId);
        entry.team.inviteCode = generateInviteCode();
      }
      return server.getTeamSnapshot(teamId);
    },
  };
}
