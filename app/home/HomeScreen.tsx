import { mdiAccountCircle } from '@mdi/js';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { IconButton, Page, Tabs } from '@/components/common';
import { CourseList } from '@/components/course/CourseList';
import { GroupList } from '@/components/group/GroupList';
import { HomeRounds } from '@/components/home/HomeRounds';
import { SyncBadge } from '@/components/sync/SyncBadge';
import type { ScreenProps } from '@/hooks/routes';
import { useNow } from '@/hooks/useNow';
import { useLocalInFront } from '@/hooks/useViewInFront';

const tabs = [
  { value: 'rounds', label: 'Rounds' },
  { value: 'groups', label: 'Groups' },
  { value: 'courses', label: 'Courses' },
] as const;

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>): ReactElement {
  const { value: tab } = tabs.find(({ value }) => value === route.params?.tab) ?? tabs[0];
  const now = useNow();
  const hasBadge = useLocalInFront(({ queue }) => queue.length > 0);
  return (
    <Page
      title={format(now, hasBadge ? 'EEE d MMM' : 'EEEE, d MMMM')}
      back={false}
      right={
        <>
          <SyncBadge quiet />
          <IconButton
            icon={mdiAccountCircle}
            size={34}
            color="primary"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      tabs={
        <Tabs label="Home" options={tabs} value={tab} onChange={(tab) => navigation.setParams({ tab })} />
      }
      scroll={tab !== 'rounds'}
      action={{ label: 'New tournament', onPress: () => navigation.navigate('NewRound') }}
    >
      {tab === 'rounds' && <HomeRounds now={now} />}
      {tab === 'groups' && <GroupList />}
      {tab === 'courses' && <CourseList />}
    </Page>
  );
}
