import * as v from 'valibot';
import type { FastifyRequest } from 'fastify';
import { playedRounds } from '@/contract/history';
import {
  appleSignInSchema,
  forgottenPasswordSchema,
  ownerProofSchema,
  passwordChangeSchema,
  type PasswordHelp,
  passwordResetSchema,
  registrationSchema,
  signInSchema,
} from '@/contract/schemas/account';
import { parseOrRefuse } from '@/contract/schemas/parse';
import { seasonEarnings } from '@/contract/season';
import { playerStats } from '@/golf/stats';
import { signInWithApple } from '../auth/apple';
import { changePassword, register, signIn } from '../auth/passwords';
import { confirmOwner } from '../auth/proof';
import { mailResetLink, resetPassword } from '../auth/resets';
import { endOtherSessions, endSession, type Session } from '../auth/sessions';
import { deleteAccount } from '../changes/account';
import type { Context } from '../context';
import { groupsOf } from '../store/groups';
import { roundsLeftBy, roundsVisibleTo } from '../store/roundLists';
import { loadProfile } from '../store/users';
import * as replies from './replies';
import type { Route } from './route';

async function deleteOwnAccount(context: Context, request: FastifyRequest, session: Session): Promise<void> {
  const proof = parseOrRefuse(ownerProofSchema, request.body);
  await confirmOwner(context, session, proof, request);
  if ('identityToken' in proof) await context.apple?.revoke(proof);
  await deleteAccount(context, session.userId);
}

async function ownStats({ db }: Context, _request: FastifyRequest, { userId }: Session): Promise<object> {
  const rounds = await roundsVisibleTo(db, userId);
  return playerStats(
    playedRounds([...rounds, ...(await roundsLeftBy(db, userId))], userId),
    seasonEarnings(await groupsOf(db, userId), rounds, userId),
  );
}

export const accountRoutes: Route[] = [
  {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account',
    reply: replies.signedIn,
    open: true,
    body: registrationSchema,
    handle: (context, { body }) => register(context, parseOrRefuse(registrationSchema, body)),
  },
  {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with an e-mail address and password',
    reply: replies.signedIn,
    open: true,
    body: signInSchema,
    handle: (context, { body, ip }) => signIn(context, parseOrRefuse(signInSchema, body), ip),
  },
  {
    method: 'POST',
    path: '/auth/apple',
    summary: 'Sign in with Apple',
    reply: replies.signedIn,
    open: true,
    body: appleSignInSchema,
    handle: (context, { body, host }) =>
      signInWithApple(context, parseOrRefuse(appleSignInSchema, body), host),
  },
  {
    method: 'GET',
    path: '/auth/apple',
    summary: 'The apps whose Apple sign-in this server accepts',
    reply: v.object({ clientIds: v.array(v.string()) }),
    open: true,
    handle: ({ apple }) => ({ clientIds: apple?.clientIds ?? [] }),
  },
  {
    method: 'GET',
    path: '/auth/forgot',
    summary: 'Whether reset links are mailed, and whom to ask for one',
    reply: replies.passwordHelp,
    open: true,
    handle: ({ mailer, operatorContact }): PasswordHelp => ({ sendsMail: !!mailer, operatorContact }),
  },
  {
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Mail a link that resets a password',
    reply: replies.nothing,
    open: true,
    body: forgottenPasswordSchema,
    handle: (context, { body, ip }) =>
      mailResetLink(context, parseOrRefuse(forgottenPasswordSchema, body).email, ip),
  },
  {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with a reset link’s token, and sign in',
    reply: replies.signedIn,
    open: true,
    body: passwordResetSchema,
    handle: (context, { body }) => resetPassword(context, parseOrRefuse(passwordResetSchema, body)),
  },
  {
    method: 'POST',
    path: '/auth/logout-others',
    summary: 'Revoke all your other tokens',
    reply: replies.nothing,
    handle: ({ db }, _request, session) => endOtherSessions(db, session),
  },
  {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke this token',
    reply: replies.nothing,
    handle: ({ db }, _request, session) => endSession(db, session),
  },
  {
    method: 'GET',
    path: '/me',
    summary: 'Your profile',
    reply: replies.profile,
    handle: ({ db }, _request, { userId }) => loadProfile(db, userId),
  },
  {
    method: 'GET',
    path: '/me/stats',
    summary: 'Your estimated index, records and trends',
    reply: replies.stats,
    handle: ownStats,
  },
  {
    method: 'GET',
    path: '/me/past-cards',
    summary: 'Your own totals in the rounds of groups that you have left',
    reply: v.object({ cards: v.array(replies.playedRound) }),
    handle: async ({ db }, _request, { userId }) => ({
      cards: playedRounds(await roundsLeftBy(db, userId), userId),
    }),
  },
  {
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password, and sign out everywhere else',
    reply: replies.nothing,
    body: passwordChangeSchema,
    handle: (context, { body, ip }, session) =>
      changePassword(context, session, parseOrRefuse(passwordChangeSchema, body), ip),
  },
  {
    method: 'POST',
    path: '/me/delete',
    summary: 'Delete your account',
    reply: replies.nothing,
    body: ownerProofSchema,
    handle: deleteOwnAccount,
  },
];
