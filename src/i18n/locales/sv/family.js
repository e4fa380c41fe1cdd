export default {
  family: {
    shared: 'Delad dagbok',
    formerJournal: 'Tidigare dagbok',
    notShared: 'Inte delad',
    inviteHint: 'Låt {{name, possessive}} närmaste följa med.',
    emptyTitle: 'Ingen är inbjuden än',
    emptyMessage:
      'Du väljer vem som får titta och vem som får lägga till minnen. Det du gör privat delas aldrig.',
    members: 'Medlemmar',
    pendingInvites: 'Har inte gått med än',
    you: '{{memberName}} (du)',
    role: 'Vad får personen göra?',
    roles: { owner: 'Ägare', contributor: 'Medskribent', viewer: 'Läsare' },
    roleHints: {
      owner: 'Sköter dagboken tillsammans med dig',
      contributor: 'Ser delade minnen, lägger till egna, ger hjärtan och kommenterar',
      viewer: 'Ser delade minnen och återblickar, men kan inte ge hjärtan eller kommentera',
    },
    remove: 'Ta bort åtkomst',
    removeTitle: 'Ta bort {{memberName}}?',
    removeMessage:
      '{{memberName}} kan från och med nu inte se {{name, possessive}} dagbok. Minnen som personen har delat finns kvar hos dig.',
    join: 'Gå med via kod',
    joinHint: 'Om du är inbjuden',
    leave: 'Lämna {{name, possessive}} dagbok',
    leaveTitle: 'Lämna {{name, possessive}} dagbok?',
    leaveMessage:
      'Familjens minnen tas bort från telefonen, och du behöver en ny inbjudan för att komma tillbaka. Minnen som du har delat finns kvar i dagboken.',
    leaveConfirm: 'Lämna',
    leaveUnsyncedTitle: 'Familjen har inte fått din ändring',
    leaveUnsyncedMessage:
      'Familjen har fortfarande ett minne som du har raderat eller gjort privat. Synka först, annars blir det kvar i deras dagbok.',
    leaveUnsyncedConfirm: 'Lämna ändå',
    signedOut:
      'Så länge du är utloggad når dina ändringar inte fram. Gör du ett minne privat ser familjen det ändå.',
    signInAndSync: 'Logga in och synka',
    syncDisabled: 'Synken är avstängd, så du och familjen får inte varandras nya minnen.',
    enableSync: 'Slå på synk',
    outdated: 'Listan kanske inte stämmer längre. {{reason}}',
  },
  owners: {
    primary: 'Huvudägare',
    makePrimary: 'Gör till huvudägare',
    promotion: {
      title: 'Göra {{memberName}} till ägare?',
      message:
        'Kontrollera att det är rätt person:\n{{email}}\n\nEn ägare kan ändra {{name, possessive}} profil, bjuda in och ta bort medlemmar och exportera allt som är delat. Dina privata minnen och brev är fortfarande bara dina.',
      confirm: 'Gör till ägare',
    },
    demotion: {
      title: 'Ta bort {{memberName}} som ägare?',
      message:
        '{{memberName}} är kvar i familjen och behåller sina egna minnen och brev, men sköter inte längre {{name, possessive}} dagbok. Har personen Premium slutar det gälla för dagboken.',
      confirm: 'Ändra roll',
    },
    transfer: {
      title: 'Lämna över till {{memberName}}?',
      message:
        '{{email}} blir huvudägare och den enda som kan ta bort ägare, även dig, och radera eller lämna tillbaka {{name, possessive}} dagbok.\n\nDu är kvar som ägare. Dina privata minnen och brev följer inte med.',
      confirm: 'Lämna över',
      done: '{{memberName}} är nu huvudägare',
    },
    offer: 'Lämna över {{name, possessive}} dagbok till {{memberName}}',
    offerHint: 'Annars behåller de andra bara det de själva har skrivit',
    notPrimaryTitle: 'Dagboken finns kvar hos familjen',
    notPrimaryMessage:
      'Bara huvudägaren kan radera {{name, possessive}} dagbok. Du kan lämna den på fliken Familj.',
    openFamily: 'Gå till Familj',
    lettersOnly: 'Bara dagbokens ägare kan skriva brev till {{name}}.',
    recapSender:
      '{{memberName}} har skickat den här återblicken och är den enda som kan ändra den. Familjen får bara en för de här dagarna.',
    openSentRecap: 'Visa den',
  },
  siblingMembers: {
    title: 'Lägg till från ett syskon',
    hint: 'De behöver ingen ny inbjudan',
    label: 'Vilka ska få se {{name, possessive}} dagbok?',
    empty: 'Det finns ingen att lägga till',
    ownerHint: 'En ägare börjar som medskribent. Sedan kan du göra personen till ägare även här.',
    submit: 'Lägg till i dagboken',
    syncAndSubmit: 'Synka och lägg till',
    added_one: '{{count}} person har lagts till',
    added_other: '{{count}} personer har lagts till',
  },
  invite: {
    title: 'Bjud in familjen',
    signInTitle: 'Logga in för att bjuda in',
    signInMessage:
      'Allt som behövs är din e-postadress. Inget i {{name, possessive}} dagbok delas förrän du bjuder in någon.',
    syncNotice:
      'När du bjuder in slår vi på synk och sparar hela din dagbok på kontot {{email}}. Familjen ser bara det du delar.',
    earlierMemories: 'Minnen du redan har sparat',
    earlierOptions: { shared: 'Dela dem', private: 'Håll dem privata' },
    earlierHints: {
      shared: 'Familjen ser det som hänt hittills.',
      private: 'Du kan dela dem ett i taget senare. Tills dess tas de inte med i nya återblickar.',
    },
    newMemoriesHint: 'Nya minnen delas om du inte gör dem privata.',
    namePlaceholder: 'T.ex. Mamma',
    submit: 'Skapa inbjudan',
    syncAndSubmit: 'Synka och bjud in',
    preparing: 'Gör i ordning dagboken',
    readyTitle: 'Din inbjudan är klar',
    readyMessage:
      'Skicka den till en person. Den som först använder länken eller koden kommer med.',
    code: 'Inbjudningskod',
    validity: 'Gäller en gång, till {{expiresAt, dayAndMonth}}',
    share: 'Dela inbjudan',
    message:
      'Du är inbjuden till {{name, possessive}} dagbok i Minnebo.\n\n{{inviteUrl}}\n\nÖppna länken i telefonen eller ange koden {{code}} i appen. Den kan användas en gång, senast den {{expiresAt, longDate}}.',
    summary: '{{roleName}} · till {{expiresAt, dayAndMonth}}',
    pendingTitle: 'Oanvänd inbjudan',
    cancel: 'Ta tillbaka inbjudan',
    cancelTitle: 'Ta tillbaka inbjudan?',
    cancelMessage:
      'Länken och koden slutar fungera. Har någon just använt dem kan personen inte längre se dagboken.',
    keep: 'Behåll inbjudan',
  },
  join: {
    title: 'Gå med i en dagbok',
    codeHint: 'Du kan också klistra in hela länken.',
    signIn: 'Logga in för att gå med',
    uploadTitle: 'Synk slås på när du går med',
    uploadMessages: {
      ownJournal:
        'Då sparas även din egen dagbok på kontot {{email}}, med privata minnen och brev. Familjen du går med i kan inte se den.',
      otherAccount:
        'Telefonen synkades senast med ett annat konto. Dagboken i den sparas på kontot {{email}}, med privata minnen och brev.',
    },
    uploadConfirm: 'Synka och gå med',
  },
  ownMemories: {
    title: 'Mina minnen',
    open: 'Visa mina minnen',
    explanation:
      'Du kan radera dina privata minnen. Vill du dölja ett som du har delat får du be dagbokens ägare.',
    emptyTitle: 'Du har inga minnen kvar här',
  },
  accessRemoved: {
    message_zero:
      'Du kan inte längre öppna {{name, possessive}} dagbok. Be ägaren om en ny inbjudan om du vill komma tillbaka.',
    message_one:
      'Du kan inte längre öppna {{name, possessive}} dagbok. Minnet du lade till finns kvar i telefonen.',
    message_other:
      'Du kan inte längre öppna {{name, possessive}} dagbok. De {{count}} minnen du lade till finns kvar i telefonen.',
    export: 'Exportera mina minnen',
    exportAll: 'Exportera det jag har skrivit',
    letters: 'Visa mina brev',
    deleteLetters_one: 'Ditt brev raderas för gott, även från ditt konto och dina andra telefoner.',
    deleteLetters_other:
      'Dina {{count}} brev raderas för gott, även från ditt konto och dina andra telefoner.',
    delete: 'Ta bort dagboken',
    deleteTitle: 'Ta bort {{name, possessive}} dagbok?',
    deleteMessage_zero: 'Du kan gå med igen om du får en ny inbjudan.',
    deleteMessage_one:
      'Minnet du lade till raderas från telefonen. Är det privat eller nyligen raderat försvinner det vid nästa synk för gott även från ditt konto och dina andra telefoner. Om familjen kan se det har de det kvar. Exportera det först om du vill behålla det.',
    deleteMessage_other:
      'De {{count}} minnen du lade till raderas från telefonen. Privata och nyligen raderade minnen försvinner vid nästa synk för gott även från ditt konto och dina andra telefoner. Familjen har kvar dem som de kan se. Exportera minnena först om du vill behålla dem.',
    deleteConfirm: 'Ta bort',
  },
  report: {
    title: 'Anmäl minne',
    disclosureTitle: 'Det här lämnar telefonen',
    content:
      'Anledningen, ditt meddelande och minnets rubrik och text skickas till dem som driver Minnebo.',
    contentWithImage:
      'Anledningen, ditt meddelande, minnets rubrik och text och en liten kopia av den första bilden skickas till dem som driver Minnebo.',
    withEmail: 'De ser också din adress, {{email}}.',
    withoutEmail:
      'Varken namn eller e-postadress följer med, om du inte loggar in innan anmälan skickas.',
    reason: 'Anledning',
    reasons: {
      inappropriate: 'Olämpligt innehåll',
      wrong: 'Felaktiga uppgifter',
      other: 'Något annat',
    },
    note: 'Meddelande',
    notePlaceholder: 'Valfritt',
    submit: 'Skicka anmälan',
    sent: 'Anmälan har skickats',
    queued: 'Anmälan är sparad. Vi skickar den så fort vi får kontakt.',
    alreadySent: 'Du anmälde minnet den {{sentAt, longDate}}.',
    alreadyQueued: 'Du har redan anmält minnet. Den anmälan väntar på att skickas.',
  },
  errors: {
    already_shared:
      'En annan ägare har redan skickat en återblick för samma dagar, så den här stannar hos dig.',
    quota_exceeded_transfer:
      'Dagboken får inte plats på personens konto, så den är fortfarande din.',
    members_required: 'Välj minst en person.',
    earlierVisibility_required: 'Välj om familjen ska få se dina tidigare minnen.',
    privacy_not_synced:
      'Inbjudan får vänta: ett minne som du har gjort privat eller raderat är inte synkat än. Tryck på Försök igen på tidslinjen och bjud sedan in på nytt.',
    invite_code_length: 'En inbjudningskod har {{length}} bokstäver och siffror.',
    reason_required: 'Välj en anledning.',
  },
};
