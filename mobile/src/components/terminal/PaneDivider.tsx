import type { ViewStyle } from 'react-native';

import type { Divider as SplitBoundary } from '../../services/terminal/paneLayout';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Divider, GRIP_THICKNESS } from '../ui/Divider';

const ACCESSIBILITY_STEP = 0.1;

interface PaneDividerProps {
  divider: SplitBoundary;
  onResize(ratio: number): void;
}

function getTargetStyle({ direction, ratio, frame }: SplitBoundary): ViewStyle {
  const size = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };
  if (direction === 'row') {
    return {
      ...size,
      left: frame.left + frame.width * ratio - MIN_TOUCH_SIZE / 2,
      top: frame.top + (frame.height - MIN_TOUCH_SIZE) / 2,
    };
  }
  // Between stacked panes the target lies above the boundary, clear of the lower header's buttons.
  return {
    ...size,
    left: frame.left + (frame.width - MIN_TOUCH_SIZE) / 2,
    top: frame.top + frame.height * ratio - MIN_TOUCH_SIZE + GRIP_THICKNESS / 2,
    justifyContent: 'flex-end',
  };
}

export function PaneDivider({ divider, onResize }: PaneDividerProps) {
  const { direction, ratio, frame } = divider;
  return (
    <Divider
      label="Pane divider"
      dragAxis={direction === 'row' ? 'x' : 'y'}
      value={ratio}
      valueText={`${Math.round(ratio * 100)}%`}
      valuePerPoint={1 / (direction === 'row' ? frame.width : frame.height)}
      accessibilityStep={ACCESSIBILITY_STEP}
      style={getTargetStyle(divider)}
      onChange={onResize}
    />
  );
}
