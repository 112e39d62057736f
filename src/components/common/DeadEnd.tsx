import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/routes';
import type { Action } from './Button';
import { Message } from './Message';
import { Page } from './Page';

interface Props {
  page: string;
  title: string;
  message: string;
  otherWays?: Action[];
}

/** Takes the place of a page whose record is missing, or that is not for this user. */
export function DeadEnd({ page, otherWays = [], ...wording }: Props): ReactElement {
  const navigation = useAppNavigation();
  const home = { label: 'Go to Home', onPress: () => navigation.popTo('Home') };
  return (
    <Page title={page}>
      <Message {...wording} actions={[home, ...otherWays]} />
    </Page>
  );
}
