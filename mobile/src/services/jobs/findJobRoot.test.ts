import { findJobRoot } from './findJobRoot';

const WORKER_PID = 30;

function findLauncherPid(parentPid: number, parentCommand: string) {
  const parent = { pid: parentPid, parentPid: 0, uid: 0, command: parentCommand };
  const worker = { pid: WORKER_PID, parentPid, uid: 0, command: 'VLLM::EngineCore' };
  return findJobRoot(worker, new Map([[parentPid, parent]])).launcher.pid;
}

test('selects the Python process that spawned a worker', () => {
  expect(findLauncherPid(20, '/usr/bin/python3 /usr/local/bin/vllm serve')).toBe(20);
});

test('does not select a Python PID 1, which adopts orphaned workers', () => {
  expect(findLauncherPid(1, 'python3 /entrypoint.py')).toBe(WORKER_PID);
});

test.each([
  '/usr/bin/python3 /usr/bin/supervisord -n',
  '/opt/conda/bin/python3.11 /opt/conda/bin/jupyter-lab --allow-root',
])('does not select the container init "%s" under its host PID', (command) => {
  expect(findLauncherPid(20, command)).toBe(WORKER_PID);
});
