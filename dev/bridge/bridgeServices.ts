import type { KeyCodec } from '../../mobile/src/types/keyAdapters';
import type { SshTransport } from '../../mobile/src/types/ssh';
import type { TcpSockets } from '../../mobile/src/types/forwardAdapters';

/** What the bridge serves. In the preview, every method is asynchronous. */
export interface BridgeServices {
  keyCodec: KeyCodec;
  sshTransport: SshTransport;
  tcpSockets: TcpSockets;
}
