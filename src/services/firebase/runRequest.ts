import pTimeout from 'p-timeout';

import { createUnreachableError, toServiceError } from './toServiceError';

const REQUEST_TIMEOUT_MS = 30_000;

/** Runs a Firebase SDK call with a timeout. Every failure becomes a `ServiceError`. */
export async function runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(sendRequest(), {
      milliseconds: REQUEST_TIMEOUT_MS,
      fallback: () => Promise.reject(createUnreachableError()),
    });
  } catch (error) {
    throw toServiceError(error);
  }
}
