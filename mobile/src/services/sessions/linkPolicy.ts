import { KEEPALIVE_INTERVAL_MS } from '../../types/ssh';

export interface DeviceCondition {
  isOnline: boolean;
  isForeground: boolean;
}

export const NO_REPLY_THRESHOLD_MS = 5000;
// Outlasts a lift, a tunnel or a handover between networks.
export const MAX_SILENCE_MS = 5 * 60_000;
const REPLACEMENT_SILENCE_MS = 10_000;
// Lets the radio sleep, and is still shorter than the idle timeout of a carrier's NAT.
const BACKGROUND_KEEPALIVE_INTERVAL_MS = 30_000;

// sshd's default LoginGraceTime. Only an attempt that nobody watches, and so cancels, has a limit.
export const UNATTENDED_SIGN_IN_TIMEOUT_MS = 120_000;

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000];
const MAX_RETRY_DELAY_MS = 30_000;
// About 5 minutes.
export const MAX_BACKGROUND_RETRY_COUNT = 14;

// Only failures of the network are retried. A rejected login could lock the account.
export const RETRYABLE_CODES = new Set([
  'dnsFailure',
  'connectionRefused',
  'hostUnreachable',
  'timeout',
  'connectionLost',
  'handshakeFailed',
  'targetRefused',
]);

export function getRetryDelayMs(retryCount: number): number {
  return RETRY_DELAYS_MS[retryCount] ?? MAX_RETRY_DELAY_MS;
}

export function getKeepaliveIntervalMs({ isForeground }: DeviceCondition): number {
  return isForeground ? KEEPALIVE_INTERVAL_MS : BACKGROUND_KEEPALIVE_INTERVAL_MS;
}

/** After a suspension or a change of network the old socket is probably dead, so one ping decides. */
export function getReplacementSilenceMs(isLinkUnverified: boolean): number {
  return isLinkUnverified ? KEEPALIVE_INTERVAL_MS : REPLACEMENT_SILENCE_MS;
}
