import { z } from 'zod';

import { portSchema } from '../../types/profile';
import { CONTAINER_ENGINES } from './containers/parseContainers';

export const DATABASE_KINDS = ['postgres', 'mysql'] as const;
export type DatabaseKind = (typeof DATABASE_KINDS)[number];

/** An empty or null field leaves the choice to the client. */
const databaseSettingsSchema = z.object({
  user: z.string(),
  port: portSchema.nullable(),
  database: z.string(),
  /** By name, which survives a recreation of the container. */
  container: z.object({ engine: z.enum(CONTAINER_ENGINES), name: z.string() }).nullable(),
});

export const monitorSettingsSchema = z.object({
  /** Ports that the user added. Their API keys are in the keychain. */
  llmPorts: z.array(portSchema),
  postgres: databaseSettingsSchema,
  mysql: databaseSettingsSchema,
});

export type DatabaseSettings = z.infer<typeof databaseSettingsSchema>;
export type MonitorSettings = z.infer<typeof monitorSettingsSchema>;

const DEFAULT_DATABASE_SETTINGS = { user: '', port: null, database: '', container: null };

export const DEFAULT_MONITOR_SETTINGS: MonitorSettings = {
  llmPorts: [],
  postgres: DEFAULT_DATABASE_SETTINGS,
  mysql: DEFAULT_DATABASE_SETTINGS,
};

const PORT_MESSAGE = 'Enter a port from 1 to 65535';
const isPortText = (text: string) =>
  /^\d+$/.test(text) && portSchema.safeParse(Number(text)).success;
const nameFieldSchema = z.string().trim().max(128, 'Use at most 128 characters');

export const llmEndpointFormSchema = z.object({
  port: z.string().trim().refine(isPortText, PORT_MESSAGE).transform(Number),
  apiKey: z
    .string()
    .trim()
    .max(1500, 'Use at most 1,500 characters')
    .regex(/^[!-~]*$/, 'A key has no spaces, line breaks or accented letters'),
});

export const databaseFormSchema = z.object({
  user: nameFieldSchema,
  database: nameFieldSchema,
  port: z
    .string()
    .trim()
    .refine((text) => text === '' || isPortText(text), PORT_MESSAGE)
    .transform((text) => (text === '' ? null : Number(text))),
});
