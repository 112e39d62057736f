import { Refusal } from '@/contract/refusal';
import { invitingGroup } from '../changes/joining';
import type { Context } from '../context';

/** Refuses a new account that the server does not take. The first needs no invite, as nobody could send one. */
export async function checkAdmission({ db, inviteOnly }: Context, inviteCode?: string): Promise<void> {
  if (!inviteOnly) return;
  if (inviteCode) await invitingGroup(db, inviteCode);
  else if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Refusal(
      'not_allowed',
      'New accounts on this server need an invite. Ask your group’s admin for its link, and open that.',
    );
  }
}
