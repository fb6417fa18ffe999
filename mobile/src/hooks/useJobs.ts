import { useContext, useEffect, useMemo } from 'react';

import type { GpuJob } from '../services/jobs/groupJobs';
import type { JobRecord } from '../services/jobs/jobRecord';
import type { JobDetails } from '../services/jobs/jobRepository';
import { listVisibleJobs, type ServerJob } from '../services/jobs/listVisibleJobs';
import { useRuntime } from './useRuntime';
import { useSessionServices } from './useSession';
import { useProfileStore, useSessionStore } from './useStores';
import { useVisibleState, VisibilityContext } from './useVisibleState';

const TREND_INTERVAL_MS = 60_000;

/** The jobs of every server that may be shown, running ones first. */
export function useJobs(): ServerJob[] {
  const histories = useVisibleState(useRuntime().jobs.store);
  const profiles = useProfileStore();
  const connectedIds = useSessionStore(({ connectedProfileIds }) => connectedProfileIds);
  return useMemo(
    () => listVisibleJobs(profiles, histories, connectedIds),
    [profiles, histories, connectedIds],
  );
}

export function useJobDetails(profileId: string, jobId: string): JobDetails {
  return useVisibleState(useRuntime().jobs.details)[profileId]?.[jobId] ?? {};
}

/** Keeps the output and the loss trend of a running job fresh while the screen is in front. */
export function useFrequentJobReads(profileId: string, { id, isOwn, state }: JobRecord): void {
  const jobs = useSessionServices(profileId)?.jobs;
  const isNeeded = useContext(VisibilityContext) && isOwn && state === 'running';
  useEffect(() => {
    if (!jobs || !isNeeded) return;
    const releases = [
      jobs.retainFrequentReads(),
      jobs.getCurvePoller(id).retain(TREND_INTERVAL_MS),
    ];
    return () => releases.forEach((release) => release());
  }, [jobs, isNeeded, id]);
}

/** Returns a function that asks, then signals the job's launcher. */
export function useKillJob(profileId: string, jobId: string): (gpuJob: GpuJob) => void {
  const { jobs, monitorActions } = useRuntime();
  const telemetry = useSessionServices(profileId)?.telemetry;
  return ({ launcher }) => {
    if (telemetry)
      void monitorActions.killProcess(telemetry, launcher, () => jobs.recordKill(profileId, jobId));
  };
}
