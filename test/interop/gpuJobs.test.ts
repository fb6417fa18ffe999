import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
  appendFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { startDemoServer } from '../../dev/demo-server/startDemoServer';
import {
  encodeEventRecord,
  formatEventFileName,
} from '../../dev/demo-server/workloads/encodeEvents';
import { getStallSeconds } from '../../mobile/src/services/jobs/jobStatus';
import { closeSessions } from '../fakes/createFakeRuntime';
import { findProgram } from '../support/findProgram';
import { startGpuServer, USE_GPU_SOURCE } from '../support/startGpuServer';
import { readPoller } from '../support/telemetry';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

// Debian's python3-tqdm belongs to the system interpreter.
const PYTHON = '/usr/bin/python3 -u';
// It stops at step 126 of 200, then runs the file "next.py" once that exists.
const TRAINING_PROGRAM = `from tqdm import tqdm
import sys
bar = tqdm(total=200, mininterval=0, miniters=1, disable='print' in sys.argv)
for step in range(1, 127):
    if bar.disable: print(f'step {step}/200 | loss {step / 100}')
    bar.update()
    bar.set_postfix(loss=step / 100)
${USE_GPU_SOURCE}
while not os.path.exists('next.py'):
    time.sleep(0.05)
exec(open('next.py').read())
`;
const LAUNCHER_PROGRAM = `import subprocess, sys
class ChildFailedError(Exception): pass
ranks = [subprocess.Popen([sys.executable, 'train.py']) for _ in range(2)]
if any([rank.wait() for rank in ranks]): raise ChildFailedError('train.py FAILED')
`;

let runtime, directory, services;

const listJobs = () => runtime.jobs.store.getState()[services.session.profileId]?.jobs ?? [];
const readCurves = (job) => readPoller(services.telemetry, services.jobs.getCurvePoller(job.id));

async function connectServer(login) {
  services = runtime.sessions.getServices((await connectLogin(runtime, login)).profileId);
  await readPoller(services.telemetry, services.jobs.poller);
}

beforeEach(async () => {
  runtime = await createSshRuntime();
  directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-jobs-'));
});
afterEach(() => {
  closeSessions(runtime);
  rmSync(directory, { recursive: true, maxRetries: 5 });
});

