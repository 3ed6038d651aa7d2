import { randomUUID } from 'node:crypto';

import type { User } from '@/domain/team';
import type { AuthService } from '@/services/auth';
import { AUTH_MESSAGES } from '@/services/firebase/errorMessages';
import { ServiceError } from '@/services/serviceError';

import type { MemoryConnection } from './memoryConnection';

const MIN_PASSWORD_LENGTH = 6;

function createAuthError(code: keyof typeof AUTH_MESSAGES): ServiceError {
  return new ServiceError('failed', AUTH_MESSAGES[code]);
}

function parseEmail(text: string): string {
  const email = text.trim().toLowerCase();
  if (!/^[^@\s]+@[^@\s]+$/.test(email)) throw createAuthError('auth/invalid-email');
  return email;
}

export function createMemoryAuth(connection: MemoryConnection): AuthService {
  const { accountsByEmail } = connection.server;
  const listeners = new Set<(user: User | null) => void>();

  function setUser(user: User | null): void {
    connection.user = user;
    for (const listener of listeners) listener(user);
  }

  return {
    subscribeToUser(listener) {
      listeners.add(listener);
      // Like Firebase, this reports the persisted user asynchronously.
      void Promise.resolve().then(() => listeners.has(listener) && listener(connection.user));
      return () => listeners.delete(listener);
    },

    async signIn({ email, password }) {
      connection.requireOnline();
      const account = accountsByEmail.get(parseEmail(email));
      if (account?.password !== password) throw createAuthError('auth/invalid-credential');
      setUser(account.user);
    },

    async signUp({ email, password, displayName }) {
      connection.requireOnline();
      const user = { id: randomUUID(), email: parseEmail(email), displayName: displayName.trim() };
      if (password.length < MIN_PASSWORD_LENGTH) throw createAuthError('auth/weak-password');
      if (accountsByEmail.has(user.email)) throw createAuthError('auth/email-already-in-use');
      accountsByEmail.set(user.email, { user, password });
      setUser(user);
    },

    sendPasswordReset: async () => connection.requireOnline(),
    signOut: async () => setUser(null),
  };
}
