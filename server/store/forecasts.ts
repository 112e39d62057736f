import { millisecondsInHour } from 'date-fns/constants';
import { type Forecast, isTooFarOff, type Round } from '@/contract/records';
import { iso } from '@/contract/stamps';
import type { Context } from '../context';

const NEAR = 3 * millisecondsInHour;

/** The loaded forecast that is nearest to the tee time. */
export async function forecastFor({ db, now }: Context, round: Round): Promise<Forecast> {
  const teeTime = Date.parse(round.teeTime);
  if (isTooFarOff(round.teeTime, now())) return { status: 'not_available_yet' };
  const rows = await db
    .selectFrom('forecasts')
    .selectAll()
    .where('course_id', '=', round.courseId)
    .where('time', '>=', iso(teeTime - NEAR))
    .where('time', '<=', iso(teeTime + NEAR))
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
