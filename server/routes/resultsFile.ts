import { scoresOf } from '@/contract/cells';
import type { Round } from '@/contract/records';
import { fileName } from '@/golf/csv';
import { resultsCsv } from '@/golf/resultsCsv';
import type { Context } from '../context';
import { loadEntries } from '../store/entries';

export async function resultsFile({ db }: Context, round: Round): Promise<Response> {
  const entries = round.result ? [] : await loadEntries(db, round.id);
  const name = encodeURIComponent(fileName(round.name, 'csv'));
  return new Response(resultsCsv(round, scoresOf(round, entries)), {
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename="results.csv"; filename*=UTF-8''${name}`,
    },
  });
}
