import { mdiPrinterOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Card, Notice, Row } from '@/components/common';
import { useSession } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { printedResults, printedTeeSheet } from '@/presenters/print/lists';
import { printedScorecards } from '@/presenters/print/scorecards';
import { mayIn, type RoundData } from '@/presenters/roundData';
import { print } from '@/services/device/print';
import { roundLinks } from '@/services/links/roundLinks';

/** Only the codes on the scorecards need a connection, and an admin. */
export function PrintRows({ data }: { data: RoundData }): ReactElement {
  const { round } = data;
  const session = useSession();
  const { run, busy, problem } = useAttempt();
  const [lacksCodes, setLacksCodes] = useState(false);
  const hasCodes = !round.result && mayIn(data, 'shareLinks');

  const printing = (sheet: (data: RoundData) => string | Promise<string>) => (): void => {
    setLacksCodes(false);
    void run(async () => print(await sheet(data)));
  };
  const plainCards = printing(() => printedScorecards(round));
  const codedCards = printing(async () => {
    const urls = roundLinks(
      session,
      round.id,
      round.foursomes.map(({ id }) => id),
    );
    urls.catch(() => setLacksCodes(true));
    return printedScorecards(round, await urls);
  });

  const row = { icon: mdiPrinterOutline, disabled: busy };
  return (
    <>
      <Card flush>
        <Row {...row} title="Print the tee sheet" onPress={printing(printedTeeSheet)} />
        <Row
          {...row}
          title="Print scorecards"
          subtitle={hasCodes ? 'With stroke dots, and a code to scan and score' : 'With stroke dots'}
          onPress={hasCodes ? codedCards : plainCards}
        />
        {round.state !== 'upcoming' && (
          <Row {...row} title="Print results" onPress={printing(printedResults)} />
        )}
      </Card>
      {problem && (
        <Notice
          tone="error"
          message={problem}
          actions={lacksCodes ? [{ label: 'Print without codes', onPress: plainCards }] : []}
        />
      )}
    </>
  );
}
