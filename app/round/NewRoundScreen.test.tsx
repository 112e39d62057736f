import { renderScreen } from '@/components/testing/renderScreen';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/common';
import { rowHeight } from '@/components/setup/boardLayout';
import { SessionContext } from '@/hooks/session';
import { club } from '@/presenters/widgets/testing/club';
import { NewRoundScreen } from './NewRoundScreen';

jest.useFakeTimers();
jest.mock('@/services/session', () => ({}));
jest.mock('@/services/ids', () => ({ newId: jest.requireActual('node:crypto').randomUUID }));

// The browser tests run the web twins of the drag, so this runs the phone's.
test('a player is lifted, dropped on another and created there', async () => {
  const { store, round, ana, ben } = await club();
  round([[ana], [ben]]);
  renderScreen({
    NewRound: (props) => (
      <SessionContext value={{ store }}>
        <NewRoundScreen {...props} />
      </SessionContext>
    ),
    Round: ({ route }) => (
      <Text>
        {store.view.rounds[route.params.id].foursomes.map(({ playerRefs }) => playerRefs[0].name).join()}
      </Text>
    ),
  });
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });

  const pan = () =>
    within(screen.getByLabelText('Foursome 1'))
      .UNSAFE_getByType(GestureDetector)
      .props.gesture.toGestureArray()[0].handlers;
  const touch = (absoluteY) => ({ x: 10, y: 20, absoluteX: 40, absoluteY });
  act(() => {
    pan().onBegin(touch(300));
    pan().onStart(touch(305));
  });
  act(() => pan().onUpdate(touch(300 + rowHeight)));
  expect(screen.getAllByText('You', { includeHiddenElements: true })).toHaveLength(2);
  act(() => pan().onEnd(touch(300 + rowHeight), true));

  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Create' })));
  expect(screen.getByText('Ben,Ana')).toBeTruthy();
});
