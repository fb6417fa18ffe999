import {
  createSessionDiagnostics,
  type SessionDiagnostics,
} from '../services/diagnostics/createSessionDiagnostics';
import { createBoundAddressProbe } from '../services/discovery/serverProbes';
import { DisposableStore, type Disposable } from '../services/DisposableStore';
import type { LocalPortRegistry } from '../services/forwards/LocalPortRegistry';
import { StartedForwards } from '../services/forwards/StartedForwards';
import { ServerJobs } from '../services/jobs/ServerJobs';
import type { ServerSession } from '../services/sessions/ServerSession';
import { ServerSlurm } from '../services/slurm/ServerSlurm';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import {
  createServerTelemetry,
  type ServerTelemetry,
} from '../services/telemetry/createServerTelemetry';
import type { AttachmentUploader } from '../services/terminal/AttachmentUploader';
import type { ServerTerminals } from '../services/terminal/ServerTerminals';
import { isTransferActive } from '../services/transfers/transferTypes';
import type { PlatformAdapters } from '../types/adapters';
import type { AlertRuleStore } from './alertRuleStore';
import type { AlertStore } from './alertStore';
import type { AppLockStore } from './appLockStore';
import type { BackgroundActivityReporter } from './backgroundActivity';
import type { DeviceStore } from './deviceStore';
import type { DiagnosticLogStore } from './diagnosticLogStore';
import type { FileConflictStore } from './fileConflictStore';
import type { FileSettingsStore } from './fileSettingsStore';
import type { GpuSnapshotStore } from './gpuSnapshotStore';
import type { JobStore } from './jobStore';
import type { MonitorSettingsStore } from './monitorSettingsStore';
import type { NoticeStore } from './noticeStore';
import type { NotificationStore } from './notificationStore';
import type { ProfileStore } from './profileStore';
import type { PromptStore } from './promptStore';
import type { RejectedLoginStore } from './rejectedLoginStore';
import { createAttachmentUploader } from './session/createAttachmentUploader';
import { createFileWorkspace, type FileWorkspace } from './session/createFileWorkspace';
import {
  createServerTerminals,
  type ServerTerminalsDependencies,
} from './session/createServerTerminals';
import { createServerWeb, type ServerWeb } from './session/createServerWeb';
import { postSessionNotifications } from './session/postSessionNotifications';
import { recordStatusReadings } from './session/recordStatusReadings';
import { watchAlertRules } from './session/watchAlertRules';
import type { SlurmStore } from './slurmStore';
import type { StatusReadingStore } from './statusReadingStore';
import type { TemporaryFileStore } from './temporaryFileStore';
import type { WebStore } from './webStore';

/** Everything that the app holds for one open session. */
export interface SessionServices extends Disposable {
  session: ServerSession;
  terminals: ServerTerminals;
  telemetry: ServerTelemetry;
  jobs: ServerJobs;
  slurm: ServerSlurm;
  files: FileWorkspace;
  attachments: AttachmentUploader;
  forwards: StartedForwards;
  web: ServerWeb;
  diagnostics: SessionDiagnostics;
}

interface Dependencies extends ServerTerminalsDependencies {
  adapters: PlatformAdapters;
  diagnosticLog: DiagnosticLogStore;
  notices: NoticeStore;
  notifications: NotificationStore;
  prompts: PromptStore;
  device: DeviceStore;
  records: RecordRegistry;
  profiles: ProfileStore;
  appLock: AppLockStore;
  monitorSettings: MonitorSettingsStore;
  alertRules: AlertRuleStore;
  alerts: AlertStore;
  gpuSnapshots: GpuSnapshotStore;
  jobs: JobStore;
  slurm: SlurmStore;
  rejectedLogins: RejectedLoginStore;
  statusReadings: StatusReadingStore;
  fileSettings: FileSettingsStore;
  fileConflicts: FileConflictStore;
  temporaryFiles: TemporaryFileStore;
  web: WebStore;
  localPorts: LocalPortRegistry;
  backgroundActivity: BackgroundActivityReporter;
}

export function createSessionServices(
  session: ServerSession,
  dependencies: Dependencies,
): SessionServices {
  const { profileId } = session;
  const { adapters, device, profiles, monitorSettings } = dependencies;
  const disposables = new DisposableStore();
  disposables.addSubscription(session.onConnected(() => dependencies.records.saveCaches));
  disposables.add(dependencies.rejectedLogins.watchSession(session));

  const terminals = createServerTerminals(session, dependencies, disposables);

  const telemetry = disposables.add(
    createServerTelemetry(session, {
      device: device.store,
      getSettings: () => monitorSettings.getSettings(profileId),
      readApiKey: (port) => monitorSettings.readApiKey(profileId, port),
    }),
  );
  disposables.add(watchAlertRules(profileId, telemetry, dependencies));
  disposables.add(recordStatusReadings(profileId, telemetry, dependencies));
  disposables.add(dependencies.gpuSnapshots.watchGpus(profileId, telemetry.gpus));
  const jobRepository = dependencies.jobs.getRepository(profileId);
  const jobs = disposables.add(new ServerJobs(telemetry, jobRepository));
  const slurm = disposables.add(new ServerSlurm(telemetry.engine, jobs, jobRepository));
  disposables.add(dependencies.slurm.watchPartitions(profileId, slurm));

  const files = disposables.add(createFileWorkspace(session, dependencies));
  disposables.addSubscription(
    session.addWorkCheck(() =>
      files.transferQueue.store.getState().transfers.some(isTransferActive),
    ),
  );
  disposables.add(
    postSessionNotifications(session, files.transferQueue, dependencies.notifications),
  );
  disposables.add(dependencies.backgroundActivity.watchSession(session, files.transferQueue));
  const attachments = createAttachmentUploader(session, files, dependencies, disposables);

  const forwards = disposables.add(
    new StartedForwards(session, {
      tcpSockets: adapters.tcpSockets,
      // An account that may only forward cannot run the probe.
      readBoundAddresses: (port) =>
        telemetry.engine.runProbe(createBoundAddressProbe(port)).catch(() => []),
    }),
  );
  const web = disposables.add(createServerWeb({ session, telemetry, forwards }, dependencies));
  const diagnostics = disposables.add(
    createSessionDiagnostics({
      session,
      telemetry,
      transferQueue: files.transferQueue,
      log: dependencies.diagnosticLog,
      getServerName: () => profiles.findProfile(profileId)?.name,
    }),
  );

  return {
    session,
    terminals,
    telemetry,
    jobs,
    slurm,
    files,
    attachments,
    forwards,
    web,
    diagnostics,
    dispose: disposables.dispose,
  };
}
