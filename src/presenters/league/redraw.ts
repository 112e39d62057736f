import type { Attendee } from '@/contract/attendance';
import { listNames } from '@/contract/players';
import type { GameChoice } from '@/golf/formats';
import { fieldProblem } from '@/golf/gameFit';
import type { DraftFoursome } from '../setup/draft';
import { type Past, rotated } from '../setup/nextDraw';
import { evenedUp, foursomesFor, type Plan } from '../setup/plan';

const NAMES_SHOWN = 4;

/** Someone in the draw who has not answered is taken to be playing. */
const belongsInDraw = ({ ref, playing, substitute }: Attendee): boolean =>
  ref ? !ref.out : !!playing && !substitute;

const fieldOf = (attendees: readonly Attendee[]): string[] =>
  attendees.filter(belongsInDraw).map(({ ref, playerKey }) => ref?.playerKey ?? playerKey);

function are(players: Attendee[], state: string): string {
  const names = listNames(players, NAMES_SHOWN);
  return names && `${names} ${players.length === 1 ? 'is' : 'are'} ${state}.`;
}

/** How the draw differs from the answers, and why no redraw would suit the game. Undefined where they agree. */
export function drawMismatch(
  game: GameChoice,
  attendees: readonly Attendee[],
): { text: string; problem: string | null } | undefined {
  const leaving = attendees.filter((each) => each.ref && !belongsInDraw(each));
  const joining = attendees.filter((each) => !each.ref && belongsInDraw(each));
  const text = `${are(leaving, 'out')} ${are(joining, 'in, and not in the draw')}`.trim();
  return text ? { text, problem: fieldProblem(game, fieldOf(attendees).length) } : undefined;
}

/** The foursomes of those who are playing: by the round's rotation or else with as few moved as can be. */
export function redrawnForAnswers(
  plan: Plan,
  attendees: readonly Attendee[],
  past: Past,
  now: Date,
): DraftFoursome[] {
  const foursomes = evenedUp(plan, foursomesFor(plan, plan.draft.foursomes, fieldOf(attendees)));
  return rotated({ ...plan.draft, foursomes }, past, now);
}
