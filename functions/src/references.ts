import type { DocumentReference } from 'firebase-admin/firestore';

import type { CollectionName } from '@/domain/records';

import { firestore } from './firebaseAdmin';

export function getTeamReference(teamId: string): DocumentReference {
  return firestore.collection('teams').doc(teamId);
}

export function getMembershipReference(teamId: string, userId: string): DocumentReference {
  return firestore.collection('memberships').doc(`${teamId}_${userId}`);
}

/** The document holds `{ teamId }`. Creating it reserves `inviteCode` for that team. */
export function getInviteReference(inviteCode: string): DocumentReference {
  return firestore.collection('inviteCodes').doc(inviteCode);
}

export function getRecordReference(
  teamId: string,
  collection: CollectionName,
  id: string,
): DocumentReference {
  return getTeamReference(teamId).collection(collection).doc(id);
}
