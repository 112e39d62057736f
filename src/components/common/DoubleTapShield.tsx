import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Lies unseen over a button while the second half of a double tap on the last screen could still land on it. */
export function DoubleTapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  // Coming back counts too: "Save course" leads back to "Create".
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setUp(true);
      };
    }, []),
  );
  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
