import type { ReactElement } from 'react';
import { Heading, Page, Text, TextField } from '@/components/common';
import { KeptLinkRows } from '@/components/links/KeptLinkRows';
import { OpenLinkButton } from '../OpenLinkButton';
import { useServerField } from './useServerField';

/** The first screen of a build that has no server of its own. */
export function ChooseServer(): ReactElement {
  const { field, action } = useServerField();
  return (
    <Page title="Choose your server" back={false} shortcuts={false} action={action}>
      <Text color="onSurfaceVariant">Your group keeps its tournaments on a server of its own.</Text>
      <KeptLinkRows />
      <Heading title="With an invite" />
      <OpenLinkButton variant="outlined" />
      <Heading title="Without one" />
      <TextField {...field} />
    </Page>
  );
}
