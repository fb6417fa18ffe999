import { z } from 'zod';

import { SERVICE_DEFINITIONS, type ServiceKind } from '../services/discovery/serviceKinds';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { ServiceTarget } from '../types/webBrowser';

type Service = ServiceTarget & { kind: ServiceKind | null };
type Choices = Record<string, boolean>;

/** A recognised service keeps its choice on another port. */
function getServiceKey({ kind, host, port }: Service): string {
  return kind && kind !== 'http' ? kind : `${host ?? ''}:${port}`;
}

export function hasDesktopLayout(choices: Choices | undefined, service: Service): boolean {
  const isDefault = service.kind && SERVICE_DEFINITIONS[service.kind].needsDesktopLayout;
  return choices?.[getServiceKey(service)] ?? Boolean(isDefault);
}

/** The "Desktop layout" switch of each server's services. */
export function createDesktopLayoutStore({ records }: { records: RecordRegistry }) {
  const record = records.defineProfileRecord<Choices>({
    key: 'desktopLayouts',
    label: 'page layouts',
    schema: z.record(z.string(), z.boolean()),
    defaultValue: {},
  });
  return {
    store: record.store,
    setDesktopLayout: (profileId: string, service: Service, isEnabled: boolean) =>
      record.updateValue(profileId, (choices) => ({
        ...choices,
        [getServiceKey(service)]: isEnabled,
      })),
  };
}
