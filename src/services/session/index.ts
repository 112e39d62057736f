import { serverAddress } from '../api/serverAddress';
import { newId } from '../ids';
import { deviceStore } from '../storage/deviceStore';
import { followDevice } from '../sync/deviceEvents';
import { secrets } from './secrets';
import { Sessions } from './Sessions';

export const sessions = new Sessions({
  storage: deviceStore,
  secrets,
  newId,
  now: () => Date.now(),
  http: { baseURL: serverAddress },
  nextFrame: () => new Promise((resolve) => requestAnimationFrame(resolve)),
  followDevice,
});
