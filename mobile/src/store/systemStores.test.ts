import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { FAKE_PASSWORD } from '../../../test/fakes/FakeSshTransport';
import { createStatusReading } from '../services/status/statusReading';
import { createGpu } from '../services/telemetry/gpu/gpu';

let runtime;
let system;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  system = runtime.adapters.system;
});

afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

async function lockApp() {
  await runtime.settings.updateSettings({ appLock: true });
  runtime.adapters.deviceEvents.setForeground(false);
  runtime.adapters.deviceEvents.setForeground(true);
}

describe('links', () => {
  const getRequest = () => runtime.windows.store.getState().serverRequest;
  async function openLink(url) {
    system.links.emit(url);
    await flushPromises();
  }

  it('opens the monitor of a saved server by id', async () => {
    const { id } = await addProfile(runtime);
    await openLink(`tensorside://status?server=${id}`);
    expect(getRequest()).toEqual({ profileId: id, tool: 'Monitor' });
  });

  it('takes the launch link when a window mounts', async () => {
    const { id } = await addProfile(runtime);
    system.launchLink = `tensorside://connect?server=${id}`;
    runtime.windows.mountWindow('main');
    await flushPromises();
    expect(getRequest()).toEqual({ profileId: id, tool: 'Terminal' });
  });

  it('asks before it connects by a spoken name', async () => {
    const { id } = await addProfile(runtime);
    await openLink('tensorside://connect?server=Train%2001');
    expect(getRequest()).toBeNull();
    runtime.prompts.store.getState().prompts[0].respond(true);
    await flushPromises();
    expect(getRequest().profileId).toBe(id);
  });

  it('refuses a name that two servers share', async () => {
    await addProfile(runtime, { name: 'gpu-1' });
    await addProfile(runtime, { name: 'gpu_1' });
    await openLink('tensorside://connect?server=gpu1');
    expect(runtime.notices.store.getState().notice.text).toMatch('does not match');
  });

  it('ignores a command parameter', async () => {
    const { id } = await addProfile(runtime);
    await openLink(`tensorside://connect?command=reboot&server=${id}&host=other.example`);
    expect(getRequest()).toEqual({ profileId: id, tool: 'Terminal' });
  });

  it.each([
    'tensorside://connect?server=ml@gpu.example',
    'tensorside://connect?server=%E0',
    'ssh://gpu.example',
  ])('opens nothing for %s', async (url) => {
    await addProfile(runtime);
    await openLink(url);
    expect([getRequest(), runtime.prompts.store.getState().prompts]).toEqual([null, []]);
  });

  it('waits for a delayed lock that engages after the link arrives', async () => {
    const { id } = await addProfile(runtime);
    await runtime.settings.updateSettings({ appLock: true, appLockDelaySeconds: 60 });
    runtime.adapters.deviceEvents.setForeground(false);
    await jest.advanceTimersByTimeAsync(61_000);
    await openLink(`tensorside://connect?server=${id}`);
    runtime.adapters.deviceEvents.setForeground(true);
    await flushPromises();
    expect(getRequest()).toBeNull();

    await runtime.appLock.unlockApp();
    await flushPromises();
    expect(getRequest().profileId).toBe(id);
  });
});

