import { sshKeyCodec } from '../../mobile/src/platform/keys/sshKeyCodec';
import type {
  BiometricKind,
  Biometrics,
  PickedTextFile,
  PrivateFiles,
  TextFileExchange,
} from '../../mobile/src/types/keyAdapters';

class FakeBiometrics implements Biometrics {
  kinds: BiometricKind[] = ['face'];
  isScreenLockSet = true;
  isMatch = true;
  /** The reason of each prompt so far. */
  readonly reasons: string[] = [];

  async getKinds(): Promise<BiometricKind[]> {
    return this.kinds;
  }

  async hasScreenLock(): Promise<boolean> {
    return this.isScreenLockSet;
  }

  async authenticate(reason: string): Promise<boolean> {
    this.reasons.push(reason);
    return this.isMatch;
  }
}

class MemoryFiles implements PrivateFiles {
  readonly files = new Map<string, Uint8Array>();

  async readFile(name: string): Promise<Uint8Array | null> {
    return this.files.get(name) ?? null;
  }

  async writeFile(name: string, content: Uint8Array): Promise<void> {
    this.files.set(name, content);
  }

  async deleteFile(name: string): Promise<void> {
    this.files.delete(name);
  }
}

class FakeTextFileExchange implements TextFileExchange {
  /** What the user picks next. Null cancels. */
  pickedFile: PickedTextFile | null = null;
  readonly sharedFiles: { name: string; text: string }[] = [];

  async pickTextFile(): Promise<PickedTextFile | null> {
    return this.pickedFile;
  }

  async shareTextFile(name: string, text: string): Promise<void> {
    this.sharedFiles.push({ name, text });
  }
}

/** The real codec, on Node's crypto, with the device's parts in memory. */
export function createFakeKeyAdapters() {
  const appSwitcher = { isPrivate: false };
  return {
    keyCodec: sshKeyCodec,
    biometrics: new FakeBiometrics(),
    keyFiles: new MemoryFiles(),
    textFiles: new FakeTextFileExchange(),
    appSwitcher,
    async setAppSwitcherPrivacy(isEnabled: boolean) {
      appSwitcher.isPrivate = isEnabled;
    },
  };
}
