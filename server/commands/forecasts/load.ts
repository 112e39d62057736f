import { readFileSync } from 'node:fs';
import type { Course } from '@/contract/records';
import { counted } from '@/golf/words';
import { recordsOf } from '../../db/prepared';
import type { Db } from '../../db/tables';
import { ensureFile } from '../opening';
import { type ForecastRow, readForecasts, type ReadingOptions } from './read';

const ROWS_PER_STATEMENT = 1000;

/** Replaces what is stored for the same course and time, all or nothing. */
export async function saveForecasts(db: Db, forecasts: ForecastRow[]): Promise<void> {
  const loaded_at = new Date().toISOString();
  await db.transaction().execute(async (trx) => {
    for (let start = 0; start < forecasts.length; start += ROWS_PER_STATEMENT) {
      await trx
        .insertInto('forecasts')
        .values(forecasts.slice(start, start + ROWS_PER_STATEMENT).map((row) => ({ ...row, loaded_at })))
        .onConflict((conflict) =>
          conflict.columns(['course_id', 'time']).doUpdateSet(({ ref }) => ({
            loaded_at,
            temp_c: ref('excluded.temp_c'),
            precip_prob: ref('excluded.precip_prob'),
            symbol: ref('excluded.symbol'),
          })),
        )
        .execute();
    }
  });
}

function readText(file: string): string {
  ensureFile(file);
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error(`${file} is not UTF-8 text. Save it from the spreadsheet as “CSV UTF-8”.`, { cause });
  }
}

export async function loadForecasts(db: Db, file: string, options: ReadingOptions): Promise<string> {
  const courses = recordsOf<Course>(await db.selectFrom('courses').select('record').execute());
  const played = await db.selectFrom('played_courses').select('course_id').distinct().execute();
  // A second copy that was deleted unplayed must not make the name unclear.
  const inUse = courses.filter(
    ({ id, deleted }) => !deleted || played.some(({ course_id }) => course_id === id),
  );
  const forecasts = readForecasts(readText(file), inUse, options);
  await saveForecasts(db, forecasts);
  const courseCount = new Set(forecasts.map((forecast) => forecast.course_id)).size;
  return `Loaded ${counted(forecasts.length, 'forecast')} for ${counted(courseCount, 'course')}.`;
}
