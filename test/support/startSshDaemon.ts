import { execFileSync, spawn } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { generatePassword } from '../../dev/credentials';
import { findFreePort, LOOPBACK_ADDRESS } from '../../dev/network';
import type { DemoLogin } from '../../dev/previewParameters';
import { stopAccountProcesses } from './accountProcesses';
import { findProgram } from './findProgram';
import { waitUntil } from './waitUntil';

export interface SshDaemonOptions {
  /** The name of the login shell. Default: bash. */
  shell?: string;
  /** sshd_config lines. They come first, so they override the defaults. */
  configLines?: string[];
  /** Variables for every session, such as PATH. */
  environment?: Record<string, string>;
  /** Resolves host names for the daemon and its sessions, in the format of /etc/hosts. */
  hostsFile?: string;
  hostKeyTypes?: string[];
  /** An external SFTP server, which sshd starts through the login shell. */
  sftpServer?: string;
  /** Reuses the host keys, home directory and password of a daemon. */
  account?: TestAccount;
  port?: number;
  /** The lines of a PAM stack for keyboard-interactive sign-in, which pam_wrapper loads. */
  pamLines?: string[];
  /** The directory of another OpenSSH build's sshd. */
  programDirectory?: string;
}

export interface TestAccount {
  directory: string;
  homeDirectory: string;
  username: string;
  password: string;
  /** An Ed25519 key that is in authorized_keys. */
  privateKeyFile: string;
  nssEnvironment: Record<string, string>;
}

export interface SshDaemon extends TestAccount {
  login: DemoLogin;
  pid: number;
  getLog(): string;
  /** Arguments that make `ssh` or `sftp` sign in with the key, up to the destination. */
  getClientArguments(port?: number): string[];
  stop(options?: { isAccountKept: boolean }): Promise<void>;
}

function generateKeyFile(keyFile: string, keyType: string): void {
  execFileSync(findProgram('ssh-keygen'), ['-q', '-N', '', '-t', keyType, '-f', keyFile]);
}

/** An account that exists only in nss_wrapper files, with the caller's uid. */
function createAccount(shell: string): TestAccount {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-sshd-'));
  const homeDirectory = path.join(directory, 'home');
  const privateKeyFile = path.join(directory, 'client_key');
  const [username, password] = ['tester', generatePassword()];
  mkdirSync(path.join(homeDirectory, '.ssh'), { recursive: true, mode: 0o700 });
  generateKeyFile(privateKeyFile, 'ed25519');
  writeFileSync(
    path.join(homeDirectory, '.ssh/authorized_keys'),
    readFileSync(`${privateKeyFile}.pub`),
    { mode: 0o600 },
  );

  const hash = execFileSync('openssl', ['passwd', '-6', '-stdin'], {
    input: password,
    encoding: 'utf8',
  }).trim();
  const { uid, gid } = os.userInfo();
  const databases = {
    PASSWD: `${username}:${hash}:${uid}:${gid}::${homeDirectory}:${findProgram(shell)}\nsshd:x:65533:65533::/run/sshd:/usr/sbin/nologin\n`,
    GROUP: `${username}:x:${gid}:\n`,
    SHADOW: `${username}:${hash}:19000:0:99999:7:::\n`,
  };
  const nssEnvironment: Record<string, string> = { LD_PRELOAD: 'libnss_wrapper.so' };
  for (const [name, content] of Object.entries(databases)) {
    writeFileSync(path.join(directory, name), content);
    nssEnvironment[`NSS_WRAPPER_${name}`] = path.join(directory, name);
  }
  return { directory, homeDirectory, username, password, privateKeyFile, nssEnvironment };
}

