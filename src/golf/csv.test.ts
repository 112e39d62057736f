import { csvText, fileName } from './csv';

test('text that looks like a formula stays text, and numbers stay numbers', () => {
  expect(csvText([['=1+1', '@Al', '+2.2', -3, null, 'Smith, "Jo"', 'Zoë']])).toBe(
    '\ufeff"\'=1+1","\'@Al","\'+2.2",-3,,"Smith, ""Jo""",Zoë\r\n',
  );
});

test.each([
  ['Week 3: ../“Zoë’s” cup?', 'Week 3 Zoë s cup.csv'],
  ['⛳', 'Golf.csv'],
])('%s is saved as %s', (title, name) => expect(fileName(title, 'csv')).toBe(name));
