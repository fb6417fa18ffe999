import type { ThemeId } from '../types/settings';
import { THEMES, type Theme } from './themes';

// Enough of a hue stays to tell two lines of a chart apart.
const HUE_FRACTION = 0.3;

/** Both colours must be `#RRGGBB`. */
function mixColors(hue: string, grey: string): string {
  const channels = [1, 3, 5].map((index) => {
    const readChannel = (color: string) => parseInt(color.slice(index, index + 2), 16);
    const value = HUE_FRACTION * readChannel(hue) + (1 - HUE_FRACTION) * readChannel(grey);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function dimTheme(theme: Theme): Theme {
  const colors = { ...theme.colors, text: theme.colors.muted };
  for (const tone of ['primary', 'success', 'warning', 'info', 'vram'] as const)
    colors[tone] = mixColors(colors[tone], colors.muted);
  return { ...theme, colors };
}

export const DIMMED_THEMES = Object.fromEntries(
  Object.values(THEMES).map((theme) => [theme.id, dimTheme(theme)]),
) as Record<ThemeId, Theme>;
