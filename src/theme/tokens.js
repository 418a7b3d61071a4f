const sharedColors = {
  accent: '#FFCC00',
  onAccent: '#000000',
  live: '#D92D27',
  onCover: '#FFFFFF',
  coverButton: 'rgba(0, 0, 0, 0.35)',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  transparent: 'transparent',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  surface: '#141414',
  surfaceRaised: '#202020',
  border: '#2A2A2A',
  borderStrong: '#4A4D52',
  keyEdge: '#0A0A0A',
  text: '#FFFFFF',
  textMuted: '#A0AAB5',
  textFaint: '#6B7178',
  accentText: '#FFCC00',
  accentTint: '#262000',
  accentBorder: '#665200',
  fastestLap: '#D0A2FF',
  fastestLapTint: '#2E1A47',
  success: '#2ED573',
  successTint: '#0B2A18',
  warning: '#FFA733',
  warningTint: '#33200A',
  error: '#FF6B61',
  errorTint: '#33110F',
  info: '#6CB8FF',
  infoTint: '#0D2238',
};

export const lightColors = {
  ...sharedColors,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EDF0F4',
  border: '#E1E4E9',
  borderStrong: '#B9BFC8',
  keyEdge: '#CDD2DA',
  text: '#111111',
  textMuted: '#5F6368',
  textFaint: '#8C9096',
  accentText: '#7A6200',
  accentTint: '#FFF6CC',
  accentBorder: '#F0D567',
  fastestLap: '#7229C4',
  fastestLapTint: '#F0E4FF',
  success: '#0B7338',
  successTint: '#DDF7E7',
  warning: '#9A4F00',
  warningTint: '#FFEBD1',
  error: '#C0261C',
  errorTint: '#FDE5E3',
  info: '#0F5FAE',
  infoTint: '#E0EFFF',
};

/** A tone pairs the token of a text colour with the token of the tint behind it. */
export const TONES = {
  neutral: { color: 'textMuted', tint: 'surfaceRaised' },
  accent: { color: 'accentText', tint: 'accentTint' },
  fastestLap: { color: 'fastestLap', tint: 'fastestLapTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  error: { color: 'error', tint: 'errorTint' },
  info: { color: 'info', tint: 'infoTint' },
};

export const MEDAL_GRADIENTS = {
  gold: ['#FFE566', '#D9A400'],
  silver: ['#F1F3F5', '#9AA1A9'],
  bronze: ['#F0AE72', '#B0662A'],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { sheet: 24, card: 20, button: 14, field: 12, chip: 6, pill: 999 };
export const GUTTER = spacing.lg;
export const TOUCH_TARGET = 44;

// Android ignores fontWeight on bundled fonts, so each weight is its own family.
export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 56 },
  headline: { fontFamily: fonts.bold, fontSize: 28 },
  title: { fontFamily: fonts.bold, fontSize: 20 },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 12 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

// The largest system text scale at which the fixed-height timing rows hold two lines.
export const MAX_FONT_SCALE = 1.3;
