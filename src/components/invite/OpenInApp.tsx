import type { FunctionComponent } from 'react';

/** Only a browser offers this. */
export const OpenInApp: FunctionComponent = () => null;
