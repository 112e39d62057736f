import { randomUUID } from 'node:crypto';
import { applyCommand, parseCommand } from '@/contract/commands';
import cases from '@/golf/paste/testing/pasted-players.json';
import { resultsCsv } from '@/golf/resultsCsv';
import { previewRows } from '../paste/preview';
import { holesProblem, likelyNine, parWarning, pastRound, roundWith } from './pastRound';
import { daysIn, holeColumns, parsOn, pickedUpOn, readScoreSheet, strokesOn } from './scoreSheet';
import { dayIn } from './sheetDay';

const actor = { id: randomUUID(), displayName: 'Pete', handicapIndex: null, createdAt: '' };
const group = {
  id: randomUUID(),
  name: 'League',
  adminIds: [actor.id],
  memberIds: [actor.id],
  seasonYear: 2027,
  players: [],
  claims: [],
};
const courseId = randomUUID();
const course = {
  ...{ id: courseId, name: 'Heron Park', town: 'Eastwick', lat: null, lon: null, createdBy: actor.id },
  holes: 18 as const,
  par: [4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 4, 5, 4],
  strokeIndex: [7, 3, 17, 11, 1, 9, 15, 13, 5, 8, 18, 12, 2, 6, 16, 10, 14, 4],
  tees: [{ id: randomUUID(), courseId, name: 'White', rating: 70.6, slope: 128 }],
};
const LEAGUE = cases.find(({ form }) => form === "a league's score sheet").text;
const ANA = [5, 5, 4, 6, 4, 5, 3, 6, 5];
const BEN = [6, 5, 4, 7, 5, 6, 4, 6, 5];
const FRONT = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const BACK = FRONT.map((hole) => hole + 9);

function read(text, day?) {
  const { table, entries } = readScoreSheet(text, {}, day);
  const columns = holeColumns(table, table.roles, entries);
  const players = previewRows(entries, []).map((row) => ({
    ...row,
    strokes: strokesOn(columns, row.cells),
    pickedUp: pickedUpOn(table, row.cells),
  }));
  return { table, players, holes: columns.map(({ hole }) => hole), pars: parsOn(table, columns) };
}

function saved(text, nine, changes = {}) {
  const details = {
    groupId: group.id,
    name: 'Week 1',
    courseId,
    teeId: course.tees[0].id,
    nine,
    teeTime: '2027-05-12T12:00:00Z',
  };
  const body = { ...pastRound(details, read(text).players, () => false), ...changes };
  return applyCommand(
    { actor, group, course, now: 0, entries: [] },
    parseCommand('createRound', body.id, body),
  ).round;
}

test('a league’s sheet becomes a completed back nine, with its handicaps as strokes', () => {
  expect(read(LEAGUE).holes).toEqual(BACK);
  expect(saved(LEAGUE, 'back')).toMatchObject({
    state: 'completed',
    result: {
      rows: [
        { gross: 43, net: 37, rank: 1 },
        { gross: 48, net: 37, rank: 1 },
      ],
    },
  });
});

test.each([
  [
    'a title and the card’s own rows',
    `Week 3\n\nHole,${FRONT},Out\nYards,350,410,160,500,380,360,150,520,400,3230\nPar,4,4,3,5,4,4,3,5,4,36\nS.I.,4,2,9,6,1,5,8,7,3,\nAna,${ANA},43\nBen,${BEN},48\nAverage,5.5,5,4,6.5,4.5,5.5,3.5,6,5,45.5`,
  ],
  [
    'holes headed in words',
    `Name;${FRONT.map((hole) => `Hole ${hole}`).join(';')};Gross;Net\nAna;${ANA.join(';')};43;37\nBen;${BEN.join(';')};48;37`,
  ],
  ['net holes beside gross ones', `Player,${FRONT},${FRONT}\nAna,${ANA},${BEN}\nBen,${BEN},${ANA}`],
  [
    'eighteen columns with one nine filled',
    `Player,${FRONT},Out,${BACK},In\nAna,${ANA},43,,,,,,,,,,0\nBen,${BEN},48,,,,,,,,,,0`,
  ],
  ['spaces', `Player ${FRONT.join(' ')} Total\nAna   ${ANA.join('  ')} 43\nBen ${BEN.join(' ')} 48`],
  ['no headings', `Ana\t${ANA.join('\t')}\t43\nBen\t${BEN.join('\t')}\t48`],
  [
    'the columns from right to left',
    `${FRONT.toReversed()},Player\n${ANA.toReversed()},Ana\n${BEN.toReversed()},Ben`,
  ],
])('%s', (_, text) => {
  const { holes, players } = read(text);
  expect(holes).toEqual(FRONT);
  expect(players).toMatchObject([
    { name: 'Ana', strokes: ANA, index: null, ticked: true, warning: undefined },
    { name: 'Ben', strokes: BEN, index: null, ticked: true, warning: undefined },
  ]);
});

