import { mdiGolf } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/common';
import { coursePar } from '@/golf/card';
import { useView } from '@/hooks/session';
import { teeFigures } from '@/services/course/listing';
import { CoursePicker } from './CoursePicker';
import { useHandedCourse } from './handover';

interface Props {
  courseId: string | null | undefined;
  teeId: string | null | undefined;
  onChange: (courseId: string, teeId: string) => void;
}

/** The "Alder Creek · White" row of a flush card, with its picker. */
export function CourseChoice({ courseId, teeId, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const course = useView((view) => (courseId ? view.courses[courseId] : undefined));
  const tee = course?.tees.find(({ id }) => id === teeId);
  useHandedCourse(({ id, tees }) => onChange(id, tees[0].id));

  return (
    <>
      <Row
        icon={mdiGolf}
        title={course && tee ? `${course.name} · ${tee.name}` : 'Choose a course'}
        subtitle={course && tee ? `Par ${coursePar(course)} · ${teeFigures(tee)}` : 'Search, or add your own'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CoursePicker
          chosen={course}
          teeId={tee?.id}
          onClose={() => setOpen(false)}
          onChoose={(...choice) => {
            setOpen(false);
            onChange(...choice);
          }}
        />
      )}
    </>
  );
}
