import { StyleSheet } from 'react-native';

import { ProfileList } from '../components/sessions/ProfileList';
import { AppText } from '../components/ui/AppText';
import { FloatingButton } from '../components/ui/FloatingButton';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Column, Row } from '../components/ui/Stack';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useProfiles } from '../hooks/useRecord';
import { MAX_CONTENT_WIDTH, space } from '../theme/tokens';

export function SessionsScreen() {
  const navigation = useAppNavigation();
  const hasProfiles = useProfiles().length > 0;
  return (
    <Screen>
      <Column isFlexible style={styles.content}>
        <Row style={styles.header}>
          <AppText
            role="heading"
            variant="display"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            Sessions
          </AppText>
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
        {hasProfiles && (
          <FloatingButton
            icon="plus"
            label="Add server"
            onPress={() => navigation.navigate('ProfileEditor', {})}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { gap: 0, paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  title: { flex: 1 },
});
