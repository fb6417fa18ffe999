import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { FakeProbeServer } from '../../../../test/fakes/FakeProbeServer';
import { answerInputs, generatePemKey, PASSPHRASE } from '../../../../test/support/keyFixtures';
import { waitUntil } from '../../../../test/support/waitUntil';
import { CodedError } from '../../types/errors';
import { generateSyncCode } from '../sync/syncCode';
import { formatLogFile } from './formatLogFile';

// Each test makes a failure quote a secret, as a library or a server can.
const SECRET = 'hunter2';

let runtime, transport;

const connectServer = async (fields, password) =>
  connectProfile(runtime, (await addProfile(runtime, fields, password)).id);
const waitForShell = () => waitUntil(() => transport.channels.find(({ kind }) => kind === 'shell'));

async function expectErrorWithout(source, secret) {
  const getEntries = () => runtime.diagnosticLog.store.getState();
  await waitUntil(() =>
    getEntries().some((entry) => entry.level === 'error' && entry.source === source),
  );
  expect(JSON.stringify(getEntries()) + formatLogFile(getEntries(), '')).not.toContain(secret);
}

/** Fails each sign-in with an error that quotes `text`. */
function failAuthentication(text) {
  const createConnection = transport.createConnection.bind(transport);
  transport.createConnection = async (...parameters) => ({
    ...(await createConnection(...parameters)),
    authenticate: () => Promise.reject(new CodedError('handshakeFailed', `Rejected ${text}`)),
  });
}

beforeEach(async () => {
  runtime = await createFakeRuntime();
  transport = runtime.adapters.sshTransport;
});
afterEach(() => closeSessions(runtime));

test('omits a password', async () => {
  failAuthentication(SECRET);
  await expect(connectServer({}, SECRET)).rejects.toThrow(SECRET);
  await expectErrorWithout('connection', SECRET);
});

test('omits a passphrase', async () => {
  answerInputs(runtime, [PASSPHRASE, PASSPHRASE]);
  const keyText = generatePemKey('ed25519', 'pkcs8', 'aes-256-cbc');
  const { key } = await runtime.keys.importKey('id', keyText);
  failAuthentication(PASSPHRASE);
  await expect(connectServer({ authType: 'key', keyId: key.id })).rejects.toThrow(PASSPHRASE);
  await expectErrorWithout('connection', PASSPHRASE);
});

test('omits an API key', async () => {
  const profile = await addProfile(runtime);
  runtime.adapters.keychain.setItem = (_name, value) => Promise.reject(new Error(value));
  await runtime.monitorSettings
    .saveLlmPort(profile.id, 8000, SECRET)
    .catch(runtime.notices.showError);
  await expectErrorWithout('action', SECRET);
});

test('omits the sync code', async () => {
  const syncCode = generateSyncCode();
  const pull = () => Promise.reject(new CodedError('syncOutage', syncCode));
  runtime.adapters.createSyncStore = () => ({ pull });
  await runtime.sync.enableSync('https://sync.example', syncCode);
  await expectErrorWithout('sync', syncCode);
});

test('omits a snippet whose save fails', async () => {
  runtime.adapters.storage.setItem = (_key, value) => Promise.reject(new Error(value));
  await runtime.snippets
    .saveSnippet({ title: 'Deploy', command: SECRET, scope: 'global' })
    .catch(runtime.notices.showError);
  await expectErrorWithout('action', SECRET);
});

test.each([
  ['is not JSON', SECRET],
  ['fails its schema', JSON.stringify({ version: 1, value: [{ command: SECRET, scope: SECRET }] })],
])('omits a snippet in a record that %s', async (_description, storedText) => {
  const { storage } = runtime.adapters;
  await storage.setItem('snippets', storedText);
  runtime = await createFakeRuntime({ storage });
  await expectErrorWithout('storage', SECRET);
});

test('omits the startup command', async () => {
  const { profileId } = await connectServer({ startupMode: 'command', startupCommand: SECRET });
  runtime.windows.openPaneGroup(profileId, 'main');
  const shell = await waitForShell();
  shell.emitOutput('$ ');
  await waitUntil(() => shell.input.includes(SECRET));
  transport.dropConnections();
  await expectErrorWithout('connection', SECRET);
});

test('omits terminal output', async () => {
  const { profileId } = await connectServer();
  runtime.windows.openPaneGroup(profileId, 'main');
  (await waitForShell()).emitOutput(SECRET);
  transport.dropConnections();
  await expectErrorWithout('connection', SECRET);
});

test("omits a tool's output", async () => {
  new FakeProbeServer(transport).replies.nvidiaSmi = [{ output: SECRET, exitCode: 1 }];
  await connectServer();
  await expectErrorWithout('monitor', SECRET);
});
