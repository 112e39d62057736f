import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Chips, Heading, Notice, TextField } from '@/components/common';
import type { Inputs } from '@/hooks/useInputs';
import {
  type CourseDraft,
  type DraftProblems,
  renumberedDraft,
  withHoles,
  withPaste,
  withRow,
} from '@/presenters/course/courseDraft';
import { newId } from '@/services/ids';
import { CardGrid } from './CardGrid';

const LENGTHS = [
  { value: 18, label: '18 holes' },
  { value: 9, label: '9 holes' },
] as const;

interface Props {
  draft: CourseDraft;
  problems: DraftProblems;
  /** Empty cells count as errors only once Save was pressed. */
  tried: boolean;
  inputs: Inputs;
  onChange: (draft: CourseDraft) => void;
}

/** The card of a course, pasted or typed. */
export function CardEntry({ draft, problems, tried, inputs, onChange }: Props): ReactElement {
  const renumbered = renumberedDraft(draft);
  const onlyRenumbering = renumbered && draft.pasteProblems.every(({ field }) => field === 'strokeIndex');
  const marksGrid = tried || (draft.pasteProblems.some(({ holes }) => holes.length > 0) && !renumbered);
  return (
    <>
      <Heading title="Card">
        <Chips
          label="Holes"
          options={LENGTHS}
          value={draft.holes}
          onChange={(holes) => onChange(withHoles(draft, holes))}
        />
      </Heading>
      <TextField
        label="Paste the card"
        ref={inputs.refOf('pasted')}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        placeholder={'White 70.6/128\nPar 4 4 3 5 …\nStroke index 7 3 17 11 …'}
        hint={draft.pasteNote ?? 'From the club’s website or a spreadsheet. Or type it in below.'}
        error={onlyRenumbering && !tried ? undefined : problems.fields.pasted}
        value={draft.pasted}
        onChangeText={(text) => onChange(withPaste(draft, text, newId))}
        inputStyle={styles.pasted}
      />
      {renumbered && (
        <Notice
          tone="warning"
          message="These stroke indexes are numbered as for 18 holes. A 9-hole course needs 1 to 9, in the same order."
          actions={[{ label: 'Renumber 1 to 9', onPress: () => onChange(renumbered) }]}
        />
      )}
      <Card style={styles.grid}>
        <CardGrid
          card={draft}
          problems={marksGrid ? problems.card : []}
          inputs={inputs}
          next="tees.0.rating"
          onChange={(row, cells) => onChange(withRow(draft, row, cells))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ pasted: { minHeight: 96 }, grid: { paddingHorizontal: 10 } });
