import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSoftKeyboardVisible } from '../../hooks/useIsHeightCompact';
import type { PaneGroup } from '../../services/terminal/PaneGroup';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { usePaneTitle } from './PaneHeader';

interface CompactTerminalHeaderProps {
  serverName: string;
  group: PaneGroup;
  pane: TerminalPane;
  /** Replaces the Back button. */
  leading: ReactNode;
  statusPill: ReactNode;
  /** Gives way to Hide keyboard while the keyboard is open. */
  menuButton: ReactNode;
}

/** The server's and the focused pane's headers in one line. */
export function CompactTerminalHeader({
  serverName,
  group,
  pane,
  leading,
  statusPill,
  menuButton,
}: CompactTerminalHeaderProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isKeyboardVisible = useIsSoftKeyboardVisible();
  // A prompt's `user@host: ` repeats the server's name.
  const title = usePaneTitle(pane).replace(/^\S+@\S+: ?/, '');
  const paneCount = useStore(group.store, ({ panes }) => panes.length);
  const paneNumber = useStore(group.store, () => group.getPaneNumber(pane.id));

  return (
    <Row style={styles.header}>
      {leading ?? (
        <IconButton icon="chevron-left" label="Back" size={24} onPress={navigation.goBack} />
      )}
      <AppText
        role="heading"
        isBold
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {serverName}{' '}
        <AppText variant="caption" tone="muted" isMonospace>
          {paneCount > 1 ? `${paneNumber}/${paneCount} ${title}` : title}
        </AppText>
      </AppText>
      {statusPill}
      <IconButton
        icon="columns"
        label={`Split and other actions for pane ${paneNumber}`}
        onPress={() => group.showSheet({ kind: 'paneMenu' })}
      />
      {isKeyboardVisible ? (
        <IconButton
          icon="chevrons-down"
          label="Hide keyboard"
          onPress={() => pane.focusInput('hide')}
        />
      ) : (
        menuButton
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: 0,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, marginRight: space.sm },
}));
