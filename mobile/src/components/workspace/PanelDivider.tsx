import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Frame } from '../../services/terminal/paneLayout';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const ACCESSIBILITY_STEP = 40;
// Long and thin: a square target would cover the keys and rows on both sides of the edge.
const TARGET_LENGTH = 96;
const TARGET_THICKNESS = 24;

interface PanelDividerProps {
  label: string;
  /** The panel that the divider resizes, and the edge of it that moves. */
  frame: Frame;
  edge: 'left' | 'right' | 'top';
  onResize(size: number): void;
  onResizeEnd(): void;
}

function getTargetFrame({ left, top, width, height }: Frame, edge: PanelDividerProps['edge']) {
  if (edge === 'top') {
    return {
      left: left + (width - TARGET_LENGTH) / 2,
      top: top - TARGET_THICKNESS / 2,
      width: TARGET_LENGTH,
      height: TARGET_THICKNESS,
    };
  }
  return {
    left: left + (edge === 'right' ? width : 0) - TARGET_THICKNESS / 2,
    top: top + (height - TARGET_LENGTH) / 2,
    width: TARGET_THICKNESS,
    height: TARGET_LENGTH,
  };
}

export function PanelDivider({ label, frame, edge, onResize, onResizeEnd }: PanelDividerProps) {
  const styles = useStyles();
  const isHorizontal = edge === 'top';
  const size = isHorizontal ? frame.height : frame.width;
  const growthSign = edge === 'right' ? 1 : -1;
  // The grip moves with the finger, so the drag is measured in window coordinates.
  const dragOrigin = useSharedValue(0);
  const dragGesture = usePanGesture({
    minDistance: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      dragOrigin.set((isHorizontal ? absoluteY : absoluteX) - growthSign * size);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const position = isHorizontal ? absoluteY : absoluteX;
      scheduleOnRN(onResize, growthSign * (position - dragOrigin.get()));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onResizeEnd);
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={`${size} points`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          onResize(size + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP);
          onResizeEnd();
        }}
        style={[styles.target, getTargetFrame(frame, edge)]}
      >
        <View style={[styles.grip, isHorizontal ? styles.horizontal : styles.vertical]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  grip: { borderRadius: radius.pill, backgroundColor: colors.strongBorder },
  vertical: { width: 5, height: 44 },
  horizontal: { width: 44, height: 5 },
}));
