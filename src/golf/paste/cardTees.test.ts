import { readTees } from './cardTees';

const shown = (text) =>
  readTees(text).map(({ name, isWomens, whole, front, back }) =>
    [
      name + (isWomens ? ' W' : ''),
      ...[whole, front, back].map((part) => (part ? `${part.rating}/${part.slope}` : '-')),
    ]
      .join(' ')
      .replace(/ - -$/, ''),
  );

test.each([
  ['White 70.6/128', ['White 70.6/128']],
  [
    'Heron Park, par 72\nHole 1 2 3\nBlue 72.1/131 410 385 160\nWhite 70.6 / 128 390 360 145',
    ['Blue 72.1/131', 'White 70.6/128'],
  ],
  ['Black/Blue 71.9/134 Gold (68/115) Red 66,4/99', ['Black/Blue 71.9/134', 'Gold 68/115', 'Red 66.4/99']],
  ['White\t390\t360\t145\t3120\t70.6/128', ['White 70.6/128']],
  ['White M: 70.6/128 W: 76.1/135\nRed L 71.0/122', ['White 70.6/128', 'White W 76.1/135', 'Red W 71/122']],
  ['Yellow tees: Par 71, Course Rating 69.8, Slope Rating 124', ['Yellow 69.8/124']],
  ['Gelb CR 71,3 Par 72 Slope 130', ['Gelb 71.3/130']],
  ['Blue 131/72.1\nWhite Slope 128 Rating 70.6', ['Blue 72.1/131', 'White 70.6/128']],
  ['Tee\tRating\tPar\tSlope\nWhite\t70.6\t72\t128', ['White 70.6/128']],
  [
    'Tee,Yards,Par,Rating,Slope\nWhite,6245,72,70.6,128\nRed,5100,73,71.0,122',
    ['White 70.6/128', 'Red 71/122'],
  ],
  ['White 70.6/128 Front 35.1/126 Back 35.5/130', ['White 70.6/128 35.1/126 35.5/130']],
  ['White\n70.6/128\nBack 9: 35.5/130', ['White 70.6/128 - 35.5/130']],
  ['Back 73.0/135\nMiddle 70.6/128\nFront 68.0/115', ['Back 73/135', 'Middle 70.6/128', 'Front 68/115']],
  [
    'Tee Name\tGender\tPar\tCourse Rating\tBogey Rating\tSlope Rating\tFront (9)\tBack (9)\n' +
      'Blue\tM\t72\t71.8\t96.5\t131\t35.9 / 132\t35.9 / 130\nRed\tF\t73\t71.0\t100.2\t122\t35.2 / 120\t35.8 / 124',
    ['Blue 71.8/131 35.9/132 35.9/130', 'Red W 71/122 35.2/120 35.8/124'],
  ],
  [
    'Men\nWhite 70.6/128\nLadies\nWhite 76.1/135\nRed 71.0/122',
    ['White 70.6/128', 'White W 76.1/135', 'Red W 71/122'],
  ],
  ['Par 36/37 72/74\nGreen fee 35.50, buggy 60\nTel 01334 466666\nPrinted 12/05/2027', []],
])('%j', (text, tees) => expect(shown(text)).toEqual(tees));
