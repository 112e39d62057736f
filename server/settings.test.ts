import { resolve } from 'node:path';
import { readSettings } from './settings';

test('unset and empty settings give a server on loopback', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual({
    port: 8080,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    inviteOnly: false,
  });
});

test('settings are read as people write them', () => {
  const given = {
    PORT: '0',
    PUBLIC_URL: 'https://Golf.example.com/',
    TRUST_PROXY: '::1, 10.0.0.0/8',
    APPLE_CLIENT_ID: 'a.b',
    SIGN_UP: 'Invite',
    SMTP_URL: 'smtps://golf%40example.com:secret@mail.example.com',
  };
  expect(readSettings(given)).toMatchObject({
    port: 0,
    inviteOnly: true,
    mail: { from: 'Golf Tournament Tracker <golf@golf.example.com>' },
    publicUrl: 'https://golf.example.com',
    trustProxy: ['::1', '10.0.0.0/8'],
    apple: { clientIds: ['a.b'] },
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://golf:secret@localhost/golf'],
  ['PUBLIC_URL', 'golf.example.com'],
  ['PUBLIC_URL', 'https://example.com/golf'],
  ['TRUST_PROXY', 'true'],
  ['SIGN_UP', 'closed'],
  ['SMTP_URL', 'mail.example.com'],
  ['SMTP_URL', 'smtp://golf:12#secret@mail.example.com'],
  ['MAIL_FROM', 'Golf'],
  ['APPLE_KEYS_URL', 'keys'],
  ['APPLE_TEAM_ID', 'my team'],
  ['APPLE_KEY_ID', 'ABCDE12345'],
  ['APPLE_PRIVATE_KEY', 'secret.p8'],
  ['ANDROID_APP_ID', 'com.example.golf'],
  ['ANDROID_CERT_SHA256', '0A:0B'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*secret)`));
});

test('mail needs the address that its links point to', () => {
  expect(() => readSettings({ SMTP_URL: 'smtp://127.0.0.1' })).toThrow(/^PUBLIC_URL must be set/);
});
