import { SyncDetails } from '../components/sync/SyncDetails';
import { SyncSetupForm } from '../components/sync/SyncSetupForm';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';
import { useSetting } from '../hooks/useStores';

export function SyncSettingsScreen() {
  const isEnabled = useSetting('syncEnabled');
  return (
    <Screen>
      <ScreenHeader title="Sync" />
      <ScreenScrollView>{isEnabled ? <SyncDetails /> : <SyncSetupForm />}</ScreenScrollView>
    </Screen>
  );
}
