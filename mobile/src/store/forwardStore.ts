import { z } from 'zod';

import { splitByField } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { upsertById } from '../services/storage/records';
import { portForwardSchema, type PortForward } from '../types/portForward';
import type { SessionStore } from './sessionStore';

interface Dependencies {
  records: RecordRegistry;
  sessions: SessionStore;
}

/** The saved forwards of every profile. */
export function createForwardStore({ records, sessions }: Dependencies) {
  const record = records.defineProfileRecord<PortForward[]>({
    key: 'portForwards',
    label: 'port forwards',
    schema: z.array(portForwardSchema),
    splitSharedRow: splitByField('profileId'),
    defaultValue: [],
  });

  /** Starts a new forward, and restarts an edited one that was started. */
  async function saveForward(forward: PortForward): Promise<void> {
    const isNew = !record.getValue(forward.profileId).some(({ id }) => id === forward.id);
    await record.updateValue(forward.profileId, (forwards) => upsertById(forwards, forward));
    const startedForwards = sessions.getServices(forward.profileId)?.forwards;
    if (isNew || startedForwards?.store.getState()[forward.id]) {
      startedForwards?.startForward(forward);
    }
  }

  async function deleteForward({ id, profileId }: PortForward): Promise<void> {
    await record.updateValue(profileId, (forwards) =>
      forwards.filter((forward) => forward.id !== id),
    );
    sessions.getServices(profileId)?.forwards.stopForward(id);
  }

  return { store: record.store, saveForward, deleteForward };
}
