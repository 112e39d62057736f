import { mdiCloudOffOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { useDataAge } from '@/hooks/useDataAge';

/** While the server is out of reach, says how old the scores from other phones are. */
export function OfflineNotice(): ReactElement | null {
  const { age, offline } = useDataAge();
  if (!offline) return null;
  const rest = age ? `the rest were updated ${age}` : 'the rest may be out of date';
  return (
    <Notice
      tone="warning"
      icon={mdiCloudOffOutline}
      message={`Offline. This phone’s scores are in; ${rest}.`}
    />
  );
}
