import { useFocusEffect } from '@react-navigation/native';
import { create } from 'zustand';

export const useIsWholeWindow = create(() => false);

function takeWindow(): () => void {
  useIsWholeWindow.setState(true);
  return () => useIsWholeWindow.setState(false);
}

/** Lets this screen out of the phone-width column. */
export function useWholeWindow(): void {
  useFocusEffect(takeWindow);
}
