import { getCalendars } from 'expo-localization';

export const uses24HourClock = (): boolean => getCalendars()[0].uses24hourClock !== false;
