import { FieldValue } from 'firebase-admin/firestore';
import { object } from 'yup';

import type { TeamSnapshot } from '@/domain/team';

import { defineCallable } from '../callable';
import { firestore } from '../firebaseAdmin';
import {
  getInviteReference,
  getMembershipReference,
  getRecordReference,
  getTeamReference,
} from '../references';
import { loadUser } from './loadUser';
import { buildDefaultFactors, buildMembership, buildTeam, teamNameSchema } from './teamDocuments';

export const createTeam = defineCallable(
  object({ name: teamNameSchema }),
  async ({ name }, callerId): Promise<TeamSnapshot> => {
    const team = buildTeam(name, callerId, Date.now());
    const membership = buildMembership(team.id, await loadUser(callerId), 'owner', team.createdAt);
    const conversionFactors = buildDefaultFactors(team);

    await firestore
      .batch()
      .create(getTeamReference(team.id), team)
      .create(getInviteReference(team.inviteCode), { teamId: team.id })
      .create(getMembershipReference(team.id, callerId), membership)
      .create(getRecordReference(team.id, 'conversionFactors', team.id), {
        ...conversionFactors,
        syncedAt: FieldValue.serverTimestamp(),
      })
      .commit();

    return { team, members: [membership], conversionFactors };
  },
);
