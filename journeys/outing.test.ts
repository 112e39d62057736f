import { addServer, eventually, guest, phone, seed, server } from './testing';

async function outing({ seed }) {
  const olga = await seed.user('Olga');
  const foursomes = [
    ['Ann', '<b>Bo</b>'],
    ['Cy', 'Di'],
  ].map((names) => names.map((name) => guest(name, 9)));
  const round = await seed.round(olga, foursomes, { name: 'Acme Open' });
  const entries = async () => (await olga.get(`/rounds/${round.id}/entries`)).entries;
  return { olga, round, entries };
}

test('the organiser prints and shares, and a phone with no account scores through a withdrawal', async () => {
  const { olga, round, entries } = await outing(server);
  const admin = await phone(olga, `/round/${round.id}`);
  async function shared(row) {
    const before = admin.device.shared.length;
    await admin.press(row);
    await admin.press('Share');
    await admin.press('Close');
    return eventually(() => /http\S+/.exec(admin.device.shared[before])[0]);
  }
  await admin.press(/^More options/);
  await admin.press('Links and printing');
  await admin.setOffline(true);
  await admin.press('Print the tee sheet');
  await admin.press(/^Print scorecards/);
  await admin.press('Print without codes');
  await admin.setOffline(false);
  await admin.press(/^Print scorecards/);
  await eventually(() =>
    expect(admin.device.printed.map((html) => html.split('<svg').length - 1)).toEqual([0, 0, 2]),
  );
  expect(admin.words(/did not start/)).toEqual([]);

  const hand = await phone();
  await hand.press('Paste or scan a link');
  await hand.press('Scan a QR code');
  await hand.scan(await shared(/^Foursome 2/));
  await hand.press('Add a stroke for Cy');
  await hand.synced();
  await hand.setOffline(true);
  await hand.press('Par for the rest');
  await hand.restart();
  await hand.see('1 pending');
  await hand.see(/^Hole 2/);

  await admin.press('Withdraw all links');
  await admin.press('Withdraw');
  await admin.see(/^Links withdrawn/);
  await hand.setOffline(false);
  await hand.see(/^This link no longer works/);
  await hand.press('Paste or scan a link');
  await hand.press('Scan a QR code');
  await hand.scan(await shared(/^Foursome 2/));
  await hand.see('Synced');
  expect(await entries()).toHaveLength(2);

  await hand.open(await shared(/^Watch link/));
  await hand.press('Home');
  await hand.press(/^Clubhouse board/);
  await hand.see('In play');
});

test('another server’s link leaves the account signed in, and each queue goes to its own server', async () => {
  const away = await addServer();
  const { olga, round, entries } = await outing(away);
  const { url, token } = await olga.post(`/rounds/${round.id}/links`, { foursomeId: round.foursomes[0].id });
  const ben = await seed.user('Ben');
  const own = await seed.round(ben, [[ben]], { name: 'League Night' });
  const hand = await phone(ben);
  const sentAway = () => hand.device.requests.filter((request) => request.url.startsWith(`${away.url}/`));

  await hand.restart(url);
  await hand.see(/^This link is for/);
  expect(sentAway()).toEqual([]);
  await hand.press('Continue');
  await hand.see('Add a stroke for Ann');
  await hand.setOffline(true);
  await hand.press('Par for the rest');
  await hand.press('Home');
  await hand.press('Go to my own rounds');
  await hand.see(/Your scoring link · 2 not sent/);
  await hand.open(`/round/${own.id}/score`);
  await hand.press('Add a stroke for Ben');
  await hand.press('Home');

  await hand.restart();
  await hand.see(/Your scoring link/);
  await hand.setOffline(false);
  await eventually(async () => expect(await entries()).toHaveLength(2));
  await eventually(async () => expect((await ben.get(`/rounds/${own.id}/entries`)).entries).toHaveLength(1));
  expect(hand.screen).toBe('Home');
  expect(new Set(JSON.stringify(sentAway()).match(/Bearer [^"]+/g))).toEqual(new Set([`Bearer ${token}`]));
});
