import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { object, string } from 'yup';

import type { TeamSnapshot, User } from '@/domain/team';

import { defineCallable } from '../callable';
import { firestore } from '../firebaseAdmin';
import { MESSAGES } from '../messages';
import { getInviteReference, getMembershipReference } from '../references';
import { parseInviteCode } from './inviteCode';
import { listRecentFailures, MAX_JOIN_FAILURES } from './joinFailures';
import { loadTeamSnapshot } from './loadTeamSnapshot';
import { loadUser } from './loadUser';
import { buildMembership } from './teamDocuments';

export const joinTeam = defineCallable(
  object({ inviteCode: string().defined() }),
  async ({ inviteCode }, callerId): Promise<TeamSnapshot> => {
    const user = await loadUser(callerId);
    const teamId = await firestore.runTransaction((transaction) =>
      redeemInviteCode(transaction, user, inviteCode),
    );
    // Thrown inside the transaction, this error would roll back the counted failure.
    if (teamId === null) throw new HttpsError('not-found', MESSAGES.unknownInviteCode);
    return loadTeamSnapshot(teamId);
  },
);

/** Adds `user` to the team and returns its id, or counts a failure and returns `null`. */
async function redeemInviteCode(
  transaction: Transaction,
  user: User,
  typedCode: string,
): Promise<string | null> {
  const now = Date.now();
  const failures = await transaction.get(firestore.collection('joinFailures').doc(user.id));
  const recentFailures = listRecentFailures(failures.get('failedAt') ?? [], now);
  if (recentFailures.length >= MAX_JOIN_FAILURES) {
    throw new HttpsError('resource-exhausted', MESSAGES.tooManyJoinFailures);
  }

  const teamId = await findTeamId(transaction, typedCode);
  if (teamId === null) {
    transaction.set(failures.ref, { failedAt: [...recentFailures, now] });
    return null;
  }

  const membership = await transaction.get(getMembershipReference(teamId, user.id));
  if (!membership.exists) {
    transaction.create(membership.ref, buildMembership(teamId, user, 'member', now));
  }
  return teamId;
}

async function findTeamId(transaction: Transaction, typedCode: string): Promise<string | null> {
  const inviteCode = parseInviteCode(typedCode);
  if (inviteCode === null) return null;
  const invite = await transaction.get(getInviteReference(inviteCode));
  return invite.get('teamId') ?? null;
}
