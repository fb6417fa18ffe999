import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { applyOpacity, radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

export const SIDEBAR_WIDTH = 216;

const DESTINATIONS = [
  { route: 'Jobs', title: 'Jobs', icon: 'activity' },
  { route: 'FreeGpus', title: 'Free GPUs', icon: 'cpu' },
  { route: 'Keys', title: 'Keys', icon: 'key' },
  { route: 'Snippets', title: 'Snippets', icon: 'zap' },
  { route: 'TrustedHosts', title: 'Trusted hosts', icon: 'shield' },
  { route: 'SshConfigImport', title: 'Import ssh_config', icon: 'download' },
] as const;

/** The app's destinations, beside Sessions on an expanded width. */
export function SessionsSidebar() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      role="navigation"
      alwaysBounceVertical={false}
      style={styles.sidebar}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.sm }]}
    >
      <AppText variant="title" numberOfLines={1} style={styles.appName}>
        Tensorside
      </AppText>
      <View aria-selected style={styles.selected}>
        <ListRow title="Servers" icon="server" tone="primary" />
      </View>
      {DESTINATIONS.map(({ route, ...rowProps }) => (
        <ListRow
          key={route}
          {...rowProps}
          accessory={null}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <View style={styles.spacer} />
      <ListRow
        title="Settings"
        icon="settings"
        accessory={null}
        onPress={() => navigation.navigate('AppSettings')}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: {
    width: SIDEBAR_WIDTH,
    flexGrow: 0,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, paddingHorizontal: space.sm },
  appName: { paddingHorizontal: space.lg, paddingVertical: space.xxl },
  selected: { borderRadius: radius.input, backgroundColor: applyOpacity(colors.primary, 0.12) },
  spacer: { flex: 1 },
}));
