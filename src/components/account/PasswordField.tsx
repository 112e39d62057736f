import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '@/components/common';
import { LIMITS } from '@/contract/limits';

type Props = ComponentProps<typeof TextField> & { isNew?: boolean };

export function PasswordField({ isNew, ...props }: Props): ReactElement {
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${LIMITS.minPassword} characters.` : undefined}
      {...props}
    />
  );
}
