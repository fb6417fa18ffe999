import { hex } from '@scure/base';

import { CodedError } from '../../types/errors';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { RemoteFileSystem } from './createRemoteFileSystem';

// Decoders differ in how many replacement characters an invalid sequence becomes.
const INVALID_BYTES = /\uFFFD+/g;
const END_MARKER = 'end';

/** Finds the bytes of a name that is not UTF-8, and returns them as octal escapes for printf. */
async function findRawName(
  fileSystem: RemoteFileSystem,
  directory: string,
  name: string,
): Promise<string> {
  const nameParts = name.split(INVALID_BYTES);
  const output = await fileSystem.runScript(
    `LC_ALL=C; cd -P ${quoteShellArgument(directory)} || exit
for path in ./${nameParts.map(quoteShellArgument).join('*')}; do
  printf %s "\${path#./}" | od -An -v -tx1 | tr -d ' \\n'; echo
done`,
  );
  const [bytes, ...otherMatches] = output
    .split('\n')
    .map((line) => hex.decode(line))
    .filter(
      (data) =>
        new TextDecoder().decode(data).split(INVALID_BYTES).join('/') === nameParts.join('/'),
    );
  if (!bytes || otherMatches.length > 0)
    throw new CodedError('nameNotUtf8', `Name has no unique match: name=${JSON.stringify(name)}`);
  return [...bytes].map((byte) => `\\${byte.toString(8).padStart(3, '0')}`).join('');
}

/**
 * Runs `find` with `expression` on the entries `names`, within their file system and following no
 * link. Resolves with its output and errors as `filter` passes them on.
 */
async function runFind(
  fileSystem: RemoteFileSystem,
  directory: string,
  names: string[],
  { expression, filter }: { expression: string; filter: string },
): Promise<string> {
  const printCommands = await Promise.all(
    names.map(async (name) =>
      name.includes('\uFFFD')
        ? `printf './${await findRawName(fileSystem, directory, name)}\\000'`
        : `printf '%s\\000' ${quoteShellArgument(`./${name}`)}`,
    ),
  );
  const findCommand = quoteShellArgument(`find "$@" -xdev ${expression}`);
  const output = await fileSystem.runScript(
    `export LC_ALL=C; cd -P ${quoteShellArgument(directory)} || exit
{ ${printCommands.join('\n')}
} | xargs -0 sh -c ${findCommand} sh 2>&1 | ${filter}
echo ${END_MARKER}`,
  );
  if (!output.endsWith(END_MARKER))
    throw new CodedError('fileOperationFailed', `find did not run: directory=${directory}`);
  return output.slice(0, -END_MARKER.length).trim();
}

/** Deletes on the server, which reaches names that are not UTF-8 and never enters another disk. */
export async function deleteByCommand(
  fileSystem: RemoteFileSystem,
  directory: string,
  names: string[],
): Promise<void> {
  const firstError = await runFind(fileSystem, directory, names, {
    expression: '-delete',
    filter: `grep -v 'No such file or directory$' | sed -n 1p`,
  });
  if (firstError === '') return;
  throw new CodedError(
    /(Permission denied|not permitted)$/.test(firstError)
      ? 'permissionDenied'
      : 'fileOperationFailed',
    `Delete failed: directory=${directory} cause=${firstError}`,
  );
}

/**
 * The space that deleting `names` frees. A file counts only if all of its hard links are among
 * them. Null where `find` cannot report sizes, or could read nothing.
 */
export async function measureFreedBytes(
  fileSystem: RemoteFileSystem,
  directory: string,
  names: string[],
): Promise<number | null> {
  const kibibytes = await runFind(fileSystem, directory, names, {
    expression: String.raw`-printf '%y %n %k %i\n'`,
    filter: `awk '/^[a-z] / { isRead = 1; if ($1 == "d" || $2 == 1 || ++links[$4] == $2) total += $3 }
END { if (isRead) printf "%.0f\\n", total }'`,
  });
  return kibibytes === '' ? null : Number(kibibytes) * 1024;
}
