import { isRunningInExpoGo } from 'expo';
import { getAppIconName, setAlternateAppIcon, supportsAlternateIcons } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

export type AppIcon = 'Classic' | 'Midnight' | 'Fairway' | 'SundayGold';

let chosen: AppIcon | undefined;

export const hasAppIcons = (): boolean => !isRunningInExpoGo() && supportsAlternateIcons;

export const currentAppIcon = (): AppIcon => chosen ?? (getAppIconName() as AppIcon | null) ?? 'Classic';

/** Android switches off the icon that the app was opened by, so a second change would leave two. */
export const isAppIconFixed = (): boolean => Platform.OS === 'android' && chosen !== undefined;

export async function chooseAppIcon(icon: AppIcon): Promise<void> {
  if (icon === currentAppIcon()) return;
  await setAlternateAppIcon(icon === 'Classic' ? null : icon).catch((cause: unknown) => {
    throw new Error('The icon could not be changed. Try again.', { cause });
  });
  chosen = icon;
}
