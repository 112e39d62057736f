import { defaultServer } from '../api/defaultServer';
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
  http: { baseURL: defaultServer },
  nextFrame: () => new Promise((resolve) => requestAnimationFrame(resolve)),
  followDevice,
});
