import type { PlatformAdapters } from '../types/adapters';
import { createCoreStores } from './coreStores';
import { createFileStores } from './fileStores';
import { createMonitorStores } from './monitorStores';
import { createSecurityStores } from './securityStores';
import { createSessionStore } from './sessionStore';
import { createSyncStore } from './syncStore';
import { createSystemStores } from './systemStores';
import { createTerminalStores } from './terminalStores';
import { createWebStores } from './webStores';

/** Every store of the app. It lives outside React, and all windows share it. */
export type AppRuntime = ReturnType<typeof createAppRuntime>;

function createAppRuntime(adapters: PlatformAdapters) {
  const core = createCoreStores(adapters);
  const security = createSecurityStores(core);
  const sessions = createSessionStore(
    {
      transport: adapters.sshTransport,
      prompter: core.prompts,
      passwords: core.passwords,
      trustedHosts: core.trustedHosts,
      keyProvider: security.keyProvider,
      getProfiles: () => core.profiles.record.getValue(),
    },
    core.profiles,
    core.device,
  );
  const context = { ...core, sessions };
  const terminal = createTerminalStores(context);
  const monitor = createMonitorStores(context);
  const files = createFileStores(context);
  const features = { ...context, ...security, ...terminal, ...monitor, ...files };
  const sync = createSyncStore(features);
  const web = createWebStores(features);
  const system = createSystemStores(features);

  core.secrets.deleteSecretsOfPreviousInstallation(adapters.storage).catch(core.notices.showError);
  const loaded = core.records.loadRecords();
  return { ...features, ...web, ...system, sync, loaded };
}

const runtimes = new WeakMap<PlatformAdapters, AppRuntime>();

/** Returns the one runtime of `adapters`, and starts it on the first call. */
export function getAppRuntime(adapters: PlatformAdapters): AppRuntime {
  const runtime = runtimes.get(adapters) ?? createAppRuntime(adapters);
  runtimes.set(adapters, runtime);
  return runtime;
}
