import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useImageGestures } from '../../hooks/useImageGestures';
import { useImageUri } from '../../hooks/useImageUri';
import { useRuntime } from '../../hooks/useRuntime';
import { describeError } from '../../services/describeError';
import { MAX_IMAGE_BYTES, type ImageFile, type ImageSource } from '../../services/files/ImageCache';
import { getEntryName } from '../../services/files/paths';
import { formatBytes } from '../../services/formatValues';
import { Button } from '../ui/Button';
import { LoadingView, StateView } from '../ui/StateView';

interface ImagePagerProps {
  source: ImageSource;
  images: ImageFile[];
  index: number;
  /** A change loads the images that failed again. */
  attemptCount: number;
  onIndexChange(index: number): void;
  onRetry(): void;
}

type FullImageProps = Pick<ImagePagerProps, 'source' | 'onRetry'> & { image: ImageFile };

function NoPreview({ message }: { message: string }) {
  return <StateView icon="image" tone="muted" title="No preview" message={message} />;
}

function FullImage({ source, image, onRetry }: FullImageProps) {
  const { ImageView } = useRuntime().adapters;
  const { uri, error } = useImageUri(source, image);
  const [isUndecodable, setIsUndecodable] = useState(false);
  if (error) {
    const { message } = describeError(error, { feature: 'files' });
    return (
      <StateView
        icon="alert-triangle"
        tone="error"
        title="Could not open the file"
        message={message}
      >
        <Button label="Try again" icon="refresh-cw" onPress={onRetry} />
      </StateView>
    );
  }
  if (isUndecodable)
    return <NoPreview message="The image is damaged, or is still being written." />;
  if (!uri) return <LoadingView label="Opening the file" />;
  return (
    <View style={styles.oversampledImage}>
      <ImageView
        uri={uri}
        fit="contain"
        accessibilityLabel={getEntryName(image.path)}
        onError={() => setIsUndecodable(true)}
      />
    </View>
  );
}

interface SlideProps
  extends Pick<ReturnType<typeof useImageGestures>, 'position' | 'zoom'>, FullImageProps {
  slideIndex: number;
  isCurrent: boolean;
  width: number;
}

function Slide({ position, zoom, slideIndex, isCurrent, width, ...imageProps }: SlideProps) {
  const style = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : { scale: 1, x: 0, y: 0 };
    return {
      transform: [
        { translateX: (slideIndex - position.get()) * width + x },
        { translateY: y },
        { scale },
      ],
    };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, style]}>
      {imageProps.image.size > MAX_IMAGE_BYTES ? (
        <NoPreview message={`Images up to ${formatBytes(MAX_IMAGE_BYTES)} can be shown here.`} />
      ) : (
        <FullImage {...imageProps} />
      )}
    </Animated.View>
  );
}

/** Mounts only the current image and its two neighbours, which thereby load ahead. */
export function ImagePager({
  source,
  images,
  index,
  attemptCount,
  onIndexChange,
  onRetry,
}: ImagePagerProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { gesture, ...motion } = useImageGestures({
    index,
    imageCount: images.length,
    width,
    height,
    onIndexChange,
  });
  // In the order of their downloads.
  const slideIndexes = width === 0 ? [index] : [index, index + 1, index - 1];
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="image-pager"
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {slideIndexes.map((slideIndex) => {
          const image = images[slideIndex];
          return (
            image && (
              <Slide
                key={`${attemptCount} ${image.path}`}
                {...{ source, image, slideIndex, width, onRetry, ...motion }}
                isCurrent={slideIndex === index}
              />
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  // An image is decoded at the size of its view. Twice the screen keeps it sharp under a zoom.
  oversampledImage: {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
