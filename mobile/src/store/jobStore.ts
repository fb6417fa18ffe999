import { createStore } from 'zustand/vanilla';

import {
  isActive,
  isPartOfOtherJob,
  JOB_HISTORY_MS,
  jobHistorySchema,
  type JobHistory,
  type JobRecord,
} from '../services/jobs/jobRecord';
import type { JobDetails, JobRepository } from '../services/jobs/jobRepository';
import { compareJobs, describeJobEnd, hasFailed } from '../services/jobs/jobStatus';
import type { Machine } from '../services/jobs/machineProbe';
import { migrateJobSnapshot } from '../services/jobs/migrateJobSnapshot';
import { describeEndedJob } from '../services/notifications/describeNotification';
import { splitByKey } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { NoticeStore } from './noticeStore';
import type { NotificationStore } from './notificationStore';
import type { ProfileStore } from './profileStore';

// About 200 KB for a server.
const MAX_JOB_COUNT = 200;
const MAX_NOTICE_LINE_COUNT = 3;

export type JobStore = ReturnType<typeof createJobStore>;

interface Dependencies {
  records: RecordRegistry;
  profiles: ProfileStore;
  notices: NoticeStore;
  notifications: NotificationStore;
}

const getLastTime = ({ endedAt, seenAt }: JobRecord) => endedAt ?? seenAt;

/** The jobs of other users are the first to go. */
function pruneJobs(jobs: JobRecord[], maxCount: number): JobRecord[] {
  const recentJobs = jobs.filter((job) => Date.now() - getLastTime(job) < JOB_HISTORY_MS);
  if (recentJobs.length <= maxCount) return recentJobs;
  const getRank = (job: JobRecord) => Number(job.isOwn || isActive(job));
  return recentJobs
    .sort((first, second) => getRank(second) - getRank(first) || compareJobs(first, second))
    .slice(0, maxCount);
}

/** The running jobs of every server, and those that ended in the last 30 days. */
export function createJobStore({ records, profiles, notices, notifications }: Dependencies) {
  const cache = records.defineProfileCache<JobHistory>({
    key: 'lastVisits',
    schema: jobHistorySchema,
    migrations: [migrateJobSnapshot],
    splitSharedRow: splitByKey,
    isRouteBound: true,
    getOldestTime: ({ seenAt, jobs }) => Math.min(seenAt, ...jobs.map(getLastTime)),
    removeOldestEntry: (history) =>
      history.jobs.length > 0
        ? { ...history, jobs: pruneJobs(history.jobs, history.jobs.length - 1) }
        : undefined,
  });
  /** By profile id, then by job id. */
  const details = createStore<Partial<Record<string, Partial<Record<string, JobDetails>>>>>(
    () => ({}),
  );

  function getRepository(profileId: string): JobRepository {
    const listJobs = () => cache.getValue(profileId)?.jobs ?? [];
    const getServerName = () => profiles.findProfile(profileId)?.name ?? '';
    const getDetails = (id: string) => details.getState()[profileId]?.[id];
    let rebootText: string | null = null;

    function saveJobs(jobs: JobRecord[]): void {
      const history = cache.getValue(profileId);
      if (!history || jobs.length === 0) return;
      const jobsById = new Map([...history.jobs, ...jobs].map((job) => [job.id, job]));
      cache.setValue(profileId, { ...history, jobs: [...jobsById.values()] });
    }

    function recordMachine({ hostName, bootId, bootedAt }: Machine): void {
      const history = cache.getValue(profileId);
      const hasRebooted =
        history?.machine.hostName === hostName && history.machine.bootId !== bootId;
      if (hasRebooted) rebootText = `${getServerName()} has restarted.`;
      cache.setValue(profileId, {
        machine: { hostName, bootId },
        seenAt: Date.now(),
        rebootedAt: hasRebooted ? (bootedAt ?? Date.now()) : (history?.rebootedAt ?? null),
        jobs: pruneJobs(listJobs(), MAX_JOB_COUNT),
      });
    }

    function recordEnds(endedJobs: JobRecord[]): void {
      // A scan and a session can both have seen the end.
      const newJobs = endedJobs.filter((job) =>
        listJobs().some((other) => other.id === job.id && isActive(other)),
      );
      saveJobs(newJobs);
      const ownJobs = newJobs.filter((job) => job.isOwn && !isPartOfOtherJob(job));
      for (const job of ownJobs) {
        const text = describeEndedJob(job);
        notifications.postEvent({ kind: 'jobEnd', profileId, subjectId: job.id, text });
      }
      const lines = [
        ...(rebootText === null ? [] : [rebootText]),
        ...ownJobs
          .slice(0, MAX_NOTICE_LINE_COUNT)
          .map((job) => describeJobEnd(job, getServerName())),
      ];
      rebootText = null;
      if (ownJobs.length > MAX_NOTICE_LINE_COUNT)
        lines.push(`and ${ownJobs.length - MAX_NOTICE_LINE_COUNT} more`);
      const hasFailure = ownJobs.some(hasFailed);
      if (lines.length > 0)
        notices.showNotice({ text: lines.join('\n'), tone: hasFailure ? 'error' : 'info' });
      if (newJobs.length > 0) void cache.saveValues();
    }

    return {
      listJobs,
      saveJobs,
      recordMachine,
      recordEnds,
      getDetails,
      updateJob(id, update) {
        const job = listJobs().find((job) => job.id === id);
        if (job) saveJobs([update(job)]);
      },
      updateDetails(id, changes) {
        const entries = listJobs().map((job) => [
          job.id,
          job.id === id ? { ...getDetails(id), ...changes } : getDetails(job.id),
        ]);
        details.setState({ [profileId]: Object.fromEntries(entries) });
      },
    };
  }

  /** The job's end can be recorded before or after this. */
  function recordKill(profileId: string, jobId: string): void {
    getRepository(profileId).updateJob(jobId, (job) => ({
      ...job,
      endCause: 'killedInApp',
      state: job.state === 'ended' ? (job.slurm ? 'cancelled' : 'stopped') : job.state,
    }));
  }

  return { store: cache.store, details, getRepository, recordKill };
}
