import { mdiServerOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, Card, Row } from '@/components/common';
import { useServers } from '@/hooks/useServers';
import { isEncrypted, serverName } from '@/services/api/serverAddress';
import { ServerSheet } from './ServerSheet';

interface Props {
  /** Offers only a quiet way to another server. */
  folded?: boolean;
}

/** Names the chosen server, and leads to the others. */
export function ServerRow({ folded }: Props): ReactElement {
  const server = useServers().chosen!;
  const [choosing, setChoosing] = useState(false);
  const choose = (): void => setChoosing(true);
  return (
    <>
      {folded ? (
        <Button variant="text" icon={mdiServerOutline} label="Use another server" onPress={choose} />
      ) : (
        <Card flush>
          <Row
            icon={mdiServerOutline}
            title={`Server: ${serverName(server)}`}
            subtitle={
              isEncrypted(server) ? undefined : 'Not encrypted. Use it only on a network that you trust.'
            }
            onPress={choose}
          />
        </Card>
      )}
      {choosing && <ServerSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
