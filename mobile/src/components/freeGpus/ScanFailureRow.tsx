import { StyleSheet } from 'react-native';

import { useOpenServer } from '../../hooks/useAppNavigation';
import type { ScanFailure } from '../../services/freeGpus/describeScanError';
import type { ServerProfile } from '../../types/profile';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** A server that "Check all" could not read. Pressing it connects, with any prompts. */
export function ScanFailureRow({
  profile,
  failure,
}: {
  profile: ServerProfile;
  failure: ScanFailure;
}) {
  const openServer = useOpenServer();
  return (
    <Card style={styles.card}>
      <ListRow
        icon={failure.isSkipped ? 'lock' : 'alert-triangle'}
        title={profile.name}
        subtitle={failure.text}
        onPress={() => openServer(profile.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
