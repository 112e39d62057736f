import { mdiEyeOutline, mdiQrcode, mdiTelevision } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Card, CardList, Heading, Notice, Page, Row, Text, toast } from '@/components/common';
import { type LinkOffer, LinkSheet } from '@/components/links/LinkSheet';
import { PrintRows } from '@/components/links/PrintRows';
import { WithdrawLinks } from '@/components/links/WithdrawLinks';
import { RoundGate } from '@/components/round/RoundGate';
import { confirmationBlock, listNames, unconfirmedPlayers } from '@/contract/players';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useSession } from '@/hooks/session';
import { useConfirmHandicaps } from '@/hooks/useConfirmHandicaps';
import { mayIn, type RoundData } from '@/presenters/roundData';
import { startText } from '@/presenters/setup/teeSheet';
import { roundLinks } from '@/services/links/roundLinks';

function Links({ data }: { data: RoundData }): ReactElement {
  const { round } = data;
  const mayShare = mayIn(data, 'shareLinks');
  const { id, foursomes } = round;
  const session = useSession();
  const navigation = useAppNavigation();
  const confirmHandicaps = useConfirmHandicaps(data);
  const [offer, setOffer] = useState<LinkOffer>();
  const block = !round.result && confirmationBlock(round);
  const numbers = [...foursomes.keys()];
  const namesIn = (nth: number): string => listNames(foursomes[nth].playerRefs);

  const watching: LinkOffer = {
    title: 'Watch link',
    grants: 'Anyone who has it sees this round’s names, handicaps and scores, and can change nothing.',
    async load() {
      const [url] = await roundLinks(session, id, [null]);
      return { url, message: `Follow ${round.name} live: ${url}` };
    },
  };
  const scoring = (...chosen: number[]): LinkOffer => ({
    ...(chosen.length === 1
      ? {
          title: `Foursome ${chosen[0] + 1}’s scoring link`,
          grants: `Anyone who has it can score for ${namesIn(chosen[0])}.`,
        }
      : { title: 'All scoring links', grants: 'Anyone who has this message can score for any foursome.' }),
    async load() {
      const urls = await roundLinks(
        session,
        id,
        chosen.map((nth) => foursomes[nth].id),
      );
      const lines = chosen.map((nth, place) => `${namesIn(nth)}: ${urls[place]}`);
      const message = [`Score ${round.name}. Open your link while you have a signal.`, ...lines].join('\n\n');
      return { message, url: chosen.length === 1 ? urls[0] : undefined };
    },
  });

  const header = (
    <>
      <PrintRows data={data} />
      <Card flush>
        {mayShare && (
          <Row
            icon={mdiEyeOutline}
            title="Watch link"
            subtitle="The live leaderboard, for anyone or for a TV"
            onPress={() => setOffer(watching)}
          />
        )}
        <Row
          icon={mdiTelevision}
          title="Clubhouse board"
          subtitle="Fills this screen, and turns its own pages"
          onPress={() => navigation.navigate('Clubhouse', { id })}
        />
      </Card>
      {mayShare && (
        <>
          <Heading title="Scoring links" />
          <Text variant="detail">
            One player in each foursome scans its code. They need no account and no app.
          </Text>
          {block && (
            <Notice
              tone="warning"
              message={block}
              actions={[
                { label: 'Confirm all', onPress: () => confirmHandicaps(...unconfirmedPlayers(round)) },
              ]}
            />
          )}
        </>
      )}
    </>
  );
  return (
    <Page
      title="Links and printing"
      subtitle={round.name}
      scroll={false}
      action={
        mayShare ? { label: 'Share scoring links', onPress: () => setOffer(scoring(...numbers)) } : undefined
      }
    >
      <CardList
        items={mayShare ? numbers : []}
        inSight={4}
        keyOf={(nth) => foursomes[nth].id}
        header={header}
        footer={
          mayShare && (
            <WithdrawLinks
              of={`/rounds/${id}`}
              label="Withdraw all links"
              message="Every link and printed code for this round stops working. Unsent scores stay on their phones, and go out when the new link is opened there."
              onDone={() => toast('Links withdrawn. Those shown here are new.')}
            />
          )
        }
      >
        {(nth) => (
          <Row
            icon={mdiQrcode}
            title={`Foursome ${nth + 1} · ${startText(round, nth)}`}
            subtitle={namesIn(nth)}
            onPress={() => setOffer(scoring(nth))}
          />
        )}
      </CardList>
      {offer && <LinkSheet offer={offer} onClose={() => setOffer(undefined)} />}
    </Page>
  );
}

export function LinksScreen({ route }: ScreenProps<'Links'>): ReactElement {
  return <RoundGate id={route.params.id}>{(data) => <Links data={data} />}</RoundGate>;
}
