import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays `children` out at `width` points, and scales them to fill the display. */
export function DisplayCanvas({ width, children }: { width: number; children: ReactNode }) {
  const [displaySize, setDisplaySize] = useState({ width, height: (width * 9) / 16 });
  const scale = displaySize.width / width;
  return (
    <View
      style={styles.display}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setDisplaySize(layout);
      }}
    >
      <View
        style={[
          styles.canvas,
          { width, height: displaySize.height / scale, transform: [{ scale }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, overflow: 'hidden' },
  canvas: { position: 'absolute', transformOrigin: 'top left' },
});
