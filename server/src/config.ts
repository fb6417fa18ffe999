import { z } from 'zod';

const countSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: z.string({ error: 'Set it to the address of a PostgreSQL database' }).min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  /** Addresses or CIDR ranges, separated by commas, whose X-Forwarded-For is believed. */
  TRUSTED_PROXIES: z.string().optional(),
  MAX_RECORDS_PER_CODE: countSchema.default(10_000),
  MAX_REQUESTS_PER_CODE: countSchema.default(300),
  MAX_REQUESTS_PER_ADDRESS: countSchema.default(1200),
});

export type ServerConfig = z.infer<typeof environmentSchema>;

export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}
