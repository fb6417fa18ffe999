import { ScrollView, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNewPortCount } from '../../hooks/useNewPortCount';
import { useRuntime } from '../../hooks/useRuntime';
import { useWindowId } from '../../hooks/useWindowId';
import { useWorkspaceControls } from '../../hooks/useWorkspaceControls';
import type { WorkspaceFrames } from '../../services/workspace/workspaceLayout';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { ServerTool } from '../../types/navigation';
import { AlertBell } from '../alerts/AlertBell';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

const RAIL_WIDTH = MIN_TOUCH_SIZE + 2 * space.xs + 1;

interface WorkspaceRailProps {
  profileId: string;
  tools: { name: ServerTool; icon: IconName }[];
  toolFrames: WorkspaceFrames['tools'];
  hasConnected: boolean;
}

export function WorkspaceRail({ profileId, tools, toolFrames, hasConnected }: WorkspaceRailProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { windows, adapters } = useRuntime();
  const windowId = useWindowId();
  const { toggleTool, store } = useWorkspaceControls();
  const newPortCount = useNewPortCount(profileId);

  return (
    <ScrollView
      role="toolbar"
      aria-label="Tools"
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {tools.map(
        ({ name, icon }) =>
          name !== 'Terminal' && (
            <IconButton
              key={name}
              icon={icon}
              label={name}
              tone="muted"
              isSelected={name in toolFrames}
              isDisabled={!hasConnected}
              badgeCount={name === 'Web' ? newPortCount : 0}
              onPress={() => toggleTool(name)}
            />
          ),
      )}
      <View style={styles.separator} />
      <IconButton
        icon="zap"
        label="Run a snippet"
        tone="muted"
        isDisabled={!hasConnected}
        onPress={() => windows.openPaneGroup(profileId, windowId)?.showSheet({ kind: 'snippets' })}
      />
      <AlertBell profileId={profileId} idleTone="muted" />
      <View style={styles.spacer} />
      <IconButton
        icon="command"
        label="Keyboard shortcuts"
        tone="muted"
        onPress={() => store.setState({ sheet: 'shortcutHelp' })}
      />
      {adapters.windowManager.canOpenWindow && (
        <IconButton
          icon="plus-square"
          label="New window"
          tone="muted"
          onPress={windows.openWindow}
        />
      )}
      <IconButton
        icon="home"
        label="All sessions"
        tone="muted"
        onPress={() => navigation.popTo('Sessions')}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: {
    width: RAIL_WIDTH,
    flexGrow: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  separator: { width: 20, height: 1, backgroundColor: colors.border },
  spacer: { flex: 1 },
}));
