import { subscribeToFailures } from '../services/diagnostics/subscribeToFailures';
import { LocalPortRegistry } from '../services/forwards/LocalPortRegistry';
import { createAssignmentsDefinition } from '../services/forwards/portAssignments';
import { KeyDerivationQueue } from '../services/keys/KeyDerivationQueue';
import { PasswordStore } from '../services/profiles/PasswordStore';
import type { ConnectionDependencies } from '../services/sessions/connectionTypes';
import { DEVICE_ID } from '../services/storage/profileRows';
import { RecordRegistry } from '../services/storage/RecordRegistry';
import { SecretStore } from '../services/storage/SecretStore';
import type { PlatformAdapters } from '../types/adapters';
import { createAlertRuleStore } from './alertRuleStore';
import { createAlertStore } from './alertStore';
import { createAppLockStore } from './appLockStore';
import { createAppSettingsStore } from './appSettingsStore';
import { createBackgroundActivity } from './backgroundActivity';
import { createSessionServices } from './createSessionServices';
import { createAttentionStore } from './attentionStore';
import { createDesktopLayoutStore } from './desktopLayoutStore';
import { createDeviceStore } from './deviceStore';
import { createDiagnosticLogStore } from './diagnosticLogStore';
import { createFileConflictStore } from './fileConflictStore';
import { createFileSettingsStore } from './fileSettingsStore';
import { createForwardStore } from './forwardStore';
import { createFreeGpuStore } from './freeGpuStore';
import { createGpuSnapshotStore } from './gpuSnapshotStore';
import { createIncomingShareStore } from './incomingShareStore';
import { createJobStore } from './jobStore';
import { createKeyboardStore } from './keyboardStore';
import { createKeyProvider } from './keyProvider';
import { createKeyStore } from './keyStore';
import { startLinkHandler } from './linkHandler';
import { createMonitorActions } from './monitorActions';
import { createMonitorSettingsStore } from './monitorSettingsStore';
import { createNoticeStore } from './noticeStore';
import { createNotificationStore } from './notificationStore';
import { persistDiagnosticLog } from './persistDiagnosticLog';
import { startProfileCleanup } from './profileCleanup';
import { createProfileStore, type ProfileStore } from './profileStore';
import { createPromptStore } from './promptStore';
import { createRejectedLoginStore } from './rejectedLoginStore';
import { createSavedPaneStore } from './savedPaneStore';
import { disconnectSession } from './session/disconnectSession';
import { createSessionStore } from './sessionStore';
import { createSlurmStore } from './slurmStore';
import { createSnippetStore } from './snippetStore';
import { createStatusReadingStore } from './statusReadingStore';
import { createSyncLedger } from './syncLedger';
import { createSyncStore } from './syncStore';
import { createTemporaryFileStore } from './temporaryFileStore';
import { createTerminalSizeStore } from './terminalSizeStore';
import { createTrustedHostStore } from './trustedHostStore';
import { createWebStore } from './webStore';
import { createWindowStore } from './windowStore';

/** Every store of the app. It lives outside React, and all windows share it. */
export type AppRuntime = ReturnType<typeof createAppRuntime>;

