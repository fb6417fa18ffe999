import type {
  Biometrics,
  KeyAdapters,
  PrivateFiles,
  TextFileExchange,
} from '../../mobile/src/types/keyAdapters';
import type { BridgeServices } from '../bridge/bridgeServices';

/** Set `window.isBiometricMatch = false` to fail each prompt. */
const biometrics: Biometrics = {
  getKinds: async () => ['face'],
  hasScreenLock: async () => true,
  authenticate: async () => Reflect.get(window, 'isBiometricMatch') !== false,
};

const keyFiles: PrivateFiles = {
  async readFile(name) {
    const text = sessionStorage.getItem(`key file ${name}`);
    return text === null ? null : Uint8Array.from(JSON.parse(text));
  },
  writeFile: async (name, content) =>
    sessionStorage.setItem(`key file ${name}`, JSON.stringify([...content])),
  deleteFile: async (name) => sessionStorage.removeItem(`key file ${name}`),
};

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

const textFiles: TextFileExchange = {
  async pickTextFile(maxBytes) {
    const file = await chooseFile();
    if (!file) return null;
    return { name: file.name, text: file.size > maxBytes ? null : await file.text() };
  },
  async shareTextFile(name, text) {
    const href = `data:application/octet-stream,${encodeURIComponent(text)}`;
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};

export function createKeyStandIns({ keyCodec }: BridgeServices): KeyAdapters {
  return { keyCodec, biometrics, keyFiles, textFiles, setAppSwitcherPrivacy: async () => {} };
}
