import { requireOutput, type Probe } from '../telemetry/engine/probe';
import { parseNumber } from '../telemetry/parseValues';

export interface Machine {
  hostName: string;
  bootId: string;
  /** On the device's clock. */
  bootedAt: number | null;
  /** Added to a time of the server, it gives that of the device. */
  clockOffsetMs: number;
}

export const machineProbe: Probe<Machine> = {
  name: 'machineIdentity',
  commands: [
    'uname -n',
    'cat /proc/sys/kernel/random/boot_id',
    'head -n 1 /proc/uptime',
    'exec date +%s',
  ],
  parse(hostName, bootId, uptime, date) {
    const uptimeSeconds = parseNumber(uptime.output);
    const serverSeconds = parseNumber(date.output);
    return {
      hostName: requireOutput(hostName).trim(),
      bootId: bootId.exitCode === 0 ? bootId.output.trim() : '',
      bootedAt: uptimeSeconds === null ? null : Math.round(Date.now() - 1000 * uptimeSeconds),
      clockOffsetMs: serverSeconds === null ? 0 : Date.now() - 1000 * serverSeconds,
    };
  },
};
