import { v4 as createUuid } from 'uuid';

import { getErrorCode } from '../../types/errors';
import type { SshConnection, TerminalSize } from '../../types/ssh';
import { openOrdinaryChannel } from './openOrdinaryChannel';
import type { PaneChannel } from './paneChannel';
import { wrapPosixScript } from './paneLaunch';
import { ControlModeChannel } from './persistent/ControlModeChannel';
import {
  formatAttachScript,
  formatCreateScript,
  type CreateOptions,
  type ShellAddress,
} from './persistent/shellScripts';

export interface ShellSettings {
  isPersistenceEnabled(): boolean;
  getColors(): CreateOptions['colors'];
}

export interface OpenRequest extends Pick<ShellAddress, 'ownerId'> {
  /** Null opens an ordinary shell. */
  shellId: string | null;
  /** `resume` leaves a shell alone that another pane has opened since; `takeOver` does not. */
  mode: 'create' | 'resume' | 'takeOver';
  script: string | undefined;
  size: TerminalSize;
  signal: AbortSignal;
}

/** Short, because a socket's path is limited to about 100 bytes. */
export function createShellId(): string {
  return createUuid().replaceAll('-', '').slice(0, 12);
}

/** Opens the channels of a server's panes on one connection. */
export class ShellOpener {
  /** Set once the server has failed to start tmux, which saves later panes the attempt. */
  isTmuxUnsupported = false;

  constructor(
    private readonly connection: SshConnection,
    private readonly settings: ShellSettings,
  ) {}

  canCreatePersistentShell(): boolean {
    return !this.isTmuxUnsupported && this.settings.isPersistenceEnabled();
  }

  /** Resolves with null when the server refuses to run the command for a persistent shell. */
  async openChannel(request: OpenRequest): Promise<PaneChannel | null> {
    const { shellId, ownerId, mode, script, size, signal } = request;
    const isAgentForwarded = this.connection.forwardGrantedAgent();
    if (shellId === null) return openOrdinaryChannel(this.connection, script, size, signal);
    const address = { shellId, ownerId, isAgentForwarded };
    const controlScript =
      mode === 'create'
        ? formatCreateScript({ ...address, size, script, colors: this.settings.getColors() })
        : formatAttachScript(address, size, mode === 'takeOver');
    try {
      const channel = await this.connection.openTerminalExec(wrapPosixScript(controlScript), {
        signal,
      });
      return new ControlModeChannel(channel, shellId, mode === 'create');
    } catch (error) {
      if (getErrorCode(error) === 'requestRefused') return null;
      throw error;
    }
  }
}
