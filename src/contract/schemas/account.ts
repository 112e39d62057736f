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

/** A secret of the device's own making, by which the server knows it again at its next sign-in. */
const deviceKey = v.optional(
  v.pipe(v.string(), v.regex(/^[!-~]{20,100}$/, 'A device key is 20 to 100 characters.')),
);

const inviteCode = v.optional(
  v.pipe(v.string(), v.toLowerCase(), v.regex(/^[\da-f]{1,36}$/, 'That is not an invite’s code.')),
);

export const signInSchema = v.object({ email, password, deviceKey });

export const registrationSchema = v.object({
  email,
  password: newPassword,
  displayName,
  handicapIndex: v.optional(handicapIndex, null),
  deviceKey,
  inviteCode,
});

const appleToken = {
  identityToken: v.pipe(v.string(), v.nonEmpty()),
  nonce: v.pipe(v.string(), v.nonEmpty()),
};

export const appleSignInSchema = v.object({ ...appleToken, displayName: v.nullish(displayName), inviteCode });

export const passwordProofSchema = v.object({ password });

export const ownerProofSchema = v.union(
  [passwordProofSchema, v.object({ ...appleToken, authorizationCode: v.nullish(v.string()) })],
  'Enter your password, or sign in with Apple again.',
);

/** What a server can do for someone who has forgotten their password. */
export interface PasswordHelp {
  sendsMail: boolean;
  operatorContact?: string;
}

export const forgottenPasswordSchema = v.object({ email });

export const passwordResetSchema = v.object({ token: v.string(), newPassword, deviceKey });

export const passwordChangeSchema = v.object({ currentPassword: password, newPassword });

export const profileSchema = v.object({
  displayName: v.optional(displayName),
  handicapIndex: v.optional(handicapIndex),
});
