import { existsSync } from 'node:fs';
import path from 'node:path';

/** The absolute path of the first of `names` that is installed. */
export function findProgram(...names: string[]): string {
  const directories = [...(process.env.PATH ?? '').split(':'), '/usr/sbin', '/sbin'];
  const candidates = names.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const programPath = candidates.find((candidate) => existsSync(candidate));
  if (programPath) return programPath;
  throw new Error(`Missing prerequisite: ${names[0]} is not on PATH. See docs/testing.md.`);
}
