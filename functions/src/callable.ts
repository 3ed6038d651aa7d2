import { HttpsError, onCall, type CallableFunction } from 'firebase-functions/https';
import { string, ValidationError, type Schema } from 'yup';

import { FUNCTIONS_REGION } from '@/domain/functionsRegion';

import { MESSAGES } from './messages';

/** Excludes `/`, so that an id cannot address another document. */
export const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9-]{1,128}$/, '${path} must be 1 to 128 letters, digits or hyphens');

/** Defines a callable function that requires a signed-in caller and data that matches `schema`. */
export function defineCallable<Data, Result>(
  schema: Schema<Data>,
  handleCall: (data: Data, callerId: string) => Promise<Result>,
): CallableFunction<unknown, Promise<Result>> {
  return onCall<unknown, Promise<Result>>({ region: FUNCTIONS_REGION }, async (request) => {
    if (!request.auth) throw new HttpsError('unauthenticated', MESSAGES.signedOut);
    return handleCall(parseData(schema, request.data), request.auth.uid);
  });
}

function parseData<Data>(schema: Schema<Data>, data: unknown): Data {
  try {
    return schema.validateSync(data, { strict: true });
  } catch (error) {
    if (error instanceof ValidationError) throw new HttpsError('invalid-argument', error.message);
    throw error;
  }
}
