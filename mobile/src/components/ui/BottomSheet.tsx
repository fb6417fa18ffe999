import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radius, space, SPRING_CONFIG } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';

const DISMISS_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  /** Monospace. */
  subtitle?: string;
  dismissLabel?: string;
  onDismiss(): void;
  /** False when `children` is a virtualised list, which needs its own height. */
  isScrollable?: boolean;
  /** Stays under the content, above the dismiss button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Visible while mounted. */
export function BottomSheet({
  title,
  subtitle,
  dismissLabel = 'Cancel',
  onDismiss,
  isScrollable = true,
  footer,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The keyboard covers the bottom inset, and a small phone needs the dismiss button's height.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withSpring(0, SPRING_CONFIG)), [offset]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (offset.get() > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      offset.set(withSpring(0, SPRING_CONFIG));
    },
  });

  return (
    <Overlay placement="flex-end" onDismiss={onDismiss} isScrimDismissible>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          { paddingBottom: isKeyboardVisible ? space.md : bottom + space.lg },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" tone="muted" isMonospace numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <OverlayScrollView contentContainerStyle={styles.content}>{children}</OverlayScrollView>
        ) : (
          children
        )}
        {footer}
        {!isKeyboardVisible && (
          <Button label={dismissLabel} variant="secondary" onPress={onDismiss} />
        )}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: space.xs },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    marginBottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.strongBorder,
  },
  content: { gap: space.md },
}));