test('what is wrong with a card is pointed out', () => {
  const rows = [
    `Ana,${ANA},43,${BEN},48,91`,
    `Ben,${ANA},43,${BEN},48,90`,
    `Cal,${ANA},43,${BEN},47,91`,
    `Dee,x,${ANA.slice(1)},38,${BEN},48,86`,
    `Eli,55,${ANA.slice(1)},93,${BEN},48,141`,
    'Fay,,',
  ];
  const { players } = read([`Player,${FRONT},Out,${BACK},In,Total`, ...rows].join('\n'));
  expect(players.map(({ ticked, doubt, warning }) => [ticked, doubt ?? warning])).toEqual([
    [true, undefined],
    [true, 'The holes add up to 91, but “Total” says 90. The holes count'],
    [true, 'The holes add up to 48, but “In” says 47. The holes count'],
    [true, 'No score on hole 1: counted as net double bogey'],
    [false, 'Hole 1 has “55”, and a score is from 1 to 15'],
    [false, 'Has no scores'],
  ]);
});

test('a sheet of several weeks is read a week at a time', () => {
  const text = `Date,Player,${FRONT}\n2027-05-05,Ana,${ANA}\n,Ben,${BEN}\n2027-05-12,Ana,${BEN}`;
  const { table, players } = read(text);
  expect(daysIn(table, table.roles)).toEqual(['2027-05-05', '2027-05-12']);
  expect(players).toMatchObject([{ name: 'Ana', strokes: ANA }, { name: 'Ben' }]);
  expect(read(text, '2027-05-12').players).toMatchObject([{ name: 'Ana', strokes: BEN, ticked: true }]);
});

test('the par row tells the nine, and a wrong course', () => {
  const { holes, pars } = read(`Player,${FRONT}\nPar,${course.par.slice(9)}\nAna,${ANA}`);
  expect(likelyNine(holes, course, pars)).toBe('back');
  expect(parWarning(course, 'back', pars)).toBeUndefined();
  expect(parWarning(course, 'front', pars)).toMatch(/not Heron Park’s on holes 2–4, 6 and 7/);
  expect(holesProblem(FRONT.slice(1), course)).toMatch(/has holes 2–9/);
  expect(holesProblem([...FRONT, ...BACK], { ...course, holes: 9 })).toMatch(/Heron Park has 9/);
});

test('the app’s own CSV reads back to the same cards and nets, and is known for the same round', () => {
  const text = `Player,Index,${FRONT},${BACK},Picked up on\n=1+1,+2.2,${ANA},${BEN},3 12\n"Zoë ""Z"" Lee",31.4,,${BEN.slice(1)},${ANA},`;
  const round = saved(text, null, { allowancePct: 85 });
  const csv = resultsCsv(round, round.result.scores);
  const again = saved(csv, null);
  expect(again.id).toBe(round.id);
  expect(Object.values(round.result.scores.pickedUp)).toEqual([[3, 12]]);
  expect(resultsCsv(again, again.result.scores)).toBe(csv);
  expect(roundWith(read(csv).players, [saved(LEAGUE, 'back'), round])).toBe(round);
  expect(roundWith(read(csv).players, [{ ...round, void: true }])).toBeUndefined();
});

test.each([
  '2027-05-13',
  'Week 3, Thu 13th May 2027',
  'May 13, 2027',
  '13/05/27',
  '5/13/2027',
  '13-May-27',
  '46520',
])('%s is 13 May', (text) => {
  expect(dayIn(text)).toEqual(new Date(2027, 4, 13, 12));
});

test.each(['4/5/2027', '13 May 18:00', 'Week 3', '2027-02-30'])('%s is not guessed at', (text) => {
  expect(dayIn(text)).toBeUndefined();
});
