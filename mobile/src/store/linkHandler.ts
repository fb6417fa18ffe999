import { findLinkedProfile, parseServerLink } from '../services/links/serverLinks';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { PlatformAdapters } from '../types/adapters';
import { CodedError } from '../types/errors';
import type { AppLockStore } from './appLockStore';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';
import type { ProfileStore } from './profileStore';
import type { PromptStore } from './promptStore';
import type { SessionStore } from './sessionStore';
import type { WindowStore } from './windowStore';

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  device: DeviceStore;
  profiles: ProfileStore;
  sessions: SessionStore;
  prompts: PromptStore;
  notices: NoticeStore;
  appLock: AppLockStore;
  windows: WindowStore;
}

/** Turns links into requests for the active window to show a saved server. */
export function startLinkHandler({
  adapters: { appLinks },
  records,
  device,
  profiles,
  sessions,
  prompts,
  notices,
  appLock,
  windows,
}: Dependencies): void {
  let pendingUrl: string | null = null;

  async function openLink(url: string): Promise<void> {
    const link = parseServerLink(url);
    if (!link) return;
    const profile = findLinkedProfile(link, profiles.store.getState());
    if (!profile)
      throw new CodedError('linkNotMatched', `No profile matches the link: action=${link.action}`);
    // Any web page can guess a name, and connecting runs the profile's startup command.
    const needsConfirmation = link.server !== profile.id && !sessions.getServices(profile.id);
    const isConfirmed =
      !needsConfirmation ||
      (await prompts.requestConfirmation({
        title: `Connect to ${profile.name}?`,
        message: 'A link or a voice assistant asked to open this server.',
        confirmLabel: 'Connect',
      }));
    if (!isConfirmed) return;
    const tool = link.action === 'status' ? 'Monitor' : 'Terminal';
    windows.store.setState({ serverRequest: { profileId: profile.id, tool } });
  }

  function openPendingLink(): void {
    // A link arrives before the foreground event, at which a delayed lock engages.
    const isReady =
      records.store.getState().status === 'ready' &&
      device.store.getState().isForeground &&
      !appLock.store.getState().isLocked;
    const url = pendingUrl;
    if (url === null || !isReady) return;
    pendingUrl = null;
    openLink(url).catch(notices.showError);
  }

  function receiveLink(url: string | null): void {
    pendingUrl = url ?? pendingUrl;
    openPendingLink();
  }

  appLinks.onLink(receiveLink);
  for (const store of [records.store, device.store, appLock.store])
    store.subscribe(openPendingLink);
  windows.store.subscribe(({ windowIds }, previous) => {
    if (windowIds.length > previous.windowIds.length)
      appLinks.takeLaunchLink().then(receiveLink, notices.showError);
  });
}
