import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { LIMITS } from '@/contract/limits';
import type { Forecast, Round } from '@/contract/records';
import { type Context, isoTime } from '../context';

const HORIZON = LIMITS.forecastDays * millisecondsInDay;
const NEAR = 3 * millisecondsInHour;

/** The loaded forecast that is nearest to the tee time. */
export async function forecastFor({ db, now }: Context, round: Round): Promise<Forecast> {
  const teeTime = Date.parse(round.teeTime);
  if (teeTime - now() > HORIZON) return { status: 'not_available_yet' };
  const rows = await db
    .selectFrom('forecasts')
    .selectAll()
    .where('course_id', '=', round.courseId)
    .where('time', '>=', isoTime(teeTime - NEAR))
    .where('time', '<=', isoTime(teeTime + NEAR))
    .orderBy('time', 'desc')
    .execute();
  const distance = ({ time }: { time: string }): number => Math.abs(Date.parse(time) - teeTime);
  const [row] = rows.sort((a, b) => distance(a) - distance(b));
  if (!row) return { status: 'no_data' };
  return {
    status: 'available',
    tempC: row.temp_c,
    precipProb: row.precip_prob,
    symbol: row.symbol,
    loadedAt: row.loaded_at ?? undefined,
  };
}
