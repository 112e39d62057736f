import type { Draft } from '@/presenters/setup/draft';
import type { Plan } from '@/presenters/setup/plan';
import type { Candidate } from '@/presenters/setup/roster';

/** The side games that can be added, the awards, or one side game that is played. */
export type Extra = 'sideGames' | 'awards' | { gameId: string };

/** A sheet by its name, or by what it is opened on. */
export type OpenSheet =
  | 'name'
  | 'time'
  | 'course'
  | 'game'
  | 'players'
  | 'paste'
  | { extra: Extra }
  | { nth: number }
  | { player: Candidate }
  | { list: string };

export interface FormProps {
  plan: Plan;
  onChange: (changes: Partial<Draft>) => void;
}

/** A sheet changes the draft as it goes, so closing it loses nothing. */
export interface FormSheetProps extends FormProps {
  onClose: () => void;
}
