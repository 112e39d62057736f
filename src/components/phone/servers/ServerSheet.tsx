import type { ReactElement } from 'react';
import { Card, Sheet, TextField, ToggleRow } from '@/components/common';
import { useServers } from '@/hooks/useServers';
import { serverName } from '@/services/api/serverAddress';
import { LeavingNotice } from './LeavingNotice';
import { useServerField } from './useServerField';

export function ServerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { known, chosen } = useServers();
  const { field, action, choose } = useServerField(onClose);
  return (
    <Sheet title="Choose a server" subtitle="Each has its own accounts" onClose={onClose} action={action}>
      <Card flush aria-label="Servers used on this phone">
        {known.map((server) => (
          <ToggleRow
            key={server}
            kind="radio"
            title={serverName(server)}
            value={server === chosen}
            onChange={() => choose(server)}
          />
        ))}
      </Card>
      <TextField {...field} />
      <LeavingNotice />
    </Sheet>
  );
}
