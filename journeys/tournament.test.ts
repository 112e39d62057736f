import { PAR, PASSWORD, phone, seed, server, STROKE_INDEX } from './testing';

const ana = { name: 'Ana', email: 'ana@example.com', index: '4' };
const ben = { name: 'Ben', email: 'ben@example.com', index: '12' };
const OTHERS = 'Cal Dee Eli Fay Gus Hal Ivy Jo Kit Lou Max Ned Oli Pia'.split(' ');
const LIST = ['Ana 4', ...OTHERS.map((name, nth) => `${name} ${13 - nth}`), 'Ben 12'].join('\n');
const CARD = `Par ${PAR.join(' ')}\nStroke index ${STROKE_INDEX.join(' ')}`;
const BIRDIE_HOLES = [2, 9, 18];

/** As from an app store: the build names no server. */
const newPhone = (link?) => phone(undefined, link, { defaultServer: undefined });

async function register(hand, { name, email, index }) {
  await hand.type('Your name', name);
  await hand.type('E-mail', email);
  await hand.type('Password', PASSWORD);
  await hand.type('Handicap index', index);
  await hand.press('Create account');
}

async function createTournament(organiser) {
  await organiser.press('Create a group');
  await organiser.type('Group name', 'Saturday League');
  await organiser.press('Create');
  await organiser.press('New tournament');
  await organiser.press(/^Choose a course/);
  await organiser.press('Add course');
  await organiser.type('Course name', 'Heron Park');
  await organiser.type('Town', 'Eastwick');
  await organiser.type('Paste the card', CARD);
  await organiser.type('Rating', '72');
  await organiser.type('Slope', '113');
  await organiser.press('Save course');
  await organiser.press('Paste list');
  await organiser.type('List of players', LIST);
  await organiser.press(/^Add 1[56] players/);
  await organiser.press('Create');
}

test('16 players, from choosing a server to one winner, with a card scored offline', async () => {
  const organiser = await newPhone();
  await organiser.type('Server address', server.url);
  await organiser.press('Continue');
  await organiser.press('New here? Create an account');
  await register(organiser, ana);
  await createTournament(organiser);
  await organiser.see('16 players in 4 foursomes');
  await organiser.synced();
  await organiser.press('Invite');
  await organiser.press('Share link');
  await organiser.press('Back');

  const player = await newPhone(/http\S+$/.exec(organiser.device.shared[0])[0]);
  await player.see(`This link is for ${new URL(server.url).host}`);
  await player.press('Continue');
  await register(player, ben);
  await player.press(/^I am Ben/);
  await player.see(/^Ben: index 12.0, .* Confirmed$/);
  await player.see('Waiting for Ana.');
  await organiser.press('Confirm Ana');
  await player.seeNo('Waiting for Ana.');
  await player.press('Score');

  // The other three foursomes go round in par, so Cal leads on a net 59.
  const admin = await seed.signIn(ana);
  const [round] = (await admin.get('/sync')).changes.rounds;
  const others = round.foursomes
    .filter(({ playerRefs }) => !playerRefs.some(({ name }) => name === 'Ben'))
    .flatMap(({ playerRefs }) => playerRefs.map(({ playerKey }) => [{ id: playerKey }, PAR]));
  await seed.scores(admin, round, others);
  const standings = async () => (await admin.get(`/rounds/${round.id}/leaderboard`)).rows;

  await player.setOffline(true);
  for (let hole = 1; hole <= 18; hole++) {
    await player.see(new RegExp(`^Hole ${hole} Par`));
    if (BIRDIE_HOLES.includes(hole)) await player.press('Remove a stroke for Ben');
    await player.press('Par for the rest');
    if (hole === 9) await player.restart();
  }
  await player.press('Finish card');
  await player.restart();
  await player.see(/^\d+ pending$/);
  expect((await standings())[0]).toMatchObject({ name: 'Cal', net: 59 });

  await player.setOffline(false);
  await player.synced();
  for (const hand of [player, organiser]) {
    await hand.press('Home');
    await hand.press(/^Saturday League 1 /);
    await hand.see(/^Winner · .*57/);
    const words = hand.words();
    expect(words[words.findIndex((text) => text.startsWith('Winner · ')) + 1]).toBe('Ben');
  }
  const rows = await standings();
  expect(rows[0]).toMatchObject({ name: 'Ben', gross: 69, net: 57 });
  expect(rows.map(({ thru }) => thru)).toEqual(Array(16).fill(18));
});
