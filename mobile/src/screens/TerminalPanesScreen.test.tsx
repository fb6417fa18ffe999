import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Profiler, useEffect, useImperativeHandle, useState } from 'react';

import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { FakeProbeServer } from '../../../test/fakes/FakeProbeServer';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { App } from '../App';
import { CodedError } from '../types/errors';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: async () => 'copied',
}));

let runtime;
let profile;
/** Every page that has been mounted, in order. */
let pages;

function FakeHtmlView({ ref, ...props }) {
  const [messages] = useState([]);
  useImperativeHandle(ref, () => ({
    postMessage: (text) => void messages.push(JSON.parse(text)),
    requestFocus() {},
  }));
  useEffect(() => {
    const page = pages.find((candidate) => candidate.messages === messages);
    if (page) return void Object.assign(page, props);
    pages.push({ messages, ...props });
    props.onMessage(JSON.stringify({ type: 'ready' }));
  });
  return null;
}

const getShells = () =>
  runtime.adapters.sshTransport.channels.filter(({ kind }) => kind === 'shell');
const sendFromPage = (message) => act(async () => pages.at(-1).onMessage(JSON.stringify(message)));
const getMessages = (type, page = pages.at(-1)) =>
  page.messages.filter((message) => message.type === type);

async function openTerminal() {
  await renderApp(runtime);
  await pressControl('train-01, Connected');
  await screen.findByRole('button', { name: 'Ctrl' });
}

async function splitPane(paneNumber) {
  await pressControl(`Split and other actions for pane ${paneNumber}`);
  await pressControl('Split down');
}

beforeEach(async () => {
  pages = [];
  runtime = await createFakeRuntime({ HtmlView: FakeHtmlView });
  // The monitor starts with the session, and holds its channel until a probe is answered.
  new FakeProbeServer(runtime.adapters.sshTransport);
  profile = await addProfile(runtime);
  await connectProfile(runtime, profile.id);
});
afterEach(() => act(() => closeSessions(runtime)));

test('applies a latched Ctrl to one soft-keyboard key', async () => {
  await openTerminal();
  await pressControl('Ctrl');
  expect(screen.getByRole('button', { name: 'Ctrl' })).toBeSelected();
  await sendFromPage({ type: 'input', text: '\x1b[0n' });
  await sendFromPage({ type: 'keystroke', text: 'r' });
  await sendFromPage({ type: 'keystroke', text: 'r' });
  expect(getShells()[0].input).toBe('\x1b[0n\x12r');
});

test('repeats an arrow while it is held', async () => {
  await openTerminal();
  await userEvent.longPress(screen.getByRole('button', { name: 'Up arrow' }), { duration: 600 });
  expect(getMessages('pressKey').length).toBeGreaterThan(1);
});

test('renders nothing for terminal output', async () => {
  const onRender = jest.fn();
  await render(
    <Profiler id="app" onRender={onRender}>
      <App adapters={runtime.adapters} />
    </Profiler>,
  );
  await pressControl('train-01, Connected');
  await screen.findByRole('button', { name: 'Ctrl' });
  onRender.mockClear();
  await act(() => {
    for (let index = 0; index < 100; index += 1) getShells()[0].emitOutput('line\r\n');
    pages[0].onMessage(JSON.stringify({ type: 'acknowledge', endOffset: 6 }));
  });
  expect(getMessages('output')).not.toEqual([]);
  expect(onRender).not.toHaveBeenCalled();
});

test('keeps the first page mounted on a split', async () => {
  await openTerminal();
  await splitPane(1);
  expect(pages).toHaveLength(2);
});

test('moves the keyboard focus to the new pane on a split', async () => {
  await openTerminal();
  await splitPane(1);
  expect(pages.map(({ messages }) => messages.at(-1).type)).toEqual(['blur', 'focus']);
});

test('restores the output in a new page after the OS ends the page process', async () => {
  await openTerminal();
  getShells()[0].emitOutput('before');
  await act(async () => pages[0].onProcessTerminated());
  expect(getMessages('output', pages[1]).map(({ base64 }) => atob(base64))).toEqual(['before']);
  expect(getShells().map(({ isClosed }) => isClosed)).toEqual([false]);
});

test('takes the keys from a pane while another tab covers it', async () => {
  await openTerminal();
  await pressControl('Ports', 'tab');
  expect(pages[0].messages.slice(-2)).toEqual([
    { type: 'setVisible', isVisible: false },
    { type: 'blur' },
  ]);
});

