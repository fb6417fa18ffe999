import { parseReply } from '../../../../test/fakes/FakeProbeServer';
import { groupJobs } from './groupJobs';
import { createJobContextProbe } from './jobContextProbe';
import { createJobName, getJobTitle } from './jobNames';

const PANE = { id: '%1', pid: 10, label: 'train:0' };
const CONTAINER_ID = 'ab'.repeat(32);

/** Processes 21 and 22, children of process 20, use GPUs 0 and 1. Process 10 is a pane's shell. */
function groupRanks(parentCommand, rankCommands, contextFields = {}) {
  const rows = [
    [10, 1, '-bash'],
    [20, 10, parentCommand],
    [21, 20, rankCommands[0]],
    [22, 20, rankCommands.at(-1)],
  ];
  const processesByPid = new Map(
    rows.map(([pid, parentPid, command]) => [
      pid,
      { pid, parentPid, command, uid: 1000, startTime: '5' },
    ]),
  );
  const gpus = [21, 22].map((pid, index) => ({ index, processes: [{ pid, memUsed: 100 }] }));
  return groupJobs(
    { gpus, unassignedProcesses: [] },
    {
      loginUid: 1000,
      processesByPid,
      gpuProcessesByPid: processesByPid,
      panes: [PANE],
      containerIdsByPid: new Map(),
      containersById: new Map(),
      directoriesByPid: new Map(),
      homeMountPids: [],
      outputTargets: [21, 22].map((pid) => ({ pid, descriptor: 2, path: '/dev/pts/3' })),
      ...contextFields,
    },
  );
}

test.each([
  [
    '/opt/venv/bin/python3.11 /opt/venv/bin/torchrun --nproc-per-node 2 train.py',
    'python -u train.py',
  ],
  ['python -m torch.distributed.run train.py', 'python train.py'],
  ['python /usr/bin/accelerate launch train.py', 'python train.py'],
  ['python -u -m deepspeed.launcher.launch train.py', 'python train.py'],
  ['mpirun -np 2 ./simulate', './simulate'],
  [
    'python train.py',
    'python -c from multiprocessing.spawn import spawn_main --multiprocessing-fork',
  ],
  ['python train.py --lr 1', '/opt/venv/bin/python /home/ml/train.py --lr 1'],
  ['VLLM::EngineCore', 'VLLM::Worker_TP0'],
])('groups the ranks of "%s" under their launcher', (parentCommand, rankCommand) => {
  expect(groupRanks(parentCommand, [rankCommand])).toMatchObject([
    { launcher: { pid: 20 }, pids: [21, 22], gpuIndexes: [0, 1], memUsed: 200, pane: PANE },
  ]);
});

test.each([
  ['bash sweep.sh', 'python train.py'],
  ['tmux new -d torchrun train.py', 'python train.py'],
  ['python /usr/bin/jupyter-lab', 'python -m ipykernel_launcher'],
  ['/lib/systemd/systemd --user', 'python -c spawn_main --multiprocessing-fork'],
])('does not take "%s" for a launcher', (parentCommand, rankCommand) => {
  expect(groupRanks(parentCommand, [rankCommand]).map(({ launcher }) => launcher.pid)).toEqual([
    21, 22,
  ]);
});

test('reads no progress from a pane that two jobs write to', () => {
  const jobs = groupRanks('bash sweep.sh', ['python a.py', 'python b.py']);
  expect(jobs.map(({ isPaneReadable }) => isPaneReadable)).toEqual([false, false]);
});

test('reads the log, not the pane, of a job whose output is redirected', () => {
  const outputTargets = [1, 2].map((descriptor) => ({
    pid: 21,
    descriptor,
    isRegularFile: true,
    path: '/a.log',
  }));
  const [job] = groupRanks('torchrun a.py', ['python a.py'], { outputTargets });
  expect(job).toMatchObject({ isPaneReadable: false, logFiles: [{ path: '/a.log' }] });
});

test("reads no output of another user's job", () => {
  const outputTargets = [{ pid: 21, descriptor: 1, isRegularFile: true, path: '/a.log' }];
  const [job] = groupRanks('torchrun a.py', ['python a.py'], { loginUid: 0, outputTargets });
  expect(job.logFiles).toEqual([]);
});

test('names the container of a job', () => {
  const [job] = groupRanks('torchrun a.py', ['python a.py'], {
    containerIdsByPid: new Map([[21, CONTAINER_ID]]),
    containersById: new Map([[CONTAINER_ID, { name: 'trainer' }]]),
  });
  expect(job.container).toBe('trainer');
});

test("does not report the login's own container", async () => {
  const cgroups = `self/cgroup:${CONTAINER_ID}\n21/cgroup:${CONTAINER_ID}\n22/cgroup:${'c'.repeat(64)}`;
  const context = await parseReply(createJobContextProbe([21, 22]), '0', '', cgroups, '', '', '');
  expect([...context.containerIdsByPid.keys()]).toEqual([22]);
});

test.each([
  ['/opt/venv/bin/python -u /home/ml/train.py --token hf_secret', 'python -u train.py'],
  ['llama-server --api-key secret', 'llama-server'],
])('leaves the arguments of "%s" out of the stored title', (command, expected) => {
  expect(getJobTitle(command)).toBe(expected);
});

test("reads the log of a root container that mounts the login's home", () => {
  const [job] = groupRanks('torchrun a.py', ['python a.py'], {
    loginUid: 1001,
    homeMountPids: [21],
    containerIdsByPid: new Map([[21, CONTAINER_ID]]),
    containersById: new Map([[CONTAINER_ID, { engine: 'docker', id: CONTAINER_ID }]]),
  });
  expect(job).toMatchObject({ isOwn: true, containerLog: { engine: 'docker', id: CONTAINER_ID } });
});

test.each([
  ['python train.py --output_dir runs/sft-7b/', [], 'sft-7b'],
  ['python eval.py --token hf_secret --suite mmlu', [], 'eval.py --suite mmlu'],
  ['python train.py --model https://me:secret@host/model', [], 'train.py'],
  ['python train.py --lr 0.1 --seed 2', ['train.py --lr 0.1'], 'train.py --seed 2'],
  ['python train.py', ['train.py'], 'train.py #2'],
])('names "%s"', (command, usedNames, expected) => {
  expect(createJobName(command, [], usedNames)).toBe(expected);
});
