import type { Round } from '@/contract/records';
import { fileName } from '@/golf/csv';
import { resultsCsv } from '@/golf/resultsCsv';
import type { Context } from '../context';
import { loadScores } from '../store/entries';

export async function resultsFile({ db }: Context, round: Round): Promise<Response> {
  const name = encodeURIComponent(fileName(round.name, 'csv'));
  return new Response(resultsCsv(round, await loadScores(db, round)), {
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename="results.csv"; filename*=UTF-8''${name}`,
    },
  });
}
