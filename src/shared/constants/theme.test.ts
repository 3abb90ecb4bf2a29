import { themes } from './theme';

const TEXT_BACKGROUNDS = {
  text: ['background', 'surface', 'surfaceMuted', 'accentBackground'],
  textSecondary: ['background', 'surface', 'surfaceMuted'],
  onPrimary: ['primary', 'danger'],
  accent: ['background', 'surface', 'accentBackground'],
  success: ['background', 'surface'],
  danger: ['background', 'surface', 'dangerBackground'],
  onAvatar: ['avatarBackground'],
  mapLabel: ['mapLand'],
};

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.values(themes))(
  'gives all text a contrast of 4.5:1 in the $name theme',
  ({ colors }) => {
    const failingPairs = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
      backgrounds
        .filter((background) => getContrastRatio(colors[text], colors[background]) < 4.5)
        .map((background) => `${text} on ${background}`),
    );

    expect(failingPairs).toEqual([]);
  },
);
