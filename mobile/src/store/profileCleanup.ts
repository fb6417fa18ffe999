import { findReroutedProfiles } from '../services/profiles/findReroutedProfiles';
import { getRouteKey } from '../services/profiles/getRouteKey';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { SecretStore } from '../services/storage/SecretStore';
import type { NoticeStore } from './noticeStore';
import type { ProfileStore } from './profileStore';
import { closeDeletedSession } from './session/disconnectSession';
import type { SessionStore } from './sessionStore';
import type { SnippetStore } from './snippetStore';

interface Dependencies {
  records: RecordRegistry;
  secrets: SecretStore;
  profiles: ProfileStore;
  sessions: SessionStore;
  snippets: SnippetStore;
  notices: NoticeStore;
}

/** Removes what belonged to a profile that was deleted or leads elsewhere, here or through sync. */
export function startProfileCleanup(dependencies: Dependencies): void {
  const { records, secrets, profiles, snippets, notices } = dependencies;

  async function deleteProfileData(profileId: string): Promise<void> {
    await Promise.all([
      secrets.deleteSecrets((name) => name.includes(profileId)),
      records.deleteProfileValues(profileId),
      snippets.deleteSnippetsInScope(profileId),
    ]);
  }

  profiles.store.subscribe((nextProfiles, previousProfiles) => {
    const remainingIds = new Set(nextProfiles.map(({ id }) => id));
    for (const profile of previousProfiles.filter(({ id }) => !remainingIds.has(id))) {
      closeDeletedSession(dependencies, profile);
      deleteProfileData(profile.id).catch(notices.showError);
    }
    for (const { id } of findReroutedProfiles(previousProfiles, nextProfiles)) {
      records.deleteRouteBoundValues(id);
    }
  });
  // A session keeps its old route, and so goes on storing readings of the old machine.
  dependencies.sessions.store.subscribe(({ pinnedChains }, previous) => {
    for (const [id, chain = []] of Object.entries(previous.pinnedChains)) {
      if (!pinnedChains[id] && getRouteKey(chain) !== getRouteKey(profiles.findChain(id) ?? []))
        records.deleteRouteBoundValues(id);
    }
  });
}
