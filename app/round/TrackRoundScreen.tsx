import { useState, type ReactElement } from 'react';
import { Card, DateTimeField, Heading, MoreOptions, Page } from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { FormatList } from '@/components/setup/FormatList';
import { GameSettings } from '@/components/setup/GameSettings';
import { NineChoice } from '@/components/setup/NineChoice';
import { SoloPlayers } from '@/components/setup/SoloPlayers';
import type { ScreenProps } from '@/hooks/routes';
import { useSoloRound } from '@/hooks/useSoloRound';
import { useUnsaved } from '@/hooks/useUnsaved';
import { withMainGame } from '@/presenters/setup/games';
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
      <Heading title="Game" />
      <FormatList
        options={soloGames(Object.values(draft.newGuests))}
        value={draft.format}
        onChange={(format) => format === draft.format || change({ format, options: {} })}
      />
      <MoreOptions
        label="Game settings"
        mustShow={!!problemAt(plan.problems, 'allowancePct', 'options', 'stake', 'houseRules')}
      >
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
