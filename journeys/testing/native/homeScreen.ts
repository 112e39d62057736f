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

/** UserDefaults takes only a property list, which has no null. */
const asPropertyList = (value) =>
  JSON.parse(JSON.stringify(value), (key, each) => {
    if (each === null) throw new Error(`Attempt to insert a non-property list object at ${key}`);
    return each;
  });

/** Follows expo-widgets' WidgetObject.swift, WidgetsStorage.swift, LiveActivityFactory.swift and LiveActivity.swift. */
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
    createWidget: () => ({ updateTimeline: (timeline) => void (device.widget = asPropertyList(timeline)) }),
    createLiveActivity: () => ({ start, getInstances: () => [...device.liveActivities] }),
  };
}

const widgetCode = (path) => jest.requireActual(`react-native-android-widget/lib/commonjs/${path}`);

/** Follows react-native-android-widget's request-widget-update.tsx, with one widget on the home screen. */
export const androidWidgets = ({ device, method }) => ({
  ...widgetCode('widgets/FlexWidget'),
  ...widgetCode('widgets/TextWidget'),
  registerWidgetTaskHandler() {},
  requestWidgetUpdate: method(({ renderWidget }) => {
    device.widget = widgetCode('api/build-widget-tree').buildWidgetTree(renderWidget());
  }),
});

/** Follows ExpoAlternateAppIconsModule.swift, and its Kotlin twin, which names the icon that the app was opened by. */
export function appIcons({ device, method }) {
  const openedBy = device.icon;
  return {
    supportsAlternateIcons: true,
    getAppIconName: () => (Platform.OS === 'android' ? openedBy : device.icon),
    setAlternateAppIcon: method((name) => (device.icon = name)),
  };
}
