import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Frame } from '../../services/terminal/paneLayout';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { ProfileList } from '../sessions/ProfileList';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

export function SessionsColumn({ profileId, frame }: { profileId: string; frame: Frame }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.column, frame]}>
      <Row style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
          Sessions
        </AppText>
        <IconButton
          icon="plus"
          label="Add server"
          onPress={() => navigation.navigate('ProfileEditor', {})}
        />
        <IconButton icon="key" label="Keys" onPress={() => navigation.navigate('Keys')} />
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('AppSettings')}
        />
      </Row>
      <ProfileList selectedProfileId={profileId} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    position: 'absolute',
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { minHeight: 52, gap: 0, paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1 },
}));
