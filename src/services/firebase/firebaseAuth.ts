import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type User as FirebaseUser,
} from 'firebase/auth';

import type { User } from '@/domain/team';

import type { AuthService } from '../auth';
import { runRequest } from './runRequest';

export function createFirebaseAuth(auth: Auth): AuthService {
  // Firebase reports a new user before its display name is set, so listeners wait for the sign-up.
  let signUpSettled: Promise<unknown> = Promise.resolve();

  return {
    subscribeToUser(listener) {
      let isSubscribed = true;
      const unsubscribe = onAuthStateChanged(auth, async (firebaseUser) => {
        await signUpSettled;
        if (isSubscribed) listener(firebaseUser && toUser(firebaseUser));
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },

    async signIn({ email, password }) {
      await runRequest(() => signInWithEmailAndPassword(auth, email.trim(), password));
    },

    signUp({ email, password, displayName }) {
      return runRequest(() => {
        const signUp = createUserWithEmailAndPassword(auth, email.trim(), password).then(
          ({ user }) => updateProfile(user, { displayName: displayName.trim() }),
        );
        signUpSettled = signUp.catch(() => undefined);
        return signUp;
      });
    },

    sendPasswordReset(email) {
      return runRequest(() => sendPasswordResetEmail(auth, email.trim()).catch(ignoreUnknownUser));
    },

    signOut: () => runRequest(() => signOut(auth)),
  };
}

function toUser(firebaseUser: FirebaseUser): User {
  const email = firebaseUser.email ?? '';
  return { id: firebaseUser.uid, email, displayName: firebaseUser.displayName || email };
}

/** A password reset does not reveal whether an address has an account. */
function ignoreUnknownUser(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
}
