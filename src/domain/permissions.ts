import type { RecordMetadata } from './records';
import type { Team } from './team';

type AuthoredRecord = Pick<RecordMetadata, 'createdBy'>;

export function isTeamOwner(team: Team, userId: string): boolean {
  return team.ownerId === userId;
}

export function canEditRecord(record: AuthoredRecord, userId: string): boolean {
  return record.createdBy === userId;
}

export function canDeleteRecord(record: AuthoredRecord, userId: string, team: Team): boolean {
  return canEditRecord(record, userId) || isTeamOwner(team, userId);
}
