import { CodedError, type ErrorCode } from '../../types/errors';
import type { FileStatus } from '../../types/files';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { RemoteFileSystem } from './createRemoteFileSystem';
import { getEntryName, getParentPath } from './paths';
import type { Replacement } from './StagingArea';

type CopyRequest = Replacement & { claimedName: string; status: FileStatus };

const FAILURE_CODES: Record<string, ErrorCode> = {
  missing: 'notFound',
  changed: 'fileChanged',
  denied: 'permissionDenied',
  failed: 'writeFailed',
  damaged: 'restoreFailed',
};

function createTargetCheck({ expectedContent, status }: CopyRequest): string {
  if (expectedContent !== undefined)
    return `[ "$(cksum <"$target")" = "$(printf %s ${quoteShellArgument(expectedContent)} | cksum)" ]`;
  const version = `${status.size} ${status.modifiedAt / 1000}`;
  return `[ "$(stat -c '%s %Y' "$target" || stat -f '%z %m' "$target")" = '${version}' ]`;
}

/**
 * The script claims the staged file by renaming it, so it runs at most once, and not at all after
 * that file was discarded. It prints only at its end, when a closed pipe can no longer stop it.
 */
function createCopyScript(request: CopyRequest): string {
  const { stagedPath, targetPath, claimedName } = request;
  return `trap '' HUP PIPE
exec 2>/dev/null
target=${quoteShellArgument(targetPath)}
staged=${quoteShellArgument(`./${getEntryName(stagedPath)}`)}
claimed=./${claimedName}
backup=./.old${claimedName}
cd -P ${quoteShellArgument(getParentPath(stagedPath))} && mv "$staged" "$claimed" || { echo missing; exit; }
if ! { [ -f "$target" ] && ${createTargetCheck(request)}; }; then result=changed
elif [ "$claimed" -ef "$target" ]; then result=copied
elif ! [ -r "$target" ] || ! [ -w "$target" ]; then result=denied
elif ! (umask 077; cat "$target" >"$backup"); then result=failed
elif cat "$claimed" >"$target"; then result=copied
elif cat "$backup" >"$target"; then result=failed
else result=damaged
fi
if [ $result = damaged ]; then mv "$backup" "./recovered${claimedName}"; else rm -f "$backup"; fi
if [ $result = copied ]; then touch -r "$claimed" "$target"; rm -f "$claimed"; else mv "$claimed" "$staged"; fi
echo $result`;
}

/** Writes the staged file into the target's inode, with one command that outlives a disconnect. */
export async function copyOverTarget(
  fileSystem: RemoteFileSystem,
  request: CopyRequest,
): Promise<void> {
  const result = await fileSystem.runScript(createCopyScript(request));
  if (result === 'copied') return;
  throw new CodedError(
    FAILURE_CODES[result] ?? 'commandsUnavailable',
    `Copy over the target failed: path=${request.targetPath} result=${result}`,
  );
}
