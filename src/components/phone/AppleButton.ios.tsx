import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { signInWithApple } from '@/services/device/appleSignIn';
import { sessions } from '@/services/session';
import { radius, useAppTheme } from '@/theme';
import type { AppleButtonProps } from './AppleButton';

export function AppleButton({ run, inviteCode }: AppleButtonProps): ReactElement {
  const { dark } = useAppTheme();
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
