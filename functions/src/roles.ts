import { HttpsError } from 'firebase-functions/https';

import type { Membership } from '@/domain/team';

import { MESSAGES } from './messages';
import { getMembershipReference } from './references';

/** Returns the role of `userId`, or throws if that user is not a member of the team. */
export async function requireMember(teamId: string, userId: string): Promise<Membership['role']> {
  const membership = await getMembershipReference(teamId, userId).get();
  if (!membership.exists) throw new HttpsError('permission-denied', MESSAGES.notMember);
  return membership.get('role');
}

export async function requireOwner(teamId: string, userId: string): Promise<void> {
  const role = await requireMember(teamId, userId);
  if (role !== 'owner') throw new HttpsError('permission-denied', MESSAGES.notOwner);
}
