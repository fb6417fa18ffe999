import './page.css';

import type { HostMessage, TerminalOptions } from '../src/types/terminalPage';
import { applyOptions, createTerminal } from './createTerminal';
import { installHardwareKeys } from './hardwareKeys';
import { listenToHost, postToHost } from './hostBridge';
import { KeyboardFocus } from './KeyboardFocus';
import { KeyboardInput } from './KeyboardInput';
import { installLinks } from './links';
import { OutputWriter } from './OutputWriter';
import { PredictionOverlay } from './PredictionOverlay';
import { ScrollbackSearch } from './ScrollbackSearch';
import { installServerClipboard } from './serverClipboard';
import { TerminalFitter } from './TerminalFitter';
import { TmuxWheel } from './TmuxWheel';
import { installTouchGestures } from './touchGestures';
import { TouchSelection } from './TouchSelection';

type MessageHandler = (message: HostMessage) => Promise<void> | void;

async function startPage(initialOptions: TerminalOptions): Promise<MessageHandler> {
  const container = document.body.appendChild(document.createElement('main'));
  const terminal = await createTerminal(container, initialOptions);
  const fitter = new TerminalFitter(terminal, container);
  const output = new OutputWriter(terminal, fitter);
  const prediction = new PredictionOverlay(terminal);
  const input = new KeyboardInput(terminal, container, output, prediction);
  const focus = new KeyboardFocus(terminal);
  const selection = new TouchSelection(terminal);
  const search = new ScrollbackSearch(terminal, selection);
  const tmuxWheel = new TmuxWheel(terminal);
  installTouchGestures({ terminal, container, output, focus, selection });
  installHardwareKeys(terminal, input);
  installLinks(terminal);
  installServerClipboard(terminal, output);
  terminal.onTitleChange((title) => postToHost({ type: 'title', title }));
  // For the WebView inspector, and for tests: the WebGL renderer puts no text in the DOM.
  Object.assign(window, { terminal });

  return function handleMessage(message) {
    switch (message.type) {
      case 'configure':
        return applyOptions(terminal, message.options).then(() => fitter.scheduleFit());
      case 'restore':
        return output.restoreSnapshot(message);
      case 'output':
        return output.writeOutput(message);
      case 'setPrediction':
        return prediction.setLatency(message.latencyMs);
      case 'requestSnapshot':
        return output.postSnapshot();
      case 'setVisible':
        if (!message.isVisible) terminal.blur();
        // xterm.js stops rendering while its element is not displayed.
        container.hidden = !message.isVisible;
        return;
      case 'focus':
        return focus.focusTerminal(message.softKeyboard);
      case 'setKeyboardVisible':
        focus.isKeyboardVisible = message.isVisible;
        return;
      case 'blur':
        return terminal.blur();
      case 'pressKey':
        return input.pressKey(message.key, message.modifiers);
      case 'typeText':
        return input.typeText(message.text);
      case 'paste':
        selection.clearSelection();
        return input.pasteText(message.text, message);
      case 'search':
        return output
          .waitUntilParsed()
          .then(() => search.findMatch(message.query, message.direction));
      case 'setInTmux':
        tmuxWheel.isInTmux = message.isInTmux;
        return;
      case 'scrollRows':
        return output.waitUntilParsed().then(() => terminal.scrollLines(message.rowCount));
      case 'selectAll':
        return selection.selectAll();
      case 'copySelection':
        return selection.copySelection();
    }
  };
}

let handleMessage: MessageHandler | undefined;
// Messages wait, in order, while a font loads.
let messageQueue: Promise<void> = Promise.resolve();
listenToHost((message) => {
  messageQueue = messageQueue
    .then(async () => {
      if (handleMessage) await handleMessage(message);
      else if (message.type === 'configure') handleMessage = await startPage(message.options);
    })
    .catch(reportError);
});
postToHost({ type: 'ready' });
