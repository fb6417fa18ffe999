import { StyleSheet } from 'react-native';

import { useOpenServer } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useProfileStore, useSessionStore } from '../../hooks/useStores';
import { findJumpChain } from '../../services/profiles/findJumpChain';
import { formatLogin } from '../../services/profiles/formatAddress';
import { getRouteKey } from '../../services/profiles/getRouteKey';
import { disconnectSession } from '../../store/session/disconnectSession';
import { applyOpacity, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { ServerProfile } from '../../types/profile';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

const formatChain = (chain: ServerProfile[]) => chain.map(formatLogin).join(' → ');

/** Shown while the session is still on an address that another device has changed. */
export function RouteChangeBanner({ profile }: { profile: ServerProfile }) {
  const { colors } = useTheme();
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
    <Row
      role="status"
      style={[styles.banner, { backgroundColor: applyOpacity(colors.warning, 0.12) }]}
    >
      <Icon name="shuffle" size={18} tone="warning" />
      <Column isFlexible>
        <AppText variant="caption" isBold>
          Address changed on another device
        </AppText>
        <AppText variant="micro" numberOfLines={2}>
          This session is still on {formatChain(pinnedChain)}
        </AppText>
      </Column>
      <Button
        label="Switch"
        variant="plain"
        onPress={() => switchRoute(chain).catch(notices.showError)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.md, paddingLeft: space.lg, paddingVertical: space.xs },
});
