export * from './estimatedIndex';
export type { PlayedRound } from './playedRound';
export * from './playerStats';
export * from './seasonRace';
