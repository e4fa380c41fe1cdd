/** Each `label` is in its own language, so a user can find it whatever the current language is. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'sv', label: 'Svenska' },
];

export const LANGUAGES = LANGUAGE_OPTIONS.map(({ value }) => value);
