/** Two sides, each by its number from 0. */
export type Fixture = [number, number];

/** For each side, its opponent in one week. */
type Week = number[];

const FREE = -1;
const TRIES_PER_SIDE = 100;

const oneOf = <Item>(items: Item[], random: () => number): Item => items[Math.floor(random() * items.length)];

/** `home` is free. Whoever `away` was to meet becomes free. */
function book(week: Week, home: number, away: number): void {
  if (week[away] !== FREE) week[week[away]] = FREE;
  [week[home], week[away]] = [away, home];
}

/** Frees `side` in the week `busy`, by trading that week's fixtures with `spare`'s all along the chain that it starts. */
function tradeWeeks(side: number, busy: Week, spare: Week): void {
  for (let at = side, [from, to] = [busy, spare]; at !== FREE; [from, to] = [to, from]) {
    const next = from[at];
    from[at] = to[at];
    to[at] = next;
    at = next;
  }
}

/** Lays the fixtures out over as few weeks as the busiest side needs: an edge colouring, by Kempe chains. */
function scheduled(opponents: number[][], random: () => number): Week[] {
  const length = Math.max(...opponents.map((others) => others.length));
  const weeks: Week[] = Array.from({ length }, () => opponents.map(() => FREE));
  const freeWeek = (side: number): Week =>
    oneOf(
      weeks.filter((week) => week[side] === FREE),
      random,
    );
  const waiting = opponents.flatMap((others, side) =>
    others.filter((other) => other > side).map((other): Fixture => [side, other]),
  );
  const tries = waiting.length + TRIES_PER_SIDE * opponents.length;
  for (let nth = 0; nth < Math.min(waiting.length, tries); nth++) {
    const [home, away] = waiting[nth];
    let week = freeWeek(home);
    tradeWeeks(away, week, freeWeek(away));
    if (week[home] !== FREE) {
      // The chain came back round. Stir the weeks, and let this fixture take the place of another.
      tradeWeeks(home, oneOf(weeks, random), freeWeek(home));
      week = freeWeek(home);
      if (week[away] !== FREE) waiting.push([away, week[away]]);
    }
    book(week, home, away);
  }
  return weeks;
}

const idleIn = (week: Week): number[] => [...week.keys()].filter((side) => week[side] === FREE);

/** An idle side takes an opponent from another, who looks in turn, until two idle sides find each other. */
function fill(week: Week, opponents: number[][], random: () => number): void {
  for (let tries = TRIES_PER_SIDE * week.length; tries > 0; tries--) {
    const idle = idleIn(week).filter((side) => opponents[side].length > 0);
    if (idle.length < 2) return;
    const home = oneOf(idle, random);
    const away = opponents[home].find((side) => week[side] === FREE) ?? oneOf(opponents[home], random);
    book(week, home, away);
  }
}

const fixturesIn = (week: Week): Fixture[] =>
  week.flatMap((away, home): Fixture[] => (away > home ? [[home, away]] : []));

/**
 * The next week of a round robin in which each side has these `opponents` left. Pairing off one week at a time can
 * leave a later week with no way to avoid a repeat, so all the weeks are planned, and the fullest and cheapest is given.
 */
export function nextFixtures(
  opponents: number[][],
  costOf: (fixtures: Fixture[]) => number,
  random: () => number,
): { fixtures: Fixture[]; idle: number[] } {
  const [{ week }] = scheduled(opponents, random)
    .map((each) => ({ week: each, idle: idleIn(each).length, cost: costOf(fixturesIn(each)) }))
    .sort((a, b) => a.idle - b.idle || a.cost - b.cost);
  fill(week, opponents, random);
  return { fixtures: fixturesIn(week), idle: idleIn(week) };
}
