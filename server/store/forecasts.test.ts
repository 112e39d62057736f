import { DAY, HOUR, iso, league, NOW, serverForTests } from '../testing/fixtures';

const server = serverForTests();

/** The forecast for a round at `teeTime`, given rows of [time, temperature] for its course. */
async function forecast(teeTime, rows) {
  const { ben, course, createRound } = await league(server);
  const weather = { course_id: course.id, precip_prob: 0.3, symbol: 'cloud' };
  for (const [time, temp_c] of rows) {
    await server.db
      .insertInto('forecasts')
      .values({ ...weather, time: iso(time), temp_c })
      .execute();
  }
  return ben.read(`${(await createRound([[ben]], { teeTime: iso(teeTime) })).url}/forecast`);
}

test('acceptance 11: 12 days out is not available yet, and 2 days out has temperature and rain chance', async () => {
  const [far, near] = [NOW + 12 * DAY, NOW + 2 * DAY];
  expect(await forecast(far, [[far, 18]])).toEqual({ status: 'not_available_yet' });
  expect(await forecast(near, [[near, 18]])).toEqual({
    status: 'available',
    tempC: 18,
    precipProb: 0.3,
    symbol: 'cloud',
  });
});

test('the nearest row within three hours is used, and none is ever made up', async () => {
  const at = NOW + 10 * DAY;
  expect(
    (
      await forecast(at, [
        [at - HOUR, 11.5],
        [at + 2 * HOUR, 15],
      ])
    ).tempC,
  ).toBe(11.5);
  expect((await forecast(at, [[at + 3 * HOUR, 15]])).tempC).toBe(15);
  expect(await forecast(at, [[at - 3 * HOUR - 1, 9]])).toEqual({ status: 'no_data' });
  expect(await forecast(at, [])).toEqual({ status: 'no_data' });
});
