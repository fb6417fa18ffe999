import type { ImageViewProps } from '../../mobile/src/types/files';

export function BrowserImageView({ uri, fit, accessibilityLabel, onError }: ImageViewProps) {
  return (
    <img
      src={uri}
      alt={accessibilityLabel}
      draggable={false}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
