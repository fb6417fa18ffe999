import { z } from 'zod';

import { snippetSchema } from '../../types/snippet';

const MAX_TITLE_LENGTH = 80;
const MAX_COMMAND_LENGTH = 10_000;

export const snippetFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Enter a title.')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
  command: z
    .string()
    .max(MAX_COMMAND_LENGTH, 'Use at most 10,000 characters.')
    // A trailing newline would make Insert run the command. Spaces matter to the shell.
    .transform((command) => command.replace(/\r\n?/g, '\n').replace(/^\n+|\n\s*$/g, ''))
    .refine((command) => command.trim() !== '', 'Enter a command.'),
  scope: snippetSchema.shape.scope,
});
