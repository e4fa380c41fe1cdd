export const DISPLAY_NAMES = {
  owner: 'Elin',
  secondOwner: 'Oskar',
  contributor: 'Jonas',
  viewer: 'Birgitta',
};

// By the memory's English title. An entry without a text is a reaction.
const FEEDBACK_BY_TITLE = {
  'The tallest tower yet': [
    { login: 'contributor' },
    { login: 'secondOwner' },
    { login: 'owner' },
    {
      login: 'contributor',
      en: 'An architect in the family! Is it still standing?',
      sv: 'En arkitekt i släkten! Står det kvar?',
    },
    { login: 'owner', en: 'It lasted until Oskar sneezed.', sv: 'Det höll tills Oskar nös.' },
    { login: 'secondOwner', en: 'I have apologised twice.', sv: 'Jag har sagt förlåt två gånger.' },
  ],
  'At breakfast': [
    { login: 'secondOwner' },
    { login: 'owner' },
    { login: 'secondOwner', en: 'That is almost a kilometre.', sv: 'Det är nästan en kilometer.' },
  ],
  'Every single puddle': [
    { login: 'contributor' },
    {
      login: 'contributor',
      en: 'I am bringing my boots on Sunday.',
      sv: 'Jag tar med stövlarna på söndag.',
    },
  ],
};

/** Returns `{ type, login, body }` for each comment and reaction. `login` is a key of DISPLAY_NAMES. */
export function listDemoFeedback(englishTitle, language) {
  return (FEEDBACK_BY_TITLE[englishTitle] ?? []).map(({ login, [language]: body }) => ({
    type: body ? 'comment' : 'reaction',
    login,
    body,
  }));
}
