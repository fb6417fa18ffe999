import { setStringAsync } from 'expo-clipboard';

import { getKeyFileName } from '../services/keys/describeKey';
import { findProfilesForwardingKey, findProfilesUsingKey } from '../services/keys/keyUsage';
import { findDependants } from '../services/profiles/findJumpChain';
import { getErrorCode } from '../types/errors';
import type { SshKey } from '../types/sshKey';
import { playHaptic } from './playHaptic';
import { useRuntime } from './useRuntime';

/** The actions on one key. Each reports its own failure. */
export function useKeyActions(key: SshKey, onDeleted: () => void) {
  const { adapters, appLock, keys, profiles, prompts, notices } = useRuntime();
  const fileName = getKeyFileName(key);

  function reportErrors(action: () => Promise<void>): () => void {
    return () =>
      void action().catch((error: unknown) => {
        if (getErrorCode(error) === 'cancelled') return;
        notices.showError(error, { feature: 'keys' });
      });
  }

  function shareFile(name: string, text: string): Promise<void> {
    return appLock.runWithoutLocking(() => adapters.textFiles.shareTextFile(name, text));
  }

  async function copyPublicKey() {
    await setStringAsync(key.publicKey);
    playHaptic('success');
    notices.showNotice({ text: 'Public key copied', tone: 'success' });
  }

  async function renameKey() {
    const response = await prompts.requestInput({
      title: 'Rename key',
      fields: [{ label: 'Name', isSecret: false, initialValue: key.name }],
      submitLabel: 'Rename',
    });
    const name = response?.values[0]?.trim();
    if (name) await keys.renameKey(key, name);
  }

  async function exportPrivateKey() {
    const isConfirmed = await prompts.requestConfirmation({
      title: `Export ${key.name}?`,
      message: key.isEncrypted
        ? 'The private key leaves this device. Anyone with the file and its passphrase can sign in to your servers.'
        : 'The private key leaves this device without a passphrase. Anyone with the file can sign in to your servers.',
      detail: key.fingerprint,
      confirmLabel: 'Export',
      isDestructive: true,
    });
    if (!isConfirmed || !(await appLock.verifyOwner(`Export ${key.name}`))) return;
    await shareFile(fileName, await keys.readKeyFile(key));
  }

  async function removeCertificate() {
    const isConfirmed = await prompts.requestConfirmation({
      title: `Remove the certificate of ${key.name}?`,
      message: 'Servers that rely on it reject this key until you attach another.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await keys.removeCertificate(key);
  }

  async function deleteKey() {
    const allProfiles = profiles.store.getState();
    const keyProfiles = findProfilesUsingKey(allProfiles, key.id);
    const dependants = keyProfiles.flatMap(({ id }) => findDependants(id, allProfiles));
    const names = [...new Set([...keyProfiles, ...dependants])].map(({ name }) => name);
    const usageWarning =
      names.length > 0 ? `${names.join(', ')} cannot connect until you choose another key. ` : '';
    const agentNames = findProfilesForwardingKey(allProfiles, key.id).map(({ name }) => name);
    const agentWarning =
      agentNames.length > 0 ? `It is no longer forwarded to ${agentNames.join(', ')}. ` : '';
    const isConfirmed = await prompts.requestConfirmation({
      title: `Delete ${key.name}?`,
      message: `${usageWarning}${agentWarning}The private key is removed from this device for good. Servers keep the public key.`,
      detail: key.fingerprint,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isProtected = keyProfiles.some(({ requireBiometric }) => requireBiometric);
    if (isProtected && !(await appLock.verifyOwner(`Delete ${key.name}`))) return;
    await keys.deleteKey(key);
    onDeleted();
  }

  return {
    copyPublicKey: reportErrors(copyPublicKey),
    sharePublicKey: reportErrors(() => shareFile(`${fileName}.pub`, `${key.publicKey}\n`)),
    renameKey: reportErrors(renameKey),
    exportPrivateKey: reportErrors(exportPrivateKey),
    removeCertificate: reportErrors(removeCertificate),
    rememberPassphrase: reportErrors(() => keys.rememberPassphrase(key)),
    forgetPassphrase: reportErrors(() => keys.forgetPassphrase(key)),
    deleteKey: reportErrors(deleteKey),
  };
}
