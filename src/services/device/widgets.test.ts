import { runInNewContext } from 'node:vm';
import { Platform } from 'react-native';
import { registerWidget, showWidget } from './homeWidget';
import { showMatch } from './liveActivity';
import { SIGNED_OUT_TIMELINE } from './widgetContent';

const mockPhone = { layouts: {}, timeline: [], activities: [], stored: null, onWidgetTask: null };

jest.mock('expo-linking', () => ({ createURL: (path) => `golftracker:/${path}` }));
jest.mock('../storage/deviceStore', () => ({
  deviceStore: { get: async () => mockPhone.stored, set: async (_key, value) => (mockPhone.stored = value) },
}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget/lib/commonjs/widgets/FlexWidget'),
  ...jest.requireActual('react-native-android-widget/lib/commonjs/widgets/TextWidget'),
  registerWidgetTaskHandler: (handler) => (mockPhone.onWidgetTask = handler),
  requestWidgetUpdate: async () => {},
}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget(_name, layout) {
    mockPhone.layouts.widget = layout;
    return { updateTimeline: (timeline) => (mockPhone.timeline = timeline) };
  },
  createLiveActivity(_name, layout) {
    mockPhone.layouts.activity = layout;
    return {
      getInstances: () => mockPhone.activities,
      start(props, url) {
        const activity = {
          props,
          url,
          update: async (next) => (activity.props = next),
          end: async () => (mockPhone.activities = mockPhone.activities.filter((each) => each !== activity)),
        };
        mockPhone.activities.push(activity);
      },
    };
  },
}));

/** Runs an iOS layout as its widget does: from text, with SwiftUI's names and nothing of the app's. */
function runLayout(text, props) {
  const names =
    '_jsx _jsxs _jsxDEV _jsxFileName HStack VStack Image Spacer Text activityBackgroundTint containerBackground font foregroundStyle frame lineLimit minimumScaleFactor padding widgetURL';
  const scope = Object.fromEntries(names.split(' ').map((name) => [name, (...args) => args]));
  return JSON.stringify(runInNewContext(`(${text})`, scope)(props));
}

async function drawnWidget() {
  if (Platform.OS === 'ios') return runLayout(mockPhone.layouts.widget, mockPhone.timeline[0]?.props ?? {});
  const { buildWidgetTree } = jest.requireActual(
    'react-native-android-widget/lib/commonjs/api/build-widget-tree',
  );
  const renderWidget = jest.fn(buildWidgetTree);
  await mockPhone.onWidgetTask({ renderWidget });
  return JSON.stringify(renderWidget.mock.results[0].value);
}

test('the widget draws before it has data, with a round and leaders, and after sign-out', async () => {
  registerWidget();
  expect(await drawnWidget()).toContain('Golf Tracker');
  const content = {
    heading: 'Next round',
    title: 'League 12',
    details: ['Sat 23 May, 8:00', 'Alder Creek'],
    season: '2026 · Saturday League',
    leaders: [{ player: '1 Ben', points: '2½' }],
    path: '/round/r1',
  };
  await showWidget([{ content }]);
  const drawn = await drawnWidget();
  for (const text of ['League 12', 'Alder Creek', '1 Ben', '2½', 'golftracker://round/r1']) {
    expect(drawn).toContain(text);
  }
  await showWidget(SIGNED_OUT_TIMELINE);
  expect(await drawnWidget()).not.toMatch(/League|Ben/);
});

const match = (status, round = 'r1') => ({
  title: 'League 12',
  status,
  detail: '',
  path: `/round/${round}/score`,
});

if (Platform.OS === 'ios') {
  test('the live activity starts once, is updated, follows a new round, and ends', async () => {
    await showMatch(match('1 UP'));
    await showMatch(match('2 UP'));
    expect(mockPhone.activities).toHaveLength(1);
    expect(runLayout(mockPhone.layouts.activity, mockPhone.activities[0].props)).toContain('2 UP');
    await showMatch(match('All Square', 'r2'));
    expect(mockPhone.activities).toMatchObject([{ url: 'golftracker://round/r2/score' }]);
    await showMatch(null);
    expect(mockPhone.activities).toEqual([]);
  });

  test('a live activity that was swiped away stays away', async () => {
    await showMatch(match('1 UP'));
    mockPhone.activities = [];
    await showMatch(match('2 UP'));
    expect(mockPhone.activities).toEqual([]);
  });
}
