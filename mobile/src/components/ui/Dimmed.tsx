import type { ReactNode } from 'react';

import { DIMMED_THEMES } from '../../theme/dimmedThemes';
import { ThemeContext, useTheme } from '../../theme/useTheme';

/** Greys stale content. Opacity would take its text below a contrast of 4.5. */
export function Dimmed({ isDimmed, children }: { isDimmed: boolean; children: ReactNode }) {
  const theme = useTheme();
  return <ThemeContext value={isDimmed ? DIMMED_THEMES[theme.id] : theme}>{children}</ThemeContext>;
}
