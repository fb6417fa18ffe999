import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
  type FakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { addKey } from '../../../test/support/keyFixtures';
import { MemoryStorage } from '../../../test/fakes/MemoryStorage';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';

let runtime: FakeRuntime;
beforeEach(async () => {
  runtime = await createFakeRuntime();
});
afterEach(() => act(() => closeSessions(runtime)));

test('offers Add and Import without profiles', async () => {
  await renderApp(runtime);
  expect(screen.getByRole('button', { name: 'Add server' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import from ssh_config' })).toBeOnTheScreen();
});

test('filters a long list by the search text', async () => {
  for (const index of [1, 2, 3, 4, 5, 6]) await addProfile(runtime, { name: `node-${index}` });
  await renderApp(runtime);
  await fillField('Search servers', 'NODE-4');
  expect(screen.getAllByText(/^node-/)).toHaveLength(1);
});

test('deletes a profile after confirmation', async () => {
  await addProfile(runtime);
  await renderApp(runtime);
  await pressControl('Actions for train-01');
  await pressControl('Delete');
  await screen.findByText('Delete train-01?');
  await pressControl('Delete');
  expect(await screen.findByText('Add your first server')).toBeOnTheScreen();
});

test('lists a duplicated profile', async () => {
  await addProfile(runtime);
  await renderApp(runtime);
  await pressControl('Actions for train-01');
  await pressControl('Duplicate');
  expect(await screen.findByText('train-01 copy')).toBeOnTheScreen();
});

test('shows the server tabs after the host key is trusted', async () => {
  await addProfile(runtime);
  await renderApp(runtime);
  await pressControl('train-01, Not connected');
  await pressControl('Trust');
  expect(await screen.findByRole('tab', { name: 'Monitor' })).toBeOnTheScreen();
});

test('shows no chip for a credential that is in place', async () => {
  await addProfile(runtime, { authType: 'key', keyId: (await addKey(runtime)).id });
  await renderApp(runtime);
  await screen.findByText('train-01');
  expect(screen.queryByText('phone')).toBeNull();
});

test('connects to a new profile from its editor', async () => {
  await renderApp(runtime);
  await pressControl('Add server');
  await fillField('Host', 'ml@gpu.example');
  await pressControl('Save and connect');
  expect(await screen.findByText('Trust gpu.example?')).toBeOnTheScreen();
});

test('opens the alert thresholds of a new profile', async () => {
  await renderApp(runtime);
  await pressControl('Add server');
  await fillField('Host', 'ml@gpu.example');
  await pressControl('Alert thresholds');
  expect(await screen.findByText('GPU temperature')).toBeOnTheScreen();
});

describe('failed connection', () => {
  const findTerminalTab = () => screen.findByRole('tab', { name: 'Terminal' });

  test('continues with a key that replaces the missing one', async () => {
    await addKey(runtime);
    await addProfile(runtime, { authType: 'key' });
    await renderApp(runtime);
    for (const name of ['train-01, Not connected', 'Choose a key', 'phone', 'Trust'])
      await pressControl(name);
    expect(await findTerminalTab()).toBeOnTheScreen();
  });

  test('continues after the rejected key is installed', async () => {
    const { sshTransport } = runtime.adapters;
    sshTransport.acceptsKeys = false;
    sshTransport.replyToScript(/authorized_keys/, '');
    sshTransport.onChannel = () => (sshTransport.acceptsKeys = true);
    await addProfile(runtime, { authType: 'key', keyId: (await addKey(runtime)).id });
    await renderApp(runtime);
    for (const name of ['train-01, Not connected', 'Trust', 'Install key with password'])
      await pressControl(name);
    expect(await findTerminalTab()).toBeOnTheScreen();
  });

  test('retries after the profile is edited', async () => {
    const { sshTransport } = runtime.adapters;
    sshTransport.connectErrorCode = 'connectionRefused';
    await addProfile(runtime, {}, '');
    await renderApp(runtime);
    await pressControl('train-01, Not connected');
    await pressControl('Edit server');
    sshTransport.connectErrorCode = null;
    await fillField('Port', '2');
    await pressControl('Save');
    expect(await screen.findByText('Trust train-01?')).toBeOnTheScreen();
  });
});

describe('editing a connected profile', () => {
  async function saveField(label: string, text: string) {
    await connectProfile(runtime, (await addProfile(runtime)).id);
    await renderApp(runtime);
    for (const name of ['train-01, Connected', 'Server actions', 'Edit']) await pressControl(name);
    await fillField(label, text);
    await pressControl('Save');
  }

  test('closes the session when the host changes', async () => {
    await saveField('Host', 'other.example');
    await pressControl('Save anyway');
    await pressControl('Save and disconnect');
    expect(
      await screen.findByRole('button', { name: 'train-01, Not connected' }),
    ).toBeOnTheScreen();
  });

  test('keeps the session when the name changes', async () => {
    await saveField('Name', 'renamed');
    await screen.findByRole('heading', { name: 'renamed' });
    expect(runtime.adapters.sshTransport.openConnectionCount).toBe(1);
  });
});

test('opens the link of a sign-in banner while the attempt waits', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const transport = runtime.adapters.sshTransport;
  const createConnection = transport.createConnection.bind(transport);
  transport.createConnection = async (target, listener) => ({
    ...(await createConnection(target, listener)),
    authenticate: () =>
      new Promise(() => listener.onBanner('Sign in at https://login.example/a1.')),
  });
  await addProfile(runtime);
  await renderApp(runtime);
  await pressControl('train-01, Not connected');
  await pressControl('Trust');
  await pressControl('https://login.example/a1', 'link');
  expect(openUrl).toHaveBeenCalledWith('https://login.example/a1');
});

test('shows an error, not the empty state, when the profiles are unreadable', async () => {
  const storage = new MemoryStorage();
  await storage.setItem('profiles', 'corrupt');
  await renderApp(await createFakeRuntime({ storage }));
  expect(await screen.findByText('Could not read your servers')).toBeOnTheScreen();
});

test('shows the error boundary when a screen throws', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  runtime.adapters.HtmlView = () => {
    throw new Error('Render failed');
  };
  await addProfile(runtime);
  await renderApp(runtime);
  await pressControl('train-01, Not connected');
  await pressControl('Trust');
  expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();
  consoleSpy.mockRestore();
});
