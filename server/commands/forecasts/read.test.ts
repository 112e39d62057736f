import { readForecasts } from './read';

const courses = [
  { id: '5f0c7a52-0000-4000-8000-00000000000a', name: 'Alder Creek', town: 'Eastwick' },
  { id: '5f0c7a52-0000-4000-8000-00000000000b', name: 'The Links', town: 'Northby' },
  { id: '5f0c7a52-0000-4000-8000-00000000000c', name: 'The Links', town: 'Sørby' },
];
const [alder, , sorby] = courses;
const HEADINGS = 'course,time,temperature,rain chance,symbol';
const clean = {
  course_id: alder.id,
  time: '2027-05-22T14:00:00.000Z',
  temp_c: 18.5,
  precip_prob: 0.3,
  symbol: 'partly-cloudy',
};

const read = (text, options = {}) => readForecasts(text, courses, options);
const usual = {
  course: 'Alder Creek',
  time: '2027-05-22T14:00Z',
  temp: '18.5',
  rain: '30%',
  symbol: 'partly-cloudy',
};
const file = (...rows) =>
  [HEADINGS, ...rows.map((row) => Object.values({ ...usual, ...row }).map((cell) => `"${cell}"`))].join('\n');

test.each([
  ['commas', `${HEADINGS}\nAlder Creek,2027-05-22T14:00:00Z,18.5,0.3,partly-cloudy\n`],
  [
    'semicolons, decimal commas, a title and empty rows',
    'sep=;\r\nWeather, week 21;;;;\r\n;;;;\r\nCOURSE;Time;Temperature (°C);Rain chance;Symbol\r\n\r\n' +
      ' alder creek ;22.05.2027 14:00 UTC;18,5;0,3;Partly Cloudy\r\n;;;;\r\n',
  ],
  [
    'tabs, with other columns in another order',
    'Symbol\tNote\tRain %\tTemp\tDate\tTime (UTC)\tCourse\npartly_cloudy\tx\t30\t18.5 °C\t5/22/27\t2:00 PM\tAlder Creek',
  ],
  [
    'the record’s own names',
    `courseId,time,tempC,precipProb,symbol\n${alder.id},2027-05-22 15:00+01,18.5,.3,partly-cloudy`,
  ],
  ['Fahrenheit', file({ temp: '65.3°F' })],
  ['a row of units', `${HEADINGS}\n,UTC,°F,%,\nAlder Creek,2027-05-22 14:00,65.3,30,partly-cloudy`],
  ['a row given twice', file({}, {})],
])('reads a file with %s', (_kind, text) => {
  expect(read(text)).toEqual([clean]);
});

test.each([
  '2027-05-22 15:00',
  '2027/5/22 15:00:00',
  '22/05/2027 15.00',
  '05/22/2027 3:00:00 pm',
  '22-May-27 3pm',
  '46529,625',
  '46529 15:00',
  '46529 0.625',
  'Saturday, 22nd May 2027 at 15:00',
  'May 22, 2027, 3:00 PM',
  '2027-05-22T08:00:00.000-0600',
])('reads the time %s', (time) => {
  expect(read(file({ time }), { zone: 'Europe/London' })).toEqual([clean]);
});

test('a date that could be two is settled by an option or by the file’s other dates', () => {
  const time = '01/06/2027 12:00 am UTC';
  expect(() => read(file({ time }))).toThrow('Line 2: “01/06/2027” could be 2027-06-01 or 2027-01-06');
  expect(read(file({ time }), { dates: 'mdy' })[0].time).toBe('2027-01-06T00:00:00.000Z');
  expect(read(file({ time }, { time: '31/05/2027 08:00Z' }))[0].time).toBe('2027-06-01T00:00:00.000Z');
});

test('a bare rain chance of 1 is settled by an option or by the file’s other values', () => {
  const other = (rain) => ({ rain, time: '2027-05-23T14:00Z' });
  const first = (text, options) => read(text, options)[0].precip_prob;
  expect(() => read(file({ rain: 1 }))).toThrow('Line 2: a rain chance of “1” could be 1% or 100%');
  expect(first(file({ rain: 1 }), { rain: 'percent' })).toBe(0.01);
  expect(first(file({ rain: 1 }, other(0.4)))).toBe(1);
  expect(first(file({ rain: 1 }, other(40)))).toBe(0.01);
  expect(() => read(file({ rain: 0.5 }, other(40)))).toThrow('could be 0.5% or 50%');
  expect(first(file({ rain: '' }))).toBeNull();
});

test('courses of one name are told apart by their town', () => {
  expect(() => read(file({ course: 'The Links' }))).toThrow(/Line 2: say which.*Northby.*Sørby/);
  expect(read(file({ course: 'The Links (Sorby)' }))[0].course_id).toBe(sorby.id);
  expect(read(`${HEADINGS},town\nThe Links,2027-05-22T14:00Z,−2,0,sun,Sørby`)).toMatchObject([
    { course_id: sorby.id, temp_c: -2, precip_prob: 0 },
  ]);
});

test.each([
  [file({ time: '2027-05-22 14:00' }), 'Line 2: “2027-05-22 14:00” names no time zone'],
  [file({ time: '2027-02-30T14:00Z' }), 'Line 2: “2027-02-30T14:00Z” is not a date and time'],
  [file({ time: '2027-05-22' }), 'is not a date and time'],
  [file({ time: '22/05/27 8:00Z' }, { time: '05/23/27 8:00Z' }), 'in another order than other lines'],
  [file({ course: 'Alder\nCreek' }, { course: 'Nowhere' }), 'Line 4: there is no course “Nowhere”'],
  [file({ temp: '' }), 'Line 2: the temperature is missing'],
  [file({ temp: 72 }), 'Mark Fahrenheit with °F'],
  [file({ rain: '130%' }), 'Line 2: “130%” is not a rain chance'],
  [file({ symbol: 'frogs' }), 'Line 2: “frogs” is not a symbol'],
  [file({}, { temp: 3 }), 'Line 3: line 2 gives other weather'],
  [`${HEADINGS}\nAlder Creek,2027-05-22T14:00Z,18,5,30%,sun`, 'Line 2: it has more cells than headings'],
  [`${HEADINGS}\n\n"Alder Creek,2027`, 'Line 3: a quotation mark is not closed'],
  ['Title\ncourse,time,temperature,symbol', 'Line 2: there is no “rain chance” column'],
  [HEADINGS, 'there are no forecasts below the headings'],
  ['', 'The file needs a row of headings'],
])('names what is wrong with %j', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test.each(['2027-10-31 01:30', '2027-03-28 01:30'])('refuses %s, when the clocks change', (time) => {
  expect(() => read(file({ time }), { zone: 'Europe/London' })).toThrow('the clocks change');
});
