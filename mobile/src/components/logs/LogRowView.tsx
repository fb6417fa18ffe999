import { memo } from 'react';
import { Text } from 'react-native';

import type { LogQuery } from '../../services/logs/logTypes';
import { markMatches } from '../../services/logs/markMatches';
import { parseLogLine } from '../../services/logs/parseLogText';
import { applyOpacity, space } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

export const LOG_FONT_SIZE = 12;

interface LogRowViewProps {
  text: string;
  query: LogQuery | null;
  /** True for the row of the selected match. */
  isSelected: boolean;
}

export const LogRowView = memo(function LogRowView({ text, query, isSelected }: LogRowViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const spans = markMatches(parseLogLine(text), query);
  return (
    <AppText isMonospace selectable style={[styles.row, isSelected && styles.selectedRow]}>
      {spans.length === 0 && ' '}
      {spans.map((span, index) => (
        <Text
          key={index}
          style={[
            span.color && { color: colors[span.color] },
            span.isBold && styles.bold,
            span.isMatch && (isSelected ? styles.selectedMatch : styles.match),
          ]}
        >
          {span.text}
        </Text>
      ))}
    </AppText>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { fontSize: LOG_FONT_SIZE, lineHeight: 19, paddingHorizontal: space.md },
  selectedRow: { backgroundColor: applyOpacity(colors.warning, 0.1) },
  bold: { fontWeight: '700' },
  match: { color: colors.text, backgroundColor: applyOpacity(colors.warning, 0.3) },
  selectedMatch: { color: colors.background, backgroundColor: colors.warning },
}));
