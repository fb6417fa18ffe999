import { formatDuration } from '../../services/formatValues';
import type { JobRecord, JobState } from '../../services/jobs/jobRecord';
import { getStallSeconds, JOB_STATE_LABELS } from '../../services/jobs/jobStatus';
import type { Tone } from '../../theme/themes';
import type { IconName } from '../ui/Icon';

interface JobAppearance {
  icon: IconName;
  tone: Tone;
  label: string;
  /** What is wrong with a running job. */
  warning?: string;
}

const STATE_APPEARANCE: Record<JobState, Pick<JobAppearance, 'icon' | 'tone'>> = {
  running: { icon: 'play-circle', tone: 'success' },
  finished: { icon: 'check-circle', tone: 'primary' },
  crashed: { icon: 'alert-octagon', tone: 'error' },
  outOfMemory: { icon: 'alert-octagon', tone: 'error' },
  stopped: { icon: 'stop-circle', tone: 'muted' },
  ended: { icon: 'minus-circle', tone: 'muted' },
  waiting: { icon: 'clock', tone: 'warning' },
  failed: { icon: 'alert-octagon', tone: 'error' },
  timedOut: { icon: 'alert-octagon', tone: 'error' },
  preempted: { icon: 'stop-circle', tone: 'warning' },
  nodeFailed: { icon: 'alert-octagon', tone: 'error' },
  cancelled: { icon: 'stop-circle', tone: 'muted' },
};

export function getJobAppearance(job: JobRecord): JobAppearance {
  const appearance = { ...STATE_APPEARANCE[job.state], label: JOB_STATE_LABELS[job.state] };
  if (job.state !== 'running') return appearance;
  const stallSeconds = getStallSeconds(job);
  const failure = { ...appearance, icon: 'alert-triangle', tone: 'error' } as const;
  if (job.errorType !== null) return { ...failure, warning: 'Out of memory' };
  if (stallSeconds !== null) {
    const warning = `No output for ${formatDuration(stallSeconds)}`;
    return { icon: 'pause-circle', tone: 'warning', label: 'No output', warning };
  }
  if (job.progress.isLossNan) return { ...failure, warning: 'The loss is NaN' };
  return job.isOwn ? appearance : { ...appearance, icon: 'box', tone: 'muted' };
}
