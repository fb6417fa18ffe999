import { CodedError } from '../../types/errors';

/** react-native-tcp-socket reports only text: java.net's on Android, strerror's on iOS. */
export function convertListenError(error: Error, port: number): CodedError {
  const message = `TCP listen failed: port=${port} cause=${error.message}`;
  if (/in use/i.test(error.message)) return new CodedError('localPortInUse', message);
  const isDenied = /permission denied|not permitted/i.test(error.message);
  return new CodedError(isDenied ? 'localPortDenied' : 'listenFailed', message);
}
