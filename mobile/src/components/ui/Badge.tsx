import { View } from 'react-native';

import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';

/** A count at the top trailing corner of its parent. Shows nothing for zero. */
export function Badge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="micro" tone="onPrimary" isBold maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '55%',
    minWidth: 16,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
  },
}));
