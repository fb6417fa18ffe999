import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNewPortCount } from '../../hooks/useNewPortCount';
import { useAttentionCount } from '../../hooks/useTerminals';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { ServerTool } from '../../types/navigation';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ServerTabBarProps {
  profileId: string;
  tools: { name: ServerTool; icon: IconName }[];
  selectedTool: ServerTool;
  onSelect(tool: ServerTool): void;
}

export function ServerTabBar({ profileId, tools, selectedTool, onSelect }: ServerTabBarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const badgeCounts: Partial<Record<ServerTool, number>> = {
    Terminal: useAttentionCount(profileId),
    Web: useNewPortCount(profileId),
  };
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: bottom }]}>
      {tools.map(({ name, icon }) => {
        const isSelected = name === selectedTool;
        const tone = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon name={icon} tone={tone} />
            <AppText
              variant="micro"
              tone={tone}
              isBold={isSelected}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
            <Badge count={badgeCounts[name] ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: space.xs },
}));
