export type ThemeName = 'light' | 'dark' | 'immersive';

const lightColors = {
  background: '#F6F2E9',
  surface: '#FFFCF6',
  surfaceMuted: '#ECE6D8',
  border: '#E0D9C8',
  /** Outlines and tracks of controls, which need 3:1 contrast. */
  borderStrong: '#848B7C',
  text: '#22362B',
  textSecondary: '#55665A',
  primary: '#2C4A39',
  onPrimary: '#FFFCF6',
  accent: '#9A5218',
  accentBackground: '#F5E4CC',
  success: '#2A7040',
  danger: '#A8362A',
  dangerBackground: '#F8E2DC',
  avatarBackground: '#CFDCC6',
  onAvatar: '#22362B',
  ring: '#B4B8A9',
  backdrop: 'rgba(20, 25, 21, 0.45)',
  mapLand: '#EFE9DA',
  mapWater: '#CEDFE2',
  mapGrid: 'rgba(85, 102, 90, 0.09)',
  mapLabel: '#55665A',
  mapArea: 'rgba(44, 74, 57, 0.16)',
  mapPinFrame: '#FFFCF6',
  mapPosition: '#2F7BD9',
  mapPositionHalo: 'rgba(47, 123, 217, 0.16)',
  /** These four lie over photos, so they are the same in every theme. */
  scrim: 'rgba(14, 18, 15, 0.68)',
  scrimLight: 'rgba(14, 18, 15, 0.3)',
  onPhoto: '#FFFFFF',
  onPhotoInverse: '#22362B',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#141915',
  surface: '#1D241F',
  surfaceMuted: '#28312A',
  border: '#2E3830',
  borderStrong: '#6B786D',
  text: '#ECEFE6',
  textSecondary: '#A6B2A7',
  primary: '#B5D3B4',
  onPrimary: '#141915',
  accent: '#E5AB6B',
  accentBackground: '#3A2C1B',
  success: '#7CCB8F',
  danger: '#F0978A',
  dangerBackground: '#3B211D',
  ring: '#4C574E',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  mapLand: '#222A23',
  mapWater: '#0F1D23',
  mapGrid: 'rgba(166, 178, 167, 0.08)',
  mapLabel: '#A6B2A7',
  mapArea: 'rgba(181, 211, 180, 0.16)',
  mapPinFrame: '#46534A',
  mapPosition: '#6AA9F4',
  mapPositionHalo: 'rgba(106, 169, 244, 0.2)',
};

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Colors;
}

/** `immersive` is the always-dark theme of the camera, Compare and the photo viewer. */
export const themes: Record<ThemeName, Theme> = {
  light: { name: 'light', isDark: false, colors: lightColors },
  dark: { name: 'dark', isDark: true, colors: darkColors },
  immersive: { name: 'immersive', isDark: true, colors: { ...darkColors, background: '#0E120F' } },
};

export const seasonColors = {
  winter: '#8FA9B8',
  spring: '#D99AA8',
  summer: '#5E9455',
  autumn: '#D08A36',
} as const;

/** The onboarding illustration. `foliage` runs from shade to light. */
export const illustrationColors = {
  bark: '#4A3B2F',
  seasons: {
    spring: {
      sky: '#D8E8EC',
      sun: '#FFF8E3',
      hill: '#B9D3A0',
      ground: '#93BA74',
      foliage: ['#CF8497', '#E8B1BE', '#FAE0E4'],
    },
    summer: {
      sky: '#BBDCEA',
      sun: '#FFF3C4',
      hill: '#9CC283',
      ground: '#6FA35C',
      foliage: ['#3B6B42', '#5E9455', '#8DB96E'],
    },
    autumn: {
      sky: '#F5E0BF',
      sun: '#FFF6E0',
      hill: '#D5BC80',
      ground: '#B39A58',
      foliage: ['#A9501F', '#D08A36', '#EDB857'],
    },
    winter: { sky: '#B4C7D3', sun: '#E9F0F3', hill: '#DCE6EB', ground: '#F7FAFB', foliage: [] },
  },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 40 } as const;
export const radii = { small: 10, control: 14, card: 20, sheet: 28, pill: 999 } as const;
export const sizes = {
  touchTarget: 44,
  button: 52,
  icon: 20,
  iconStroke: 1.9,
  minStageHeight: 220,
} as const;
export const opacities = { pressed: 0.65, disabled: 0.4 } as const;
export const durationsMs = { short: 150, medium: 250 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  /** The pale ring outlines a control on the dark map, where a shadow does not show. */
  floating: '0 4px 14px rgba(20, 25, 21, 0.14), 0 0 0 1px rgba(236, 239, 230, 0.18)',
  pin: '0 2px 6px rgba(20, 25, 21, 0.28)',
} as const;

export const fonts = {
  serif: 'Newsreader_500Medium',
  serifItalic: 'Newsreader_400Regular_Italic',
} as const;

/** The limit for headings, bars and labels over photos. Other text follows the system beyond it. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 26 },
  cardTitle: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 23 },
  italic: { fontFamily: fonts.serifItalic, fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;
