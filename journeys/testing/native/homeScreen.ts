import { Platform } from 'react-native';

/** Follows expo-notifications' TriggerRecords.swift, EmitterModule.swift and ExpoSchedulingDelegate.kt. */
export function notifications(app) {
  const { device, method } = app;
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: method(() => null),
    getPermissionsAsync: method(() => device.permission('notifications')),
    requestPermissionsAsync: method(() => device.permission('notifications', { ask: true })),
    scheduleNotificationAsync: method((request) => {
      const isPast = request.trigger.date <= Date.now();
      if (isPast && Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
      device.notices = device.notices.filter(({ identifier }) => identifier !== request.identifier);
      if (!isPast) device.notices.push(request);
      return request.identifier;
    }),
    cancelAllScheduledNotificationsAsync: method(() => void (device.notices = [])),
    dismissAllNotificationsAsync: method(() => undefined),
    getLastNotificationResponse: () => device.tappedNotice,
    clearLastNotificationResponse: () => void (device.tappedNotice = null),
    addNotificationResponseReceivedListener: (listener) => app.on('tappedNotice', listener),
  };
}

/** Follows expo-widgets' WidgetObject.swift, LiveActivityFactory.swift and LiveActivity.swift. */
export function iosWidgets({ device, method }) {
  function start(props, url) {
    const activity = {
      props,
      url,
      update: method((next) => void (activity.props = next)),
      end: method(
        () => void (device.liveActivities = device.liveActivities.filter((one) => one !== activity)),
      ),
    };
    device.liveActivities.push(activity);
    return activity;
  }
  return {
    createWidget: () => ({ updateTimeline: (timeline) => void (device.widget = timeline) }),
    createLiveActivity: () => ({ start, getInstances: () => [...device.liveActivities] }),
  };
}

/** Follows react-native-android-widget's AndroidWidgetModule.java, with one widget on the home screen. */
export const androidWidgets = ({ device, method }) => ({
  FlexWidget: 'FlexWidget',
  TextWidget: 'TextWidget',
  registerWidgetTaskHandler() {},
  requestWidgetUpdate: method(({ renderWidget }) => void (device.widget = renderWidget())),
});

/** Follows expo-alternate-app-icons' ExpoAlternateAppIconsModule.swift. */
export const appIcons = ({ device, method }) => ({
  supportsAlternateIcons: true,
  getAppIconName: () => device.icon,
  setAlternateAppIcon: method((name) => (device.icon = name)),
});
