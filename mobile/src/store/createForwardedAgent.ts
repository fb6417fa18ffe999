import { getGrantedKeyIds } from '../services/agent/agentGrant';
import { ForwardedAgent, type AgentDecision } from '../services/agent/ForwardedAgent';
import { serveAgentStream } from '../services/agent/serveAgentStream';
import { isKeyProtected } from '../services/keys/keyUsage';
import type { PlatformAdapters } from '../types/adapters';
import { getErrorCode } from '../types/errors';
import type { ServerProfile } from '../types/profile';
import type { ByteStream } from '../types/stream';
import type { AppLockStore } from './appLockStore';
import type { DeviceStore } from './deviceStore';
import type { KeyStore } from './keyStore';
import type { NoticeStore } from './noticeStore';
import type { ProfileStore } from './profileStore';
import type { PromptStore } from './promptStore';

export interface ForwardedAgentDependencies {
  adapters: PlatformAdapters;
  profiles: ProfileStore;
  keys: KeyStore;
  appLock: AppLockStore;
  device: DeviceStore;
  prompts: PromptStore;
  notices: NoticeStore;
}

const CHOICES: { id: AgentDecision; label: string; isDestructive?: boolean }[] = [
  { id: 'denyConnection', label: 'Deny for this connection', isDestructive: true },
  { id: 'allowConnection', label: 'Allow for this connection' },
  { id: 'allowOnce', label: 'Allow once' },
];

/** The handler of agent streams for one connection over `chain`. Null unless that route has a grant. */
export function createForwardedAgent(
  { adapters, profiles, keys, appLock, device, prompts, notices }: ForwardedAgentDependencies,
  chain: ServerProfile[],
): ((stream: ByteStream) => void) | null {
  const server = chain.at(-1);
  const listGrantedKeys = () =>
    getGrantedKeyIds(profiles.findProfile(server?.id), chain).flatMap(
      (id) => keys.findKey(id) ?? [],
    );
  if (!server || listGrantedKeys().length === 0) return null;

  /** The server learns no cause, so the user is told here. */
  function reportError(error: unknown): never {
    if (getErrorCode(error) !== 'cancelled') notices.showError(error, { feature: 'keys' });
    throw error;
  }

  const agent = new ForwardedAgent({
    codec: adapters.keyCodec,
    listGrantedKeys,
    isUserPresent: () => device.store.getState().isForeground && !appLock.store.getState().isLocked,
    async requestDecision(key, purpose, signal) {
      const request = {
        title: `Let ${server.name} use the key ${key.name}?`,
        message: `A program there asks to use it ${purpose}. Allow it only if you started it.`,
        detail: key.fingerprint,
        choices: CHOICES,
      };
      const choiceId = await prompts.requestChoice(request, signal);
      return CHOICES.find(({ id }) => id === choiceId)?.id ?? 'denyOnce';
    },
    verifyOwner: async (key) =>
      !isKeyProtected(key.id, profiles.store.getState()) ||
      appLock.verifyOwner(`Let ${server.name} use ${key.name}`).catch(reportError),
    loadPrivateKey: (key, signal) =>
      keys.loadPrivateKey(key.id, { signal, requireUser: () => {} }).catch(reportError),
  });
  return (stream) =>
    serveAgentStream(stream, (message, signal) => agent.handleMessage(message, signal));
}
