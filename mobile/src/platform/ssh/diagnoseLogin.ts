import type { Client } from 'ssh2';

import { CodedError } from '../../types/errors';
import { findLoginRestriction } from '../../types/loginRestriction';
import { withTimeout } from '../../types/withTimeout';
import { openExecChannel } from './channels';
import type { RequestTracker } from './RequestTracker';

const DIAGNOSIS_TIMEOUT_MS = 3000;
const MAX_OUTPUT_LENGTH = 4096;

/**
 * ssh2 discards what a server prints when it refuses SFTP, so this asks again with an empty
 * command. Null when the server names no restriction.
 */
export async function diagnoseLogin(
  client: Client,
  requests: RequestTracker,
): Promise<CodedError | null> {
  const channel = await openExecChannel(client, requests, 'exit').catch(() => null);
  if (!channel) return null;
  let output = '';
  const appendOutput = (data: Uint8Array) =>
    void (output = output.slice(-MAX_OUTPUT_LENGTH) + new TextDecoder().decode(data));
  channel.listen({ onData: appendOutput, onErrorData: appendOutput, onClose: () => {} });
  await withTimeout(channel.waitForClose(), 'Diagnosis', DIAGNOSIS_TIMEOUT_MS).catch(() =>
    channel.close(),
  );
  const code = findLoginRestriction(output);
  return code ? new CodedError(code, `Server refuses SFTP: cause=${code}`) : null;
}
