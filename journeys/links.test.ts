import { Platform } from 'react-native';
import { addServer, eventually, guest, PASSWORD, phone, seed, server } from './testing';

const hostOf = ({ url }) => new URL(url).host;

async function invitation({ seed }, name) {
  const admin = await seed.user('Ana');
  const round = await seed.round(admin, [[admin]], { name });
  return (await admin.post(`/groups/${round.groupId}/invites`)).url;
}

async function register(hand, email) {
  await hand.type('Your name', 'Ben');
  await hand.type('E-mail', email);
  await hand.type('Password', PASSWORD);
  await hand.press('Create account');
}

test('an invite comes in by pasting, by its QR code and from the web page', async () => {
  const hand = await phone(undefined, undefined, { clipboard: 'milk, tees', refuses: ['camera'] });
  await hand.press('Paste or scan a link');
  await hand.press('Scan a QR code');
  await hand.see(/^The camera is off/);
  await hand.press('Paste the copied link');
  await hand.see(/^No link was pasted/);
  hand.device.clipboard = `Join us on Saturday: ${await invitation(server, 'Pasted Cup')}.`;
  await hand.press('Paste the copied link');
  await hand.see(`Server: ${hostOf(server)}`);
  await hand.type('Handicap index', '12');
  expect(hand.words('Continue with Apple')).toEqual([]);
  await register(hand, 'ben@example.com');
  await hand.see('Pasted Cup');

  await hand.open('/?tab=groups');
  await hand.press('Paste or scan a link');
  await hand.press('Scan a QR code');
  await hand.press('Open settings');
  await hand.setInPocket(true);
  hand.device.refuses = [];
  await hand.setInPocket(false);
  await hand.scan('https://menu.test/lunch');
  await hand.see(/^That QR code is not from this app/);
  await hand.scan(await invitation(server, 'Scanned Cup'));
  await hand.see('Scanned Cup');

  const { pathname } = new URL(await invitation(server, 'Linked Cup'));
  await hand.restart(`${pathname}?server=${encodeURIComponent(server.url)}`);
  await hand.see('Linked Cup');
  expect(hand.screen).toBe('Round');

  await hand.open(`${pathname}?server=http://golf.test`);
  await hand.see(/must use https/);
  await hand.press('Cancel');
  expect(hand.screen).toBe('Home');
});

test('scores wait for their own server while the phone joins a trip on another', async () => {
  const trip = await addServer({ APPLE_CLIENT_ID: 'org.golftracker.app' });
  const ben = await seed.user('Ben');
  const round = await seed.round(ben, [[ben, guest('Cal')]], { name: 'League Night' });
  const entries = async () => (await ben.get(`/rounds/${round.id}/entries`)).entries;
  const hand = await phone(ben);
  const sentTo = ({ url }) => hand.device.requests.filter((request) => request.url.startsWith(`${url}/`));
  async function switchTo(other) {
    await hand.open('/account');
    await hand.press(/^Server: /);
    await hand.press(hostOf(other));
    await eventually(() => expect(hand.screen).toBe('Home'));
  }

  await hand.open(await invitation(trip, 'Algarve Day 1'));
  await hand.see(`This link is for ${hostOf(trip)}`);
  expect(sentTo(trip)).toEqual([]);
  await hand.press('Continue');
  await hand.see(`Server: ${hostOf(trip)}`);
  if (Platform.OS === 'ios') await hand.see('Continue with Apple');
  await register(hand, ben.email);
  await hand.see('Algarve Day 1');

  await hand.setOffline(true);
  await switchTo(server);
  await hand.open(`/round/${round.id}/score`);
  await hand.press('Par for the rest');
  await hand.open(await invitation(trip, 'Algarve Day 2'));
  await hand.see('2 changes not sent');
  await hand.press('Continue');
  await hand.see('You have not joined yet');
  await hand.setOffline(false);
  await hand.press('Try again');
  await hand.see('Algarve Day 2');
  await hand.restart();
  await hand.see('Algarve Day 2');
  expect([hand.words(/League Night/), await entries()]).toEqual([[], []]);

  await switchTo(server);
  await eventually(async () => expect(await entries()).toHaveLength(2));
  expect(hand.words(/Algarve/)).toEqual([]);
  const tokensFor = (each) => new Set(JSON.stringify(sentTo(each)).match(/Bearer [^"]+/g));
  const [league, away] = [tokensFor(server), tokensFor(trip)];
  expect([league.size, away.size, new Set([...league, ...away]).size]).toEqual([1, 1, 2]);
});

test('a reminder and the widget each start the app at their round', async () => {
  const ana = await seed.user('Ana');
  await seed.round(ana, [[ana]], {
    name: 'Next Week',
    teeTime: new Date(Date.now() + 7 * 86_400_000).toISOString(),
  });
  const hand = await phone(ana);
  const link = await eventually(
    () => /"(?:url|uri)":"([^"]*round[^"]*)"/.exec(JSON.stringify(hand.device.widget))[1],
  );
  await eventually(() => expect(hand.device.notices).not.toEqual([]));

  hand.kill();
  await hand.tapNotice(hand.device.notices[0]);
  await eventually(() => expect(hand.screen).toBe('Round'));
  await hand.restart(link);
  await hand.see('Next Week');
  expect(hand.screen).toBe('Round');
});
