import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting, useSyncStore } from '../../hooks/useStores';
import { getSyncAppearance } from '../sync/syncAppearance';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { ListSection, Section } from '../ui/ListSection';
import { SegmentedControl } from '../ui/SegmentedControl';

const KEEP_AWAKE_OPTIONS = [
  { value: 'connected', label: 'While connected' },
  { value: 'always', label: 'Always' },
  { value: 'never', label: 'Never' },
] as const;

export function KeepAwakeSettings() {
  const { settings, notices } = useRuntime();
  return (
    <Section
      title="Keep the screen on"
      footer="When the screen turns off, the app is in the background."
    >
      <SegmentedControl
        label="Keep the screen on"
        options={KEEP_AWAKE_OPTIONS}
        value={useSetting('keepAwake')}
        onChange={(keepAwake) => settings.updateSettings({ keepAwake }).catch(notices.showError)}
      />
    </Section>
  );
}

export function TypingSettings() {
  const { settings, notices } = useRuntime();
  return (
    <ListSection title="Typing">
      <SwitchRow
        icon="zap"
        title="Predictive echo"
        subtitle="On a slow link, shows your keys at once, underlined until the server confirms them."
        value={useSetting('predictiveEcho')}
        onChange={(predictiveEcho) =>
          settings.updateSettings({ predictiveEcho }).catch(notices.showError)
        }
      />
    </ListSection>
  );
}

export function GeneralSettings() {
  const navigation = useAppNavigation();
  const { adapters } = useRuntime();
  const isSyncEnabled = useSetting('syncEnabled');
  const syncTitle = useSyncStore((status) => getSyncAppearance(status).title);
  return (
    <ListSection title="General">
      <ListRow
        icon="cloud"
        title="Sync"
        value={isSyncEnabled ? syncTitle : 'Off'}
        onPress={() => navigation.navigate('SyncSettings')}
      />
      <ListRow
        icon="info"
        title="About"
        value={adapters.buildSettings.version}
        onPress={() => navigation.navigate('About')}
      />
    </ListSection>
  );
}
