import type { DisposableStore } from '../../services/DisposableStore';
import type { ServerSession } from '../../services/sessions/ServerSession';
import { getProfileLaunch } from '../../services/terminal/paneLaunch';
import { ServerTerminals } from '../../services/terminal/ServerTerminals';
import { getTerminalColors } from '../../theme/terminalColors';
import { THEMES } from '../../theme/themes';
import { usesPersistentShells } from '../../types/profile';
import type { AppSettingsStore } from '../appSettingsStore';
import type { AttentionStore } from '../attentionStore';
import type { DeviceStore } from '../deviceStore';
import type { NoticeStore } from '../noticeStore';
import type { ProfileStore } from '../profileStore';
import type { PromptStore } from '../promptStore';
import type { SavedPaneStore } from '../savedPaneStore';
import type { TerminalSizeStore } from '../terminalSizeStore';

export interface ServerTerminalsDependencies {
  prompts: PromptStore;
  notices: NoticeStore;
  attention: AttentionStore;
  device: DeviceStore;
  settings: AppSettingsStore;
  profiles: ProfileStore;
  savedPanes: SavedPaneStore;
  terminalSize: TerminalSizeStore;
}

/** `disposables` owns the result and its subscriptions. */
export function createServerTerminals(
  session: ServerSession,
  dependencies: ServerTerminalsDependencies,
  disposables: DisposableStore,
): ServerTerminals {
  const { profileId } = session;
  const { prompts, notices, attention, device, settings, profiles, savedPanes, terminalSize } =
    dependencies;
  const terminals = disposables.add(
    new ServerTerminals(session, {
      prompter: prompts,
      getProfileLaunch: () => getProfileLaunch(profiles.findProfile(profileId)),
      getInitialSize: terminalSize.store.getState,
      getColors: () => getTerminalColors(THEMES[settings.store.getState().theme]),
      isPersistenceEnabled() {
        const profile = profiles.findProfile(profileId);
        return profile !== undefined && usesPersistentShells(profile);
      },
      isPredictionEnabled: () => settings.store.getState().predictiveEcho,
      loadPanes: () => savedPanes.loadPanes(profileId),
      savePanes: (panes) => savedPanes.savePanes(profileId, panes),
      onResize: terminalSize.setSize,
      onAttention: (paneId, message) => attention.reportAttention({ profileId, paneId, message }),
      onTmuxError: (error) => notices.showError(error, { feature: 'tmux' }),
    }),
  );
  disposables.addSubscription(settings.store.subscribe(terminals.updateTyping));
  disposables.addSubscription(
    device.store.subscribe(({ isForeground }) => isForeground || terminals.tmux.flushRefresh()),
  );
  disposables.addSubscription(
    session.addWorkCheck(() => terminals.listConnectionBoundShells().length > 0),
  );
  return terminals;
}
