import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Linking } from 'react-native';

import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));

const CARD_TITLE = 'Tensorside on a big screen';
const DAY_MS = 86_400_000;

let runtime;
let profile;
beforeEach(async () => {
  jest.clearAllMocks();
  runtime = await createFakeRuntime();
  profile = await addProfile(runtime);
});
afterEach(() => closeSessions(runtime));

async function openSyncForm() {
  await renderApp(runtime);
  await pressControl('Settings');
  await pressControl('Sync, Off');
  await fillField('Sync server', 'sync.example.org');
}

test('refuses a mistyped sync code', async () => {
  await openSyncForm();
  await pressControl('I have a code', 'radio');
  await fillField('Sync code', 'ABCD-EFGH');
  await pressControl('Turn on sync');
  expect(await screen.findByText(/incomplete or mistyped/)).toBeOnTheScreen();
});

test('names an unreachable address when sync is turned on', async () => {
  await openSyncForm();
  await pressControl('Turn on sync');
  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
});

test.each([
  ['hidden', 13, 0],
  ['hidden', 15, 1],
  ['never', 400, 0],
])(
  'a desktop card that is %s for %d days appears %d times',
  async (desktopCard, dayCount, expectedCount) => {
    await runtime.settings.updateSettings({
      desktopCard,
      desktopCardHiddenAt: Date.now() - dayCount * DAY_MS,
    });
    await renderApp(runtime);
    expect(screen.queryAllByText(CARD_TITLE)).toHaveLength(expectedCount);
  },
);

test('the desktop card opens the Workspace guide without a configured address', async () => {
  await renderApp(runtime);
  await pressControl(CARD_TITLE);
  expect(await screen.findByText('Everything side by side')).toBeOnTheScreen();
});

test('the desktop card opens the configured address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  runtime.adapters.buildSettings.desktopUrl = 'https://desktop.example.org';
  await renderApp(runtime);
  await pressControl(CARD_TITLE);
  expect(openUrl).toHaveBeenCalledWith('https://desktop.example.org');
});

test('keeps the screen on only once a server is connected', async () => {
  await renderApp(runtime);
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await act(() => connectProfile(runtime, profile.id));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});
