import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { parseHostInput } from '../services/profiles/parseHostInput';
import type { ProfileFormInput, ProfileFormOutput } from '../services/profiles/profileForm';
import { findKeyForFile } from '../services/sshConfig/identityFiles';
import { parseSshCommand, type SshCommand } from '../services/sshConfig/parseSshCommand';
import { getOfferedFields, needsKey, type HostOffers } from '../services/sshConfig/planImport';
import { addHostProfiles } from '../store/importHosts';
import type { ProfileFields } from '../types/profile';
import { useRuntime } from './useRuntime';

export type PastedCommand = ReturnType<typeof usePastedCommand>;

/** Applies an address or an `ssh` command in the editor's host field to the rest of the form. */
export function usePastedCommand(
  form: UseFormReturn<ProfileFormInput, unknown, ProfileFormOutput>,
) {
  const { profiles, forwards, keys } = useRuntime();
  const [command, setCommand] = useState<SshCommand | null>(null);
  const [offers, setOffers] = useState<HostOffers>({});
  const findKey = (identityFile: string) => findKeyForFile(identityFile, keys.store.getState(), []);

  /** Moves what was typed or pasted with the host into the other fields. Returns the command in force. */
  function splitHostInput(): SshCommand | null {
    const options = { shouldDirty: true, shouldValidate: true };
    const text = form.getValues('host');
    const nextCommand = parseSshCommand(text);
    const { host, port = nextCommand ? '22' : undefined, username } = parseHostInput(text);
    for (const [name, value] of [
      ['host', host],
      ['port', port],
      ['username', username],
    ] as const) {
      if (value !== undefined && value !== form.getValues(name))
        form.setValue(name, value, options);
    }
    if (!nextCommand) return command;

    const { identityFiles } = nextCommand.host;
    const key = identityFiles.map(findKey).find(Boolean);
    if (needsKey(nextCommand.host)) form.setValue('authType', 'key', options);
    if (key) form.setValue('keyId', key.id, options);
    setCommand(nextCommand);
    setOffers({});
    return nextCommand;
  }

  /** Adds the command's jump hosts, and resolves with `fields` as the command completes them. */
  async function completeFields(
    fields: ProfileFields,
    { host }: SshCommand,
  ): Promise<ProfileFields> {
    const offeredFields = { ...fields, ...getOfferedFields(host, offers) };
    if (!host.jumpHost) return offeredFields;
    const { profileIds } = await addHostProfiles(profiles, [host.jumpHost], {
      defaultUsername: fields.username,
      findKey,
    });
    return { ...offeredFields, jumpHostId: profileIds[0] ?? null };
  }

  return {
    command,
    offers,
    setOffers,
    splitHostInput,
    completeFields,
    addForwards: (profileId: string, { host }: SshCommand) =>
      forwards.addStoppedForwards(profileId, host.forwards),
    discardCommand: () => setCommand(null),
  };
}
