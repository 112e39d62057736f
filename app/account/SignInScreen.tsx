import type { ReactElement } from 'react';
import { SignInForm } from '@/components/account/SignInForm';
import { KeptLinkRows } from '@/components/links/KeptLinkRows';

export function SignInScreen(): ReactElement {
  return (
    <SignInForm>
      <KeptLinkRows />
    </SignInForm>
  );
}
