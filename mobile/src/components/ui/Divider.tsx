import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export const GRIP_THICKNESS = 5;
const GRIP_LENGTH = 36;

interface DividerProps {
  label: string;
  dragAxis: 'x' | 'y';
  value: number;
  /** `value` as a screen reader says it. */
  valueText: string;
  /** The change of `value` for a drag of one point to the right or down. */
  valuePerPoint: number;
  /** The change of `value` for a screen reader's increment. */
  accessibilityStep: number;
  /** The absolute position and size of the touch target. */
  style: StyleProp<ViewStyle>;
  onChange(value: number): void;
  onChangeEnd?(): void;
}

/** A draggable grip on the boundary between two views. */
export function Divider({
  label,
  dragAxis,
  value,
  valueText,
  valuePerPoint,
  accessibilityStep,
  style,
  onChange,
  onChangeEnd,
}: DividerProps) {
  const styles = useStyles();
  // The grip moves with the finger, so the drag is measured in window coordinates.
  const dragStart = useSharedValue({ value, position: 0 });
  const dragGesture = usePanGesture({
    minDistance: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      dragStart.set({ value, position: dragAxis === 'x' ? absoluteX : absoluteY });
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const distance = (dragAxis === 'x' ? absoluteX : absoluteY) - dragStart.get().position;
      scheduleOnRN(onChange, dragStart.get().value + distance * valuePerPoint);
    },
    onDeactivate: () => {
      'worklet';
      if (onChangeEnd) scheduleOnRN(onChangeEnd);
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          onChange(value + (actionName === 'increment' ? accessibilityStep : -accessibilityStep));
          onChangeEnd?.();
        }}
        style={[styles.target, style]}
      >
        <View style={[styles.grip, dragAxis === 'x' ? styles.vertical : styles.horizontal]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  grip: { borderRadius: radius.pill, backgroundColor: colors.muted },
  vertical: { width: GRIP_THICKNESS, height: GRIP_LENGTH },
  horizontal: { width: GRIP_LENGTH, height: GRIP_THICKNESS },
}));
