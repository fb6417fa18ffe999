import type { ThemeId } from '../types/settings';
import type { TerminalColors } from '../types/terminalPage';
import type { Theme } from './themes';

// Black, red, green, yellow, blue, magenta, cyan and white; then their bright forms.
// prettier-ignore
const ANSI_PALETTES: Record<ThemeId, string[]> = {
  slate: [
    '#1E293B', '#F87171', '#22C55E', '#F59E0B', '#60A5FA', '#A78BFA', '#22D3EE', '#CBD5E1',
    '#64748B', '#FCA5A5', '#4ADE80', '#FCD34D', '#93C5FD', '#C4B5FD', '#67E8F9', '#F8FAFC',
  ],
  dracula: [
    '#21222C', '#FF5555', '#50FA7B', '#F1FA8C', '#BD93F9', '#FF79C6', '#8BE9FD', '#F8F8F2',
    '#6272A4', '#FF6E6E', '#69FF94', '#FFFFA5', '#D6ACFF', '#FF92DF', '#A4FFFF', '#FFFFFF',
  ],
  nord: [
    '#3B4252', '#BF616A', '#A3BE8C', '#EBCB8B', '#81A1C1', '#B48EAD', '#88C0D0', '#E5E9F0',
    '#4C566A', '#BF616A', '#A3BE8C', '#EBCB8B', '#81A1C1', '#B48EAD', '#8FBCBB', '#ECEFF4',
  ],
  tokyoNight: [
    '#15161E', '#F7768E', '#9ECE6A', '#E0AF68', '#7AA2F7', '#BB9AF7', '#7DCFFF', '#A9B1D6',
    '#414868', '#F7768E', '#9ECE6A', '#E0AF68', '#7AA2F7', '#BB9AF7', '#7DCFFF', '#C0CAF5',
  ],
  solarizedLight: [
    '#073642', '#DC322F', '#859900', '#B58900', '#268BD2', '#D33682', '#2AA198', '#EEE8D5',
    '#586E75', '#CB4B16', '#859900', '#B58900', '#268BD2', '#6C71C4', '#2AA198', '#FDF6E3',
  ],
};

export function getTerminalColors({ id, isDark, colors }: Theme): TerminalColors {
  return {
    background: colors.background,
    foreground: colors.text,
    accent: colors.primary,
    searchMatch: isDark ? '#7C5A10' : '#F5D76E',
    ansi: ANSI_PALETTES[id],
  };
}
