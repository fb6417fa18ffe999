import { flatMapInBatches } from '../telemetry/parseValues';
import { excludeTasks, includesTask, isTaskList } from './parseSlurmValues';
import { hasEnded, type SlurmJob } from './slurmJob';
import { LINES_PER_BATCH } from './slurmSetup';

/** The lines of an array by task index, or that of a job under the empty key. */
export type JobLines = Map<string, SlurmJob>;

/** The line of the tasks that have not started lists fewer of them over time. */
function getLineKey({ taskIds, rawJobId }: SlurmJob): string {
  return isTaskList(taskIds) ? `list:${rawJobId}` : taskIds;
}

/** In accounting, the list of a cancelled array can still name tasks that had started. */
function removeStartedTasks(lines: JobLines): void {
  const lists = [...lines.values()].filter((line) => isTaskList(line.taskIds) && hasEnded(line));
  if (lists.length === 0) return;
  const indexes = [...lines.keys()].filter((key) => !isTaskList(key)).map(Number);
  indexes.sort((first, second) => first - second);
  for (const line of lists) {
    const taskIds = excludeTasks(line.taskIds, indexes);
    if (taskIds === '') lines.delete(getLineKey(line));
    else lines.set(getLineKey(line), { ...line, taskIds });
  }
}

/**
 * By job id. A later line replaces an earlier one for the same task. An array keeps its ended tasks
 * from `previousGroups` while one of its tasks is listed.
 */
export async function groupJobLines(
  listedLines: SlurmJob[],
  previousGroups: Map<string, JobLines>,
): Promise<Map<string, JobLines>> {
  const groups = new Map<string, JobLines>();
  function addLine(line: SlurmJob): [] {
    const lines =
      groups.get(line.jobId) ??
      new Map([...(previousGroups.get(line.jobId) ?? [])].filter(([, task]) => hasEnded(task)));
    groups.set(line.jobId, lines.set(getLineKey(line), line));
    return [];
  }
  await flatMapInBatches(listedLines, addLine, LINES_PER_BATCH);
  groups.forEach(removeStartedTasks);
  return groups;
}

export function findTask(lines: JobLines | undefined, taskId: string): SlurmJob | undefined {
  const line =
    lines?.get(taskId) ??
    [...(lines?.values() ?? [])].find(
      ({ taskIds }) => isTaskList(taskIds) && includesTask(taskIds, Number(taskId)),
    );
  return line && { ...line, taskIds: taskId };
}