describe('status snapshot', () => {
  async function listNames() {
    await flushPromises();
    return system.snapshot.servers.map(({ name }) => name);
  }
  async function addReadServer() {
    const { id } = await addProfile(runtime);
    runtime.sessions.openSession(id);
    const telemetry = runtime.sessions.getServices(id).telemetry;
    const idleGpu = createGpu(1, { util: 0, memUsed: 0, memTotal: 80, processes: [] });
    telemetry.gpus.store.setState({ value: { gpus: [createGpu(0, { util: 90 }), idleGpu] } });
    telemetry.system.store.setState({
      value: { cpuPct: 12, memUsed: 1, memTotal: 4 },
      updatedAt: 1000,
    });
    runtime.adapters.deviceEvents.setForeground(false);
    await flushPromises();
    return id;
  }

  it('gets the latest reading when the app leaves the foreground', async () => {
    await addReadServer();
    expect(system.snapshot.servers[0].reading).toMatchObject({
      updatedAt: 1000,
      spokenSummary: 'CPU 12%, memory 25%, GPU 45%, 1 of 2 GPUs free',
    });
  });

  it('is published once a minute for the readings of 20 servers', async () => {
    const profiles = [];
    for (let index = 0; index < 20; index += 1) profiles.push(await addProfile(runtime));
    const publishStatus = jest.spyOn(runtime.adapters, 'publishStatus');
    for (const { id } of [...profiles, ...profiles, ...profiles]) {
      const reading = createStatusReading({ cpuPct: 1, memUsed: 1, memTotal: 4 }, [], Date.now());
      runtime.statusReadings.saveReading(id, reading);
      await jest.advanceTimersByTimeAsync(2900);
    }
    expect(publishStatus).toHaveBeenCalledTimes(3);
  });

  it('holds no address, login, password or null', async () => {
    await addReadServer();
    expect(JSON.stringify(system.snapshot)).not.toMatch(
      new RegExp(`gpu\\.example|"ml"|null|${FAKE_PASSWORD}`),
    );
  });

  it.each([
    { name: 'ml@gpu.example', host: 'gpu.example' },
    { name: 'rack 10.0.4.11', host: 'gpu.example' },
    { name: 'fd00::1', host: 'fd00::1' },
  ])('replaces the name $name', async (fields) => {
    await addProfile(runtime, fields);
    expect(await listNames()).toEqual(['Server 1']);
  });

  it('omits a protected server', async () => {
    await addProfile(runtime, { name: 'protected', requireBiometric: true });
    await addProfile(runtime, { name: 'open' });
    expect(await listNames()).toEqual(['open']);
  });

  it('omits a server whose jump host is protected', async () => {
    const bastion = await addProfile(runtime, { name: 'bastion', requireBiometric: true });
    await addProfile(runtime, { name: 'inner', jumpHostId: bastion.id });
    await addProfile(runtime, { name: 'open' });
    expect(await listNames()).toEqual(['open']);
  });

  it('drops a deleted profile', async () => {
    const id = await addReadServer();
    await runtime.profiles.deleteProfile(id);
    expect(await listNames()).toEqual([]);
  });

  it('deletes the stored reading of a deleted profile', async () => {
    const id = await addReadServer();
    await runtime.records.saveCaches();
    await runtime.profiles.deleteProfile(id);
    await runtime.records.saveCaches();
    expect((await runtime.adapters.storage.getAllKeys()).join()).not.toContain(id);
  });
});

describe('background activity', () => {
  beforeEach(async () => connectProfile(runtime, (await addProfile(runtime)).id));

  it('runs while a session is connected', () => {
    expect(system.backgroundActivity.title).toBe('1 open session');
  });

  it('continues while the session waits to reconnect', () => {
    runtime.adapters.sshTransport.dropConnections();
    expect(system.backgroundActivity).not.toBeNull();
  });

  it('stops when no retry is left', () => {
    runtime.sessions.getSessions()[0].disconnect();
    expect(system.backgroundActivity).toBeNull();
  });

  it('counts active transfers', () => {
    const { transferQueue } = runtime.sessions.listServices()[0].files;
    transferQueue.store.setState({ transfers: [{ status: 'running' }, { status: 'done' }] });
    expect(system.backgroundActivity.text).toBe('1 transfer in progress');
  });

  it('closes every session when the notification asks', async () => {
    system.disconnectRequests.emit();
    await new Promise(process.nextTick);
    expect(runtime.sessions.getSessions()).toEqual([]);
  });

  it('stops when the notification asks to disconnect', async () => {
    system.disconnectRequests.emit();
    await new Promise(process.nextTick);
    expect(system.backgroundActivity).toBeNull();
  });
});

describe('windows', () => {
  it('ends only the shells of the closed window', async () => {
    const { id } = await addProfile(runtime);
    await connectProfile(runtime, id);
    const mainShell = runtime.windows.openPaneGroup(id, 'main').getFocusedPane().shell;
    runtime.windows.openPaneGroup(id, 'second');

    system.windowEvents.emit({ windowId: 'second', type: 'closed' });
    await new Promise(process.nextTick);

    const { shells } = runtime.sessions.getServices(id).terminals.store.getState();
    expect(shells.map((shell) => shell === mainShell)).toEqual([true]);
  });

  it('hides every window from the app switcher while the app lock is on', async () => {
    await runtime.settings.updateSettings({ appLock: true });
    expect(system.areWindowsPrivate).toBe(true);
  });
});

describe('shortcuts', () => {
  const PRESS = { shortcutId: 'splitRight', windowId: 'main' };
  const handler = jest.fn();
  beforeEach(() => void runtime.keyboard.onShortcut('main', handler.mockClear()));

  it('runs once when the page and the system both report a press', () => {
    runtime.keyboard.dispatchShortcut({ ...PRESS, source: 'page' });
    system.shortcuts.emit(PRESS);
    expect(handler.mock.calls).toEqual([['splitRight']]);
  });

  it('does not run while the app is locked', async () => {
    await lockApp();
    system.shortcuts.emit(PRESS);
    expect(handler).not.toHaveBeenCalled();
  });
});
