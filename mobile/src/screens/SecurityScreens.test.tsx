import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
  type FakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { addKey, generateOpenSshKey } from '../../../test/support/keyFixtures';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';

// One file, because each screen test file loads the whole app.

let runtime: FakeRuntime;
beforeEach(async () => {
  runtime = await createFakeRuntime();
});
afterEach(() => act(() => closeSessions(runtime)));

const getProfiles = () => runtime.profiles.store.getState();
const expectText = async (text: string | RegExp) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const setForeground = (isForeground: boolean) =>
  act(async () => runtime.adapters.deviceEvents.setForeground(isForeground));

async function openScreen(...buttonNames: (string | RegExp)[]) {
  await renderApp(runtime);
  for (const name of buttonNames) await pressControl(name);
}

describe('server editor', () => {
  const openEditor = (name = 'train-01') => openScreen(`Actions for ${name}`, 'Edit');

  test('saves a pasted ssh command, with the password in the keychain', async () => {
    await openScreen('Add server');
    await fillField('Host', 'ssh -p 2222 ml@gpu.example');
    await fillField('Password', 'secret');
    await pressControl('Save');
    await expectText('ml@gpu.example:2222');
    expect(await runtime.passwords.readPassword(getProfiles())).toBe('secret');
  });

  test('asks for a pinned port with the numeric keypad', async () => {
    await openScreen('Add server', 'Pin a port');
    expect(await screen.findByLabelText('Port on the server')).toHaveProp('inputMode', 'numeric');
  });

  test('shows each error beside its field', async () => {
    await openScreen('Add server');
    await fillField('Port', '65536');
    await pressControl('Save');
    await expectText('Use a number from 1 to 65535');
    await expectText('Enter a host name or IP address');
  });

  test('asks before discarding typed text', async () => {
    await openScreen('Add server');
    await fillField('Host', 'gpu.example');
    await pressControl('Back');
    await expectText('Discard changes?');
  });

  test('saves a key, a jump host and a pinned port', async () => {
    const key = await addKey(runtime);
    const bastion = await addProfile(runtime, { name: 'bastion' });
    await addProfile(runtime);
    await openEditor();
    await pressControl('Key', 'radio');
    for (const name of ['Key, Choose a key', 'phone', 'Jump host, None', 'bastion', 'Pin a port'])
      await pressControl(name);
    await fillField('Port on the server', '8888');
    await pressControl('Pin');
    await pressControl('Save');
    expect(getProfiles()[1]).toMatchObject({
      authType: 'key',
      keyId: key.id,
      jumpHostId: bastion.id,
      pinnedServicePorts: [8888],
    });
  });

  test('refuses a jump host cycle', async () => {
    const { id } = await addProfile(runtime);
    await addProfile(runtime, { name: 'inner', jumpHostId: id });
    await openEditor();
    for (const name of ['Jump host, None', 'inner', 'Save']) await pressControl(name);
    await expectText(/that would be a loop/);
    expect(getProfiles()[0].jumpHostId).toBeNull();
  });

  test('names the servers whose passwords a new address drops', async () => {
    const { id } = await addProfile(runtime);
    await addProfile(runtime, { name: 'inner', jumpHostId: id });
    await openEditor();
    await fillField('Host', 'other.example');
    await pressControl('Save');
    await expectText(/asked for it again on train-01, inner/);
  });

  test('hides a protected profile after a failed prompt', async () => {
    await addProfile(runtime, { requireBiometric: true });
    runtime.adapters.biometrics.isMatch = false;
    await openEditor();
    await expectText('train-01 is protected');
    expect(screen.queryByLabelText('Host')).toBeNull();
  });

  test('keeps the protection on after a failed prompt', async () => {
    await addProfile(runtime, { requireBiometric: true });
    await openEditor();
    runtime.adapters.biometrics.isMatch = false;
    await pressControl(/^Require/, 'switch');
    expect(screen.getByRole('switch', { name: /^Require/ })).toBeChecked();
  });

  test.each([
    ['face', { ios: 'Face ID', android: 'face unlock' }],
    ['fingerprint', { ios: 'Touch ID', android: 'fingerprint' }],
  ])('labels a %s sensor for the platform', async (kind, labels) => {
    runtime.adapters.biometrics.kinds = [kind];
    await openScreen('Add server');
    await expectText(`Require ${labels[Platform.OS]}`);
  });
});

