import { useCallback, type ReactElement } from 'react';
import { toast } from '@/components/common';
import { LinkSheet } from '@/components/links/LinkSheet';
import { WithdrawLinks } from '@/components/links/WithdrawLinks';
import type { Trip } from '@/contract/records';
import { useSession } from '@/hooks/session';
import { tripLink } from '@/services/links/roundLinks';

const GRANTS =
  'Anyone who has it sees the names, handicaps and scores in this trip’s rounds, and can change nothing.';

export function TripLinkSheet({
  trip: { id, groupId, name },
  onClose,
}: {
  trip: Trip;
  onClose: () => void;
}): ReactElement {
  const session = useSession();
  const load = useCallback(async () => {
    const url = await tripLink(session, { id, groupId });
    return { url, message: `Follow ${name} live: ${url}` };
  }, [session, id, groupId, name]);
  function withdrawn(): void {
    onClose();
    toast('Link withdrawn.');
  }
  return (
    <LinkSheet offer={{ title: 'Watch link', grants: GRANTS, load }} onClose={onClose}>
      <WithdrawLinks
        of={`/trips/${id}`}
        label="Withdraw this link"
        message="It stops working for everyone who has it. You can then share a new one."
        onDone={withdrawn}
      />
    </LinkSheet>
  );
}
