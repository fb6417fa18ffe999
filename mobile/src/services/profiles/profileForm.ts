import { z } from 'zod';

import { serverProfileSchema, type ProfileFields, type ServerProfile } from '../../types/profile';
import { findDependants, findJumpChain } from './findJumpChain';

const HOST_NAME = /^[\p{L}\p{N}_][\p{L}\p{N}_.-]*$/u;
const IPV6_ADDRESS = /^[\da-f]*:[\da-f]*:[\da-f:.]*(%[\w.-]+)?$/i;

/** A port as typed in a text field. */
export const portInputSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,5}$/.test(text) && Number(text) >= 1 && Number(text) <= 65_535,
    'Use a number from 1 to 65535',
  )
  .transform(Number);

export const hostInputSchema = z
  .string()
  .trim()
  .min(1, 'Enter a host name or IP address')
  .max(253, 'Use at most 253 characters')
  .refine(
    (host) => HOST_NAME.test(host) || IPV6_ADDRESS.test(host),
    'This is not a host name or IP address',
  );

export const profileFormSchema = serverProfileSchema
  .omit({ id: true, createdAt: true, updatedAt: true, syncMetadata: true, agentGrant: true })
  .extend({
    name: z.string().trim().max(80, 'Use at most 80 characters'),
    host: hostInputSchema,
    port: portInputSchema,
    username: z
      .string()
      .trim()
      .min(1, 'Enter the username you sign in with')
      .regex(/^\P{Cc}*$/u, 'A username cannot contain line breaks'),
    /** Empty keeps the saved password. */
    password: z.string(),
    isPasswordRemoved: z.boolean(),
    agentKeyIds: z.array(z.string()),
    startupCommand: z.string().trim(),
  })
  .refine((form) => form.startupMode !== 'command' || form.startupCommand !== '', {
    path: ['startupCommand'],
    error: 'Enter the command to run',
  })
  .transform((form) => ({
    ...form,
    name: form.name || form.host,
    // The field of the other sign-in method is hidden, so its value is not saved.
    ...(form.authType === 'key' ? { password: '' } : { keyId: null }),
  }));

export type ProfileFormInput = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;

export function createProfileFormInput(
  fields: ProfileFields,
  agentKeyIds: string[] = [],
): ProfileFormInput {
  return {
    ...fields,
    port: String(fields.port),
    password: '',
    isPasswordRemoved: false,
    agentKeyIds,
  };
}

/** Why the profile with `profileId` cannot use this jump host, in the user's words. */
export function findJumpHostError(
  profileId: string | undefined,
  jumpHostId: string | null,
  profiles: ServerProfile[],
): string | undefined {
  if (jumpHostId === null) return undefined;
  const jumpHost = profiles.find(({ id }) => id === jumpHostId);
  if (!jumpHost) return 'The jump host was deleted. Choose another, or None.';
  if (profileId !== undefined && findDependants(profileId, profiles).includes(jumpHost)) {
    return `${jumpHost.name} connects through this server, so that would be a loop. Choose another jump host.`;
  }
  if (findJumpChain(jumpHost, profiles)) return undefined;
  return `${jumpHost.name} has no working route of its own. Edit its jump host first.`;
}
