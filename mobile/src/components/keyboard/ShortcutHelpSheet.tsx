import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { describeShortcut, SHORTCUTS } from '../../services/keyboard/shortcutTable';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Section } from '../ui/ListSection';
import { Row } from '../ui/Stack';

const SECTION_NAMES = [...new Set(SHORTCUTS.map(({ section }) => section))];

function ShortcutRow({ title, keycaps }: { title: string; keycaps: string[] }) {
  const styles = useStyles();
  return (
    <Row accessible aria-label={`${title}: ${keycaps.join(' ')}`} gap="xs" style={styles.row}>
      <AppText style={styles.title}>{title}</AppText>
      {keycaps.map((keycap) => (
        <View key={keycap} style={styles.keycap}>
          <AppText variant="caption" isMonospace isBold>
            {keycap}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

export function ShortcutHelpSheet({ onDismiss }: { onDismiss(): void }) {
  const { hardwareKeyboard, windowManager } = useRuntime().adapters;
  const shortcuts = SHORTCUTS.filter(({ id }) => id !== 'newWindow' || windowManager.canOpenWindow);
  return (
    <BottomSheet title="Keyboard shortcuts" dismissLabel="Done" onDismiss={onDismiss}>
      {SECTION_NAMES.map((sectionName) => (
        <Section key={sectionName} title={sectionName}>
          {shortcuts
            .filter(({ section }) => section === sectionName)
            .map((shortcut) => (
              <ShortcutRow
                key={shortcut.id}
                title={shortcut.title}
                keycaps={describeShortcut(shortcut, hardwareKeyboard.modifier)}
              />
            ))}
        </Section>
      ))}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: space.xs },
  title: { flex: 1 },
  keycap: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
}));
