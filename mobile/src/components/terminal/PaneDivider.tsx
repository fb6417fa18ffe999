import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Divider } from '../../services/terminal/paneLayout';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const ACCESSIBILITY_STEP = 0.1;
const HANDLE_THICKNESS = 5;

interface PaneDividerProps {
  divider: Divider;
  onResize(ratio: number): void;
}

/** The grip on the boundary between two panes. */
export function PaneDivider({ divider: { direction, ratio, frame }, onResize }: PaneDividerProps) {
  const styles = useStyles();
  const isRow = direction === 'row';
  // The grip moves with the finger, so the drag is measured in window coordinates.
  const dragStart = useSharedValue({ ratio, position: 0 });
  const dragGesture = usePanGesture({
    minDistance: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      dragStart.set({ ratio, position: isRow ? absoluteX : absoluteY });
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const distance = (isRow ? absoluteX : absoluteY) - dragStart.get().position;
      scheduleOnRN(
        onResize,
        dragStart.get().ratio + distance / (isRow ? frame.width : frame.height),
      );
    },
  });

  const left = frame.left + frame.width * (isRow ? ratio : 0.5) - MIN_TOUCH_SIZE / 2;
  // Between stacked panes the target lies above the boundary, clear of the lower header's buttons.
  const top = isRow
    ? frame.top + (frame.height - MIN_TOUCH_SIZE) / 2
    : frame.top + frame.height * ratio - MIN_TOUCH_SIZE + HANDLE_THICKNESS / 2;
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label="Pane divider"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(ratio * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onResize(ratio + (actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP))
        }
        style={[styles.target, { left, top }]}
      >
        <View style={[styles.grip, isRow ? styles.verticalGrip : styles.horizontalGrip]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { borderRadius: radius.pill, backgroundColor: colors.muted },
  verticalGrip: { width: HANDLE_THICKNESS, height: 36 },
  horizontalGrip: { width: 36, height: HANDLE_THICKNESS, marginTop: 'auto' },
}));
