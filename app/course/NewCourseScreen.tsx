import { useState, type ReactElement } from 'react';
import { Sheet, Text } from '@/components/common';
import { CourseForm } from '@/components/course/CourseForm';
import { CourseRows } from '@/components/course/CourseRows';
import { handOver } from '@/components/course/handover';
import type { Course } from '@/contract/records';
import type { ScreenProps } from '@/hooks/routes';
import { useSession } from '@/hooks/session';
import { useCourseDraft } from '@/hooks/useCourseDraft';
import { useCourseSearch } from '@/hooks/useCourseSearch';
import { useSubmit } from '@/hooks/useSubmit';
import { blankDraft, detailsOf } from '@/presenters/course/courseDraft';
import { likelyDuplicates, widestSearch } from '@/presenters/course/duplicates';
import { newId } from '@/services/ids';

const TWINS_SHOWN = 2;

export function NewCourseScreen({ navigation, route: { params } }: ScreenProps<'NewCourse'>): ReactElement {
  const { store } = useSession();
  const submit = useSubmit();
  const kept = useCourseDraft(null, () => blankDraft(params?.name ?? '', newId));
  const [asking, setAsking] = useState(false);
  const { id } = kept.draft;
  const details = detailsOf(kept.draft);
  const { recent, others } = useCourseSearch(widestSearch(details.name));
  const twins = likelyDuplicates(details, [...recent, ...others]).filter((course) => course.id !== id);

  function leaveWith(course: Course): void {
    if (!navigation.isFocused()) return;
    // A listed course may turn out to be the wrong one, and then the typing is still wanted.
    if (course.id === id) kept.forget();
    if (params?.from !== 'picker' || !navigation.canGoBack())
      return navigation.replace('Course', { id: course.id });
    handOver(course);
    navigation.goBack();
  }

  function save(): void {
    if (submit('createCourse', id, { id, ...details })) leaveWith(store.view.courses[id]);
  }

  return (
    <>
      <CourseForm
        title="Add course"
        subtitle="Everyone can then play it"
        kept={kept}
        onSave={twins.length > 0 ? () => setAsking(true) : save}
      >
        {twins.length > 0 && !asking && (
          <>
            <Text variant="label" color="onSurfaceVariant">
              Already listed? Tap it, and save the typing.
            </Text>
            <CourseRows courses={twins.slice(0, TWINS_SHOWN)} onPick={leaveWith} />
          </>
        )}
      </CourseForm>
      <Sheet
        visible={asking}
        title="Is it already listed?"
        subtitle="Tap the course to use it. You can add any tees that it lacks."
        onClose={() => setAsking(false)}
        action={{ label: 'No, save mine', onPress: save }}
      >
        <CourseRows courses={twins} onPick={leaveWith} />
      </Sheet>
    </>
  );
}
