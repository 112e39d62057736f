import { randomBytes } from 'node:crypto';
import { hasLapsed, type LinkTarget } from '@/contract/links';
import { Refusal } from '@/contract/refusal';
import { iso } from '@/contract/stamps';
import { sha256 } from '../auth/sessions';
import { journalled } from '../journal/journal';
import { type LinkRow, roundsReachedBy, saveLinks, standingLinks } from '../store/links';
import type { Write } from '../store/scopes';

const noteLinks = journalled('links', (write, _scopeId, links: LinkRow[]) => saveLinks(write.db, links));

/** The same link each time until it is withdrawn, so that a printed code stays good. The caller checks who asks. */
export async function linkTo(write: Write, scope_id: string, target: LinkTarget): Promise<LinkRow> {
  const { db, now } = write;
  const { targetId: target_id, foursomeId: foursome_id = null } = target;
  if (hasLapsed(await roundsReachedBy(db, { scope_id, target_id }), now)) {
    throw new Refusal('wrong_state', 'Links stop working a week after the end.');
  }
  const standing = (await standingLinks(db, scope_id, target_id)).find(
    (link) => link.foursome_id === foursome_id,
  );
  if (standing) return standing;
  // Hexadecimal, since a chat app may cut a trailing dash off a link.
  const token = randomBytes(16).toString('hex');
  const link: LinkRow = {
    token_hash: sha256(token),
    token,
    scope_id,
    target_id,
    foursome_id,
    created_at: iso(now),
    withdrawn: 0,
  };
  await noteLinks(write, scope_id, [link]);
  return link;
}

export async function withdrawLinks(write: Write, scopeId: string, targetId: string): Promise<void> {
  const links = await standingLinks(write.db, scopeId, targetId);
  if (links.length > 0)
    await noteLinks(
      write,
      scopeId,
      links.map((link) => ({ ...link, withdrawn: 1 })),
    );
}
