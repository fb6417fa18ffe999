import fixture from '../../../../dev/fixtures/version1Device.json';
import { MemoryFileSystem } from '../../../../dev/MemoryFileSystem';
import {
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { FAKE_PASSWORD } from '../../../../test/fakes/FakeSshTransport';
import { answerInputs, PASSPHRASE, runKeyDerivations } from '../../../../test/support/keyFixtures';
import { createVersion1Adapters, getVersion1Value } from '../../../../test/support/version1Device';
import { waitUntil } from '../../../../test/support/waitUntil';

const [jumpHost, profile, , rejectedProfile] = getVersion1Value('profiles');

let runtime;

const listValues = (valuesByProfile) => Object.values(valuesByProfile).flat();

async function launchOnce() {
  return createFakeRuntime(createVersion1Adapters());
}

async function launchTwice() {
  const adapters = createVersion1Adapters();
  await (await createFakeRuntime(adapters)).records.saveCaches();
  return createFakeRuntime(adapters);
}

async function launchOnFullDisk() {
  const adapters = createVersion1Adapters();
  adapters.storage.maxByteCount = 0;
  return createFakeRuntime(adapters);
}

async function relaunchAfterFullDisk() {
  const { adapters, records } = await launchOnFullDisk();
  await records.saveCaches();
  adapters.storage.maxByteCount = Infinity;
  return createFakeRuntime({ ...adapters });
}

async function connectPinnedPort() {
  await runtime.appLock.unlockApp();
  await connectProfile(runtime, profile.id);
  return waitUntil(() => [...runtime.adapters.tcpSockets.listeners.keys()][0]);
}

afterEach(() => closeSessions(runtime));

describe.each([
  ['the first launch', launchOnce],
  ['the second launch', launchTwice],
  ['a launch on a full disk', launchOnFullDisk],
  ['the launch after one on a full disk', relaunchAfterFullDisk],
])('version-1 data at %s', (_description, launchApp) => {
  beforeEach(async () => {
    runtime = await launchApp();
  });

  test('is readable', () => {
    expect(runtime.records.store.getState().status).toBe('ready');
  });

  test('changes the settings only by adding predictive echo', () => {
    expect(runtime.settings.store.getState()).toEqual({
      ...getVersion1Value('settings'),
      predictiveEcho: true,
    });
  });

  test.each(['profiles', 'snippets', 'trustedHosts', 'keys', 'fileSettings'])('keeps %s', (key) =>
    expect(runtime[key].store.getState()).toMatchObject(getVersion1Value(key)),
  );

  test.each([
    ['alertRules', 'alertRules'],
    ['portForwards', 'forwards'],
  ])('keeps %s', (key, domain) => {
    const items = listValues(runtime[domain].store.getState());
    expect(items).toEqual(
      expect.arrayContaining(getVersion1Value(key).map(expect.objectContaining)),
    );
  });

  test.each([
    ['monitorSettings', 'monitorSettings'],
    ['gpuSnapshots', 'gpuSnapshots'],
    ['statusReadings', 'statusReadings'],
  ])('keeps %s', (key, domain) => {
    expect(runtime[domain].store.getState()).toMatchObject(getVersion1Value(key));
  });

  test('keeps the jobs', () => {
    const [{ hostName, bootId, jobs }] = Object.values(getVersion1Value('lastVisits'));
    const [{ pid, startTime, logPaths, paneId: _paneId, ...fields }] = jobs;
    expect(Object.values(runtime.jobs.store.getState())[0].jobs).toMatchObject([
      {
        ...fields,
        isOwn: true,
        origin: { hostName, bootId, pid, startTime },
        sources: [{ path: logPaths[0] }],
      },
    ]);
  });

  test('keeps the alert history', () => {
    expect(listValues(runtime.alerts.store.getState().history)).toMatchObject(
      getVersion1Value('alertHistory'),
    );
  });

  test('keeps a rejected login', () => {
    expect(runtime.rejectedLogins.isRejected(rejectedProfile)).toBe(true);
  });

  test('keeps the workspace layout', () => {
    const { layout } = runtime.windows.getWindowStateStore('main').getState();
    expect(layout).toMatchObject(getVersion1Value('workspaceLayout'));
  });

  test("keeps a server's partial files", () => {
    expect(runtime.temporaryFiles.createJournal(profile.id).listFiles()).toMatchObject([
      { path: '/home/ml/.a.part', originalPath: '/home/ml/a' },
    ]);
  });

  test('keeps the sync address', () => {
    expect(runtime.sync.store.getState().url).toBe(getVersion1Value('sync').url);
  });

  test('keeps the sync code', async () => {
    expect(await runtime.sync.readSyncCode()).toBe(fixture.keychain['sync-code']);
  });

  test('keeps a password behind a jump host', async () => {
    expect(await runtime.passwords.readPassword([jumpHost, profile])).toBe(FAKE_PASSWORD);
  });

  test('keeps an API key behind a jump host', async () => {
    expect(await runtime.monitorSettings.readApiKey(profile.id, 8000)).toBe('fixture-api-key');
  });

  test.each(getVersion1Value('keys'))('keeps the $name private key', async (key) => {
    runKeyDerivations(runtime);
    answerInputs(runtime, [PASSPHRASE]);
    const interaction = { signal: new AbortController().signal, requireUser() {} };
    expect(await runtime.keys.loadPrivateKey(key.id, interaction)).toContain('PRIVATE KEY');
  });

  test("keeps a web service's local port", async () => {
    expect(await connectPinnedPort()).toBe(getVersion1Value('serviceLocalPorts')[0].port);
  });
});

test("removes the device's partial file of version 1", async () => {
  const localFiles = new MemoryFileSystem();
  const removeFile = jest.spyOn(localFiles, 'removeFile');
  runtime = await createFakeRuntime({ ...createVersion1Adapters(), localFiles });
  await waitUntil(() => removeFile.mock.calls.length > 0);
  expect(removeFile).toHaveBeenCalledWith('/.b.part');
});

describe("after an edit to the jump host's address", () => {
  beforeEach(async () => {
    runtime = await launchOnce();
    await runtime.profiles.updateProfile(jumpHost.id, { host: 'other.example' });
  });

  test('withholds the API key', async () => {
    expect(await runtime.monitorSettings.readApiKey(profile.id, 8000)).toBeNull();
  });

  test('drops the GPU reading', () => {
    expect(runtime.gpuSnapshots.store.getState()).toEqual({});
  });

  test('gives the web service another local port', async () => {
    await runtime.passwords.writePassword(runtime.profiles.findChain(jumpHost.id), FAKE_PASSWORD);
    await runtime.passwords.writePassword(runtime.profiles.findChain(profile.id), FAKE_PASSWORD);
    expect(await connectPinnedPort()).not.toBe(getVersion1Value('serviceLocalPorts')[0].port);
  });
});

test('leaves no row or secret that is named after a deleted profile', async () => {
  runtime = await launchOnce();
  const { storage, keychain } = runtime.adapters;
  const listKeys = () =>
    [...storage.items.keys(), ...keychain.items.keys()].filter((key) => key.includes(profile.id));
  await runtime.profiles.deleteProfile(profile.id);
  await waitUntil(() => listKeys().length === 0);
  expect(runtime.snippets.store.getState()).toMatchObject([{ scope: 'global' }]);
});
