export default {
  hiding: {
    badge: 'Syns ännu för familjen',
    badge_unknown: 'Kan ännu synas för familjen',
    explanations: {
      pending:
        'Familjen ser det här tills din ändring har skickats. Du behöver vara uppkopplad och inloggad.',
      refused:
        'Familjen ser fortfarande det här, eftersom du inte längre kan dölja det. Be en ägare till dagboken att göra det.',
      unknown:
        'Det här kommer från en säkerhetskopia och har inte synkats sedan dess. Familjen kanske ser det tills du synkar.',
    },
    pending_one:
      'Familjen ser fortfarande {{count}} sak som du har dolt eller raderat. Ändringen har inte skickats än.',
    pending_other:
      'Familjen ser fortfarande {{count}} saker som du har dolt eller raderat. Ändringarna har inte skickats än.',
    unknown_one: 'Tills du synkar kanske familjen ser {{count}} sak som du har dolt eller raderat.',
    unknown_other:
      'Tills du synkar kanske familjen ser {{count}} saker som du har dolt eller raderat.',
    refused_one:
      'Familjen ser fortfarande {{names}}. Du kan inte längre dölja minnet, men det kan dagbokens ägare.',
    refused_other:
      'Familjen ser fortfarande {{names}}. Du kan inte längre dölja minnena, men det kan dagbokens ägare.',
    refused_owner_one:
      'Familjen ser fortfarande {{names}}. Den som skrev minnet är nu ägare och den enda som kan dölja det.',
    refused_owner_other:
      'Familjen ser fortfarande {{names}}. En ägares minnen kan bara döljas av ägaren själv.',
    refusedItems_one:
      'Familjen ser fortfarande {{count}} sak som du inte längre kan dölja. Be en ägare till dagboken att dölja den.',
    refusedItems_other:
      'Familjen ser fortfarande {{count}} saker som du inte längre kan dölja. Be en ägare till dagboken att dölja dem.',
    acknowledge: 'Jag förstår',
    moreMemories_one: '{{count}} minne till',
    moreMemories_other: '{{count}} minnen till',
    deleted: 'Flyttat till Senast raderade. Familjen ser det tills ändringen har skickats.',
    privateHint: 'Familjen ser det här tills ändringen har skickats',
    recapMemories_one:
      'Ett av minnena är nu privat eller raderat. Återblicken döljs när ändringen har skickats.',
    recapMemories_other:
      '{{count}} av minnena är nu privata eller raderade. Återblicken döljs när ändringarna har skickats.',
    disconnection_one:
      'Familjen ser fortfarande {{count}} sak som du har dolt eller raderat. Ändringen skickas bara när du är uppkopplad och inloggad på dagbokens konto.',
    disconnection_other:
      'Familjen ser fortfarande {{count}} saker som du har dolt eller raderat. Ändringarna skickas bara när du är uppkopplad och inloggad på dagbokens konto.',
  },
  authorLoss: {
    unknownAuthor: 'Någon annan',
    delete: {
      title: 'Vill du radera någon annans minne?',
      message:
        '{{name}} lade till minnet och blir också av med det. Bara du kan återställa det från Senast raderade.',
      confirm: 'Radera minnet',
    },
    hide: {
      title: 'Vill du dölja någon annans minne?',
      message: '{{name}} lade till minnet och blir också av med det. Bara du kan dela det igen.',
      confirm: 'Gör privat',
    },
  },
};
