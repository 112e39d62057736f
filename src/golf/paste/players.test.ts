import fc from 'fast-check';
import { matchPlayers, readPlayerList } from '.';
import cases from './testing/pasted-players.json';

const read = (text) => readPlayerList(text).players.map(({ name, index }) => [name, index]);
const messages = (text) => readPlayerList(text).problems.map(({ message }) => message);

const ANA_BEN = [
  ['Ana', 4.1],
  ['Ben', 18],
];
const NAMES = [
  ['Ana', null],
  ['Ben', null],
];
const FULL = [
  ['John Smith', 12.4],
  ['Mary Jones', 8],
];

describe('readPlayerList', () => {
  test.each(cases.filter((c) => c.players))('$form', ({ text, players }) => {
    expect(read(text)).toEqual(players);
    expect(messages(text)).toEqual([]);
  });

  test.each([
    [
      'a chat list with a title, emoji and ticks',
      '*Heron Park* ⛳\nSat 9 May, 8:30am\n\n1. Ana 4.1 ✅\n2. Ben 18 👍🏽\n3.\n4.',
      ANA_BEN,
    ],
    ['a question above the list', "Who's in for Saturday?\n- Ana\n- Ben", NAMES],
    ['a numbered title', 'Saturday League 12\nAna 4.1\nBen 18', ANA_BEN],
    ['keycap numbers', '1️⃣ Ana\n2️⃣ Ben', NAMES],
    ['ticks for bullets', '✅ Ana\n☑️ Ben', NAMES],
    ['check boxes', '- [x] Ana\n- [ ] Ben', NAMES],
    ['bare list numbers', '1 Ana\n2 Ben', NAMES],
    ['list numbers with no space', '1.Ana\n2.Ben', NAMES],
    ['invisible marks', '\ufeff1.\u2060 \u2060Ana\u00a04.1\r2.\u2060 \u200eBen 18', ANA_BEN],
    ['copied chat replies', "[06/01/2027, 10:15] Ana: I'm in\n06/01/2027, 10:16 - Ben: 👍", NAMES],
    ['labelled groups', 'Group 1: Ana 4.1\n8:40 Ben 18', ANA_BEN],
    ['an "and"', 'Ana and Ben', NAMES],
    ['a typed row with indexes', 'Ana 4,1, Ben (18)', ANA_BEN],
    ['indexes between commas', 'Ana, 4.1, Ben, 18', ANA_BEN],
    ['decimal commas on every line', 'Ana 4,1\nBen 18,0', ANA_BEN],
    ['handicap words', 'Ana (HCP: 4.1)\nBen 18 hcp', ANA_BEN],
    ['a handicap word after a comma', 'Ana, hcp 4.1\nBen handicap 18', ANA_BEN],
    ['remarks', 'Ana 4.1 - paid\nBen (guest) 18', ANA_BEN],
    ['a dash with no spaces', 'Ana-4.1\nBen–18', ANA_BEN],
    ['the index first', '4.1 Ana\n18 Ben', ANA_BEN],
    [
      'scratch, plus and none',
      'Ana scr\nBen plus 2\nCal n/a',
      [
        ['Ana', 0],
        ['Ben', -2],
        ['Cal', null],
      ],
    ],
    ['a header parted by spaces', 'Name    Handicap\nAna     4.1\nBen     18', ANA_BEN],
    ['addresses from an e-mail', 'Ana <ana@example.com>, Ben <ben@example.com>', NAMES],
    ['a column of flights', 'A\tAna\t4.1\nB\tBen\t18', ANA_BEN],
    [
      'indexes that happen to count up',
      'Name,Index\nAna,1\nBen,2',
      [
        ['Ana', 1],
        ['Ben', 2],
      ],
    ],
    [
      'names like months and titles',
      '1 Mark\n2 May\n3 Jo Page',
      [
        ['Mark', null],
        ['May', null],
        ['Jo Page', null],
      ],
    ],
    [
      'numbered stand-ins',
      'Guest 1 12.4\nPlayer 2',
      [
        ['Guest 1', 12.4],
        ['Player 2', null],
      ],
    ],
    ['full stops between names', 'Ana. Ben.', NAMES],
    ['full stops after indexes', 'Ana 4.1. Ben hcp. 18', ANA_BEN],
    ['a full stop after each line', 'Ana.\nBen.', NAMES],
    [
      'full stops beside short forms',
      'Dr. Ana Lee. J. R. St. Clair. Cal B.',
      [
        ['Dr. Ana Lee', null],
        ['J. R. St. Clair', null],
        ['Cal B.', null],
      ],
    ],
    ['a numbered list on one line', '1. Ana 2. Ben', NAMES],
    ['a numbered list with indexes on one line', '1) Ana 4.1 2) Ben 18', ANA_BEN],
    ['bullets on one line', '• Ana 4.1 • Ben 18', ANA_BEN],
    ['ticks on one line', 'Ana ✅ Paid ✅ Ben ✅', NAMES],
    ['trailing dots', 'Ana... Ben...', NAMES],
    ['a lone column', 'Name\nAna\nBen', NAMES],
    ['cells with no header', 'Ana\t4.1\nBen\t18', ANA_BEN],
    ['commas with no header', 'Ana,4.1\nBen,18', ANA_BEN],
    ['semicolons with no header', 'Ana;4,1\nBen;18', ANA_BEN],
    [
      'row numbers and extra columns with no header',
      '1\tAna\tana@example.com\t4.1\tWhite\n2\tBen\tben@example.com\t18\tRed',
      ANA_BEN,
    ],
    ['names and addresses', 'Ana\tana@example.com\nBen\tben@example.com', NAMES],
    [
      'extra columns',
      '#,Tee,Player,Course Handicap,Handicap Index,Phone\n1,Red,Ana,6,4.1,555 0101\n2,Red,Ben,21,18,',
      ANA_BEN,
    ],
    ['an Index column that numbers the rows', 'index,name,hcp\n0,Ana,4.1\n1,Ben,18', ANA_BEN],
    ['a markdown table', '| Name | HCP |\n|:--|--:|\n| **Ana** | 4.1 |\n| Ben | 18 |', ANA_BEN],
    ['two lists side by side', 'Name\tHCP\tName\tHCP\nAna\t4.1\tBen\t18', ANA_BEN],
    ['a tee sheet', 'Time\tPlayer 1\tPlayer 2\n8:30\tAna\tBen', NAMES],
    ['a repeated header and a total', 'Name,HCP\nAna,4.1\nName,HCP\nBen,18\nAverage,11.05', ANA_BEN],
    ['a note of two lines', 'Name,HCP,Notes\nAna,4.1,"late\nstart"\nBen,18,', ANA_BEN],
    ['first and last name columns', 'Last name\tFirst name\tHI\nSmith\tJohn\t12.4\nJones\tMary\t8', FULL],
    ['first and last names with no header', 'John\tSmith\t12.4\nMary\tJones\t8', FULL],
    ['"Last, First" cells', 'Smith, John\t12.4\nJones, Mary\t8', FULL],
    ['quoted "Last, First" cells', 'Name,Index\n"Smith, John",12.4\n"Jones, Mary",8', FULL],
    ['"Last, First" lines with indexes', 'Smith, John 12.4\nJones, Mary 8', FULL],
    [
      'names of every kind',
      "Seán O'Neil\nMary-Jo St. Clair\nDavis Love, Jr.\n田中 太郎\nKim In\nTom Cup 12.4",
      [
        ["Seán O'Neil", null],
        ['Mary-Jo St. Clair', null],
        ['Davis Love Jr.', null],
        ['田中 太郎', null],
        ['Kim In', null],
        ['Tom Cup', 12.4],
      ],
    ],
    [
      'a nickname in quotation marks',
      'Name,HCP\n"Big" Al,4.1\nBen,18',
      [
        ['"Big" Al', 4.1],
        ['Ben', 18],
      ],
    ],
  ])('%s', (_, text, players) => {
    expect(messages(text)).toEqual([]);
    expect(read(text)).toEqual(players);
  });

  test.each([
    ['an index out of range', 'Ana 4.1\nBen 180', /^Line 2: Ben .*\+10\.0 to 54\.0/, ['Ana']],
    ['the same name twice', 'Ben 18\nben 7', /^Line 2: Ben is also on line 1.*apart/, ['Ben', 'ben']],
    ['a minus sign', 'Ana 4.1\nBen -2.1', /^Line 2: .*\+2\.1/, ['Ana']],
    ['a plus one', 'Ana\nBen +1', /^Line 2: .*guest or a plus handicap/, ['Ana']],
    ['a cross', '1. Ana\n2. Ben ❌', /^Line 2: .*may not be playing/, ['Ana']],
    ['a maybe', 'Ana\nBen (maybe)', /^Line 2: .*may not be playing/, ['Ana']],
    [
      'reserves',
      '1. Ana\n2. Cal\nReserves:\n1. Ben',
      /^Line 4: “Ben” is listed under “Reserves”/,
      ['Ana', 'Cal'],
    ],
    ['a sentence', 'Ana\nSee you there!', /^Line 2: .*does not read as a player/, ['Ana']],
    ['two numbers', 'Ana\nBen 18 21', /^Line 2: .*does not read as a player/, ['Ana']],
    ['surnames or pairs', 'Smith, John\nJones, Mary', /^Line 1: .*one player or two/, []],
    ['two columns of words', 'John\tSmith\nMary\tJones', /^Line 1: .*one player or two/, []],
    ['names with only spaces between', 'Ana Ben Cal Dee', /^Line 1: .*one player or several/, []],
    ['one full stop between two words', 'Ana. Ben', /^Line 1: .*one player or two/, []],
    ['a choice of two', 'Ana\nBen or Cal', /^Line 2: .*does not read as a player/, ['Ana']],
    ['a count of places', 'Ana\nBen x2', /^Line 2: .*does not read as a player/, ['Ana']],
    ['a number before the name', '18 Ben\n7 Ana', /^Line 1: Is 18 an index/, []],
    ['a possible title', 'Heron Park\n\nAna\nBen', /^Line 1: Is “Heron Park” a title/, ['Ana', 'Ben']],
    ['a decimal comma among commas', 'Name,HCP\nAna,4,1\nBen,18', /^Line 2: .*decimal comma/, ['Ben']],
    ['two columns of numbers', 'Ana\t4.1\t6\nBen\t18\t21', /^Line 1: .*which column/, []],
    [
      'numbers under an unknown heading',
      'Name\tPlays\nAna\t4.1',
      /^Line 1: .*“Plays” were not read/,
      ['Ana'],
    ],
    ['an index with no name', 'Name\tHCP\n\t4.1\nBen\t18', /^Line 2: .*no name/, ['Ben']],
    ['a date in the index column', 'Name;HCP\nAna;04. Jan\nBen;18', /^Line 2: Ana has “04. Jan”/, ['Ben']],
    ['a header alone', 'Name,HCP', /^Line 1: .*no players follow/, []],
    ['a reply of no', 'Name,Playing?\nAna,Yes\nBen,No', /^Line 3: .*marked “No”/, ['Ana']],
    ['an index on a line of its own', 'Ana\n12', /^Line 2: “12” has no name/, ['Ana']],
    ['too much text', 'Ana\n'.repeat(20_000), /too much text/, []],
  ])('says what is wrong with %s', (_, text, message, kept) => {
    expect(messages(text)[0]).toMatch(message);
    expect(read(text).map(([name]) => name)).toEqual(kept);
  });

  test('lists the titles that it passed over, and counts lines as they were pasted', () => {
    expect(readPlayerList('Spring outing\r\n\r\nName\tHCP\r\nAna\t4.1')).toEqual({
      players: [{ name: 'Ana', index: 4.1, line: 4 }],
      problems: [],
      skipped: [{ line: 1, text: 'Spring outing' }],
    });
  });

  test('any text gives named players with indexes in range', () => {
    const bits = [
      'Ana',
      'Name',
      'HCP',
      '4.1',
      '99',
      '+',
      '-',
      ',',
      ';',
      '\t',
      '\n',
      ' ',
      '"',
      '(',
      ':',
      '✅',
      '1.',
    ];
    const text = fc
      .array(fc.constantFrom(...bits), { maxLength: 30, size: 'max' })
      .map((parts) => parts.join(''));
    const isSound = ({ name, index }) => /\p{L}/u.test(name) && index >= -10 && index <= 54;
    fc.assert(
      fc.property(text, (pasted) => readPlayerList(pasted).players.every(isSound)),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('matchPlayers', () => {
  const known = ['José Núñez', 'Ana Lee', 'Ben Ray', 'Ben Ito', 'Cal'].map((name) => ({ name }));
  const match = (text) => matchPlayers(readPlayerList(text), known, 20);
  const found = (text) => match(text).players.map((player) => (player.unclear ? '?' : player.known?.name));

  test('ignores case, accents and word order, and takes a unique first name or an initial', () => {
    expect(found('NUNEZ jose\nana\nBen R.\nCal Fox\nDee')).toEqual([
      'José Núñez',
      'Ana Lee',
      'Ben Ray',
      'Cal',
      undefined,
    ]);
  });

  test('another surname is another person', () => {
    expect(found('Ana Moss')).toEqual([undefined]);
    expect(found('Ana Lee\nAna')).toEqual(['Ana Lee', undefined]);
  });

  test('asks which Ben', () => {
    expect(found('Cal\nBen')).toEqual(['Cal', '?']);
    expect(match('Cal\nBen').problems[0].message).toMatch(/^Line 2: Ben could be Ben Ray or Ben Ito/);
  });

  test('asks to shorten a long name only if it is new', () => {
    expect(found('Dee Maria Lee-Fernandez\nCal Montgomery-Featherstone')).toEqual(['?', 'Cal']);
    expect(match('Dee Maria Lee-Fernandez').problems[0].message).toMatch(/^Line 1: Shorten .* 20 characters/);
  });

  test('never matches one player twice', () => {
    expect(found('Cal Fox\nCal Orr')).toEqual(['?', '?']);
    expect(found('Cal\ncal')).toEqual(['?', '?']);
    expect(match('Cal\ncal').problems).toHaveLength(1);
  });
});
