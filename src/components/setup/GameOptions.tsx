import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, LabelledChips, NumberField, ToggleRow } from '@/components/common';
import { formats, type GameChoice } from '@/golf/formats';
import type { GameOptions as Chosen } from '@/golf/formats/format';
import type { Option } from '@/golf/formats/options';
import { offeredOptions, withOption } from '@/presenters/setup/games';
import { space } from '@/theme';

interface PointsProps {
  option: Option;
  /** Undefined while the option is off; else a number, or a number for each part. */
  value: unknown;
  onChange: (value: unknown) => void;
}

function PointsOption({ option: { label, suggested }, value, onChange }: PointsProps): ReactElement {
  const field = (name: string, points: number, set: (points: number) => void) => (
    <NumberField
      key={name}
      style={styles.part}
      inputMode="decimal"
      label={name}
      value={points}
      onChange={set}
    />
  );
  return (
    <Card flush>
      <ToggleRow
        title={label}
        value={value !== undefined}
        onChange={(on) => onChange(on ? suggested : undefined)}
      />
      {value !== undefined && (
        <Box style={styles.parts}>
          {typeof value === 'number'
            ? field('Points', value, onChange)
            : Object.entries(value!).map(([part, points]) =>
                field(part[0].toUpperCase() + part.slice(1), points, (typed) =>
                  onChange({ ...value, [part]: typed }),
                ),
              )}
        </Box>
      )}
    </Card>
  );
}

interface Props {
  game: GameChoice;
  holeCount: number;
  onChange: (options: Chosen) => void;
}

/** A format's options, drawn from its own description of them. Only those that go together are offered. */
export function GameOptions({ game, holeCount, onChange }: Props): ReactElement {
  const offers = [...offeredOptions(game, holeCount)].map(([key, offered]) => {
    const option = formats[game.format].options[key];
    const value = game.options?.[key] ?? option.standard;
    const set = (next: unknown) => onChange(withOption(game, key, next, holeCount));
    const choices = option.choices?.filter((choice) => offered.includes(choice.value));
    return (
      <Fragment key={key}>
        {choices ? (
          <LabelledChips label={option.label} options={choices} value={value} onChange={set} />
        ) : (
          <PointsOption option={option} value={value} onChange={set} />
        )}
      </Fragment>
    );
  });
  return <>{offers}</>;
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: space.sm, paddingHorizontal: 14, paddingBottom: space.md },
  part: { flex: 1 },
});
