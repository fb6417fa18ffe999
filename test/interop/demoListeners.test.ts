import net from 'node:net';

import { startDemoServer } from '../../dev/demo-server/startDemoServer';
import { listenOnLoopback } from '../../dev/network';
import { createBoundAddressProbe } from '../../mobile/src/services/discovery/serverProbes';
import { closeSessions } from '../fakes/createFakeRuntime';
import { getTelemetry, readPoller } from '../support/telemetry';
import { connectLogin, createSshRuntime } from '../support/testRuntime';

// A listener of the test's own process, which is no process of the demo.
const otherListener = net.createServer();
let runtime, server, telemetry, otherPort;

beforeAll(async () => {
  otherPort = await listenOnLoopback(otherListener);
  server = await startDemoServer();
  runtime = await createSshRuntime();
  telemetry = getTelemetry(runtime, await connectLogin(runtime, server.login));
});
afterAll(async () => {
  closeSessions(runtime);
  otherListener.close();
  await server.stop();
});

const readSockets = () => readPoller(telemetry, telemetry.listeners);

test("the demo server lists its own services' ports", async () => {
  expect(await readSockets()).toContainEqual(
    expect.objectContaining({ commandLine: expect.stringContaining('jupyter') }),
  );
});

test('the demo server hides any other listener from the port scan', async () => {
  expect((await readSockets()).map(({ port }) => port)).not.toContain(otherPort);
});

test('the demo server hides any other listener from the lookup of one port', async () => {
  expect(await telemetry.engine.runProbe(createBoundAddressProbe(otherPort))).toEqual([]);
});
