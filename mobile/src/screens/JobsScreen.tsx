import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JobRow } from '../components/jobs/JobRow';
import { GroupedList } from '../components/ui/GroupedList';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Column } from '../components/ui/Stack';
import { useJobs } from '../hooks/useJobs';
import { isActive, isPartOfOtherJob } from '../services/jobs/jobRecord';
import type { ServerJob } from '../services/jobs/listVisibleJobs';
import { CONTENT_COLUMN_STYLE } from '../theme/tokens';

const OWNER_OPTIONS = [
  { value: 'own', label: 'Yours' },
  { value: 'all', label: 'Everyone’s' },
] as const;

function createRows(jobs: ServerJob[]) {
  return jobs.map((serverJob) => ({
    key: `${serverJob.profile.id}:${serverJob.job.id}`,
    render: () => <JobRow serverJob={serverJob} />,
  }));
}

export function JobsScreen() {
  const { bottom } = useSafeAreaInsets();
  const [owner, setOwner] = useState<'own' | 'all'>('own');
  const jobs = useJobs().filter(
    ({ job }) => (job.isOwn || owner === 'all') && !isPartOfOtherJob(job),
  );
  const waitingJobs = jobs.filter(({ job }) => job.state === 'waiting');
  return (
    <Screen>
      <ScreenHeader title="Jobs" />
      <Column isFlexible style={CONTENT_COLUMN_STYLE}>
        <GroupedList
          bottomInset={bottom}
          header={
            <SegmentedControl<typeof owner>
              label="Owner"
              options={OWNER_OPTIONS}
              value={owner}
              onChange={setOwner}
            />
          }
          groups={[
            {
              title: 'Running',
              rows: createRows(jobs.filter(({ job }) => job.state === 'running')),
              emptyText: 'A job appears here once it uses a GPU.',
            },
            ...(waitingJobs.length > 0
              ? [{ title: 'Waiting', rows: createRows(waitingJobs) }]
              : []),
            {
              title: 'Last 30 days',
              rows: createRows(jobs.filter(({ job }) => !isActive(job))),
              emptyText: 'No job has ended.',
            },
          ]}
        />
      </Column>
    </Screen>
  );
}
