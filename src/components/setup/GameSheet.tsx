import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chips, Sheet, TextField, ToggleRow } from '@/components/common';
import { fieldProblem, FORMAT_IDS, formats, type FormatId } from '@/golf/formats';
import { seatedAs } from '@/services/setup/plan';
import { keysIn } from '@/services/setup/seating';
import { space } from '@/theme';
import type { FormSheetProps } from './form';

const usualAllowances = ['100', '95', '90', '85', '75'].map((value) => ({ value, label: `${value}%` }));

export function GameSheet({ plan, onChange, onClose }: FormSheetProps): ReactElement {
  const { draft, problems } = plan;
  // Each format is fitted to the draw as it was, so that trying one and going back moves nobody.
  const [before] = useState(draft.foursomes);
  const playing = keysIn(draft.foursomes);
  const choose = (format: FormatId) =>
    onChange({ format, foursomes: seatedAs(plan, before, playing, format) });

  const numberField = (field: 'allowance' | 'holeWinPts' | 'birdiePts', label: string) => (
    <TextField
      label={label}
      value={draft[field]}
      error={problems[field]}
      onChangeText={(text) => onChange({ [field]: text })}
      inputMode="numeric"
      selectTextOnFocus
    />
  );

  return (
    <Sheet title="Game" onClose={onClose} action={{ label: 'Done', onPress: onClose }}>
      {numberField('allowance', 'Handicap percentage')}
      <Chips
        label="Usual percentages"
        options={usualAllowances}
        value={draft.allowance}
        onChange={(allowance) => onChange({ allowance })}
      />
      <Card flush aria-label="Format">
        {FORMAT_IDS.map((id) => (
          <ToggleRow
            key={id}
            kind="radio"
            title={formats[id].name}
            subtitle={[formats[id].summary, playing.length > 1 && fieldProblem(id, playing.length)]
              .filter(Boolean)
              .join('\n')}
            value={id === draft.format}
            onChange={() => choose(id)}
          />
        ))}
      </Card>
      {draft.format === 'house' && (
        <View style={styles.house}>
          {numberField('holeWinPts', 'Points for winning a hole')}
          {numberField('birdiePts', 'Points for a net birdie')}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ house: { gap: space.sm } });
