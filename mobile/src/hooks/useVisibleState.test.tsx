import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { useVisibleState, VisibilityContext } from './useVisibleState';

const store = createStore(() => ({ sample: 'first' }));

function Sample() {
  return <Text>{useVisibleState(store).sample}</Text>;
}

it('renders a new sample only when the screen is visible again', async () => {
  const sample = <Sample />;
  await render(<VisibilityContext value={false}>{sample}</VisibilityContext>);
  await act(() => store.setState({ sample: 'second' }));
  expect(screen.getByText('first')).toBeOnTheScreen();
  await screen.rerender(<VisibilityContext value>{sample}</VisibilityContext>);
  expect(screen.getByText('second')).toBeOnTheScreen();
});
