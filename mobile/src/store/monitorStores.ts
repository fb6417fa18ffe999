import { createServerTelemetry } from '../services/telemetry/createServerTelemetry';
import { createAlertStore } from './alertStore';
import type { FeatureContext } from './coreStores';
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

  return { telemetry, monitorSettings, alerts, monitorActions: createMonitorActions(context) };
}
