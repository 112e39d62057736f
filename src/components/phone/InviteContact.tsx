import { mdiContactsOutline, mdiEmailOutline, mdiMessageTextOutline } from '@mdi/js';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Card, Notice, Row, Sheet, toast } from '@/components/common';
import { useAttempt } from '@/hooks/useAttempt';
import { compose, mayUseContacts, pickContact, type Address } from '@/services/device/contacts';

interface Props {
  subject: string;
  /** Holds the invite link. */
  message: string;
}

/** Sends an invite to a contact by text or e-mail. Without leave to read contacts it draws nothing. */
export function InviteContact({ subject, message }: Props): ReactElement | null {
  const [offered, setOffered] = useState(false);
  const [addresses, setAddresses] = useState<Address[]>();
  const { run, problem } = useAttempt();
  useEffect(() => void mayUseContacts().then(setOffered), []);

  async function send(address: Address): Promise<void> {
    setAddresses(undefined);
    await compose(address, subject, message);
  }

  async function pick(): Promise<void> {
    const picked = await pickContact();
    if (picked === 'cancelled') return;
    if (picked === 'denied') {
      setOffered(false);
      toast('Contacts are off for this app. Share the link instead.');
    } else if (picked.length === 0) {
      throw new Error('That contact has no phone number or e-mail address.');
    } else if (picked.length === 1) await send(picked[0]);
    else setAddresses(picked);
  }

  if (!offered) return null;
  return (
    <>
      <Button
        variant="outlined"
        icon={mdiContactsOutline}
        label="Invite from contacts"
        onPress={() => run(pick)}
      />
      {problem && <Notice tone="error" message={problem} />}
      {addresses && (
        <Sheet title="Send the invite to" onClose={() => setAddresses(undefined)}>
          <Card flush>
            {addresses.map((address) => (
              <Row
                key={address.value}
                icon={address.kind === 'phone' ? mdiMessageTextOutline : mdiEmailOutline}
                title={address.value}
                onPress={() => run(() => send(address))}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
