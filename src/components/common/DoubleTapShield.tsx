import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { create } from 'zustand';

/** From the end of a double tap's first half to the end of its second. */
const DOUBLE_TAP_MS = 400;
const SIZE = 64;

interface Spot {
  pageX: number;
  pageY: number;
}

const useLastTap = create<{ spot?: Spot }>(() => ({}));

export function shieldSpot({ pageX, pageY }: Spot): void {
  useLastTap.setState({ spot: { pageX, pageY } });
}

/**
 * Lies unseen where a control was just pressed, so that the second half of a double tap misses whatever is there by
 * now. Its parent must fill the window.
 */
export function DoubleTapShield(): ReactElement | null {
  const { spot } = useLastTap();
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ spot: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  return (
    <View
      collapsable={false}
      // A browser would take the focus from a field that the first tap opened.
      onPointerDown={(event) => event.preventDefault()}
      style={[styles.shield, { left: spot.pageX, top: spot.pageY }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    zIndex: 2,
    width: SIZE,
    height: SIZE,
    margin: -SIZE / 2,
    userSelect: 'none',
    touchAction: 'manipulation',
  } as ViewStyle,
});
