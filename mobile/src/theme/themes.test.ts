import { DIMMED_THEMES } from './dimmedThemes';
import { THEMES } from './themes';

const TONES = ['text', 'muted', 'primary', 'success', 'warning', 'error', 'info', 'vram'];

// WCAG 2 relative luminance.
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const dimmedThemes = Object.values(DIMMED_THEMES).map((theme) => ({
  ...theme,
  name: `Dimmed ${theme.name}`,
}));

test.each([...Object.values(THEMES), ...dimmedThemes])(
  '$name has a text contrast of at least 4.5',
  ({ colors }) => {
    const pairs = [
      ['onPrimary', 'primaryFill'],
      ...TONES.flatMap((tone) =>
        ['background', 'card', 'raised'].map((surface) => [tone, surface]),
      ),
    ];
    expect(
      pairs.filter(([tone, surface]) => getContrast(colors[tone], colors[surface]) < 4.5),
    ).toEqual([]);
  },
);
