import { mdiGolf } from '@mdi/js';
import type { ReactElement } from 'react';
import { Row } from '@/components/common';
import { playableTees } from '@/contract/teeCards';
import { coursePar } from '@/golf/card';
import { useView } from '@/hooks/session';
import { teeFigures } from '@/presenters/course/listing';
import type { Venue } from '@/presenters/setup/draft';
import { CoursePicker } from './CoursePicker';
import { useHandedCourse } from './handover';

interface Props {
  venue: Venue;
  onChange: (venue: Venue) => void;
  /** The picker is open. A form opens it too, when it is sent with no course. */
  picking: boolean;
  onPicking: (picking: boolean) => void;
}

/** The "Alder Creek · White" row of a flush card, with its picker. */
export function CourseChoice({ venue, onChange, picking, onPicking }: Props): ReactElement {
  const course = useView((view) => (venue.courseId ? view.courses[venue.courseId] : undefined));
  const tee = course && playableTees(course).find(({ id }) => id === venue.teeId);
  useHandedCourse(({ id, tees }) => onChange({ courseId: id, teeId: tees[0].id }));

  return (
    <>
      <Row
        icon={mdiGolf}
        title={course && tee ? `${course.name} · ${tee.name}` : 'Choose a course'}
        subtitle={course && tee ? `Par ${coursePar(course)} · ${teeFigures(tee)}` : 'Search, or add your own'}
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
