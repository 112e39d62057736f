import type { FunctionComponent } from 'react';

export interface AppleButtonProps {
  /** Runs the sign-in, and shows why if it fails. */
  run: (work: () => Promise<void>) => unknown;
  inviteCode?: string;
}

/** Apple sign-in is offered on iOS alone, by servers that accept this app. */
export const AppleButton: FunctionComponent<AppleButtonProps> = () => null;
