import { useMemo, useState } from 'react';

import type { ConfigHost } from '../services/sshConfig/HostResolver';
import { findKeyForFile } from '../services/sshConfig/identityFiles';
import {
  getHops,
  getHostRouteKey,
  getProfileIdsByRoute,
  type HostOffers,
} from '../services/sshConfig/planImport';
import { importHosts } from '../store/importHosts';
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
  // By alias, which stays the same when an included file is added.
  const [choices, setChoices] = useState(new Map<string, boolean>());
  const [offers, setOffers] = useState(new Map<string, HostOffers>());
  const [assignedKeys, setAssignedKeys] = useState(new Map<string, SshKey>());
  const defaultUsername = usernameText.trim();
  const profileIdsByRoute = useMemo(() => getProfileIdsByRoute(profiles), [profiles]);

  const identityFiles = useMemo(
    () => [...new Set(hosts.flatMap(getHops).flatMap((hop) => hop.identityFiles))],
    [hosts],
  );
  const matchedKeys = useMemo(
    () => new Map(identityFiles.map((file) => [file, findKeyForFile(file, keys, identityFiles)])),
    [identityFiles, keys],
  );
  const findKey = (identityFile: string) =>
    assignedKeys.get(identityFile) ?? matchedKeys.get(identityFile);

  const aliasesByRoute = new Map<string, string>();
  const entries = hosts.map((host): ImportEntry => {
    const routeKey = getHostRouteKey(host, defaultUsername);
    const previousAlias = aliasesByRoute.get(routeKey);
    if (!previousAlias && !host.failure) aliasesByRoute.set(routeKey, host.alias);
    const sameAsNote = previousAlias ? `Same server as ${previousAlias}` : null;
    const duplicateNote = profileIdsByRoute.has(routeKey) ? 'Already added' : sameAsNote;
    const isSelected =
      !host.failure && !duplicateNote && (choices.get(host.alias) ?? !host.warning);
    return { host, isSelected, duplicateNote, key: host.identityFiles.map(findKey).find(Boolean) };
  });
  const selectedHosts = entries.filter(({ isSelected }) => isSelected).map(({ host }) => host);
  const selectedHops = selectedHosts.flatMap(getHops);
  const missingFiles = selectedHops.flatMap(({ identityFiles }) =>
    identityFiles.some(findKey) ? [] : identityFiles.slice(0, 1),
  );

  /** A second alias of a selected server adds no profile, but its forwards count. */
  function importSelection(): Promise<number> {
    const getKey = (host: ConfigHost) => getHostRouteKey(host, defaultUsername);
    const selectedKeys = new Set(selectedHosts.map(getKey));
    const importedHosts = hosts.filter((host) => !host.failure && selectedKeys.has(getKey(host)));
    return importHosts(runtime, importedHosts, { defaultUsername, findKey, offers });
  }

  return {
    entries,
    selectedCount: selectedHosts.length,
    missingIdentityFiles: [...new Set(missingFiles)],
    certificateKeyIds: new Map(
      selectedHops.flatMap(({ certificateFiles, identityFiles }) =>
        certificateFiles.map(
          (path) => [path, identityFiles.map(findKey).find(Boolean)?.id] as const,
        ),
      ),
    ),
    usernameText,
    setUsernameText,
    hasHostWithoutUsername: hosts.some(
      (host) => !host.failure && getHops(host).some(({ username }) => !username),
    ),
    isUsernameMissing: defaultUsername === '' && selectedHops.some(({ username }) => !username),
    setHostSelected: (host: ConfigHost, isSelected: boolean) =>
      setChoices(new Map(choices).set(host.alias, isSelected)),
    /** A host with a warning is selected only by its own checkbox. */
    setAllSelected: (isSelected: boolean) =>
      setChoices(new Map(hosts.map((host) => [host.alias, isSelected && !host.warning]))),
    assignKey: (identityFiles: string[], key: SshKey) =>
      setAssignedKeys(
        new Map([...assignedKeys, ...identityFiles.map((file) => [file, key] as const)]),
      ),
    getOffers: ({ alias }: ConfigHost) => offers.get(alias) ?? {},
    setOffers: ({ alias }: ConfigHost, hostOffers: HostOffers) =>
      setOffers(new Map(offers).set(alias, hostOffers)),
    importHosts: importSelection,
  };
}
