export default {
  hiding: {
    badge: 'Syns ännu för familjen',
    badge_unknown: 'Kan ännu synas för familjen',
    explanations: {
      pending:
        'Familjen ser det här tills din ändring har nått fram. Du behöver vara uppkopplad och inloggad.',
      refused:
        'Familjen ser fortfarande det här, och du kan inte längre dölja det själv. Be någon av dagbokens ägare om hjälp.',
      unknown:
        'Det här kommer från en säkerhetskopia och har inte synkats sedan dess. Familjen kanske ser det tills du synkar.',
    },
    pending_one:
      'Familjen ser fortfarande {{count}} sak som du har dolt eller raderat. Din ändring har inte nått fram än.',
    pending_other:
      'Familjen ser fortfarande {{count}} saker som du har dolt eller raderat. Dina ändringar har inte nått fram än.',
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
      'Familjen ser fortfarande {{names}}. Bara ägaren som lade till minnena kan dölja dem.',
    refusedItems_one:
      'Familjen ser fortfarande {{count}} sak som du inte längre kan dölja. Be någon av dagbokens ägare att dölja den.',
    refusedItems_other:
      'Familjen ser fortfarande {{count}} saker som du inte längre kan dölja. Be någon av dagbokens ägare att dölja dem.',
    acknowledge: 'Jag förstår',
    moreMemories_one: '{{count}} minne till',
    moreMemories_other: '{{count}} minnen till',
    deleted: 'Flyttat till Senast raderade. Familjen ser det tills ändringen har nått fram.',
    privateHint: 'Familjen ser det här tills ändringen har nått fram',
    recapMemories_one:
      'Ett av minnena är nu privat eller raderat. Familjen ser återblicken tills ändringen har nått fram.',
    recapMemories_other:
      '{{count}} av minnena är nu privata eller raderade. Familjen ser återblicken tills ändringarna har nått fram.',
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
