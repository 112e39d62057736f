export const PhoneSettings = (): null => null;
