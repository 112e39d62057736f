import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Course } from '@/contract/records';

let waiting: Course | undefined;

/** Leaves a course for the picker that opened the course form. */
export function handOver(course: Course): void {
  waiting = course;
}

/** Takes that course when the picker's screen is in front again. */
export function useHandedCourse(take: (course: Course) => void): void {
  useFocusEffect(
    useCallback(() => {
      const course = waiting;
      waiting = undefined;
      if (course) take(course);
    }, [take]),
  );
}
