import { expect } from '@playwright/test';
import { button } from './phone';
import { guest, PAR } from './seed';

export const NOTHING = { Ana: null, Ben: null, Cal: null, Dee: null };
export const SMALL_PHONE = { viewport: { width: 375, height: 667 } };

export const plus = (page, name) => button(page, `Add a stroke for ${name}`);
export const minus = (page, name) => button(page, `Remove a stroke for ${name}`);

/** The number between a player's steppers. */
export const scoreOf = (page, name) => button(page, new RegExp(`^Score for ${name}:`));

/** Null is a player with no score. */
export const expectScore = (page, name, strokes) =>
  expect(scoreOf(page, name)).toHaveAccessibleName(
    new RegExp(`: ${strokes === null ? 'no score' : `${strokes},`}`),
  );

export const expectHole = (page, hole) => expect(button(page, new RegExp(`^Hole ${hole} Par`))).toBeVisible();

export const expectSynced = (page) => expect(button(page, 'Synced')).toBeVisible();

export const scorePath = (round) => `/round/${round.id}/score`;

/** Each player's gross as the server has it, by name. */
export async function grossOnServer(user, round) {
  const { rows } = await user.get(`/rounds/${round.id}/leaderboard`);
  return Object.fromEntries(rows.map(({ name, gross }) => [name, gross]));
}

/** Ana, the admin, and Ben, with the guests Cal and Dee. */
export async function oneFoursome(seed, options = {}) {
  const [ana, ben] = await Promise.all([seed.user('Ana', 4), seed.user('Ben', 18)]);
  const [cal, dee] = [guest('Cal', 25), guest('Dee')];
  const players = [ana, ben, cal, dee];
  return { ana, ben, cal, dee, players, round: await seed.round(ana, [players], options) };
}

/** Chooses a key of the pad behind a player's number. */
export async function pressPad(page, name, key) {
  await scoreOf(page, name).tap();
  await button(page.getByRole('dialog'), String(key)).tap();
}

export const parsFor = (players, holes) => players.map((player) => [player, PAR.slice(0, holes)]);

/** By name, in tee order. Empty until the round is complete. */
export async function winnersOnServer(user, round) {
  const { result, foursomes } = await user.get(`/rounds/${round.id}`);
  const players = foursomes.flatMap(({ playerRefs }) => playerRefs);
  return players.filter(({ playerKey }) => result?.winners.includes(playerKey)).map(({ name }) => name);
}
