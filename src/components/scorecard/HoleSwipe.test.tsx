import 'react-native-gesture-handler/jestSetup';
import { render, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { HoleSwipe } from './HoleSwipe';

test.each([
  ['to the left goes on', 150, State.END, [[1]]],
  ['to the right goes back', 250, State.END, [[-1]]],
  ['that the system takes over does nothing', 150, State.CANCELLED, []],
])('a swipe %s', (_swipe, absoluteX, state, turns) => {
  const onTurn = jest.fn();
  render(<HoleSwipe onTurn={onTurn} />);
  fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
    { state: State.BEGAN, absoluteX: 200 },
    { state: State.ACTIVE, absoluteX },
    { state, absoluteX },
  ]);
  expect(onTurn.mock.calls).toEqual(turns);
});
