export { holeHeaded, isNaming, type Role, type Table } from './columns';
export { type PastedName, leadingName, readEntry } from './entry';
export { MAY_BE_TITLE } from './list';
export { matchPlayers } from './matchPlayers';
export { type PlayerList, type ReadAs, readPlayerList } from './players';
export { type PastedCard, readScorecard } from './scorecard';
