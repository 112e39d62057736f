import { mdiScaleBalance, mdiShuffleVariant } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text, toast } from '@/components/common';
import { personKey } from '@/contract/players';
import type { Round } from '@/contract/records';
import { balanceFoursomes, shuffleFoursomes } from '@/golf/draw';
import { hasPairs } from '@/golf/draw/rotation';
import type { Rotation } from '@/golf/types';
import { rotated } from '@/presenters/setup/nextDraw';
import { recentOf } from '@/presenters/setup/suggestion';
import { evenedUp } from '@/presenters/setup/plan';
import { isUneven } from '@/presenters/setup/warnings';
import type { Candidate } from '@/presenters/setup/roster';
import { redrawn } from '@/presenters/setup/foursomes';
import { space } from '@/theme';
import type { FormProps } from './form';
import { RotationChoice } from './RotationChoice';
import { drawHint } from './wording';

interface Props extends FormProps {
  /** The group's other rounds, latest first. */
  history: Round[];
}

export function DrawTools({ plan, history, onChange }: Props): ReactElement | null {
  const { draw, live, draft, group } = plan;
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

  const drawBy = (rotation: Rotation | null) =>
    onChange({ rotation, foursomes: rotated({ ...draft, rotation }, { group, history }, new Date()) });
  function redraw() {
    drawBy(draft.rotation);
    toast('Drawn from the earlier rounds.');
  }
  const again = draft.rotation
    ? { label: 'Redraw', onPress: redraw }
    : { label: 'Shuffle', onPress: shuffle };

  return (
    <>
      <View style={styles.tools}>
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
        {canMix && <Button variant="outlined" icon={mdiScaleBalance} label="Balance" onPress={balance} />}
        {canMix && <Button variant="outlined" icon={mdiShuffleVariant} {...again} />}
      </View>
      {canMix && <RotationChoice draft={draft} onChoose={drawBy} />}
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
  hint: { flex: 1, minWidth: 64 },
  evenUp: { flexGrow: 1, paddingHorizontal: space.xs },
});
