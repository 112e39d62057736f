import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { eventually, guest, PAR, PASSWORD, phone, seed, server } from './testing';

async function pressEach(hand, ...names) {
  for (const name of names) await hand.press(name);
}

test('an admin renames, merges, demotes, removes and lets back, and the removed keep their stats', async () => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben', 10)];
  const [group, course] = [await seed.group(ana, [ben]), await seed.course(ana)];
  const [dave, david] = [guest('Dave'), guest('Davdi')];
  const past = await seed.round(ana, [[ben, dave]], { group, course });
  await seed.scores(ana, past, [
    [ben, PAR],
    [dave, PAR],
  ]);
  const next = await seed.round(ana, [[ana, ben, david]], { group, course });
  await ben.post('/me', { handicapIndex: 14 });
  const firstInvite = await ana.post(`/groups/${group.id}/invites`);
  const [anas, bens] = [await phone(ana, `/group/${group.id}`), await phone(ben)];

  await anas.setOffline(true);
  await pressEach(anas, 'Players', 'Manage Davdi');
  await anas.type('Name', 'David');
  await anas.press('Save');
  await anas.open(`/round/${next.id}`);
  await anas.see(/^David: /);
  await anas.see(/^Ben: .*New index 14\.0 waits for an admin/);
  await anas.press('Confirm Ben');
  await anas.see(/^Ben: .*14\.0.*Confirmed/);

  await anas.open(`/group/${group.id}`);
  await pressEach(anas, 'Players', 'Manage Ben', 'Make an admin', 'Make admin');
  await pressEach(anas, 'Manage Ben', 'Make a member again', 'Make member');
  await pressEach(anas, 'Manage Ben', 'Remove from group', 'Remove');
  await anas.open(`/round/${next.id}`);
  await anas.see(/^David: /);
  await anas.seeNo(/^Ben: /);
  await anas.setOffline(false);
  await anas.synced();
  await anas.seeNo(/forecast|°/i);
  const file = join(server.dataDir, 'week.csv');
  writeFileSync(file, `course,time,temperature,rain chance,symbol\nAlder Creek,${next.teeTime},18,30%,cloud`);
  await server.command('forecasts', file);
  for (const away of [true, false]) await anas.setInPocket(away);
  await anas.see('18°C / 64°F · 30% rain');

  await anas.open(`/group/${group.id}`);
  await pressEach(anas, 'Players', 'Manage Dave', 'Merge with another player', 'David', 'Merge');
  await anas.see('Manage David');
  await anas.seeNo('Manage Dave');

  await bens.see('Create a group');
  await bens.setOffline(true);
  await bens.restart('/player/stats');
  await bens.see('1 completed round');
  await (await phone(ben, '/player/stats')).see('1 completed round');

  const { url } = await ana.post(`/groups/${group.id}/invites`);
  expect(url).not.toBe(firstInvite.url);
  await bens.setOffline(false);
  await bens.open(url);
  await bens.see(/An admin removed you from this group/);
  await anas.press('Let back Ben');
  await anas.synced();
  await bens.restart(url);
  await eventually(async () =>
    expect(await ana.get(`/groups/${group.id}`)).toMatchObject({
      adminIds: [ana.id],
      memberIds: [ana.id, ben.id],
    }),
  );
});

test('two solo rounds with the same friend become one group, with no signal', async () => {
  const ana = await seed.user('Ana');
  const rounds = [];
  for (const bob of [guest('Bob'), guest('Bob')]) {
    rounds.push(await seed.round(ana, [[ana, bob]], { group: null }));
    await seed.scores(ana, rounds.at(-1), [
      [ana, PAR],
      [bob, PAR],
    ]);
  }
  const hand = await phone(ana, `/round/${rounds[0].id}/recap`);
  await hand.setOffline(true);
  await hand.press('Make this a group');
  await hand.open(`/round/${rounds[1].id}/recap`);
  await hand.press('Add to Ana and Bob');
  await hand.see(/Bob.*2 rounds/);
  await hand.setOffline(false);
  await eventually(async () => {
    const [{ groups }, { rounds: moved }] = [await ana.get('/groups'), await ana.get('/rounds')];
    expect(groups).toMatchObject([{ players: [{ name: 'Ana' }, { name: 'Bob' }] }]);
    expect(moved.map(({ groupId }) => groupId)).toEqual([groups[0].id, groups[0].id]);
  });
});

test('a player resets a forgotten password, mends their tees, signs out elsewhere and deletes the account', async () => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const course = await seed.course(ana, { name: 'Abbey Hill' });
  for (const name of ['Red', 'Spare'])
    await ben.post(`/courses/${course.id}/tees`, { id: randomUUID(), name, rating: 60, slope: 121 });

  const hand = await phone();
  await hand.press('Forgot password?');
  await hand.see(/Ask whoever runs this server for a reset link/);
  await hand.restart(
    /\/account\/reset\S+/.exec(await server.command('reset-password', ben.email, '--link'))[0],
  );
  await hand.type('New password', PASSWORD);
  expect((await hand.see('New password')).secureTextEntry).toBe(true);
  await hand.press('Show password');
  expect((await hand.see('New password')).secureTextEntry).toBe(false);
  await hand.press('Save and sign in');

  await pressEach(hand, 'Courses', /^Abbey Hill/, /^Spare/, 'Delete these tees', 'Delete', /^Red/);
  await hand.type('Rating', '69.8');
  await hand.press('Save tees');
  const tees = [{ name: 'White' }, { name: 'Red', rating: 69.8 }];
  await eventually(async () => expect(await ana.get(`/courses/${course.id}`)).toMatchObject({ tees }));

  const elsewhere = await seed.signIn(ben);
  await pressEach(hand, 'Back', 'Settings', /^Sign out other devices/, 'Sign them out');
  await eventually(() => expect(elsewhere.get('/me')).rejects.toThrow('401'));

  await hand.press(/^Delete account/);
  await hand.type('Password', PASSWORD);
  await hand.press('Delete for good');
  await hand.see('Forgot password?');
  await expect(seed.signIn(ben)).rejects.toThrow('401');
});
