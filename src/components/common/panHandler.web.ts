// The package's index, and its newer GestureDetector, would bring all of reanimated into the first load.
// @ts-expect-error -- this file has no types beside it; callers take them from the phone's twin
export { PanGestureHandler } from 'react-native-gesture-handler/lib/module/handlers/PanGestureHandler';
// @ts-expect-error -- as above
export { State } from 'react-native-gesture-handler/lib/module/State';
