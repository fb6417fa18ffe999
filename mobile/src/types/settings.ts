import { z } from 'zod';

import { MAX_FONT_SIZE, MIN_FONT_SIZE } from './fontSize';

import { timestampSchema } from './profile';

export const appSettingsSchema = z.object({
  theme: z.enum(['slate', 'dracula', 'nord', 'tokyoNight', 'solarizedLight']),
  typeface: z.enum(['jetBrainsMono', 'firaCode', 'ibmPlexMono']),
  fontSize: z.number().int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  keepAwake: z.enum(['connected', 'always', 'never']),
  appLock: z.boolean(),
  appLockDelaySeconds: z.number().int().nonnegative(),
  syncEnabled: z.boolean(),
  desktopCard: z.enum(['shown', 'hidden', 'never']),
  desktopCardHiddenAt: timestampSchema.nullable(),
  externalDisplayMode: z.enum(['terminal', 'dashboard', 'monitor']),
  optionAsMeta: z.boolean(),
  predictiveEcho: z.boolean(),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;
export type ThemeId = AppSettings['theme'];

export const DEFAULT_APP_SETTINGS: AppSettings = {
  theme: 'slate',
  typeface: 'jetBrainsMono',
  fontSize: 12,
  keepAwake: 'connected',
  appLock: false,
  appLockDelaySeconds: 0,
  syncEnabled: false,
  desktopCard: 'shown',
  desktopCardHiddenAt: null,
  externalDisplayMode: 'terminal',
  optionAsMeta: true,
  predictiveEcho: true,
};
