import type { LinkSource } from './incomingLinks';

/** In a browser the navigator reads the address bar. */
export const incomingLinks: LinkSource = { prefixes: [] };
