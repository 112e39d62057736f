import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IndexField } from '@/components/account/IndexField';
import { Box, Button, Cluster, TextField } from '@/components/common';
import { formatIndex, parseIndex } from '@/golf/notation';
import type { Answer, PreviewRow } from '@/presenters/paste/preview';
import { space } from '@/theme';

interface Props {
  row: PreviewRow;
  onDone: (answer: Answer) => void;
}

export function CorrectLine({ row, onDone }: Props): ReactElement {
  const [typedName, setName] = useState(row.written);
  const [typedIndex, setIndex] = useState(formatIndex(row.index));
  const [tried, setTried] = useState(false);
  const name = typedName.trim().replace(/\s+/g, ' ');
  const parsed = parseIndex(typedIndex);

  function finish(more: Answer): void {
    if (name === '' || 'problem' in parsed) return setTried(true);
    onDone({ ...parsed, ...(name !== row.written && { name, who: undefined }), ...more });
  }

  const save = (): void =>
    finish(name === row.written && typedIndex === formatIndex(row.index) ? {} : { isCorrected: true });
  return (
    <Box style={styles.form}>
      <TextField
        label="Name"
        value={typedName}
        error={tried && name === '' ? 'Enter their name.' : undefined}
        onChangeText={setName}
        onSubmitEditing={save}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        autoFocus
      />
      <IndexField
        value={typedIndex}
        error={tried && 'problem' in parsed ? parsed.problem : undefined}
        onChangeText={setIndex}
        onSubmitEditing={save}
      />
      <Cluster>
        <Button variant="tonal" label="Done" onPress={save} />
        {row.known && (
          <Button
            variant="outlined"
            label={`Not the group’s ${row.known.name}`}
            onPress={() => finish({ who: null, ticked: true })}
          />
        )}
      </Cluster>
    </Box>
  );
}

const styles = StyleSheet.create({ form: { gap: space.sm, padding: 14 } });
