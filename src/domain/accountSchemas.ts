import { object, string } from 'yup';

import { createTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';

const emailSchema = string()
  .trim()
  .required('Enter your e-mail')
  .email('Enter an e-mail like name@example.org');

export const signInSchema = object({
  email: emailSchema,
  password: string().required('Enter your password'),
});

/** The service checks the password's strength, because the project's policy decides it. */
export const signUpSchema = object({
  displayName: createTextSchema(LIMITS.maxNameLength).required('Enter your name'),
  email: emailSchema,
  password: string().required('Choose a password'),
});

export const passwordResetSchema = object({ email: emailSchema });

export const teamNameSchema = createTextSchema(LIMITS.maxNameLength).required('Enter a name');

export const inviteCodeSchema = string()
  .transform((text: string) => text.replace(/[\s-]/g, ''))
  .required('Enter the invite code')
  .length(LIMITS.inviteCodeLength, `An invite code has ${LIMITS.inviteCodeLength} characters`);
