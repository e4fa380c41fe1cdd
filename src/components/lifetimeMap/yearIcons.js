const ICONS_BY_AGE = [
  'moon',
  'footsteps',
  'balloon',
  'color-palette',
  'extension-puzzle',
  'bicycle',
  'pencil',
  'book',
  'football',
  'telescope',
  'bonfire',
  'game-controller',
  'musical-notes',
  'headset',
  'camera',
  'train',
  'compass',
  'earth',
];

/** Returns the Ionicons name that illustrates a year without a photo. */
export function getYearIcon(ageInYears) {
  return `${ICONS_BY_AGE[ageInYears] ?? 'sparkles'}-outline`;
}
