import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import {
  addProfile,
  closeSessions,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { FAKE_PASSWORD } from '../../../../test/fakes/FakeSshTransport';
import { fillField, pressControl, renderApp } from '../../../../test/support/renderApp';

let runtime;

beforeEach(async () => {
  runtime = await createFakeRuntime();
});
afterEach(() => act(() => closeSessions(runtime)));

describe('a failed first connection', () => {
  beforeEach(async () => {
    runtime.adapters.sshTransport.connectErrorCode = 'connectionRefused';
    await addProfile(runtime);
    await renderApp(runtime);
    for (const name of ['train-01, Not connected', 'Details']) await pressControl(name);
  });

  test('shows the step that failed', async () => {
    expect(
      await screen.findByLabelText(/^Reaching the server, gpu\.example:22, failed after/),
    ).toBeOnTheScreen();
  });

  test('shows the technical cause', async () => {
    expect(await screen.findByText('connectionRefused: Fake connect failed')).toBeOnTheScreen();
  });

  test('copies its details', async () => {
    const copySpy = jest.spyOn(Clipboard, 'setStringAsync');
    await pressControl('Copy details');
    expect(copySpy).toHaveBeenCalledWith(
      expect.stringMatching(/Reaching the server .*\nconnectionRefused: Fake connect failed$/),
    );
  });
});

describe('a lost connection', () => {
  const CAUSE = 'connectionLost: Fake connection closed';
  let profile;

  beforeEach(async () => {
    // Without a saved password there is no automatic retry to race with.
    profile = await addProfile(runtime, {}, '');
    await renderApp(runtime);
    for (const name of ['train-01, Not connected', 'Trust']) await pressControl(name);
    await fillField('Password', FAKE_PASSWORD);
    await pressControl('Sign in');
    await screen.findByRole('tab', { name: 'Terminal' });
    await act(() => runtime.adapters.sshTransport.dropConnections());
    await pressControl(/Details$/);
  });

  test('shows the technical cause from the banner', async () => {
    expect(await screen.findByText(CAUSE)).toBeOnTheScreen();
  });

  test('keeps its details on screen through the next attempt', async () => {
    runtime.adapters.sshTransport.connectErrorCode = 'timeout';
    await act(() => runtime.sessions.openSession(profile.id).connect());
    expect(screen.getByText(CAUSE)).toBeOnTheScreen();
  });
});
