import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps) {
  return (
    <View {...viewProps} style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} />
  );
}

/** Children are centred on the cross axis. */
export function Row({
  gap = 'sm',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }) {
  return (
    <Column {...stackProps} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
