import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Chips, LabelledChips, MoreOptions, Notice, NumberField } from '@/components/common';
import { formats, rulesOf } from '@/golf/formats';
import type { HouseRules } from '@/golf/types';
import type { GameTerms } from '@/presenters/setup/games';
import { choicesText } from '@/presenters/setup/gameWording';
import { problemAt } from '@/presenters/setup/plan';
import { space } from '@/theme';
import type { FormProps } from './form';
import { GameOptions } from './GameOptions';

const PERCENTAGES = [100, 95, 90, 85, 75];

const SPLITS = [
  { value: [100], label: 'The winner' },
  { value: [70, 30], label: 'Top 2: 70/30' },
  { value: [50, 30, 20], label: 'Top 3: 50/30/20' },
];

interface Props extends FormProps {
  game: GameTerms;
  /** What the paths of this game's problems start with: nothing for the main game. */
  path?: string;
  onGame: (terms: Partial<GameTerms>) => void;
}

/** One game's allowance, with its options and stake folded away beneath. */
export function GameSettings({ plan, game, path = '', onGame, onChange }: Props): ReactElement {
  const { draft, problems } = plan;
  const { stake } = game;
  const rules = rulesOf(game);
  const usual = formats[game.format].usualAllowancePct;
  const allowances = PERCENTAGES.map((value) => ({
    value,
    label: `${value}%${value === usual ? ' (usual)' : ''}`,
  }));
  const [optionsProblem, stakeProblem] = ['options', 'stake'].map((part) => problemAt(problems, path + part));
  const allowance = {
    value: game.allowancePct,
    onChange: (allowancePct: number) => onGame({ allowancePct }),
  };

  const housePoints = (key: keyof HouseRules, label: string) => (
    <NumberField
      style={styles.half}
      label={label}
      value={draft.houseRules![key]}
      error={problems[`houseRules.${key}`]}
      onChange={(points) => onChange({ houseRules: { ...draft.houseRules!, [key]: points } })}
    />
  );
  const setStake = (amount: number) =>
    onGame({
      stake: amount === 0 ? null : { places: SPLITS[0].value, ...stake, cents: Math.round(amount * 100) },
    });

  return (
    <>
      {rules.usesHouseRules && (
        <Box style={styles.house}>
          {housePoints('holeWinPts', 'Points for a hole won')}
          {housePoints('birdiePts', 'Points for a net birdie')}
        </Box>
      )}
      <NumberField label="Handicap percentage" error={problems[`${path}allowancePct`]} {...allowance} />
      <Chips
        label="Usual percentages"
        options={[...allowances, { value: 0, label: 'Gross' }]}
        {...allowance}
      />
      <MoreOptions
        label="Options and stake"
        summary={choicesText(game)}
        mustShow={!!(optionsProblem ?? stakeProblem)}
      >
        <GameOptions game={game} holeCount={plan.holes.length} onChange={(options) => onGame({ options })} />
        {optionsProblem && <Notice tone="error" message={optionsProblem} />}
        <NumberField
          label="Stake for each player"
          hint="Optional. The recap says who pays whom; the app moves no money."
          inputMode="decimal"
          blank={0}
          value={stake ? stake.cents / 100 : 0}
          error={stakeProblem}
          onChange={setStake}
        />
        {stake && rules.paysBy === 'place' && !rules.isMatch && (
          <LabelledChips
            label="The pot goes to"
            options={SPLITS}
            value={stake.places}
            onChange={(places) => onGame({ stake: { ...stake, places } })}
          />
        )}
      </MoreOptions>
    </>
  );
}

const styles = StyleSheet.create({ house: { flexDirection: 'row', gap: space.sm }, half: { flex: 1 } });
