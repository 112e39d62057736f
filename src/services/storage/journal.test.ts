import { journalled } from './journal';

function browser() {
  const saved = new Map();
  const state = { stalled: false, journalFull: false };
  const write = (change) => (state.stalled ? new Promise(() => {}) : Promise.resolve(void change()));
  global.localStorage = Object.create({
    getItem: (key) => localStorage[key] ?? null,
    removeItem: (key) => delete localStorage[key],
    setItem(key, value) {
      if (state.journalFull) throw new Error('Full');
      localStorage[key] = value;
    },
  });
  const indexed = {
    get: async (key) => saved.get(key) ?? null,
    keys: async () => [...saved.keys()],
    set: (key, value) => write(() => saved.set(key, value)),
    remove: (key) => write(() => saved.delete(key)),
  };
  return { state, store: journalled(indexed, (key) => key !== 'head') };
}

test('writes and removals that never finished are read back', async () => {
  const { state, store } = browser();
  await store.set('draft', '1');
  state.stalled = true;
  void store.remove('draft');
  void store.set('score', '5');
  void store.set('head', '2');
  expect(await store.keys()).toEqual(['score']);
  expect([await store.get('draft'), await store.get('score')]).toEqual([null, '5']);
});

test('a finished write leaves the journal', async () => {
  const { store } = browser();
  await store.set('score', '5');
  await store.remove('draft');
  expect(Object.keys(localStorage)).toEqual([]);
  expect(await store.get('score')).toBe('5');
});

test('a full journal neither stops a write nor hides it', async () => {
  const { state, store } = browser();
  state.stalled = true;
  void store.set('score', '5');
  Object.assign(state, { stalled: false, journalFull: true });
  await store.set('score', '6');
  expect(await store.get('score')).toBe('6');
});
