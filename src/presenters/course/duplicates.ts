import type { Course } from '@/contract/records';
import { foldText } from '@/golf/names';

const FILLERS = new Set('the and at of golf club course links country gc cc g c'.split(' '));

/** The words that tell one course, or one town, from another. */
function tellingWords(text: string): string[] {
  return foldText(text)
    .split(' ')
    .map((word) => (word === 'saint' ? 'st' : word))
    .filter((word) => word !== '' && !FILLERS.has(word));
}

/** A search that is wide enough to find the course under another form of its name. */
export const widestSearch = (name: string): string =>
  tellingWords(name)
    .slice(0, 2)
    .sort((a, b) => b.length - a.length)[0] ?? '';

function areAlike(a: string, b: string): boolean {
  const [fewer, more] = [tellingWords(a), tellingWords(b)].sort((x, y) => x.length - y.length);
  return fewer.length > 0 && (fewer.join('') === more.join('') || fewer.every((word) => more.includes(word)));
}

type Described = Pick<Course, 'name' | 'town' | 'par' | 'strokeIndex'>;

/** Courses with a like name, unless their town and card both differ. */
export function likelyDuplicates(typed: Described, courses: readonly Course[]): Course[] {
  const cardOf = ({ par, strokeIndex }: Described): string => [...par, ...strokeIndex].join();
  return courses.filter(
    (course) =>
      areAlike(course.name, typed.name) &&
      (typed.town.trim() === '' || areAlike(course.town, typed.town) || cardOf(course) === cardOf(typed)),
  );
}
