import { render } from '@testing-library/react-native';
import { AppFrame } from '@/components/common';
import { buildLeaderboard } from '@/golf/leaderboard';
import { contestOf, scoresOf } from '@/golf/testing/contests';
import { standingsOf } from '@/presenters/results/standings';
import { StandingRow } from './StandingRow';

const mockDrawn = jest.fn();
jest.mock('@/components/common/Tap', () => ({ Tap: (props) => void mockDrawn(props['aria-label']) }));

const contest = contestOf('stroke', ['abc']);
const onOpen = () => {};

function table(strokes) {
  const { lines, ...rest } = standingsOf(contest, buildLeaderboard(contest, scoresOf(strokes)), 'net');
  return lines.map((line) => <StandingRow key={line.key} {...rest} line={line} onOpen={onOpen} />);
}

test('a new score redraws only the line that it changes', () => {
  const { rerender } = render(<>{table({ a: [3], b: [4], c: [5] })}</>, { wrapper: AppFrame });
  mockDrawn.mockClear();
  rerender(<>{table({ a: [3], b: [4, 4], c: [5] })}</>);
  expect(mockDrawn.mock.calls).toEqual([['2, b, handicap 0, Thru 2, Gross 8, Net E']]);
});
