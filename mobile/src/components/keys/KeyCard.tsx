import { View } from 'react-native';

import { useIsKeyMissing } from '../../hooks/useCredentialStatus';
import { useProfileStore } from '../../hooks/useStores';
import { formatCount } from '../../services/formatValues';
import { formatKeyType } from '../../services/keys/describeKey';
import { findProfilesWithKey } from '../../services/keys/keyUsage';
import { applyOpacity, radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { SshKey } from '../../types/sshKey';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { CertificateChip } from './CertificateChip';

export function KeyCard({ sshKey, onPress }: { sshKey: SshKey; onPress(): void }) {
  const styles = useStyles();
  const isMissing = useIsKeyMissing(sshKey.id);
  const serverNames = findProfilesWithKey(useProfileStore(), sshKey.id).map(({ name }) => name);
  const usage =
    serverNames.length > 2 ? formatCount(serverNames.length, 'server') : serverNames.join(', ');

  return (
    <Touchable label={`${sshKey.name}, ${formatKeyType(sshKey)}`} onPress={() => onPress()}>
      <Card>
        <Row gap="md">
          <View style={styles.iconFrame}>
            <Icon name="key" size={18} tone="primary" />
          </View>
          <Column isFlexible>
            <AppText variant="heading" numberOfLines={1}>
              {sshKey.name}
            </AppText>
            <AppText variant="caption" tone="muted" isMonospace numberOfLines={1}>
              {sshKey.fingerprint}
            </AppText>
          </Column>
          <Icon name="chevron-right" size={18} tone="muted" />
        </Row>
        <Row isWrapping>
          <Chip label={formatKeyType(sshKey)} />
          {sshKey.isEncrypted && <Chip icon="lock" label="Passphrase" />}
          {sshKey.certificate && <CertificateChip certificate={sshKey.certificate} />}
          <Chip icon="server" label={usage || 'Not in use'} />
          {isMissing && <Chip icon="alert-triangle" tone="warning" label="Not on this device" />}
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconFrame: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.primary, 0.14),
  },
}));
