export const UNREACHABLE_MESSAGE =
  'Could not reach the server. Check your connection and try again.';
export const DENIED_MESSAGE = 'The server refused this request.';
export const SIGNED_OUT_MESSAGE = 'Sign in to continue.';

const WRONG_CREDENTIALS_MESSAGE = 'Wrong e-mail address or password.';
const EXPIRED_SESSION_MESSAGE = 'Your session has expired. Sign in again.';

/** Sentences for the common Firebase Authentication errors. Any other is shown as returned. */
export const AUTH_MESSAGES = {
  'auth/email-already-in-use': 'An account with this e-mail address already exists.',
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'This is not a valid e-mail address.',
  'auth/invalid-user-token': EXPIRED_SESSION_MESSAGE,
  'auth/missing-email': 'Enter your e-mail address.',
  'auth/missing-password': 'Enter your password.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-token-expired': EXPIRED_SESSION_MESSAGE,
  'auth/weak-password': 'Choose a password of at least 6 characters.',
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
} as const;
