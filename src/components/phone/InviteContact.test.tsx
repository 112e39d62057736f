import { renderScreen } from '../testing/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { Linking, Platform } from 'react-native';
import { InviteContact } from './InviteContact';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

jest.useFakeTimers();

const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
const press = (control) => act(async () => fireEvent.press(control));
const offer = () => screen.queryByRole('button', { name: 'Invite from contacts' });

async function open({ granted = true, canAskAgain = true, phones = [], emails = [] }) {
  jest.clearAllMocks();
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  requestPermissionsAsync.mockResolvedValue({ granted });
  Contact.presentPicker.mockResolvedValue({
    getPhones: async () => phones.map((number) => ({ number })),
    getEmails: async () => emails.map((address) => ({ address })),
  });
  renderScreen({
    Invite: () => <InviteContact subject="Join A&B" message="Join A&B: https://x.test/j?r=1" />,
  });
  await act(async () => {});
}

const BODY = 'body=Join%20A%26B%3A%20https%3A%2F%2Fx.test%2Fj%3Fr%3D1';

test('a contact with one number goes straight to a text message', async () => {
  await open({ phones: ['+44 (7700) 900-123'] });
  await press(offer());
  const joiner = Platform.OS === 'ios' ? '&' : '?';
  expect(openURL).toHaveBeenCalledWith(`sms:+447700900123${joiner}${BODY}`);
});

test('a contact with several addresses offers the choice', async () => {
  await open({ phones: ['07700 900123'], emails: ['ben+golf@example.com'] });
  await press(offer());
  await press(screen.getByText('ben+golf@example.com'));
  expect(openURL).toHaveBeenCalledWith(`mailto:ben%2Bgolf@example.com?subject=Join%20A%26B&${BODY}`);
});

test('a contact with no address says so', async () => {
  await open({});
  await press(offer());
  expect(screen.getByText('That contact has no phone number or e-mail address.')).toBeTruthy();
});

test('a contact that the phone shows but does not share says what to do', async () => {
  await open({});
  const hidden = () => Promise.reject(new Error('Contact with id 7F3A not found'));
  Contact.presentPicker.mockResolvedValue({ getPhones: hidden, getEmails: hidden });
  await press(offer());
  expect(screen.getByText(/keep that contact from this app/)).toBeTruthy();
});

test('a refusal leaves only the link', async () => {
  await open({ granted: false });
  await press(offer());
  expect(offer()).toBeNull();
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

test('after a refusal for good, contacts are not offered', async () => {
  await open({ canAskAgain: false });
  expect(offer()).toBeNull();
});
