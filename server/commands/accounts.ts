import { randomBytes } from 'node:crypto';
import type { Profile } from '@/contract/records';
import { email as emailSchema } from '@/contract/schemas/account';
import { parseOrRefuse } from '@/contract/schemas/parse';
import { matchesSearch } from '@/golf/names';
import { counted } from '@/golf/words';
import { setPassword } from '../auth/passwords';
import { newResetLink } from '../auth/resets';
import { deleteAccount } from '../changes/account';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { userByEmail } from '../store/users';
import { removeCoursesOf } from './courses';

/** Longer than a mailed link lasts, since this one is passed on by hand. */
const LINK_HOURS = 24;

async function accountWith(db: Db, given: string): Promise<{ id: string; email: string }> {
  const email = parseOrRefuse(emailSchema, given);
  const user = await userByEmail(db, email);
  if (!user) throw new Error(`No account has the e-mail address ${email}.`);
  return { id: user.id, email };
}

/** Makes up the new password, so that none is ever typed into a shell's history. */
export async function resetPassword(context: Context, given: string): Promise<string> {
  const { id, email } = await accountWith(context.db, given);
  const password = Array.from({ length: 4 }, () => randomBytes(2).toString('hex')).join('-');
  await setPassword(context, id, password);
  return `${email} is signed out everywhere, and can change this password in Settings:\n${password}`;
}

export async function printResetLink(context: Context, given: string): Promise<string> {
  if (!context.publicUrl) throw new Error('Set PUBLIC_URL to the address that the link should point to.');
  const { id, email } = await accountWith(context.db, given);
  const link = await newResetLink(context, context.publicUrl, id, LINK_HOURS);
  return `Send this to ${email}, and to nobody else. It works once, within ${LINK_HOURS} hours:\n${link}`;
}

export async function listAccounts({ db }: Context, words: string): Promise<string> {
  const users = await db.selectFrom('users').select(['id', 'email', 'record']).orderBy('email').execute();
  const found = users
    .map(({ id, email, record }) => [id, email ?? '(Apple)', (JSON.parse(record) as Profile).displayName])
    .filter(([id, ...names]) => id === words || matchesSearch(words, ...names));
  return found.map((fields) => fields.join('  ')).join('\n') || 'No account matches.';
}

export async function removeAccount(
  context: Context,
  emailOrId: string,
  withCourses = false,
): Promise<string> {
  const given = emailOrId.trim().toLowerCase();
  const user = await context.db
    .selectFrom('users')
    .select('id')
    .where(given.includes('@') ? 'email' : 'id', '=', given)
    .executeTakeFirst();
  if (!user) throw new Error(`No account has the e-mail address or id ${given}.`);
  const courses = withCourses ? ` and ${counted(await removeCoursesOf(context, user.id), 'course')}` : '';
  await deleteAccount(context, user.id);
  return `Removed the account ${given}${courses}.`;
}
