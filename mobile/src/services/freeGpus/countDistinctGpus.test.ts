import { createGpu } from '../telemetry/gpu/gpu';
import { countDistinctGpus } from './countDistinctGpus';

const JUMP_HOSTS = ['east', 'west'].map((id) => ({ id, host: id, port: 22, jumpHostId: null }));

/** A server with one free GPU, unless `gpuFields` say otherwise. */
function createServer(profileFields, gpuFields = {}, seenAt = 0) {
  const gpu = createGpu(0, { util: 0, memUsed: 0, memTotal: 80, processes: [], ...gpuFields });
  return {
    profile: { host: 'gpu-01', port: 22, username: 'ml', jumpHostId: null, ...profileFields },
    snapshot: { seenAt, gpus: [gpu] },
  };
}

test.each([
  ['one NVIDIA GPU at two addresses', { host: '10.0.0.5' }, 'GPU-a', 'GPU-a', 1],
  ['two NVIDIA GPUs behind one address', {}, 'GPU-a', 'GPU-b', 2],
  ['one GPU without a UUID for two accounts', { username: 'root' }, null, null, 1],
  ['two GPUs without a UUID on two ports', { port: 2222 }, null, null, 2],
  ['two GPUs whose UUID is unreported', { host: 'gpu-02' }, '[N/A]', '[N/A]', 2],
])('counts %s', (_name, secondProfile, firstUuid, secondUuid, expectedCount) => {
  const servers = [
    createServer({}, { uuid: firstUuid }),
    createServer(secondProfile, { uuid: secondUuid }),
  ];
  expect(countDistinctGpus(servers, [])).toEqual({
    freeCount: expectedCount,
    totalCount: expectedCount,
  });
});

test('counts one private address behind two jump hosts as two servers', () => {
  const servers = JUMP_HOSTS.map(({ id }) => createServer({ jumpHostId: id }));
  expect(countDistinctGpus(servers, JUMP_HOSTS).totalCount).toBe(2);
});

test('takes the state of a GPU from its latest reading', () => {
  const servers = [createServer({}, { processes: [42] }, 2000), createServer({}, {}, 1000)];
  expect(countDistinctGpus(servers, [])).toEqual({ freeCount: 0, totalCount: 1 });
});
