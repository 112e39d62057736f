import type { ReactElement } from 'react';
import { Card, Heading, Sheet, ToggleRow } from '@/components/common';
import { listNames } from '@/contract/players';
import type { Scoring } from '@/hooks/useScoring';
import { canSwitchFoursome, type Seat, seatIn } from '@/presenters/scorecard/seat';

export function seatLabel({ data, seat: { foursome, players, canScore } }: Scoring): string {
  const size = foursome.playerRefs.length;
  if (!canScore) return `Foursome ${data.round.foursomes.indexOf(foursome) + 1}`;
  if (players.length < size) return `Scoring for ${players.length} of ${size}`;
  return size === 1 ? 'Scoring for 1' : `Scoring for all ${size}`;
}

interface Props {
  scoring: Scoring;
  onSwitch?: (seat: Seat) => void;
  onClose: () => void;
}

/** Whom this phone scores for, and for an admin or a spectator, in which foursome. */
export function SeatSheet({ scoring, onSwitch, onClose }: Props): ReactElement {
  const { data, seat, choose } = scoring;
  const { foursome, players, leftOut, canScore } = seat;
  return (
    <Sheet
      title={canScore ? 'Whom are you scoring for?' : 'Who is playing'}
      subtitle={canScore ? 'Leave out anyone who is scored on another phone.' : undefined}
      action={{ label: 'Done', onPress: onClose }}
      onClose={onClose}
    >
      {canScore && (
        <Card flush>
          {foursome.playerRefs.map((player) => (
            <ToggleRow
              key={player.playerKey}
              kind="checkbox"
              title={player.name}
              value={players.includes(player)}
              disabled={players.length === 1 && players[0] === player}
              onChange={(scored) =>
                choose({
                  leftOut: scored
                    ? leftOut.filter((key) => key !== player.playerKey)
                    : [...leftOut, player.playerKey],
                })
              }
            />
          ))}
        </Card>
      )}
      {canScore && canSwitchFoursome(data) && <Heading title="Switch foursome" />}
      {(!canScore || canSwitchFoursome(data)) && (
        <Card flush aria-label="Foursomes">
          {data.round.foursomes.map((each, position) => (
            <ToggleRow
              key={each.id}
              kind="radio"
              title={`Foursome ${position + 1}`}
              subtitle={listNames(each.playerRefs)}
              value={each === foursome}
              disabled={each !== foursome && !canSwitchFoursome(data)}
              onChange={() => {
                choose({ foursomeId: each.id, leftOut });
                onSwitch?.(seatIn(data, { roundId: data.round.id, foursomeId: each.id, leftOut }));
                onClose();
              }}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
