import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';

import { MemoryFileSystem } from '../../../dev/MemoryFileSystem';
import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { MAX_TEXT_BYTES } from '../services/files/textFiles';

const HtmlView = ({ accessibilityLabel, onMessage }) => (
  <View {...{ accessibilityLabel, onMessage }} />
);

async function editText(text) {
  await fireEvent(
    await screen.findByLabelText('Editor'),
    'message',
    JSON.stringify({ type: 'change', text }),
  );
}

let runtime;
let remoteFiles;

beforeEach(async () => {
  runtime = await createFakeRuntime({ HtmlView });
  remoteFiles = runtime.adapters.sshTransport.sftpClient = new MemoryFileSystem();
  for (const path of ['/notes.txt', '/.hidden', '/runs/log.txt'])
    remoteFiles.writeBytes(path, new TextEncoder().encode('old'));
});
afterEach(() => closeSessions(runtime));

async function openFiles() {
  await connectProfile(runtime, (await addProfile(runtime)).id);
  await renderApp(runtime);
  await pressControl('train-01, Connected');
  await pressControl('Files', 'tab');
}

test('shows hidden files after the switch is turned on', async () => {
  await openFiles();
  await screen.findByText('notes.txt');
  expect(screen.queryByText('.hidden')).toBeNull();
  await pressControl('Server: options');
  await pressControl('Show hidden files', 'switch');
  expect(await screen.findByText('.hidden', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('says that it waits while panes hold every session channel', async () => {
  runtime.adapters.sshTransport.maxSessionCount = 1;
  await openFiles();
  expect(
    await screen.findByText(/^This server allows no more at once/, {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

test('deletes a directory only after confirmation', async () => {
  await openFiles();
  await pressControl('Select runs', 'checkbox');
  await pressControl('Delete');
  await screen.findByText('Delete runs from the server?');
  expect(remoteFiles.listPaths()).toContain('/runs');
  await pressControl('Delete');
  await waitFor(() => expect(remoteFiles.listPaths()).toEqual(['/.hidden', '/notes.txt']));
});

test('asks again when a new name is taken', async () => {
  await openFiles();
  await pressControl('Select notes.txt', 'checkbox');
  await pressControl('More actions');
  await pressControl('Rename');
  await fillField('Name', 'runs');
  await pressControl('Save');
  expect(await screen.findByText('Something with that name is already there.')).toBeOnTheScreen();
});

test('saves an edited text file', async () => {
  await openFiles();
  await pressControl('notes.txt');
  await pressControl('Edit');
  await editText('new');
  await pressControl('Save');
  await screen.findByText('Saved notes.txt');
  expect(new TextDecoder().decode(remoteFiles.readBytes('/notes.txt'))).toBe('new');
});

test('keeps a trailing space in a new name', async () => {
  await openFiles();
  await pressControl('Select notes.txt', 'checkbox');
  await pressControl('More actions');
  await pressControl('Rename');
  await fillField('Name', 'notes ');
  await pressControl('Save');
  await waitFor(() => expect(remoteFiles.listPaths()).toContain('/notes '));
});

test('creates a file again that was deleted during the edit', async () => {
  await openFiles();
  await pressControl('notes.txt');
  await pressControl('Edit');
  await editText('new');
  await remoteFiles.removeFile('/notes.txt');
  await pressControl('Save');
  await pressControl('Create again');
  await screen.findByText('Saved notes.txt');
  expect(new TextDecoder().decode(remoteFiles.readBytes('/notes.txt'))).toBe('new');
});

test('uploads to the home directory before the server panel has loaded', async () => {
  remoteFiles.getRealPath = () => new Promise(() => {});
  runtime.adapters.localFiles.writeBytes('/data.csv', new Uint8Array(1));
  await openFiles();
  await pressControl('Select data.csv', 'checkbox');
  await pressControl('Upload');
  expect(await screen.findByText('to ~')).toBeOnTheScreen();
});

test('keeps a failure in view after a later transfer succeeds', async () => {
  await openFiles();
  await pressControl('Select notes.txt', 'checkbox');
  await remoteFiles.removeFile('/notes.txt');
  await pressControl('Download');
  await pressControl('Select runs', 'checkbox');
  await pressControl('Download');
  await screen.findByText('Downloaded 1 file. Another transfer failed.');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says that the device has only hidden files', async () => {
  runtime.adapters.localFiles.writeBytes('/.env', new Uint8Array(1));
  await openFiles();
  expect(await screen.findByText('This folder has only hidden files.')).toBeOnTheScreen();
});

test('fills the device panel during a download', async () => {
  const openFile = remoteFiles.openFile.bind(remoteFiles);
  remoteFiles.openFile = (path) => (path === '/notes.txt' ? openFile(path) : new Promise(() => {}));
  await openFiles();
  await pressControl('Select notes.txt', 'checkbox');
  await pressControl('Select runs', 'checkbox');
  await pressControl('Download');
  expect(await within(screen.getByTestId('local-panel')).findByText('notes.txt')).toBeOnTheScreen();
});

test('shows the progress of a long delete', async () => {
  let finishDelete;
  const removal = new Promise((resolve) => (finishDelete = resolve));
  remoteFiles.removeDirectory = () => removal;
  await openFiles();
  await pressControl('Select runs', 'checkbox');
  await pressControl('Delete');
  await screen.findByText('Delete runs from the server?');
  await pressControl('Delete');
  expect(await screen.findByText('1 item deleted')).toBeOnTheScreen();
  await act(() => finishDelete());
});

test('says so when the server has no SFTP', async () => {
  runtime.adapters.sshTransport.sftpClient = null;
  await openFiles();
  expect(await screen.findByText(/does not offer SFTP/)).toBeOnTheScreen();
});

test('asks before a disconnect cancels a transfer', async () => {
  remoteFiles.openFile = () => new Promise(() => {});
  await openFiles();
  await pressControl('Select notes.txt', 'checkbox');
  await pressControl('Download');
  await pressControl('Server actions');
  await pressControl('Disconnect');
  expect(await screen.findByText('Disconnect from train-01?')).toBeOnTheScreen();
});

test('reconnects from the editor without losing typed text', async () => {
  await openFiles();
  await pressControl('notes.txt');
  await pressControl('Edit');
  await editText('new');
  await act(() => runtime.sessions.getSessions()[0].disconnect());
  await pressControl('Reconnect');
  await pressControl('Save');
  await screen.findByText('Saved notes.txt');
  expect(new TextDecoder().decode(remoteFiles.readBytes('/notes.txt'))).toBe('new');
});

test('clears the selection on Android Back', async () => {
  await openFiles();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Select notes.txt', 'checkbox');
  await act(() => addListener.mock.lastCall[1]());
  expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
});

test('saves edited text after its session was closed elsewhere and reconnected', async () => {
  await openFiles();
  await pressControl('notes.txt');
  await pressControl('Edit');
  await editText('new');
  await act(() => closeSessions(runtime));
  await pressControl('Reconnect');
  await screen.findByText('Reconnected');
  await pressControl('Save');
  await screen.findByText('Saved notes.txt');
  expect(new TextDecoder().decode(remoteFiles.readBytes('/notes.txt'))).toBe('new');
});

test('returns to Sessions from the viewer of a closed session', async () => {
  await openFiles();
  await pressControl('notes.txt');
  await screen.findByRole('button', { name: 'Edit' });
  await act(() => closeSessions(runtime));
  await pressControl('Back');
  expect(await screen.findByRole('heading', { name: 'Sessions' })).toBeOnTheScreen();
});

test.each([
  [Uint8Array.of(0xe9), /is not UTF-8 text/],
  [new TextEncoder().encode('a\r\nb\n'), /mixes kinds of line ends/],
])('says why the content %j cannot be edited', async (content, expectedText) => {
  remoteFiles.writeBytes('/notes.txt', content);
  await openFiles();
  await pressControl('notes.txt');
  await pressControl('Edit');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('loads a file that was opened offline after the reconnect', async () => {
  await openFiles();
  await screen.findByText('notes.txt');
  const [session] = runtime.sessions.getSessions();
  await act(() => session.disconnect());
  await pressControl('notes.txt');
  await screen.findByText('Could not open the file');
  await act(() => session.connect());
  expect(await screen.findByText('old')).toBeOnTheScreen();
});

test('keeps the editor open with an edit that arrives during a save', async () => {
  await openFiles();
  await pressControl('notes.txt');
  await pressControl('Edit');
  await editText('new');
  let resumeSave;
  const promise = new Promise((resolve) => (resumeSave = resolve));
  remoteFiles.getRealPath = (path) => promise.then(() => path);
  await pressControl('Save');
  await editText('newer');
  await act(() => resumeSave());
  await screen.findByText('Saved notes.txt');
  await pressControl('Save');
  await waitFor(() =>
    expect(new TextDecoder().decode(remoteFiles.readBytes('/notes.txt'))).toBe('newer'),
  );
});

test('says why a file in the log viewer cannot be edited', async () => {
  remoteFiles.writeBytes('/notes.txt', new TextEncoder().encode('line\n'.repeat(MAX_TEXT_BYTES)));
  await openFiles();
  for (const name of ['notes.txt', 'File actions', 'Edit']) await pressControl(name);
  expect(await screen.findByText(/^Only files up to/)).toBeOnTheScreen();
});
