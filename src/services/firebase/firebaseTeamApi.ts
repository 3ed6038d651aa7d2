import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import type { ConversionFactors } from '@/domain/records';
import type { Membership, Team, TeamSnapshot } from '@/domain/team';

import type { TeamApi } from '../teamApi';
import { callFunction } from './callFunction';
import { runRequest } from './runRequest';
import { toRecord } from './toRecord';

export function createFirebaseTeamApi(firestore: Firestore, functions: Functions): TeamApi {
  async function listMemberships(...filters: QueryConstraint[]): Promise<Membership[]> {
    const { docs } = await getDocs(query(collection(firestore, 'memberships'), ...filters));
    return docs.map((membership) => membership.data() as Membership);
  }

  async function loadTeamSnapshot(teamId: string): Promise<TeamSnapshot> {
    const [team, members, factors] = await Promise.all([
      getDoc(doc(firestore, 'teams', teamId)),
      listMemberships(where('teamId', '==', teamId)),
      getDoc(doc(firestore, 'teams', teamId, 'conversionFactors', teamId)),
    ]);
    return {
      team: team.data() as Team,
      members,
      conversionFactors: toRecord(factors) as ConversionFactors,
    };
  }

  return {
    listTeams: (userId) =>
      runRequest(async () => {
        const memberships = await listMemberships(where('userId', '==', userId));
        return Promise.all(memberships.map(({ teamId }) => loadTeamSnapshot(teamId)));
      }),

    // Only an empty query proves a removal: a denied read can also mean an expired session.
    getTeam: (teamId, userId) =>
      runRequest(async () => {
        const [membership] = await listMemberships(
          where('userId', '==', userId),
          where('teamId', '==', teamId),
        );
        return membership ? loadTeamSnapshot(teamId) : null;
      }),

    createTeam: (name) => callFunction(functions, 'createTeam', { name }),
    joinTeam: (inviteCode) => callFunction(functions, 'joinTeam', { inviteCode }),
    removeMember: (teamId, userId) => callFunction(functions, 'removeMember', { teamId, userId }),
  };
}
