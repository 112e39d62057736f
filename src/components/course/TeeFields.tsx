import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, MoreOptions, TextField, ToggleRow } from '@/components/common';
import { NINE_NAMES } from '@/golf/nines';
import { type Nine, NINES } from '@/golf/types';
import { dotted } from '@/golf/words';
import type { Inputs } from '@/hooks/useInputs';
import { type CardDraft, cardDraftProblems } from '@/presenters/course/cardDraft';
import { cardOfTee, NO_RATING, ratedNines, type TeeDraft } from '@/presenters/course/teeDraft';
import { space } from '@/theme';
import { CardGrid } from './CardGrid';

const FIGURES = [
  { field: 'rating', label: 'Rating', hint: 'Such as 71.2', inputMode: 'decimal' },
  { field: 'slope', label: 'Slope', hint: 'Such as 128', inputMode: 'numeric' },
] as const;

interface Props {
  tee: TeeDraft;
  course: CardDraft;
  onChange: (tee: TeeDraft) => void;
  inputs: Inputs;
  /** Starts the name of each input and error, where a form has several sets of tees. */
  prefix?: string;
  /** By the name of their input. */
  errors: Record<string, string | undefined>;
  onSubmit?: () => void;
}

export function TeeFields({
  tee,
  course,
  onChange,
  inputs,
  prefix = '',
  errors,
  onSubmit,
}: Props): ReactElement {
  const change = (changes: Partial<TeeDraft>): void => onChange({ ...tee, ...changes, isPasted: false });
  const hasError = (...parts: string[]): boolean =>
    Object.keys(errors).some((name) => parts.some((part) => name.startsWith(`${prefix}${part}.`)));
  const named = (name: string) => ({
    ref: inputs.refOf(prefix + name),
    error: errors[prefix + name],
    onSubmitEditing: onSubmit,
    autoComplete: 'off' as const,
  });
  const card = cardOfTee(tee, course);
  const { par, strokeIndex } = card;

  function ratingFields(nine?: Nine): ReactElement {
    const typed = nine ? (tee[nine] ?? NO_RATING) : tee;
    return (
      <Box key={nine} style={styles.figures}>
        {FIGURES.map(({ field, label, hint, inputMode }) => (
          <TextField
            key={field}
            {...named(nine ? `${nine}.${field}` : field)}
            label={nine ? `${NINE_NAMES[nine]} ${field}` : label}
            hint={nine ? undefined : hint}
            placeholder={nine && 'Optional'}
            inputMode={inputMode}
            value={typed[field]}
            onChangeText={(text) =>
              change(nine ? { [nine]: { ...typed, [field]: text } } : { [field]: text })
            }
            style={styles.figure}
          />
        ))}
      </Box>
    );
  }

  const chosen = [
    tee.isUnrated && 'No rating',
    ...ratedNines(tee, course).map((nine) => `${NINE_NAMES[nine]}: ${tee[nine]?.rating}/${tee[nine]?.slope}`),
    tee.hasOwnCard && 'Own pars and stroke indexes',
  ];
  return (
    <>
      <TextField
        {...named('name')}
        label="Tee name"
        value={tee.name}
        onChangeText={(name) => change({ name })}
        autoCapitalize="words"
        selectTextOnFocus
      />
      {!tee.isUnrated && ratingFields()}
      <MoreOptions
        label="Nines, own pars or no rating"
        summary={dotted(chosen)}
        mustShow={hasError(...NINES, 'par', 'strokeIndex')}
      >
        {course.holes === 18 && !tee.isUnrated && NINES.map(ratingFields)}
        <ToggleRow
          title="No rating"
          subtitle="Handicaps are then worked out from par alone."
          value={!!tee.isUnrated}
          onChange={(isUnrated) => change({ isUnrated })}
        />
        <ToggleRow
          title="Own pars and stroke indexes"
          subtitle="As women’s tees often have."
          value={!!tee.hasOwnCard}
          onChange={(hasOwnCard) => change({ hasOwnCard })}
        />
        {tee.hasOwnCard && (
          <CardGrid
            {...{ card, inputs, prefix }}
            owner={`${tee.name || 'These'} tees`}
            problems={hasError('par', 'strokeIndex') ? cardDraftProblems(card) : []}
            onChange={(row, cells) => change({ card: { par, strokeIndex, [row]: cells } })}
          />
        )}
      </MoreOptions>
    </>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', gap: space.md }, figure: { flex: 1 } });
