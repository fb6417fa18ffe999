import { AppearanceSettings } from '../components/settings/AppearanceSettings';
import {
  GeneralSettings,
  KeepAwakeSettings,
  TypingSettings,
} from '../components/settings/GeneralSettings';
import { LargeScreenSettings } from '../components/settings/LargeScreenSettings';
import { SecuritySettings } from '../components/settings/SecuritySettings';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';

export function AppSettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <AppearanceSettings />
        <TypingSettings />
        <KeepAwakeSettings />
        <SecuritySettings />
        <LargeScreenSettings />
        <GeneralSettings />
      </ScreenScrollView>
    </Screen>
  );
}
