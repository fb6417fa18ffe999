import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { Tone } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  isSubtitleMonospace?: boolean;
  icon?: IconName;
  tone?: Tone;
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  accessory?: ReactNode;
  onPress?(): void;
}

function RowContent({ title, subtitle, isSubtitleMonospace, icon, tone }: RowContentProps) {
  return (
    <>
      {icon && <Icon name={icon} size={18} tone={tone ?? 'muted'} />}
      <Column isFlexible>
        <AppText tone={tone} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            tone="muted"
            isMonospace={isSubtitleMonospace}
            numberOfLines={isSubtitleMonospace ? 1 : undefined}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
    </>
  );
}

export function ListRow({ value, accessory, onPress, ...contentProps }: ListRowProps) {
  const content = (
    <>
      <RowContent {...contentProps} />
      {value !== undefined && (
        <AppText tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory === undefined && onPress ? (
        <Icon name="chevron-right" size={18} tone="muted" />
      ) : (
        accessory
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={value === undefined ? contentProps.title : `${contentProps.title}, ${value}`}
      accessibilityHint={contentProps.subtitle}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...contentProps }: ToggleRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <View aria-hidden style={styles.passive}>
        <Switch
          value={value}
          color={colors.onPrimary}
          thumbColor={colors.onPrimary}
          trackColor={{ false: colors.strongBorder, true: colors.primaryFill }}
          ios_backgroundColor={colors.strongBorder}
        />
      </View>
    </Touchable>
  );
}

export function CheckboxRow({
  value,
  onChange,
  isDisabled,
  isFlush,
  ...contentProps
}: ToggleRowProps & { isFlush?: boolean }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isFlush && styles.flush]}
    >
      <Icon name={value ? 'check-square' : 'square'} tone={value ? 'primary' : 'muted'} />
      <RowContent {...contentProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  flush: { minHeight: 44, paddingHorizontal: 0 },
  value: { maxWidth: '50%' },
  passive: { pointerEvents: 'none' },
});