describe('profile card', () => {
  test('flags a missing key', async () => {
    await addProfile(runtime, { authType: 'key' });
    await openScreen();
    await expectText('Key needed');
  });

  test('flags a missing password', async () => {
    await addProfile(runtime, {}, '');
    await openScreen();
    await expectText('No saved password');
  });

  test('does not duplicate a protected profile after a failed prompt', async () => {
    await addProfile(runtime, { requireBiometric: true });
    runtime.adapters.biometrics.isMatch = false;
    await openScreen('Actions for train-01', 'Duplicate');
    expect(getProfiles()).toHaveLength(1);
  });

  test('names the dependants of a jump host before deleting it', async () => {
    await addProfile(runtime, { name: 'inner', jumpHostId: (await addProfile(runtime)).id });
    await openScreen('Actions for train-01', 'Delete');
    await expectText(/jump host of inner/);
  });

  test('names the forwards that a deletion removes', async () => {
    const { id } = await addProfile(runtime);
    await runtime.forwards.addStoppedForwards(id, [{ kind: 'socks', bindPort: 1080 }]);
    await openScreen('Actions for train-01', 'Delete');
    await expectText(/1 forward, alerts and job history are removed/);
  });

  describe('behind a deleted jump host', () => {
    beforeEach(async () => {
      const { id } = await addProfile(runtime);
      await addProfile(runtime, { name: 'inner', jumpHostId: id });
      await runtime.profiles.deleteProfile(id);
    });

    test('flags the route', async () => {
      await openScreen();
      await expectText('Jump host missing');
    });

    test('says why Duplicate fails', async () => {
      await openScreen('Actions for inner', 'Duplicate');
      await expectText(/jump host.*deleted/i);
    });
  });

  test('flags a jump host without a key', async () => {
    const { id } = await addProfile(runtime, { authType: 'key' });
    await addProfile(runtime, { name: 'inner', jumpHostId: id });
    await openScreen();
    await expectText('train-01 needs a key');
  });
});

describe('keys', () => {
  const openKey = (...buttonNames: string[]) =>
    openScreen('Keys', 'phone, Ed25519', ...buttonNames);

  test('creates a key with the chosen curve', async () => {
    await openScreen('Keys', 'Create key');
    await pressControl('ECDSA', 'radio');
    await pressControl('P-384', 'radio');
    await pressControl('Create');
    await expectText(/^ecdsa-sha2-nistp384 /);
  });

  test('says that a .pub file is the public half', async () => {
    runtime.adapters.textFiles.pickedFile = { name: 'id.pub', text: generateOpenSshKey().public };
    await openScreen('Keys', 'Import key', 'Choose key file');
    await expectText(/public half/);
  });

  test('restores a key that is not on this device from its details', async () => {
    const { private: text } = generateOpenSshKey();
    await runtime.keys.importKey('phone', text);
    await runtime.secrets.deleteSecrets((name) => name.startsWith('key'));
    runtime.adapters.textFiles.pickedFile = { name: 'phone', text };
    await openKey();
    await screen.findByText(/^Backups do not carry/);
    for (const name of ['Import key', 'Choose key file']) await pressControl(name);
    await waitFor(() => expect(screen.queryByText(/^Backups do not carry/)).toBeNull());
  });

  test('shares only the public key from Share', async () => {
    const { publicKey } = await addKey(runtime);
    await openKey('Share');
    expect(runtime.adapters.textFiles.sharedFiles).toEqual([
      { name: 'phone.pub', text: `${publicKey}\n` },
    ]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with isMatch=%s exports %i files after the confirmation', async (isMatch, fileCount) => {
    await addKey(runtime);
    runtime.adapters.biometrics.isMatch = isMatch;
    await openKey('Export private key', 'Export');
    expect(runtime.adapters.textFiles.sharedFiles).toHaveLength(fileCount);
  });

  test('names the affected servers before deleting a key', async () => {
    await addProfile(runtime, { authType: 'key', keyId: (await addKey(runtime)).id });
    await openKey('Delete key');
    await expectText(/train-01 cannot connect/);
  });

  test('keeps the key of a protected server after a failed prompt', async () => {
    const { id: keyId } = await addKey(runtime);
    await addProfile(runtime, { authType: 'key', keyId, requireBiometric: true });
    runtime.adapters.biometrics.isMatch = false;
    await openKey('Delete key', 'Delete');
    expect(runtime.keys.store.getState()).toHaveLength(1);
  });

  test('shows why an installation failed', async () => {
    await addKey(runtime);
    await addProfile(runtime);
    runtime.adapters.sshTransport.replyToScript(/authorized_keys/, '', 1);
    await openKey('Install on server', 'train-01', 'Trust');
    await expectText(/could not write to/);
  });
});

test('removes a trusted host after confirmation', async () => {
  await connectProfile(runtime, (await addProfile(runtime)).id);
  closeSessions(runtime);
  await openScreen('Settings', 'Trusted hosts, 1', 'Remove gpu.example:22', 'Remove');
  await expectText('No trusted hosts yet');
});

describe('app lock', () => {
  test('is turned on in Settings', async () => {
    await openScreen('Settings');
    await pressControl('App lock', 'switch');
    await waitFor(() => expect(runtime.settings.store.getState().appLock).toBe(true));
  });

  test('mounts nothing before the first unlock', async () => {
    await runtime.settings.updateSettings({ appLock: true });
    runtime = await createFakeRuntime({ storage: runtime.adapters.storage });
    runtime.adapters.biometrics.isMatch = false;
    await openScreen();
    await expectText('Tensorside is locked');
    expect(screen.queryByText('Sessions', { includeHiddenElements: true })).toBeNull();
  });

  test('hides an open dialog from screen readers', async () => {
    await runtime.settings.updateSettings({ appLock: true });
    await addProfile(runtime);
    await openScreen('Actions for train-01', 'Delete');
    await setForeground(false);
    expect(screen.queryByText('Delete train-01?')).toBeNull();
  });

  test('keeps typed text across a lock', async () => {
    await runtime.settings.updateSettings({ appLock: true });
    await openScreen('Add server');
    await fillField('Host', 'gpu.example');
    await setForeground(false);
    await setForeground(true);
    expect(await screen.findByDisplayValue('gpu.example')).toBeOnTheScreen();
  });
});
