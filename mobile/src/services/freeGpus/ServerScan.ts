import PQueue from 'p-queue';

import { CodedError } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { SshConnection } from '../../types/ssh';
import { resolveJumpChain } from '../profiles/resolveJumpChain';
import type { ConnectionDependencies } from '../sessions/connectionTypes';
import { ConnectionError, openConnection } from '../sessions/openConnection';
import { ProbeRunner } from '../telemetry/engine/ProbeRunner';

// sshd starts to drop connections at 10 unauthenticated ones (MaxStartups).
const MAX_LOGINS_PER_JUMP_HOST = 8;
// The user waits for the slowest server, and can still connect to one that needs longer.
const SIGN_IN_TIMEOUT_MS = 30_000;

export interface RejectedLogins {
  isRejected(hop: ServerProfile): boolean;
  /** Does nothing unless `error` is the rejection of a login. */
  recordError(error: ConnectionError): void;
}

/** One pass over servers without a session. It never prompts, and opens no shell. */
export class ServerScan {
  private readonly loginQueues = new Map<string, PQueue>();
  private readonly controllers = new Set<AbortController>();
  private readonly hopErrors = new Map<string, ConnectionError>();

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly rejectedLogins: RejectedLogins,
    signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () =>
      this.controllers.forEach((controller) => controller.abort()),
    );
  }

  /** Connects, runs `read` and disconnects. */
  async readServer(
    profile: ServerProfile,
    read: (link: { connection: SshConnection; runner: ProbeRunner }) => Promise<void>,
  ): Promise<void> {
    const chain = resolveJumpChain(profile, this.dependencies.getProfiles());
    const controller = new AbortController();
    this.controllers.add(controller);
    let runner: ProbeRunner | undefined;
    try {
      const connection = await this.runInLoginQueues(chain, () =>
        this.connectChain(profile, chain, controller.signal),
      );
      runner = new ProbeRunner(connection, 1);
      await read({ connection, runner });
    } finally {
      this.controllers.delete(controller);
      runner?.dispose();
      controller.abort();
    }
  }

  /** A hop takes one login at a time until it has accepted one, so a bad password is sent once. */
  private getLoginQueue({ id }: ServerProfile): PQueue {
    const queue = this.loginQueues.get(id) ?? new PQueue({ concurrency: 1 });
    this.loginQueues.set(id, queue);
    return queue;
  }

  private runInLoginQueues(
    [hop, ...subsequentHops]: ServerProfile[],
    connect: () => Promise<SshConnection>,
  ): Promise<SshConnection> {
    if (!hop) return connect();
    return this.getLoginQueue(hop).add(() => this.runInLoginQueues(subsequentHops, connect));
  }

  private async connectChain(profile: ServerProfile, chain: ServerProfile[], signal: AbortSignal) {
    for (const hop of chain) {
      if (this.rejectedLogins.isRejected(hop)) {
        const cause = new CodedError('loginPreviouslyRejected', `Login was rejected: id=${hop.id}`);
        throw new ConnectionError(cause, hop);
      }
      const previousError = this.hopErrors.get(hop.id);
      if (previousError) throw previousError;
    }
    try {
      const { connection } = await openConnection(this.dependencies, profile, {
        signal,
        isInteractive: false,
        timeoutMs: SIGN_IN_TIMEOUT_MS,
        onStep: (_step, hop) => {
          const acceptedHop = chain.find(({ id }) => id === hop.jumpHostId);
          if (acceptedHop) this.getLoginQueue(acceptedHop).concurrency = MAX_LOGINS_PER_JUMP_HOST;
        },
      });
      return connection;
    } catch (error) {
      if (error instanceof ConnectionError) {
        this.hopErrors.set(error.hop.id, error);
        this.rejectedLogins.recordError(error);
      }
      throw error;
    }
  }
}
