import { HttpsError } from 'firebase-functions/https';
import { object } from 'yup';

import type { TeamSnapshot } from '@/domain/team';

import { defineCallable, idSchema } from '../callable';
import { firestore } from '../firebaseAdmin';
import { MESSAGES } from '../messages';
import { getInviteReference, getMembershipReference, getTeamReference } from '../references';
import { requireOwner } from '../roles';
import { generateInviteCode } from './inviteCode';
import { loadTeamSnapshot } from './loadTeamSnapshot';

export const removeMember = defineCallable(
  object({ teamId: idSchema, userId: idSchema }),
  async ({ teamId, userId }, callerId): Promise<TeamSnapshot> => {
    await requireOwner(teamId, callerId);
    if (userId === callerId)
      throw new HttpsError('failed-precondition', MESSAGES.ownerNotRemovable);

    await firestore.runTransaction(async (transaction) => {
      const team = await transaction.get(getTeamReference(teamId));
      const membership = await transaction.get(getMembershipReference(teamId, userId));
      // A repeated call, after a lost response, keeps the invite code of the first.
      if (!membership.exists) return;

      const inviteCode = generateInviteCode();
      transaction
        .delete(membership.ref)
        .delete(getInviteReference(team.get('inviteCode')))
        .create(getInviteReference(inviteCode), { teamId })
        .update(team.ref, { inviteCode });
    });

    return loadTeamSnapshot(teamId);
  },
);
