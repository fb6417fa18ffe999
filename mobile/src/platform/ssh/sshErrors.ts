import { CodedError } from '../../types/errors';
import type { SshErrorCode } from '../../types/ssh';

export function createSshError(code: SshErrorCode, message: string): CodedError {
  return new CodedError(code, message);
}

// react-native-tcp-socket reports only message text: java.net on Android, strerror on iOS.
const SOCKET_ERROR_PATTERNS: [RegExp, SshErrorCode][] = [
  [/ENOTFOUND|EAI_|resolve host|nodename nor servname|not known|name resolution/i, 'dnsFailure'],
  [/ECONNREFUSED|refused/i, 'connectionRefused'],
  [/ETIMEDOUT|timed out|timeout|after \d+ms$/i, 'timeout'],
];

export function convertSocketError(error: Error & { code?: string }): CodedError {
  const description = `${error.code ?? ''} ${error.message}`;
  const match = SOCKET_ERROR_PATTERNS.find(([pattern]) => pattern.test(description));
  return createSshError(match?.[1] ?? 'hostUnreachable', `TCP connect failed: ${error.message}`);
}

// SSH_MSG_CHANNEL_OPEN_FAILURE reason code, RFC 4254 section 5.1.
const ADMINISTRATIVELY_PROHIBITED = 1;

export type ChannelRequestError = Error & { reason?: number | string };

export function convertSessionError(error: ChannelRequestError): CodedError {
  const isOpenFailure = typeof error.reason === 'number';
  return createSshError(isOpenFailure ? 'sessionLimit' : 'requestRefused', error.message);
}

export function convertForwardError(error: ChannelRequestError): CodedError {
  // With AllowTcpForwarding no, some OpenSSH versions send CONNECT_FAILED and "open failed".
  const isProhibited =
    error.reason === ADMINISTRATIVELY_PROHIBITED || error.message.endsWith('open failed');
  return createSshError(isProhibited ? 'forwardingProhibited' : 'targetRefused', error.message);
}
