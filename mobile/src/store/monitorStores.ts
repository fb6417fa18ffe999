import { createServerTelemetry } from '../services/telemetry/createServerTelemetry';
import { jobSnapshotSchema } from '../services/jobs/jobSnapshot';
import { JobTracker } from '../services/jobs/JobTracker';
import { createAlertStore } from './alertStore';
import type { FeatureContext } from './coreStores';
import { createServerCache } from './createServerCache';
import { createFreeGpuStore } from './freeGpuStore';
import { createMonitorActions } from './monitorActions';
import { createMonitorSettingsStore } from './monitorSettingsStore';

export function createMonitorStores(context: FeatureContext) {
  const monitorSettings = createMonitorSettingsStore(context);
  const alerts = createAlertStore(context);

  /** A scope that is created after this one finds its session's entry here. */
  const telemetry = context.sessions.createScope((session) => {
    const { profileId } = session;
    const serverTelemetry = createServerTelemetry(session, {
      device: context.device,
      getSettings: () => monitorSettings.getSettings(profileId),
      readApiKey: (port) => monitorSettings.readApiKey(profileId, port),
    });
    const stopAlerts = alerts.watchServer(profileId, serverTelemetry);
    return {
      ...serverTelemetry,
      dispose() {
        stopAlerts();
        serverTelemetry.dispose();
      },
    };
  });

  const jobSnapshots = createServerCache(context, {
    key: 'lastVisits',
    label: 'jobs last seen',
    entrySchema: jobSnapshotSchema,
  });
  const jobTrackers = context.sessions.createScope(({ profileId }) => {
    const serverTelemetry = telemetry.getState()[profileId];
    if (!serverTelemetry) throw new Error(`Session has no telemetry: profileId=${profileId}`);
    return new JobTracker(serverTelemetry, {
      getSnapshot: () => jobSnapshots.store.getState()[profileId],
      saveSnapshot: (snapshot) => jobSnapshots.setEntry(profileId, snapshot),
    });
  });

  return {
    telemetry,
    monitorSettings,
    alerts,
    jobTrackers,
    freeGpus: createFreeGpuStore(context, telemetry),
    monitorActions: createMonitorActions(context),
  };
}
