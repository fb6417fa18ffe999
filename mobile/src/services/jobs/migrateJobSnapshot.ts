import { z } from 'zod';

import { createJobRecord, type JobHistory } from './jobRecord';

const version1Schema = z.object({
  hostName: z.string(),
  bootId: z.string(),
  seenAt: z.number(),
  jobs: z.array(
    z.object({
      pid: z.number(),
      startTime: z.string(),
      title: z.string(),
      user: z.string(),
      gpuIndexes: z.array(z.number()),
      logPaths: z.array(z.string()),
      paneId: z.string().nullable(),
      seenAt: z.number(),
    }),
  ),
});

/** Version 1 held only the running jobs, with an output only for the user's own. */
export function migrateJobSnapshot(value: unknown): JobHistory {
  const { hostName, bootId, seenAt, jobs } = version1Schema.parse(value);
  return {
    machine: { hostName, bootId },
    seenAt,
    rebootedAt: null,
    jobs: jobs.map(({ pid, startTime, title, user, gpuIndexes, logPaths, paneId, seenAt }) => ({
      ...createJobRecord({
        origin: { kind: 'process', hostName, bootId, pid, startTime },
        name: title,
        title,
        user,
        isOwn: logPaths.length > 0 || paneId !== null,
        seenAt,
      }),
      gpuIndexes,
      sources: [
        ...logPaths.map((path) => ({ kind: 'file' as const, path })),
        // An empty path selects tmux's default socket.
        ...(paneId === null ? [] : [{ kind: 'tmux' as const, socketPath: '', paneId }]),
      ],
    })),
  };
}
