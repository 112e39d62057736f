import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { Linking, Platform } from 'react-native';

export interface Address {
  kind: 'phone' | 'email';
  value: string;
}

/** False once the user has said no for good. */
export async function mayUseContacts(): Promise<boolean> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  return granted || canAskAgain;
}

/** Opens the phone's own picker, and gives the ways to reach whoever is chosen. */
export async function pickContact(): Promise<Address[] | 'denied' | 'cancelled'> {
  if (!(await requestPermissionsAsync()).granted) return 'denied';
  const contact = await Contact.presentPicker();
  if (!contact) return 'cancelled';
  // Where an iPhone shares only some contacts with the app, its picker still shows them all.
  const [phones, emails] = await Promise.all([contact.getPhones(), contact.getEmails()]).catch(
    (cause: unknown) => {
      throw new Error('The phone’s settings keep that contact from this app. Share the link instead.', {
        cause,
      });
    },
  );
  const each = (kind: Address['kind'], values: (string | undefined)[]): Address[] =>
    [...new Set(values)].flatMap((value) => (value ? { kind, value } : []));
  return [
    ...each(
      'phone',
      phones.map(({ number }) => number),
    ),
    ...each(
      'email',
      emails.map(({ address }) => address),
    ),
  ];
}

/** Opens the phone's own composer with the message written. The user sends it. */
export async function compose({ kind, value }: Address, subject: string, body: string): Promise<void> {
  const text = `body=${encodeURIComponent(body)}`;
  const url =
    kind === 'phone'
      ? `sms:${value.replace(/[^\d+]/g, '')}${Platform.OS === 'ios' ? '&' : '?'}${text}`
      : `mailto:${encodeURIComponent(value).replace('%40', '@')}?subject=${encodeURIComponent(subject)}&${text}`;
  await Linking.openURL(url).catch((cause: unknown) => {
    throw new Error('This phone has no app to send that with. Share the link instead.', { cause });
  });
}
