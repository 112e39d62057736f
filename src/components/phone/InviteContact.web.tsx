export const InviteContact = (): null => null;
