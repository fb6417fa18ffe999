import { z } from 'zod';

import { parseSyncCode } from './syncCode';

// Nothing but a port and a path may follow the host, so `http://localhost@elsewhere` fails.
const SYNC_URL =
  /^(https:\/\/([a-z\d.-]+|\[[\da-f:]+\])|http:\/\/(127\.0\.0\.1|localhost|\[::1\]))(:\d{1,5})?(\/[\w.~/-]*)?$/i;

export const syncUrlSchema = z
  .string()
  .trim()
  .min(1, 'Enter the address of your sync server')
  .transform((text) => (text.includes('://') ? text : `https://${text}`).replace(/\/+$/, ''))
  .refine((url) => SYNC_URL.test(url), 'Use an address that starts with https://');

export const syncFormSchema = z
  .object({ url: syncUrlSchema, mode: z.enum(['create', 'join']), code: z.string() })
  .refine(({ mode, code }) => mode === 'create' || parseSyncCode(code) !== null, {
    path: ['code'],
    error: 'This code is incomplete or mistyped. Copy it again from your other device.',
  });
