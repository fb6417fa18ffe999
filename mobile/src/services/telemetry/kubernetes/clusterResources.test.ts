import { parseReply } from '../../../../../test/fakes/FakeProbeServer';
import { createDeploymentsProbe, createPodsProbe } from './clusterResources';

const formatList = (item) => JSON.stringify({ items: [item] });
const createStatuses = (state) => [{ state }];

test.each(
  [
    [
      'CrashLoopBackOff',
      {
        phase: 'Running',
        containerStatuses: createStatuses({ waiting: { reason: 'CrashLoopBackOff' } }),
      },
    ],
    [
      'OOMKilled',
      {
        phase: 'Failed',
        containerStatuses: createStatuses({ terminated: { reason: 'OOMKilled' } }),
      },
    ],
    [
      'Init:Error',
      {
        phase: 'Pending',
        initContainerStatuses: createStatuses({ terminated: { reason: 'Error', exitCode: 1 } }),
      },
    ],
    ['Evicted', { phase: 'Failed', reason: 'Evicted' }],
    ['Completed', { phase: 'Succeeded' }],
    ['Terminating', { phase: 'Running' }, '2027-01-01T00:00:00Z'],
  ].map(([expected, status, deletionTimestamp]) => ({ expected, status, deletionTimestamp })),
)('reads the pod status $expected', async ({ expected, status, deletionTimestamp }) => {
  const pod = { metadata: { name: 'a', deletionTimestamp }, spec: { containers: [] }, status };
  expect(await parseReply(createPodsProbe(null), formatList(pod))).toMatchObject([
    { status: expected },
  ]);
});

test('reads an omitted readyReplicas as zero', async () => {
  const output = formatList({ metadata: { name: 'a' }, spec: { replicas: 2 }, status: {} });
  expect(await parseReply(createDeploymentsProbe(null), output)).toMatchObject([
    { readyCount: 0, desiredCount: 2 },
  ]);
});

test('rejects the empty list that accompanies Forbidden', async () => {
  const result = {
    output: '{"items":[]}\nError from server (Forbidden): pods is forbidden',
    exitCode: 1,
  };
  await expect(parseReply(createPodsProbe(null), result)).rejects.toMatchObject({
    code: 'clusterForbidden',
  });
});
