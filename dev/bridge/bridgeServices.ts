import type { SshTransport } from '../../mobile/src/types/ssh';

/** What the bridge serves. In the preview, every method is asynchronous. */
export interface BridgeServices {
  sshTransport: SshTransport;
}
