import * as v from 'valibot';
import { LIMITS } from '../limits';
import { handicapIndex, line } from './fields';

const EMAIL_MESSAGE = 'Enter an e-mail address, such as ana@example.com.';

export const email = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(LIMITS.email, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
);

const password = v.pipe(
  v.string('Enter your password.'),
  v.nonEmpty('Enter your password.'),
  v.maxLength(LIMITS.maxPassword, `A password has at most ${LIMITS.maxPassword} characters.`),
);

const newPassword = v.pipe(
  password,
  v.minLength(LIMITS.minPassword, `Choose a password of at least ${LIMITS.minPassword} characters.`),
);

export const displayName = line('your name', LIMITS.displayName);

export const signInSchema = v.object({ email, password });

export const registrationSchema = v.object({
  email,
  password: newPassword,
  displayName,
  handicapIndex: v.optional(handicapIndex, null),
});

export const appleSignInSchema = v.object({
  identityToken: v.pipe(v.string(), v.nonEmpty()),
  nonce: v.pipe(v.string(), v.nonEmpty()),
  displayName: v.nullish(displayName),
});

export const passwordChangeSchema = v.object({ currentPassword: password, newPassword });

export const profileSchema = v.object({
  displayName: v.optional(displayName),
  handicapIndex: v.optional(handicapIndex),
});
