import type { RefObject } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { BrowserNavigation, BrowserViewHandle } from '../../types/forwardAdapters';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

interface BrowserToolbarProps {
  viewRef: RefObject<BrowserViewHandle | null>;
  /** Null while no page is shown. */
  navigation: BrowserNavigation | null;
  /** The page's address as the server knows it. */
  addressText: string;
  onReload(): void;
}

export function BrowserToolbar({
  viewRef,
  navigation,
  addressText,
  onReload,
}: BrowserToolbarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.toolbar, { paddingBottom: bottom + space.xs }]}>
      <IconButton
        icon="arrow-left"
        label="Previous page"
        isDisabled={!navigation?.canGoBack}
        onPress={() => viewRef.current?.goBack()}
      />
      <IconButton
        icon="arrow-right"
        label="Next page"
        isDisabled={!navigation?.canGoForward}
        onPress={() => viewRef.current?.goForward()}
      />
      <Row isFlexible style={styles.address}>
        <AppText variant="caption" tone="muted" isMonospace numberOfLines={1} style={styles.text}>
          {addressText}
        </AppText>
      </Row>
      <IconButton icon="rotate-cw" label="Reload" onPress={onReload} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    padding: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  address: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  text: { flex: 1, textAlign: 'center' },
}));
