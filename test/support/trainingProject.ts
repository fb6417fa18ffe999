import { execFileSync } from 'node:child_process';
import { appendFileSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findProgram } from './findProgram';
import { USE_GPU_SOURCE } from './startGpuServer';
import { startOpenSsh, type SshDaemon } from './startSshDaemon';

export interface TrainingProject {
  /** `~/llm` on the server, a clone whose remote is one commit ahead. */
  directory: string;
  /** Makes the running program save a checkpoint to a full disk. */
  fillDisk(): void;
  stop(): Promise<void>;
}

const BATCH_SCRIPT = `#!/bin/sh
#SBATCH --job-name=sft --gres=gpu:a100:1 --time=2:00:00
python3 -u train.py
`;

function formatTrainingSource(gpuDirectory: string): string {
  return `import os
project = os.getcwd()
os.chdir('${gpuDirectory}')
${USE_GPU_SOURCE}os.chdir(project)

def save_checkpoint(path):
    with open(path, 'w') as file:
        file.write('weights')

for step in range(1, 20001):
    print(f'step {step}/20000 | loss {0.4 + 60 / (step + 20):.4f}')
    if os.path.exists('ckpt/latest.pt'):
        save_checkpoint('ckpt/latest.pt')
    time.sleep(0.1)
`;
}

function runGit(directory: string, ...gitArguments: string[]): void {
  const identity = ['-c', 'user.name=tester', '-c', 'user.email=tester@example.com'];
  execFileSync(findProgram('git'), [...identity, ...gitArguments], {
    cwd: directory,
    env: { PATH: process.env.PATH },
    stdio: 'pipe',
  });
}

function commitFiles(directory: string, files: Record<string, string>): void {
  for (const [name, content] of Object.entries(files))
    writeFileSync(path.join(directory, name), content);
  runGit(directory, 'add', '.');
  runGit(directory, 'commit', '--message', `Add ${Object.keys(files).join(', ')}`);
}

/**
 * Puts a project on `server`, with its remote on a second sshd. That one accepts the client key of
 * `server`, which is not in the home directory, so `git pull` needs a forwarded agent.
 */
export async function createTrainingProject(
  server: SshDaemon,
  gpuDirectory: string,
): Promise<TrainingProject> {
  const gitServer = await startOpenSsh();
  appendFileSync(
    path.join(gitServer.homeDirectory, '.ssh/authorized_keys'),
    readFileSync(`${server.privateKeyFile}.pub`),
  );
  const remoteDirectory = path.join(gitServer.homeDirectory, 'llm');
  runGit(gitServer.homeDirectory, 'init', '--initial-branch=main', 'llm');
  commitFiles(remoteDirectory, {
    'train.py': formatTrainingSource(gpuDirectory),
    'train.sh': BATCH_SCRIPT,
  });

  const directory = path.join(server.homeDirectory, 'llm');
  const { host, port, username } = gitServer.login;
  const sshCommand = `ssh -F /dev/null -o BatchMode=yes -o StrictHostKeyChecking=accept-new -o UserKnownHostsFile=${server.directory}/git_known_hosts`;
  runGit(
    server.homeDirectory,
    'clone',
    '--config',
    `core.sshCommand=${sshCommand}`,
    remoteDirectory,
  );
  runGit(directory, 'remote', 'set-url', 'origin', `ssh://${username}@${host}:${port}/~/llm`);
  commitFiles(remoteDirectory, { 'config.yaml': 'keep_checkpoints: 1\n' });

  mkdirSync(path.join(directory, 'ckpt'));
  for (const name of ['step-1000.pt', 'step-2000.pt'])
    writeFileSync(path.join(directory, 'ckpt', name), Buffer.alloc(4 * 1024 ** 2, 1));
  return {
    directory,
    fillDisk: () => symlinkSync('/dev/full', path.join(directory, 'ckpt/latest.pt')),
    stop: () => gitServer.stop(),
  };
}
