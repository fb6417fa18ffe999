import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAppLockStore, useDeviceStore } from '../../hooks/useStores';
import { useHasExternalTerminal } from '../../hooks/useWindowState';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import type { Frame } from '../../services/terminal/paneLayout';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { applyOpacity } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { PaneHeader } from './PaneHeader';
import { PaneKeyboard } from './PaneKeyboard';
import { PaneOverlays } from './PaneOverlays';
import { PaneStatusBar } from './PaneStatusBar';
import { PaneTerminal } from './PaneTerminal';

// A notice fits a pane of this size, clear of its header, its status bar and a divider.
const MIN_NOTICE_FRAME = { width: 280, height: 200 };

interface PaneFrameProps {
  profileId: string;
  group: PaneGroup;
  pane: TerminalPane;
  frame: Frame;
  hasHeader: boolean;
  isFocused: boolean;
  /** True while another pane is maximised. */
  isCovered: boolean;
  isScreenVisible: boolean;
  acceptsKeys: boolean;
}

export function PaneFrame({
  profileId,
  group,
  pane,
  frame,
  hasHeader,
  isFocused,
  isCovered,
  isScreenVisible,
  acceptsKeys,
}: PaneFrameProps) {
  const styles = useStyles();
  const paneNumber = useStore(group.store, () => group.getPaneNumber(pane.id));
  const isStale = useStore(
    pane.shell.store,
    ({ status }) => status !== 'running' && status !== 'exited',
  );
  const isForeground = useDeviceStore((state) => state.isForeground);
  const isLocked = useAppLockStore((state) => state.isLocked);
  const isShown = isScreenVisible && !isCovered && isForeground && !isLocked;
  const hasKeys = acceptsKeys && isShown;
  const isExternal = useHasExternalTerminal() && isFocused;
  const isWatched = isShown && isFocused;
  const fitsNotice =
    frame.width >= MIN_NOTICE_FRAME.width && frame.height >= MIN_NOTICE_FRAME.height;
  useEffect(() => {
    if (isWatched) pane.shell.attention.clearRequest();
  }, [pane, isWatched]);

  return (
    <View
      aria-hidden={isCovered}
      style={[
        styles.pane,
        frame,
        frame.left > 0 && styles.rightPane,
        frame.top > 0 && styles.lowerPane,
        isCovered && styles.covered,
      ]}
    >
      {hasHeader && (
        <PaneHeader
          group={group}
          pane={pane}
          paneNumber={paneNumber}
          width={frame.width}
          isFocused={isFocused}
        />
      )}
      <View style={styles.content}>
        {isExternal ? (
          <PaneKeyboard pane={pane} hasKeys={hasKeys} />
        ) : (
          <PaneTerminal
            pane={pane}
            label={`Terminal ${paneNumber}`}
            isShown={isShown}
            hasKeys={hasKeys}
          />
        )}
        {(!isFocused || isStale) && <View style={styles.dimmer} />}
        <PaneOverlays profileId={profileId} pane={pane} showsNotices={isWatched && fitsNotice} />
      </View>
      <PaneStatusBar shell={pane.shell} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.background },
  rightPane: { borderLeftWidth: 1, borderLeftColor: colors.strongBorder },
  lowerPane: { borderTopWidth: 1, borderTopColor: colors.strongBorder },
  covered: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
  content: { flex: 1 },
  dimmer: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: applyOpacity(colors.background, 0.3),
  },
}));
