import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { createNoticeSlotStore, NoticeSlotContext } from '../../hooks/useNoticeSlot';
import { createNavigationTheme, createPaperTheme } from '../../theme/libraryThemes';
import { useTheme } from '../../theme/useTheme';

/** React Navigation and Paper in the app's theme. Paper's portal can navigate. */
export function LibraryProviders({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const [noticeSlots] = useState(createNoticeSlotStore);
  return (
    <NavigationContainer theme={navigationTheme}>
      <NoticeSlotContext value={noticeSlots}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </NoticeSlotContext>
    </NavigationContainer>
  );
}
