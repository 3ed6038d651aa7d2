import type { ConversionFactors, RecordMetadata } from '@/domain/records';
import type { Membership, Team, TeamSnapshot, User } from '@/domain/team';
import type { Clock } from '@/services/clock';
import type { CollectionAddress } from '@/services/remoteRecords';

import {
  buildDefaultFactors,
  buildMembership,
  buildTeam,
} from '../../../functions/src/teams/teamDocuments';

interface StoredRecord {
  record: RecordMetadata;
  syncedAt: number;
}

/** Copies `value` as the network would, so that no device shares an object with the server. */
export function copyValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** The data of the in-memory backend. Its methods check no permissions. */
export class MemoryServer {
  readonly accountsByEmail = new Map<string, { user: User; password: string }>();
  readonly teams = new Map<string, { team: Team; members: Membership[] }>();
  readonly joinFailuresByUserId = new Map<string, number[]>();
  readonly photosByPath = new Map<string, Uint8Array>();
  private readonly collections = new Map<string, Map<string, StoredRecord>>();

  constructor(readonly clock: Clock) {}

  getCollection({ teamId, collection }: CollectionAddress): Map<string, StoredRecord> {
    const path = `${teamId}/${collection}`;
    const records = this.collections.get(path) ?? new Map<string, StoredRecord>();
    this.collections.set(path, records);
    return records;
  }

  writeRecord(address: CollectionAddress, record: RecordMetadata): void {
    const storedRecord = { record: copyValue(record), syncedAt: this.clock.now() };
    this.getCollection(address).set(record.id, storedRecord);
  }

  getRole(teamId: string, userId: string | undefined): Membership['role'] | undefined {
    return this.teams.get(teamId)?.members.find((member) => member.userId === userId)?.role;
  }

  createTeam(name: string, owner: User): Team {
    const team = buildTeam(name, owner.id, this.clock.now());
    const members = [buildMembership(team.id, owner, 'owner', team.createdAt)];
    this.teams.set(team.id, { team, members });
    this.writeRecord(
      { teamId: team.id, collection: 'conversionFactors' },
      buildDefaultFactors(team),
    );
    return team;
  }

  addMember(teamId: string, user: User): void {
    if (this.getRole(teamId, user.id)) return;
    this.getTeam(teamId).members.push(buildMembership(teamId, user, 'member', this.clock.now()));
  }

  getTeam(teamId: string): { team: Team; members: Membership[] } {
    const entry = this.teams.get(teamId);
    if (!entry) throw new Error(`No team has the id ${teamId}`);
    return entry;
  }

  getTeamSnapshot(teamId: string): TeamSnapshot {
    const factors = this.getCollection({ teamId, collection: 'conversionFactors' }).get(teamId);
    const conversionFactors = factors?.record as ConversionFactors;
    return copyValue({ ...this.getTeam(teamId), conversionFactors });
  }
}
