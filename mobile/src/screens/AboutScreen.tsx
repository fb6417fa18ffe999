import { Image, StyleSheet } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { ListRow } from '../components/ui/ListRow';
import { ListSection } from '../components/ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';
import { Column } from '../components/ui/Stack';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useOpenDesktopPage } from '../hooks/useOpenDesktopPage';
import { useRuntime } from '../hooks/useRuntime';
import { radius, space } from '../theme/tokens';

export function AboutScreen() {
  const navigation = useAppNavigation();
  const openDesktopPage = useOpenDesktopPage();
  const { version } = useRuntime().adapters.buildSettings;
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <Column gap="xs" style={styles.identity}>
          <Image source={require('../../assets/icon.png')} aria-hidden style={styles.icon} />
          <AppText variant="title">Tensorside</AppText>
          <AppText tone="muted">Your GPU servers, in your pocket</AppText>
          <AppText variant="caption" tone="muted" isMonospace>
            Version {version}
          </AppText>
        </Column>
        <ListSection title="Privacy">
          <ListRow icon="eye-off" title="No account, analytics, ads or tracking" />
          <ListRow
            icon="server"
            title="Only your servers are contacted"
            subtitle="And your sync server, if you turn sync on. A web page that you open loads from its own origin."
          />
          <ListRow
            icon="key"
            title="Secrets stay on this device"
            subtitle="Passwords and keys never sync. A private key leaves only when you export it."
          />
        </ListSection>
        <ListSection>
          <ListRow icon="monitor" title="Tensorside on a big screen" onPress={openDesktopPage} />
          <ListRow
            icon="file-text"
            title="Diagnostic log"
            subtitle="Errors and connection steps"
            onPress={() => navigation.navigate('DiagnosticLog')}
          />
          <ListRow
            icon="book-open"
            title="Open-source licences"
            onPress={() => navigation.navigate('Licences')}
          />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  icon: { width: 88, height: 88, marginBottom: space.sm, borderRadius: radius.sheet },
});
