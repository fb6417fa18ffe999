import { AppearanceSettings } from '../components/settings/AppearanceSettings';
import { SecuritySettings } from '../components/settings/SecuritySettings';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';

export function AppSettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <AppearanceSettings />
        <SecuritySettings />
      </ScreenScrollView>
    </Screen>
  );
}
