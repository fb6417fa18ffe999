import type { ServerTelemetry } from '../../services/telemetry/createServerTelemetry';

/** A tab is mounted only while it is on screen, so it polls for as long as it is mounted. */
export interface MonitorTabProps {
  profileId: string;
  telemetry: ServerTelemetry;
}
