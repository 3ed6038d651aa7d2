import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/domain/limits';
import type { ConversionFactors } from '@/domain/records';
import type { Membership, Team, User } from '@/domain/team';

import { MESSAGES } from '../messages';
import { generateInviteCode } from './inviteCode';

/** Returns the message to show if the trimmed `name` cannot name a team. */
export function getTeamNameError(name: string): string | undefined {
  if (name === '') return MESSAGES.missingTeamName;
  return name.length > LIMITS.maxNameLength ? MESSAGES.longTeamName : undefined;
}

export function buildTeam(name: string, ownerId: string, now: number): Team {
  return { id: randomUUID(), name, ownerId, inviteCode: generateInviteCode(), createdAt: now };
}

export function buildMembership(
  teamId: string,
  user: User,
  role: Membership['role'],
  now: number,
): Membership {
  const { id: userId, displayName, email } = user;
  return { teamId, userId, role, displayName, email, joinedAt: now };
}

export function buildDefaultFactors(team: Team): ConversionFactors {
  return {
    id: team.id,
    createdBy: team.ownerId,
    createdAt: team.createdAt,
    updatedAt: team.createdAt,
    deleted: false,
    m3PerSter: { firewood: 0.65, pulpwood: 0.7, mineProp: 0.7, industrialOther: 0.7 },
    volumePerTreeByClass: {},
  };
}
