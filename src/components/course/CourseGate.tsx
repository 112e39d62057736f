import { useCallback, type ReactElement } from 'react';
import { Message, Page, Progress } from '@/components/common';
import type { Course } from '@/contract/records';
import { useSession, useView } from '@/hooks/session';
import { useLoad } from '@/hooks/useLoad';

interface Props {
  id: string;
  children: (course: Course) => ReactElement;
}

/** Opens a course from this phone at once, and fetches what others have added to it since. */
export function CourseGate({ id, children }: Props): ReactElement {
  const { api, store } = useSession();
  const course = useView((view): Course | undefined => view.courses[id]);
  const { error, retry } = useLoad(
    useCallback(async () => {
      const before = store.snapshot.records.courses[id];
      const fetched = await api.get<Course>(`/courses/${encodeURIComponent(id)}`);
      // A sync that finished meanwhile has the newer copy.
      if (store.snapshot.records.courses[id] === before) await store.rememberCourses([fetched]);
    }, [api, store, id]),
  );

  if (course) return children(course);
  return (
    <Page title="Course">
      {error ? (
        <Message
          tone="error"
          title="This course cannot be opened"
          message={error.message}
          actions={[{ label: 'Try again', onPress: retry }]}
        />
      ) : (
        <Progress label="Fetching the course" />
      )}
    </Page>
  );
}
