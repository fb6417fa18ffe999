import { closeSessions } from '../../../../test/fakes/createFakeRuntime';
import { openFakeTerminal } from '../../../../test/fakes/openFakeTerminal';
import { relayPageInput } from './relayPageInput';

it.each([
  [
    { type: 'keystroke', text: 'a' },
    { type: 'typeText', text: 'a' },
  ],
  [
    { type: 'keystroke', text: '\x1b[A' },
    { type: 'pressKey', key: 'Up', modifiers: { ctrl: false, alt: false } },
  ],
  [
    { type: 'input', text: 'ls' },
    { type: 'paste', text: 'ls' },
  ],
  [
    { type: 'confirmPaste', text: 'a\nb' },
    { type: 'paste', text: 'a\nb' },
  ],
])('passes %j to the displaying page as %j', async (message, expected) => {
  const { runtime, pane } = await openFakeTerminal();
  const postMessage = jest.fn();
  pane.attachView({ postMessage });

  relayPageInput(pane, message);

  expect(postMessage).toHaveBeenLastCalledWith(expected);
  closeSessions(runtime);
});
