import { useEffect, useMemo, useState } from 'react';
import { type PlayerList, type ReadAs, readPlayerList, type Role } from '@/golf/paste';
import { type Answer, inOrderOfNeed, type PreviewRow, previewRows } from '@/presenters/paste/preview';
import { matchTees, type NamedTees, teeKey, type TeeMatch } from '@/presenters/paste/tees';
import type { Candidate } from '@/presenters/setup/roster';
import { useSteadyCallback } from './useSteadyCallback';

/** What was said of a list holds while its lines are corrected, but not once several go at a stroke. */
function isAnotherList(before: string, next: string): boolean {
  const lines = new Set(next.split('\n'));
  return next === '' || before.split('\n').filter((line) => !lines.has(line)).length > 2;
}

/** A first reading costs five times a later one, so one is made while the organiser is still reaching for Paste. */
function useWarmReader(): void {
  useEffect(() => {
    const rows = '\n1\tZoë\tO’Neil\ta@b\tRed\t4.1\n2\tAl\tLee\ta@b\tRed\t8';
    const sample = `Group\tFirst\tLast\tE-mail\tTees\tHCP${rows.repeat(12)}`;
    const timer = setTimeout(() => previewRows(readPlayerList(sample).entries, []), 200);
    return () => clearTimeout(timer);
  }, []);
}

interface Setting {
  roster: Candidate[];
  /** Of the course, once it is chosen. */
  tees: NamedTees[];
  firstText?: string;
  read?: (text: string, choice: ReadAs) => PlayerList;
}

export interface PastedList extends Omit<PlayerList, 'entries'>, Pick<Setting, 'tees'> {
  text: string;
  /** Of the file or worksheet that the text came from. */
  sheetName?: string;
  /** Rises with each other list, but not with a correction. */
  generation: number;
  roles: Role[];
  /** Questions first. */
  rows: PreviewRow[];
  /** In the order pasted. */
  ticked: (PreviewRow & { teeId?: string })[];
  unlistedTees: TeeMatch[];
  setText: (text: string, sheetName?: string) => void;
  readAs: (choice: ReadAs) => void;
  answer: (keys: string[], answer: Answer) => void;
  chooseTees: (written: string, teeId: string) => void;
}

/** Pasted text, and what the organiser has said about how to read it and who is who. */
export function usePastedList({ roster, tees, firstText = '', read = readPlayerList }: Setting): PastedList {
  const [text, setText] = useState(firstText);
  const [source, setSource] = useState<Pick<PastedList, 'sheetName' | 'generation'>>({ generation: 0 });
  const [choice, setChoice] = useState<ReadAs>({});
  const [answers, setAnswers] = useState<Record<string, Answer>>();
  const [chosenTees, setChosenTees] = useState<Record<string, string>>({});

  useWarmReader();
  const list = useMemo(() => read(text, choice), [read, text, choice]);
  const unanswered = useMemo(() => previewRows(list.entries, roster), [list, roster]);
  const answered = useMemo(
    () => answers && previewRows(list.entries, roster, answers),
    [list, roster, answers],
  );
  const ticked = (answered ?? unanswered).filter((row) => row.ticked);
  const teeMatches = matchTees(ticked, tees, chosenTees);

  return {
    ...{ ...list, ...source, text, tees },
    roles: choice.roles ?? list.table?.roles ?? [],
    rows: inOrderOfNeed(answered ?? unanswered, unanswered),
    ticked: ticked.map((row) => ({ ...row, teeId: row.tees && teeMatches.get(teeKey(row.tees))?.teeId })),
    unlistedTees: [...teeMatches.values()].filter(({ isListed }) => !isListed),
    setText(next, sheetName) {
      setText(next);
      const isAnother = sheetName !== undefined || isAnotherList(text, next);
      if (isAnother) {
        setAnswers(undefined);
        setSource({ sheetName, generation: source.generation + 1 });
      }
      // The columns of one week's sheet hold for the next week's.
      const keepsColumns =
        choice.roles && read(next, {}).table?.headings.join() === list.table?.headings.join();
      if (choice.roles ? !keepsColumns : isAnother) setChoice({});
    },
    readAs: (changes) => setChoice({ ...choice, ...changes }),
    answer: useSteadyCallback((keys: string[], answer: Answer) => {
      const given = keys.map((key) => [key, { ...answers?.[key], ...answer }]);
      setAnswers({ ...answers, ...Object.fromEntries(given) });
    }),
    chooseTees: (written, teeId) => setChosenTees({ ...chosenTees, [teeKey(written)]: teeId }),
  };
}
