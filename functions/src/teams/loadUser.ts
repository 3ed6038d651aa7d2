import { LIMITS } from '@/domain/limits';
import type { User } from '@/domain/team';

import { auth } from '../firebaseAdmin';

/** Reads the account, because an ID token issued at sign-up has no display name yet. */
export async function loadUser(userId: string): Promise<User> {
  const { email = '', displayName } = await auth.getUser(userId);
  return { id: userId, email, displayName: (displayName || email).slice(0, LIMITS.maxNameLength) };
}
