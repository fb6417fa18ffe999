import { useMemo, type ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionServices } from '../../hooks/useSession';
import { formatCount } from '../../services/formatValues';
import { describeSlurmEnd, describeWaitReason } from '../../services/slurm/describeSlurmJob';
import { listArrayTasks } from '../../services/slurm/listArrayTasks';
import type { SlurmJob } from '../../services/slurm/slurmJob';
import { syncSlurmRecord } from '../../services/slurm/syncSlurmRecord';
import { formatNumber } from '../../services/telemetry/formatReadings';
import { getJobAppearance } from '../jobs/jobAppearance';
import { GroupedList, type RowGroup } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';

function TaskRow({ profileId, task }: { profileId: string; task: SlurmJob }) {
  const navigation = useAppNavigation();
  const tracker = useSessionServices(profileId)?.slurm.tracker;
  const record = syncSlurmRecord(undefined, task);
  const activeText = record.state === 'waiting' ? describeWaitReason(task) : `On ${task.nodeList}`;
  return (
    <ListRow
      icon={getJobAppearance(record).icon}
      title={`Task ${task.taskIds}`}
      subtitle={
        record.endedAt && record.slurm ? describeSlurmEnd(record, record.slurm) : activeText
      }
      onPress={
        tracker && (() => navigation.push('Job', { profileId, jobId: tracker.trackTask(task) }))
      }
    />
  );
}

interface ArrayTaskListProps {
  profileId: string;
  /** Undefined until Slurm has listed the array in this launch of the app. */
  lines: SlurmJob[] | undefined;
  header: ReactElement;
}

const NO_TASKS: RowGroup = {
  title: 'Tasks',
  rows: [],
  emptyText: 'Slurm has not listed its tasks.',
};

export function ArrayTaskList({ profileId, lines, header }: ArrayTaskListProps) {
  const groups = useMemo(
    () =>
      listArrayTasks(lines ?? []).map(({ title, tasks, omittedCount }): RowGroup => ({
        title: `${title} · ${formatNumber(tasks.length + omittedCount)}`,
        note: omittedCount ? `${formatCount(omittedCount, 'later task')} not shown.` : undefined,
        rows: tasks.map(({ index, line }) => ({
          key: String(index),
          render: () => <TaskRow profileId={profileId} task={{ ...line, taskIds: `${index}` }} />,
        })),
      })),
    [lines, profileId],
  );
  return <GroupedList header={header} groups={groups.length > 0 ? groups : [NO_TASKS]} />;
}
