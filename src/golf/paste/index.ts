export { type MatchedList, type MatchedPlayer, matchPlayers } from './matchPlayers';
export { type LineProblem, type PastedPlayer, type PlayerList, readPlayerList } from './players';
export { type PastedCard, type PastedCardProblem, readScorecard } from './scorecard';
