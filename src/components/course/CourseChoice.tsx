import { mdiGolf } from '@mdi/js';
import type { ReactElement } from 'react';
import { Row } from '@/components/common';
import { playableTees, teeCardOf } from '@/contract/teeCards';
import type { Card } from '@/golf/types';
import { useView } from '@/hooks/session';
import { cardFigures } from '@/presenters/course/listing';
import type { Venue } from '@/presenters/setup/draft';
import { CoursePicker } from './CoursePicker';
import { useHandedCourse } from './handover';

interface Props {
  venue: Venue;
  /** Of the holes played, where that is not the whole course as it is listed. */
  card?: Card;
  onChange: (venue: Venue) => void;
  /** The picker is open. A form opens it too, when it is sent with no course. */
  picking: boolean;
  onPicking: (picking: boolean) => void;
}

/** The "Alder Creek · White" row of a flush card, with its picker. */
export function CourseChoice({ venue, card, onChange, picking, onPicking }: Props): ReactElement {
  const course = useView((view) => (venue.courseId ? view.courses[venue.courseId] : undefined));
  const tee = course && playableTees(course).find(({ id }) => id === venue.teeId);
  const played = card ?? (course && tee && teeCardOf(course, tee).card);
  useHandedCourse(({ id, tees }) => onChange({ courseId: id, teeId: tees[0].id }));

  return (
    <>
      <Row
        icon={mdiGolf}
        title={course && tee ? `${course.name} · ${tee.name}` : 'Choose a course'}
        subtitle={played ? cardFigures(played) : 'Search, or add your own'}
        onPress={() => onPicking(true)}
      />
      {picking && (
        <CoursePicker
          chosen={course}
          teeId={tee?.id}
          onClose={() => onPicking(false)}
          onChoose={(courseId, teeId) => {
            onPicking(false);
            onChange({ courseId, teeId });
          }}
        />
      )}
    </>
  );
}
