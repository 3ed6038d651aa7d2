import { FirebaseError } from 'firebase/app';

import { getErrorMessage } from '@/domain/errors';

import { ServiceError, type ServiceErrorKind } from '../serviceError';
import {
  AUTH_MESSAGES,
  DENIED_MESSAGE,
  SIGNED_OUT_MESSAGE,
  UNREACHABLE_MESSAGE,
} from './errorMessages';

/** Firestore's codes have no prefix. It reports a failed `fetch` as `unknown`. */
const KINDS_BY_CODE: Record<string, ServiceErrorKind> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/permission-denied': 'denied',
  'functions/unauthenticated': 'denied',
  'deadline-exceeded': 'unreachable',
  unavailable: 'unreachable',
  unknown: 'unreachable',
  'permission-denied': 'denied',
  unauthenticated: 'denied',
};

const MESSAGES_BY_CODE: Record<string, string> = {
  ...AUTH_MESSAGES,
  'functions/internal': 'Something went wrong on the server. Try again.',
  'permission-denied': DENIED_MESSAGE,
  unauthenticated: SIGNED_OUT_MESSAGE,
};

/** The Functions SDK appends the HTTP status to each message: ` [0]` if no response arrived. */
const HTTP_STATUS_SUFFIX = / \[\d+\]$/;
const NO_RESPONSE_SUFFIX = ' [0]';

export function createUnreachableError(cause?: unknown): ServiceError {
  return new ServiceError('unreachable', UNREACHABLE_MESSAGE, { cause });
}

export function toServiceError(error: unknown): ServiceError {
  if (error instanceof ServiceError) return error;
  if (!(error instanceof FirebaseError)) {
    return new ServiceError('failed', getErrorMessage(error), { cause: error });
  }

  const kind = KINDS_BY_CODE[error.code] ?? 'failed';
  if (kind === 'unreachable' || error.message.endsWith(NO_RESPONSE_SUFFIX)) {
    return createUnreachableError(error);
  }
  const message = MESSAGES_BY_CODE[error.code] ?? error.message.replace(HTTP_STATUS_SUFFIX, '');
  return new ServiceError(kind, message, { cause: error });
}
