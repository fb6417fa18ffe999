import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProfileList } from '../components/sessions/ProfileList';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Column, Row } from '../components/ui/Stack';
import { SessionsSidebar, SIDEBAR_WIDTH } from '../components/workspace/SessionsSidebar';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useBreakpoint, useWindowWidth } from '../hooks/useBreakpoint';
import { useProfileStore } from '../hooks/useStores';
import { space } from '../theme/tokens';

const MIN_GRID_COLUMN_WIDTH = 300;
// The title shares its row with five buttons.
const MIN_WIDTH_FOR_LARGE_TITLE = 370;

function SessionsTitle() {
  const isNarrow = useWindowWidth() < MIN_WIDTH_FOR_LARGE_TITLE;
  return (
    <AppText
      role="heading"
      variant={isNarrow ? 'heading' : 'display'}
      numberOfLines={1}
      maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
      style={styles.title}
    >
      Sessions
    </AppText>
  );
}

function PhoneSessions({ onAddServer }: { onAddServer?(): void }) {
  const navigation = useAppNavigation();
  return (
    <Column isFlexible>
      <Row style={styles.header}>
        <SessionsTitle />
        {onAddServer && (
          <IconButton icon="plus" tone="primary" label="Add server" onPress={onAddServer} />
        )}
        <IconButton
          icon="download"
          label="Import ssh_config"
          onPress={() => navigation.navigate('SshConfigImport')}
        />
        <IconButton icon="key" label="Keys" onPress={() => navigation.navigate('Keys')} />
        <IconButton icon="zap" label="Snippets" onPress={() => navigation.navigate('Snippets')} />
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('AppSettings')}
        />
      </Row>
      <ProfileList />
    </Column>
  );
}

function TabletSessions({ onAddServer }: { onAddServer?(): void }) {
  const minColumnWidth = MIN_GRID_COLUMN_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const gridWidth = useWindowWidth() - SIDEBAR_WIDTH;
  return (
    <View style={styles.columns}>
      <SessionsSidebar />
      <Column isFlexible>
        <Row style={styles.tabletHeader}>
          <SessionsTitle />
          {onAddServer && <Button icon="plus" label="Add server" onPress={onAddServer} />}
        </Row>
        <ProfileList columnCount={Math.max(1, Math.floor(gridWidth / minColumnWidth))} />
      </Column>
    </View>
  );
}

export function SessionsScreen() {
  const navigation = useAppNavigation();
  const hasProfiles = useProfileStore().length > 0;
  const Layout = useBreakpoint() === 'expanded' ? TabletSessions : PhoneSessions;
  return (
    <Screen>
      {/* The empty state has its own button. */}
      <Layout
        onAddServer={hasProfiles ? () => navigation.navigate('ProfileEditor', {}) : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  columns: { flex: 1, flexDirection: 'row' },
  tabletHeader: { minHeight: 74, paddingHorizontal: space.lg },
  title: { flex: 1 },
});
