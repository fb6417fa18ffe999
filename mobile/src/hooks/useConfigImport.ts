import { useMemo, useState } from 'react';

import type { ConfigHost } from '../services/sshConfig/HostResolver';
import {
  getFileName,
  getHops,
  getHostRouteKey,
  getProfileIdsByRoute,
  planImport,
} from '../services/sshConfig/planImport';
import type { SshKey } from '../types/sshKey';
import { useRuntime } from './useRuntime';
import { useKeyStore, useProfileStore } from './useStores';

export interface ImportEntry {
  host: ConfigHost;
  isSelected: boolean;
  /** Set when a profile or an earlier alias is the same server. */
  duplicateNote: string | null;
  key: SshKey | undefined;
}

/** The user's choices for the hosts of one ssh_config file. */
export function useConfigImport(hosts: ConfigHost[]) {
  const runtime = useRuntime();
  const profiles = useProfileStore();
  const keys = useKeyStore();
  const [usernameText, setUsernameText] = useState('');
  const [choices, setChoices] = useState(new Map<ConfigHost, boolean>());
  const [assignedKeys, setAssignedKeys] = useState(new Map<string, SshKey>());
  const defaultUsername = usernameText.trim();
  const profileIdsByRoute = useMemo(() => getProfileIdsByRoute(profiles), [profiles]);

  /** An imported key is named after its file. */
  function findKey(identityFile: string): SshKey | undefined {
    return (
      assignedKeys.get(identityFile) ?? keys.find(({ name }) => name === getFileName(identityFile))
    );
  }

  const aliasesByRoute = new Map<string, string>();
  const entries = hosts.map((host): ImportEntry => {
    const routeKey = getHostRouteKey(host, defaultUsername);
    const previousAlias = aliasesByRoute.get(routeKey);
    if (!previousAlias && !host.failure) aliasesByRoute.set(routeKey, host.alias);
    const sameAsNote = previousAlias ? `Same server as ${previousAlias}` : null;
    const duplicateNote = profileIdsByRoute.has(routeKey) ? 'Already added' : sameAsNote;
    const isSelected = !host.failure && !duplicateNote && (choices.get(host) ?? !host.warning);
    return { host, isSelected, duplicateNote, key: host.identityFiles.map(findKey).find(Boolean) };
  });
  const selectedHosts = entries.filter(({ isSelected }) => isSelected).map(({ host }) => host);
  const selectedHops = selectedHosts.flatMap(getHops);
  const missingFiles = selectedHops.flatMap(({ identityFiles }) =>
    identityFiles.some(findKey) ? [] : identityFiles.slice(0, 1),
  );

  /** Resolves with the number of profiles added, including jump hosts. */
  async function importHosts(): Promise<number> {
    let addedCount = 0;
    await runtime.profiles.updateProfiles((currentProfiles) => {
      const newProfiles = planImport(selectedHosts, currentProfiles, { defaultUsername, findKey });
      addedCount = newProfiles.length;
      return [...currentProfiles, ...newProfiles];
    });
    return addedCount;
  }

  return {
    entries,
    selectedCount: selectedHosts.length,
    missingIdentityFiles: [...new Set(missingFiles)],
    usernameText,
    setUsernameText,
    hasHostWithoutUsername: hosts.some(
      (host) => !host.failure && getHops(host).some(({ username }) => !username),
    ),
    isUsernameMissing: defaultUsername === '' && selectedHops.some(({ username }) => !username),
    setHostSelected: (host: ConfigHost, isSelected: boolean) =>
      setChoices(new Map(choices).set(host, isSelected)),
    /** A host with a warning is selected only by its own checkbox. */
    setAllSelected: (isSelected: boolean) =>
      setChoices(new Map(hosts.map((host) => [host, isSelected && !host.warning]))),
    assignKey: (identityFiles: string[], key: SshKey) =>
      setAssignedKeys(
        new Map([...assignedKeys, ...identityFiles.map((file) => [file, key] as const)]),
      ),
    importHosts,
  };
}
