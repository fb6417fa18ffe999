import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';

import { startDemoServer } from '../dev/demo-server/startDemoServer';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../dev/expoEnvironment';
import { createHttpSyncStore } from '../mobile/src/platform/createHttpSyncStore';
import { closeSessions } from './fakes/createFakeRuntime';
import { createTestDatabase } from './support/createTestDatabase';
import { spawnSyncServer } from './support/spawnSyncServer';
import { connectLogin, createSshRuntime } from './support/testRuntime';
import { waitUntil } from './support/waitUntil';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/src');

function findSourceFiles(pattern) {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !/\.test\.|^generated/.test(name))
    .filter((name) => pattern.test(fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8')))
    .sort();
}

test('the app contacts only the server and the sync address', async () => {
  const database = await createTestDatabase();
  const syncServer = await spawnSyncServer({ DATABASE_URL: database.url });
  const demoServer = await startDemoServer({ workloads: 'none' });
  // Every TCP connection of this process passes through here, including those of fetch.
  const contactedAddresses = new Set();
  const connectSpy = jest.spyOn(net.Socket.prototype, 'connect');

  const runtime = await createSshRuntime({ createSyncStore: createHttpSyncStore });
  const { profileId } = await connectLogin(runtime, demoServer.login);
  await waitUntil(
    () => runtime.sessions.getServices(profileId).telemetry.listeners.store.getState().value,
  );
  await runtime.sessions.getServices(profileId).files.panels.remote.reloadEntries();
  await runtime.sync.enableSync(syncServer.url);
  await runtime.sync.disableSync({ isServerCopyDeleted: true });
  for (const [[{ host, port }]] of connectSpy.mock.calls) contactedAddresses.add(`${host}:${port}`);

  connectSpy.mockRestore();
  closeSessions(runtime);
  await Promise.all([demoServer.stop(), syncServer.stop()]);
  await database.drop();
  expect(contactedAddresses).toEqual(
    new Set([`127.0.0.1:${demoServer.login.port}`, new URL(syncServer.url).host]),
  );
});

test('only the sync and socket adapters use a network API', () => {
  const networkApi =
    /\bfetch\(|XMLHttpRequest|new WebSocket|sendBeacon|createConnection\(\{|downloadFileAsync|\.upload\(/;
  expect(findSourceFiles(networkApi)).toEqual([
    'platform/createHttpSyncStore.ts',
    'platform/tcp/openNativeSocket.ts',
  ]);
});

test('no dependency brings analytics or update checks', () => {
  const { packages } = JSON.parse(
    fs.readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  const trackingPackage =
    /expo-(updates|insights|observe|app-metrics|eas-client)$|analytics|firebase|sentry|amplitude|mixpanel|posthog|bugsnag|datadog|@segment|code-push/;
  expect(Object.keys(packages).filter((name) => trackingPackage.test(name))).toEqual([]);
});

describe('notifications are local only', () => {
  let config;
  beforeAll(() => {
    // The configuration as every config plugin leaves it.
    const output = execFileSync(
      process.execPath,
      [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
      { cwd: path.join(ROOT_DIRECTORY, 'mobile'), env: EXPO_ENVIRONMENT, encoding: 'utf8' },
    );
    config = JSON.parse(output);
  }, 120_000);

  test('no push service is configured', () => {
    expect(JSON.stringify(config)).not.toMatch(/googleServicesFile|projectId|remote-notification/);
  });

  test('iOS has no push entitlement', () => {
    expect(Object.keys(config._internal.modResults.ios.entitlements)).toEqual([
      'com.apple.security.application-groups',
    ]);
  });

  test('Android does not register automatically', () => {
    const [application] = config._internal.modResults.android.manifest.manifest.application;
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('only one adapter imports the library', () => {
    expect(findSourceFiles(/'expo-notifications/)).toEqual([
      'platform/system/createLocalNotifications.ts',
    ]);
  });

  test('no code requests a token or enables registration', () => {
    expect(findSourceFiles(/PushToken|AutoServerRegistration|subscribeToTopic/)).toEqual([]);
  });
});
