import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, space, useAppTheme } from '@/theme';
import type { Action } from './Button';
import { footerHeight } from './PageFooter';
import { Tap } from './Tap';
import { Text } from './Text';

interface Toast {
  message: string;
  action?: Pick<Action, 'label' | 'onPress'>;
}

const useToast = create<{ shown?: Toast }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;
const hide = () => useToast.setState({ shown: undefined });

/** Says something briefly above the footer, in place of the last toast. Taps pass through all but its action. */
export function toast(message: string, action?: Toast['action']): void {
  useToast.setState({ shown: { message, action } });
  // Timed here, since the toast is drawn afresh whenever a sheet opens or closes.
  clearTimeout(timer);
  timer = setTimeout(hide, action ? 8000 : 4000);
  AccessibilityInfo.announceForAccessibility(message);
}

export function ShownToast(): ReactElement {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { shown } = useToast();
  const action = shown?.action;

  return (
    <View role="status" style={[styles.place, { bottom: bottom + footerHeight + space.xs }]}>
      {shown && (
        <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
          <View style={styles.message}>
            <Text variant="detail" color="inverseOnSurface">
              {shown.message}
            </Text>
          </View>
          {action && (
            <Tap
              style={styles.action}
              onPress={() => {
                hide();
                action.onPress();
              }}
            >
              <Text variant="label" color="inversePrimary">
                {action.label}
              </Text>
            </Tap>
          )}
        </View>
      )}
    </View>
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
