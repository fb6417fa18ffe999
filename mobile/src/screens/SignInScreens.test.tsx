import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { addKey, createUnsignedCertificate } from '../../../test/support/keyFixtures';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { getGrantedKeyIds } from '../services/agent/agentGrant';
import { createPayload } from '../services/sync/syncedItems';
import { PROFILE_POLICY } from '../services/sync/syncPolicies';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

let runtime;
let key;
beforeEach(async () => {
  runtime = await createFakeRuntime();
  key = await addKey(runtime);
});
afterEach(() => act(() => closeSessions(runtime)));

async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

describe('a key that stops working in an open session', () => {
  async function loseKey() {
    const profile = await addProfile(runtime, { authType: 'key', keyId: key.id }, '');
    const session = await connectProfile(runtime, profile.id);
    await renderApp(runtime);
    await pressControl(/^train-01, /);
    runtime.adapters.sshTransport.acceptsKeys = false;
    await act(async () => {
      runtime.adapters.sshTransport.dropConnections();
      await session.connect();
    });
  }

  test('can be installed', async () => {
    await loseKey();
    expect(await screen.findByText('Install key with password')).toBeOnTheScreen();
  });

  test('connects again two taps after its certificate expired', async () => {
    await runtime.keys.attachCertificate(key, createUnsignedCertificate(key, 1));
    await loseKey();
    expect(await screen.findByText('Certificate expired')).toBeOnTheScreen();
    runtime.adapters.sshTransport.acceptsKeys = true;
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(createUnsignedCertificate(key));
    await pressControls('Replace certificate', 'Paste certificate');
    expect(await screen.findByText('Reconnected')).toBeOnTheScreen();
  });
});

describe('agent forwarding in the editor', () => {
  const getKeyIds = () => {
    const profiles = runtime.profiles.store.getState();
    return getGrantedKeyIds(profiles[0], profiles);
  };

  beforeEach(async () => {
    await addProfile(runtime, {}, '');
    await renderApp(runtime);
    await pressControls('Actions for train-01', 'Edit');
    await pressControl('Agent forwarding', 'switch');
    await pressControl('phone', 'checkbox');
    await pressControl('Save');
  });

  test('grants the ticked key', () => {
    expect(getKeyIds()).toEqual([key.id]);
  });

  test('ends with its switch', async () => {
    await pressControls('Actions for train-01', 'Edit');
    await pressControl('Agent forwarding', 'switch');
    await pressControl('Save');
    expect(getKeyIds()).toEqual([]);
  });

  test('ends with a change of address', async () => {
    await pressControls('Actions for train-01', 'Edit');
    await fillField('Host', 'other.example');
    await pressControl('Save');
    expect(getKeyIds()).toEqual([]);
  });

  test('is named when its key is deleted', async () => {
    await pressControls('Keys', /^phone, /, 'Delete key');
    expect(await screen.findByText(/no longer forwarded to train-01/)).toBeOnTheScreen();
  });

  test('stays out of the sync payload', () => {
    const payload = createPayload(PROFILE_POLICY, runtime.profiles.store.getState()[0]);
    expect(JSON.stringify(payload)).not.toContain(key.id);
  });
});
