import { v4 as createUuid } from 'uuid';

import { CodedError } from '../../types/errors';
import { LOOPBACK_ADDRESS } from '../../types/forwardAdapters';
import type { PageRequest } from '../../types/webBrowser';
import type { ServiceTunnels } from '../forwards/ServiceTunnels';
import type { TelemetryEngine } from '../telemetry/TelemetryEngine';
import type { FileRoot } from './links';
import { createJupyterServerProbe, type JupyterServer } from './serverProbes';
import type { ServiceDiscovery } from './ServiceDiscovery';

export interface PageAddress {
  localPort: number;
  origin: string;
  /** Can contain a token: never store or display it. */
  url: string;
  /** Null unless the page is a Jupyter whose root directory is known. */
  fileRoot: FileRoot | null;
}

function addToken(url: URL, token: string): void {
  if (token === '' || url.searchParams.has('token')) return;
  url.search += `${url.search ? '&' : ''}token=${encodeURIComponent(token)}`;
}

/** Turns requests for one server's pages into addresses that the browser can load. */
export class ServerPages {
  private readonly requests = new Map<string, PageRequest>();

  constructor(
    private readonly engine: TelemetryEngine,
    private readonly discovery: ServiceDiscovery,
    private readonly tunnels: ServiceTunnels,
  ) {}

  /** Holds `request` in memory until the session closes, and returns its id. */
  addRequest(request: PageRequest): string {
    const requestId = createUuid();
    this.requests.set(requestId, request);
    return requestId;
  }

  findRequest(requestId: string): PageRequest | undefined {
    return this.requests.get(requestId);
  }

  /** The caller must have retained the request's target. */
  async resolveAddress(request: PageRequest): Promise<PageAddress> {
    const isUnscanned = request.host === null && !this.discovery.findPort(request.port);
    if (isUnscanned) await this.discovery.ports.refresh();
    // A browser reports every failure of the channel as a reset, so the cause is found here.
    const [jupyter] = await Promise.all([
      this.readJupyterServer(request),
      this.tunnels.openChannel(request).then((channel) => channel.close()),
    ]);
    const localPort = await this.tunnels.getLocalPort(request);
    if (localPort === null) {
      throw new CodedError('listenFailed', `Tunnel is not listening: port=${request.port}`);
    }
    const scheme = (request.isSecure ?? jupyter?.secure) ? 'https' : 'http';
    const origin = `${scheme}://${LOOPBACK_ADDRESS}:${localPort}`;
    const url = new URL(origin + (request.path ?? jupyter?.base_url ?? '/'));
    if (jupyter) addToken(url, jupyter.token);
    const directory = jupyter?.root_dir ?? jupyter?.notebook_dir;
    const fileRoot =
      jupyter && directory ? { url: `${origin}${jupyter.base_url}files/`, directory } : null;
    return { localPort, origin, url: url.href, fileRoot };
  }

  /** Null for any other service, and for a Jupyter whose runtime file the user cannot read. */
  private async readJupyterServer({ host, port }: PageRequest): Promise<JupyterServer | null> {
    const service = host === null ? this.discovery.findPort(port) : undefined;
    if (service?.kind !== 'jupyter' || service.pid === null) return null;
    const probe = createJupyterServerProbe(service.pid);
    const server = await this.engine.runProbe(probe).catch(() => null);
    return server?.port === port ? server : null;
  }
}
