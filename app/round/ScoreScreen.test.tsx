import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { renderScreen } from '@/components/testing/renderScreen';
import { SessionContext } from '@/hooks/session';
import { club } from '@/presenters/widgets/testing/club';
import { ScoreScreen } from './ScoreScreen';

jest.useFakeTimers();
jest.mock('@/services/session', () => ({}));

test('a stepper’s number, name and totals show together, and it counts as pending', async () => {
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
  expect(within(screen.getByLabelText('Score for Ben: 5, bogey, pending')).getByText('5')).toBeTruthy();
  expect(screen.getByText(`${queued + 1} pending`)).toBeTruthy();
  expect(screen.getByText('5 · +1')).toBeTruthy();
});
