import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useOpenDesktopPage } from '../../hooks/useOpenDesktopPage';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSettingsStore } from '../../hooks/useStores';
import { isDesktopCardShown } from '../../services/isDesktopCardShown';
import { space } from '../../theme/tokens';
import type { AppSettings } from '../../types/settings';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';

const HOUR_MS = 3_600_000;

export function DesktopCard() {
  const { settings, notices } = useRuntime();
  const openDesktopPage = useOpenDesktopPage();
  const isShown = isDesktopCardShown(useAppSettingsStore(), useNow(HOUR_MS));
  const hideCard = (desktopCard: AppSettings['desktopCard']) =>
    settings
      .updateSettings({ desktopCard, desktopCardHiddenAt: Date.now() })
      .catch(notices.showError);

  if (!isShown) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="monitor"
        title="Tensorside on a big screen"
        subtitle="Terminal, files and GPUs side by side, with your keyboard."
        onPress={openDesktopPage}
      />
      <Row isWrapping style={styles.actions}>
        <Button label="Hide for now" variant="plain" onPress={() => hideCard('hidden')} />
        <Button label="Don’t show again" variant="plain" onPress={() => hideCard('never')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginTop: space.xxl,
    padding: 0,
    paddingTop: space.xs,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
  actions: { gap: 0, justifyContent: 'flex-end', paddingHorizontal: space.xs },
});
