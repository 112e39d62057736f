export { foursomeTeeTime, isShotgun, movePlayer, swapPlayers } from './edit';
export { drawFoursomes, type DrawPlayer, patchFoursomes, refitFoursomes } from './fill';
export { balanceFoursomes, shuffleFoursomes } from './mix';
export { type EarlierDraw, rotateFoursomes } from './rotation';
