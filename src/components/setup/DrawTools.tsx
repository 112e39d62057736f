import { mdiScaleBalance, mdiShuffleVariant } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text, toast } from '@/components/common';
import { personKey } from '@/contract/players';
import type { Round } from '@/contract/records';
import { balanceFoursomes, shuffleFoursomes } from '@/golf/draw';
import { rulesOf } from '@/golf/formats';
import { evenedUp } from '@/presenters/setup/plan';
import { isUneven } from '@/presenters/setup/warnings';
import type { Candidate } from '@/presenters/setup/roster';
import { redrawn } from '@/presenters/setup/foursomes';
import { space } from '@/theme';
import type { FormProps } from './form';
import { drawHint } from './wording';

export function DrawTools({ plan, recent, onChange }: FormProps & { recent: Round[] }): ReactElement | null {
  const { draw, live, draft } = plan;
  if (draw.flat().length < 2) return null;
  const canMix = !live && (draw.length > 1 || rulesOf(draft).teams === 'pairs');

  function mix(next: Candidate[][], message: string) {
    onChange({ foursomes: redrawn(draft.foursomes, next) });
    toast(message);
  }
  const balance = () => mix(balanceFoursomes(draft, draw), 'Handicaps are as even as they go.');
  function shuffle() {
    const draws = recent.map((round) => round.foursomes.map(({ playerRefs }) => playerRefs.map(personKey)));
    mix(
      shuffleFoursomes(draft, draw, draws, Math.random),
      draws.length > 0 ? 'Shuffled, avoiding recent pairings.' : 'Shuffled.',
    );
  }

  return (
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
      {canMix && <Button variant="outlined" icon={mdiShuffleVariant} label="Shuffle" onPress={shuffle} />}
    </View>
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
