export { ChooseServer } from './ChooseServer';
export { ServerGate } from './ServerGate';
export { ServerRow } from './ServerRow';
