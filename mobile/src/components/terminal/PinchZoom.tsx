import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSetFontSize } from '../../hooks/useSetFontSize';
import { useSetting } from '../../hooks/useStores';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../types/settings';

/** Scales its content during a pinch and sets the font size at the end, so the pty resizes once. */
export function PinchZoom({ children }: { children: ReactNode }) {
  const setFontSize = useSetFontSize();
  const fontSize = useSetting('fontSize');
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const pinchGesture = usePinchGesture({
    testID: 'terminal-pinch',
    onUpdate: (event) => {
      'worklet';
      scale.set(
        Math.min(MAX_FONT_SIZE / fontSize, Math.max(MIN_FONT_SIZE / fontSize, event.scale)),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setFontSize, fontSize * scale.get());
      scale.set(1);
    },
  });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, scaleStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'left center' },
});
