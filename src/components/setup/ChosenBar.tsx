import { mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button, Card, IconButton, Text } from '@/components/common';
import { space } from '@/theme';

interface Props {
  name: string;
  /** The course has other tees that they could play from. */
  offersTees: boolean;
  onIndex: () => void;
  /** Left out for a player who must stay. */
  onTakeOut?: () => void;
  onClose: () => void;
}

/** What can be done with the player who was tapped. */
export function ChosenBar({ name, offersTees, onIndex, onTakeOut, onClose }: Props): ReactElement {
  return (
    <Card feature aria-label={`${name} is chosen`} style={styles.bar}>
      <Box role="status" style={styles.words}>
        <Text variant="label" color="onFeature" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="onFeatureVariant">
          Tap a new place
        </Text>
      </Box>
      <Button
        variant="onFeature"
        label={offersTees ? 'Index\nor tees' : 'Index'}
        onPress={onIndex}
        style={styles.button}
      />
      {onTakeOut && <Button variant="onFeature" label="Take out" onPress={onTakeOut} style={styles.button} />}
      <IconButton icon={mdiClose} color="onFeature" label="Cancel" onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.md,
    paddingRight: 0,
    marginHorizontal: space.sm,
    marginTop: space.xs,
  },
  words: { flex: 1 },
  button: { paddingHorizontal: space.md },
});
