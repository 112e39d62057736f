import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '@/hooks/useToast';
import { radius, space, useAppTheme } from '@/theme';
import { Box } from './Box';
import { footerHeight } from './PageFooter';
import { Tap } from './Tap';
import { Text } from './Text';

export function ShownToast(): ReactElement {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { shown } = useToast();
  const action = shown?.action;

  return (
    <Box role="status" style={[styles.place, { bottom: bottom + footerHeight + space.xs }]}>
      {shown && (
        <Box style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
          <Box style={styles.message}>
            <Text variant="detail" color="inverseOnSurface">
              {shown.message}
            </Text>
          </Box>
          {action && (
            <Tap
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="label" color="inversePrimary">
                {action.label}
              </Text>
            </Tap>
          )}
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: 15, pointerEvents: 'none' },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
