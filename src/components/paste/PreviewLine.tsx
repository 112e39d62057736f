import { mdiPencilOutline } from '@mdi/js';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Chips, IconButton, LabelledChips, Text, ToggleRow } from '@/components/common';
import { formatIndex } from '@/golf/notation';
import type { Answer, PreviewRow } from '@/presenters/paste/preview';
import { rowWording } from '@/presenters/paste/wording';
import { space } from '@/theme';
import { CorrectLine } from './CorrectLine';

const NEW = 'new';

interface Props {
  row: PreviewRow;
  isPast?: boolean;
  onAnswer: (keys: string[], answer: Answer) => void;
}

/** One pasted name: who it will be, whether they play, and any question about it. */
export const PreviewLine = memo(function PreviewLine({ row, isPast, onAnswer }: Props): ReactElement {
  const [correcting, setCorrecting] = useState(false);
  const answer = (given: Answer): void => onAnswer([row.key], given);
  const { doubt = row.warning, note, offered, choices } = row;

  function correct(given: Answer): void {
    answer(given);
    setCorrecting(false);
  }

  if (correcting) return <CorrectLine row={row} onDone={correct} />;
  const people = choices.map(({ playerKey, name, indexUsed }) => ({
    value: playerKey,
    label: indexUsed === null ? name : `${name}, index ${formatIndex(indexUsed)}`,
  }));
  return (
    <>
      <Box style={styles.line}>
        <ToggleRow
          kind="checkbox"
          title={row.name}
          subtitle={rowWording(row, isPast)}
          value={row.ticked}
          onChange={(ticked) => answer({ ticked })}
          style={styles.grow}
        />
        <IconButton
          icon={mdiPencilOutline}
          size={20}
          color="onSurfaceVariant"
          label={`Correct ${row.name}`}
          onPress={() => setCorrecting(true)}
        />
      </Box>
      {(doubt || note || offered !== undefined || people.length > 0) && (
        <Box style={styles.more}>
          {note ? <Text variant="detail">{note}</Text> : null}
          {doubt ? <Text variant="label">{doubt}</Text> : null}
          {people.length > 0 && (
            <Chips
              label={`Who is ${row.written}?`}
              options={[...people, { value: NEW, label: 'Someone new' }]}
              value={row.isOpen ? null : (row.known?.playerKey ?? NEW)}
              onChange={(who) => answer({ who: who === NEW ? null : who })}
            />
          )}
          {offered !== undefined && (
            <LabelledChips
              label={`Is ${formatIndex(offered)} ${row.name}’s index?`}
              options={[
                { value: 'no', label: 'No' },
                { value: 'yes', label: 'Yes' },
              ]}
              value={row.index === offered ? 'yes' : 'no'}
              onChange={(reply) => answer({ index: reply === 'yes' ? offered : null })}
            />
          )}
        </Box>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  grow: { flex: 1 },
  more: { gap: 6, marginTop: -space.xs, paddingHorizontal: 14, paddingBottom: space.md },
});
