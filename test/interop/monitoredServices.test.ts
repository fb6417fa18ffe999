import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createServerLogReader } from '../../mobile/src/services/logs/createLogReader';
import { findFreePort } from '../../dev/network';
import { createContainerActionProbe } from '../../mobile/src/services/telemetry/containers/containerCommands';
import { closeSessions } from '../fakes/createFakeRuntime';
import { findProgram } from '../support/findProgram';
import { startOpenSsh } from '../support/startSshDaemon';
import { getTelemetry, readPoller } from '../support/telemetry';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

// Database servers refuse to run as root.
const SERVER_USER = process.getuid() === 0 ? { uid: 65534, gid: 65534 } : {};

let directory, daemon, runtime, telemetry, profileId;

function installTool(name, script) {
  writeFileSync(path.join(directory, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
}

/** Debian keeps the server programs of PostgreSQL outside PATH. */
function findPostgresProgram(name) {
  const versions = existsSync('/usr/lib/postgresql') ? readdirSync('/usr/lib/postgresql') : [];
  return (
    versions.map((version) => `/usr/lib/postgresql/${version}/bin/${name}`).find(existsSync) ??
    findProgram(name)
  );
}

/** Resolves with a function that stops the server. */
async function startDatabase(program, programArguments, readyText) {
  const child = spawn(program, programArguments, {
    ...SERVER_USER,
    cwd: directory,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  child.stderr.on('data', (data) => (log += data));
  await waitUntil(() => log.includes(readyText) || child.exitCode !== null);
  if (child.exitCode !== null) throw new Error(`${program} did not start: ${log}`);
  return () => Promise.all([once(child, 'exit'), child.kill()]);
}

async function readDatabase(kind, settings) {
  await runtime.monitorSettings.saveDatabaseSettings(profileId, kind, {
    database: '',
    container: null,
    ...settings,
  });
  return readPoller(telemetry, telemetry.databases[kind]);
}

beforeAll(async () => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-services-'));
  chmodSync(directory, 0o777);
  for (const name of ['docker', 'nerdctl']) installTool(name, 'exit 127');
  const configFile = `${directory}/containers.conf`;
  writeFileSync(
    configFile,
    '[containers]\ndefault_ulimits = ["nofile=1024:1024", "nproc=1024:1024"]\n[engine]\nruntime = "runc"\n',
  );
  const storageOptions = `--root ${directory}/root --runroot ${directory}/run --tmpdir ${directory}/tmp --storage-driver vfs`;
  installTool(
    'podman',
    `CONTAINERS_CONF=${configFile} exec ${findProgram('podman')} ${storageOptions} "$@"`,
  );
  daemon = await startOpenSsh({ environment: { PATH: `${directory}:${process.env.PATH}` } });
  runtime = await createSshRuntime();
  const session = await connectLogin(runtime, daemon.login);
  profileId = session.profileId;
  telemetry = getTelemetry(runtime, session);
  await runtime.alertRules.updateRule(profileId, 'llmDown', { enabled: false });
});
afterAll(async () => {
  closeSessions(runtime);
  await daemon.stop();
  rmSync(directory, { recursive: true, maxRetries: 5 });
});

describe('Podman', () => {
  const runPodman = (...podmanArguments) =>
    execFileSync(`${directory}/podman`, podmanArguments, { stdio: 'pipe' });
  const readContainer = async (name) =>
    (await readPoller(telemetry, telemetry.containers)).containers.find(
      (container) => container.name === name,
    );

  beforeAll(() => {
    const binDirectory = `${directory}/rootfs/bin`;
    mkdirSync(binDirectory, { recursive: true });
    copyFileSync(findProgram('busybox'), `${binDirectory}/busybox`);
    for (const applet of ['sh', 'sleep', 'timeout'])
      symlinkSync('busybox', `${binDirectory}/${applet}`);
    writeFileSync(`${binDirectory}/mysql`, '#!/bin/sh\nprintf "version\\t8.4.0\\n"', {
      mode: 0o755,
    });
    execFileSync('tar', ['-C', `${directory}/rootfs`, '-cf', `${directory}/rootfs.tar`, '.']);
    runPodman('import', `${directory}/rootfs.tar`, 'localhost/test:1');
    const script = 'trap exit TERM; echo ready; sleep 600 & wait';
    runPodman(
      'run',
      '-d',
      '--name=web',
      '--network=none',
      '--label=com.docker.compose.project=shop',
      'localhost/test:1',
      '/bin/sh',
      '-c',
      script,
    );
    runPodman(
      'create',
      '--name=published',
      '-p',
      '127.0.0.1:22312-22313:6006-6007',
      'localhost/test:1',
      '/bin/sh',
    );
  });
  afterAll(() => void runPodman('rm', '--all', '--force', '--time=0'));

  test('lists state, Compose project and ports', async () => {
    expect(await readContainer('web')).toMatchObject({ state: 'running', composeProject: 'shop' });
    expect((await readContainer('published')).ports).toMatchObject([
      { hostPort: 22312 },
      { containerPort: 6007 },
    ]);
  });

  async function createLogReader(name) {
    const { engine, id } = await readContainer(name);
    return createServerLogReader({ kind: 'container', engine, id }, null, telemetry.engine);
  }

  test('reads memory and current CPU use', async () => {
    const { id } = await readContainer('web');
    await readPoller(telemetry, telemetry.containerStats);
    const usage = (await readPoller(telemetry, telemetry.containerStats)).get(id.slice(0, 12));
    expect(usage).toMatchObject({ memUsed: expect.any(Number), cpuPct: expect.any(Number) });
  });

  test("reads a container's recent output", async () => {
    const { data } = await (await createLogReader('web')).readRecent();
    expect(new TextDecoder().decode(data)).toBe('ready');
  });

  test("searches a container's log", async () => {
    const query = { terms: ['EADY'], isCaseSensitive: false };
    expect((await (await createLogReader('web')).findMatches(query)).offsets).toContain(1);
  });

  test('runs a database client in a container', async () => {
    const settings = { user: "o'brien", port: null, container: { engine: 'podman', name: 'web' } };
    expect((await readDatabase('mysql', settings)).version).toBe('MySQL 8.4.0');
  });

  test.each([
    ['stop', 'exited'],
    ['start', 'running'],
    ['restart', 'running'],
    ['kill', 'exited'],
  ])('%s leaves the container %s', async (action, state) => {
    await telemetry.engine.runProbe(createContainerActionProbe(await readContainer('web'), action));
    expect(await waitUntil(async () => (await readContainer('web')).state === state)).toBe(true);
  });
});

describe('PostgreSQL', () => {
  let port, stopServer;
  beforeAll(async () => {
    port = await findFreePort();
    const dataDirectory = `${directory}/postgres`;
    execFileSync(
      findPostgresProgram('initdb'),
      ['-D', dataDirectory, '-U', 'monitor', '--no-sync'],
      { ...SERVER_USER, cwd: directory, stdio: 'pipe' },
    );
    writeFileSync(
      `${dataDirectory}/pg_hba.conf`,
      'local all monitor trust\nlocal all all scram-sha-256\n',
    );
    stopServer = await startDatabase(
      findPostgresProgram('postgres'),
      ['-D', dataDirectory, '-p', String(port), '-k', directory, '-h', '', '-F'],
      'ready to accept connections',
    );
    installTool('psql', `PGHOST=${directory} exec ${findProgram('psql')} "$@"`);
  });
  afterAll(() => stopServer());

  test('reads the status', async () => {
    expect(await readDatabase('postgres', { user: 'monitor', port })).toMatchObject({
      version: expect.stringMatching(/^PostgreSQL \d/),
      maxConnectionCount: 100,
      isReplica: false,
    });
  });

  test('fails without a prompt when a password is required', async () => {
    await expect(readDatabase('postgres', { user: 'other', port })).rejects.toMatchObject({
      code: 'databaseDenied',
    });
  });

  test('reports a server that is not running', async () => {
    await expect(readDatabase('postgres', { user: 'monitor', port: 1 })).rejects.toMatchObject({
      code: 'databaseUnreachable',
    });
  });
});

describe('MariaDB', () => {
  let port, stopServer;
  beforeAll(async () => {
    port = await findFreePort();
    const options = [
      '--no-defaults',
      `--datadir=${directory}/mariadb`,
      '--innodb-log-file-size=4M',
    ];
    execFileSync(
      findProgram('mariadb-install-db'),
      [...options, '--auth-root-authentication-method=normal', '--skip-test-db'],
      { ...SERVER_USER, cwd: directory, stdio: 'pipe' },
    );
    stopServer = await startDatabase(
      findProgram('mariadbd'),
      [
        ...options,
        `--port=${port}`,
        '--bind-address=127.0.0.1',
        `--socket=${directory}/mariadb.sock`,
      ],
      'ready for connections',
    );
  });
  afterAll(() => stopServer());

  test('reads the status', async () => {
    expect(await readDatabase('mysql', { user: 'root', port })).toMatchObject({
      version: expect.stringMatching(/^MariaDB \d/),
      connectionCount: 1,
    });
  });

  test('fails without a prompt for an unknown user', async () => {
    await expect(readDatabase('mysql', { user: 'other', port })).rejects.toMatchObject({
      code: 'databaseDenied',
    });
  });
});
