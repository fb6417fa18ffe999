import { StyleSheet } from 'react-native';

import { useSystemLabel } from '../../hooks/useSystemLabel';
import { useActiveAlertCount } from '../../hooks/useTelemetry';
import { formatCount } from '../../services/formatValues';
import { space } from '../../theme/tokens';
import type { ServerProfile } from '../../types/profile';
import { StatusPill } from '../sessions/StatusPill';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

export function DisplayHeader({ profile }: { profile: ServerProfile }) {
  const alertCount = useActiveAlertCount(profile.id);
  return (
    <Row gap="md" style={styles.header}>
      <AppText role="heading" variant="display" numberOfLines={1} style={styles.name}>
        {profile.name}
      </AppText>
      <AppText variant="heading" tone="muted" numberOfLines={1} style={styles.system}>
        {useSystemLabel(profile.id)}
      </AppText>
      {alertCount > 0 && (
        <Row>
          <Icon name="alert-triangle" tone="warning" size={24} />
          <AppText variant="title" tone="warning">
            {formatCount(alertCount, 'alert')}
          </AppText>
        </Row>
      )}
      <StatusPill profileId={profile.id} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.md },
  name: { flexShrink: 1 },
  system: { flex: 1 },
});
