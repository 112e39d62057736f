import { useState } from 'react';
import { isSame } from '@/contract/isSame';
import { foursomesIn, type Frame, type Span } from './boardLayout';

interface Nearby {
  inSight: Span;
  /** Those in sight, and a screen's worth on either side. */
  near: Span;
  /** Takes new measures of the list. */
  measure: (measures: Partial<Frame>) => void;
}

/** What fits under the form's settings on a phone. */
const FIRST: Span = { first: 0, last: 1 };

/** Which foursomes to draw. They all have one height, so none is measured. */
export function useNearbyFoursomes(frame: Frame): Nearby {
  const [spans, setSpans] = useState({ inSight: FIRST, near: FIRST });
  function measure(measures: Partial<Frame>): void {
    // In a browser, everything measures 0 while another screen covers it.
    if (measures.height === 0 || measures.headerHeight === 0) return;
    Object.assign(frame, measures);
    if (frame.height === 0 || frame.headerHeight === 0) return;
    const next = { inSight: foursomesIn(frame, 0), near: foursomesIn(frame, frame.height) };
    setSpans((was) => (isSame(was, next) ? was : next));
  }
  return { ...spans, measure };
}
