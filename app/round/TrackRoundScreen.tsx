import { mdiAccount, mdiAccountOutline, mdiClose } from '@mdi/js';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  DateTimeField,
  Heading,
  IconButton,
  Page,
  Row,
  TextField,
  toast,
  ToggleRow,
} from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { LIMITS } from '@/contract/limits';
import { formats, type FormatId } from '@/golf/formats';
import type { ScreenProps } from '@/hooks/routes';
import { useSession, useView } from '@/hooks/session';
import { useJustOpened } from '@/hooks/useJustOpened';
import { useSubmit } from '@/hooks/useSubmit';
import { newId } from '@/services/ids';
import { guestProblem, soloGames, soloRound } from '@/services/setup/solo';
import { lastVenue } from '@/services/setup/suggestion';

export function TrackRoundScreen({ navigation }: ScreenProps<'TrackRound'>): ReactElement {
  const justOpened = useJustOpened();
  const { store } = useSession();
  const submit = useSubmit();
  const profile = useView((view) => view.profile);
  const [id] = useState(newId);
  const [{ courseId, teeId }, setVenue] = useState(() => lastVenue(store.view, (round) => !round.groupId));
  const [teeTime, setTeeTime] = useState(() => new Date());
  const [guests, setGuests] = useState<string[]>([]);
  const [{ name, error }, setTyped] = useState<{ name: string; error?: string }>({ name: '' });
  const [game, setGame] = useState<FormatId>('stroke');

  const full = guests.length >= LIMITS.soloGuests;
  const games = soloGames(guests.length + 1);
  const gameFor = (names: string[]) => (soloGames(names.length + 1).includes(game) ? game : 'stroke');
  const lastMoment = endOfDay(new Date());
  const dateProblem = teeTime > lastMoment ? 'Choose today or an earlier day.' : undefined;

  /** Gives the guests with the typed one among them, or undefined if the name will not do. */
  function addGuest(): string[] | undefined {
    const problem = guestProblem(name, guests);
    setTyped(problem ? { name, error: problem } : { name: '' });
    if (problem) return undefined;
    const more = [...guests, name.trim()];
    setGuests(more);
    return more;
  }

  function start() {
    if (!courseId || !teeId) return toast('Choose a course first.');
    const names = name.trim() ? addGuest() : guests;
    if (!names || dateProblem || !navigation.isFocused()) return;
    const round = soloRound(
      { id, courseId, teeId, teeTime, format: gameFor(names), guests: names },
      profile,
      newId,
    );
    if (submit('createRound', id, round)) navigation.replace('Score', { id });
  }

  return (
    <Page title="Track a round" action={{ label: 'Start', disabled: justOpened, onPress: start }}>
      <Card flush>
        <CourseChoice
          courseId={courseId}
          teeId={teeId}
          onChange={(courseId, teeId) => setVenue({ courseId, teeId })}
        />
      </Card>
      <DateTimeField
        mode="date"
        label="Date"
        value={teeTime}
        onChange={setTeeTime}
        maximumDate={lastMoment}
        error={dateProblem}
      />

      <Heading title="Players" />
      <Card flush>
        <Row icon={mdiAccount} title="You" />
        {guests.map((guest) => (
          <Row
            key={guest}
            icon={mdiAccountOutline}
            title={guest}
            control={
              <IconButton
                icon={mdiClose}
                label={`Remove ${guest}`}
                onPress={() => setGuests(guests.filter((other) => other !== guest))}
              />
            }
          />
        ))}
      </Card>
      <TextField
        label="Guest’s first name"
        hint={`Up to ${LIMITS.soloGuests} guests. They need no account.`}
        value={name}
        error={error}
        readOnly={full}
        onChangeText={(text) => setTyped({ name: text })}
        onSubmitEditing={() => full || addGuest()}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Button variant="tonal" label="Add guest" disabled={full} onPress={addGuest} />

      {games.length > 1 && (
        <>
          <Heading title="Game" />
          <Card flush aria-label="Game">
            {games.map((each) => (
              <ToggleRow
                key={each}
                kind="radio"
                title={formats[each].name}
                subtitle={
                  each === 'bestBall'
                    ? `You and ${guests[0]} against ${guests[1]} and ${guests[2]}.`
                    : formats[each].summary
                }
                value={each === gameFor(guests)}
                onChange={() => setGame(each)}
              />
            ))}
          </Card>
        </>
      )}
    </Page>
  );
}
