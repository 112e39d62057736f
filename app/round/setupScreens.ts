// One module, so that the web app loads these two and their drag libraries as one chunk.
export { EditRoundScreen } from './EditRoundScreen';
export { NewRoundScreen } from './NewRoundScreen';
