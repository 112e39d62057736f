import type { HTMLAttributes, ReactElement } from 'react';
import type { BoxProps } from './Box';
import { classesFor } from './classesFor';

/** One element, which index.html lays out. The library's View also sets up a dozen hooks for touches and layout. */
export function Box({ accessible, style, ...rest }: BoxProps): ReactElement {
  // A password manager looks for the element itself.
  const Tag = rest.role === 'form' ? 'form' : 'div';
  return <Tag {...(rest as HTMLAttributes<HTMLElement>)} className={classesFor(style)} data-box="" />;
}
