import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../components/ui/AppText';
import { Badge } from '../components/ui/Badge';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useNewPortCount } from '../hooks/useNewPortCount';
import { space } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import type { ServerTool } from '../types/navigation';
import { SERVER_TOOLS, type ServerToolDefinition } from './serverTools';

const Tabs = createBottomTabNavigator<Record<ServerTool, undefined>>();

function ServerTabBar({
  state,
  navigation,
  insets,
  profileId,
}: BottomTabBarProps & { profileId: string }) {
  const newPortCount = useNewPortCount(profileId);
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardVisible) return null;
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {SERVER_TOOLS.map(({ name, icon }, index) => {
        const tone = index === state.index ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} tone={tone} />
            <AppText
              variant="micro"
              tone={tone}
              isBold={index === state.index}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
            {name === 'Web' && <Badge count={newPortCount} />}
          </Touchable>
        );
      })}
    </View>
  );
}

function ToolTab({ tool, profileId }: { tool: ServerToolDefinition; profileId: string }) {
  return <tool.ToolScreen profileId={profileId} isVisible={useIsFocused()} />;
}

export function ServerTabs({ profileId }: { profileId: string }) {
  return (
    // Detaching an inactive tab would destroy the drawing surface of its WebViews.
    <Tabs.Navigator
      backBehavior="none"
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <ServerTabBar {...props} profileId={profileId} />}
    >
      {SERVER_TOOLS.map((tool) => (
        <Tabs.Screen key={tool.name} name={tool.name}>
          {() => <ToolTab tool={tool} profileId={profileId} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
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
