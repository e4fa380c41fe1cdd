/** `cover` carries white text, `accent` is text on `tint` or white, and `highlight` lies on `cover`. */
export const THEMES = {
  plum: {
    cover: '#8A4A6E',
    accent: '#975479',
    leaf: '#C47EA3',
    tint: '#F8F0F4',
    highlight: '#FFC9A8',
  },
  forest: {
    cover: '#35594A',
    accent: '#3D6B56',
    leaf: '#8DB39B',
    tint: '#EFF4EE',
    highlight: '#EBD9A0',
  },
  sea: {
    cover: '#2C4F70',
    accent: '#35628C',
    leaf: '#86AECF',
    tint: '#EDF3F8',
    highlight: '#BFE3E0',
  },
  clay: {
    cover: '#A04F2F',
    accent: '#A04F2F',
    leaf: '#DDA076',
    tint: '#FBF2E9',
    highlight: '#FFDFA8',
  },
};

export const PRINT_COLORS = {
  paper: '#FFFFFF',
  text: '#1A1A1A',
  muted: '#696D6D',
  rule: '#D8DADA',
};

/** A book from version 1.0.0 has no theme, and a later version can have others. */
export function getThemeName({ theme }) {
  return Object.keys(THEMES).includes(theme) ? theme : 'plum';
}
