import { act, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createFakeRuntime } from '../../../test/fakes/createFakeRuntime';
import { pressControl, renderApp } from '../../../test/support/renderApp';

test.each([336, 0])('a notice on a form is above a keyboard of height=%i', async (height) => {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: height > 0, height }));
  const runtime = await createFakeRuntime();
  await renderApp(runtime);
  await pressControl('Add server');
  await act(() => runtime.notices.showNotice({ text: 'Could not save', tone: 'error' }));
  const noticeCard = screen.getByText('Could not save').parent;
  expect(noticeCard.parent).toHaveStyle({ marginBottom: height });
});
