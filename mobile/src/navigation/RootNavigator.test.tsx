import { act, screen } from '@testing-library/react-native';

import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { pressControl, renderApp } from '../../../test/support/renderApp';

test('limits the back swipe to the edge of the server screen', async () => {
  const runtime = await createFakeRuntime();
  await connectProfile(runtime, (await addProfile(runtime)).id);
  await renderApp(runtime);
  await pressControl(/^train-01, /);
  await screen.findByRole('button', { name: 'Server actions' });
  const routeViews = screen.root.queryAll(({ props }) => 'gestureResponseDistance' in props);
  expect(routeViews.at(-1).props.gestureResponseDistance).toMatchObject({ end: 24 });
  await act(() => closeSessions(runtime));
});
