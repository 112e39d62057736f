import { mdiAccount, mdiAccountOutline, mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Card, Heading, IconButton, Row, TextField } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import type { SoloForm } from '@/hooks/useSoloRound';

export function SoloPlayers({ form }: { form: SoloForm }): ReactElement {
  const { draft, problems, change, addGuest } = form;
  const { guests, typedName } = draft;
  const full = guests.length >= LIMITS.soloGuests;
  return (
    <>
      <Heading title="Players" />
      <Card flush>
        <Row icon={mdiAccount} title="You" />
        {guests.map((guest) => (
          <Row
            key={guest}
            icon={mdiAccountOutline}
            title={guest}
            control={
              <IconButton
                icon={mdiClose}
                label={`Remove ${guest}`}
                onPress={() => change({ guests: guests.filter((other) => other !== guest) })}
              />
            }
          />
        ))}
      </Card>
      <TextField
        label="Guest’s first name"
        hint={`Up to ${LIMITS.soloGuests} guests. They need no account.`}
        value={typedName}
        error={problems.name}
        readOnly={full}
        onChangeText={(text) => change({ typedName: text })}
        onSubmitEditing={() => full || addGuest()}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Button variant="tonal" label="Add guest" disabled={full} onPress={addGuest} />
    </>
  );
}
