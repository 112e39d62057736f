import { mdiGolf, mdiTrophyOutline } from '@mdi/js';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Card,
  DeadEnd,
  LabelledChips,
  MoreOptions,
  NumberField,
  Page,
  Row,
  Text,
  TextField,
  toast,
  ToggleRow,
} from '@/components/common';
import { isSame } from '@/contract/isSame';
import type { Group, Trip } from '@/contract/records';
import { fieldProblems } from '@/contract/schemas/parse';
import { tripDetailsSchema } from '@/contract/schemas/trip';
import { useView } from '@/hooks/session';
import { useMay } from '@/hooks/useMay';
import { useUnsaved } from '@/hooks/useUnsaved';
import { firstTeams, pickable } from '@/presenters/trip/teams';
import { roundsOfTrip } from '@/presenters/trip/tripData';
import { standingText, tripSummary } from '@/presenters/trip/wording';
import { RoundsSheet } from './RoundsSheet';
import { TeamFields } from './TeamFields';

interface Props {
  group: Group;
  start: Trip;
  title: string;
  saveLabel: string;
  /** Gives whether it was saved. */
  onSave: (trip: Trip) => boolean;
  onSaved: () => void;
  /** Drawn last. It is given what lets the screen go without a question. */
  children?: (markSaved: () => void) => ReactNode;
}

const STANDING_CHOICES = [
  { value: 'net', label: 'Net' },
  { value: 'points', label: 'Points' },
] as const;

const STANDING_HINTS = {
  net: 'The lowest net against par leads.',
  points: 'Adds up the points of each round’s game, such as Stableford or a match.',
};

export function TripForm({ group, start, title, saveLabel, onSave, onSaved, children }: Props): ReactElement {
  const allRounds = useView((view) => view.rounds);
  const mayEdit = useMay('editTrip', { group });
  const [draft, setDraft] = useState(start);
  // Apart from the teams, so that switching the cup off and on again loses no picks.
  const [isCup, setIsCup] = useState(start.teams.length > 0);
  const [choosingRounds, setChoosingRounds] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const trip = { ...draft, teams: isCup ? draft.teams : [] };
  const { markSaved } = useUnsaved(!isSame(trip, start), 'Discard these changes?');
  const change = (changes: Partial<Trip>): void => setDraft({ ...draft, ...changes });
  const rounds = roundsOfTrip(allRounds, trip);
  const found = fieldProblems(tripDetailsSchema, trip);
  const problems = hasTried ? found : {};

  const countField = (name: 'plannedRounds' | 'bestOf') => ({
    blank: Infinity,
    value: trip[name] ?? Infinity,
    error: problems[name],
    onChange: (count: number) => change({ [name]: count === Infinity ? null : count }),
  });

  function save(): void {
    const [problem] = Object.values(found);
    setHasTried(true);
    if (problem) return toast(problem);
    if (!onSave(trip)) return;
    markSaved();
    onSaved();
  }

  function switchCup(isOn: boolean): void {
    setIsCup(isOn);
    if (draft.teams.length === 0) change({ teams: firstTeams(group, rounds) });
  }

  if (!mayEdit)
    return (
      <DeadEnd page="Trip" title="Only an admin sets up a trip" message={`Ask an admin of ${group.name}.`} />
    );
  return (
    <Page title={title} subtitle={group.name} action={{ label: saveLabel, onPress: save }}>
      <TextField
        label="Trip name"
        hint="Such as Algarve Weekend."
        autoCapitalize="words"
        autoComplete="off"
        value={trip.name}
        error={problems.name}
        onChangeText={(name) => change({ name })}
      />
      <NumberField
        label="Rounds planned"
        hint="The winners are named after the last."
        {...countField('plannedRounds')}
      />
      <LabelledChips
        label="Standings by"
        options={STANDING_CHOICES}
        value={trip.standing}
        onChange={(standing) => change({ standing })}
      />
      <Text variant="detail">{STANDING_HINTS[trip.standing]}</Text>
      <Card flush>
        <Row
          icon={mdiGolf}
          title="Rounds so far"
          subtitle={rounds.length > 0 ? tripSummary(rounds) : 'Choose any that are set up already'}
          onPress={() => setChoosingRounds(true)}
        />
        <ToggleRow
          icon={mdiTrophyOutline}
          title="Play for a cup"
          subtitle="Two teams, and every match counts"
          value={isCup}
          onChange={switchCup}
        />
      </Card>
      {isCup && (
        <TeamFields
          teams={trip.teams}
          players={pickable(group, rounds)}
          problems={problems}
          onChange={(teams) => change({ teams })}
        />
      )}
      <MoreOptions summary={trip.bestOf ? standingText(trip) : undefined} mustShow={!!problems.bestOf}>
        <NumberField
          label="Best rounds that count"
          hint="For each player. Leave it empty to count them all."
          {...countField('bestOf')}
        />
      </MoreOptions>
      {children?.(markSaved)}
      {choosingRounds && (
        <RoundsSheet
          groupId={group.id}
          roundIds={trip.roundIds}
          onChange={(roundIds) => change({ roundIds })}
          onClose={() => setChoosingRounds(false)}
        />
      )}
    </Page>
  );
}
