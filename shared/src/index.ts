import { z } from 'zod';

export const SYNC_PATH = '/v1/records';

export const SYNC_LIMITS = {
  maxBodyBytes: 1024 * 1024,
  /** Per push, and per page of a pull. */
  maxBatchSize: 200,
  /** The payloads of one push or page. At 256 kbit/s they take about 3 s of the app's 8 s timeout. */
  maxPageLength: 80 * 1024,
  maxPayloadLength: 64 * 1024,
} as const;

export const syncKindSchema = z.enum(['profile', 'snippet', 'trustedHost']);

export const syncRecordSchema = z.object({
  id: z.uuid(),
  kind: syncKindSchema,
  /** Milliseconds since the Unix epoch. The record with the greater value wins. */
  updatedAt: z.number().int().nonnegative(),
  isDeleted: z.boolean(),
  /** Base64 of the nonce and the ciphertext. The other fields are its associated data. */
  payload: z.base64().max(SYNC_LIMITS.maxPayloadLength),
});

export const pushRequestSchema = z.object({
  records: z.array(syncRecordSchema).max(SYNC_LIMITS.maxBatchSize),
});

export const pullQuerySchema = z.object({ since: z.coerce.number().int().nonnegative() });

/** A later release can add a kind. */
const pulledRecordSchema = syncRecordSchema.extend({ kind: z.string() });

export const pullResponseSchema = z.object({
  records: z.array(pulledRecordSchema).max(SYNC_LIMITS.maxBatchSize),
  /** The `since` of the next pull. */
  cursor: z.number().int().nonnegative(),
  hasMore: z.boolean(),
});

export type SyncKind = z.infer<typeof syncKindSchema>;
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type PulledRecord = z.infer<typeof pulledRecordSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
