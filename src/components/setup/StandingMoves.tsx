import { mdiArrowDown, mdiArrowUp, mdiEqual } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, Card, Heading, Row, Text } from '@/components/common';
import type { GameMoves } from '@/presenters/setup/standingMoves';

const MOVES_SHOWN = 8;
const ARROWS = [mdiArrowDown, mdiEqual, mdiArrowUp];

function OneGame({ name, moves }: GameMoves): ReactElement {
  const [showsAll, setShowsAll] = useState(moves.length <= MOVES_SHOWN);
  return (
    <>
      <Heading title={name}>
        <Text variant="detail">Now → after</Text>
      </Heading>
      <Card flush aria-label={`Changes in ${name}`}>
        {moves.slice(0, showsAll ? undefined : MOVES_SHOWN).map((move) => (
          <Row
            key={move.playerKey}
            icon={ARROWS[Math.sign(move.gained) + 1]}
            title={move.name}
            subtitle={[...new Set(move.standings)].join(' → ')}
            trailing={
              <Text variant="strong" tabular>
                {[...new Set(move.places)].join(' → ')}
              </Text>
            }
          />
        ))}
      </Card>
      {!showsAll && (
        <Button variant="text" label={`Show all ${moves.length}`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

/** How a change that is not saved yet would move the standings, game by game. */
export const StandingMoves = ({ games }: { games: GameMoves[] }): ReactElement => (
  <>
    {games.map((game) => (
      <OneGame key={game.id} {...game} />
    ))}
  </>
);
