import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Sheet, toast } from '@/components/common';
import { valueIn } from '@/contract/cells';
import { ballsOf, hasScored } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { counted } from '@/golf/words';
import { useSession } from '@/hooks/session';
import type { Scoring } from '@/hooks/useScoring';
import { tryChange } from '@/hooks/useSubmit';
import { useUnsaved } from '@/hooks/useUnsaved';
import { readDigits } from '@/presenters/scorecard/paperCard';
import { finishCard } from '@/services/store/onCourse';
import { BlockNotice } from './BlockNotice';
import { PaperLine } from './PaperLine';

interface Props {
  scoring: Scoring;
  onClose: () => void;
}

/** A foursome's paper card, typed as a run of digits for each ball. Saving goes on to the next card with no score. */
export function PaperSheet({ scoring, onClose }: Props): ReactElement {
  const { store } = useSession();
  const { data, card, lines, scores, blocked, acts, choose } = scoring;
  const { round } = data;
  const holes = holesOf(round);
  const [texts, setTexts] = useState<Record<string, string>>({});
  const inputs = useRef<(TextInput | null)[]>([]);
  const { askThen } = useUnsaved(Object.values(texts).some(Boolean), 'Discard the scores typed?');
  const position = round.foursomes.indexOf(card.foursome);

  function save(): void {
    const typed = lines.map(({ ball }) => ({
      ball,
      ...readDigits(texts[ball.playerKey] ?? '', holes.length),
    }));
    const wrong = typed.findIndex(({ problem }) => problem);
    if (wrong >= 0) return inputs.current[wrong]?.focus();
    const values = typed
      .flatMap(({ ball: { playerKey }, strokes }) =>
        strokes.map((score, nth) => ({ playerKey, hole: holes[nth], strokes: score })),
      )
      .filter((value) => value.strokes > 0 && value.strokes !== valueIn(scores, value));
    if (values.length === 0) return onClose();
    if (!acts.copyIn(values)) return;
    tryChange(() => finishCard(store, round.id));
    toast(`Saved ${counted(values.length, 'score')}.`);
    const next = round.foursomes.slice(position + 1).find((foursome) => {
      const balls = ballsOf(round, foursome);
      return balls.some(({ out }) => !out) && !balls.some(({ playerKey }) => hasScored(scores, playerKey));
    });
    if (next) choose({ foursomeId: next.id });
    else onClose();
  }

  const nextAfter = (nth: number): number => lines.findIndex(({ ball }, later) => later > nth && !ball.out);
  return (
    <Sheet
      tall
      title={round.foursomes.length > 1 ? `Paper card: Foursome ${position + 1}` : 'Paper card'}
      subtitle={`Type each score from hole ${holes[0]}, with no spaces. 0 skips a hole, and “1.” is a hole in one.`}
      pinned={blocked && <BlockNotice scoring={scoring} />}
      action={{ label: 'Save card', onPress: save }}
      onClose={() => askThen(onClose)}
    >
      {lines.map((line, nth) => {
        const { playerKey } = line.ball;
        const before = texts[playerKey] ?? '';
        const moveOn = (): void => inputs.current[nextAfter(nth)]?.focus();
        return (
          <PaperLine
            key={playerKey}
            ref={(input) => void (inputs.current[nth] = input)}
            line={line}
            holes={holes}
            text={before}
            autoFocus={nth === nextAfter(-1)}
            onChange={(text) => {
              setTexts((all) => ({ ...all, [playerKey]: text }));
              if (text.startsWith(before) && readDigits(text, holes.length).isFull) moveOn();
            }}
            onDone={nextAfter(nth) < 0 ? save : moveOn}
          />
        );
      })}
    </Sheet>
  );
}
