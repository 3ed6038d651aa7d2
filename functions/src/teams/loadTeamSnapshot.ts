import type { ConversionFactors } from '@/domain/records';
import type { Membership, Team, TeamSnapshot } from '@/domain/team';

import { firestore } from '../firebaseAdmin';
import { getRecordReference, getTeamReference } from '../references';

export async function loadTeamSnapshot(teamId: string): Promise<TeamSnapshot> {
  const [team, memberships, factors] = await Promise.all([
    getTeamReference(teamId).get(),
    firestore.collection('memberships').where('teamId', '==', teamId).get(),
    getRecordReference(teamId, 'conversionFactors', teamId).get(),
  ]);
  const { syncedAt, ...conversionFactors } = factors.data() ?? {};
  return {
    team: team.data() as Team,
    members: memberships.docs.map((membership) => membership.data() as Membership),
    conversionFactors: conversionFactors as ConversionFactors,
  };
}
