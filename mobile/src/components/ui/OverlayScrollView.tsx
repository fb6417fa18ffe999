import { useRef, type ComponentRef, type ReactNode } from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { space } from '../../theme/tokens';

interface OverlayScrollViewProps {
  contentContainerStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard shrinks a sheet or dialog, which iOS does not. */
export function OverlayScrollView({ contentContainerStyle, children }: OverlayScrollViewProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const bottomAlignedOffset = y + height + space.xxl - viewportHeight;
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, Math.min(y, bottomAlignedOffset)),
          animated: false,
        });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
