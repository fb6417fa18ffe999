import { closeSessions } from '../../../test/fakes/createFakeRuntime';
import { openFakeTerminal } from '../../../test/fakes/openFakeTerminal';
import { computeFrames } from '../services/terminal/paneLayout';
import { STARTUP_COMMAND_DELAY_MS } from '../services/terminal/PaneShell';

const SCRIPT_LAUNCH = { kind: 'script', title: 'Job', script: 'train' };

let fake;
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  closeSessions(fake.runtime);
  jest.useRealTimers();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getFocusedStatus = () => fake.group.getFocusedPane().shell.store.getState().status;

async function reconnectSession() {
  fake.transport.dropConnections();
  await jest.advanceTimersByTimeAsync(1000);
  expect(fake.session.store.getState().status).toBe('connected');
}

async function printPrompt() {
  fake.getShellChannels().at(-1).emitOutput('$ ');
  await jest.advanceTimersByTimeAsync(STARTUP_COMMAND_DELAY_MS);
}

test('types the startup command once', async () => {
  fake = await openFakeTerminal({ startupMode: 'command', startupCommand: 'cd project' });
  await printPrompt();
  await printPrompt();
  expect(fake.getShellChannels().map(({ input }) => input)).toEqual(['cd project\r']);
});

test('does not type the startup command after a reconnect', async () => {
  fake = await openFakeTerminal({ startupMode: 'command', startupCommand: 'cd project' });
  await printPrompt();
  await reconnectSession();
  await printPrompt();
  expect(fake.getShellChannels()[1].input).toBe('');
});

test('reruns an interrupted script only on Restart', async () => {
  fake = await openFakeTerminal();
  await fake.group.openLaunch(SCRIPT_LAUNCH);
  await reconnectSession();
  const countScriptRuns = () =>
    fake.getShellChannels().filter(({ request }) => request?.includes('train')).length;
  expect([getFocusedStatus(), countScriptRuns()]).toEqual(['interrupted', 1]);
  fake.group.getFocusedPane().shell.restartShell();
  await flushPromises();
  expect([getFocusedStatus(), countScriptRuns()]).toEqual(['running', 2]);
});

test('runs a script that was requested while disconnected once connected', async () => {
  fake = await openFakeTerminal();
  fake.session.disconnect();
  await fake.group.openLaunch(SCRIPT_LAUNCH);
  await fake.session.connect();
  await flushPromises();
  expect(fake.getShellChannels().at(-1).request).toContain('train');
});

test('keeps a used shell beside a requested script', async () => {
  fake = await openFakeTerminal();
  fake.pane.sendInput('ls\r');
  await fake.group.openLaunch(SCRIPT_LAUNCH);
  await flushPromises();
  expect(fake.getShellChannels().map(({ isClosed }) => isClosed)).toEqual([false, false]);
});

test('asks before a script replaces one of four panes', async () => {
  fake = await openFakeTerminal();
  for (let index = 0; index < 5; index += 1) fake.group.splitPane('row');
  const opening = fake.group.openLaunch(SCRIPT_LAUNCH);
  const [prompt] = fake.runtime.prompts.store.getState().prompts;
  expect(prompt.request.title).toBe('Replace pane 4?');
  prompt.respond(true);
  await opening;
  expect(fake.group.store.getState().panes.map(({ shell }) => shell.launch.kind)).toEqual([
    'shell',
    'shell',
    'shell',
    'script',
  ]);
});

test('gives the space of a closed pane to its sibling', async () => {
  fake = await openFakeTerminal();
  const { group } = fake;
  group.splitPane('column');
  group.splitPane('row');
  group.resizeSplit(group.store.getState().layout.id, 0.01);
  await group.closePane();
  const { paneFrames } = computeFrames(
    group.store.getState().layout,
    {
      left: 0,
      top: 0,
      width: 100,
      height: 100,
    },
    { width: 0, height: 0 },
  );
  expect([...paneFrames.values()]).toEqual([
    { left: 0, top: 0, width: 100, height: 20 },
    { left: 0, top: 20, width: 100, height: 80 },
  ]);
});

test('ends only the shells of a closed window', async () => {
  fake = await openFakeTerminal();
  fake.runtime.windows.openPaneGroup(fake.profileId, 'second');
  await flushPromises();
  fake.runtime.sessions.listServices()[0].terminals.closeGroup('second');
  await flushPromises();
  expect(fake.getShellChannels().map(({ isClosed }) => isClosed)).toEqual([false, true]);
});

test('reports a missing tmux', async () => {
  fake = await openFakeTerminal();
  const { tmux } = fake.runtime.sessions.getServices(fake.profileId).terminals;
  await expect(tmux.runAction(fake.pane, 'newWindow')).rejects.toMatchObject({
    code: 'toolNotFound',
  });
  expect(fake.channel.input).toBe('');
});
