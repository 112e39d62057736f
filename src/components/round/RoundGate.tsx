import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { DeadEnd } from '@/components/common';
import { useAppNavigation } from '@/hooks/routes';
import { useSession } from '@/hooks/session';
import { useViewInFront } from '@/hooks/useViewInFront';
import { roundData, type RoundData } from '@/presenters/roundData';

interface Props {
  id: string;
  /** Returns an element, so hooks belong in the component that it draws. */
  children: (data: RoundData) => ReactElement;
}

/** Opens a round for a screen and keeps it live while that screen is in front. */
export function RoundGate({ id, children }: Props): ReactElement {
  const { sync } = useSession();
  const navigation = useAppNavigation();
  const data = useViewInFront((view) => roundData(view, id));
  useFocusEffect(useCallback(() => sync.watchRound(), [sync]));
  if (data) return children(data);
  return (
    <DeadEnd
      page="Round"
      title="This round is not here"
      message="It was deleted, belongs to a group that you are not in, or has not reached this phone yet. Anything that you scored is kept under Sync."
      otherWays={[{ label: 'Open Sync', onPress: () => navigation.navigate('Sync') }]}
    />
  );
}
