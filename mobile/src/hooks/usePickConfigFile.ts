import { MAX_CONFIG_BYTES } from '../services/sshConfig/parseSshConfig';
import { CodedError } from '../types/errors';
import { useRuntime } from './useRuntime';

/** Returns a function that resolves with the file that the user picks, or null if they cancel. */
export function usePickConfigFile(): () => Promise<{ name: string; text: string } | null> {
  const { adapters, appLock } = useRuntime();
  return async () => {
    const file = await appLock.runWithoutLocking(() =>
      adapters.textFiles.pickTextFile(MAX_CONFIG_BYTES),
    );
    if (!file) return null;
    if (file.text === null)
      throw new CodedError('configTooLarge', `File is too large: maxBytes=${MAX_CONFIG_BYTES}`);
    return { name: file.name, text: file.text };
  };
}
