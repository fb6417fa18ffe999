import { View, type ViewProps } from 'react-native';

import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
