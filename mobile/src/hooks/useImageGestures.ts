import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING_CONFIG } from '../theme/tokens';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;
// A swipe turns the page if it would pass this share of the width, coasting for this long.
const SWIPE = { widthFraction: 0.3, coastSeconds: 0.15 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

interface ImageGestureOptions {
  index: number;
  imageCount: number;
  width: number;
  height: number;
  onIndexChange(index: number): void;
}

/** A drag turns the page, or moves an image that is zoomed. `position` is a fractional index. */
export function useImageGestures({
  index,
  imageCount,
  width,
  height,
  onIndexChange,
}: ImageGestureOptions) {
  const position = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    zoom.set(NO_ZOOM);
    position.set(withSpring(index, SPRING_CONFIG));
  }, [index, position, zoom]);

  function limitZoom(scale: number, x: number, y: number) {
    'worklet';
    const [maxX, maxY] = [((scale - 1) * width) / 2, ((scale - 1) * height) / 2];
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the point under the fingers where it is. */
  function getZoomAround(scale: number, pointX: number, pointY: number) {
    'worklet';
    const current = zoom.get();
    const factor = scale / current.scale;
    const [focusX, focusY] = [pointX - width / 2, pointY - height / 2];
    return limitZoom(
      scale,
      focusX + (current.x - focusX) * factor,
      focusY + (current.y - focusY) * factor,
    );
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(getZoomAround(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      zoom.set(
        withSpring(
          zoom.get().scale > 1 ? NO_ZOOM : getZoomAround(DOUBLE_TAP_SCALE, x, y),
          SPRING_CONFIG,
        ),
      );
    },
  });
  const panGesture = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY, translationX }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      if (scale > 1) zoom.set(limitZoom(scale, x + changeX, y + changeY));
      else position.set(clamp(index - translationX / width, 0, imageCount - 1));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * SWIPE.coastSeconds;
      const isTurned =
        !canceled && zoom.get().scale === 1 && Math.abs(distance) > SWIPE.widthFraction * width;
      const nextIndex = clamp(isTurned ? index - Math.sign(distance) : index, 0, imageCount - 1);
      position.set(withSpring(nextIndex, SPRING_CONFIG));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  return {
    gesture: useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture),
    position,
    zoom,
  };
}
