import { button, expect, guest, PAR, PASSWORD, shown, signIn, test } from './testing';

const linkOn = (page) => shown(page, /\/join\//).innerText();
const codeFor = async (admin, groupId) => (await admin.post(`/groups/${groupId}/invites`)).code;

test('a newcomer registers from a link, says "I am Sam", and an admin undoes it', async ({ phone, seed }) => {
  const ana = await seed.user('Ana', 4);
  const [abe, sam] = [guest('Abe'), guest('Sam', 12.4)];
  const group = await seed.group(ana);
  const past = await seed.round(ana, [[ana, sam]], { group, name: 'Opening Day' });
  await seed.scores(ana, past, [
    [ana, PAR],
    [sam, PAR],
  ]);
  await seed.round(ana, [[ana, abe]], { group, name: 'Sooner' });
  const teeTime = new Date(Date.now() + 7 * 86_400_000).toISOString();
  const round = await seed.round(ana, [[ana, abe, sam]], { group, teeTime });
  const samThen = async () =>
    (await ana.get(`/rounds/${past.id}/leaderboard`)).rows.find((row) => row.playerKey === sam.id);

  const admin = await phone(ana, `/round/${round.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(admin, 'Invite').click();
  await expect(admin.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  await button(admin, 'Share link').click();
  await expect(shown(admin, 'Link copied')).toBeVisible();
  const [link] = /http\S+$/.exec(await admin.evaluate(() => navigator.clipboard.readText()));
  expect(link).toContain(`?roundId=${round.id}`);

  const page = await phone(null, link);
  await expect(shown(page, 'You are invited to Saturday League')).toBeVisible();
  await page.getByLabel('Your name').fill('Samuel Okoro');
  await page.getByLabel('E-mail').fill('sam@example.com');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(button(page, /^I am /)).toHaveText([/I am Sam.*In 2 tournaments/, /I am Abe/]);
  await button(page, /^I am Sam/).click();

  await expect(page).toHaveURL(new RegExp(`/round/${round.id}$`));
  await expect(button(page, /^Samuel Okoro: index 12\.4/)).toContainText('you');
  await button(page, 'Back').click();
  await expect(shown(page, 'Opening Day')).toBeVisible();
  expect(await samThen()).toMatchObject({ name: 'Samuel Okoro', gross: 72 });

  await button(admin, 'Undo Samuel Okoro as Sam').click();
  await button(admin, 'Undo').click();
  await expect(admin.getByText('Names taken over')).toBeHidden();
  expect(await samThen()).toMatchObject({ name: 'Sam', gross: 72 });
});

test('someone who signs in and says "I’m not listed" can still find their name later', async ({
  phone,
  seed,
}) => {
  const [ana, bob] = [await seed.user('Ana'), await seed.user('Robert')];
  const round = await seed.round(ana, [[ana, guest('Bob')]]);
  const page = await phone(null, `/join/${await codeFor(ana, round.groupId)}`);
  await button(page, 'I already have an account').click();
  await page.getByLabel('E-mail').fill(bob.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'I’m not listed').click();
  await expect(page).toHaveURL(new RegExp(`/round/${round.id}$`));

  await button(page, 'I am listed by name').click();
  await button(page, /^I am Bob/).click();
  await button(page, 'Yes, that is me').click();
  await expect(button(page, /^Robert: /)).toContainText('you');
  await expect(button(page, 'I am listed by name')).toBeHidden();
});

test('a withdrawn link says so, and a new one leads to the group', async ({ phone, seed }) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const group = await seed.group(ana);
  const admin = await phone(ana, `/group/${group.id}/invite`);
  const old = await linkOn(admin);
  await button(admin, 'Withdraw link').click();
  await button(admin, 'Withdraw').click();
  await expect(shown(admin, 'Link withdrawn')).toBeVisible();
  await expect(button(admin, 'Share link')).toBeDisabled();

  const page = await phone(null, old);
  await expect(shown(page, 'This link was withdrawn')).toBeVisible();
  await button(page, 'Sign in').click();
  await signIn(page, ben);
  await page.goto(old);
  await expect(shown(page, 'This link was withdrawn')).toBeVisible();

  await button(admin, 'Make a new link').click();
  await page.goto(await linkOn(admin));
  await expect(page).toHaveURL(new RegExp(`/group/${group.id}$`));
});

test('inviting says that it needs a connection', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const round = await seed.round(ana, [[ana]]);
  const page = await phone(ana, `/round/${round.id}`);
  await page.context().setOffline(true);
  await button(page, 'Invite').click();
  await expect(shown(page, 'Inviting needs a connection')).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(button(page, 'Share link')).toBeEnabled();
});

test('"Open in the app" hands over the invite with its server, and the web app keeps to its own', async ({
  phone,
  seed,
}) => {
  const ana = await seed.user('Ana');
  const code = await codeFor(ana, (await seed.group(ana)).id);
  const page = await phone(null, `/join/${code}?roundId=r1&server=https://other.test`);
  await page.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      window.handedOver = event.destination.url;
      event.preventDefault();
    }),
  );
  await button(page, 'Open in the app').click();
  const query = new URLSearchParams({ roundId: 'r1', server: new URL(page.url()).origin });
  expect(await page.evaluate(() => window.handedOver)).toBe(`golftracker://join/${code}?${query}`);
  await expect(shown(page, 'It all works here too')).toBeVisible();
});