describe('real programs', () => {
  let daemon;
  const listGpuPids = () => readdirSync(path.join(directory, 'gpu-pids')).map(Number);
  const continueJob = (source) => {
    writeFileSync(path.join(directory, 'next.tmp'), source);
    execFileSync('mv', ['next.tmp', 'next.py'], { cwd: directory });
  };
  const waitForEnd = () => waitUntil(() => listJobs().find(({ endedAt }) => endedAt !== null));
  const runTmux = (...tmuxArguments) =>
    execFileSync(findProgram('tmux'), ['-L', 'research', ...tmuxArguments], {
      cwd: directory,
      env: {
        PATH: process.env.PATH,
        HOME: daemon.homeDirectory,
        LANG: 'C.UTF-8',
        SHELL: findProgram('bash'),
        TMUX_TMPDIR: daemon.directory,
      },
    });

  /** Types `command` in a 51-column pane of a tmux server that is not the default one. */
  async function startJob(command, rankCount = 1) {
    runTmux('new-session', '-d', '-x', '51', '-s', 'my run', ';', 'send-keys', command, 'Enter');
    await waitUntil(() => listGpuPids().length === rankCount);
    await connectServer(daemon.login);
    return listJobs()[0];
  }

  beforeEach(async () => {
    writeFileSync(path.join(directory, 'train.py'), TRAINING_PROGRAM);
    writeFileSync(path.join(directory, 'torchrun'), LAUNCHER_PROGRAM);
    daemon = await startGpuServer(directory);
  });
  afterEach(() => daemon.stop());

  test.each([
    ['a pane', 'train.py'],
    ['a file', `train.py >"run one's.log" 2>&1`],
    ['separate files', 'train.py print >out.log 2>err.log'],
    ['a filter and tee', 'train.py print 2>&1 | cat | tee run.log >/dev/null'],
  ])('reads progress from %s', async (_name, command) => {
    const job = await startJob(`${PYTHON} ${command}`);
    expect(job).toMatchObject({ isOwn: true, progress: { step: 126, totalSteps: 200 } });
  });

  test('reads progress from a persistent shell', async () => {
    await connectServer(daemon.login);
    const group = runtime.windows.openPaneGroup(services.session.profileId, 'main');
    await group.openLaunch({
      kind: 'script',
      title: 'job',
      script: `cd ${directory}; ${PYTHON} train.py print`,
    });
    const job = await waitUntil(() => listJobs().find(({ progress }) => progress.step === 126));
    expect(job.sources).toMatchObject([{ socketPath: expect.stringContaining('/tensorside-') }]);
  });

  test.each([
    ['finished', null, 'bar.update(74); bar.close()'],
    ['crashed', 'KeyError', "{}['label']"],
    ['outOfMemory', 'RuntimeError', "raise RuntimeError('CUDA out of memory')"],
    ['stopped', null, 'os.kill(os.getpid(), 15)'],
    ['ended', null, 'os._exit(0)'],
  ])('records a job as %s while connected', async (state, errorType, source) => {
    await startJob(`${PYTHON} train.py`);
    continueJob(source);
    expect(await waitForEnd()).toMatchObject({ state, errorType });
  });

  test("reports a rank's exception, not its launcher's", async () => {
    await startJob(`${PYTHON} torchrun >run.log 2>&1`, 2);
    continueJob("open('missing')");
    expect(await waitForEnd()).toMatchObject({ state: 'crashed', errorType: 'FileNotFoundError' });
  });

  test('finds a crash on a server that is not connected', async () => {
    await startJob(`${PYTHON} train.py print 2>&1 | tee run.log`);
    closeSessions(runtime);
    continueJob('1 / 0');
    await waitUntil(async () => {
      await runtime.freeGpus.checkAllServers({ includesJobs: true });
      return listJobs()[0].endedAt;
    });
    expect(runtime.notices.store.getState().notice.text).toMatch(/Crashed \(ZeroDivisionError\)$/);
  });

  test.each([
    ['a log', '>run.log'],
    ['a pane', ''],
  ])('reads the whole curve from %s', async (_name, redirection) => {
    const { curves } = await readCurves(await startJob(`${PYTHON} train.py print ${redirection}`));
    expect(curves[0].training).toHaveLength(126);
  });

  test('reads the curve of a crashed job from its pane', async () => {
    await startJob(`${PYTHON} train.py print`);
    continueJob("{}['label']");
    expect((await readCurves(await waitForEnd())).curves[0].training).toHaveLength(126);
  });

  test('ignores the curve of a later command in the pane of an ended job', async () => {
    await startJob(`${PYTHON} train.py print`);
    continueJob("{}['label']");
    const job = await waitForEnd();
    runTmux('send-keys', 'echo "step $((1 + 1))/9 | loss 7"', 'Enter');
    await waitUntil(() => runTmux('capture-pane', '-p').includes('step 2/9'));
    expect((await readCurves(job)).curves).toEqual([]);
  });

  test('follows the event file that has the PID of the job', async () => {
    const job = await startJob(`${PYTHON} train.py`);
    mkdirSync(path.join(directory, 'runs/a'), { recursive: true });
    const [ownPath, otherPath] = [listGpuPids()[0], 1].map((pid) =>
      path.join(directory, 'runs/a', formatEventFileName(pid)),
    );
    writeFileSync(ownPath, encodeEventRecord(1, 'train/loss', 4));
    writeFileSync(otherPath, encodeEventRecord(1, 'eval/loss', 9));
    await readCurves(job);
    appendFileSync(ownPath, encodeEventRecord(2, 'train/loss', 3));
    expect((await readCurves(job)).curves).toMatchObject([
      {
        training: [
          { x: 1, value: 4 },
          { x: 2, value: 3 },
        ],
        evaluation: [],
      },
    ]);
  });

  test('reads a CSV file that only this job can own', async () => {
    const job = await startJob(`${PYTHON} train.py`);
    writeFileSync(
      path.join(directory, 'metrics.csv'),
      'step,train_loss,val_loss\r\n5,2,\r\n5,,3\r\n',
    );
    expect((await readCurves(job)).curves).toMatchObject([
      { training: [{ x: 5, value: 2 }], evaluation: [{ x: 5, value: 3 }] },
    ]);
  });

  test('takes the step and loss of a silent job from its curve', async () => {
    const job = await startJob(`${PYTHON} train.py >/dev/null 2>&1`);
    writeFileSync(path.join(directory, 'metrics.csv'), 'step,loss\n5,2\n');
    await readCurves(job);
    expect(listJobs()[0].progress).toMatchObject({ step: 5, loss: 2 });
  });

  test('ignores a CSV file that two jobs can own', async () => {
    const job = await startJob(
      `${PYTHON} train.py print >a.log & ${PYTHON} train.py print b >b.log`,
      2,
    );
    writeFileSync(path.join(directory, 'metrics.csv'), 'step,loss\n5,2\n');
    expect((await readCurves(job)).source.format).toBe('log');
  });
});

describe('demo server', () => {
  let server;
  const findJob = (name) => listJobs().find((job) => job.name.startsWith(name));
  beforeEach(async () => {
    server = await startDemoServer({ workloads: 'trainingWithCrash' });
    await connectServer(server.login);
  });
  afterEach(() => server.stop());

  test('runs a job with curves', async () => {
    const { curves } = await readCurves(findJob('sft-7b'));
    expect(curves.map(({ name }) => name).sort()).toEqual(['grad_norm', 'loss', 'lr']);
  });

  test('runs a stalled job', () => {
    expect(getStallSeconds(findJob('prep.py'))).toBeGreaterThan(800);
  });

  test('runs a job that crashes', async () => {
    expect(await waitUntil(() => findJob('eval.py').errorType)).toBe('FileNotFoundError');
  });
});
