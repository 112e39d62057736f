import type { ReactNode } from 'react';

// The web app talks only to the server that it came from, whatever a link says.
export const ChooseServer = (): null => null;
export const ServerGate = ({ children }: { children: ReactNode }): ReactNode => children;
export const ServerRow = (): null => null;
