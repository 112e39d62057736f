import { useState, type ReactElement } from 'react';
import { IndexField, OPTIONAL_INDEX } from '@/components/account/IndexField';
import { Button, Card, LabelledChips, Sheet, Text, TextField, ToggleRow } from '@/components/common';
import type { Attendee } from '@/contract/attendance';
import type { CommandBody } from '@/contract/commands';
import { personKey, refNamed } from '@/contract/players';
import { guestName } from '@/contract/schemas/group';
import { fieldProblems } from '@/contract/schemas/parse';
import { hasScored } from '@/golf/balls';
import { foldText, inNameOrder, matchesSearch } from '@/golf/names';
import { parseIndex } from '@/golf/notation';
import { useFields } from '@/hooks/useFields';
import { useRoundEdit } from '@/hooks/useRoundEdit';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsaved } from '@/hooks/useUnsaved';
import type { RoundData } from '@/presenters/roundData';
import { handicapText } from '@/presenters/setup/handicaps';
import { asRefInput } from '@/presenters/setup/roster';
import { newId } from '@/services/ids';

const PLAYERS_SHOWN = 6;

interface Props {
  data: RoundData;
  regular: Attendee;
  onClose: () => void;
}

/** Who takes a regular's place: one of the group, someone new, or the regular again. */
export function SubstituteSheet({ data, regular, onClose }: Props): ReactElement {
  const submit = useSubmit();
  const { roster } = useRoundEdit(data).plan;
  const current = regular.substitute;
  const [chosenKey, choose] = useState(current?.playerKey);
  const [pointsTo, setPointsTo] = useState(current?.substitute?.pointsTo ?? 'regular');
  const { typed, field, passes } = useFields({ name: '', index: '' });
  const { askThen } = useUnsaved(typed.name !== '', 'Discard this substitute?');

  const everyone = inNameOrder([...roster.values()]);
  // With no place to give, the substitute is someone who is already playing.
  const hasPlace = !!(current ?? regular.ref);
  // A substitute with scores keeps the place, so only the season's points can change.
  const isSettled = !!current && hasScored(data.scores, current.playerKey);
  const mayStandIn = (key: string): boolean =>
    key === current?.playerKey || (!isSettled && hasPlace === !refNamed(data.round, key));
  const free = everyone.filter(
    ({ playerKey, name }) => mayStandIn(playerKey) && matchesSearch(typed.name, name),
  );
  const chosen =
    free.find(({ playerKey }) => playerKey === chosenKey) ??
    everyone.find(({ name }) => typed.name !== '' && foldText(name) === foldText(typed.name));
  const shown = free.filter((player, nth) => nth < PLAYERS_SHOWN || player === chosen);
  const isBack = !!chosen && personKey(chosen) === regular.playerKey;
  const nameHint = free.length > 0 ? 'Choose one of the group, or type a new name.' : 'They need no account.';

  function send(substitute: CommandBody<'substitute'>['substitute']): void {
    if (submit('substitute', data.round.id, { playerKey: regular.playerKey, substitute, pointsTo }))
      onClose();
  }

  function save(): void {
    const read = parseIndex(typed.index);
    const problems = {
      name: fieldProblems(guestName, typed.name)[''],
      index: 'problem' in read ? read.problem : undefined,
    };
    if (!chosen && !passes(problems)) return;
    const newcomer = {
      playerKey: newId(),
      name: typed.name,
      profileId: null,
      indexUsed: 'index' in read ? read.index : null,
    };
    send(asRefInput(chosen ?? newcomer));
  }

  return (
    <Sheet
      title={`Substitute for ${regular.name}`}
      subtitle="They play off their own handicap, for this round only."
      onClose={() => askThen(onClose)}
      action={{ label: isBack ? 'Give the place back' : 'Save substitute', onPress: save }}
    >
      {!isSettled && (
        <TextField
          label="Name"
          hint={hasPlace ? nameHint : 'Choose who played for them.'}
          autoComplete="off"
          {...field('name')}
        />
      )}
      {hasPlace && !chosen && typed.name !== '' && <IndexField hint={OPTIONAL_INDEX} {...field('index')} />}
      {shown.length > 0 && (
        <Card flush aria-label="Possible substitutes">
          {shown.map((player) => (
            <ToggleRow
              key={player.playerKey}
              kind="radio"
              title={player.name}
              subtitle={handicapText(player)}
              value={player === chosen}
              onChange={() => choose(player.playerKey)}
            />
          ))}
        </Card>
      )}
      {free.length > shown.length && <Text variant="detail">Type a name to find the others.</Text>}
      {!isBack && (
        <LabelledChips
          label="Season points go to"
          options={
            [
              { value: 'regular', label: regular.name },
              { value: 'substitute', label: 'The substitute' },
            ] as const
          }
          value={pointsTo}
          onChange={setPointsTo}
        />
      )}
      {current && data.round.state !== 'upcoming' && (
        <Button variant="text" label="Nobody stood in" onPress={() => send(null)} />
      )}
    </Sheet>
  );
}
