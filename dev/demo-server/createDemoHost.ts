import { mkdir, mkdtemp, realpath, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import type { DemoHost } from './demoHost';

/** Creates the home and tool directories under one new temporary directory. */
export async function createDemoHost(hostName: string, username: string): Promise<DemoHost> {
  const rootDirectory = await realpath(await mkdtemp(path.join(os.tmpdir(), 'tensorside-')));
  const homeDirectory = path.join(rootDirectory, username);
  const binDirectory = path.join(rootDirectory, 'bin');
  await mkdir(path.join(homeDirectory, '.ssh'), { recursive: true, mode: 0o700 });
  await mkdir(binDirectory);

  const prompt = String.raw`\[\e]0;\w\a\e[32m\]${username}@${hostName}\[\e[0m\]:\[\e[34m\]\w\[\e[0m\]$ `;
  const searchPath = `${binDirectory}:${process.env.PATH}`;
  const startupScript = `PS1='${prompt}'\nPATH='${searchPath}'\nalias ls='ls --color=auto'\n`;
  await writeFile(path.join(homeDirectory, '.bashrc'), startupScript);
  // Hides the developer's own message of the day.
  await writeFile(path.join(homeDirectory, '.hushlogin'), '');
  await writeFile(path.join(homeDirectory, '.bash_profile'), '. ~/.bashrc\n');
  await writeFile(path.join(homeDirectory, '.ssh/authorized_keys'), '', { mode: 0o600 });

  return {
    hostName,
    homeDirectory,
    binDirectory,
    environment: {
      HOME: homeDirectory,
      USER: username,
      PATH: searchPath,
      SHELL: '/bin/bash',
      LANG: 'C.UTF-8',
      // Keeps the demo's tmux server apart from the developer's own.
      TMUX_TMPDIR: rootDirectory,
    },
  };
}
