import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useSetFontSize } from '../../hooks/useSetFontSize';
import { useAppSettingsStore } from '../../hooks/useStores';
import { TYPEFACE_NAMES } from '../../services/terminal/typefaces';
import { space } from '../../theme/tokens';
import { appSettingsSchema, type AppSettings } from '../../types/settings';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../types/fontSize';
import { TerminalPage, type PageHandle } from '../terminal/TerminalPage';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';
import { ThemePicker } from './ThemePicker';

const TYPEFACE_OPTIONS = appSettingsSchema.shape.typeface.options.map((value) => ({
  value,
  label: TYPEFACE_NAMES[value],
}));

const SAMPLE_OUTPUT = [
  '\x1b[32mml@gpu\x1b[0m:\x1b[34m~/llm\x1b[0m$ python train.py',
  'step 1200  loss \x1b[36m1.842\x1b[0m  lr \x1b[35m1e-4\x1b[0m',
  '\x1b[33mwarning\x1b[0m \x1b[31merror\x1b[0m \x1b[1mbold\x1b[0m 0O 1lI {}',
  ' 63%│\x1b[32m█████████▌\x1b[0m     │ 126/200',
].join('\r\n');

function showSampleOutput(page: PageHandle | null): void {
  page?.postMessage({ type: 'restore', snapshot: SAMPLE_OUTPUT, size: { columns: 40, rows: 4 } });
}

export function AppearanceSettings() {
  const { settings, notices } = useRuntime();
  const setFontSize = useSetFontSize();
  const { theme, typeface, fontSize } = useAppSettingsStore();
  const updateSettings = (changes: Partial<AppSettings>) =>
    void settings.updateSettings(changes).catch(notices.showError);

  return (
    <ListSection title="Appearance" footer="You can also pinch a terminal to change its text size.">
      <View style={styles.preview}>
        <TerminalPage accessibilityLabel="Terminal preview" onPageChange={showSampleOutput} />
      </View>
      <ThemePicker value={theme} onChange={(themeId) => updateSettings({ theme: themeId })} />
      <View style={styles.typefaces}>
        <SegmentedControl
          label="Typeface"
          options={TYPEFACE_OPTIONS}
          value={typeface}
          onChange={(value) => updateSettings({ typeface: value })}
        />
      </View>
      <ListRow
        title="Text size"
        accessory={
          <Row gap="xs" style={styles.stepper}>
            <IconButton
              icon="minus"
              label="Smaller text"
              isDisabled={fontSize <= MIN_FONT_SIZE}
              onPress={() => setFontSize(fontSize - 1)}
            />
            <AppText isMonospace aria-live="polite">
              {fontSize} pt
            </AppText>
            <IconButton
              icon="plus"
              label="Larger text"
              isDisabled={fontSize >= MAX_FONT_SIZE}
              onPress={() => setFontSize(fontSize + 1)}
            />
          </Row>
        }
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  preview: { height: 108, pointerEvents: 'none' },
  typefaces: { padding: space.md },
  stepper: { marginVertical: -space.xs, marginRight: -space.sm },
});
