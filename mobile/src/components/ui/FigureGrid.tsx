import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { UNKNOWN_TEXT } from '../../services/telemetry/formatReadings';
import { space, textVariants } from '../../theme/tokens';
import { AppText } from './AppText';

// The advance of the monospace font, and a generous mean for the system font.
const VALUE_CHARACTER_WIDTH = 0.61 * textVariants.body.fontSize;
const LABEL_CHARACTER_WIDTH = 0.5 * textVariants.micro.fontSize;
// A longer value wraps, so that it does not put every figure on a row of its own.
const MAX_VALUE_LENGTH = 12;
// The screen's and the card's padding on both sides.
const INITIAL_MARGIN = 62;

export function describeFigure(label: string, value: string): string {
  return `${label}: ${value === UNKNOWN_TEXT ? 'unknown' : value}`;
}

function estimateWidth([label, value]: [string, string]): number {
  return Math.max(
    label.length * LABEL_CHARACTER_WIDTH,
    Math.min(value.length, MAX_VALUE_LENGTH) * VALUE_CHARACTER_WIDTH,
  );
}

/** Values under their labels, in equal columns. A null or undefined value is left out. */
export function FigureGrid({ figures }: { figures: Record<string, string | null | undefined> }) {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - INITIAL_MARGIN + space.md);
  const entries = Object.entries(figures).filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
  if (entries.length === 0) return null;
  const cellWidth = Math.max(...entries.map(estimateWidth)) * fontScale + space.md;
  const rowCount = Math.ceil(entries.length / Math.max(1, Math.floor(width / cellWidth)));
  // Four figures that miss one row make two rows of two, not three and one.
  const columnCount = Math.ceil(entries.length / rowCount);
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {entries.map(([label, value]) => (
        <View
          key={label}
          accessible
          aria-label={describeFigure(label, value)}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <AppText variant="micro" tone="muted">
            {label}
          </AppText>
          <AppText isMonospace isBold>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginRight: -space.md },
  cell: { paddingRight: space.md },
});
