import { distinctName, foldText, inNameOrder, matchesSearch } from './names';

test.each([
  ["St. Andrew's", 'st andrews'],
  ['SØREN Weiß-Łukasz', 'soren weiss lukasz'],
  ['  José  Núñez ', 'jose nunez'],
  ['İzmir', 'izmir'],
  ['川奈ゴルフ', '川奈ゴルフ'],
  ['Москва!', 'москва'],
])('folds %s', (text, folded) => expect(foldText(text)).toBe(folded));

test('a search needs each of its words in some field', () => {
  const finds = (query) => matchesSearch(query, 'St Andrews Old Course', 'Fife');
  expect(["st. andrew's", 'standrews', 'fife old', ''].map(finds)).toEqual([true, true, true, true]);
  expect(['new course', 'coursefife'].map(finds)).toEqual([false, false]);
});

test('names are ordered whatever their case, accents and numbers', () => {
  const names = ['Ana', 'Ana Lee', 'ben', 'Émile', 'Eve', 'Guest 2', 'Guest 10', 'Øyvind', 'Zoe'];
  expect(inNameOrder([...names].reverse().map((name) => ({ name }))).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['Christopher Anderson', 'christopher Baker', 'C. Anderson'],
  ['Christopher Anderson', 'Wolfgang Baker', 'Christopher Anderson'],
  ['Christopher', 'Christopher Baker', 'Christopher'],
  ['Ben Anderson', 'Ben Baker', 'Ben Anderson'],
])('%s, playing with %s, is shown as %s', (name, other, shown) => {
  expect(distinctName(name, [other])).toBe(shown);
});
