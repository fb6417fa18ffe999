import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { FilePanel } from '../../services/files/FilePanel';
import { formatCount } from '../../services/formatValues';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

/** The progress of a long delete. Its total is unknown until it ends. */
export function DeletionCard({ panel }: { panel: FilePanel }) {
  const deletedCount = useStore(panel.store, (state) => state.deletedCount);
  if (deletedCount === null) return null;
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="trash-2" size={18} tone="error" />
        <Column isFlexible>
          <AppText variant="caption" isBold>
            Deleting from {panel.side === 'remote' ? 'the server' : 'this device'}…
          </AppText>
          <AppText variant="micro" tone="muted" isMonospace>
            {formatCount(deletedCount, 'item')} deleted
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.sm, marginVertical: space.xs, padding: space.md },
});
