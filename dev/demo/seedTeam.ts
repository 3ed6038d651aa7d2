import pMap from 'p-map';

import {
  COLLECTION_NAMES,
  type CollectionName,
  type ConversionFactors,
  type RecordMetadata,
  type RecordTypes,
} from '@/domain/records';
import type { Team, User } from '@/domain/team';
import type { BackendServices } from '@/services/appServices';

import { connectAccount } from './connectAccount';
import type { Account } from './demoAccounts';

const PUSH_CONCURRENCY = 8;

export interface SeedContext {
  ownerId: string;
  memberId: string;
  now: number;
  m3PerSter: ConversionFactors['m3PerSter'];
}

export type SeedRecords = {
  [C in Exclude<CollectionName, 'conversionFactors'>]?: RecordTypes[C][];
} & Partial<Pick<ConversionFactors, 'volumePerTreeByClass'>>;

export interface TeamSeed {
  teamName: string;
  owner: Account;
  member: Account;
  /** Each record's `createdBy` must be `ownerId` or `memberId`. */
  createRecords(context: SeedContext): SeedRecords;
}

export interface SeededTeam {
  team: Team;
  owner: Account & User;
  member: Account & User;
}

/**
 * Creates the accounts, the team and its records through the app's own services, so the rules and
 * functions check all of it. Whatever exists already is left as it is.
 */
export async function seedTeam(seed: TeamSeed): Promise<SeededTeam> {
  const [owner, member] = await Promise.all([
    connectAccount(seed.owner),
    connectAccount(seed.member),
  ]);
  const ownerTeams = await owner.backend.teamApi.listTeams(owner.user.id);
  const { team, conversionFactors } =
    ownerTeams.find((snapshot) => snapshot.team.name === seed.teamName) ??
    (await owner.backend.teamApi.createTeam(seed.teamName));
  await member.backend.teamApi.joinTeam(team.inviteCode);

  const records = seed.createRecords({
    ownerId: owner.user.id,
    memberId: member.user.id,
    now: Date.now(),
    m3PerSter: conversionFactors.m3PerSter,
  });
  const getAuthorBackend = (record: RecordMetadata): BackendServices =>
    record.createdBy === member.user.id ? member.backend : owner.backend;

  for (const collection of COLLECTION_NAMES) {
    if (collection === 'conversionFactors') continue;
    const address = { teamId: team.id, collection };
    await pMap<RecordMetadata, void>(
      records[collection] ?? [],
      async (record) => {
        const { remoteRecords } = getAuthorBackend(record);
        if (!(await remoteRecords.getRecord(address, record.id)))
          await remoteRecords.pushRecord(address, record);
      },
      { concurrency: PUSH_CONCURRENCY },
    );
  }

  const { volumePerTreeByClass } = records;
  const areFactorsUnedited = conversionFactors.updatedAt === conversionFactors.createdAt;
  if (volumePerTreeByClass && areFactorsUnedited) {
    const factors = { ...conversionFactors, volumePerTreeByClass, updatedAt: Date.now() };
    await owner.backend.remoteRecords.pushRecord(
      { teamId: team.id, collection: 'conversionFactors' },
      factors,
    );
  }

  return {
    team,
    owner: { ...seed.owner, ...owner.user },
    member: { ...seed.member, ...member.user },
  };
}
