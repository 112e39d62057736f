export const ReminderWatch = (): null => null;
