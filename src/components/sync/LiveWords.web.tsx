import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useLocal, useSession } from '@/hooks/session';
import type { LiveWordsProps } from './LiveWords';

/**
 * Writes its own text, since even React's smallest redraw walks down from the top of the app several times. React
 * only makes room for it, by the rules in index.html.
 */
export function LiveWords({ read }: LiveWordsProps): ReactNode {
  const { state } = useSession().store;
  const redrawn = useLocal(read);
  const place = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const text = place.current!.firstChild ?? place.current!.appendChild(new Text());
    function write(): void {
      const words = read(state.getState());
      if (text.nodeValue !== words) text.nodeValue = words;
    }
    write();
    return state.subscribe(write);
  }, [state, read]);
  return (
    <span data-room-for={redrawn}>
      <span ref={place} />
    </span>
  );
}
