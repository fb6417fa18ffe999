import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';
import { Column, Row } from './Stack';

interface AppDialogProps {
  title: string;
  /** Monospace. */
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In reading order, with the main action last. */
  actions: ButtonProps[];
  onDismiss(): void;
  children?: ReactNode;
}

/** Visible while mounted. */
export function AppDialog({
  title,
  subtitle,
  icon,
  tone = 'primary',
  actions,
  onDismiss,
  children,
}: AppDialogProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const marginBottom = space.lg + (isKeyboardVisible ? 0 : bottom);
  return (
    <Overlay placement="center" onDismiss={onDismiss} isScrimDismissible={false}>
      <View role="dialog" aria-label={title} style={[styles.dialog, { marginBottom }]}>
        <OverlayScrollView contentContainerStyle={styles.content}>
          <Row gap="md">
            {icon && <Icon name={icon} size={24} tone={tone} />}
            <Column isFlexible>
              <AppText role="heading" variant="heading" numberOfLines={3}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" tone="muted" isMonospace>
                  {subtitle}
                </AppText>
              )}
            </Column>
          </Row>
          {children}
        </OverlayScrollView>
        <Row isWrapping style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </Row>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    width: '92%',
    maxWidth: 420,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.sm },
  actions: { padding: space.xl, paddingTop: space.md },
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
