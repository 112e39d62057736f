// A browser has no keychain.
export { deviceStore as secrets } from '../storage/deviceStore';
