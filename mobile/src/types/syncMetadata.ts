import { z } from 'zod';

/** Absent from an item until its first edit or merge: each field then dates from `updatedAt`. */
export const syncMetadataSchema = z.object({
  /** When each synced field was last changed, on any device. */
  fieldTimes: z.record(z.string(), z.number().int().nonnegative()),
  /** Synced values that this device passes on but does not use, such as fields it does not know. */
  unappliedValues: z.record(z.string(), z.unknown()),
});

export interface SyncedItem {
  id: string;
  updatedAt: number;
  syncMetadata?: z.infer<typeof syncMetadataSchema>;
}
