import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import {
  addProfile,
  closeSessions,
  createFakeRuntime,
  type FakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import {
  addKey,
  createUnsignedCertificate,
  generateOpenSshKey,
} from '../../../test/support/keyFixtures';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { getGrantedKeyIds } from '../services/agent/agentGrant';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

let runtime: FakeRuntime;
beforeEach(async () => {
  runtime = await createFakeRuntime();
});
afterEach(() => act(() => closeSessions(runtime)));

const getProfiles = () => runtime.profiles.store.getState();
const getForwards = () => Object.values(runtime.forwards.store.getState()).flat();
const expectText = async (text: string | RegExp) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

async function openScreen(...buttonNames: (string | RegExp)[]) {
  await renderApp(runtime);
  for (const name of buttonNames) await pressControl(name);
}

describe('pasted command', () => {
  async function saveCommand(command: string) {
    await openScreen('Add server');
    await fillField('Host', command);
    await pressControl('Save');
  }

  test('adds its forwards', async () => {
    await saveCommand('ssh -L 8080:localhost:80 -L 6006:localhost:6006 ml@gpu.example');
    await expectText('ml@gpu.example');
    expect(getForwards().map(({ bindPort }) => bindPort)).toEqual([8080, 6006]);
  });

  test('grants no key for -A by itself', async () => {
    await addKey(runtime);
    await saveCommand('ssh -A ml@gpu.example');
    await expectText('ml@gpu.example');
    expect(getProfiles()[0].agentGrant).toBeUndefined();
  });

  test('adds its jump host', async () => {
    await saveCommand('ssh -J ops@edge.example ml@gpu.example');
    await expectText('via edge.example');
  });

  test('selects the key that -i names', async () => {
    const key = await addKey(runtime);
    await saveCommand('ssh -i "/my keys/phone" ml@gpu.example');
    await expectText('ml@gpu.example');
    expect(getProfiles()).toMatchObject([{ authType: 'key', keyId: key.id }]);
  });
});

describe('Paste new address', () => {
  async function pasteAddress(text: string) {
    await addProfile(runtime, {}, '');
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(text);
    await openScreen('Actions for train-01', 'Paste new address');
  }

  test('changes the address and keeps the name', async () => {
    await pasteAddress('ssh -p 40122 root@203.0.113.7');
    await pressControl('Save');
    await expectText('root@203.0.113.7:40122');
    expect(getProfiles()).toMatchObject([{ name: 'train-01' }]);
  });

  test('refuses other text', async () => {
    await pasteAddress('see you at noon');
    await expectText(/^Copy the server’s ssh command/);
  });
});

describe('ssh_config import', () => {
  async function chooseConfig(text: string | null) {
    runtime.adapters.textFiles.pickedFile = { name: 'config', text };
    await openScreen('Import ssh_config', 'Choose file');
  }

  test('imports only the ticked hosts', async () => {
    await chooseConfig('Host a b\n User ml');
    await pressControl('a', 'checkbox');
    await pressControl('Import 1 host');
    expect(getProfiles()).toMatchObject([{ name: 'b' }]);
  });

  test('asks for a username that the file lacks', async () => {
    await chooseConfig('Host a');
    await pressControl('Import 1 host');
    await expectText('Enter the username you sign in with');
  });

  test('imports a missing key on the spot', async () => {
    await chooseConfig('Host a\n User ml\n IdentityFile ~/.ssh/lab');
    await expectText('lab missing');
    runtime.adapters.textFiles.pickedFile = { name: 'lab (1)', text: generateOpenSshKey().private };
    for (const name of ['Import lab', 'Choose key file', 'Import 1 host']) await pressControl(name);
    expect(getProfiles()[0].keyId).toBe(runtime.keys.store.getState()[0].id);
  });

  test('assigns one key to every host whose key is missing', async () => {
    const key = await addKey(runtime);
    await openScreen('Import ssh_config');
    await fillField(
      'ssh_config text',
      'Host a\nUser ml\nIdentityFile x\nHost b\nUser ml\nIdentityFile y',
    );
    for (const name of ['Read hosts', 'Use another key', 'phone', 'Import 2 hosts'])
      await pressControl(name);
    expect(getProfiles().map(({ keyId }) => keyId)).toEqual([key.id, key.id]);
  });

  test('marks a host that is already added', async () => {
    await addProfile(runtime);
    await chooseConfig('Host gpu.example\n User ml');
    await expectText('Already added');
  });

  test('leaves a host with an uncertain route unticked', async () => {
    await chooseConfig('Host a\n Include proxy.conf');
    expect(await screen.findByRole('checkbox', { name: 'a' })).not.toBeChecked();
  });

  test('refuses a file over 1 MiB', async () => {
    await chooseConfig(null);
    await expectText(/larger than 1 MiB/);
  });

  test('gives two paths with one file name a key each', async () => {
    await chooseConfig(
      'User ml\nHost a\nIdentityFile ~/.ssh/lab/id_ed25519\nHost b\nIdentityFile ~/.ssh/id_ed25519',
    );
    for (const name of ['Import lab/id_ed25519', 'Import id_ed25519']) {
      runtime.adapters.textFiles.pickedFile = {
        name: 'id_ed25519',
        text: generateOpenSshKey().private,
      };
      await pressControl(name);
      await pressControl('Choose key file');
    }
    await pressControl('Import 2 hosts');
    const keyIds = runtime.keys.store.getState().map(({ id }) => id);
    expect(getProfiles().map(({ keyId }) => keyId)).toEqual([keyIds[0], keyIds[1]]);
  });

  test('offers ForwardAgent unticked', async () => {
    await addKey(runtime);
    await chooseConfig('Host a\nUser ml\nForwardAgent yes');
    expect(await screen.findByRole('switch', { name: 'Agent forwarding' })).not.toBeChecked();
  });

  test('grants the keys that are ticked for ForwardAgent', async () => {
    const key = await addKey(runtime);
    await chooseConfig('Host a\nUser ml\nForwardAgent yes');
    await pressControl('Agent forwarding', 'switch');
    await pressControl('phone', 'checkbox');
    await pressControl('Import 1 host');
    expect(getGrantedKeyIds(getProfiles()[0], getProfiles())).toEqual([key.id]);
  });

  test('attaches a CertificateFile to the key of its host', async () => {
    const { key } = await runtime.keys.importKey('lab', generateOpenSshKey().private);
    await chooseConfig(
      'Host a\nUser ml\nIdentityFile ~/.ssh/lab\nCertificateFile ~/.ssh/lab-cert.pub',
    );
    runtime.adapters.textFiles.pickedFile = {
      name: 'lab-cert.pub',
      text: createUnsignedCertificate(key),
    };
    for (const name of ['Attach lab-cert.pub', 'Choose certificate file']) await pressControl(name);
    await expectText('lab has a certificate');
  });

  test('imports a forward', async () => {
    await chooseConfig('Host a\nUser ml\nLocalForward 8888 localhost:8888');
    await pressControl('Import 1 host');
    expect(getForwards()).toMatchObject([{ kind: 'local', bindPort: 8888 }]);
  });

  test('leaves RemoteCommand out by default', async () => {
    await chooseConfig('Host a\nUser ml\nRemoteCommand htop');
    await pressControl('Import 1 host');
    expect(getProfiles()[0].startupMode).not.toBe('command');
  });

  test('imports a RemoteCommand that is turned on', async () => {
    await chooseConfig('Host a\nUser ml\nRemoteCommand htop');
    await pressControl('Run on connecting', 'switch');
    await pressControl('Import 1 host');
    expect(getProfiles()).toMatchObject([{ startupMode: 'command', startupCommand: 'htop' }]);
  });

  test('adds the hosts of an included file', async () => {
    await chooseConfig('Include conf.d/*');
    runtime.adapters.textFiles.pickedFile = { name: 'lab', text: 'Host a\nUser ml' };
    await pressControl(/^Add conf.d/);
    await pressControl('Import 1 host');
    expect(getProfiles()).toMatchObject([{ name: 'a' }]);
  });
});
