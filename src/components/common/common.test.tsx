import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../testing/renderScreen';
import { useState } from 'react';
import { confirm, CrashGuard, MoreOptions, Page, RankedChips, Sheet, Tap, Text, TextField, toast } from '.';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const show = (content) => renderScreen({ Round: () => <Page title="Round">{content}</Page> });
const question = { title: 'Delete this round?', confirmLabel: 'Delete' };

beforeEach(() => jest.useFakeTimers());

test('Back from a page opened by a link goes Home', () => {
  renderScreen({ Round: () => <Page title="Round">{null}</Page>, Home: () => <Text>At home</Text> });
  press('Back');
  expect(screen.getByText('At home')).toBeVisible();
});

test('a busy footer button ignores presses', () => {
  const onPress = jest.fn();
  renderScreen({
    Round: () => (
      <Page title="Round" action={{ label: 'Create', onPress, busy: true }}>
        {null}
      </Page>
    ),
  });
  press('Create');
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('a question asked over a sheet shows once, and %s answers %s', async (button, agreed) => {
  show(
    <Sheet title="Players" onClose={() => {}}>
      {null}
    </Sheet>,
  );
  let answer;
  act(() => void (answer = confirm(question)));
  press(button);
  expect(await answer).toBe(agreed);
  expect(screen.queryByText(question.title)).toBeNull();
});

test('a newer question answers the open one with no', async () => {
  show(null);
  let answers;
  act(() => void (answers = [confirm(question), confirm(question)]));
  press('Delete');
  expect(await Promise.all(answers)).toEqual([false, true]);
});

test('a toast runs its action, and otherwise goes by itself', () => {
  show(null);
  const onPress = jest.fn();
  act(() => toast('Ana changed the 7th', { label: 'Put it back', onPress }));
  press('Put it back');
  expect(onPress).toHaveBeenCalledTimes(1);

  act(() => toast('Link copied'));
  expect(screen.getByText('Link copied')).toBeVisible();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Link copied')).toBeNull();
});

test('a field is named by its label, and its error replaces its hint', () => {
  show(<TextField label="Slope" hint="On the scorecard" error="Enter 55 to 155." defaultValue="12" />);
  expect(screen.getByLabelText('Slope')).toHaveDisplayValue('12');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter 55 to 155.');
  expect(screen.queryByText('On the scorecard')).toBeNull();
});

test('a password can be shown and hidden again', () => {
  show(<TextField label="Password" secureTextEntry defaultValue="fore left" />);
  press('Show password');
  expect(screen.getByLabelText('Password').props).toMatchObject({
    secureTextEntry: false,
    autoCorrect: false,
  });
  press('Hide password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('more options are folded behind their summary until asked for', () => {
  show(
    <MoreOptions summary="Skins on the side">
      <Text>Allowance</Text>
    </MoreOptions>,
  );
  expect(screen.queryByText('Allowance')).toBeNull();
  press(/Skins on the side/);
  expect(screen.getByText('Allowance')).toBeVisible();
  expect(screen.getByRole('button', { name: 'More options' })).toBeExpanded();
});

test('more options cannot be folded over an error', () => {
  show(
    <MoreOptions mustShow>
      <Text>Enter 0 to 100.</Text>
    </MoreOptions>,
  );
  press('More options');
  expect(screen.getByText('Enter 0 to 100.')).toBeVisible();
});

test('a button that stays down tells a phone’s screen reader so', () => {
  show(<Tap aria-label="Ana" aria-pressed onPress={() => {}} />);
  expect(screen.getByRole('button', { name: 'Ana' })).toBeSelected();
});

test('ranked chips crown every winner and count the rest', () => {
  const entries = ['Ana', 'Ben', 'Cal', 'Dee', 'Eli'].map((name, place) => ({
    name,
    score: '70',
    winner: place < 2,
  }));
  show(<RankedChips entries={entries} />);
  expect(screen.getAllByLabelText(/^Winner/)).toHaveLength(2);
  expect(screen.getByText('2 more')).toBeVisible();
});

test('a screen that failed can be tried again', () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <Text>Mended</Text>;
  }
  show(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  broken = false;
  press('Try again');
  expect(screen.getByText('Mended')).toBeVisible();
  quiet.mockRestore();
});

test('a toast goes on time even if a sheet opens meanwhile', () => {
  function Opener() {
    const [open, setOpen] = useState(false);
    return (
      <Page title="Form" action={{ label: 'Open', onPress: () => setOpen(true) }}>
        <Sheet visible={open} title="Players" onClose={() => setOpen(false)}>
          <Text>Ana</Text>
        </Sheet>
      </Page>
    );
  }
  renderScreen({ Home: Opener });
  act(() => toast('Shuffled.'));
  act(() => jest.advanceTimersByTime(3000));
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(screen.getByText('Shuffled.')).toBeTruthy();
  act(() => jest.advanceTimersByTime(1500));
  expect(screen.queryByText('Shuffled.')).toBeNull();
});
