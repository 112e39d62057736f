export const OpenLinkButton = (): null => null;
