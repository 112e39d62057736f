import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, Sheet, TextField } from '@/components/common';
import { FORMAT_IDS, type FormatId } from '@/golf/formats';
import { fieldProblem } from '@/golf/gameFit';
import { seatedAs } from '@/presenters/setup/plan';
import { keysIn } from '@/presenters/setup/seating';
import { space } from '@/theme';
import type { FormSheetProps } from './form';
import { FormatList } from './FormatList';

const usualAllowances = ['100', '95', '90', '85', '75'].map((value) => ({ value, label: `${value}%` }));

export function GameSheet({ plan, onChange, onClose }: FormSheetProps): ReactElement {
  const { draft, problems } = plan;
  // Each format is fitted to the draw as it was, so that trying one and going back moves nobody.
  const [before] = useState(draft);
  const playing = keysIn(draft.foursomes);
  const choose = (format: FormatId) =>
    onChange({ format, foursomes: seatedAs(plan, before.foursomes, playing, format) });

  // With only the organiser in, the field is still to come.
  const misfitOf = (format: FormatId) =>
    playing.length > 1 ? fieldProblem({ format }, playing.length) : null;

  const numberField = (field: 'allowance' | 'holeWinPts' | 'birdiePts', label: string) => (
    <TextField
      style={field !== 'allowance' && styles.half}
      label={label}
      value={draft[field]}
      error={problems[field]}
      onChangeText={(text) => onChange({ [field]: text })}
      inputMode="numeric"
      // The points appear below the fold, and this brings them into view.
      autoFocus={field === 'holeWinPts' && before.format !== 'house'}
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
      <FormatList
        options={FORMAT_IDS.map((id) => ({ id, misfit: misfitOf(id) }))}
        value={draft.format}
        onChange={choose}
      />
      {draft.format === 'house' && (
        <View style={styles.house}>
          {numberField('holeWinPts', 'Points for a hole won')}
          {numberField('birdiePts', 'Points for a net birdie')}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ house: { flexDirection: 'row', gap: space.sm }, half: { flex: 1 } });
