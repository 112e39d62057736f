import { mdiAccountMultiple, mdiScaleBalance } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Box,
  Button,
  Card,
  CardList,
  Cluster,
  LabelledChips,
  Row,
  Sheet,
  TextField,
} from '@/components/common';
import { teamIdOf } from '@/contract/trips';
import { formatIndex } from '@/golf/notation';
import type { CupTeam } from '@/golf/trip/types';
import type { Golfer } from '@/golf/types';
import { dotted } from '@/golf/words';
import type { Problems } from '@/presenters/setup/plan';
import { evenedTeams, withPick } from '@/presenters/trip/teams';
import { space } from '@/theme';

interface Props {
  teams: CupTeam[];
  players: Golfer[];
  problems: Problems;
  onChange: (teams: CupTeam[]) => void;
}

const NEITHER = { value: '', label: 'Neither' };

/** A cup's two names, and who plays for which. */
export function TeamFields({ teams, players, problems, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const teamOf = ({ playerKey }: Golfer): string => teamIdOf({ teams }, playerKey) ?? NEITHER.value;
  const choices = teams.map(({ id, name }, nth) => ({ value: id, label: name.trim() || `Team ${nth + 1}` }));
  const picked = players.filter(teamOf);
  const sizes = choices
    .map(({ value, label }) => `${label}: ${picked.filter((each) => teamOf(each) === value).length}`)
    .join(' · ');
  const done = { label: 'Done', onPress: () => setPicking(false) };
  const tools = (
    <Cluster>
      <Button
        variant="outlined"
        icon={mdiScaleBalance}
        label="Split by handicap"
        onPress={() => onChange(evenedTeams(teams, picked.length > 0 ? picked : players))}
      />
      <Button variant="outlined" label="Clear" onPress={() => onChange(evenedTeams(teams, []))} />
    </Cluster>
  );
  return (
    <>
      {teams.map((team, nth) => (
        <TextField
          key={team.id}
          label={nth === 0 ? 'First team' : 'Second team'}
          autoCapitalize="words"
          autoComplete="off"
          value={team.name}
          error={
            problems[`teams.${nth}.name`] ??
            problems[`teams.${nth}.playerKeys`] ??
            (nth > 0 ? problems.teams : undefined)
          }
          onChangeText={(name) => onChange(teams.map((each) => (each === team ? { ...team, name } : each)))}
        />
      ))}
      <Card flush>
        <Row
          icon={mdiAccountMultiple}
          title="Pick the teams"
          subtitle={sizes}
          onPress={() => setPicking(true)}
        />
      </Card>
      {picking && (
        <Sheet title="Pick the teams" subtitle={sizes} scroll={false} onClose={done.onPress} action={done}>
          <CardList items={players} keyOf={({ playerKey }) => playerKey} header={tools}>
            {(player) => (
              <Box style={styles.pick}>
                <LabelledChips
                  label={dotted([player.name, formatIndex(player.indexUsed)])}
                  options={[...choices, NEITHER]}
                  value={teamOf(player)}
                  onChange={(teamId) => onChange(withPick(teams, player.playerKey, teamId))}
                />
              </Box>
            )}
          </CardList>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pick: { padding: space.md } });
