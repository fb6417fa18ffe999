import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { getChangedFields } from '../services/getChangedFields';
import { splitByField } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { upsertById } from '../services/storage/records';
import { portForwardSchema, type ForwardFields, type PortForward } from '../types/portForward';
import type { SessionStore } from './sessionStore';

interface Dependencies {
  records: RecordRegistry;
  sessions: SessionStore;
}

export type ForwardStore = ReturnType<typeof createForwardStore>;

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

  /** Leaves out a forward that the profile already has. */
  function addStoppedForwards(profileId: string, fieldsList: ForwardFields[]): Promise<void> {
    return record.updateValue(profileId, (forwards) => {
      const isSaved = (fields: ForwardFields) =>
        forwards.some(
          (forward) => Object.keys(getChangedFields<ForwardFields>(forward, fields)).length === 0,
        );
      const newForwards = fieldsList
        .filter((fields) => !isSaved(fields))
        .map((fields) => ({ ...fields, id: createUuid(), profileId }));
      return newForwards.length > 0 ? [...forwards, ...newForwards] : forwards;
    });
  }

  async function deleteForward({ id, profileId }: PortForward): Promise<void> {
    await record.updateValue(profileId, (forwards) =>
      forwards.filter((forward) => forward.id !== id),
    );
    sessions.getServices(profileId)?.forwards.stopForward(id);
  }

  return { store: record.store, saveForward, addStoppedForwards, deleteForward };
}
