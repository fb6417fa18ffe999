import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { ImageViewProps } from '../../types/files';

export function NativeImageView({ uri, fit, accessibilityLabel, onError }: ImageViewProps) {
  return (
    <Image
      source={{ uri }}
      alt={accessibilityLabel}
      contentFit={fit}
      // The file is in the app's own bounded cache. The library would keep a second copy.
      cachePolicy="none"
      // Without it, iOS decodes every pixel and scales afterwards. Android always scales first.
      enforceEarlyResizing
      recyclingKey={uri}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
