import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLoad } from '@/hooks/useLoad';
import { useServers } from '@/hooks/useServers';
import { Unreachable } from '@/services/api/client';
import { signInWithApple } from '@/services/device/appleSignIn';
import { sessions } from '@/services/session';
import { radius, useAppTheme } from '@/theme';
import type { AppleButtonProps } from './AppleButton';

const ASK_AGAIN_MS = 3000;

function useServerAcceptsApple(): boolean {
  const server = useServers().chosen!;
  const { value, error, retry } = useLoad(
    useCallback(() => sessions.apiOf(server).get<{ clientIds?: string[] }>('/auth/apple'), [server]),
  );
  // An Apple user has no other way in, so the button must come when the signal does.
  useEffect(() => {
    if (!(error instanceof Unreachable)) return;
    const timer = setTimeout(retry, ASK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [error, retry]);
  return value?.clientIds?.includes(applicationId!) ?? false;
}

export function AppleButton({ run, inviteCode }: AppleButtonProps): ReactElement | null {
  const { dark } = useAppTheme();
  if (!useServerAcceptsApple()) return null;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radius.field}
      onPress={() => run(() => signInWithApple(sessions, inviteCode))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { height: 48 } });
