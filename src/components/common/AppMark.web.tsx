import type { ReactElement } from 'react';

/** A browser already has this one, as the tab's icon. */
export function AppMark({ size = 72 }: { size?: number }): ReactElement {
  return <img alt="" src="/icons/mark.svg" width={size} height={size} />;
}
