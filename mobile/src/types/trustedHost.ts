import { z } from 'zod';

import { portSchema, timestampSchema } from './profile';
import { syncMetadataSchema } from './syncMetadata';

export const trustedHostSchema = z.object({
  id: z.uuid(),
  host: z.string().min(1),
  port: portSchema,
  /** `host:port` of each jump host, nearest to the device first. */
  jumpChain: z.array(z.string()),
  keyType: z.string(),
  fingerprint: z.string(),
  addedAt: timestampSchema,
  updatedAt: timestampSchema,
  syncMetadata: syncMetadataSchema.optional(),
});

export type TrustedHost = z.infer<typeof trustedHostSchema>;
export type HostAddress = Pick<TrustedHost, 'host' | 'port' | 'jumpChain'>;

export function getHostAddressKey({ host, port, jumpChain }: HostAddress): string {
  return [host, port, ...jumpChain].join(' ');
}
