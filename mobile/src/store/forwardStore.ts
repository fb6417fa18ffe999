import { z } from 'zod';

import { createBoundAddressProbe } from '../services/discovery/serverProbes';
import { StartedForwards } from '../services/forwards/StartedForwards';
import { upsertById } from '../services/storage/records';
import { portForwardSchema, type PortForward } from '../types/portForward';
import type { FeatureContext } from './coreStores';
import type { createMonitorStores } from './monitorStores';

/** The saved forwards of every profile, and those that are started in each session. */
export function createForwardStore({
  adapters,
  records,
  profiles,
  sessions,
  notices,
  telemetry,
}: FeatureContext & ReturnType<typeof createMonitorStores>) {
  const record = records.defineRecord<PortForward[]>({
    key: 'portForwards',
    label: 'port forwards',
    version: 1,
    schema: z.array(portForwardSchema),
    defaultValue: [],
  });

  const scope = sessions.createScope((session) => {
    const engine = telemetry.getState()[session.profileId]?.engine;
    return new StartedForwards(session, {
      tcpSockets: adapters.tcpSockets,
      // An account that may only forward cannot run the probe.
      readBoundAddresses: async (port) =>
        (await engine?.runProbe(createBoundAddressProbe(port)).catch(() => [])) ?? [],
    });
  });

  /** Starts a new forward, and restarts an edited one that was started. */
  async function saveForward(forward: PortForward): Promise<void> {
    const isNew = !record.getValue().some(({ id }) => id === forward.id);
    await record.updateValue((forwards) => upsertById(forwards, forward));
    const startedForwards = scope.getState()[forward.profileId];
    if (isNew || startedForwards?.store.getState()[forward.id]) {
      startedForwards?.startForward(forward);
    }
  }

  async function deleteForward({ id, profileId }: PortForward): Promise<void> {
    await record.updateValue((forwards) => forwards.filter((forward) => forward.id !== id));
    scope.getState()[profileId]?.stopForward(id);
  }

  /** True for a port that the app itself has opened on the server. */
  function isRemoteForwardPort(profileId: string, port: number): boolean {
    const tunnels = scope.getState()[profileId]?.store.getState();
    return record
      .getValue()
      .some(({ id, kind, bindPort }) => kind === 'remote' && bindPort === port && tunnels?.[id]);
  }

  profiles.onProfileDeleted((profileId) => {
    record
      .updateValue((forwards) => forwards.filter((forward) => forward.profileId !== profileId))
      .catch(notices.showError);
  });

  return { record, scope, saveForward, deleteForward, isRemoteForwardPort };
}
