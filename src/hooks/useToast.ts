import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ shown?: Toast }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;
export const hideToast = (): void => useToast.setState({ shown: undefined });

/** Says something briefly above the footer, in place of the last toast. Taps pass through all but its action. */
export function toast(message: string, action?: Toast['action']): void {
  useToast.setState({ shown: { message, action } });
  // Timed here, since the toast is drawn afresh whenever a sheet opens or closes.
  clearTimeout(timer);
  timer = setTimeout(hideToast, action ? 8000 : 4000);
  AccessibilityInfo.announceForAccessibility(message);
}
