export { foursomeTeeTime, movePlayer, swapPlayers } from './edit';
export { drawFoursomes, type DrawPlayer, refitFoursomes } from './fill';
export { balanceFoursomes, shuffleFoursomes } from './mix';
