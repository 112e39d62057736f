import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button, Cluster, Text, toast } from '@/components/common';
import { personKey } from '@/contract/players';
import type { Round } from '@/contract/records';
import { balanceFoursomes, shuffleFoursomes } from '@/golf/draw';
import { hasPairs } from '@/golf/draw/rotation';
import type { Rotation } from '@/golf/types';
import { redrawn } from '@/presenters/setup/foursomes';
import { rotated } from '@/presenters/setup/nextDraw';
import { evenedUp } from '@/presenters/setup/plan';
import type { Candidate } from '@/presenters/setup/roster';
import { recentOf } from '@/presenters/setup/suggestion';
import { isUneven } from '@/presenters/setup/warnings';
import { drawHint } from '@/presenters/setup/wording';
import { space } from '@/theme';
import type { FormProps } from './form';
import { RotationSheet } from './RotationSheet';

interface Props extends FormProps {
  /** The group's other rounds, latest first. */
  history: Round[];
}

export function DrawTools({ plan, history, onChange }: Props): ReactElement | null {
  const { draw, live, draft, group } = plan;
  const [isChoosing, setIsChoosing] = useState(false);
  if (draw.flat().length < 2) return null;
  const canMix = !live && (draw.length > 1 || hasPairs(draft));

  function mix(next: Candidate[][], message: string) {
    onChange({ foursomes: redrawn(draft.foursomes, next) });
    toast(message);
  }
  const balance = () => mix(balanceFoursomes(draft, draw), 'Handicaps are as even as they go.');
  function shuffle() {
    const draws = recentOf(history).map((round) =>
      round.foursomes.map(({ playerRefs }) => playerRefs.map(personKey)),
    );
    mix(
      shuffleFoursomes(draft, draw, draws, Math.random),
      draws.length > 0 ? 'Shuffled, avoiding recent pairings.' : 'Shuffled.',
    );
  }

  function drawBy(rotation: Rotation | null) {
    onChange({ rotation, foursomes: rotated({ ...draft, rotation }, { group, history }, new Date()) });
    setIsChoosing(false);
    if (rotation) toast('Drawn. Each later round is drawn the same way.');
  }
  const again = draft.rotation
    ? { label: 'Redraw', onPress: () => drawBy(draft.rotation) }
    : { label: 'Shuffle', onPress: shuffle };

  return (
    <>
      <Box style={styles.tools}>
        {isUneven(plan) ? (
          <Button
            variant="tonal"
            style={styles.evenUp}
            label="Even up"
            onPress={() => onChange({ foursomes: evenedUp(plan) })}
          />
        ) : (
          <Text variant="caption" style={styles.hint}>
            {drawHint(draft)}
          </Text>
        )}
        {canMix && (
          <Cluster>
            <Button variant="outlined" label="Balance" onPress={balance} style={styles.tool} />
            <Button variant="outlined" {...again} style={styles.tool} />
            <Button
              variant={draft.rotation ? 'tonal' : 'outlined'}
              label={draft.rotation ? 'Rotating' : 'Rotate'}
              onPress={() => setIsChoosing(true)}
              style={styles.tool}
            />
          </Cluster>
        )}
      </Box>
      {isChoosing && <RotationSheet draft={draft} onChoose={drawBy} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
  },
  tool: { paddingHorizontal: 10 },
  hint: { flex: 1, minWidth: 64 },
  evenUp: { flexGrow: 1, paddingHorizontal: space.xs },
});
