/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'sv', label: 'Svenska' },
];

export const LANGUAGES = LANGUAGE_OPTIONS.map(({ value }) => value);
