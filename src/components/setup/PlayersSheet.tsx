import { mdiAccountPlus, mdiLockOutline } from '@mdi/js';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IndexField } from '@/components/account/IndexField';
import { Box, Button, CardList, Icon, Sheet, Text, TextField, ToggleRow } from '@/components/common';
import type { Round } from '@/contract/records';
import { foldText, matchesSearch } from '@/golf/names';
import { readPlayerList } from '@/golf/paste';
import { counted } from '@/golf/words';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { useUnsaved } from '@/hooks/useUnsaved';
import { keysIn } from '@/presenters/setup/foursomes';
import { namesake, readTyped, withJoiners } from '@/presenters/setup/newcomers';
import { foursomesFor } from '@/presenters/setup/plan';
import { usualFirst, type Candidate } from '@/presenters/setup/roster';
import { playerDetail } from '@/presenters/setup/wording';
import { newId } from '@/services/ids';
import { space } from '@/theme';
import type { FormSheetProps } from './form';

interface Props extends FormSheetProps {
  recent: Round[];
  /** Several names were typed or pasted at once, which needs a preview. */
  onList: (text: string) => void;
}

interface RowProps {
  playerKey: string;
  name: string;
  index: string;
  plays: boolean;
  hasScores: boolean;
  onToggle: (playerKey: string, plays: boolean) => void;
}

const PlayerRow = memo(function PlayerRow({ playerKey, name, index, plays, hasScores, onToggle }: RowProps) {
  return (
    <ToggleRow
      kind="checkbox"
      title={name}
      aria-label={name}
      value={plays}
      disabled={hasScores}
      onChange={(value) => onToggle(playerKey, value)}
      trailing={hasScores ? <Icon path={mdiLockOutline} size={18} /> : <Text variant="detail">{index}</Text>}
    />
  );
});

export function PlayersSheet({ plan, recent, onChange, onClose, onList }: Props): ReactElement {
  const { draft, roster } = plan;
  // Every change is fitted to the draw as it was, so that a newcomer takes the place of someone away.
  const [before] = useState(draft.foursomes);
  const [{ name, index }, setTyped] = useState({ name: '', index: '' });
  const [problem, setProblem] = useState<{ nameProblem?: string; indexProblem?: string }>({});
  const playing = keysIn(draft.foursomes);
  const isNewName = name.trim() !== '' && !namesake(plan, name);

  const listed = useMemo(() => {
    const isAdded = ({ playerKey }: Candidate) => playerKey in draft.newGuests;
    const everyone = [...roster.values()];
    return [
      ...everyone.filter(isAdded).reverse(),
      ...usualFirst(
        everyone.filter((each) => !isAdded(each)),
        recent,
      ),
    ];
  }, [roster, draft.newGuests, recent]);
  // The start of a known name is likelier a search than someone new.
  const isSearch = () => listed.some((player) => ` ${foldText(player.name)}`.includes(` ${foldText(name)}`));

  const isNewcomer = isNewName && (!isSearch() || index !== '');
  const { askThen } = useUnsaved(isNewcomer, 'Discard this name?');

  function type(typed: { name: string; index: string }) {
    setTyped(typed);
    setProblem({});
  }

  const toggle = useSteadyCallback((playerKey: string, plays: boolean) => {
    const keys = plays ? [...playing, playerKey] : playing.filter((key) => key !== playerKey);
    onChange({ foursomes: foursomesFor(plan, before, keys) });
    type({ name: '', index: '' });
  });

  function add(): boolean {
    if (readPlayerList(name).entries.length > 1) {
      onList(name);
      return false;
    }
    const joiner = readTyped(plan, name, index);
    if (!('name' in joiner)) {
      setProblem(joiner);
      return false;
    }
    onChange(withJoiners(plan, before, playing, [joiner], newId));
    type({ name: '', index: '' });
    return true;
  }

  const entering = { onSubmitEditing: add, submitBehavior: 'submit', blurOnSubmit: false } as const;
  return (
    <Sheet
      tall
      scroll={false}
      title="Players"
      subtitle={`${counted(playing.length, 'player')} in`}
      onClose={() => askThen(onClose)}
      action={
        isNewcomer
          ? { label: `Add ${name.trim()} and finish`, onPress: () => add() && onClose() }
          : { label: 'Done', onPress: onClose }
      }
      pinned={
        <>
          <TextField
            {...entering}
            label="Search, or add a name"
            value={name}
            error={problem.nameProblem}
            onChangeText={(text) => type({ name: text, index })}
            autoFocus={roster.size === 1}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
          />
          {isNewName && (
            <Box style={styles.newcomer}>
              <IndexField
                {...entering}
                hideLabel
                placeholder="Index (optional)"
                value={index}
                error={problem.indexProblem}
                onChangeText={(text) => type({ name, index: text })}
                style={styles.index}
              />
              <Button variant="tonal" icon={mdiAccountPlus} label="Add" onPress={add} />
            </Box>
          )}
        </>
      }
    >
      <CardList
        items={name ? listed.filter((player) => matchesSearch(name, player.name)) : listed}
        keyOf={({ playerKey }) => playerKey}
      >
        {(player) => (
          <PlayerRow
            playerKey={player.playerKey}
            name={player.name}
            index={playerDetail(plan, player)}
            plays={playing.includes(player.playerKey)}
            hasScores={player.hasScores && playing.includes(player.playerKey)}
            onToggle={toggle}
          />
        )}
      </CardList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  newcomer: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  index: { flex: 1 },
});
