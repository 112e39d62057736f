import { mdiFlagOutline, mdiKeyboardOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Card, Heading, Row, Sheet, ToggleRow } from '@/components/common';
import { listNames } from '@/contract/players';
import type { Foursome } from '@/contract/records';
import type { Scoring } from '@/hooks/useScoring';
import { mayIn } from '@/presenters/roundData';

export const PAPER_CARD = 'Type in a paper card';

export function foursomeLabel({ data, card: { foursome, balls, expected, access } }: Scoring): string {
  if (access !== 'score') return `Foursome ${data.round.foursomes.indexOf(foursome) + 1}`;
  if (expected.length < balls.length) return `Scoring for ${expected.length} of ${balls.length}`;
  const size = foursome.playerRefs.length;
  return size === 1 ? 'Scoring for 1' : `Scoring for all ${size}`;
}

function ScoredHere({ scoring: { card, choose } }: { scoring: Scoring }): ReactElement {
  const { balls, leftOut } = card;
  const scored = balls.filter(({ playerKey }) => !leftOut.includes(playerKey));
  return (
    <>
      <Heading title="Scored on this phone" />
      <Card flush>
        {balls.map((ball) => (
          <ToggleRow
            key={ball.playerKey}
            kind="checkbox"
            title={ball.name}
            value={scored.includes(ball)}
            disabled={scored.length === 1 && scored[0] === ball}
            onChange={(isScored) =>
              choose({
                leftOut: isScored
                  ? leftOut.filter((key) => key !== ball.playerKey)
                  : [...leftOut, ball.playerKey],
              })
            }
          />
        ))}
      </Card>
    </>
  );
}

/** A line for each player, with the button that marks them out or back in. */
export function OutRows({
  scoring,
  players,
}: {
  scoring: Scoring;
  players: Foursome['playerRefs'];
}): ReactElement {
  return (
    <>
      <Heading title="A no-show, or gone home?" />
      <Card flush>
        {players.map((player) => {
          const label = player.out ? 'Back in' : 'Mark out';
          return (
            <Row
              key={player.playerKey}
              title={player.name}
              subtitle={player.out ? 'Out: nothing waits for them' : undefined}
              control={
                <Button
                  variant="outlined"
                  label={label}
                  aria-label={`${label}: ${player.name}`}
                  onPress={() => scoring.acts.markOut(player, !player.out)}
                />
              }
            />
          );
        })}
      </Card>
    </>
  );
}

interface Props {
  scoring: Scoring;
  onOpen: (sheet: 'start' | 'paper') => void;
  onClose: () => void;
}

/** Where the foursome starts, whom this phone scores, who is out and, for an admin or a spectator, which foursome. */
export function FoursomeSheet({ scoring, onOpen, onClose }: Props): ReactElement {
  const { data, card, choose } = scoring;
  const { foursomes } = data.round;
  const { foursome, balls, access, canSwitch } = card;
  const canScore = access === 'score';
  return (
    <Sheet
      title={`Foursome ${foursomes.indexOf(foursome) + 1}`}
      action={{ label: 'Done', onPress: onClose }}
      onClose={onClose}
    >
      {canScore && (
        <Card flush>
          <Row
            icon={mdiFlagOutline}
            title={`Starts on hole ${foursome.startHole}`}
            onPress={() => onOpen('start')}
          />
          {mayIn(data, 'scoreAnyCard') && (
            <Row icon={mdiKeyboardOutline} title={PAPER_CARD} onPress={() => onOpen('paper')} />
          )}
        </Card>
      )}
      {canScore && balls.length > 1 && <ScoredHere scoring={scoring} />}
      {canScore && (foursomes.length > 1 || foursome.playerRefs.length > 1) && (
        <OutRows scoring={scoring} players={foursome.playerRefs} />
      )}
      {canSwitch && <Heading title="Switch foursome" />}
      {(!canScore || canSwitch) && (
        <Card flush aria-label="Foursomes">
          {foursomes.map((each, position) => (
            <ToggleRow
              key={each.id}
              kind="radio"
              title={`Foursome ${position + 1}`}
              subtitle={listNames(each.playerRefs)}
              value={each === foursome}
              disabled={each !== foursome && !canSwitch}
              onChange={() => {
                choose({ foursomeId: each.id });
                onClose();
              }}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
