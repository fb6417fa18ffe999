import { StyleSheet } from 'react-native';

import { useOpenServer } from '../../hooks/useAppNavigation';
import type { ScanProblem } from '../../services/telemetry/freeGpus/describeScanError';
import type { ServerProfile } from '../../types/profile';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** A server that "Check all" could not read. Pressing it connects, with any prompts. */
export function ScanProblemRow({
  profile,
  problem,
}: {
  profile: ServerProfile;
  problem: ScanProblem;
}) {
  const openServer = useOpenServer();
  return (
    <Card style={styles.card}>
      <ListRow
        icon={problem.isSkipped ? 'lock' : 'alert-triangle'}
        title={profile.name}
        subtitle={problem.text}
        onPress={() => openServer(profile.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
