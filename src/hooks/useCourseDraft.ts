import { useState } from 'react';
import type { CourseDraft } from '@/presenters/course/courseDraft';
import { useDeviceValue } from './session';

export interface KeptDraft {
  draft: CourseDraft;
  /** It was typed on an earlier visit. */
  isRestored: boolean;
  change: (draft: CourseDraft) => void;
  reset: () => void;
  /** Drops the kept copy and leaves the form as it is, on its way out. */
  forget: () => void;
}

/** A course form's contents, kept on the phone from the first keystroke until it is saved or discarded. */
export function useCourseDraft(courseId: string | null, fresh: () => CourseDraft): KeptDraft {
  const [stored, keep] = useDeviceValue<CourseDraft>(`courseDraft-${courseId ?? 'new'}`);
  const [state, setState] = useState(() => ({ draft: stored ?? fresh(), isRestored: stored !== undefined }));
  return {
    ...state,
    change(draft) {
      setState({ ...state, draft });
      keep(draft);
    },
    reset() {
      setState({ draft: fresh(), isRestored: false });
      keep(undefined);
    },
    forget: () => keep(undefined),
  };
}
