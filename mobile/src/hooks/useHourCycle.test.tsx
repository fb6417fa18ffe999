import { act, renderHook } from '@testing-library/react-native';

import { createFakeRuntime } from '../../../test/fakes/createFakeRuntime';
import { useHourCycle } from './useHourCycle';
import { RuntimeContext } from './useRuntime';

test('reads a changed setting on return to the foreground', async () => {
  let deviceHourCycle = 24;
  const runtime = await createFakeRuntime({ getHourCycle: () => deviceHourCycle });
  const { result } = await renderHook(useHourCycle, {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });

  deviceHourCycle = 12;
  await act(() => runtime.adapters.deviceEvents.setForeground(true));

  expect(result.current).toBe(12);
});