test('restarts an exited shell', async () => {
  await openTerminal();
  await act(async () => getShells()[0].emitClose(3));
  expect(screen.getByText('Exited with code 3.')).toBeOnTheScreen();
  await pressControl('Restart');
  expect(getShells().map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('names MaxSessions when the server refuses a pane', async () => {
  await openTerminal();
  runtime.adapters.sshTransport.onChannel = () => {
    throw new CodedError('sessionLimit', 'open failed');
  };
  await splitPane(1);
  expect(await screen.findByText(/MaxSessions/)).toBeOnTheScreen();
});

test('pastes several lines after confirmation', async () => {
  await openTerminal();
  await sendFromPage({ type: 'confirmPaste', text: 'one\ntwo' });
  expect(screen.getByText('Paste 2 lines?')).toBeOnTheScreen();
  await pressControl('Paste');
  expect(getMessages('paste')).toEqual([{ type: 'paste', text: 'one\ntwo', isConfirmed: true }]);
});

test('shows a notice when the server writes the clipboard', async () => {
  await openTerminal();
  await sendFromPage({ type: 'copy', text: 'yanked', isFromServer: true });
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('yanked');
  expect(screen.getByText('The server copied 6 characters to your clipboard.')).toBeOnTheScreen();
});

test('sets the font size that a pinch reports', async () => {
  await openTerminal();
  await sendFromPage({ type: 'pinch', fontSize: 18 });
  expect([...new Set(getMessages('configure').map(({ options }) => options.fontSize))]).toEqual([
    12, 18,
  ]);
});

test('inserts a snippet that was found by its command', async () => {
  await runtime.snippets.saveSnippet({ title: 'GPUs', command: 'nvidia-smi', scope: profile.id });
  await runtime.snippets.saveSnippet({ title: 'Disk', command: 'df -h', scope: 'global' });
  await openTerminal();
  await pressControl('Snippets');
  await fillField('Search snippets', 'NVIDIA');
  expect(screen.queryByText('Disk')).toBeNull();
  await pressControl('Insert GPUs');
  expect(getShells()[0].input).toBe('nvidia-smi');
});

test('opens the keyboard when the page asks for it', async () => {
  await openTerminal();
  await sendFromPage({ type: 'keyboardRequest' });
  expect(runtime.adapters.system.keyboardRequestCount).toBe(1);
});

test('inserts a draft without Enter', async () => {
  await openTerminal();
  await pressControl('Compose');
  await fillField('Compose text', 'ls --all "x"');
  await pressControl('Insert without Enter');
  expect(getShells()[0].input).toBe('ls --all "x"');
});

describe('Run on a snippet', () => {
  beforeEach(async () => {
    await runtime.snippets.saveSnippet({ title: 'List', command: 'ls', scope: 'global' });
    await openTerminal();
  });
  async function runSnippet() {
    await act(() =>
      runtime.windows.openPaneGroup(profile.id, 'main').showSheet({ kind: 'snippets' }),
    );
    await pressControl('Run List');
  }

  test('clears typed text after a confirmation', async () => {
    await sendFromPage({ type: 'keystroke', text: 'rm -r ' });
    await runSnippet();
    await pressControl('Clear and run');
    expect(getShells()[0].input).toBe('rm -r \x05 \x15ls\r');
  });

  test('refuses to continue an unfinished command', async () => {
    await sendFromPage({ type: 'keystroke', text: 'rm -r \\\r' });
    await runSnippet();
    expect(screen.getByText(/The snippet was not run/)).toBeOnTheScreen();
  });

  test('says that the shell is disconnected', async () => {
    await act(() => runtime.sessions.getServices(profile.id).session.disconnect());
    await runSnippet();
    expect(screen.getByText(/the shell is not connected/)).toBeOnTheScreen();
  });

  test('says that no pane is open', async () => {
    await pressControl('Close pane 1');
    await runSnippet();
    expect(screen.getByText(/Open a terminal first/)).toBeOnTheScreen();
  });
});

describe('Snippets screen', () => {
  beforeEach(async () => {
    for (const title of ['First', 'Second'])
      await runtime.snippets.saveSnippet({ title, command: 'ls', scope: 'global' });
    await renderApp(runtime);
    await pressControl('Snippets');
  });
  const getTitles = () =>
    screen.getAllByText(/^(First|Second)$/).map(({ props }) => props.children);

  test('names the missing fields of a new snippet', async () => {
    await pressControl('Add snippet');
    await pressControl('Save');
    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Enter a title.',
      'Enter a command.',
    ]);
  });

  test('deletes a snippet after confirmation', async () => {
    await pressControl('Edit First');
    await pressControl('Delete snippet');
    await pressControl('Delete');
    expect(getTitles()).toEqual(['Second']);
  });

  test('reorders with a screen reader action', async () => {
    await fireEvent(screen.getByLabelText('Reorder Second'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(getTitles()).toEqual(['Second', 'First']);
  });
});
