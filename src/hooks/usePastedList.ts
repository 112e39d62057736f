import { useMemo, useState } from 'react';
import { type PlayerList, type ReadAs, readPlayerList, type Role } from '@/golf/paste';
import { type Answer, inOrderOfNeed, type PreviewRow, previewRows } from '@/presenters/paste/preview';
import type { Candidate } from '@/presenters/setup/roster';
import { useSteadyCallback } from './useSteadyCallback';

export interface PastedList extends Omit<PlayerList, 'entries'> {
  text: string;
  roles: Role[];
  /** In the order pasted. */
  rows: PreviewRow[];
  shownRows: PreviewRow[];
  ticked: PreviewRow[];
  setText: (text: string) => void;
  readAs: (choice: ReadAs) => void;
  answer: (keys: string[], answer: Answer) => void;
}

type Reader = (text: string, choice: ReadAs) => PlayerList;

/** Pasted text, and what the organiser has said about how to read it and who is who. */
export function usePastedList(
  roster: Candidate[],
  firstText = '',
  read: Reader = readPlayerList,
): PastedList {
  const [text, setText] = useState(firstText);
  const [choice, setChoice] = useState<ReadAs>({});
  const [answers, setAnswers] = useState<Record<string, Answer>>();
  const list = useMemo(() => read(text, choice), [read, text, choice]);
  const unanswered = useMemo(() => previewRows(list.entries, roster), [list, roster]);
  const rows = useMemo(
    () => (answers ? previewRows(list.entries, roster, answers) : unanswered),
    [list, roster, answers, unanswered],
  );
  const ticked = useMemo(() => rows.filter((row) => row.ticked), [rows]);

  return {
    ...{ ...list, text, rows, ticked },
    roles: choice.roles ?? list.table?.roles ?? [],
    shownRows: inOrderOfNeed(rows, unanswered),
    setText(next) {
      setText(next);
      // What was said of one list holds while it is corrected, but not of another.
      const isTyping =
        Math.abs(next.length - text.length) < 20 &&
        (next.startsWith(text.slice(0, 20)) || next.endsWith(text.slice(-20)));
      if (!isTyping) setAnswers(undefined);
      const hasMoved = choice.roles && read(next, {}).table?.headings.join() !== list.table?.headings.join();
      if (hasMoved || (!isTyping && !choice.roles)) setChoice({});
    },
    readAs: (changes) => setChoice({ ...choice, ...changes }),
    answer: useSteadyCallback((keys: string[], answer: Answer) =>
      setAnswers({
        ...answers,
        ...Object.fromEntries(keys.map((key) => [key, { ...answers?.[key], ...answer }])),
      }),
    ),
  };
}
