import type { User } from '@/domain/team';

import type { Unsubscribe } from './subscription';

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthService {
  /** Reports the persisted user first, offline too, then each sign-in and sign-out. */
  subscribeToUser(listener: (user: User | null) => void): Unsubscribe;
  signIn(credentials: Credentials): Promise<void>;
  /** Listeners receive the new user with `displayName` already set. */
  signUp(account: Credentials & { displayName: string }): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
}
