import { once } from 'node:events';
import net from 'node:net';

import { listenOnLoopback, LOOPBACK_ADDRESS } from '../../dev/network';

export interface LinkOptions {
  roundTripMs?: number;
  /** Per direction and per connection. */
  bitsPerSecond?: number;
}

export interface LinkProxy {
  port: number;
  /** Bytes forwarded so far. */
  byteCounts: { toServer: number; toClient: number };
  /** Resets every open connection. New connections still work. */
  cutConnections(): void;
  /** Cuts once this many more bytes have crossed, in either direction. */
  cutAfterBytes(byteCount: number): void;
  /** While silent, the link drops all data and resets nothing. */
  setSilent(isSilent: boolean): void;
  /** Holds all that the open connections send to the server from now on. */
  holdRequests(): HeldRequests;
  /** While stalled, the link delivers nothing and loses nothing, as TCP does in an outage. */
  setStalled(isStalled: boolean): void;
  stop(): void;
}

export interface HeldRequests {
  getByteCount(): number;
  /** Resets the client's side only, so that the server keeps the connection. */
  abandonConnections(): void;
  /** Sends the held bytes, as a kernel's retransmission does. Resolves once the server replies. */
  deliverRequests(): Promise<void>;
}

/** A TCP proxy to a loopback port that adds latency and a bandwidth cap. */
export async function startLinkProxy(
  targetPort: number,
  { roundTripMs = 0, bitsPerSecond = Infinity }: LinkOptions = {},
): Promise<LinkProxy> {
  const sockets = new Set<net.Socket>();
  const byteCounts = { toServer: 0, toClient: 0 };
  const clientsByTarget = new Map<net.Socket, net.Socket>();
  const heldDataByTarget = new Map<net.Socket, Buffer[]>();
  let isSilent = false;
  let remainingByteCount = Infinity;
  const cutConnections = () => sockets.forEach((socket) => socket.destroy());
  // A capped link delivers a large read gradually, in pieces of 10 ms.
  const segmentSize = Math.ceil(bitsPerSecond / 8 / 100);

  function forwardData(
    source: net.Socket,
    destination: net.Socket,
    direction: keyof typeof byteCounts,
  ) {
    const queue: { deliveryTime: number; data: Buffer | null }[] = [];
    let linkFreeTime = 0;

    function deliverDueData() {
      for (let entry = queue[0]; entry && !destination.destroyed; entry = queue[0]) {
        const delayMs = entry.deliveryTime - performance.now();
        if (delayMs > 0) return void setTimeout(deliverDueData, delayMs);
        queue.shift();
        const heldData = heldDataByTarget.get(destination);
        if (heldData) {
          if (entry.data) heldData.push(entry.data);
          continue;
        }
        if (entry.data === null) return void destination.end();
        destination.write(entry.data);
        byteCounts[direction] += entry.data.length;
        remainingByteCount -= entry.data.length;
        if (remainingByteCount <= 0) {
          remainingByteCount = Infinity;
          cutConnections();
        }
      }
    }
    function enqueueData(data: Buffer | null) {
      if (isSilent) return;
      linkFreeTime =
        Math.max(linkFreeTime, performance.now()) + ((data?.length ?? 0) * 8000) / bitsPerSecond;
      if (queue.push({ deliveryTime: linkFreeTime + roundTripMs / 2, data }) === 1)
        deliverDueData();
    }

    sockets.add(source);
    source.on('data', (data: Buffer) => {
      for (let offset = 0; offset < data.length; offset += segmentSize)
        enqueueData(data.subarray(offset, offset + segmentSize));
    });
    source.on('end', () => enqueueData(null));
    source.on('error', () => heldDataByTarget.has(destination) || destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function holdRequests(): HeldRequests {
    const connections = [...clientsByTarget].map(([target, client]) => {
      const heldData: Buffer[] = [];
      heldDataByTarget.set(target, heldData);
      return { target, client, heldData };
    });
    clientsByTarget.clear();
    return {
      getByteCount: () => Buffer.concat(connections.flatMap(({ heldData }) => heldData)).length,
      abandonConnections: () => connections.forEach(({ client }) => client.destroy()),
      async deliverRequests() {
        for (const { target, heldData } of connections) {
          target.write(Buffer.concat(heldData));
          await once(target, 'data');
        }
      },
    };
  }

  const socketOptions = { noDelay: true, allowHalfOpen: true };
  const server = net.createServer(socketOptions, (client) => {
    const target = net.connect({ ...socketOptions, host: LOOPBACK_ADDRESS, port: targetPort });
    clientsByTarget.set(target, client);
    client.on('close', () => clientsByTarget.delete(target));
    forwardData(client, target, 'toServer');
    forwardData(target, client, 'toClient');
  });

  return {
    port: await listenOnLoopback(server),
    byteCounts,
    cutConnections,
    holdRequests,
    cutAfterBytes: (byteCount) => void (remainingByteCount = byteCount),
    setSilent: (value) => void (isSilent = value),
    setStalled: (isStalled) =>
      sockets.forEach((socket) => (isStalled ? socket.pause() : socket.resume())),
    stop() {
      server.close();
      cutConnections();
    },
  };
}
