import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/themes';
import { applyOpacity, radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StateViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next steps, usually buttons. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or tool-not-found state. */
export function StateView({ icon, title, message, tone = 'primary', children }: StateViewProps) {
  const { colors } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={[styles.iconFrame, { backgroundColor: applyOpacity(colors[tone], 0.12) }]}>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" style={styles.text}>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

export function LoadingView({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-label={label} style={styles.container}>
      <ActivityIndicator color={colors.primary} />
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  iconFrame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.sheet,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, gap: space.sm, marginTop: space.lg },
});
