import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** Names the deed, such as "Delete round". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const useQuestion = create<{ open?: Question & { answer: (agreed: boolean) => void } }>(() => ({}));

/** Asks before a step that is hard to undo. A newer question answers an open one with no. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useQuestion.setState({ open: undefined });
      resolve(agreed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}
