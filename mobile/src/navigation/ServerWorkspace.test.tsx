import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { pressControl } from '../../../test/support/renderApp';
import { App } from '../App';
import { ExternalDisplayApp } from '../ExternalDisplayApp';

let runtime;
let profileId;
const resizeWindow = (width) =>
  act(() => Dimensions.set({ window: { width, height: 1024, scale: 2, fontScale: 1 } }));
const queryPanel = (name) => screen.queryByLabelText(`${name} panel`);
const pressShortcut = (shortcutId) =>
  act(() => runtime.adapters.system.shortcuts.emit({ shortcutId, windowId: 'main' }));

/** Launches by link, with `otherRoot` as a further window or display. */
async function launchOnServer(otherRoot = null) {
  runtime.adapters.system.launchLink = `tensorside://connect?server=${profileId}`;
  await render(
    <>
      <View testID="other">{otherRoot}</View>
      <App adapters={runtime.adapters} />
    </>,
  );
  await screen.findByRole('button', { name: 'Server actions' });
}

async function lockApp() {
  runtime.adapters.biometrics.authenticate = async () => false;
  await act(async () => {
    await runtime.settings.updateSettings({ appLock: true });
    runtime.adapters.deviceEvents.setForeground(false);
    runtime.adapters.deviceEvents.setForeground(true);
  });
}

beforeEach(async () => {
  runtime = await createFakeRuntime();
  profileId = (await addProfile(runtime)).id;
  await connectProfile(runtime, profileId);
  await resizeWindow(1366);
});

afterEach(() => act(() => closeSessions(runtime)));

it('hides a panel from the rail', async () => {
  await launchOnServer();
  expect(queryPanel('Files')).toBeOnTheScreen();
  await pressControl('Files');
  expect(queryPanel('Files')).toBeNull();
});

it('reveals the requested tool again after the user has hidden it', async () => {
  await launchOnServer();
  await pressShortcut('showPorts');
  await pressControl('Ports');
  await pressShortcut('showPorts');
  expect(queryPanel('Ports')).toBeOnTheScreen();
});

it('keeps the sessions in a drawer below 1100 points', async () => {
  await resizeWindow(820);
  await launchOnServer();
  expect(screen.queryByRole('button', { name: 'train-01, Connected' })).toBeNull();
  await pressControl('Show sessions');
  expect(screen.getByRole('button', { name: 'train-01, Connected' })).toBeOnTheScreen();
});

it('hides the key bar when a keyboard is attached', async () => {
  await launchOnServer();
  expect(screen.getByLabelText('Escape')).toBeOnTheScreen();
  await act(() => runtime.adapters.system.keyboardAttachment.emit(true));
  expect(screen.queryByLabelText('Escape')).toBeNull();
});

it('connects to the first match of the server switcher on Enter', async () => {
  const { id } = await addProfile(runtime, { name: 'inference' });
  await launchOnServer();
  await pressShortcut('chooseServer');
  await fireEvent.changeText(await screen.findByLabelText('Server name'), 'infer');
  await fireEvent(screen.getByLabelText('Server name'), 'submitEditing');
  expect(runtime.windows.getWindowStateStore('main').getState().profileId).toBe(id);
});

it('lists the shortcuts in the help sheet', async () => {
  await launchOnServer();
  await pressShortcut('showHelp');
  expect(await screen.findByLabelText('Split right: ⌘ D')).toBeOnTheScreen();
});

it('shows a dialog only in the active window', async () => {
  await launchOnServer(<App adapters={runtime.adapters} windowId="second" />);
  await act(() => {
    runtime.adapters.system.windowEvents.emit({ windowId: 'second', type: 'focused' });
    void runtime.prompts.requestConfirmation({
      title: 'Proceed?',
      message: '',
      confirmLabel: 'Yes',
    });
  });
  expect(await screen.findAllByText('Proceed?')).toEqual([
    within(screen.getByTestId('other')).getByText('Proceed?'),
  ]);
});

it('locks every window', async () => {
  await launchOnServer(<App adapters={runtime.adapters} windowId="second" />);
  await lockApp();
  expect(screen.getAllByText('Tensorside is locked')).toHaveLength(2);
});

it('blanks the external display while the app is locked', async () => {
  await runtime.settings.updateSettings({ externalDisplayMode: 'dashboard' });
  await launchOnServer(<ExternalDisplayApp adapters={runtime.adapters} />);
  const display = within(screen.getByTestId('other'));
  expect(display.getByText('train-01')).toBeOnTheScreen();
  await lockApp();
  expect(display.queryAllByText(/./, { includeHiddenElements: true })).toEqual([]);
});
