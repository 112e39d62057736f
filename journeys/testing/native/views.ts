import { createElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * Follows React Native's RCTModalHostViewComponentView.mm. UIKit refuses a second Modal beside the first, and when two
 * nested ones close together it dismisses only the upper, so the lower stays to swallow every touch.
 */
export function modal() {
  let presented = 0;
  return function Modal({ visible = true, ...props }) {
    useEffect(() => {
      if (!visible) return undefined;
      if (++presented > 1 && Platform.OS === 'ios') console.error('iOS cannot present a Modal over a Modal.');
      return () => void presented--;
    }, [visible]);
    return visible ? createElement('Modal', props) : null;
  };
}

/** Follows datetimepicker's RNDateTimePickerComponentView.mm and DateTimePickerAndroid.android.js. */
export function dateTimePicker(app) {
  function answer({ value, mode, minimumDate = -Infinity, maximumDate = Infinity, onValueChange }, wanted) {
    const [day, time] = mode === 'time' ? [value, wanted] : [wanted, value];
    const chosen = new Date(day).setHours(time.getHours(), time.getMinutes(), 0, 0);
    // Android's clock has no limits.
    const isFree = Platform.OS === 'android' && mode === 'time';
    const timestamp = isFree ? chosen : Math.min(Math.max(chosen, minimumDate), maximumDate);
    onValueChange({ nativeEvent: { timestamp } }, new Date(timestamp));
  }
  function DateTimePicker(props) {
    useEffect(
      () =>
        app.on('picked', (date, label) => label === props.accessibilityLabel && answer(props, date)).remove,
    );
    return createElement('DateTimePicker', props);
  }
  const open = (props) => app.device.once('picked', (date) => answer(props, date));
  return { __esModule: true, default: DateTimePicker, DateTimePickerAndroid: { open } };
}

/** Follows expo-camera's ExpoCameraView.kt, which sees nothing without permission, and Expo's PermissionsHook.ts. */
export function camera(app) {
  const { device, method } = app;
  const ask = method(() => device.permission('camera', { ask: true }));
  const check = method(() => device.permission('camera'));
  return {
    useCameraPermissions({ request: asksAtOnce = false } = {}) {
      const [permission, setPermission] = useState(null);
      const [calls] = useState(() =>
        [ask, check].map((call) => () => call().then((answer) => (setPermission(answer), answer))),
      );
      useEffect(() => void (asksAtOnce ? ask : check)().then(setPermission), []);
      return [permission, ...calls];
    },
    CameraView({ onBarcodeScanned, ...props }) {
      const scans = onBarcodeScanned && device.permission('camera').granted;
      useEffect(() => (scans ? app.on('barcode', onBarcodeScanned).remove : undefined));
      return createElement('CameraView', props);
    },
  };
}
