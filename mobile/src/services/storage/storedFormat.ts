import { z } from 'zod';

import { CodedError } from '../../types/errors';

/** Converts a stored value to the next version. It validates the old shape itself. */
export type Migration = (value: unknown) => unknown;

export interface StoredFormat<Value> {
  /** The shape of the latest version. */
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts version 1 to version 2. Append only: released versions need each. */
  migrations?: Migration[];
}

export const envelopeSchema = z.object({ version: z.number().int().min(1), value: z.unknown() });
export type Envelope = z.infer<typeof envelopeSchema>;

export function getLatestVersion({ migrations = [] }: StoredFormat<unknown>): number {
  return migrations.length + 1;
}

export function parseEnvelope(text: string): Envelope {
  return envelopeSchema.parse(JSON.parse(text));
}

/** Migrates and validates a stored value. Throws for a version that a later release wrote. */
export function decodeValue<Value>(format: StoredFormat<Value>, envelope: Envelope): Value {
  const latestVersion = getLatestVersion(format);
  if (envelope.version > latestVersion) {
    throw new CodedError(
      'recordUnreadable',
      `Version is unknown: version=${envelope.version} latestVersion=${latestVersion}`,
    );
  }
  const pendingMigrations = format.migrations?.slice(envelope.version - 1) ?? [];
  return format.schema.parse(
    pendingMigrations.reduce((value, migrate) => migrate(value), envelope.value),
  );
}

/** Throws for an invalid value, which would be unreadable at the next launch. */
export function encodeValue<Value>(format: StoredFormat<Value>, value: Value): string {
  format.schema.parse(value);
  return JSON.stringify({ version: getLatestVersion(format), value });
}

/** Names why a row is unreadable. The message of any error but our own can quote stored text. */
export function createUnreadableError(key: string, cause: unknown): CodedError {
  return new CodedError(
    'recordUnreadable',
    `Record is unreadable: key=${key} cause=${describeReadFailure(cause)}`,
  );
}

function describeReadFailure(cause: unknown): string {
  if (cause instanceof SyntaxError) return 'invalid JSON';
  if (cause instanceof z.ZodError) {
    const [issue] = cause.issues;
    return `${issue?.code} at /${issue?.path.join('/')}`;
  }
  if (cause instanceof CodedError) return cause.message;
  return cause instanceof Error ? cause.name : 'unknown';
}
