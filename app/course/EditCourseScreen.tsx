import type { ReactElement } from 'react';
import { Message, Page } from '@/components/common';
import { CourseForm } from '@/components/course/CourseForm';
import { CourseGate } from '@/components/course/CourseGate';
import type { Course } from '@/contract/records';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useCourseDraft } from '@/hooks/useCourseDraft';
import { useMay } from '@/hooks/useMay';
import { useSubmit } from '@/hooks/useSubmit';
import { detailsOf, draftOf } from '@/presenters/course/courseDraft';

function Correction({ course }: { course: Course }): ReactElement {
  const { id } = course;
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const kept = useCourseDraft(id, () => draftOf(course));
  const mayEdit = useMay('editCourse', { course });
  const showCourse = () => navigation.popTo('Course', { id });

  function save(): void {
    if (!submit('editCourse', id, detailsOf(kept.draft))) return;
    kept.forget();
    showCourse();
  }

  if (mayEdit) {
    return (
      <CourseForm
        title="Edit course"
        subtitle="Existing rounds keep their card"
        kept={kept}
        savedTees={course.tees}
        onSave={save}
      />
    );
  }
  return (
    <Page title="Edit course">
      <Message
        title={course.deleted ? 'This course was deleted' : 'Someone else added this course'}
        message={course.deleted ? undefined : 'Only they can correct it. Anyone can add missing tees.'}
        actions={[{ label: 'Open the course', onPress: showCourse }]}
      />
    </Page>
  );
}

export function EditCourseScreen({ route }: ScreenProps<'EditCourse'>): ReactElement {
  return <CourseGate id={route.params.id}>{(course) => <Correction course={course} />}</CourseGate>;
}
