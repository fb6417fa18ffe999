import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJobs } from '../../hooks/useJobs';
import { isActive, isPartOfOtherJob } from '../../services/jobs/jobRecord';
import { SectionHeading } from '../sessions/SectionHeading';
import { ListSection } from '../ui/ListSection';
import { Column } from '../ui/Stack';
import { JobRow } from './JobRow';

const ROW_COUNT = 3;
const RECENT_END_MS = 24 * 3_600_000;

/** Renders nothing until the user has a job. */
export function YourJobs() {
  const navigation = useAppNavigation();
  const jobs = useJobs().filter(({ job }) => job.isOwn && !isPartOfOtherJob(job));
  const newestTime = Math.max(...jobs.map(({ job }) => job.seenAt));
  if (jobs.length === 0) return null;
  // However many jobs run, the latest end keeps a row for a day.
  const endedJob = jobs.find(
    ({ job }) => !isActive(job) && newestTime - (job.endedAt ?? 0) < RECENT_END_MS,
  );
  const shownJobs = jobs.slice(0, ROW_COUNT);
  if (endedJob && !shownJobs.includes(endedJob)) shownJobs[ROW_COUNT - 1] = endedJob;
  return (
    <Column>
      <SectionHeading
        title="Your jobs"
        linkText={`All ${jobs.length}`}
        linkLabel="All jobs"
        onPress={() => navigation.navigate('Jobs')}
      />
      <ListSection>
        {shownJobs.map((serverJob) => (
          <JobRow key={`${serverJob.profile.id}:${serverJob.job.id}`} serverJob={serverJob} />
        ))}
      </ListSection>
    </Column>
  );
}
