import { readPlayerList } from '@/golf/paste';
import cases from '@/golf/paste/testing/pasted-players.json';
import { unclearHandicaps, withRole } from './columns';
import { crowdedWording, listedFoursomes } from './foursomes';
import { inOrderOfNeed, previewRows } from './preview';
import chats from './testing/chats.json';
import lists from './testing/lists.json';
import sheets from './testing/sheets.json';
import { rowWording } from './wording';

const textOf = (form) => cases.find((each) => each.form === form).text;
const rosterOf = (known) =>
  known.map(([name, indexUsed = null]) => ({
    playerKey: name,
    name,
    indexUsed,
    profileId: null,
    hasAccount: false,
  }));
const preview = (text, known = [], answers?) =>
  previewRows(readPlayerList(text).entries, rosterOf(known), answers);
const namesOf = (rows) => rows.map(({ name }) => name);
const ticked = (rows) => rows.filter((row) => row.ticked);
const unticked = (rows) => namesOf(rows.filter((row) => !row.ticked && row.doubt));

test.each(cases.filter(({ players }) => players))('$form', (expected) => {
  const rows = preview(expected.text);
  expect(ticked(rows).map(({ name, index }) => [name, index])).toEqual(expected.players);
  expect(unticked(rows)).toEqual(expected.unticked ?? []);
});

test.each([...lists, ...chats, ...sheets])('$form', (expected) => {
  const rows = preview(expected.text);
  const playing = ticked(rows).map(({ name, index }) => `${name} ${index ?? ''}`.trim());
  expect(playing.join('; ')).toBe(expected.ticked);
  expect(unticked(rows).join('; ')).toBe(expected.unticked ?? '');
});

test.each([
  ['index out of range', 'Ben', '“180”: A handicap index runs from +10.0 to 54.0.'],
  ['an exported chat', 'Vic Hale', 'Wrote “Sorry”'],
  ['an e-mail with those who are out', 'Dee', 'Listed under “Waitlist (2)”'],
  ['a sign-up sheet with a status', 'Ben', 'Status: Withdrawn'],
  ['numbers that are not indexes', 'AG901', 'May not be a name'],
])('%s says why %s is unticked', (form, name, doubt) => {
  expect(preview(textOf(form)).find((row) => row.name === name)).toMatchObject({ ticked: false, doubt });
});

describe('known players', () => {
  const known = [
    ['José Núñez', 9],
    ['Ana Lee', 4],
    ['Ben Ray'],
    ['Ben Ito'],
    ['David Smith'],
    ['AG901'],
    ['Kit Orr'],
  ];

  test('are found whatever the case or accents, or by a first name that only one has', () => {
    const rows = preview('Kit Orr\n\nJOSE nunez 9.4\nana\nBen R.\nAG901\nDee', known);
    expect(namesOf(ticked(rows))).toEqual(['Kit Orr', 'José Núñez', 'Ana Lee', 'Ben Ray', 'AG901', 'Dee']);
    expect([rows[1], rows[2], rows[5]].map((row) => rowWording(row))).toEqual([
      'Known · Index 9.0 becomes 9.4',
      'Known · Index 4.0',
      'New · No index',
    ]);
  });

  test.each([
    ['Ben', 'Is this Ben Ray or Ben Ito?'],
    ['Dave Smith', 'Is this David Smith?'],
    ['D. Smith', 'Is this David Smith?'],
    ['Ana 22', 'Is this Ana Lee?'],
    ['Ana\nAna L', 'Is this Ana Lee?'],
  ])('%j is asked about', (text, doubt) => {
    expect(preview(text, known)[0]).toMatchObject({ ticked: false, known: null, doubt });
  });

  test('another surname is another person, and so is a first name beside the full one', () => {
    expect(preview('Ana Moss\nKit Orr\nKit', known).map((row) => [row.ticked, !!row.known])).toEqual([
      [true, false],
      [true, true],
      [true, false],
    ]);
  });

  test('saying which of several is the known one settles the rest', () => {
    const rows = preview('Dave Ross\nDave Hill', [['Dave']], {
      'Dave Hill #1': { who: 'Dave', ticked: true },
    });
    expect(namesOf(ticked(rows))).toEqual(['Dave Ross', 'Dave']);
  });

  test('a longer or turned name changes nobody’s index until told', () => {
    const { text, known } = cases.find((each) => each.known);
    expect(preview(text, known).map(({ doubt, known }) => known ?? doubt)).toEqual([
      'Is this Dave?',
      'Is this John Smith?',
      'Is this James Scott?',
    ]);
    const answers = { 'Dave Smith #1': { who: 'Dave', ticked: true }, 'John Smith Jr #1': { ticked: true } };
    expect(ticked(preview(text, known, answers)).map((row) => rowWording(row))).toEqual([
      'Known · Index 8.4 becomes 22.0',
      'New · Index 30.0',
    ]);
  });
});

