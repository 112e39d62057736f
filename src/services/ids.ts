import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Browsers withhold `randomUUID` on plain http, which a clubhouse server may well use. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
