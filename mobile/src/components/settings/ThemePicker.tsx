import { View } from 'react-native';

import { THEMES } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { ThemeId } from '../../types/settings';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const SWATCH_BARS = [
  { tone: 'success', width: '55%' },
  { tone: 'text', width: '100%' },
  { tone: 'primary', width: '75%' },
] as const;

export function ThemePicker({
  value,
  onChange,
}: {
  value: ThemeId;
  onChange(themeId: ThemeId): void;
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.picker}>
      {Object.values(THEMES).map(({ id, name, colors }) => (
        <Touchable
          key={id}
          role="radio"
          label={name}
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={styles.option}
        >
          <View style={[styles.ring, id === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: colors.background }]}>
              {SWATCH_BARS.map(({ tone, width }) => (
                <View key={tone} style={[styles.bar, { width, backgroundColor: colors[tone] }]} />
              ))}
            </View>
          </View>
          <AppText
            variant="micro"
            tone={id === value ? 'primary' : 'muted'}
            isBold={id === value}
            maxFontSizeMultiplier={1.2}
            style={styles.name}
          >
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { flexDirection: 'row', gap: 2, paddingHorizontal: space.xs, paddingVertical: space.md },
  option: { flex: 1, alignItems: 'center', gap: space.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.card },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    width: 44,
    height: 44,
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radius.button,
  },
  bar: { height: 4, borderRadius: radius.pill },
  name: { textAlign: 'center' },
}));
