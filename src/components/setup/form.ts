import type { Draft } from '@/presenters/setup/draft';
import type { Plan } from '@/presenters/setup/plan';

export type SheetName = 'name' | 'time' | 'course' | 'game' | 'players' | 'paste';

export interface FormProps {
  plan: Plan;
  onChange: (changes: Partial<Draft>) => void;
}

/** A sheet changes the draft as it goes, so closing it loses nothing. */
export interface FormSheetProps extends FormProps {
  onClose: () => void;
}
