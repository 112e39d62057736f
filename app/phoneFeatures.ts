import { isRunningInExpoGo } from 'expo';
import { AppState } from 'react-native';
import { WidgetUpdater } from '@/presenters/widgets/WidgetUpdater';
import { registerWidget, showWidget } from '@/services/device/homeWidget';
import { showMatch } from '@/services/device/liveActivity';
import { push } from '@/services/device/push';
import { sessions } from '@/services/session';

export function startPhoneFeatures(): void {
  // Expo Go lacks the widgets' native code. Their modules load only when first used.
  const hasWidgets = !isRunningInExpoGo();
  if (hasWidgets) registerWidget();
  const updater = new WidgetUpdater(sessions.state, hasWidgets ? { push, showWidget, showMatch } : { push });
  AppState.addEventListener('change', () => void updater.refresh());
}
