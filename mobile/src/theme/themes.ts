import type { ThemeId } from '../types/settings';

export interface ThemeColors {
  background: string;
  card: string;
  raised: string;
  border: string;
  strongBorder: string;
  text: string;
  muted: string;
  /** Background of primary controls, under `onPrimary`. */
  primaryFill: string;
  onPrimary: string;
  /** Primary text and icons. */
  primary: string;
  success: string;
  warning: string;
  error: string;
  info: string;
  vram: string;
}

/** The colours that have a contrast of at least 4.5:1 on every surface. */
export type Tone = 'text' | 'muted' | 'primary' | 'success' | 'warning' | 'error' | 'info' | 'vram';

export interface Theme {
  id: ThemeId;
  name: string;
  isDark: boolean;
  colors: ThemeColors;
}

export const SCRIM_COLOR = '#00000099';

export const THEMES: Record<ThemeId, Theme> = {
  slate: {
    id: 'slate',
    name: 'Slate',
    isDark: true,
    colors: {
      background: '#0F172A',
      card: '#1B2336',
      raised: '#243044',
      border: '#334155',
      strongBorder: '#475569',
      text: '#F8FAFC',
      muted: '#94A3B8',
      primaryFill: '#2563EB',
      onPrimary: '#FFFFFF',
      primary: '#60A5FA',
      success: '#22C55E',
      warning: '#F59E0B',
      error: '#F87171',
      info: '#22D3EE',
      vram: '#A78BFA',
    },
  },
  dracula: {
    id: 'dracula',
    name: 'Dracula',
    isDark: true,
    colors: {
      background: '#21222C',
      card: '#282A36',
      raised: '#343746',
      border: '#44475A',
      strongBorder: '#6272A4',
      text: '#F8F8F2',
      muted: '#AEB6D6',
      primaryFill: '#7B4FD0',
      onPrimary: '#FFFFFF',
      primary: '#C9A5FB',
      success: '#50FA7B',
      warning: '#FFB86C',
      error: '#FF8A8A',
      info: '#8BE9FD',
      vram: '#FF92D0',
    },
  },
  nord: {
    id: 'nord',
    name: 'Nord',
    isDark: true,
    colors: {
      background: '#242933',
      card: '#2E3440',
      raised: '#3B4252',
      border: '#434C5E',
      strongBorder: '#616E88',
      text: '#ECEFF4',
      muted: '#B4BDCD',
      primaryFill: '#4A6E9C',
      onPrimary: '#FFFFFF',
      primary: '#88C0D0',
      success: '#A3BE8C',
      warning: '#EBCB8B',
      error: '#EE9FA6',
      info: '#8FBCBB',
      vram: '#CFA9C8',
    },
  },
  tokyoNight: {
    id: 'tokyoNight',
    name: 'Tokyo Night',
    isDark: true,
    colors: {
      background: '#1A1B26',
      card: '#1F2335',
      raised: '#292E42',
      border: '#3B4261',
      strongBorder: '#545C7E',
      text: '#C0CAF5',
      muted: '#9AA5CE',
      primaryFill: '#3D59A1',
      onPrimary: '#FFFFFF',
      primary: '#7AA2F7',
      success: '#9ECE6A',
      warning: '#E0AF68',
      error: '#F7768E',
      info: '#7DCFFF',
      vram: '#BB9AF7',
    },
  },
  solarizedLight: {
    id: 'solarizedLight',
    name: 'Solarized Light',
    isDark: false,
    colors: {
      background: '#FDF6E3',
      card: '#FFFCF3',
      raised: '#EEE8D5',
      border: '#DDD5BC',
      strongBorder: '#93A1A1',
      text: '#073642',
      muted: '#52666D',
      primaryFill: '#1B6AA5',
      onPrimary: '#FFFFFF',
      primary: '#17639B',
      success: '#4A6B00',
      warning: '#855A00',
      error: '#B8221F',
      info: '#126B65',
      vram: '#A8286B',
    },
  },
};
