import { z } from 'zod';

import { syncMetadataSchema } from './syncMetadata';

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();
export const portSchema = z.number().int().min(1).max(65_535);

export const serverProfileSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  host: z.string().min(1),
  port: portSchema,
  username: z.string().min(1),
  authType: z.enum(['password', 'key']),
  keyId: z.uuid().nullable(),
  jumpHostId: z.uuid().nullable(),
  requireBiometric: z.boolean(),
  pinnedServicePorts: z.array(portSchema),
  /** What the first terminal pane runs. */
  startupMode: z.enum(['shell', 'tmux', 'command']),
  startupCommand: z.string(),
  /** Absent until the user chooses, and in what version 1 wrote. Read it with `usesPersistentShells`. */
  persistentShells: z.boolean().optional(),
  /** The keys that the server may use while its route has `routeKey`. It stays on this device. */
  agentGrant: z.object({ keyIds: z.array(z.uuid()), routeKey: z.string() }).optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  syncMetadata: syncMetadataSchema.optional(),
});

export type ServerProfile = z.infer<typeof serverProfileSchema>;
export type ProfileFields = Omit<ServerProfile, 'id' | 'createdAt' | 'updatedAt' | 'syncMetadata'>;

export const DEFAULT_PROFILE_FIELDS: ProfileFields = {
  name: '',
  host: '',
  port: 22,
  username: '',
  authType: 'password',
  keyId: null,
  jumpHostId: null,
  requireBiometric: false,
  pinnedServicePorts: [],
  startupMode: 'shell',
  startupCommand: '',
};

/** Off by default for a protected server: a shell that stays is open to any login of the account. */
export function usesPersistentShells(
  profile: Pick<ProfileFields, 'persistentShells' | 'requireBiometric'>,
): boolean {
  return profile.persistentShells ?? !profile.requireBiometric;
}
