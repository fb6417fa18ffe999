import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import { applyOpacity, MIN_TOUCH_SIZE, radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

// Keeps part of the previous tab in view.
const SCROLL_MARGIN = 96;

interface PillTabsProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of tabs that scrolls sideways and keeps the selected one in view. */
export function PillTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PillTabsProps<Value>) {
  const styles = useStyles();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Partial<Record<string, number>>>({});
  const [width, setWidth] = useState(0);
  const selectedOffset = offsets[value] ?? 0;
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset, width]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          label={option}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((previous) => ({ ...previous, [option]: layout.x }))
          }
          style={styles.tab}
        >
          <View style={[styles.pill, option === value && styles.selected]}>
            <AppText variant="caption" isBold tone={option === value ? 'primary' : 'muted'}>
              {option}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: space.md },
  tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: 6 },
  pill: { paddingHorizontal: space.lg + 1, paddingVertical: 7, borderRadius: radius.pill },
  selected: { backgroundColor: applyOpacity(colors.primaryFill, 0.16) },
}));
