const MATERIAL_COLORS = {
  coke: '#39414B',
  ore: '#B4623F',
  slag: '#C9A36A',
  flux: '#D8D2C2',
  wood: '#8C6A43',
  hotMetalBright: '#FFD166',
  hotMetal: '#FF6A13',
  hotMetalDark: '#AB420F',
  onLightMaterial: '#1B1204',
  onDarkMaterial: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...MATERIAL_COLORS,
  background: '#F3F5F7',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EDF1',
  border: '#D9DFE6',
  inputBorder: '#7F8B99',
  text: '#121820',
  textSecondary: '#4D5967',
  textDefaultValue: '#616D7B',
  primary: '#1557C0',
  onPrimary: '#FFFFFF',
  primarySurface: '#E4EDFC',
  success: '#12683A',
  successSurface: '#DFF3E6',
  warning: '#7D4E00',
  warningSurface: '#FDEFCB',
  danger: '#B3201A',
  dangerSurface: '#FDE4E1',
  scrim: '#0D111799',
  rangeBand: '#A9B2BE',
  shell: '#2A3441',
  steel: '#7F8B99',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...MATERIAL_COLORS,
  background: '#0D1117',
  surface: '#161C24',
  surfaceMuted: '#212934',
  border: '#2A3441',
  inputBorder: '#687686',
  text: '#EEF2F6',
  textSecondary: '#A9B4C2',
  textDefaultValue: '#8E9AA9',
  primary: '#7FB2FF',
  onPrimary: '#08172E',
  primarySurface: '#172A47',
  success: '#62D692',
  successSurface: '#12301F',
  warning: '#F6C356',
  warningSurface: '#372A0B',
  danger: '#FF8F85',
  dangerSurface: '#431A17',
  scrim: '#000000B3',
  rangeBand: '#566373',
  shell: '#435060',
  steel: '#A9B4C2',
};

export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
};

export const TEXT_VARIANTS = {
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 40, lineHeight: 48 },
  tabTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 28, lineHeight: 36 },
  result: { fontFamily: FONT_FAMILIES.semibold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: FONT_FAMILIES.medium, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { card: 16, button: 12, input: 10, pill: 999 };
export const TOUCH_TARGET = { regular: 48, large: 64 };

/** The meaning of a chip, notice or icon tile. Every engine `Status` is also a tone. */
export type Tone = 'green' | 'amber' | 'red' | 'info' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  green: { foreground: 'success', background: 'successSurface' },
  amber: { foreground: 'warning', background: 'warningSurface' },
  red: { foreground: 'danger', background: 'dangerSurface' },
  info: { foreground: 'primary', background: 'primarySurface' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
};
