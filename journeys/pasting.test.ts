import { workbookOf } from '@/services/device/testing/workbook';
import { eventually, guest, phone, seed } from './testing';

test('with no signal, a chat makes a tournament and a workbook brings two past weeks', async () => {
  const ana = await seed.user('Ana Lee', 4);
  const last = await seed.round(ana, [[ana, guest('Dave', 8.4)]]);
  const hand = await phone(ana, `/group/${last.groupId}`);
  await hand.press('Bring past scores');
  await hand.setOffline(true);

  const scores = [
    ['Date', 'Player', 1, 2, 3, 4, 5, 6, 7, 8, 9, 'HCP'],
    [{ days: 45790 }, 'Ana Lee', 5, 5, 4, 6, 4, 5, 3, 6, 5, 2],
    [{ days: 45790 }, 'Zoë', 6, 5, 4, 7, 5, 6, 4, 6, 5, 11],
    [{ days: 45797 }, 'Zoë', 5, 5, 4, 7, 5, 6, 4, 6, 5, 10],
  ];
  hand.device.document = { name: 'League.xlsx', content: workbookOf({ Scores: scores }) };
  await hand.press('Open an Excel or CSV file');
  await hand.press('Save 2 cards');
  await hand.press('Back');
  await hand.see('Open the round');
  await hand.press('2025-05-20');
  await hand.press('Save 1 card');

  await hand.press('Home');
  await hand.press('New tournament');
  await hand.press('Paste list');
  const chat = ['Dave Smith: In, 22.0', 'Zoë: Yes please, 21.5', 'Vic Hale: Sorry'];
  await hand.type('List of players', chat.map((message) => `1/7/27, 6:02 PM - ${message}`).join('\n'));
  await hand.see('Is this Dave?');
  await hand.press('Someone new');
  await hand.press('Add 2 players');
  await hand.press(/^Create/);
  await hand.setOffline(false);

  await eventually(async () => {
    const { rounds } = await ana.get('/rounds');
    const [made, second, first] = rounds.filter(({ id }) => id !== last.id);
    expect([first, second].map(({ result }) => result.rows.map(({ net }) => net))).toEqual([[37, 41], [37]]);
    expect(made.foursomes[0].playerRefs.map(({ name, indexUsed }) => `${name} ${indexUsed}`)).toEqual([
      'Ana Lee 4',
      'Dave 8.4',
      'Dave Smith 22',
      'Zoë 21.5',
    ]);
    expect((await ana.get(`/groups/${last.groupId}`)).players).toHaveLength(4);
  });
});
