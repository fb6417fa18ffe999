import type { ServerProfile } from '../../types/profile';
import { isConnectionProtected } from '../keys/keyUsage';
import { JOB_HISTORY_MS, type JobHistory, type JobRecord } from './jobRecord';
import { compareJobs } from './jobStatus';

export interface ServerJob {
  job: JobRecord;
  profile: ServerProfile;
  isConnected: boolean;
}

/** A server behind a protected jump host is protected too. */
function isProtected(profile: ServerProfile, profiles: ServerProfile[]): boolean {
  const hops = new Set([profile]);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const { jumpHostId } of hops) {
    const jumpHost = profiles.find(({ id }) => id === jumpHostId);
    if (jumpHost) hops.add(jumpHost);
  }
  return [...hops].some((hop) => isConnectionProtected(hop, profiles));
}

/** Leaves out the jobs of a protected server that is not connected. Running jobs come first. */
export function listVisibleJobs(
  profiles: ServerProfile[],
  histories: Partial<Record<string, JobHistory>>,
  connectedProfileIds: string[],
): ServerJob[] {
  const oldestTime = Date.now() - JOB_HISTORY_MS;
  return profiles
    .flatMap((profile) => {
      const jobs = histories[profile.id]?.jobs ?? [];
      const isConnected = connectedProfileIds.includes(profile.id);
      if (jobs.length === 0 || (!isConnected && isProtected(profile, profiles))) return [];
      return jobs
        .filter(({ endedAt, seenAt }) => (endedAt ?? seenAt) > oldestTime)
        .map((job) => ({ job, profile, isConnected }));
    })
    .sort((first, second) => compareJobs(first.job, second.job));
}
