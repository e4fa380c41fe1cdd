export { PALETTES } from '@minnebo/domain/palettes.js';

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

/**
 * The sizes at which large system text stops growing. At `content`, a long word still fits on one
 * line, and at `message` it does so in a row, card or dialog.
 * `barTitle` and `control` are smaller, because bars and footers do not scroll away.
 * `compact` is for several labels in one row of a bar, and for badges on thumbnails.
 */
export const MAX_FONT_SIZES = { content: 36, message: 28, barTitle: 26, control: 24, compact: 18 };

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
