import { mdiGolf } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, Card, Row } from '@/components/common';
import type { Course } from '@/contract/records';
import { useSession } from '@/hooks/session';
import { courseSummary } from '@/presenters/course/listing';

const PAGE = 20;

interface Props {
  courses: readonly Course[];
  /** Called once the course is on this phone. */
  onPick: (course: Course) => void;
}

export function CourseRows({ courses, onPick }: Props): ReactElement | null {
  const { store } = useSession();
  const [shown, setShown] = useState(PAGE);
  if (courses.length === 0) return null;

  async function pick(course: Course): Promise<void> {
    if (!store.view.courses[course.id]) await store.rememberCourses([course]);
    onPick(course);
  }

  return (
    <Card flush>
      {courses.slice(0, shown).map((course) => (
        <Row
          key={course.id}
          icon={mdiGolf}
          title={course.name}
          subtitle={courseSummary(course)}
          onPress={() => void pick(course)}
        />
      ))}
      {courses.length > shown && (
        <Button variant="text" label="Show more courses" onPress={() => setShown(shown + PAGE)} />
      )}
    </Card>
  );
}
