import { render, screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';

import { createFakeRuntime } from '../../../../test/fakes/createFakeRuntime';
import { RuntimeContext } from '../../hooks/useRuntime';
import { BottomSheet } from './BottomSheet';
import { SearchField } from './SearchField';
import { TextField } from './TextField';

test('a field keeps typed text before its value prop follows', async () => {
  await render(<TextField label="Name" value="" />);
  await userEvent.paste(screen.getByLabelText('Name'), 'typed');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('typed');
});

test('a field shows a value prop that replaces typed text', async () => {
  await render(<TextField label="Name" value="" />);
  await userEvent.paste(screen.getByLabelText('Name'), 'typed');
  await screen.rerender(<TextField label="Name" value="replaced" />);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('replaced');
});

test.each([
  ['code', 'ascii-capable', <TextField key="code" label="Field" isMonospace />],
  ['a secret', 'ascii-capable', <TextField key="secret" label="Field" isSecret />],
  ['a search', 'ascii-capable', <SearchField key="search" label="Field" value="" />],
  ['a name', 'default', <TextField key="name" label="Field" />],
])('a field for %s has the %s keyboard', async (_description, keyboardType, field) => {
  await render(field);
  expect(screen.getByLabelText('Field')).toHaveProp('keyboardType', keyboardType);
});

test.each([
  { isVisible: false, buttonCount: 1 },
  { isVisible: true, buttonCount: 0 },
])(
  'a sheet has $buttonCount Cancel button when keyboard isVisible=$isVisible',
  async ({ isVisible, buttonCount }) => {
    useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
    await render(
      <RuntimeContext value={await createFakeRuntime()}>
        <GestureHandlerRootView>
          <Portal.Host>
            <BottomSheet title="New forward" onDismiss={() => {}}>
              <TextField label="Port" />
            </BottomSheet>
          </Portal.Host>
        </GestureHandlerRootView>
      </RuntimeContext>,
    );
    await screen.findByLabelText('Port');
    expect(screen.queryAllByRole('button', { name: 'Cancel' })).toHaveLength(buttonCount);
  },
);
