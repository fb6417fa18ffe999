import type { Terminal } from '@xterm/xterm';

import { findAtCell, getCellIndex, getScreenElement, type Point } from './cells';
import { postToHost } from './hostBridge';
import type { KeyboardFocus } from './KeyboardFocus';
import { URL_PATTERN } from './links';
import type { OutputWriter } from './OutputWriter';
import { PinchZoom } from './PinchZoom';
import { TouchScroller } from './TouchScroller';
import type { TouchSelection } from './TouchSelection';

const LONG_PRESS_DELAY_MS = 450;
// A finger moves this far without meaning to.
const TOUCH_SLOP = 8;

type Gesture = 'none' | 'pressing' | 'scrolling' | 'wordSelected' | 'selecting' | 'pinching';

interface GestureTargets {
  terminal: Terminal;
  container: HTMLElement;
  output: OutputWriter;
  focus: KeyboardFocus;
  selection: TouchSelection;
}

/** Recognises tap, drag, long-press and pinch. */
export function installTouchGestures({
  terminal,
  container,
  output,
  focus,
  selection,
}: GestureTargets): void {
  const scroller = new TouchScroller(terminal);
  const pinch = new PinchZoom(terminal);
  let gesture: Gesture = 'none';
  let startPoint: Point = { clientX: 0, clientY: 0 };
  let longPressTimer: number | undefined;

  function handleTap(): void {
    if (selection.isActive) return selection.clearSelection();
    focus.handleTap();
    if (terminal.modes.mouseTrackingMode === 'none') return;
    for (const type of ['mousedown', 'mouseup'])
      getScreenElement(terminal).dispatchEvent(
        new MouseEvent(type, { ...startPoint, bubbles: true, cancelable: true }),
      );
  }

  function handleLongPress(): void {
    const link = findAtCell(terminal, getCellIndex(terminal, startPoint), URL_PATTERN);
    if (link) {
      endGesture();
      postToHost({ type: 'link', url: link.text });
    } else {
      gesture = 'wordSelected';
      selection.selectWord(startPoint);
    }
  }

  function endGesture(): void {
    gesture = 'none';
    clearTimeout(longPressTimer);
    pinch.endPinch();
    output.resumeOutput();
  }

  function handleTouchStart(event: TouchEvent): void {
    // Suppresses the emulated click, which would open the keyboard after a short drag.
    event.preventDefault();
    const [touch, secondTouch] = event.touches;
    if (!touch) return;
    if (secondTouch) {
      endGesture();
      gesture = 'pinching';
      return pinch.startPinch(touch, secondTouch);
    }
    startPoint = { clientX: touch.clientX, clientY: touch.clientY };
    if (scroller.scrollsLocally) output.suspendOutput();
    gesture = scroller.startDrag(touch, event.timeStamp) ? 'scrolling' : 'pressing';
    if (gesture === 'pressing') longPressTimer = setTimeout(handleLongPress, LONG_PRESS_DELAY_MS);
  }

  function handleTouchMove({ touches: [touch, secondTouch], timeStamp }: TouchEvent): void {
    if (!touch) return;
    if (gesture === 'pinching' && secondTouch) return pinch.continuePinch(touch, secondTouch);
    if (
      Math.hypot(touch.clientX - startPoint.clientX, touch.clientY - startPoint.clientY) >
      TOUCH_SLOP
    ) {
      clearTimeout(longPressTimer);
      if (gesture === 'pressing') gesture = 'scrolling';
      if (gesture === 'wordSelected') gesture = 'selecting';
    }
    if (gesture === 'scrolling') scroller.continueDrag(touch, timeStamp);
    if (gesture === 'selecting') selection.extendSelection(touch);
  }

  function handleTouchEnd({ changedTouches: [touch], timeStamp }: TouchEvent): void {
    if (gesture === 'pressing') handleTap();
    if (touch && gesture === 'scrolling') scroller.endDrag(touch, timeStamp);
    if (touch && (gesture === 'wordSelected' || gesture === 'selecting')) selection.showMenu(touch);
    if (gesture !== 'none' && gesture !== 'scrolling') postToHost({ type: 'touched' });
    endGesture();
  }

  container.addEventListener('touchstart', handleTouchStart, { passive: false });
  container.addEventListener('touchmove', handleTouchMove);
  container.addEventListener('touchend', handleTouchEnd);
  container.addEventListener('touchcancel', endGesture);
  container.addEventListener('mousedown', () => postToHost({ type: 'touched' }), true);
}
