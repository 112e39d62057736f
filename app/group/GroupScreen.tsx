import { mdiAccountPlus, mdiBagSuitcaseOutline, mdiCogOutline, mdiFileImportOutline } from '@mdi/js';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, Cluster, IconButton, Message, Page, Tabs, useIsNarrow } from '@/components/common';
import { GroupGate } from '@/components/group/GroupGate';
import { GroupPlayers } from '@/components/group/GroupPlayers';
import { GroupSettings } from '@/components/group/GroupSettings';
import { SeasonRace } from '@/components/group/SeasonRace';
import { RoundList } from '@/components/round/RoundList';
import { TripRows } from '@/components/trip/TripRows';
import { usualPlayers } from '@/contract/players';
import type { Group } from '@/contract/records';
import { counted } from '@/golf/words';
import { useAppNavigation, type ScreenProps } from '@/hooks/routes';
import { useRoundList } from '@/hooks/useLeague';
import { useMay } from '@/hooks/useMay';
import { agendaOf } from '@/presenters/agenda/agenda';

const tabs = [
  { value: 'season', label: 'Season' },
  { value: 'tournaments', label: 'Tournaments' },
  { value: 'players', label: 'Players' },
] as const;

function GroupPage({ group }: { group: Group }): ReactElement {
  const { id } = group;
  const navigation = useAppNavigation();
  const rounds = useRoundList();
  const isNarrow = useIsNarrow();
  const mayInvite = useMay('invite', { group });
  const mayCreate = useMay('createTournament', { group });
  const { live, upcoming, played } = useMemo(
    () => agendaOf(rounds.filter(({ groupId }) => groupId === id)),
    [rounds, id],
  );
  const [tab, setTab] = useState<(typeof tabs)[number]['value']>(() => {
    if (played.length > 0) return 'season';
    return live.length + upcoming.length > 0 ? 'tournaments' : 'players';
  });
  const [settingsOpen, setSettingsOpen] = useState(false);
  const create = { label: 'New tournament', onPress: () => navigation.navigate('NewRound', { groupId: id }) };
  const invite = {
    label: 'Invite',
    icon: mdiAccountPlus,
    onPress: () => navigation.navigate('Invite', { id }),
  };

  return (
    <Page
      title={group.name}
      subtitle={counted(usualPlayers(group).length, 'player')}
      right={
        <>
          {mayInvite &&
            (isNarrow ? <IconButton {...invite} /> : <Button variant="outlined" inBar {...invite} />)}
          <IconButton icon={mdiCogOutline} label="Group settings" onPress={() => setSettingsOpen(true)} />
        </>
      }
      tabs={<Tabs label="Group" options={tabs} value={tab} onChange={setTab} />}
      scroll={false}
      action={mayCreate ? create : undefined}
    >
      {tab === 'season' && <SeasonRace group={group} />}
      {tab === 'tournaments' && (
        <RoundList
          header={
            <>
              <TripRows group={group} />
              {mayCreate && (
                <Cluster>
                  <Button
                    variant="outlined"
                    icon={mdiFileImportOutline}
                    label="Bring past scores"
                    onPress={() => navigation.navigate('PastScores', { id })}
                  />
                  <Button
                    variant="outlined"
                    icon={mdiBagSuitcaseOutline}
                    label="New trip"
                    onPress={() => navigation.navigate('NewTrip', { id })}
                  />
                </Cluster>
              )}
            </>
          }
          sections={[
            { title: 'Live now', rounds: live },
            { title: 'Upcoming', rounds: upcoming },
            { title: 'Played', rounds: played },
          ]}
          empty={
            <Message
              title="No tournaments yet"
              message={mayCreate ? 'Set up the first with the button below.' : 'An admin sets them up.'}
            />
          }
        />
      )}
      {tab === 'players' && <GroupPlayers group={group} />}
      {settingsOpen && <GroupSettings group={group} onClose={() => setSettingsOpen(false)} />}
    </Page>
  );
}

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactElement {
  return <GroupGate id={route.params.id}>{(group) => <GroupPage key={group.id} group={group} />}</GroupGate>;
}
