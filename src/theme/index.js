export const colors = {
  primary: '#B53A0B',
  primaryText: '#A23309',
  primaryTint: '#FBE9E0',
  primaryMuted: '#F0C3AD',
  onPrimary: '#FFFFFF',
  page: '#FAF6F3',
  surface: '#FFFFFF',
  fieldFill: '#F4EEEA',
  divider: '#F1EAE5',
  border: '#C9BDB6',
  swatchEdge: 'rgba(35, 23, 19, 0.18)',
  text: '#231713',
  textSecondary: '#6E5F58',
  iconMuted: '#968880',
  danger: '#B42318',
  dangerTint: '#FDE7E4',
  success: '#0B6B3F',
  warning: '#8A4B08',
  heroStart: '#2B1710',
  heroEnd: '#6B2810',
  onHeroSecondary: '#F0CDBC',
  onDarkFill: 'rgba(255, 255, 255, 0.14)',
  onDarkAccent: '#FDB592',
  onDarkSuccess: '#6CE9A6',
  onDarkDanger: '#FDA29B',
  inverseSurface: '#231713',
  backdrop: 'rgba(35, 23, 19, 0.52)',
  transparent: 'transparent',
};

export const tones = {
  primary: { text: colors.primaryText, fill: colors.primaryTint },
  neutral: { text: '#5A4D47', fill: '#EFEAE6' },
  info: { text: '#1D4CB8', fill: '#DEEAFE' },
  success: { text: colors.success, fill: '#D5F5E3' },
  warning: { text: colors.warning, fill: '#FEF0C7' },
  danger: { text: colors.danger, fill: colors.dangerTint },
  destructive: { text: colors.onPrimary, fill: colors.danger },
};

// Scan outlines are drawn over photos, so each section has a bright hue of its own.
export const outlineColors = {
  spokes: '#22D3EE',
  lip: '#FB923C',
  face: '#A3E635',
  barrel: '#C084FC',
};

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  page: 16,
};

export const radii = {
  hero: 32,
  sheet: 24,
  card: 16,
  control: 14,
  chip: 12,
  pill: 999,
};

export const sizes = { touchTarget: 44, control: 52 };

// One family per weight: on Android, fontWeight replaces an asset font with the system font.
export const fonts = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 32 },
  header: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  chip: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16 },
};

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(35, 23, 19, 0.07)' },
  header: { boxShadow: '0 2px 10px rgba(35, 23, 19, 0.07)' },
  bar: { boxShadow: '0 -2px 12px rgba(35, 23, 19, 0.09)' },
  floating: { boxShadow: '0 8px 20px rgba(35, 23, 19, 0.22)' },
};

export const durationsMs = { enter: 220, exit: 160 };
