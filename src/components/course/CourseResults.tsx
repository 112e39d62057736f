import { mdiCloudOffOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Heading, Message, Notice, Progress } from '@/components/common';
import type { Course } from '@/contract/records';
import type { CourseSearch } from '@/hooks/useCourseSearch';
import { CourseRows } from './CourseRows';

interface Props {
  query: string;
  search: CourseSearch;
  onPick: (course: Course) => void;
}

export function CourseResults({ query, search, onPick }: Props): ReactElement {
  const { recent, others, searching, problem, retry } = search;
  const isEmpty = recent.length + others.length === 0;
  return (
    <>
      {recent.length > 0 && <Heading title="Recent" />}
      <CourseRows courses={recent} onPick={onPick} />
      {recent.length > 0 && others.length > 0 && <Heading title="Other courses" />}
      <CourseRows courses={others} onPick={onPick} />
      {problem && (
        <Notice
          tone="warning"
          icon={mdiCloudOffOutline}
          title="Showing only the courses on this phone"
          message={problem}
          actions={[{ label: 'Try again', onPress: retry }]}
        />
      )}
      {isEmpty && searching && !problem && <Progress label="Looking for courses" />}
      {isEmpty && (!searching || problem) && (
        <Message
          title={query.trim() ? 'No course found' : 'No courses yet'}
          message="Add yours from its scorecard. It needs no signal, and everyone can then play it."
        />
      )}
    </>
  );
}
