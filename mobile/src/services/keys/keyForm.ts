import { z } from 'zod';

import type { KeyType } from '../../types/sshKey';

export const KEY_SIZES: Record<KeyType, { sizes: number[]; defaultSize: number }> = {
  ed25519: { sizes: [], defaultSize: 256 },
  rsa: { sizes: [2048, 3072, 4096], defaultSize: 3072 },
  ecdsa: { sizes: [256, 384, 521], defaultSize: 256 },
};

const singleLineSchema = z
  .string()
  .trim()
  .max(80, 'Use at most 80 characters')
  .regex(/^\P{Cc}*$/u, 'Use a single line');

export const keyFormSchema = z
  .object({
    name: singleLineSchema,
    type: z.enum(['ed25519', 'rsa', 'ecdsa']),
    bits: z.number(),
    comment: singleLineSchema,
  })
  .transform((form) => ({ ...form, name: form.name || form.comment || `${form.type} key` }));

export type KeyForm = z.output<typeof keyFormSchema>;
