import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { createThemedStyles } from '../../theme/useTheme';

interface PlotFrameProps {
  label: string;
  height: number;
  /** Where a finger rests, from 0 at the left edge to 1 at the right, or null. */
  cursorFraction: number | null;
  onCursorChange(fraction: number | null): void;
  /** Called once the width is known. */
  renderPlot(width: number): ReactNode;
}

/** Measures a plot, and draws a cursor under the finger. */
export function PlotFrame({
  label,
  height,
  cursorFraction,
  onCursorChange,
  renderPlot,
}: PlotFrameProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const framePageX = useRef(0);

  const moveCursor = (x: number) =>
    onCursorChange(Math.min(1, Math.max(0, x / Math.max(1, width))));

  function startTouch({ nativeEvent: { pageX, locationX } }: GestureResponderEvent) {
    framePageX.current = pageX - locationX;
    moveCursor(locationX);
  }

  // During a move, Android's `locationX` is relative to whichever view is under the finger.
  function trackTouch({ nativeEvent: { pageX } }: GestureResponderEvent) {
    moveCursor(pageX - framePageX.current);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startTouch}
      onResponderMove={trackTouch}
      onResponderRelease={() => onCursorChange(null)}
      onResponderTerminate={() => onCursorChange(null)}
    >
      {width > 0 && renderPlot(width)}
      {cursorFraction !== null && (
        <View style={[styles.cursor, { left: cursorFraction * width }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
