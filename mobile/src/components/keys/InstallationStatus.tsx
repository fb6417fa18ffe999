import { ActivityIndicator } from 'react-native';

import type { Installation } from '../../hooks/useKeyInstallation';
import { useSessionState } from '../../hooks/useSession';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';

const STEP_LABELS = {
  signingIn: 'Signing in…',
  installing: 'Adding the public key…',
  verifying: 'Checking that the key signs in…',
};

interface InstallationStatusProps {
  installation: Installation;
  onRetry(): void;
  onDismiss(): void;
}

export function InstallationStatus({ installation, onRetry, onDismiss }: InstallationStatusProps) {
  const { colors } = useTheme();
  const { id, name } = installation.profile;
  const isWaiting = useSessionState(id, (state) => state.isWaitingForChannel);
  if (installation.status === 'failed') {
    return (
      <Callout tone="error" title={`Could not set up ${name}`} message={installation.message}>
        <Row isWrapping>
          <Button label="Try again" variant="secondary" onPress={onRetry} />
          <Button label="Dismiss" variant="plain" onPress={onDismiss} />
        </Row>
      </Callout>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <ActivityIndicator color={colors.primary} />
        <Column isFlexible aria-live="polite">
          <AppText isBold numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {isWaiting && installation.status === 'installing'
              ? 'Waiting for a free session. Closing a terminal pane frees one.'
              : STEP_LABELS[installation.status]}
          </AppText>
        </Column>
        <Button label="Cancel" variant="plain" onPress={onDismiss} />
      </Row>
    </Card>
  );
}
