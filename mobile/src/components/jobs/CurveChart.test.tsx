import { render, screen } from '@testing-library/react-native';

import { CurveChart } from './CurveChart';

test.each([
  [200, '200 steps'],
  [5000, '20,000 steps'],
])('ends the axis of a run at step %d of 20,000 at %s', async (x, expectedLabel) => {
  const curve = { name: 'loss', axis: 'step', training: [{ x, value: 1 }], evaluation: [] };
  await render(<CurveChart curve={curve} total={20_000} isSmoothed isLogarithmic={false} />);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
