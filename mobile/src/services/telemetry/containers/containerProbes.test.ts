import { parseReply } from '../../../../../test/fakes/FakeProbeServer';
import { createContainerListProbe } from './containerListProbe';
import { createContainerStatsProbe } from './containerStatsProbe';

const listContainers = (engine, entry) =>
  parseReply(createContainerListProbe(engine), JSON.stringify(entry));

async function parsePorts(Ports) {
  const [{ ports }] = await listContainers('docker', { ID: 'a', Names: 'web', Image: 'x', Ports });
  return ports;
}

test('expands a port range', async () => {
  expect(await parsePorts('0.0.0.0:7000-7001->6006-6007/tcp')).toMatchObject([
    { hostAddress: '0.0.0.0', hostPort: 7000, containerPort: 6006 },
    { hostPort: 7001, containerPort: 6007 },
  ]);
});

test('omits an unpublished port', async () => {
  expect(await parsePorts('80/tcp')).toEqual([]);
});

test('omits the IPv6 duplicate of a port', async () => {
  expect(await parsePorts('0.0.0.0:7000->6006/tcp, [::]:7000->6006/tcp')).toMatchObject([
    { hostAddress: '0.0.0.0' },
  ]);
});

test('reads the state and Compose project of nerdctl', async () => {
  const entry = {
    ID: 'a',
    Names: 'web',
    Image: 'x',
    Status: 'Up',
    Labels: 'a=b,com.docker.compose.project=shop',
  };
  expect(await listContainers('nerdctl', entry)).toMatchObject([
    { state: 'running', composeProject: 'shop' },
  ]);
});

test.each([
  ['permission denied while trying to connect to the docker API', 'enginePermissionDenied'],
  ['Cannot connect to the Docker daemon at unix:///var/run/docker.sock', 'engineStopped'],
])('classifies "%s"', async (output, code) => {
  await expect(
    parseReply(createContainerListProbe('docker'), { output, exitCode: 1 }),
  ).rejects.toMatchObject({ code });
});

test('rejects truncated JSON as malformed', async () => {
  await expect(parseReply(createContainerListProbe('podman'), '[{"Id":')).rejects.toMatchObject({
    code: 'malformedOutput',
  });
});

test('reads "--" in stats as unknown', async () => {
  const stats = await parseReply(
    createContainerStatsProbe('docker', null),
    '{"ID":"a","CPUPerc":"--","MemUsage":"-- / --"}',
  );
  expect(stats.get('a')).toMatchObject({ cpuPct: null, memUsed: null });
});

test("computes Podman's current CPU use from its CPU time", async () => {
  jest.useFakeTimers();
  const readStats = (cpuTime, previous) =>
    parseReply(
      createContainerStatsProbe('podman', previous),
      JSON.stringify([{ id: 'a', cpu_time: cpuTime, cpu_percent: '1%', mem_usage: '2MB / 64MB' }]),
    );
  const first = await readStats('59.5s', null);
  jest.advanceTimersByTime(2000);
  expect((await readStats('1m0.5s', first)).get('a')).toMatchObject({ cpuPct: 50, memUsed: 2e6 });
  jest.useRealTimers();
});
