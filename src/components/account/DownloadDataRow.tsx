import { mdiDownloadOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Row } from '@/components/common';
import { useSession } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { saveFile } from '@/services/device/files';

/** Years of a large group's rounds take longer than any other reply. */
const TIMEOUT_MS = 120_000;

export function DownloadDataRow(): ReactElement {
  const { api } = useSession();
  const { run, busy, problem } = useAttempt();
  async function download(): Promise<void> {
    await saveFile(
      'My golf data',
      'json',
      JSON.stringify(await api.get('/me/export', { timeout: TIMEOUT_MS })),
    );
  }
  return (
    <Row
      icon={mdiDownloadOutline}
      title="Download my data"
      subtitle={busy ? 'Gathering it…' : (problem ?? 'Your profile, groups, courses and rounds, as one file')}
      danger={!!problem}
      trailing={null}
      onPress={() => void run(download)}
    />
  );
}
