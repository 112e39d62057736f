import { useEffect, useMemo, useState } from 'react';
import { isSame } from '@/contract/isSame';
import type { Course } from '@/contract/records';
import { type CourseListing, firstCourseNames, lastTees, listCourses } from '@/presenters/course/listing';
import { roundList } from '@/services/store/records';
import { useSession, useView } from './session';

const TYPING_PAUSE_MS = 200;

export interface CourseSearch extends CourseListing {
  /** The tees last played, by course id. */
  played: ReadonlyMap<string, string>;
  searching: boolean;
  /** Why the server's courses are missing. */
  problem: string | null;
  retry: () => void;
}

/** Searches this phone's courses at once, and adds the server's as they come. */
export function useCourseSearch(query: string): CourseSearch {
  const { api, store, sync } = useSession();
  const cached = useView((view) => view.courses);
  const rounds = useView((view) => roundList(view.rounds));
  const [fromServer, setFromServer] = useState<Course[]>([]);
  const [outcome, setOutcome] = useState<{ query: string; problem: string | null }>();
  const [tries, setTries] = useState(0);
  const problem = outcome?.problem ?? null;

  useEffect(() => {
    const abort = new AbortController();
    const { signal } = abort;
    async function search(): Promise<void> {
      const known = store.snapshot.records.courses;
      try {
        const { courses } = await api.get<{ courses: Course[] }>('/courses', {
          params: { q: query },
          signal,
        });
        setFromServer(courses);
        setOutcome({ query, problem: null });
        // A sync that finished meanwhile has the newer copies.
        if (store.snapshot.records.courses !== known) return;
        const corrected = courses.filter((course) => known[course.id] && !isSame(known[course.id], course));
        if (corrected.length > 0) await store.rememberCourses(corrected);
      } catch (error) {
        if (!signal.aborted) setOutcome({ query, problem: (error as Error).message });
      }
    }
    const timer = setTimeout(search, query ? TYPING_PAUSE_MS : 0);
    return () => {
      clearTimeout(timer);
      abort.abort();
    };
  }, [api, store, query, tries]);

  // A failed search is made again once a sync shows that the server is back.
  useEffect(() => {
    if (!problem) return;
    return sync.status.subscribe(({ syncedAt }, before) => {
      if (syncedAt !== before.syncedAt) setTries((count) => count + 1);
    });
  }, [sync, problem]);

  const played = useMemo(() => lastTees(rounds), [rounds]);
  const firstNames = useMemo(() => firstCourseNames(rounds), [rounds]);
  const listing = useMemo(
    () => listCourses(query, cached, fromServer, played, firstNames),
    [query, cached, fromServer, played, firstNames],
  );
  return {
    ...listing,
    played,
    searching: outcome?.query !== query,
    problem,
    retry() {
      setOutcome(undefined);
      setTries(tries + 1);
    },
  };
}
