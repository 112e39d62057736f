import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, PagedList, Pill, Sheet, Text, TextField, ToggleRow } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import { formatIndex } from '@/golf/notation';
import { counted, firstFew, listed } from '@/golf/words';
import { useUnsaved } from '@/hooks/useUnsaved';
import { isTooLong, readPasted, withJoiners, type Joiner } from '@/presenters/setup/newcomers';
import { newId } from '@/services/ids';
import { space } from '@/theme';
import type { FormSheetProps } from './form';

const SHOWN_PROBLEMS = 5;
const SHOWN_NAMES = 4;

interface Props extends FormSheetProps {
  /** Names that were typed in the Players sheet. */
  firstText?: string;
}

function PreviewRow({ known, name, index }: Joiner): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="strong" style={styles.name}>
        {known?.name ?? name}
      </Text>
      <Text variant="detail">{formatIndex(index ?? known?.indexUsed ?? null)}</Text>
      <Pill label={known ? 'Known' : 'New'} tone={known ? 'neutral' : 'info'} />
    </View>
  );
}

export function PasteSheet({ plan, firstText = '', onChange, onClose }: Props): ReactElement {
  const [text, setText] = useState(firstText);
  const { askThen } = useUnsaved(text.trim() !== '', 'Discard this list?');
  const [shorten, setShorten] = useState(false);
  const [onlyThese, setOnlyThese] = useState(false);
  const { players, problems, skipped } = useMemo(
    () => readPasted(text, plan, shorten),
    [text, plan, shorten],
  );
  const joiners = players.filter(({ unclear }) => !unclear);
  const named = new Set(joiners.map(({ known }) => known?.playerKey));
  const field = plan.draw.flat();
  const unnamed = field.filter(
    ({ playerKey }) => !named.has(playerKey) && !plan.fixed.playerKeys.has(playerKey),
  );

  function add() {
    const staying = field.filter((player) => !onlyThese || !unnamed.includes(player));
    const keys = staying.map(({ playerKey }) => playerKey);
    onChange(withJoiners(plan, plan.draft.foursomes, keys, joiners, newId));
    onClose();
  }

  const label = `Add ${problems.length > 0 ? 'the other ' : ''}${counted(joiners.length, 'player')}`;
  const mend = { label: `Shorten to ${LIMITS.guestName} characters`, onPress: () => setShorten(true) };
  return (
    <Sheet
      tall
      scroll={false}
      title="Paste a list"
      onClose={() => askThen(onClose)}
      action={{
        label: joiners.length > 0 ? label : 'Add players',
        onPress: add,
        disabled: joiners.length === 0,
      }}
    >
      <PagedList
        items={joiners}
        pageSize={16}
        header={
          <>
            <TextField
              label="List of players"
              hint="From a chat or a spreadsheet. An index may follow each name."
              placeholder={'Ana 4.1\nBen 18\nCal'}
              value={text}
              onChangeText={setText}
              autoCorrect={false}
              inputStyle={styles.input}
              multiline
              autoFocus
            />
            {problems.length > 0 && (
              <Notice
                tone="error"
                title="Mend these above, or they are left out"
                message={firstFew(
                  problems.map(({ message }) => message),
                  SHOWN_PROBLEMS,
                ).join('\n')}
                actions={!shorten && players.some(isTooLong) ? [mend] : []}
              />
            )}
            {skipped.length > 0 && (
              <Text variant="detail">
                Not taken as players: {listed(skipped.map((line) => `“${line.text}” (line ${line.line})`))}.
              </Text>
            )}
            {joiners.length > 0 && unnamed.length > 0 && (
              <Card flush>
                <ToggleRow
                  title="Only these play"
                  subtitle={`Takes out ${listed(
                    firstFew(
                      unnamed.map(({ name }) => name),
                      SHOWN_NAMES,
                    ),
                  )}.`}
                  value={onlyThese}
                  onChange={setOnlyThese}
                />
              </Card>
            )}
          </>
        }
      >
        {(shown) => shown.map((joiner) => <PreviewRow key={joiner.name} {...joiner} />)}
      </PagedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 140 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xs },
  name: { flex: 1 },
});
