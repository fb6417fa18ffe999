import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { createNavigationTheme, createPaperTheme } from '../../theme/libraryThemes';
import { useTheme } from '../../theme/useTheme';

/** React Navigation and Paper in the app's theme. Paper's portal can navigate. */
export function LibraryProviders({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </NavigationContainer>
  );
}
