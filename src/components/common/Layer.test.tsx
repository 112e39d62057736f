import { useRoute } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Modal, useColorScheme } from 'react-native';
import { darkTheme } from '@/theme';
import { renderScreen } from '../testing/renderScreen';
import { confirm, Page, Sheet, Text, TextField } from '.';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

const RouteName = () => <Text>On {useRoute().name}</Text>;

function Setup() {
  const [open, setOpen] = useState('Players');
  const [name, setName] = useState('An');
  return (
    <Page title="Setup">
      <Sheet
        visible={open === 'Players'}
        title="Players"
        onClose={() => setOpen(null)}
        action={{ label: 'Add a guest', onPress: () => setOpen('Guest') }}
      >
        <RouteName />
      </Sheet>
      <Sheet visible={open === 'Guest'} title="Guest" onClose={() => setOpen(null)}>
        <TextField label="Name" value={name} onChangeText={(text) => setName(text.replace(/\d/g, ''))} />
      </Sheet>
    </Page>
  );
}

test('a sheet gives way to another, and a question covers that, with no native Modal', () => {
  renderScreen({ NewRound: Setup });
  expect(screen.getByText('On NewRound')).toBeVisible();
  expect(screen.queryByText('Setup')).toBeNull();
  press('Add a guest');
  act(() => void confirm({ title: 'Discard this guest?', confirmLabel: 'Discard' }));
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  press('Cancel');
  expect(screen.getByLabelText('Name')).toBeVisible();
});

test('Android’s back closes the top layer alone', () => {
  const listeners = [];
  const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const goBack = () => act(() => void listeners.some((listener) => listener()));
  renderScreen({ NewRound: Setup });
  act(() => void confirm({ title: 'Start again?', confirmLabel: 'Start' }));
  goBack();
  expect(screen.getByText('Players')).toBeVisible();
  goBack();
  expect(screen.getByText('Setup')).toBeVisible();
  spy.mockRestore();
});

test('a sheet and a question take the dark theme through their portals', () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  renderScreen({ NewRound: Setup });
  expect(screen.getByText('On NewRound')).toHaveStyle({ color: darkTheme.colors.onSurface });
  act(() => void confirm({ title: 'Start again?', confirmLabel: 'Start' }));
  expect(screen.getByText('Start again?')).toHaveStyle({ color: darkTheme.colors.onSurface });
  press('Cancel');
  jest.mocked(useColorScheme).mockReturnValue('light');
});

test('a field in a sheet ends on what its screen made of the typing', () => {
  renderScreen({ NewRound: Setup });
  press('Add a guest');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana7');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
});
