import { createElement, useImperativeHandle } from 'react';

import { CodedError } from '../../mobile/src/types/errors';
import type { ByteStream } from '../../mobile/src/types/stream';
import type { BrowserViewProps, TcpSockets } from '../../mobile/src/types/forwardAdapters';
import { FakeChannel } from './FakeSshTransport';

/** The device's TCP stack, in memory. */
export class FakeTcpSockets implements TcpSockets {
  /** Add an entry to occupy a port. */
  readonly listeners = new Map<number, (stream: ByteStream) => void>();

  async listen(port: number, onConnection: (stream: ByteStream) => void) {
    if (this.listeners.has(port)) throw new CodedError('localPortInUse', 'Fake port is in use');
    this.listeners.set(port, onConnection);
    return { port, close: () => void this.listeners.delete(port) };
  }

  async connect(host: string, port: number) {
    return new FakeChannel('tcp', `${host}:${port}`);
  }

  /** Connects another app to a listener. The test plays that app. */
  acceptClient(port: number): FakeChannel {
    const client = new FakeChannel('tcp');
    this.listeners.get(port)?.(client);
    return client;
  }
}

export function createFakeForwardAdapters() {
  const browserCommands: string[] = [];

  /** A test finds it by the testID `browser`, and reads or calls its props. */
  function BrowserView({ ref, ...props }: BrowserViewProps) {
    useImperativeHandle(ref, () => ({
      goBack: () => browserCommands.push('goBack'),
      goForward: () => browserCommands.push('goForward'),
      reload: () => browserCommands.push('reload'),
    }));
    return createElement('View', { ...props, testID: 'browser' });
  }

  return {
    tcpSockets: new FakeTcpSockets(),
    BrowserView,
    browserCommands,
    hasSharedCookieJar: true,
  };
}
