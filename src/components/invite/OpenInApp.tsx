import { mdiCellphone } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Notice } from '@/components/common';
import { appLinkFor } from '@/services/links/sharedLinks';

/** Hands the shared link that this page was opened by to the phone app. A browser cannot tell if it is installed. */
export function OpenInApp(): ReactElement | null {
  const [tried, setTried] = useState(false);
  if (Platform.OS !== 'web' || navigator.maxTouchPoints === 0) return null;

  function open(): void {
    setTried(true);
    location.assign(appLinkFor(location.href));
  }

  return (
    <>
      <Button variant="outlined" icon={mdiCellphone} label="Open in the app" onPress={open} />
      {tried && (
        <Notice message="If nothing opened, this phone does not have the app. It all works here too." />
      )}
    </>
  );
}
