import { EventEmitter } from 'node:events';

/**
 * The native side of react-native-tcp-socket, with the behaviour of its Android source: a call on
 * a closed socket throws, and a write is confirmed only when the test says so.
 */
export class FakeNativeSockets {
  readonly events = new EventEmitter().setMaxListeners(0);
  calls: { method: string; parameters: unknown[] }[] = [];
  lastSocketId = -1;
  onCall?: (method: string, parameters: unknown[]) => void;
  private readonly openSocketIds = new Set<number>();

  readonly nativeModule = {
    connect: (id: number, ...parameters: unknown[]) => {
      this.lastSocketId = id;
      this.openSocketIds.add(id);
      this.recordCall('connect', parameters);
    },
    destroy: (id: number) => this.closeSocket(id),
    end: (id: number) => this.closeSocket(id),
    write: this.createGuardedMethod('write'),
    pause: this.createGuardedMethod('pause'),
    resume: this.createGuardedMethod('resume'),
    setNoDelay: this.createGuardedMethod('setNoDelay'),
  };

  /** The value for `jest.mock('react-native')`. */
  createReactNativeMock() {
    const { events } = this;
    return {
      NativeModules: { TcpSockets: this.nativeModule },
      NativeEventEmitter: class {
        addListener(name: string, listener: () => void) {
          events.on(name, listener);
          return { remove: () => events.off(name, listener) };
        }
      },
    };
  }

  emitEvent(name: string, fields: object = {}): void {
    this.events.emit(name, { id: this.lastSocketId, ...fields });
  }

  getCalls(method: string): unknown[][] {
    return this.calls.filter((call) => call.method === method).map((call) => call.parameters);
  }

  private recordCall(method: string, parameters: unknown[]): void {
    this.calls.push({ method, parameters });
    this.onCall?.(method, parameters);
  }

  private closeSocket(id: number): void {
    if (!this.openSocketIds.delete(id)) return;
    this.recordCall('close', []);
    setImmediate(() => this.events.emit('close', { id }));
  }

  private createGuardedMethod(method: string) {
    return (id: number, ...parameters: unknown[]) => {
      if (!this.openSocketIds.has(id)) throw new Error(`No socket: method=${method} id=${id}`);
      this.recordCall(method, parameters);
    };
  }
}

export const nativeSockets = new FakeNativeSockets();
