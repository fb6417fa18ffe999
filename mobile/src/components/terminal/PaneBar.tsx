import type { ReactNode } from 'react';

import type { Tone } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';

interface PaneBarProps {
  message: string;
  tone?: Tone;
  /** Monospace text under the message. */
  detail?: string;
  /** Buttons. */
  children: ReactNode;
}

/** A message and its actions at the bottom of a pane. */
export function PaneBar({ message, tone, detail, children }: PaneBarProps) {
  const styles = useStyles();
  return (
    <Row isWrapping role="status" style={styles.bar}>
      <Column gap="xs" style={styles.message}>
        <AppText variant="caption" tone={tone}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" isMonospace numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </Column>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingLeft: space.xs },
  actions: { marginLeft: 'auto' },
}));
