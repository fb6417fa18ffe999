import type { ReactNode } from 'react';

import { applyOpacity, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

interface WarningBannerProps {
  icon: IconName;
  title: string;
  message: string;
  /** A button at the trailing edge. */
  children?: ReactNode;
}

/** A strip across the screen, under its header. */
export function WarningBanner({ icon, title, message, children }: WarningBannerProps) {
  const styles = useStyles();
  return (
    <Row role="status" gap="md" style={styles.banner}>
      <Icon name={icon} size={18} tone="warning" />
      <Column isFlexible style={styles.text}>
        <AppText variant="caption" isBold>
          {title}
        </AppText>
        <AppText variant="micro" numberOfLines={2}>
          {message}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    backgroundColor: applyOpacity(colors.warning, 0.12),
  },
  text: { paddingVertical: space.xs, paddingRight: space.xs },
}));
