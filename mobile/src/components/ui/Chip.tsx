import { View } from 'react-native';

import type { Tone } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A static label, such as "8 × H100". */
export function Chip({ label, icon, tone = 'muted' }: ChipProps) {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="caption" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 1,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1 },
}));
