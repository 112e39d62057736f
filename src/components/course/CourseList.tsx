import { mdiPlus } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, SearchField } from '@/components/common';
import { useAppNavigation } from '@/hooks/routes';
import { useCourseSearch } from '@/hooks/useCourseSearch';
import { CourseResults } from './CourseResults';

/** Every course, to search and open. Goes in the body of a page that scrolls. */
export function CourseList(): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const search = useCourseSearch(query);
  return (
    <>
      <SearchField label="Search by name or town" value={query} onChangeText={setQuery} />
      <Button
        variant="outlined"
        icon={mdiPlus}
        label="Add course"
        onPress={() => navigation.navigate('NewCourse', query.trim() ? { name: query.trim() } : undefined)}
      />
      <CourseResults
        query={query}
        search={search}
        onPick={({ id }) => navigation.navigate('Course', { id })}
      />
    </>
  );
}
