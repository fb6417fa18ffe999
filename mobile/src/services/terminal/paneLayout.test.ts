import { computeFrames, resizeSplit, splitLayout } from './paneLayout';

test('stops a divider where a nested pane would get too narrow', () => {
  const layout = splitLayout(splitLayout('a', 'a', 'b', 'row'), 'b', 'c', 'row');
  const { paneFrames } = computeFrames(
    resizeSplit(layout, 'split-b', 0.8),
    { left: 0, top: 0, width: 600, height: 400 },
    { width: 160, height: 100 },
  );
  expect([...paneFrames.values()].map(({ width }) => width)).toEqual([280, 160, 160]);
});
