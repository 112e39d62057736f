import { mdiMedalOutline, mdiPlusCircleOutline, mdiTrophyOutline, mdiTrophyVariantOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Chevron, Row } from '@/components/common';
import type { RoundSettings } from '@/contract/schemas/round';
import { formats, rulesOf } from '@/golf/formats';
import { gameName } from '@/golf/gameName';
import { counted } from '@/golf/words';
import type { GameTerms } from '@/presenters/setup/games';
import { termsText } from '@/presenters/setup/gameWording';
import { problemAt, type Problems } from '@/presenters/setup/plan';
import type { Extra } from './form';
import { RowButton } from './RowButton';

interface Props {
  round: GameTerms & Pick<RoundSettings, 'sideGames' | 'houseRules' | 'awards'>;
  problems?: Problems;
  /** Both are left out for someone who may change nothing. */
  onOpenMain?: () => void;
  onOpenExtra?: (extra: Extra) => void;
}

/** A flush card's rows for the main game, each side game and the awards. */
export function GameRows({ round, problems = {}, onOpenMain, onOpenExtra }: Props): ReactElement {
  const { sideGames, houseRules, awards } = round;
  const opening = (extra: Extra) => onOpenExtra && (() => onOpenExtra(extra));
  const awardsProblem = problemAt(problems, 'awards');

  function wordingOf(game: GameTerms, ...paths: string[]) {
    const problem = problemAt(problems, ...paths, ...(rulesOf(game).usesHouseRules ? ['houseRules'] : []));
    // The form explains each game where it is chosen. Players meet it here.
    const summary = !onOpenExtra && game === round ? `\n${formats[game.format].summary}` : '';
    return {
      title: gameName(game),
      subtitle: problem ?? termsText(game, houseRules) + summary,
      danger: !!problem,
    };
  }

  return (
    <>
      <Row
        icon={mdiTrophyOutline}
        {...wordingOf(round, 'allowancePct', 'options', 'stake')}
        onPress={onOpenMain}
        trailing={onOpenMain && <Chevron />}
        control={
          onOpenExtra && (
            <RowButton
              icon={mdiPlusCircleOutline}
              label="Side game"
              aria-label="Add a side game or award"
              onPress={() => onOpenExtra('sideGames')}
            />
          )
        }
      />
      {sideGames.map((game, nth) => (
        <Row
          key={game.id}
          icon={mdiTrophyVariantOutline}
          {...wordingOf(game, `sideGames.${nth}`)}
          onPress={opening({ gameId: game.id })}
        />
      ))}
      {awards.length > 0 && (
        <Row
          icon={mdiMedalOutline}
          title={counted(awards.length, 'award')}
          subtitle={awardsProblem ?? awards.map(({ name }) => name).join(' · ')}
          danger={!!awardsProblem}
          onPress={opening('awards')}
        />
      )}
    </>
  );
}
