import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Column } from './Stack';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

/** The label, frame and message around a form control. */
export function Field({
  label,
  error,
  hint,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <AppText variant="caption" tone="muted" isBold>
        {label}
      </AppText>
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {children}
      </View>
      {(error ?? hint) !== undefined && (
        <AppText
          variant="caption"
          tone={error ? 'error' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
