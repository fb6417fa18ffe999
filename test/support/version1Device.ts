import fixture from '../../dev/fixtures/version1Device.json';
import { AndroidStorage } from '../fakes/AndroidStorage';
import { createFakeKeyAdapters } from '../fakes/createFakeKeyAdapters';
import { MemoryStorage } from '../fakes/MemoryStorage';

/** The stored value of one version-1 record. */
export function getVersion1Value(key: keyof typeof fixture.storage) {
  return JSON.parse(fixture.storage[key]).value;
}

/** Adapters that hold everything that version 1 stores. The fixture must never be edited. */
export function createVersion1Adapters() {
  const storage = new AndroidStorage();
  const keychain = new MemoryStorage();
  const { keyFiles } = createFakeKeyAdapters();
  for (const [key, text] of Object.entries(fixture.storage)) storage.items.set(key, text);
  for (const [name, text] of Object.entries(fixture.keychain)) keychain.items.set(name, text);
  for (const [name, content] of Object.entries(fixture.keyFiles))
    keyFiles.files.set(name, new Uint8Array(Buffer.from(content, 'base64')));
  return { storage, keychain, keyFiles };
}
