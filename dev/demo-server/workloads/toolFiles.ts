import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { DemoHost } from '../demoHost';

export const SIMULATION_TICK_MS = 1000;

/** The directory of the files that the simulated tools print. */
export function getStateDirectory(host: DemoHost): string {
  return path.join(host.binDirectory, '../state');
}

/** Installs an `sh` script as the tool `name`. The script finds its files in `$state`. */
export function installTool(host: DemoHost, name: string, script: string): void {
  const content = `#!/bin/sh\nstate='${getStateDirectory(host)}'\n${script}\n`;
  writeFileSync(path.join(host.binDirectory, name), content, { mode: 0o755 });
}

/** Replaces the file in one step, so that a tool never prints half of it. */
export function writeStateFile(host: DemoHost, name: string, lines: string[]): void {
  const filePath = path.join(getStateDirectory(host), name);
  writeFileSync(`${filePath}.new`, lines.map((line) => `${line}\n`).join(''));
  renameSync(`${filePath}.new`, filePath);
}

/** A smooth, irregular value within `amplitude` of `center`. */
export function getVaryingValue(center: number, amplitude: number, phase = 0): number {
  const seconds = Date.now() / 1000;
  const wave = 0.6 * Math.sin(seconds / 23 + phase) + 0.4 * Math.sin(seconds / 1.7 + 3 * phase);
  return center + amplitude * wave;
}

export interface Simulation {
  /** Rewrites the state files. Called every `SIMULATION_TICK_MS`. */
  update(): void;
  stop(): void;
}
