import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { renderScreen } from '@/components/testing/renderScreen';
import { SessionContext } from '@/hooks/session';
import { club } from '@/presenters/widgets/testing/club';
import { ScoreScreen } from './ScoreScreen';

jest.useFakeTimers();
jest.mock('@/services/session', () => ({}));

// The browser tests run the web twin of LiveWords, so this runs the phone's.
test('a stepper shows its number and counts as pending at once, and its name follows the paint', async () => {
  const { store, round, ana, ben } = await club();
  const { id, confirm } = round([[ana, ben]]);
  confirm();
  const queued = store.state.getState().queue.length;
  const sync = { status: createStore(() => ({ problem: null })), watchRound() {} };
  const Score = (props) => (
    <SessionContext value={{ store, sync }}>
      <ScoreScreen {...props} />
    </SessionContext>
  );
  renderScreen({ Score }, { id });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  fireEvent.press(screen.getByLabelText('Add a stroke for Ben'));
  expect(within(screen.getByLabelText('Score for Ben: no score')).getByText('5')).toBeTruthy();
  expect(screen.getByText(`${queued + 1} pending`)).toBeTruthy();

  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(screen.getByLabelText('Score for Ben: 5, bogey, pending')).toBeTruthy();
});
