import { expect, PAR, PASSWORD, STROKE_INDEX } from '../testing';
import { test } from './webkitPhone';

const ana = { 'Your name': 'Ana', 'E-mail': 'ana@example.com', Password: PASSWORD, 'Handicap index': '4' };
const ben = { 'Your name': 'Ben', 'E-mail': 'ben@example.com', Password: PASSWORD, 'Handicap index': '12' };
const FIELD =
  'Ana 4,Ben 12,Cal 0,Dee 1,Eli 2,Fay 3,Gus 4,Hal 5,Ivy 6,Jo 7,Kit 8,Lou 9,Max 10,Ned 11,Oli 12,Pia 13';
const WINNER = '[role=group][aria-label=Result] :is(h1, h2, h3)';

async function fill(hand, fields) {
  for (const [label, text] of Object.entries(fields)) await hand.type(label, text);
}

async function pressEach(hand, ...names) {
  for (const name of names) await hand.press(name);
}

test('in WebKit, a card scored offline outlasts a restart and gives both sides one winner', async ({
  phone,
  seed,
}) => {
  const organiser = await phone();
  await test.step('the organiser registers, and pastes a card and 16 players', async () => {
    await organiser.press('New here? Create an account');
    await fill(organiser, ana);
    await pressEach(organiser, 'Create account', 'Create a group');
    await organiser.type('Group name', 'Saturday League');
    await pressEach(organiser, 'Create', 'New tournament', /^Choose a course/, 'Add course');
    await organiser.paste('Paste the card', `Par ${PAR.join(' ')}\nStroke index ${STROKE_INDEX.join(' ')}`);
    await fill(organiser, { 'Course name': 'Heron Park', Town: 'Eastwick', Rating: '72', Slope: '113' });
    await pressEach(organiser, 'Save course', 'Paste list');
    await organiser.paste('List of players', FIELD.replaceAll(',', '\n'));
    await pressEach(organiser, /^Add 1[56] players/, 'Create', 'Invite');
  });

  const { pathname, search } = new URL(await organiser.see(/^http.*\/join\//));
  const player = await phone(pathname + search);
  await test.step('a player joins by the invite, and the organiser confirms the handicaps', async () => {
    await fill(player, ben);
    await pressEach(player, 'Create account', /^I am Ben/);
    await player.see(/^Ben: index 12.0, .* Confirmed$/, 'button');
    await pressEach(organiser, 'Back', 'Confirm all');
    await player.press('Score');
    await player.see('Par for the rest', 'button:not([aria-disabled=true])');
  });

  // The other three foursomes go round in par, which puts Pia ahead.
  const admin = await seed.signIn({ email: ana['E-mail'] });
  const [round] = (await admin.get('/sync')).changes.rounds;
  for (const { playerRefs } of round.foursomes) {
    const cards = playerRefs.map(({ playerKey }) => [{ id: playerKey }, PAR]);
    if (playerRefs.every(({ name }) => name !== 'Ben')) await seed.scores(admin, round, cards);
  }
  const leader = async () => (await admin.get(`/rounds/${round.id}/leaderboard`)).rows[0];

  await test.step('the player scores 18 holes with no signal, and restarts', async () => {
    await player.installed();
    player.setOffline(true);
    for (let hole = 1; hole <= 18; hole++) {
      await player.see(`Hole ${hole}`);
      if (hole % 6 === 0) await player.press('Remove a stroke for Ben');
      await player.press('Par for the rest');
      if (hole === 9) await player.restart();
    }
    await player.press('Finish card');
    await player.restart();
    await player.see(/^\d+ pending$/);
    expect(await leader()).toMatchObject({ name: 'Pia', net: 59 });
  });

  player.setOffline(false);
  await expect.poll(leader, { timeout: 60_000 }).toMatchObject({ name: 'Ben', gross: 69, net: 57 });
  for (const hand of [player, organiser]) {
    await hand.press('Home');
    await hand.see('Played');
    await hand.press(/^Saturday League 1/);
    expect(await hand.see(/./, WINNER)).toBe('Ben');
  }
});
