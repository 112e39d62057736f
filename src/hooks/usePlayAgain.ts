import { mayIn, type RoundData } from '@/presenters/roundData';
import { useAppNavigation } from './routes';

/** The way from a round to setting up the one after it. Undefined for a user who may not. */
export function usePlayAgain(data: RoundData): { label: string; onPress: () => void } | undefined {
  const navigation = useAppNavigation();
  const { id, groupId } = data.round;
  if (!mayIn(data, groupId ? 'createTournament' : 'editRound')) return undefined;
  const tripId = data.group?.trips?.find(({ roundIds }) => roundIds.includes(id))?.id;
  const source = tripId ? { tripId } : { copyOf: id };
  return {
    label: tripId ? 'Add next round' : 'Play again',
    onPress: () =>
      groupId ? navigation.navigate('NewRound', { groupId, ...source }) : navigation.navigate('TrackRound'),
  };
}
