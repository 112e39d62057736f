import { useState, type ReactElement } from 'react';
import { Card, DateTimeField, Heading, MoreOptions, Page } from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { FormatList } from '@/components/setup/FormatList';
import { GameSettings } from '@/components/setup/GameSettings';
import { NineChoice } from '@/components/setup/NineChoice';
import { SoloPlayers } from '@/components/setup/SoloPlayers';
import { gameName } from '@/golf/gameName';
import { dotted } from '@/golf/words';
import type { ScreenProps } from '@/hooks/routes';
import { useSoloRound } from '@/hooks/useSoloRound';
import { useUnsaved } from '@/hooks/useUnsaved';
import { withMainGame } from '@/presenters/setup/games';
import { termsText } from '@/presenters/setup/gameWording';
import { playedCard, problemAt } from '@/presenters/setup/plan';
import { soloGames } from '@/presenters/setup/solo';

export function TrackRoundScreen({ navigation }: ScreenProps<'TrackRound'>): ReactElement {
  const form = useSoloRound();
  const { plan, change } = form;
  const { draft } = plan;
  const { markSaved } = useUnsaved(form.isChanged, 'Discard this round?');
  const [picking, setPicking] = useState(false);

  function start() {
    if (plan.problems.courseId) return setPicking(true);
    const id = navigation.isFocused() && form.start();
    if (!id) return;
    markSaved();
    navigation.replace('Score', { id });
  }

  const guests = Object.values(draft.newGuests);
  const hasGuests = guests.length > 0;
  const games = (
    <FormatList
      options={soloGames(guests)}
      value={draft.format}
      onChange={(format) => format === draft.format || change({ format, options: {} })}
    />
  );

  return (
    <Page title="Track a round" action={{ label: 'Start', onPress: start }}>
      <Card flush>
        <CourseChoice
          venue={draft}
          card={playedCard(plan)}
          onChange={change}
          picking={picking}
          onPicking={setPicking}
        />
        <NineChoice plan={plan} onChange={change} />
      </Card>
      <DateTimeField
        mode="date"
        label="Date"
        value={new Date(draft.teeTime)}
        onChange={(moment) => change({ teeTime: moment.toISOString() })}
        maximumDate={form.lastMoment}
        error={form.problems.date}
      />
      <SoloPlayers form={form} />
      {hasGuests && <Heading title="Game" />}
      {hasGuests && games}
      <MoreOptions
        label="Game settings"
        summary={dotted([gameName(draft), termsText(draft, draft.houseRules)])}
        mustShow={!!problemAt(plan.problems, 'allowancePct', 'options', 'stake', 'houseRules')}
      >
        {!hasGuests && games}
        <GameSettings
          plan={plan}
          game={draft}
          onChange={change}
          onGame={(terms) => change(withMainGame(plan, draft.foursomes, terms))}
        />
      </MoreOptions>
    </Page>
  );
}
