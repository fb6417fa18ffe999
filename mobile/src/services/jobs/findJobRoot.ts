import type { ProcessDetails } from '../telemetry/processes/processDetailsProbe';

const LAUNCHER_PATTERN =
  /^(torchrun|torch\.distributed\.(run|launch)|accelerate launch|accelerate\.commands\.launch|deepspeed|deepspeed\.launcher\.launch|mpirun|mpiexec|orterun|prterun|horovodrun)(\.(openmpi|mpich|hydra))?( |$)/;
const WORKER_PATTERN = /--multiprocessing-fork|^(VLLM|sglang)::/;
const WORKER_PARENT_PATTERN = /^(python[\d.]*( |$)|VLLM::|sglang::)/;
// Python programs that often run as the init process of a container.
const PYTHON_INIT_PATTERN = /^(supervisord|jupyter)/;

/** The process and its ancestors, nearest first. */
export function getAncestors(
  process: ProcessDetails,
  processesByPid: Map<number, ProcessDetails>,
): ProcessDetails[] {
  const ancestors = new Set([process]);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const { parentPid } of ancestors) {
    const parent = processesByPid.get(parentPid);
    if (parent) ancestors.add(parent);
  }
  return [...ancestors];
}

/** "/opt/venv/bin/python train.py" becomes "python train.py". */
export function shortenCommand(command: string): string {
  return command.replace(/^\/\S*\//, '');
}

/** The script or module with its arguments, without the interpreter and the script's directory. */
function getInvocation({ command }: ProcessDetails): string {
  return shortenCommand(command)
    .replace(/^python[\d.]* (-\w )*/, '')
    .replace(/^\S*\//, '');
}

/** A copy of its parent (fork, Lightning) or a worker that it spawned (multiprocessing, vLLM). */
function isWorkerOf(child: ProcessDetails, parent: ProcessDetails): boolean {
  if (getInvocation(child) === getInvocation(parent)) return true;
  // The parent of an orphaned worker is an init process, which must not become the job.
  if (parent.pid === 1 || PYTHON_INIT_PATTERN.test(getInvocation(parent))) return false;
  return (
    WORKER_PATTERN.test(child.command) && WORKER_PARENT_PATTERN.test(shortenCommand(parent.command))
  );
}

/** `main` runs the user's program. `launcher` started every rank, and is `main` in a plain job. */
export function findJobRoot(
  process: ProcessDetails,
  processesByPid: Map<number, ProcessDetails>,
): { main: ProcessDetails; launcher: ProcessDetails } {
  const ancestors = getAncestors(process, processesByPid).slice(1);
  let main = process;
  for (const ancestor of ancestors) {
    if (ancestor.uid !== process.uid || !isWorkerOf(main, ancestor)) break;
    main = ancestor;
  }
  const launcher = ancestors.find(
    (ancestor) => ancestor.uid === process.uid && LAUNCHER_PATTERN.test(getInvocation(ancestor)),
  );
  return { main, launcher: launcher ?? main };
}
