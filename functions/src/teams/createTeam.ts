import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { object, string } from 'yup';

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
import { buildDefaultFactors, buildMembership, buildTeam, getTeamNameError } from './teamDocuments';

export const createTeam = defineCallable(
  object({ name: string().defined() }),
  async (data, callerId): Promise<TeamSnapshot> => {
    const name = data.name.trim();
    const nameError = getTeamNameError(name);
    if (nameError) throw new HttpsError('invalid-argument', nameError);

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
