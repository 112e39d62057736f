import fc from 'fast-check';
import { readPlayerList } from '.';
import cases from './testing/pasted-players.json';

const textOf = (form) => cases.find((each) => each.form === form).text;
const names = (list) => list.entries.map(({ name }) => name);

test('money is no index, and a time or a plus one is only offered as one', () => {
  expect(readPlayerList(textOf('numbers that are not indexes')).entries).toEqual([
    { name: 'Dave', index: null },
    { name: 'Ed', index: null },
    { name: 'Fay', index: null, offered: 8.3 },
    { name: 'Bob', index: null, offered: -1 },
    { name: 'AG901', index: null },
  ]);
});

test('two names on a line are both kept, and their number is only offered', () => {
  expect(readPlayerList(textOf('two names on a line')).entries).toEqual([
    { name: 'Jay', index: null },
    { name: 'Ken', index: null, offered: 6 },
  ]);
});

test.each([
  ['a minus sign', 'Ben -2.1', -2.1],

  ['a decimal comma among commas', 'Name,HCP\nBen,4,1\nAna,18', 4.1],
  ['a number with a remark', 'Ben 9 holes only', 9],
])('%s is asked about', (_, text, offered) => {
  expect(readPlayerList(text).entries[0]).toMatchObject({ name: 'Ben', index: null, offered });
});

test('surnames first are three players, or six when told', () => {
  const list = readPlayerList(textOf('surname first'));
  expect([list.surnamesFirst, ...names(list)]).toEqual([true, 'John Smith', 'ADA OKAFOR', 'Piet de Wit']);
  expect(readPlayerList(textOf('surname first'), { surnamesFirst: false }).entries).toHaveLength(6);
  expect(readPlayerList('Ana\nBen\nSmith, John').surnamesFirst).toBe(false);
  expect(readPlayerList('Ana, Ben, Cal').surnamesFirst).toBeUndefined();
});

test('a draw gives foursomes, tees and strokes', () => {
  expect(readPlayerList(textOf('a draw with tees')).entries).toMatchObject([
    { name: 'Ana Lee', index: null, courseHandicap: 9, tees: 'Red', foursome: 'Foursome 1' },
    { name: 'Ben Cho', index: null, courseHandicap: 20, tees: 'White', foursome: 'Foursome 1' },
    { name: 'Cal Fox', index: null, courseHandicap: -1, tees: 'White', foursome: 'Foursome 2' },
  ]);
});

test.each([
  ['labels', '8:30 Ana, Ben\n8:40 Cal, Dee'],
  ['headings', 'Group 1 - 8:30\nAna\nBen\n\nGroup 2 - 8:40\nCal\nDee'],
  ['merged cells', 'Time\tName\n8:30\tAna\n\tBen\n8:40\tCal\n\tDee'],
  ['one time from two tees', 'Time,Tee,Name\n8:30,1,Ana\n8:30,1,Ben\n8:30,10,Cal\n8:30,10,Dee'],
  ['rows', 'Player 1,Player 2,Player 3\nAna,Ben,\nCal,Dee,'],
  ['columns', 'Group 1\tGroup 2\nAna\tCal\nBen\tDee'],
])('foursomes are read from %s', (_, text) => {
  const [ana, ben, cal, dee] = readPlayerList(text).entries.map(({ foursome }) => foursome);
  expect([ana, cal]).toEqual([ben, dee]);
  expect(ana).not.toBe(cal);
});

test('a sheet is read by the columns that the organiser chooses', () => {
  const text = textOf("a league's score sheet");
  const { entries, table, skipped } = readPlayerList(text);
  expect(entries).toMatchObject([
    { name: 'Ana Lee', index: 6 },
    { name: 'Ben Cho', index: 11 },
  ]);
  expect(skipped).toEqual(['Pars 4 4 3 5 4 4 3 5 4 36']);
  const roles = table.roles.map((role) => (role === 'index' ? 'strokes' : role));
  expect(readPlayerList(text, { roles }).entries[1]).toMatchObject({ index: null, courseHandicap: 11 });
});

test.each([
  ['lines', 'Ana\n'.repeat(20_000)],
  ['names', 'Ana, Ben, Cal\n'.repeat(400)],
  ['one line', 'a'.repeat(6000)],
])('too much text is refused: %s', (_, text) => {
  expect(readPlayerList(text)).toMatchObject({
    entries: [],
    problem: expect.stringMatching(/too much text/),
  });
});

test('any text gives named players with indexes in range', () => {
  const bits = ['Ana', 'Name', 'HCP', 'in', '4.1', '99', '1.', '✅', '[1/7, 18:02] ', ...'+-,;\t\n "(:|@'];
  const text = fc
    .array(fc.constantFrom(...bits), { maxLength: 30, size: 'max' })
    .map((parts) => parts.join(''));
  const isSound = ({ name, index }) => name !== '' && index >= -10 && index <= 54;
  fc.assert(
    fc.property(text, (pasted) => readPlayerList(pasted).entries.every(isSound)),
    { seed: 1, numRuns: 3000 },
  );
});
