import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

/** Fills the window and clears the top and side insets. Its content handles the bottom inset. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, children }: ScreenHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      {leading ?? (
        <IconButton icon="chevron-left" label="Back" size={24} onPress={navigation.goBack} />
      )}
      <Column isFlexible style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="micro" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
  bottomPadding = space.xxl,
}: {
  children: ReactNode;
  bottomPadding?: number;
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * space.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + bottomPadding }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 52, paddingHorizontal: space.xs },
  titles: { paddingVertical: space.xs + 2 },
  content: {
    ...CONTENT_COLUMN_STYLE,
    gap: space.xxl,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
}));
