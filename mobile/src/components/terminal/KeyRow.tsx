import { ScrollView, StyleSheet } from 'react-native';

import { KeyButton, type KeyDefinition } from './KeyButton';

interface KeyRowProps {
  keys: KeyDefinition[];
  /** Sizes each key to its caption instead of equally. */
  hasWideKeys?: boolean;
}

/** Keys fill the row, which scrolls when they would shrink below the touch target. */
export function KeyRow({ keys, hasWideKeys }: KeyRowProps) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {keys.map((key) => (
        <KeyButton key={key.label} {...key} isWide={hasWideKeys} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { flexGrow: 1 },
});
