import { endOfDay } from 'date-fns/endOfDay';
import type { ReactElement } from 'react';
import { Card, Chips, DateTimeField, LabelledChips, Notice, Text, TextField } from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { NINE_NAMES } from '@/golf/nines';
import { NINES } from '@/golf/types';
import type { PastScores } from '@/hooks/usePastScores';

const NINE_OPTIONS = NINES.map((value) => ({ value, label: NINE_NAMES[value] }));

interface Props {
  scores: PastScores;
  picking: boolean;
  onPicking: (picking: boolean) => void;
}

/** What a score sheet's round is called, and when and where it was played. */
export function PastRoundDetails({ scores, ...picker }: Props): ReactElement {
  const { days, saved, problems, change } = scores;
  return (
    <>
      {days.length > 1 && (
        <LabelledChips
          label="This sheet has several rounds. Bring them one at a time."
          options={days.map((day) => ({ value: day, label: day }))}
          value={scores.day}
          onChange={scores.setDay}
        />
      )}
      {problems.holes && <Notice tone="error" message={problems.holes} />}
      {saved && (
        <Notice
          message={`These cards are saved, as ${saved.name}.`}
          actions={[{ label: 'Clear for another sheet', onPress: () => scores.list.setText('') }]}
        />
      )}
      {!saved && !problems.holes && (
        <>
          <TextField label="Round name" value={scores.name} onChangeText={(name) => change({ name })} />
          <DateTimeField
            label="Date played"
            mode="date"
            hint={scores.isUndated ? 'The sheet gives no clear date, so check this.' : undefined}
            error={problems.date}
            maximumDate={endOfDay(new Date())}
            value={scores.date}
            onChange={(date) => change({ date })}
          />
        </>
      )}
      {!saved && (
        <>
          <Card flush>
            <CourseChoice venue={scores.venue} onChange={scores.setVenue} {...picker} />
          </Card>
          {scores.nine && (
            <Chips
              label="Holes"
              options={NINE_OPTIONS}
              value={scores.nine}
              onChange={(nine) => change({ nine })}
            />
          )}
          {problems.par && <Notice tone="warning" message={problems.par} />}
          <Text variant="detail">
            It is saved as stroke play. For another game, edit the round afterwards.
          </Text>
        </>
      )}
    </>
  );
}
