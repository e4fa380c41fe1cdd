export default {
  family: {
    unnamedMember: 'Familjemedlem',
  },
  join: {
    heading: 'Följ med i vardagen',
    message: 'Med en inbjudan ser du de minnen som familjen delar.',
    namePlaceholder: 'T.ex. Mormor',
    accountHint: 'Du går med som {{email}}. Dagbokens ägare ser adressen.',
    submit: 'Gå med',
  },
  accessRemoved: {
    title: 'Åtkomsten har tagits bort',
  },
  errors: {
    invalid_invite_unknown:
      'Det finns ingen inbjudan med den koden. Kontrollera den och försök igen.',
    invalid_invite_used: 'Inbjudan har redan använts eller tagits tillbaka. Be om en ny.',
    invalid_invite_expired: 'Inbjudan har gått ut. Be om en ny.',
    invalid_invite_alreadyMember: 'Du är redan med i den här dagboken.',
  },
};
