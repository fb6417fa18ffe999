import { formatBytes } from '../formatValues';
import type { Disk } from './system/diskProbe';

/** Shown for a value that the server did not report. */
export const UNKNOWN_TEXT = '–';

const GIBIBYTE = 1024 ** 3;

/** "1,284", or one decimal below 10 when `hasFraction`. */
export function formatNumber(value: number | null, hasFraction = false): string {
  if (value === null) return UNKNOWN_TEXT;
  if (hasFraction && value > 0 && value < 9.95) return value.toFixed(1);
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatQuantity(value: number | null, unit: string, hasFraction = false): string {
  return value === null ? UNKNOWN_TEXT : `${formatNumber(value, hasFraction)}${unit}`;
}

export function formatPercent(percent: number | null): string {
  return formatQuantity(percent, '%');
}

function formatInUnit(byteCount: number | null, unitBytes: number): string {
  if (byteCount === null) return UNKNOWN_TEXT;
  const amount = byteCount / unitBytes;
  return String(Number(amount.toFixed(amount < 99.95 ? 1 : 0)));
}

function selectMemoryUnit(byteCount: number): [name: string, unitBytes: number] {
  if (byteCount < GIBIBYTE) return ['MiB', GIBIBYTE / 1024];
  return byteCount < 1024 * GIBIBYTE ? ['GiB', GIBIBYTE] : ['TiB', GIBIBYTE * 1024];
}

/** "71.4 GiB". Memory is counted in binary units, as the tools on the server do. */
export function formatMemory(byteCount: number | null): string {
  if (byteCount === null) return UNKNOWN_TEXT;
  const [unit, unitBytes] = selectMemoryUnit(byteCount);
  return `${formatInUnit(byteCount, unitBytes)} ${unit}`;
}

/** "71.4 / 80 GiB". */
export function formatMemoryUsage(usedBytes: number | null, totalBytes: number | null): string {
  if (totalBytes === null) return formatMemory(usedBytes);
  return `${formatInUnit(usedBytes, selectMemoryUnit(totalBytes)[1])} / ${formatMemory(totalBytes)}`;
}

/** "70 GiB free of 98 GiB". Each figure is rounded up, as `df -h` does. */
export function formatDiskSpace({ sizeBytes, totalBytes, usedBytes }: Disk): string {
  const freeText = formatBytes(totalBytes - usedBytes, Math.ceil);
  return `${freeText} free of ${formatBytes(sizeBytes, Math.ceil)}`;
}

/** Joins the values that are present with " · ". */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
