import { StyleSheet } from 'react-native';

import { useSessionState } from '../../hooks/useSession';
import { applyOpacity, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

/** Shown while an action of the user waits for one of the connection's session channels. */
export function ChannelWaitBanner({ profileId }: { profileId: string }) {
  const { colors } = useTheme();
  const isWaiting = useSessionState(profileId, (state) => state.isWaitingForChannel);
  if (!isWaiting) return null;

  return (
    <Row
      role="status"
      style={[styles.banner, { backgroundColor: applyOpacity(colors.warning, 0.12) }]}
    >
      <Icon name="clock" size={18} tone="warning" />
      <Column isFlexible>
        <AppText variant="caption" isBold>
          Waiting for a free session
        </AppText>
        <AppText variant="micro">This server allows no more at once. Close a pane.</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
