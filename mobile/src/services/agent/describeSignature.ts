import { WireReader } from '../keys/wireFormat';

const USERAUTH_REQUEST = 50;
const SSHSIG_MAGIC = 'SSHSIG';

/** The server chose the name, so it gets into a sentence only if it cannot pass for other words. */
function isPlainName(name: string): boolean {
  return /^[\w.@-]{1,64}$/.test(name);
}

/** What a signature of `data` is for, as the end of "…asks to use your key". */
export function describeSignature(data: Uint8Array): string {
  const reader = new WireReader(data);
  try {
    if (new TextDecoder().decode(data.subarray(0, SSHSIG_MAGIC.length)) === SSHSIG_MAGIC) {
      reader.readBytes(SSHSIG_MAGIC.length);
      return reader.readText() === 'git' ? 'to sign a Git commit or tag' : 'to sign a file';
    }
    reader.readString(); // Session identifier
    if (reader.readUnsigned(1) === USERAUTH_REQUEST) {
      const username = reader.readText();
      return `to sign in to another server${isPlainName(username) ? ` as “${username}”` : ''}`;
    }
  } catch {
    // The data is in neither format.
  }
  return 'to sign unknown data';
}