async function runDaemon(
  account: TestAccount,
  port: number,
  program: string,
  daemonArguments: string[],
  readyText: string,
  environment: Record<string, string> = {},
): Promise<SshDaemon> {
  const child = spawn(path.isAbsolute(program) ? program : findProgram(program), daemonArguments, {
    env: { PATH: process.env.PATH, ...account.nssEnvironment, ...environment },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = new Promise((resolve) => child.once('exit', resolve));
  let log = '';
  child.stderr.on('data', (data) => (log += data));
  await waitUntil(() => log.includes(readyText) || child.exitCode !== null);
  if (child.exitCode !== null || log.includes('cannot be preloaded')) {
    child.kill();
    throw new Error(`${program} did not start; it needs libnss-wrapper. Log: ${log}`);
  }

  const { directory, username, password, privateKeyFile } = account;
  return {
    ...account,
    login: { name: program, host: LOOPBACK_ADDRESS, port, username, password },
    pid: child.pid ?? 0,
    getLog: () => log,
    getClientArguments: (clientPort = port) => [
      ...['-F', '/dev/null', '-i', privateKeyFile],
      ...[
        `Port=${clientPort}`,
        `User=${username}`,
        `UserKnownHostsFile=${directory}/known_hosts`,
        'StrictHostKeyChecking=accept-new',
        'IdentitiesOnly=yes',
        'BatchMode=yes',
        'LogLevel=ERROR',
        'KexAlgorithms=curve25519-sha256',
      ].flatMap((option) => ['-o', option]),
    ],
    async stop({ isAccountKept } = { isAccountKept: false }) {
      child.kill();
      child.stderr.destroy();
      await exited;
      if (!isAccountKept) await stopAccountProcesses(account.homeDirectory);
      // A shell that is still exiting may write its history; only the asynchronous rm lists again.
      if (!isAccountKept) await rm(directory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

/** Returns the variables that make sshd read this stack instead of /etc/pam.d. */
function writePamStack({ directory }: TestAccount, pamLines: string[]): Record<string, string> {
  const serviceDirectory = path.join(directory, 'pam.d');
  mkdirSync(serviceDirectory, { recursive: true });
  writeFileSync(path.join(serviceDirectory, 'sshd'), `${pamLines.join('\n')}\n`);
  return {
    LD_PRELOAD: 'libpam_wrapper.so libnss_wrapper.so',
    PAM_WRAPPER: '1',
    PAM_WRAPPER_SERVICE_DIR: serviceDirectory,
  };
}

export async function startOpenSsh(options: SshDaemonOptions = {}): Promise<SshDaemon> {
  const account = options.account ?? createAccount(options.shell ?? 'bash');
  if (options.hostsFile) account.nssEnvironment.NSS_WRAPPER_HOSTS = options.hostsFile;
  const port = options.port ?? (await findFreePort());
  const hostKeyLines = (options.hostKeyTypes ?? ['ed25519']).map((keyType) => {
    const keyFile = path.join(account.directory, `host_${keyType}`);
    if (!existsSync(keyFile)) generateKeyFile(keyFile, keyType);
    return `HostKey ${keyFile}`;
  });
  // TMUX_TMPDIR keeps each test's tmux server apart.
  const environment = {
    ...account.nssEnvironment,
    TMUX_TMPDIR: account.directory,
    // Keeps an installed Slurm client from looking for a cluster.
    SLURM_CONF: '/dev/null',
    ...options.environment,
  };
  const configFile = path.join(account.directory, 'sshd_config');
  const configLines = [
    ...(options.configLines ?? []),
    ...(options.pamLines ? ['UsePAM yes', 'KbdInteractiveAuthentication yes'] : []),
    ...hostKeyLines,
    `ListenAddress ${LOOPBACK_ADDRESS}:${port}`,
    `SetEnv ${Object.entries(environment)
      .map(([name, value]) => `"${name}=${value}"`)
      .join(' ')}`,
    ...[
      'PidFile none',
      'UsePAM no',
      'StrictModes no',
      'PermitRootLogin yes',
      'PrintMotd no',
      'PrintLastLog no',
    ],
    'MaxStartups 100',
    `Subsystem sftp ${options.sftpServer ?? 'internal-sftp'}`,
  ];
  writeFileSync(configFile, configLines.join('\n'));
  // The privilege separation directories of Debian's and conda-forge's builds.
  if (process.getuid?.() === 0)
    for (const directory of ['/run/sshd', '/var/empty']) mkdirSync(directory, { recursive: true });
  const program = path.join(options.programDirectory ?? '', 'sshd');
  const pamEnvironment = options.pamLines && writePamStack(account, options.pamLines);
  return runDaemon(
    account,
    port,
    program,
    ['-D', '-e', '-f', configFile],
    'Server listening',
    pamEnvironment,
  );
}

export async function startDropbear(): Promise<SshDaemon> {
  const account = createAccount('bash');
  const port = await findFreePort();
  // dropbear passes on no variable, and bash reads this file when an SSH server starts it.
  writeFileSync(
    path.join(account.homeDirectory, '.bashrc'),
    `export TMUX_TMPDIR=${account.directory} SLURM_CONF=/dev/null\n`,
  );
  const keyFile = path.join(account.directory, 'host_key');
  execFileSync(findProgram('dropbearkey'), ['-t', 'ed25519', '-f', keyFile], { stdio: 'ignore' });
  const daemonArguments = [
    '-F',
    '-E',
    '-r',
    keyFile,
    '-p',
    `${LOOPBACK_ADDRESS}:${port}`,
    '-P',
    path.join(account.directory, 'pid'),
  ];
  return runDaemon(account, port, 'dropbear', daemonArguments, 'Not backgrounding');
}
