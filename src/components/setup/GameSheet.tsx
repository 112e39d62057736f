import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, Sheet } from '@/components/common';
import { FORMAT_IDS, type FormatId, rulesOf } from '@/golf/formats';
import { fieldProblem, foursomeProblem } from '@/golf/gameFit';
import { evenedUp } from '@/presenters/setup/plan';
import { keysIn, sizesOf } from '@/presenters/setup/foursomes';
import { space } from '@/theme';
import type { FormSheetProps } from './form';
import { FormatList } from './FormatList';
import { NumberField } from './NumberField';

const usualAllowances = [100, 95, 90, 85, 75].map((value) => ({ value, label: `${value}%` }));

export function GameSheet({ plan, onChange, onClose }: FormSheetProps): ReactElement {
  const { draft, problems } = plan;
  // Each format is fitted to the draw as it was, so that trying one and going back moves nobody.
  const [before] = useState(draft);
  const playing = keysIn(draft.foursomes);
  const choose = (format: FormatId) =>
    onChange({
      format,
      options: {},
      foursomes:
        !plan.live && foursomeProblem({ format }, sizesOf(before.foursomes))
          ? evenedUp(plan, before.foursomes, { format })
          : before.foursomes,
    });

  // With only the organiser in, the field is still to come.
  const misfitOf = (format: FormatId) =>
    playing.length > 1 ? fieldProblem({ format }, playing.length) : null;

  const numberField = (field: 'holeWinPts' | 'birdiePts', label: string) => (
    <NumberField
      style={styles.half}
      label={label}
      value={draft.houseRules![field]}
      error={problems[`houseRules.${field}`]}
      onChange={(points) => onChange({ houseRules: { ...draft.houseRules!, [field]: points } })}
    />
  );

  return (
    <Sheet title="Game" onClose={onClose} action={{ label: 'Done', onPress: onClose }}>
      <NumberField
        label="Handicap percentage"
        value={draft.allowancePct}
        error={problems.allowancePct}
        onChange={(allowancePct) => onChange({ allowancePct })}
      />
      <Chips
        label="Usual percentages"
        options={usualAllowances}
        value={draft.allowancePct}
        onChange={(allowancePct) => onChange({ allowancePct })}
      />
      <FormatList
        options={FORMAT_IDS.map((id) => ({ id, misfit: misfitOf(id) }))}
        value={draft.format}
        onChange={choose}
      />
      {rulesOf(draft).usesHouseRules && (
        <View style={styles.house}>
          {numberField('holeWinPts', 'Points for a hole won')}
          {numberField('birdiePts', 'Points for a net birdie')}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ house: { flexDirection: 'row', gap: space.sm }, half: { flex: 1 } });
