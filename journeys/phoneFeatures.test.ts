import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';
import { allowWarning, eventually, guest, PAR, phone, seed } from './testing';

const inDays = (days) => addDays(Date.now(), days).toISOString();

test('a round moved in the date picker opens from its reminder and from the widget', async () => {
  const ana = await seed.user('Ana', 4);
  const round = await seed.round(ana, [[ana, guest('Cal')]], { teeTime: inDays(2) });
  const hand = await phone(ana, `/round/${round.id}/edit`);
  await hand.press(/between foursomes$/);
  await hand.pick('First tee time, date', new Date(inDays(5)));
  await (Platform.OS === 'android' ? hand.back() : hand.press('Done'));
  await hand.press(/^Save/);
  await hand.setInPocket(true);

  await eventually(() => expect(hand.device.notices[0].trigger.date).toBeGreaterThan(Date.parse(inDays(4))));
  hand.kill();
  await hand.tapNotice(hand.device.notices[0]);
  await eventually(() => expect(hand.screen).toBe('Round'));
  await hand.restart(/golftracker:[^"]+/.exec(JSON.stringify(hand.device.widget))[0]);
  await eventually(() => expect(hand.screen).toBe('Round'));
});

test('an invite goes to a contact, and a recap’s picture to the share sheet', async () => {
  const [ana, cal] = [await seed.user('Ana', 4), guest('Cal')];
  const round = await seed.round(ana, [[ana, cal]]);
  await seed.scores(ana, round, [
    [ana, PAR],
    [cal, PAR],
  ]);
  const contact = { phones: ['07700 900123'], emails: [] };
  const hand = await phone(ana, `/group/${round.groupId}/invite`, { contact });
  await hand.press('Invite from contacts');
  await eventually(() => expect(hand.device.opened[0]).toMatch(/^sms:07700900123[?&]body=.*join/));

  await hand.open(`/round/${round.id}/recap`);
  await hand.press('Share');
  await hand.press('Share image');
  await eventually(() => expect(hand.device.shared).toEqual(['file:///cache/snapshot.png']));
});

test('an app that is started unseen asks for news only once it is shown', async () => {
  const ana = await seed.user('Ana', 4);
  const hand = await phone(ana);
  hand.kill();
  await seed.round(ana, [[ana]], { name: 'Late Cup' });
  Object.assign(hand.device, { requests: [], widget: null });
  await hand.restart(undefined, 'background');
  await eventually(() => expect(hand.device.widget).not.toBeNull());
  expect(hand.device.requests).toEqual([]);
  await hand.setInPocket(false);
  await hand.see(/Late Cup/);
});

test('a score goes out at once on a kind of network that has no name', async () => {
  const ana = await seed.user('Ana', 4);
  const round = await seed.round(ana, [[ana]]);
  const hand = await phone(ana, `/round/${round.id}/score`, { networkType: 'UNKNOWN' });
  const tries = hand.device.requests.length;
  await hand.setOffline(true);
  // After a failed try with no network, the next is 30 s away.
  await eventually(() => expect(hand.device.requests.length).toBeGreaterThan(tries));
  await hand.press('Add a stroke for Ana');
  await hand.see('1 pending');
  await hand.setOffline(false);
  await hand.synced();
});

// Only Android's store has a limit.
if (Platform.OS === 'android') {
  test('a full store takes a score, and shows no stats until past rounds are back', async () => {
    const ana = await seed.user('Ana', 4);
    const field = [ana, guest('Ben'), guest('Cal'), guest('Dee')];
    const past = await seed.round(ana, [field], { teeTime: inDays(-30) });
    await seed.scores(
      ana,
      past,
      field.map((player) => [player, PAR]),
    );
    const today = await seed.round(ana, [field]);
    const hand = await phone(ana, `/round/${today.id}/score`);
    await hand.setOffline(true);
    // The widget may try to store its content before room is made.
    allowWarning(/SQLITE_FULL/);
    hand.device.disk.fill();
    for (const hole of [1, 2, 3]) {
      await hand.see(new RegExp(`^Hole ${hole} Par`));
      await hand.press('Par for the rest');
    }

    await hand.restart();
    await hand.see('12 pending');
    await hand.open('/player/stats');
    await hand.see('Waiting for past rounds');
    await hand.setOffline(false);
    await hand.seeNo('Waiting for past rounds');
    await hand.see(/Alder Creek/);
  });
}
