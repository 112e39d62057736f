import { renderScreen } from '../testing/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';
import { Text } from '@/components/common';
import { SessionContext } from '@/hooks/session';
import { club, HOUR } from '@/presenters/widgets/testing/club';
import { push } from '@/services/device/push';
import { PhoneSettings } from './PhoneSettings';
import { ReminderWatch } from './ReminderWatch';

jest.useFakeTimers();
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('@/services/session', () => ({}));
jest.mock('@/services/device/push', () => ({
  push: jest.requireActual('@/services/device/testing/recordingPush').recordingPush(),
}));
jest.mock('expo-alternate-app-icons', () => ({
  supportsAlternateIcons: true,
  getAppIconName: () => null,
  setAlternateAppIcon: jest.fn(async () => {}),
}));

async function open(allowed = true) {
  push.allowed = allowed;
  const scene = await club();
  const session = { store: scene.store };
  renderScreen({
    Settings: () => (
      <SessionContext value={session}>
        <PhoneSettings />
        <ReminderWatch />
      </SessionContext>
    ),
    Round: ({ route }) => <Text>Round {route.params.id}</Text>,
  });
  return scene;
}

const notifications = () => screen.getByRole('switch', { name: /Notifications/ });
const press = (control) => act(async () => fireEvent.press(control));

test('leave to notify is asked for with the first round ahead, and the switch turns it off', async () => {
  const { round, ana } = await open();
  expect(notifications()).not.toBeChecked();
  await act(async () => round([[ana]], { at: Date.now() + 48 * HOUR }));
  expect(notifications()).toBeChecked();
  await press(notifications());
  expect(notifications()).not.toBeChecked();
});

test('when the phone refuses, the switch stays off and says why', async () => {
  await open(false);
  await press(notifications());
  expect(notifications()).not.toBeChecked();
  expect(screen.getByText(/Notifications are off for this app/)).toBeTruthy();
});

test('a tap on a reminder opens its round', async () => {
  await open();
  await act(async () => push.tap('r1'));
  expect(screen.getByText('Round r1')).toBeTruthy();
});

test('one of four icons is chosen, and Android takes one change a launch', async () => {
  await open();
  const icon = (name) => screen.getByRole('radio', { name });
  expect(screen.getAllByRole('radio')).toHaveLength(4);
  expect(icon('Classic')).toBeChecked();
  await press(icon('Sunday Gold'));
  expect(icon('Sunday Gold')).toBeChecked();
  await press(icon('Classic'));
  expect(setAlternateAppIcon.mock.calls.flat()).toEqual(
    Platform.OS === 'ios' ? ['SundayGold', null] : ['SundayGold'],
  );
});
