import type { ReactElement } from 'react';
import { SignInForm } from '@/components/account/SignInForm';

export function SignInScreen(): ReactElement {
  return <SignInForm />;
}
