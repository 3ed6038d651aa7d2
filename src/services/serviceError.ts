/**
 * - `unreachable`: no connection or a timeout; the request may still have been applied.
 * - `denied`: the rules or a function refused this caller or this write.
 * - `failed`: any other error that the service returned.
 */
export type ServiceErrorKind = 'unreachable' | 'denied' | 'failed';

/** The error of every remote service. `message` is shown to the user. */
export class ServiceError extends Error {
  readonly kind: ServiceErrorKind;

  constructor(kind: ServiceErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ServiceError';
    this.kind = kind;
  }
}

export function isServiceError(error: unknown, kind: ServiceErrorKind): boolean {
  return error instanceof ServiceError && error.kind === kind;
}
