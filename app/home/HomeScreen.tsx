import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Message, Page } from '@/components/common';
import type { ScreenProps } from '@/hooks/routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  return (
    <Page
      title={format(new Date(), 'EEEE, d MMMM')}
      back={false}
      action={{ label: 'New tournament', onPress: () => navigation.navigate('NewRound') }}
    >
      <Message
        title="Ready to play?"
        message="Bring your regular players together, or keep score of a round on your own."
        actions={[
          { label: 'Create a group', onPress: () => navigation.navigate('NewGroup') },
          { label: 'Track a round', onPress: () => navigation.navigate('TrackRound') },
        ]}
      />
    </Page>
  );
}
