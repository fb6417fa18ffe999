import { countTasks, isTaskList, parseTaskRanges } from './parseSlurmValues';
import { getJobState, type SlurmJob } from './slurmJob';

// A line of tasks that have not started can stand for millions.
const MAX_EXPANDED_TASK_COUNT = 1000;

export interface TaskGroup {
  title: string;
  /** By index. `line` can stand for several tasks. */
  tasks: { index: number; line: SlurmJob }[];
  omittedCount: number;
}

function getGroupTitle(line: SlurmJob): string {
  const state = getJobState(line);
  if (state === 'running') return 'Running';
  if (state === 'waiting') return 'Waiting';
  return state === 'finished' || state === 'cancelled' ? 'Ended' : 'Failed';
}

/** The groups that have tasks. */
export function listArrayTasks(lines: SlurmJob[]): TaskGroup[] {
  const groups = ['Running', 'Failed', 'Waiting', 'Ended'].map((title): TaskGroup => ({
    title,
    tasks: [],
    omittedCount: 0,
  }));
  const groupsByTitle = new Map(groups.map((group) => [group.title, group]));
  for (const line of lines) {
    const group = groupsByTitle.get(getGroupTitle(line));
    if (!group) continue;
    if (!isTaskList(line.taskIds)) {
      group.tasks.push({ index: Number(line.taskIds), line });
      continue;
    }
    let count = 0;
    for (const { first, last, step } of parseTaskRanges(line.taskIds)) {
      for (let index = first; index <= last && count < MAX_EXPANDED_TASK_COUNT; index += step) {
        group.tasks.push({ index, line });
        count += 1;
      }
    }
    group.omittedCount += countTasks(line.taskIds) - count;
  }
  for (const { tasks } of groups) tasks.sort((first, second) => first.index - second.index);
  return groups.filter(({ tasks }) => tasks.length > 0);
}
