import { useOpenServer } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useProfileStore, useSessionStore } from '../../hooks/useStores';
import { findJumpChain } from '../../services/profiles/findJumpChain';
import { formatLogin } from '../../services/profiles/formatAddress';
import { getRouteKey } from '../../services/profiles/getRouteKey';
import { disconnectSession } from '../../store/session/disconnectSession';
import type { ServerProfile } from '../../types/profile';
import { Banner } from '../ui/Banner';

const formatChain = (chain: ServerProfile[]) => chain.map(formatLogin).join(' → ');

/** Shown while the session is still on an address that another device has changed. */
export function RouteChangeBanner({ profile }: { profile: ServerProfile }) {
  const { sessions, prompts, notices } = useRuntime();
  const openServer = useOpenServer();
  const pinnedChain = useSessionStore(({ pinnedChains }) => pinnedChains[profile.id]);
  const chain = findJumpChain(profile, useProfileStore());
  if (!pinnedChain || !chain || getRouteKey(chain) === getRouteKey(pinnedChain)) return null;

  async function switchRoute(nextChain: ServerProfile[]) {
    const isConfirmed = await prompts.requestConfirmation({
      title: `Switch ${profile.name} to its new address?`,
      message: 'This session ends and its forwards stop. A new one connects to:',
      detail: formatChain(nextChain),
      confirmLabel: 'Switch',
      cancelLabel: 'Stay',
    });
    if (isConfirmed && (await disconnectSession({ sessions, prompts }, profile)))
      openServer(profile.id);
  }

  return (
    <Banner
      icon="shuffle"
      title="Address changed on another device"
      message={`This session is still on ${formatChain(pinnedChain)}`}
      action={{ label: 'Switch', onPress: () => switchRoute(chain).catch(notices.showError) }}
    />
  );
}
