import {
  addProfile,
  closeSessions,
  connectProfile,
} from '../../../../test/fakes/createFakeRuntime';
import { FAKE_PASSWORD } from '../../../../test/fakes/FakeSshTransport';
import { SYNC_URL, syncDevices, SyncGroup } from '../../../../test/support/syncDevices';
import { sortSnippets } from '../snippets/snippetOrder';

let group, first, second, id;

const listTitles = ({ snippets }) =>
  sortSnippets(snippets.store.getState()).map(({ title }) => title);
const getSnippetId = (title) =>
  first.snippets.store.getState().find((snippet) => snippet.title === title).id;
const listProfiles = () => [first, second].map(({ profiles }) => profiles.findProfile(id));
const advanceClock = () => jest.setSystemTime(Date.now() + 500);

beforeEach(async () => {
  jest.useFakeTimers();
  group = new SyncGroup();
  [first, second] = [await group.joinDevice(), await group.joinDevice()];
  id = (await addProfile(first)).id;
  for (const title of ['One', 'Two', 'Three', 'Four'])
    await first.snippets.saveSnippet({ title, command: 'ls', scope: id });
  await syncDevices(first, second);
});
afterEach(() => jest.clearAllTimers());

describe.each([
  ['the earlier editor first', () => syncDevices(first, second, first, second)],
  ['the later editor first', () => syncDevices(second, first, second, first)],
])('with %s to sync', (_description, syncBoth) => {
  test('keeps an edit, a deletion and a move of different snippets', async () => {
    await first.snippets.updateSnippet(getSnippetId('Two'), { title: 'Edited' });
    await first.snippets.deleteSnippet(getSnippetId('Three'));
    advanceClock();
    await second.snippets.moveSnippet(getSnippetId('Four'), 0);
    await syncBoth();
    expect([first, second].map(listTitles)).toEqual(Array(2).fill(['Four', 'One', 'Edited']));
  });

  test('keeps a rename beside a pinned port', async () => {
    await first.profiles.updateProfile(id, { name: 'renamed', port: 2222 });
    advanceClock();
    await second.profiles.setPortPinned(id, 8888, true);
    await syncBoth();
    expect(listProfiles()).toMatchObject(
      Array(2).fill({ name: 'renamed', port: 2222, pinnedServicePorts: [8888] }),
    );
  });

  test('keeps a rename beside a saved password', async () => {
    await first.profiles.updateProfile(id, { name: 'renamed' });
    advanceClock();
    await second.profiles.editProfile(id, {}, 'password');
    await syncBoth();
    expect(listProfiles()).toMatchObject(Array(2).fill({ name: 'renamed' }));
  });

  test('never mixes two addresses', async () => {
    await first.profiles.updateProfile(id, { host: 'other.example' });
    advanceClock();
    await second.profiles.updateProfile(id, { port: 2222 });
    await syncBoth();
    expect(listProfiles()).toMatchObject(Array(2).fill({ host: 'gpu.example', port: 2222 }));
  });

  test('keeps a server deleted despite a later rename', async () => {
    await first.profiles.deleteProfile(id);
    advanceClock();
    await second.profiles.updateProfile(id, { name: 'renamed' });
    await syncBoth();
    expect(listProfiles()).toEqual([undefined, undefined]);
  });
});

test('sends only the moved snippet', async () => {
  const push = jest.spyOn(first.store, 'push');
  await first.snippets.moveSnippet(getSnippetId('Four'), 1);
  await syncDevices(first);
  expect(push.mock.calls).toMatchObject([[[{ id: getSnippetId('Four') }]]]);
});

describe('after one device chooses a key', () => {
  beforeEach(async () => {
    await first.profiles.updateProfile(id, { authType: 'key' });
    await syncDevices(first, second);
    await second.profiles.updateProfile(id, { name: 'renamed' });
    await syncDevices(second, first);
  });

  test('each device keeps its sign-in method', () => {
    expect(listProfiles()).toMatchObject([{ authType: 'key' }, { authType: 'password' }]);
  });

  test('a new device starts with the key', async () => {
    expect((await group.joinDevice()).profiles.findProfile(id).authType).toBe('key');
  });
});

