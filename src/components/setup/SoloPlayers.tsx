import { mdiAccount, mdiAccountOutline, mdiClose } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { IndexField, OPTIONAL_INDEX } from '@/components/account/IndexField';
import { Button, Card, Heading, IconButton, Row, TextField } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import type { SoloForm } from '@/hooks/useSoloRound';
import { withPlayer } from '@/presenters/setup/draft';
import type { Candidate } from '@/presenters/setup/roster';
import { withoutGuest } from '@/presenters/setup/solo';
import { playerDetail } from '@/presenters/setup/wording';
import { HandicapSheet } from './HandicapSheet';

export function SoloPlayers({ form }: { form: SoloForm }): ReactElement {
  const { plan, typed, problems, change, addGuest } = form;
  const [edited, setEdited] = useState<Candidate>();
  const [players] = plan.draw;
  const full = players.length > LIMITS.soloGuests;
  const entering = {
    onSubmitEditing: () => full || addGuest(),
    submitBehavior: 'submit',
    blurOnSubmit: false,
  } as const;
  return (
    <>
      <Heading title="Players" />
      <Card flush>
        {players.map((player) => (
          <Row
            key={player.playerKey}
            icon={player.hasAccount ? mdiAccount : mdiAccountOutline}
            title={player.hasAccount ? 'You' : player.name}
            subtitle={playerDetail(plan, player)}
            onPress={() => setEdited(player)}
            control={
              !player.hasAccount && (
                <IconButton
                  icon={mdiClose}
                  label={`Remove ${player.name}`}
                  onPress={() => change(withoutGuest(plan.draft, player.playerKey))}
                />
              )
            }
          />
        ))}
      </Card>
      <TextField
        {...entering}
        label="Guest’s first name"
        hint={`Up to ${LIMITS.soloGuests} guests. They need no account.`}
        value={typed.name}
        error={problems.name}
        readOnly={full}
        onChangeText={(name) => form.type({ name })}
        autoCapitalize="words"
        autoComplete="off"
      />
      {(typed.name.trim() !== '' || typed.index !== '') && (
        <IndexField
          {...entering}
          hint={OPTIONAL_INDEX}
          value={typed.index}
          error={problems.index}
          onChangeText={(index) => form.type({ index })}
        />
      )}
      <Button variant="tonal" label="Add guest" disabled={full} onPress={addGuest} />
      {edited && (
        <HandicapSheet
          plan={plan}
          player={edited}
          onSave={(changed) => {
            change({ players: withPlayer(plan.draft.players, edited.playerKey, changed) });
            setEdited(undefined);
          }}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}
