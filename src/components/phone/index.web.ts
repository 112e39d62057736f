import type { ReactNode } from 'react';

const Nothing = (): null => null;

export const InviteContact = Nothing;
export const LinkResume = Nothing;
export const OpenLinkButton = Nothing;
export const PhoneSettings = Nothing;
export const ReminderWatch = Nothing;

// The web app talks only to the server that it came from, whatever a link says.
export const ChooseServer = Nothing;
export const ServerGate = ({ children }: { children: ReactNode }): ReactNode => children;
export const ServerRow = Nothing;
