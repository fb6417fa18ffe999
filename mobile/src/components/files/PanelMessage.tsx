import { ScrollView, StyleSheet } from 'react-native';

import type { Tone } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';

interface PanelMessageProps {
  icon: IconName;
  tone?: Tone;
  message: string;
  action?: ButtonProps;
}

/** An empty or error state that fits half a phone screen. */
export function PanelMessage({ icon, tone = 'muted', message, action }: PanelMessageProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={24} tone={tone} />
      <AppText variant="caption" tone="muted" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="plain" {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  message: { maxWidth: 300, textAlign: 'center' },
});
