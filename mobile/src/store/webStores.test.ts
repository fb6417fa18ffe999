import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
  type FakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { FakeWebHost } from '../../../test/fakes/FakeWebHost';
import { getServerWeb, openPage } from '../../../test/support/webServices';
import type { ServerSession } from '../services/sessions/ServerSession';
import { CodedError } from '../types/errors';

const JUPYTER = { port: 8888, command: 'python /env/bin/jupyter-lab' };
const JUPYTER_PAGE = { host: null, port: 8888 };

let runtime: FakeRuntime;
let host: FakeWebHost;
let session: ServerSession;
let noticeTexts: string[];

const runScan = () => jest.advanceTimersByTimeAsync(10_000);
const flushEvents = () => jest.advanceTimersByTimeAsync(0);
const getLocalPorts = () => [...runtime.adapters.tcpSockets.listeners.keys()];
const getDiscovery = () => getServerWeb(runtime, session).discovery;

async function connectServer(listeners = [JUPYTER], fields = {}) {
  host.setListeners(listeners);
  session = await connectProfile(runtime, (await addProfile(runtime, fields)).id);
  await jest.advanceTimersByTimeAsync(2000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  host = new FakeWebHost(runtime.adapters.sshTransport);
  noticeTexts = [];
  runtime.web.store.subscribe(({ portNotice }) => noticeTexts.push(portNotice.text));
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

describe('discovery', () => {
  test('raises no notice for the first scan', async () => {
    await connectServer();
    expect([getDiscovery().findPort(8888)?.kind, noticeTexts]).toEqual(['jupyter', []]);
  });

  test('raises one notice for a service and its helper ports', async () => {
    await connectServer([]);
    host.setListeners([JUPYTER, { port: 9001 }]);
    await runScan();
    await runScan();
    expect(noticeTexts).toEqual(['Jupyter started on train-01, port 8888']);
  });

  test('raises one notice for several services', async () => {
    await connectServer([]);
    host.setListeners([JUPYTER, { port: 6006, command: 'tensorboard' }]);
    await runScan();
    expect(noticeTexts).toEqual(['2 services started on train-01']);
  });

  test('raises no notice while the app is locked', async () => {
    await connectServer([]);
    runtime.appLock.store.setState({ isLocked: true });
    host.setListeners([JUPYTER]);
    await runScan();
    expect(noticeTexts).toEqual([]);
  });

  test('counts unidentified ephemeral ports without a notice', async () => {
    await connectServer([]);
    host.setListeners([{ port: 41_000 }, { port: 41_001 }]);
    await runScan();
    const { unacknowledgedPorts } = getDiscovery().store.getState();
    expect([unacknowledgedPorts, noticeTexts]).toEqual([[41_000, 41_001], []]);
  });

  test.each([
    [8888, '{"version": "2.21.1"}', 'jupyter'],
    [6006, '{"version": "2.20.0", "data_location": "logs"}', 'tensorboard'],
    [5000, '<title>MLflow</title>', 'mlflow'],
    [8265, '{"ray_version": "2.50.0"}', 'ray'],
    [8501, 'ok', 'streamlit'],
    [7861, '{"components":[]}', 'gradio'],
    [8080, '{"lastHeartbeat":0}', 'codeServer'],
    [8080, '<html>', 'http'],
    [8080, undefined, null],
  ])('identifies port %i that answers %s as %s', async (port, body, expectedKind) => {
    await connectServer([{ port, body }]);
    expect(getDiscovery().findPort(port)?.kind).toBe(expectedKind);
  });

  test('probes a default port once', async () => {
    await connectServer([{ port: 7860 }]);
    await runScan();
    expect(host.connectedPorts).toEqual([7860]);
  });

  test('does not probe a default port again after a reconnect', async () => {
    await connectServer([{ port: 7860 }]);
    runtime.adapters.sshTransport.dropConnections();
    await runScan();
    expect(host.connectedPorts).toEqual([7860]);
  });

  test('does not probe a port that is no default', async () => {
    await connectServer([{ port: 29_500 }]);
    await runScan();
    expect(host.connectedPorts).toEqual([]);
  });

  describe('of containers', () => {
    function publishPort(port: number) {
      const entry = { ID: 'abc', Names: 'lab', Image: 'app', State: 'running' };
      host.replies.dockerList = [JSON.stringify({ ...entry, Ports: `0.0.0.0:${port}->80/tcp` })];
    }

    beforeEach(() => connectServer([]));

    test('lists them once a minute while no socket changes', async () => {
      await jest.advanceTimersByTimeAsync(170_000);
      expect(host.countStarts('dockerList')).toBe(3);
    });

    test('names the container in the scan that finds its socket', async () => {
      publishPort(9100);
      host.setListeners([{ port: 9100 }]);
      await runScan();
      expect(getDiscovery().findPort(9100).container).toBe('lab');
    });

    test('names a container that is listed one scan after its socket', async () => {
      host.setListeners([{ port: 9100 }]);
      await runScan();
      publishPort(9100);
      await runScan();
      expect(getDiscovery().findPort(9100).container).toBe('lab');
    });

    test('finds a port without a socket within a minute', async () => {
      publishPort(9100);
      await jest.advanceTimersByTimeAsync(60_000);
      expect(getDiscovery().findPort(9100).container).toBe('lab');
    });
  });

  test('lists sockets while the container engine hangs', async () => {
    host.replies.dockerList = 'hang';
    await connectServer();
    await jest.advanceTimersByTimeAsync(2000);
    expect(getDiscovery().findPort(8888)).toBeDefined();
  });
});

describe('pages', () => {
  test('adds the Jupyter token and base URL', async () => {
    await connectServer();
    host.addJupyterRuntimeFile(8888, 'secret', '/user/ml/');
    const { url, origin } = await openPage(runtime, session, JUPYTER_PAGE);
    expect(url).toBe(`${origin}/user/ml/?token=secret`);
  });

  test('keeps the path and query of a link', async () => {
    await connectServer();
    host.addJupyterRuntimeFile(8888, 'secret');
    const { url, origin } = await openPage(runtime, session, {
      ...JUPYTER_PAGE,
      path: '/a?b=%20#c',
    });
    expect(url).toBe(`${origin}/a?b=%20&token=secret#c`);
  });

  test('sends no token from the runtime file of another port', async () => {
    await connectServer();
    host.addJupyterRuntimeFile(8889, 'secret');
    expect((await openPage(runtime, session, JUPYTER_PAGE)).url).not.toContain('secret');
  });

  test('stores no token', async () => {
    await connectServer();
    host.addJupyterRuntimeFile(8888, 'runtime-token');
    const writes = [runtime.adapters.storage, runtime.adapters.keychain].map((storage) =>
      jest.spyOn(storage, 'setItem'),
    );
    await openPage(runtime, session, JUPYTER_PAGE);
    expect(JSON.stringify(writes.map(({ mock }) => mock.calls))).not.toContain('runtime-token');
  });

  test.each([
    ['gpu.example', null],
    ['node-17', null],
    ['node-18', 'node-18'],
  ])('resolves the link host %s to %s', async (linkHost, expectedHost) => {
    host.replies.hostName = ['node-17.cluster'];
    await connectServer();
    const request = await getServerWeb(runtime, session).resolveLink({ host: linkHost, port: 80 });
    expect(request.host).toBe(expectedHost);
  });
});

describe('local ports', () => {
  const connectPinned = () => connectServer([JUPYTER], { pinnedServicePorts: [8888] });

  test('forwards a pinned service on the same port in every session', async () => {
    await connectPinned();
    const [firstPort] = getLocalPorts();
    closeSessions(runtime);
    await connectProfile(runtime, session.profileId);
    await flushEvents();
    expect(getLocalPorts()).toEqual([firstPort]);
  });

  test('closes the listener of an unpinned service', async () => {
    await connectPinned();
    await runtime.profiles.setPortPinned(session.profileId, 8888, false);
    await flushEvents();
    expect(getLocalPorts()).toEqual([]);
  });

  test('never gives the port of a deleted profile to another', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    await connectPinned();
    await runtime.profiles.deleteProfile(session.profileId);
    await connectPinned();
    random.mockRestore();
    expect(getLocalPorts()).toEqual([20_001]);
  });

  test('assigns a new port when the address of the profile changes', async () => {
    await connectPinned();
    const [firstPort] = getLocalPorts();
    closeSessions(runtime);
    const { password } = runtime.adapters.sshTransport;
    await runtime.profiles.editProfile(session.profileId, { host: 'other.example' }, password);
    await connectProfile(runtime, session.profileId);
    await flushEvents();
    expect(getLocalPorts().map((port) => port === firstPort)).toEqual([false]);
  });

  test('moves to a new port when another app has taken the stored one', async () => {
    await connectPinned();
    const [firstPort] = getLocalPorts();
    runtime.adapters.deviceEvents.setForeground(false);
    await flushEvents();
    runtime.adapters.tcpSockets.listeners.set(firstPort, () => {});
    runtime.adapters.deviceEvents.setForeground(true);
    expect((await openPage(runtime, session, JUPYTER_PAGE)).localPort).not.toBe(firstPort);
  });

  test.each([
    ['in the background', () => runtime.adapters.deviceEvents.setForeground(false)],
    ['while locked', () => runtime.appLock.store.setState({ isLocked: true })],
  ])('keeps only started forwards listening %s', async (_description, deactivateApp) => {
    await connectPinned();
    const { profileId } = session;
    const id = crypto.randomUUID();
    await runtime.forwards.saveForward({ id, profileId, kind: 'socks', bindPort: 1080 });
    deactivateApp();
    await flushEvents();
    expect(getLocalPorts()).toEqual([1080]);
  });

  test('deletes the forwards of a deleted profile', async () => {
    await connectServer();
    const { profileId } = session;
    const id = crypto.randomUUID();
    await runtime.forwards.saveForward({ id, profileId, kind: 'socks', bindPort: 1080 });
    await runtime.profiles.deleteProfile(profileId);
    await flushEvents();
    expect([runtime.forwards.store.getState(), getLocalPorts()]).toEqual([{}, []]);
  });
});

test('retries a remote forward until the server releases its port', async () => {
  await connectServer();
  const { profileId } = session;
  const refusal = new CodedError('requestRefused', 'Fake port is in use');
  jest.spyOn(session.getConnection(), 'listenRemote').mockRejectedValueOnce(refusal);
  const id = crypto.randomUUID();
  const target = { targetHost: 'localhost', targetPort: 80 };
  await runtime.forwards.saveForward({ id, profileId, kind: 'remote', bindPort: 9000, ...target });
  const tunnel = runtime.sessions.getServices(profileId).forwards.store.getState()[id];
  await flushEvents();
  const firstErrorCode = tunnel.store.getState().error.code;
  await jest.advanceTimersByTimeAsync(16_000);
  expect([firstErrorCode, tunnel.store.getState().status]).toEqual(['remotePortInUse', 'running']);
});
