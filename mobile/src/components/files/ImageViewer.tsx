import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useReconnectEffect } from '../../hooks/useReconnectEffect';
import type { ImageFile, ImageSource } from '../../services/files/ImageCache';
import { getEntryName } from '../../services/files/paths';
import { formatDate } from '../../services/formatDates';
import { formatBytes } from '../../services/formatValues';
import { ActionBar } from '../ui/ActionBar';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/Screen';
import { Row } from '../ui/Stack';
import { ImagePager } from './ImagePager';

interface ImageViewerProps {
  profileId: string;
  source: ImageSource;
  images: ImageFile[];
  initialPath: string;
  /** Shown under the header. */
  banner: ReactNode;
  renderActions(image: ImageFile): ReactNode;
}

export function ImageViewer({
  profileId,
  source,
  images,
  initialPath,
  banner,
  renderActions,
}: ImageViewerProps) {
  const [index, setIndex] = useState(() => images.findIndex(({ path }) => path === initialPath));
  const [attemptCount, setAttemptCount] = useState(0);
  const retryImages = () => setAttemptCount((count) => count + 1);
  useReconnectEffect(profileId, retryImages);
  const image = images[index];
  if (!image) return null;
  return (
    <>
      <ScreenHeader
        title={getEntryName(image.path)}
        subtitle={`${formatBytes(image.size)} · ${formatDate(image.modifiedAt)}`}
      >
        {renderActions(image)}
      </ScreenHeader>
      {banner}
      <ImagePager
        {...{ source, images, index, attemptCount }}
        onIndexChange={setIndex}
        onRetry={retryImages}
      />
      {images.length > 1 && (
        <ActionBar>
          <Row style={styles.controls}>
            <IconButton
              icon="chevron-left"
              label="Previous image"
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <AppText variant="caption" tone="muted" isMonospace>
              {index + 1} of {images.length}
            </AppText>
            <IconButton
              icon="chevron-right"
              label="Next image"
              isDisabled={index === images.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Row>
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between' },
});
