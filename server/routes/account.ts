import { playedRounds } from '@/contract/history';
import {
  appleSignInSchema,
  passwordChangeSchema,
  registrationSchema,
  signInSchema,
} from '@/contract/schemas/account';
import { parseOrRefuse } from '@/contract/schemas/parse';
import { playerStats } from '@/golf/stats';
import { signInWithApple } from '../auth/apple';
import { changePassword, register, signIn } from '../auth/passwords';
import { endSession } from '../auth/sessions';
import { deleteAccount } from '../changes/account';
import { roundsVisibleTo } from '../store/rounds';
import { loadProfile } from '../store/users';
import type { Route } from './route';

export const accountRoutes: Route[] = [
  {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account',
    open: true,
    body: registrationSchema,
    handle: (context, { body }) => register(context, parseOrRefuse(registrationSchema, body)),
  },
  {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with an e-mail address and password',
    open: true,
    body: signInSchema,
    handle: (context, { body, ip }) => signIn(context, parseOrRefuse(signInSchema, body), ip),
  },
  {
    method: 'POST',
    path: '/auth/apple',
    summary: 'Sign in with Apple',
    open: true,
    body: appleSignInSchema,
    handle: (context, { body }) => signInWithApple(context, parseOrRefuse(appleSignInSchema, body)),
  },
  {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke this token',
    handle: ({ db }, _request, session) => endSession(db, session),
  },
  {
    method: 'GET',
    path: '/me',
    summary: 'Your profile',
    handle: ({ db }, _request, { userId }) => loadProfile(db, userId),
  },
  {
    method: 'GET',
    path: '/me/stats',
    summary: 'Your estimated index, records and trends',
    handle: async ({ db }, _request, { userId }) =>
      playerStats(playedRounds(await roundsVisibleTo(db, userId), userId)),
  },
  {
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password, and sign out everywhere else',
    body: passwordChangeSchema,
    handle: (context, { body, ip }, session) =>
      changePassword(context, session, parseOrRefuse(passwordChangeSchema, body), ip),
  },
  {
    method: 'POST',
    path: '/me/delete',
    summary: 'Delete your account',
    handle: (context, _request, { userId }) => deleteAccount(context, userId),
  },
];