test('a name that is there twice is asked about, and told apart if both play', () => {
  const text = textOf('the same name twice');
  expect(unticked(preview(text))).toEqual(['Ben', 'ben']);
  const both = { 'Ben #1': { ticked: true }, 'ben #1': { ticked: true } };
  expect(preview(text, [['Ben']], both)).toMatchObject([
    { known: { name: 'Ben' }, index: 18 },
    { known: null, name: 'ben 2', index: 7 },
  ]);
  expect(namesOf(ticked(preview(text, [], { 'ben #1': { name: 'Ben Ito' } })))).toEqual(['Ben', 'Ben Ito']);
});

test('long names are shortened to fit, and found again next week', () => {
  const text = 'Maria del Carmen Rodriguez\nChristopher Featherstone\nChristopher Fotheringay';
  const names = namesOf(ticked(preview(text)));
  expect(names).toEqual(['Maria Rodriguez', 'Christopher Feather.', 'Christopher Fotheri.']);
  const again = preview(
    text,
    names.map((name) => [name]),
  );
  expect(ticked(again).map(({ known }) => known.name)).toEqual(names);
});

test('a letter lost to an old encoding is pointed out, and correcting it ticks the player', () => {
  const text = 'Name,Index\nJos\ufffd,9';
  expect(preview(text)[0].doubt).toMatch(/CSV UTF-8/);
  const answers = { 'Jos\ufffd #1': { name: 'José', isCorrected: true } };
  expect(preview(text, [], answers)).toMatchObject([{ name: 'José', index: 9, ticked: true }]);
});

test('questions come first', () => {
  const rows = preview('Ana\nBen +1\nCal\nDee (maybe)');
  expect(namesOf(inOrderOfNeed(rows, rows))).toEqual(['Ben', 'Dee', 'Ana', 'Cal']);
});

test('teams of two go out in pairs, and a crowd is no foursome', () => {
  const teams = preview('Name,Team\nAl,1\nBo,1\nCy,2\nDi,2\nEd,3');
  expect(listedFoursomes(teams).map(namesOf)).toEqual([['Al', 'Bo', 'Cy', 'Di'], ['Ed']]);
  const crowded = preview('Name,Flight\nAl,A\nBo,A\nCy,A\nDi,A\nEd,A');
  expect(listedFoursomes(crowded)).toEqual([]);
  expect(crowdedWording(crowded)).toMatch(/under “A”/);
});

test('whole numbers under a plain heading may be indexes or strokes', () => {
  const unclear = (text, { table } = readPlayerList(text)) =>
    table.headings[unclearHandicaps(table, table.roles)];
  expect(unclear(textOf("a league's score sheet"))).toBe('HDCP');
  expect(unclear(textOf('a draw with tees'))).toBeUndefined();
  expect(unclear('Name,HCP\nAna,4.1\nBen,18')).toBeUndefined();
});

test('a role moves to the column that it is given to', () => {
  expect(withRole(['name', 'index', 'unused'], 2, 'index')).toEqual(['name', 'unused', 'index']);
});
