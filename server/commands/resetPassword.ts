import { randomBytes } from 'node:crypto';
import { email as emailSchema } from '@/contract/schemas/account';
import { parseOrRefuse } from '@/contract/schemas/parse';
import { forgetAttempts } from '../auth/attempts';
import { setPassword } from '../auth/passwords';
import type { Db } from '../db/tables';

/** Makes up the new password, so that none is ever typed into a shell's history. */
export async function resetPassword(db: Db, given: string): Promise<string> {
  const email = parseOrRefuse(emailSchema, given);
  const user = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (!user) throw new Error(`No account has the e-mail address ${email}.`);
  const password = Array.from({ length: 4 }, () => randomBytes(2).toString('hex')).join('-');
  await setPassword(db, user.id, password);
  await forgetAttempts(db, email);
  return `${email} is signed out everywhere, and can change this password in Settings:\n${password}`;
}
