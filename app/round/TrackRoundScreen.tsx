import { useState, type ReactElement } from 'react';
import { Card, DateTimeField, Heading, Page } from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { FormatList } from '@/components/setup/FormatList';
import { SoloPlayers } from '@/components/setup/SoloPlayers';
import type { ScreenProps } from '@/hooks/routes';
import { useSoloRound } from '@/hooks/useSoloRound';
import { useUnsaved } from '@/hooks/useUnsaved';
import { soloGames } from '@/presenters/setup/solo';

export function TrackRoundScreen({ navigation }: ScreenProps<'TrackRound'>): ReactElement {
  const form = useSoloRound();
  const { draft, change } = form;
  const { markSaved } = useUnsaved(form.isChanged, 'Discard this round?');
  const [picking, setPicking] = useState(false);
  const [partner, ...opponents] = draft.guests;
  const games = soloGames(draft.guests).map((id) => ({
    id,
    summary: id === 'bestBall' ? `You and ${partner} against ${opponents.join(' and ')}.` : undefined,
  }));

  function start() {
    if (!draft.teeId) return setPicking(true);
    const id = navigation.isFocused() && form.start();
    if (!id) return;
    markSaved();
    navigation.replace('Score', { id });
  }

  return (
    <Page title="Track a round" action={{ label: 'Start', onPress: start }}>
      <Card flush>
        <CourseChoice venue={draft} onChange={change} picking={picking} onPicking={setPicking} />
      </Card>
      <DateTimeField
        mode="date"
        label="Date"
        value={draft.teeTime}
        onChange={(teeTime) => change({ teeTime })}
        maximumDate={form.lastMoment}
        error={form.problems.date}
      />
      <SoloPlayers form={form} />
      {games.length > 1 && (
        <>
          <Heading title="Game" />
          <FormatList options={games} value={draft.format} onChange={(format) => change({ format })} />
        </>
      )}
    </Page>
  );
}
