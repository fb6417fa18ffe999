import type { Probe } from '../engine/probe';
import { getRate, parseNumber, splitLines } from '../parseValues';
import { getCpuPercent, parseCpuTicks, type CpuTicks } from './systemProbe';

export interface NetworkInterface {
  name: string;
  receivedBytes: number;
  sentBytes: number;
  receivedPerSecond: number | null;
  sentPerSecond: number | null;
}

export interface LoggedInUser {
  name: string;
  sessionCount: number;
}

/** What only the System tab shows. */
export interface SystemActivity {
  cores: { ticks: CpuTicks; usedPct: number | null }[];
  interfaces: NetworkInterface[];
  /** Null when `who` is missing. */
  users: LoggedInUser[] | null;
  uptimeSeconds: number;
}

// Loopback, and virtual links whose traffic also crosses a physical one.
const VIRTUAL_INTERFACES = 'lo:|veth|docker|br-|virbr|cali|cni|flannel|lxc|podman';

function parseUsers(output: string): LoggedInUser[] {
  const sessionCounts = new Map<string, number>();
  for (const line of splitLines(output)) {
    const [name = ''] = line.split(/\s/, 1);
    sessionCounts.set(name, (sessionCounts.get(name) ?? 0) + 1);
  }
  return [...sessionCounts].map(([name, sessionCount]) => ({ name, sessionCount }));
}

export function createActivityProbe(previous: SystemActivity | null): Probe<SystemActivity> {
  return {
    name: 'activity',
    commands: [
      'read -r uptime _ </proc/uptime; echo $uptime',
      "grep '^cpu[0-9]' /proc/stat",
      `grep -Ev '^ *(${VIRTUAL_INTERFACES})|\\|' /proc/net/dev`,
      'exec who',
    ],
    parse(uptime, cores, network, users) {
      const uptimeSeconds = parseNumber(uptime.output) ?? 0;
      const elapsedSeconds = uptimeSeconds - (previous?.uptimeSeconds ?? 0);
      const interfaces = splitLines(network.output).flatMap((line) => {
        const [name = '', ...counters] = line.trim().split(/[:\s]+/);
        const [receivedBytes, sentBytes] = [Number(counters[0]), Number(counters[8])];
        if (!(receivedBytes + sentBytes > 0)) return [];
        const previousInterface = previous?.interfaces.find((candidate) => candidate.name === name);
        return {
          name,
          receivedBytes,
          sentBytes,
          receivedPerSecond: getRate(
            receivedBytes,
            previousInterface?.receivedBytes,
            elapsedSeconds,
          ),
          sentPerSecond: getRate(sentBytes, previousInterface?.sentBytes, elapsedSeconds),
        };
      });
      return {
        uptimeSeconds,
        interfaces,
        cores: splitLines(cores.output)
          .map(parseCpuTicks)
          .map((ticks, index) => ({
            ticks,
            usedPct: getCpuPercent(ticks, previous?.cores[index]?.ticks),
          })),
        users: users.exitCode === 0 ? parseUsers(users.output) : null,
      };
    },
  };
}
