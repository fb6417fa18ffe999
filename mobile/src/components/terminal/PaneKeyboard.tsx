import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { relayPageInput } from '../../services/terminal/relayPageInput';
import type { TerminalPane } from '../../services/terminal/TerminalPane';
import { createThemedStyles } from '../../theme/useTheme';
import { StateView } from '../ui/StateView';
import { TerminalPage, type PageHandle } from './TerminalPage';
import { useKeyboardFocus } from './useKeyboardFocus';

/** Takes the keys for a pane on an external display, in a terminal page that gets no output. */
export function PaneKeyboard({ pane, hasKeys }: { pane: TerminalPane; hasKeys: boolean }) {
  const styles = useStyles();
  const [page, setPage] = useState<PageHandle | null>(null);
  useEffect(() => {
    pane.setInputPage(page);
    return () => pane.setInputPage(null);
  }, [pane, page]);
  useKeyboardFocus(pane, page, hasKeys);

  return (
    <>
      <TerminalPage
        accessibilityLabel="Keyboard for the external display"
        onPageChange={setPage}
        onMessage={(message) => relayPageInput(pane, message)}
      />

      <View style={styles.cover}>
        <StateView
          icon="airplay"
          title="On the external display"
          message="Tap here to type. Unplug the display to bring the terminal back."
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
}));
