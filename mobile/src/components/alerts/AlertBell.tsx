import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActiveAlertCount } from '../../hooks/useTelemetry';
import type { Tone } from '../../theme/themes';
import { IconButton } from '../ui/IconButton';

export function AlertBell({ profileId, idleTone }: { profileId: string; idleTone?: Tone }) {
  const navigation = useAppNavigation();
  const alertCount = useActiveAlertCount(profileId);
  return (
    <IconButton
      icon="bell"
      label="Alerts"
      tone={alertCount > 0 ? 'warning' : idleTone}
      badgeCount={alertCount}
      onPress={() => navigation.navigate('Alerts', { profileId })}
    />
  );
}
