import { Platform } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useStores';
import { useWindowStateStore } from '../../hooks/useWindowState';
import type { AppSettings } from '../../types/settings';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { ListSection, Section } from '../ui/ListSection';
import { SegmentedControl } from '../ui/SegmentedControl';

const DISPLAY_MODES = [
  { value: 'terminal', label: 'Terminal' },
  { value: 'dashboard', label: 'Dashboard' },
  { value: 'monitor', label: 'Monitor' },
] as const;

const DISPLAY_MODE_DESCRIPTIONS = {
  terminal: 'A connected display shows the terminal, and this device becomes its keyboard.',
  dashboard: 'A connected display shows large figures that you can read from across a room.',
  monitor: 'A connected display shows the system and GPU readings with their charts.',
};

export function LargeScreenSettings() {
  const { settings, notices } = useRuntime();
  const windowStore = useWindowStateStore();
  const displayMode = useSetting('externalDisplayMode');
  const isOptionMeta = useSetting('optionAsMeta');
  const saveSettings = (changes: Partial<AppSettings>) =>
    void settings.updateSettings(changes).catch(notices.showError);

  return (
    <>
      <Section title="External display" footer={DISPLAY_MODE_DESCRIPTIONS[displayMode]}>
        <SegmentedControl
          label="External display"
          options={DISPLAY_MODES}
          value={displayMode}
          onChange={(externalDisplayMode) => saveSettings({ externalDisplayMode })}
        />
      </Section>
      <ListSection title="Hardware keyboard">
        {Platform.OS !== 'android' && (
          <SwitchRow
            icon="command"
            title="Option as Meta"
            subtitle="Turn off if you type characters such as | or @ with Option."
            value={isOptionMeta}
            onChange={(optionAsMeta) => saveSettings({ optionAsMeta })}
          />
        )}
        <ListRow
          icon="help-circle"
          title="Keyboard shortcuts"
          onPress={() => windowStore.setState({ sheet: 'shortcutHelp' })}
        />
      </ListSection>
    </>
  );
}
