import { disconnectSession } from '../../mobile/src/store/session/disconnectSession';
import { addProfile, closeSessions } from '../fakes/createFakeRuntime';
import { listAccountProcesses } from '../support/accountProcesses';
import { startLinkProxy } from '../support/startLinkProxy';
import { startOpenSsh } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const ECHO_PROBE = { name: 'echo', commands: ['echo ready'], parse: ({ output }) => output };
const NO_LEAKS = { resources: [], remoteProcesses: [], prompts: [] };

let daemon, proxy, runtime, login, initialResources;

// Jest itself fails a test on an unhandled rejection.
beforeEach(async () => {
  daemon = await startOpenSsh({ shell: 'sh' });
  proxy = await startLinkProxy(daemon.login.port);
  login = { ...daemon.login, port: proxy.port };
  runtime = await createSshRuntime();
});
afterEach(async () => {
  proxy.stop();
  await daemon.stop();
});

function listResources() {
  return process
    .getActiveResourcesInfo()
    .filter((name) => name === 'Timeout' || name.startsWith('TCP'));
}

function findLeaks() {
  const resources = listResources();
  for (const name of initialResources) resources.splice(resources.indexOf(name) >>> 0, 1);
  return {
    resources,
    remoteProcesses: listAccountProcesses(daemon.homeDirectory),
    prompts: runtime.prompts.store.getState().prompts,
  };
}

async function closeAndFindLeaks() {
  for (const profile of runtime.profiles.store.getState())
    await disconnectSession(runtime, profile);
  // Sockets and remote processes end asynchronously. After the timeout, the leaks are reported.
  await waitUntil(() => Object.values(findLeaks()).flat().length === 0, 8000).catch(() => {});
  await new Promise(setImmediate);
  return findLeaks();
}

async function openEveryChannelKind({ profileId }) {
  runtime.windows.openPaneGroup(profileId, 'main');
  await Promise.all([
    runtime.sessions.getServices(profileId).telemetry.engine.runProbe(ECHO_PROBE),
    runtime.sessions.getServices(profileId).files.panels.remote.reloadEntries(),
  ]);
}

test('200 connect and disconnect cycles leak no resource', async () => {
  initialResources = listResources();
  const { profileId } = await connectLogin(runtime, login);
  for (let cycle = 0; cycle < 200; cycle += 1) {
    const session = runtime.sessions.openSession(profileId);
    await session.connect();
    await openEveryChannelKind(session);
    if (cycle % 2 === 0) session.disconnect();
    else runtime.sessions.closeSession(profileId);
  }
  // The persistent shell has outlived every cycle. Disconnect ends it.
  await runtime.sessions.openSession(profileId).connect();
  expect(await closeAndFindLeaks()).toEqual(NO_LEAKS);
}, 180_000);

test('a closed session leaves no subscriber on the device store', async () => {
  let subscriberCount = 0;
  const { subscribe } = runtime.device;
  runtime.device.subscribe = (listener) => {
    subscriberCount += 1;
    const unsubscribe = subscribe(listener);
    return () => void (unsubscribe() && (subscriberCount -= 1));
  };
  await openEveryChannelKind(await connectLogin(runtime, login));
  closeSessions(runtime);
  expect(subscriberCount).toBe(0);
});

test('a connection reset during the host key prompt leaks no resource', async () => {
  initialResources = listResources();
  const profile = await addProfile(runtime, { ...login, persistentShells: false }, daemon.password);
  const session = runtime.sessions.openSession(profile.id);
  const connecting = session.connect();
  const prompt = await waitUntil(() => runtime.prompts.store.getState().prompts[0]);
  proxy.cutConnections();
  prompt.respond(true);
  await connecting;
  expect(session.store.getState().status).toBe('connected');
  expect(await closeAndFindLeaks()).toEqual(NO_LEAKS);
});

test.each(['connecting', 'authenticating', 'connected'])(
  'a connection reset while %s leaks no resource',
  async (status) => {
    initialResources = listResources();
    const session = runtime.sessions.openSession(
      (await addProfile(runtime, { ...login, persistentShells: false }, '')).id,
    );
    const waitForPrompt = (kind) =>
      waitUntil(() =>
        runtime.prompts.store.getState().prompts.find((prompt) => prompt.kind === kind),
      );
    if (status === 'connecting') proxy.cutAfterBytes(100);
    const connecting = session.connect();
    if (status !== 'connecting') {
      (await waitForPrompt('hostKey')).respond(true);
      const passwordPrompt = await waitForPrompt('input');
      if (status === 'connected') {
        passwordPrompt.respond({ values: [daemon.password], isOptionChecked: false });
        await connecting;
        await openEveryChannelKind(session);
      }
      proxy.cutConnections();
    }
    await waitUntil(() => session.store.getState().error);
    expect(session.store.getState().status).toBe(status === 'connected' ? 'disconnected' : 'error');
    expect(await closeAndFindLeaks()).toEqual(NO_LEAKS);
  },
);
