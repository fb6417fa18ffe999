import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import type { SshKey } from '../../mobile/src/types/sshKey';
import { closeSessions } from '../fakes/createFakeRuntime';
import { findProgram } from './findProgram';
import { runKeyDerivations } from './keyFixtures';
import { startOpenSsh, type SshDaemon, type SshDaemonOptions } from './startSshDaemon';
import { createSshRuntime } from './testRuntime';

export function runSshKeygen(...keygenArguments: string[]): string {
  return execFileSync(findProgram('ssh-keygen'), ['-q', ...keygenArguments], { encoding: 'utf8' });
}

/** A certificate authority whose files are in `directory`. */
export function createAuthority(directory: string) {
  const authorityFile = path.join(directory, 'authority');
  runSshKeygen('-t', 'ed25519', '-N', '', '-f', authorityFile);
  return {
    publicKeyFile: `${authorityFile}.pub`,
    /** Returns the text of the `-cert.pub` file. */
    signKey({ publicKey }: Pick<SshKey, 'publicKey'>, ...keygenArguments: string[]): string {
      const keyFile = path.join(directory, 'signed');
      writeFileSync(`${keyFile}.pub`, publicKey);
      runSshKeygen('-s', authorityFile, '-I', 'ml@lab', ...keygenArguments, `${keyFile}.pub`);
      return readFileSync(`${keyFile}-cert.pub`, 'utf8');
    },
  };
}

/** A runtime, a temporary directory and the daemons of one test. */
export async function startSignInFixture() {
  const runtime: AppRuntime = await createSshRuntime();
  const directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-sign-in-'));
  const daemons: SshDaemon[] = [];
  runKeyDerivations(runtime);
  return {
    runtime,
    directory,
    async startDaemon(options?: SshDaemonOptions): Promise<SshDaemon> {
      const daemon = await startOpenSsh(options);
      daemons.push(daemon);
      return daemon;
    },
    async stop(): Promise<void> {
      closeSessions(runtime);
      await Promise.all(daemons.map((daemon) => daemon.stop()));
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
