// What only the phone app shows. Import it from here, and give each a line in index.web.ts.
export { InviteContact } from './InviteContact';
export { LinkResume } from './LinkResume';
export { OpenLinkButton } from './OpenLinkButton';
export { PhoneSettings } from './PhoneSettings';
export { ReminderWatch } from './ReminderWatch';
export { ChooseServer } from './servers/ChooseServer';
export { ServerGate } from './servers/ServerGate';
export { ServerRow } from './servers/ServerRow';
