import { setImmediate as flushEvents } from 'node:timers/promises';

import fc from 'fast-check';

import { FakeChannel } from '../../../../test/fakes/FakeSshTransport';
import { CodedError } from '../../types/errors';
import { createForwardRoute } from './createForwardRoute';
import { createForwardFormSchema } from './forwardForm';
import { joinStreams } from './joinStreams';
import { negotiateSocks } from './negotiateSocks';
import { StreamReader } from './StreamReader';
import { Tunnel } from './Tunnel';

const GREETING = [5, 1, 0];
const NAME_REQUEST = [5, 1, 0, 3, 2, ...Buffer.from('db'), 0x15, 0x38];

function startSocks(chunks: number[][], openTcp = jest.fn(async () => new FakeChannel('tcp'))) {
  const client = new FakeChannel('tcp');
  const reader = new StreamReader(client);
  chunks.forEach((chunk) => client.emitOutput(Uint8Array.from(chunk)));
  const result = negotiateSocks(reader, { openTcp });
  return { client, reader, openTcp, result, getReplyCode: () => client.input.charCodeAt(3) };
}

describe('negotiateSocks', () => {
  test('reads a request that is split at any offset', async () => {
    const bytes = [...GREETING, ...NAME_REQUEST];
    const property = fc.asyncProperty(fc.nat(bytes.length), async (offset) => {
      const { result, openTcp } = startSocks([bytes.slice(0, offset), bytes.slice(offset)]);
      await result;
      expect(openTcp).toHaveBeenCalledWith('db', 5432);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('keeps data that follows the request', async () => {
    const { result, reader } = startSocks([[...GREETING, ...NAME_REQUEST, 42]]);
    await result;
    expect(await reader.readChunks()).toEqual([Uint8Array.of(42)]);
  });

  test.each([
    ['a BIND command', [5, 2, 0, 1, 10, 0, 0, 1, 0, 80], 7],
    ['an unknown address type', [5, 1, 0, 9], 8],
    ['a name with NUL', [5, 1, 0, 3, 2, 97, 0, 0, 80], 8],
  ])('refuses %s', async (_description, request, expectedCode) => {
    const { result, getReplyCode } = startSocks([GREETING, request]);
    await expect(result).rejects.toMatchObject({ code: 'socksRequestInvalid' });
    expect(getReplyCode()).toBe(expectedCode);
  });

  test('refuses SOCKS4', async () => {
    await expect(startSocks([[4, 1, 0, 80]]).result).rejects.toThrow('version=4');
  });

  test('reports a refused target to the client', async () => {
    const openTcp = jest.fn().mockRejectedValue(new CodedError('targetRefused', 'refused'));
    const { result, getReplyCode } = startSocks([GREETING, NAME_REQUEST], openTcp);
    await result.catch(() => {});
    expect(getReplyCode()).toBe(5);
  });

  test('closes a client that sends no request', async () => {
    jest.useFakeTimers();
    const { client, result } = startSocks([GREETING]);
    await Promise.allSettled([result, jest.advanceTimersByTimeAsync(10_000)]);
    jest.useRealTimers();
    expect(client.isClosed).toBe(true);
  });
});

test('pauses the source while the destination does not drain', async () => {
  const [source, destination] = [new FakeChannel('tcp'), new FakeChannel('tcp')];
  destination.write = () => new Promise(() => {});
  void joinStreams(new StreamReader(source), new StreamReader(destination));
  for (let index = 0; index < 4; index += 1) {
    source.emitOutput(new Uint8Array(128 * 1024));
    await flushEvents();
  }
  expect(source.isPaused).toBe(true);
});

test('closes a channel that opens after its tunnel has closed', async () => {
  const tunnel = new Tunnel();
  const channel = new FakeChannel('tcp');
  let completeOpen;
  await tunnel.openListener({
    async listen(onConnection) {
      onConnection(new FakeChannel('tcp'));
      return { port: 1, close() {} };
    },
    openTarget: () => new Promise((resolve) => (completeOpen = resolve)),
  });
  await tunnel.close();
  completeOpen(channel);
  await flushEvents();
  expect(channel.isClosed).toBe(true);
});

test('closes a remote forward that the server bound to every interface', async () => {
  const close = jest.fn();
  const route = createForwardRoute(
    { kind: 'remote', bindPort: 9000 },
    { listenRemote: async (port) => ({ port, close }) },
    { readBoundAddresses: async () => ['0.0.0.0', '::'] },
  );
  await expect(route.listen(() => {})).rejects.toMatchObject({ code: 'remotePortPublic' });
  expect(close).toHaveBeenCalled();
});

describe('forward form', () => {
  const schema = createForwardFormSchema([{ kind: 'socks', bindPort: 1080 }]);
  const input = { kind: 'local', bindPort: '8000', targetHost: 'localhost', targetPort: '80' };

  test('accepts a bracketed IPv6 target', () => {
    expect(schema.parse({ ...input, targetHost: ' [::1] ' }).targetHost).toBe('::1');
  });

  test('rejects a device port that another forward uses', () => {
    expect(schema.safeParse({ ...input, bindPort: '1080' }).success).toBe(false);
  });

  test('accepts the same port number on the server', () => {
    expect(schema.safeParse({ ...input, kind: 'remote', bindPort: '1080' }).success).toBe(true);
  });

  test('drops the target of a SOCKS forward', () => {
    const output = schema.parse({ ...input, kind: 'socks', targetPort: '' });
    expect(output).toEqual({ kind: 'socks', bindPort: 8000 });
  });
});
