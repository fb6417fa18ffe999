import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/themes';
import { applyOpacity, radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons under the message. */
  children?: ReactNode;
}

/** An inline notice, warning or error. */
export function Callout({ message, title, tone = 'primary', icon, children }: CalloutProps) {
  const color = useTheme().colors[tone];
  const isAlert = tone === 'warning' || tone === 'error';
  return (
    <Row
      gap="md"
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.callout,
        { borderColor: applyOpacity(color, 0.35), backgroundColor: applyOpacity(color, 0.08) },
      ]}
    >
      <Icon name={icon ?? (isAlert ? 'alert-triangle' : 'info')} size={18} tone={tone} />
      <Column gap="xs" isFlexible>
        {title !== undefined && <AppText isBold>{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: space.xs },
  callout: {
    alignItems: 'flex-start',
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
