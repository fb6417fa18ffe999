import { createServerTelemetry } from '../services/telemetry/createServerTelemetry';
import { visitSchema } from '../services/telemetry/jobs/visits';
import { VisitTracker } from '../services/telemetry/jobs/VisitTracker';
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

  const lastVisits = createServerCache(context, {
    key: 'lastVisits',
    label: 'jobs last seen',
    entrySchema: visitSchema,
  });
  const visits = context.sessions.createScope(({ profileId }) => {
    const serverTelemetry = telemetry.getState()[profileId];
    if (!serverTelemetry) throw new Error(`Session has no telemetry: profileId=${profileId}`);
    return new VisitTracker(serverTelemetry, {
      getVisit: () => lastVisits.store.getState()[profileId],
      saveVisit: (visit) => lastVisits.setEntry(profileId, visit),
    });
  });

  return {
    telemetry,
    monitorSettings,
    alerts,
    visits,
    freeGpus: createFreeGpuStore(context, telemetry),
    monitorActions: createMonitorActions(context),
  };
}
