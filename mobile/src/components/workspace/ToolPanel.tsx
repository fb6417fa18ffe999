import { useState, type ComponentType } from 'react';
import { View } from 'react-native';

import type { Frame } from '../../services/terminal/paneLayout';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { ServerTool, ServerToolProps } from '../../types/navigation';

interface ToolPanelProps {
  tool: { name: ServerTool; ToolScreen: ComponentType<ServerToolProps> };
  profileId: string;
  /** Undefined while the panel is hidden. */
  frame: Frame | undefined;
  isScreenFocused: boolean;
}

/** Mounts its tool when first shown, and keeps it mounted, so that the tool keeps its state. */
export function ToolPanel({ tool, profileId, frame, isScreenFocused }: ToolPanelProps) {
  const styles = useStyles();
  const [firstFrame, setFirstFrame] = useState(frame);
  if (frame && !firstFrame) setFirstFrame(frame);
  const currentFrame = frame ?? firstFrame;
  if (!currentFrame) return null;

  return (
    <View
      role="region"
      aria-label={`${tool.name} panel`}
      aria-hidden={!frame}
      style={[
        styles.panel,
        currentFrame,
        currentFrame.top > 0 ? styles.bottomPanel : styles.sidePanel,
        !frame && styles.hidden,
      ]}
    >
      <tool.ToolScreen profileId={profileId} isVisible={isScreenFocused && frame !== undefined} />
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
  hidden: { display: 'none' },
}));