function createAppRuntime(adapters: PlatformAdapters) {
  const diagnosticLog = createDiagnosticLogStore();
  const notices = createNoticeStore({ diagnosticLog });
  const prompts = createPromptStore();
  const device = createDeviceStore(adapters);

  const secrets = new SecretStore(adapters.keychain);
  const passwords = new PasswordStore(secrets);
  const records = new RecordRegistry(adapters.storage, {
    logError: (error) => diagnosticLog.logError('storage', error),
    hasProfile: (id) => id === DEVICE_ID || profiles.findProfile(id) !== undefined,
  });

  const settings = createAppSettingsStore({ records });
  const syncLedger = createSyncLedger({ records, settings });
  const profiles: ProfileStore = createProfileStore({ records, passwords, syncLedger });
  const trustedHosts = createTrustedHostStore({ records, syncLedger });
  const snippets = createSnippetStore({ records, syncLedger });
  const appLock = createAppLockStore({ adapters, records, settings, device, notices });
  const keyDerivations = new KeyDerivationQueue();
  const keys = createKeyStore({ adapters, records, secrets, prompts, keyDerivations });
  const monitorSettings = createMonitorSettingsStore({ records, secrets, profiles });
  const notifications = createNotificationStore({ adapters, records, settings, profiles, device });
  const alertRules = createAlertRuleStore({ records });
  const alerts = createAlertStore({ records, alertRules, notifications });
  const gpuSnapshots = createGpuSnapshotStore({ records });
  const jobs = createJobStore({ records, profiles, notices, notifications });
  const slurm = createSlurmStore({ records, jobs, prompts, notices });
  const rejectedLogins = createRejectedLoginStore({ records, profiles });
  const statusReadings = createStatusReadingStore({ adapters, records, profiles, device });
  const terminalSize = createTerminalSizeStore();
  const attention = createAttentionStore();
  const savedPanes = createSavedPaneStore({ records });
  const fileSettings = createFileSettingsStore({ records });
  const fileConflicts = createFileConflictStore();
  const temporaryFiles = createTemporaryFileStore({ adapters, records });
  const web = createWebStore();
  const localPorts = new LocalPortRegistry(
    records.defineRecord(createAssignmentsDefinition(profiles.store.getState)),
    adapters.tcpSockets,
  );
  const backgroundActivity = createBackgroundActivity({ adapters, device, appLock });

  const connectionDependencies: ConnectionDependencies = {
    transport: adapters.sshTransport,
    prompter: prompts,
    passwords,
    trustedHosts,
    keyProvider: createKeyProvider({ adapters, profiles, keys, appLock, device, prompts, notices }),
    getProfiles: profiles.store.getState,
  };
  const appStores = {
    adapters,
    diagnosticLog,
    notices,
    prompts,
    device,
    records,
    settings,
    profiles,
    appLock,
    monitorSettings,
    notifications,
    alertRules,
    alerts,
    gpuSnapshots,
    jobs,
    slurm,
    rejectedLogins,
    statusReadings,
    terminalSize,
    attention,
    savedPanes,
    fileSettings,
    fileConflicts,
    temporaryFiles,
    web,
    localPorts,
    backgroundActivity,
  };
  const sessions = createSessionStore({
    connectionDependencies,
    device,
    createServices: (session) => createSessionServices(session, appStores),
  });

  const forwards = createForwardStore({ records, sessions });
  const desktopLayouts = createDesktopLayoutStore({ records });
  const incomingShares = createIncomingShareStore({ adapters, records, device, appLock, notices });
  const freeGpus = createFreeGpuStore({
    profiles,
    sessions,
    device,
    gpuSnapshots,
    jobs,
    slurm,
    notices,
    rejectedLogins,
  });
  const windows = createWindowStore({ adapters, records, settings, sessions, notices });
  const keyboard = createKeyboardStore({ adapters, prompts, appLock, windows });
  const monitorActions = createMonitorActions({ prompts, notices });
  const sync = createSyncStore({
    adapters,
    records,
    secrets,
    settings,
    device,
    syncLedger,
    profiles,
    snippets,
    trustedHosts,
  });

  attention.onAttention(({ profileId, paneId }) =>
    notifications.postEvent({
      kind: 'attention',
      profileId,
      subjectId: paneId,
      text: 'A terminal needs you',
    }),
  );
  persistDiagnosticLog({ records, diagnosticLog });
  subscribeToFailures(sync.store, (error) => diagnosticLog.logError('sync', error));
  startProfileCleanup({ records, secrets, profiles, sessions, snippets, notices });
  startLinkHandler({
    adapters,
    records,
    device,
    profiles,
    sessions,
    prompts,
    notices,
    appLock,
    windows,
  });
  adapters.backgroundService.onDisconnectRequest(() => {
    for (const { profileId: id } of sessions.getSessions()) {
      const name = profiles.findProfile(id)?.name ?? 'the deleted server';
      void disconnectSession({ sessions, prompts }, { id, name }, { isUnattended: true });
    }
  });
  device.store.subscribe(({ isForeground }) => isForeground || void records.saveCaches());
  secrets.deleteSecretsOfPreviousInstallation(adapters.storage).catch(notices.showError);

  return {
    ...appStores,
    secrets,
    passwords,
    trustedHosts,
    snippets,
    keys,
    keyDerivations,
    sessions,
    forwards,
    desktopLayouts,
    incomingShares,
    freeGpus,
    windows,
    keyboard,
    monitorActions,
    sync,
    loaded: records.loadRecords(),
  };
}

const runtimes = new WeakMap<PlatformAdapters, AppRuntime>();

/** Returns the one runtime of `adapters`, and starts it on the first call. */
export function getAppRuntime(adapters: PlatformAdapters): AppRuntime {
  const runtime = runtimes.get(adapters) ?? createAppRuntime(adapters);
  runtimes.set(adapters, runtime);
  return runtime;
}
