import type { SshKey } from '../../types/sshKey';

export function getFileName(filePath: string): string {
  return filePath.split(/[/\\]/).at(-1) ?? filePath;
}

/** What a key that is imported for `identityFile` is called: its path below `.ssh`, or else all of it. */
export function getKeyName(identityFile: string): string {
  return identityFile.replace(/^.*\.ssh[/\\]/, '');
}

/** A key with only the same file name counts unless that name is a default, or another path has it. */
export function findKeyForFile(
  identityFile: string,
  keys: SshKey[],
  allIdentityFiles: string[],
): SshKey | undefined {
  const [keyName, fileName] = [getKeyName(identityFile), getFileName(identityFile)];
  const isAmbiguous =
    /^id_(rsa|ecdsa|ed25519)$/.test(fileName) ||
    allIdentityFiles.some(
      (other) => getFileName(other) === fileName && getKeyName(other) !== keyName,
    );
  const matches = keys.filter(
    ({ name }) => name === keyName || (!isAmbiguous && name === fileName),
  );
  return matches.length === 1 ? matches[0] : undefined;
}
