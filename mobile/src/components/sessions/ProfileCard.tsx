import { memo } from 'react';
import { View } from 'react-native';

import { useSessionState } from '../../hooks/useSession';
import { useSessionProfile } from '../../hooks/useSessionProfile';
import { formatLogin } from '../../services/profiles/formatAddress';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { ServerProfile } from '../../types/profile';
import { CredentialChips } from '../keys/CredentialChips';
import { ProfileGpuCells } from '../freeGpus/ProfileGpuCells';
import { ProfileMonitorChips } from '../monitor/ProfileMonitorChips';
import { OpenPanesChip } from '../terminal/OpenPanesChip';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { LastSeenLabel } from './LastSeenLabel';
import { ProfileAvatar } from './ProfileAvatar';
import { RouteChip } from './RouteChip';
import { STATUS_APPEARANCE, StatusPill } from './StatusPill';

interface ProfileCardProps {
  profile: ServerProfile;
  isSelected?: boolean;
  onOpen(profileId: string): void;
  onShowMenu(profileId: string): void;
}

export const ProfileCard = memo(function ProfileCard({
  profile,
  isSelected,
  onOpen,
  onShowMenu,
}: ProfileCardProps) {
  const styles = useStyles();
  const login = formatLogin(useSessionProfile(profile));
  const status = useSessionState(profile.id, (state) => state.status);

  return (
    <View
      style={[
        styles.card,
        isSelected && styles.selected,
        status === 'connected' && styles.connected,
      ]}
    >
      <Touchable
        label={`${profile.name}, ${STATUS_APPEARANCE[status].label}`}
        accessibilityHint={`Opens ${login}`}
        onPress={() => onOpen(profile.id)}
        onLongPress={() => onShowMenu(profile.id)}
        style={styles.content}
      >
        <Row gap="md" style={styles.heading}>
          <ProfileAvatar name={profile.name} />
          <Column isFlexible>
            {/* The names of a cluster's nodes differ at their end. */}
            <AppText variant="heading" numberOfLines={3} ellipsizeMode="middle">
              {profile.name}
            </AppText>
            <AppText variant="caption" tone="muted" isMonospace numberOfLines={1}>
              {login}
            </AppText>
          </Column>
          {status === 'idle' ? (
            <LastSeenLabel profileId={profile.id} />
          ) : (
            <StatusPill profileId={profile.id} />
          )}
        </Row>
        <ProfileGpuCells profileId={profile.id} />
        <Row isWrapping style={styles.chips}>
          <ProfileMonitorChips profileId={profile.id} />
          <OpenPanesChip profileId={profile.id} />
          {profile.jumpHostId !== null && <RouteChip profile={profile} />}
          <CredentialChips profile={profile} />
        </Row>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="more-vertical"
          label={`Actions for ${profile.name}`}
          tone="muted"
          onPress={() => onShowMenu(profile.id)}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  connected: { borderLeftColor: colors.success },
  content: { gap: space.sm, padding: space.md + 2, paddingBottom: space.sm + 2 },
  heading: { paddingRight: space.xl },
  chips: { gap: 6 },
  menuButton: { position: 'absolute', right: 0, top: space.md },
}));