describe('a session whose address another device has changed', () => {
  let session;

  async function readConnectedHost(connect) {
    const createConnection = jest.spyOn(first.adapters.sshTransport, 'createConnection');
    await connect();
    return createConnection.mock.lastCall[0].host;
  }

  beforeEach(async () => {
    session = await connectProfile(first, id);
    await second.profiles.updateProfile(id, { host: 'other.example' });
    await syncDevices(second, first);
  });
  afterEach(() => closeSessions(first));

  test('reconnects to its old address', async () => {
    session.disconnect();
    expect(await readConnectedHost(() => session.connect())).toBe('gpu.example');
  });

  test('is followed by a session on the new address', async () => {
    closeSessions(first);
    const connect = async () => {
      void first.sessions.openSession(id).connect();
      await jest.advanceTimersByTimeAsync(0);
    };
    expect(await readConnectedHost(connect)).toBe('other.example');
  });
});

describe("after the server's copy is deleted", () => {
  beforeEach(async () => {
    await first.sync.disableSync({ isServerCopyDeleted: true });
    await syncDevices(second);
  });

  test('another device is told', () => {
    expect(second.sync.store.getState()).toMatchObject({
      phase: 'pending',
      error: { code: 'syncCopyDeleted' },
    });
  });

  test('another device uploads nothing by itself', async () => {
    await second.profiles.updateProfile(id, { name: 'renamed' });
    await syncDevices(second);
    expect(group.log.filter(Boolean)).toEqual([]);
  });

  test('a new device is told', async () => {
    const device = await group.createDevice();
    expect(await device.sync.enableSync(SYNC_URL, group.code)).toEqual({ wasServerEmpty: true });
  });

  test('another device can upload again', async () => {
    await second.sync.uploadAgain();
    expect(listTitles(await group.joinDevice())).toEqual(['One', 'Two', 'Three', 'Four']);
  });
});

describe('a device that joins with the same server', () => {
  let device, dependant;

  beforeEach(async () => {
    device = await group.createDevice();
    const local = await addProfile(device, { host: 'GPU.example', requireBiometric: true });
    dependant = await addProfile(device, { name: 'inner', host: '10.0.0.2', jumpHostId: local.id });
    await device.snippets.saveSnippet({ title: 'One', command: 'ls', scope: local.id });
    await device.snippets.saveSnippet({ title: 'Own', command: 'pwd', scope: local.id });
    await device.alertRules.updateRule(local.id, 'disk', { threshold: 50 });
    await device.sync.enableSync(SYNC_URL, group.code);
    await syncDevices(first);
  });

  test('leaves one entry on each device', () => {
    const listIds = ({ profiles }) =>
      profiles.store
        .getState()
        .map((profile) => profile.id)
        .sort();
    expect([device, first].map(listIds)).toEqual(Array(2).fill([id, dependant.id].sort()));
  });

  test('keeps its passwords', async () => {
    const readPassword = (profileId) =>
      device.passwords.readPassword(device.profiles.findChain(profileId));
    expect(await Promise.all([id, dependant.id].map(readPassword))).toEqual([
      FAKE_PASSWORD,
      FAKE_PASSWORD,
    ]);
  });

  test('keeps its snippets, once each', () => {
    const snippets = first.snippets.store.getState().filter(({ scope }) => scope === id);
    expect(snippets.map(({ title }) => title).sort()).toEqual([
      'Four',
      'One',
      'Own',
      'Three',
      'Two',
    ]);
  });

  test('keeps its jump references', () => {
    expect(first.profiles.findProfile(dependant.id).jumpHostId).toBe(id);
  });

  test('keeps its protection', () => {
    expect(device.profiles.findProfile(id).requireBiometric).toBe(true);
  });

  test('keeps its alert rules', () => {
    expect(device.alertRules.getRule(id, 'disk').threshold).toBe(50);
  });

  test('does not merge a duplicate that is added later', async () => {
    await addProfile(device);
    await syncDevices(device);
    expect(device.profiles.store.getState()).toHaveLength(3);
  });
});
