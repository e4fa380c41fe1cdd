// Colours that lie on photos or on the dark gradient, and so are the same in both themes.
const FIXED_COLORS = {
  onStrong: '#FFFFFF',
  onStrongMuted: '#EFE6EB',
  onStrongFaint: 'rgba(255,255,255,0.12)',
  highlight: '#FFC9A8',
  gradientStart: '#1A1A1A',
  gradientEnd: '#8A4A6E',
  scrim: 'rgba(0,0,0,0.55)',
  viewerBackground: '#000000',
  recording: '#E5484D',
};

export const PALETTES = {
  light: {
    ...FIXED_COLORS,
    background: '#F5F5F5',
    surface: '#FFFFFF',
    surfaceMuted: '#EEEEEE',
    surfaceStrong: '#1A1A1A',
    surfaceStrongBorder: '#1A1A1A',
    text: '#1A1A1A',
    textMuted: '#696D6D',
    accent: '#975479',
    accentInverse: '#C47EA3',
    onAccent: '#FFFFFF',
    warning: '#B15003',
    success: '#127C3F',
    danger: '#BB4246',
    outline: '#878A8A',
    outlineSubtle: '#C4C7C7',
    divider: 'rgba(196,199,199,0.3)',
  },
  dark: {
    ...FIXED_COLORS,
    background: '#121316',
    surface: '#1C1E22',
    surfaceMuted: '#2A2D33',
    surfaceStrong: '#26292F',
    surfaceStrongBorder: '#72767D',
    text: '#F0F1F2',
    textMuted: '#9BA0A6',
    accent: '#C47EA3',
    accentInverse: '#975479',
    onAccent: '#121316',
    warning: '#F59A66',
    success: '#5BBB78',
    danger: '#EE8080',
    outline: '#72767D',
    outlineSubtle: '#3A3D44',
    divider: 'rgba(255,255,255,0.08)',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const CORNER_RADII = { icon: 12, input: 16, tile: 20, card: 24, sheet: 32, pill: 999 };
export const CONTROL_SIZES = { minimum: 44, regular: 56, floating: 64 };

/** Bottom padding that keeps the end of a list clear of the floating button. */
export const FLOATING_BUTTON_INSET = 112;

export const FONT_FAMILIES = {
  regular: 'WorkSans_400Regular',
  semiBold: 'WorkSans_600SemiBold',
  bold: 'WorkSans_700Bold',
};

export const TEXT_VARIANTS = {
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: FONT_FAMILIES.semiBold,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.regular },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.semiBold },
  title: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.3 },
  display: { fontSize: 32, lineHeight: 38, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.6 },
};

/** Returns a six-digit hex colour at 15% opacity. */
export function getTint(hexColor) {
  return `${hexColor}26`;
}
