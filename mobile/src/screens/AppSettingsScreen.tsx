import { AppearanceSettings } from '../components/settings/AppearanceSettings';
import {
  GeneralSettings,
  KeepAwakeSettings,
  TypingSettings,
} from '../components/settings/GeneralSettings';
import { LargeScreenSettings } from '../components/settings/LargeScreenSettings';
import { NotificationSettings } from '../components/settings/NotificationSettings';
import { SecuritySettings } from '../components/settings/SecuritySettings';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';

export function AppSettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <AppearanceSettings />
        <TypingSettings />
        <NotificationSettings />
        <KeepAwakeSettings />
        <SecuritySettings />
        <LargeScreenSettings />
        <GeneralSettings />
      </ScreenScrollView>
    </Screen>
  );
}
