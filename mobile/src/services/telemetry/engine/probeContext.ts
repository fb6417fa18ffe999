import type { SshConnection } from '../../../types/ssh';
import type { HostInfo } from '../system/hostProbe';
import type { Poller } from './Poller';
import type { ProbeRunner } from './ProbeRunner';

/** What a poller reads from: a connected Linux server. */
export interface ProbeContext {
  connection: SshConnection;
  runner: ProbeRunner;
  host: HostInfo;
  /** Read as little as possible then. */
  isBackground: boolean;
}

export type ServerPoller<Value> = Poller<Value, ProbeContext>;
