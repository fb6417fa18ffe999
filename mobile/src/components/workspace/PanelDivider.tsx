import type { Frame } from '../../services/terminal/paneLayout';
import { Divider } from '../ui/Divider';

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
  const size = edge === 'top' ? frame.height : frame.width;
  return (
    <Divider
      label={label}
      dragAxis={edge === 'top' ? 'y' : 'x'}
      value={size}
      valueText={`${size} points`}
      valuePerPoint={edge === 'right' ? 1 : -1}
      accessibilityStep={ACCESSIBILITY_STEP}
      style={getTargetFrame(frame, edge)}
      onChange={onResize}
      onChangeEnd={onResizeEnd}
    />
  );
}
