import { z } from 'zod';

import { timestampSchema } from './profile';
import { syncMetadataSchema } from './syncMetadata';

export const GLOBAL_SCOPE = 'global';

export const snippetSchema = z.object({
  id: z.uuid(),
  title: z.string().min(1),
  command: z.string().min(1),
  /** `GLOBAL_SCOPE`, or the id of the one profile that lists the snippet. */
  scope: z.union([z.literal(GLOBAL_SCOPE), z.uuid()]),
  order: z.number().int(),
  /** Sorts snippets with the same `order`, which version 1 requires to be an integer. */
  orderSuffix: z.array(z.number().int()).optional(),
  updatedAt: timestampSchema,
  syncMetadata: syncMetadataSchema.optional(),
});

export type Snippet = z.infer<typeof snippetSchema>;
export type SnippetFields = Pick<Snippet, 'title' | 'command' | 'scope'>;
