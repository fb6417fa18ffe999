import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActiveAlertCount } from '../../hooks/useTelemetry';
import { IconButton } from '../ui/IconButton';

export function AlertBell({ profileId }: { profileId: string }) {
  const navigation = useAppNavigation();
  const alertCount = useActiveAlertCount(profileId);
  return (
    <IconButton
      icon="bell"
      label="Alerts"
      tone={alertCount > 0 ? 'warning' : undefined}
      badgeCount={alertCount}
      onPress={() => navigation.navigate('Alerts', { profileId })}
    />
  );
}
