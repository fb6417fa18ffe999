import { z } from 'zod';

import { syncMetadataSchema, type SyncedItem } from '../../types/syncMetadata';
import { getNextUpdatedAt } from '../storage/records';
import {
  hasLaterField,
  isSameValue,
  mergeFields,
  mergeVersion1Fields,
  type SharedFields,
} from './mergeFields';
import type { SyncPolicy } from './syncPolicies';

/** Increase it with each new synced field. Fields are only added, so every release reads the rest. */
export const PAYLOAD_SCHEMA_VERSION = 2;

const payloadSchema = z.looseObject({
  schemaVersion: z.number().default(1),
  fieldTimes: syncMetadataSchema.shape.fieldTimes.optional(),
});

/** A readable record from the server. */
export interface RemoteItem {
  id: string;
  updatedAt: number;
  fields: SharedFields;
  isVersion1: boolean;
}

function filterFields(
  object: object,
  isIncluded: (name: string) => boolean,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(object).filter(([name, value]) => value !== undefined && isIncluded(name)),
  );
}

function mapNames(names: string[], time: number): Record<string, number> {
  return Object.fromEntries(names.map((name) => [name, time]));
}

function getSharedFields<Item extends SyncedItem>(
  policy: SyncPolicy<Item>,
  item: Item,
): SharedFields {
  const syncedNames: string[] = policy.fieldGroups.flat();
  const values = {
    ...filterFields(item, (name) => syncedNames.includes(name)),
    ...item.syncMetadata?.unappliedValues,
  };
  return {
    values,
    times: item.syncMetadata?.fieldTimes ?? mapNames(Object.keys(values), item.updatedAt),
  };
}

/** The only way to edit a synced item: it dates the fields that `changes` really changes. */
export function applyEdit<Item extends SyncedItem>(
  policy: SyncPolicy<Item>,
  item: Item,
  changes: NoInfer<Partial<Item>>,
): Item {
  const updatedAt = getNextUpdatedAt(item.updatedAt);
  const editedItem = { ...item, ...changes, updatedAt };
  const changedNames: string[] = policy.fieldGroups
    .filter((names) => names.some((name) => !isSameValue(item[name], editedItem[name])))
    .flat();
  return {
    ...editedItem,
    syncMetadata: {
      fieldTimes: { ...getSharedFields(policy, item).times, ...mapNames(changedNames, updatedAt) },
      unappliedValues: filterFields(
        item.syncMetadata?.unappliedValues ?? {},
        (name) => !changedNames.includes(name),
      ),
    },
  };
}

/** The fields are at the top level, where version 1 reads them. */
export function createPayload<Item extends SyncedItem>(
  policy: SyncPolicy<Item>,
  item: Item,
): object {
  const { values, times } = getSharedFields(policy, item);
  const { id, updatedAt } = item;
  return {
    ...values,
    ...policy.deviceDefaults,
    id,
    updatedAt,
    schemaVersion: PAYLOAD_SCHEMA_VERSION,
    fieldTimes: times,
  };
}

/** Null for a payload that this release cannot read. */
export function parsePayload<Item extends SyncedItem>(
  policy: SyncPolicy<Item>,
  { id, updatedAt }: SyncedItem,
  content: unknown,
): RemoteItem | null {
  const payload = payloadSchema.safeParse(content).data;
  if (!payload) return null;
  const { schemaVersion, fieldTimes, ...fields } = payload;
  const syncedNames: string[] = policy.fieldGroups.flat();
  const values = filterFields(
    fields,
    (name) => syncedNames.includes(name) || !(name in policy.schema.shape),
  );
  if (!policy.schema.safeParse({ ...values, ...policy.deviceDefaults, id, updatedAt }).success)
    return null;
  const times = fieldTimes ?? mapNames(Object.keys(values), updatedAt);
  return { id, updatedAt, fields: { values, times }, isVersion1: schemaVersion === 1 };
}

/** The item that `fields` make on this device, where `local` is what it has had so far. */
export function createItem<Item extends SyncedItem>(
  policy: SyncPolicy<Item>,
  { id, updatedAt, fields }: Omit<RemoteItem, 'isVersion1'>,
  local: Item | undefined,
): Item {
  const syncedNames: string[] = policy.fieldGroups.flat();
  const item = policy.schema.parse({
    ...filterFields(local ?? policy.deviceDefaults ?? {}, (name) => !syncedNames.includes(name)),
    ...filterFields(fields.values, (name) => syncedNames.includes(name)),
    id,
    updatedAt,
  });
  const unappliedValues = filterFields(fields.values, (name) => !(name in policy.schema.shape));
  for (const name of (local && policy.listRetainedFields?.(local, item)) ?? []) {
    if (!local || isSameValue(local[name], item[name])) continue;
    unappliedValues[name] = item[name];
    item[name] = local[name];
  }
  return { ...item, syncMetadata: { fieldTimes: fields.times, unappliedValues } };
}

/**
 * The result is later than `remote`, and so is pushed, only if it has a change that `remote` lacks.
 * `syncedTime` is the `updatedAt` of the record that was on the server before `remote`.
 */
export function mergeItem<Item extends SyncedItem>(
  policy: SyncPolicy<Item>,
  local: Item,
  remote: RemoteItem,
  syncedTime = Infinity,
): Item {
  const { fieldGroups } = policy;
  const localFields = getSharedFields(policy, local);
  const fields = remote.isVersion1
    ? mergeVersion1Fields(
        fieldGroups,
        localFields,
        remote.fields,
        local.syncMetadata ? syncedTime : Infinity,
      )
    : mergeFields(fieldGroups, localFields, remote.fields);
  const updatedAt = hasLaterField(fieldGroups, fields, remote.fields)
    ? Math.max(local.updatedAt, remote.updatedAt + 1)
    : remote.updatedAt;
  return createItem(policy, { id: local.id, updatedAt, fields }, local);
}

/** `replacement`, with what stays on this device taken from `local`. */
export function replaceItem<Item extends SyncedItem>(
  policy: SyncPolicy<Item>,
  local: Item,
  replacement: Item,
): Item {
  const { id, updatedAt } = replacement;
  return createItem(policy, { id, updatedAt, fields: getSharedFields(policy, replacement) }, local);
}
