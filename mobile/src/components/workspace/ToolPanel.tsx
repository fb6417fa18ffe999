import { useState, type ComponentType } from 'react';
import { View } from 'react-native';

import { VisibilityContext } from '../../hooks/useVisibleState';
import type { Frame } from '../../services/terminal/paneLayout';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { ServerTool, ServerToolProps } from '../../types/navigation';

interface ToolPanelProps {
  tool: { name: ServerTool; ToolScreen: ComponentType<ServerToolProps> };
  profileId: string;
  /** Undefined while the panel is hidden. */
  frame: Frame | undefined;
  /** True in the Workspace, where the panel borders the terminal. */
  isDocked: boolean;
  isScreenFocused: boolean;
  onTouch(): void;
}

/** Mounts its tool when first shown, and keeps it mounted, so that the tool keeps its state. */
export function ToolPanel({
  tool,
  profileId,
  frame,
  isDocked,
  isScreenFocused,
  onTouch,
}: ToolPanelProps) {
  const styles = useStyles();
  const [firstFrame, setFirstFrame] = useState(frame);
  if (frame && !firstFrame) setFirstFrame(frame);
  const currentFrame = frame ?? firstFrame;
  if (!currentFrame) return null;
  const isVisible = isScreenFocused && frame !== undefined;

  return (
    <View
      role="region"
      aria-label={`${tool.name} panel`}
      aria-hidden={!frame}
      onTouchStart={onTouch}
      onPointerDown={onTouch}
      style={[
        styles.panel,
        currentFrame,
        isDocked && (currentFrame.top > 0 ? styles.bottomPanel : styles.sidePanel),
        !frame && styles.hidden,
      ]}
    >
      <VisibilityContext value={isVisible}>
        <tool.ToolScreen profileId={profileId} isVisible={isVisible} />
      </VisibilityContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: 'absolute',
    overflow: 'hidden',
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  sidePanel: { borderLeftWidth: 1, paddingTop: space.xs },
  bottomPanel: { borderTopWidth: 1 },
  // `display: 'none'` would remove the native views, with their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
}));
