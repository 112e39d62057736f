import { endOfDay } from 'date-fns/endOfDay';
import { useCallback, useMemo, useState } from 'react';
import { LIMITS } from '@/contract/limits';
import type { Course, Group, Round } from '@/contract/records';
import type { ReadAs } from '@/golf/paste';
import type { Nine } from '@/golf/types';
import { dayText } from '@/presenters/agenda/times';
import {
  holesProblem,
  likelyNine,
  parWarning,
  type PastPlayer,
  pastRound,
  roundWith,
} from '@/presenters/pastScores/pastRound';
import {
  daysIn,
  holeColumns,
  parsOn,
  pickedUpOn,
  readScoreSheet,
  strokesOn,
} from '@/presenters/pastScores/scoreSheet';
import { dayIn } from '@/presenters/pastScores/sheetDay';
import { blankDraft, type Venue } from '@/presenters/setup/draft';
import { planOf } from '@/presenters/setup/plan';
import { lastVenue } from '@/presenters/setup/suggestion';
import { useView } from './session';
import { type PastedList, usePastedList } from './usePastedList';
import { useSubmit } from './useSubmit';

/** What the organiser may set. Until they do, each comes from the sheet. */
interface Details {
  name: string;
  date: Date;
  /** Null where there is no nine to choose. */
  nine: Nine | null;
}

export interface PastScores extends Details {
  list: PastedList;
  players: PastPlayer[];
  venue: Venue;
  course: Course | undefined;
  /** The sheet's own words for each round in it, and the one being read. */
  days: string[];
  day: string | undefined;
  /** Neither the sheet nor the organiser has given a date. */
  isUndated: boolean;
  /** The round that has these cards already. */
  saved: Round | undefined;
  problems: { holes?: string; date?: string; par?: string };
  change: (changes: Partial<Details>) => void;
  setVenue: (venue: Venue) => void;
  setDay: (day: string) => void;
  /** Gives the round's id, or undefined if it was refused. */
  save: () => string | undefined;
}

/** A score sheet on its way to being a completed round of the group's. */
export function usePastScores(group: Group): PastScores {
  const submit = useSubmit();
  const profile = useView((view) => view.profile);
  const courses = useView((view) => view.courses);
  const rounds = useView((view) => view.rounds);
  const [now] = useState(() => new Date());
  const [venue, setVenue] = useState(() => lastVenue({ rounds }, ({ groupId }) => groupId === group.id));
  const [chosenDay, chooseDay] = useState<string>();
  const [edits, setEdits] = useState<Record<string, Partial<Details>>>({});
  const course: Course | undefined = courses[venue.courseId ?? ''];

  const roster = useMemo(() => {
    const draft = blankDraft({ name: '', teeTime: now.toISOString(), ...venue });
    return [...planOf(draft, { profile, group, courses, rounds }).roster.values()];
  }, [profile, group, courses, rounds, venue, now]);
  const read = useCallback(
    (text: string, choice: ReadAs) => readScoreSheet(text, choice, chosenDay),
    [chosenDay],
  );
  const list = usePastedList({ roster, tees: course?.tees ?? [], read });

  const { table = { titles: [], headings: [], rows: [], roles: [] } } = list;
  const columns = holeColumns(table, list.roles, list.rows);
  const holes = columns.map(({ hole }) => hole);
  const pars = parsOn(table, columns);
  const players = list.ticked.map((row) => ({
    ...row,
    strokes: strokesOn(columns, row.cells),
    pickedUp: pickedUpOn(table, row.cells),
  }));

  const days = daysIn(table, list.roles);
  const day = days.find((each) => each === chosenDay) ?? days.at(0);
  // What is typed for one round must not carry over to the next of the sheet or workbook.
  const source = `${list.generation} ${day}`;
  const edited = edits[source] ?? {};
  const sheetDate = [day, ...table.titles, list.sheetName].map((text) => dayIn(text ?? '')).find(Boolean);
  const { date = sheetDate ?? now } = edited;
  const title = days.length > 1 ? day?.replace(/^\d\d?$/, 'Week $&') : (table.titles[0] ?? list.sheetName);
  const { name = title?.slice(0, LIMITS.name) ?? `Scores of ${dayText(date.toISOString())}` } = edited;
  const nine =
    holes.length === 9 && course?.holes === 18 ? (edited.nine ?? likelyNine(holes, course, pars)) : null;

  const holesFault = list.rows.length > 0 ? holesProblem(holes, course) : undefined;
  return {
    ...{ list, players, venue, course, days, day, name, date, nine, setVenue },
    isUndated: !sheetDate && !edited.date,
    saved: roundWith(
      players,
      Object.values(rounds).filter(({ groupId }) => groupId === group.id),
    ),
    problems: {
      holes: holesFault,
      date: date > endOfDay(now) ? 'Choose today or an earlier day.' : undefined,
      par: course && !holesFault ? parWarning(course, nine, pars) : undefined,
    },
    setDay(next) {
      chooseDay(next);
      // Who is who holds for every round, but not who played.
      list.answer(
        list.rows.map(({ key }) => key),
        { ticked: undefined, index: undefined },
      );
    },
    change: (changes) => setEdits({ ...edits, [source]: { ...edited, ...changes } }),
    save() {
      const where = { groupId: group.id, courseId: venue.courseId ?? '', teeId: venue.teeId ?? '' };
      const body = pastRound(
        { ...where, name, nine, teeTime: date.toISOString() },
        players,
        (id) => id in rounds,
      );
      if (!submit('createRound', body.id, body)) return undefined;
      setEdits({ ...edits, [source]: {} });
      return body.id;
    },
  };
}
