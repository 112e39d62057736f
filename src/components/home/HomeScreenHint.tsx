import { mdiCellphoneArrowDown } from '@mdi/js';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Notice } from '@/components/common';
import { useDeviceValue, useIsOffline, useLocal } from '@/hooks/session';

/** Apple's browsers alone have `standalone`, and a Mac has no touch screen. */
function isTabOnIphone(): boolean {
  const { standalone, maxTouchPoints } = navigator as Navigator & { standalone?: boolean };
  return standalone === false && maxTouchPoints > 0;
}

function Hint(): ReactElement | null {
  const [isDismissed, setDismissed] = useDeviceValue<true>('homeScreenHint');
  const hasPending = useLocal(({ queue }) => queue.length > 0);
  const isConnected = !useIsOffline();
  if (isDismissed || hasPending || !isConnected) return null;
  return (
    <Notice
      icon={mdiCellphoneArrowDown}
      title="Add this app to your Home Screen before you score"
      message="Tap the browser’s Share button, then Add to Home Screen. Open it from there and sign in once, while you have a signal."
      actions={[{ label: 'Got it', onPress: () => setDismissed(true) }]}
    />
  );
}

/**
 * The Home Screen app starts signed out and shares no storage with Safari. So it is offered only while the server has
 * every score, and can be reached to sign in again.
 */
export function HomeScreenHint(): ReactElement | null {
  return Platform.OS === 'web' && isTabOnIphone() ? <Hint /> : null;
}
