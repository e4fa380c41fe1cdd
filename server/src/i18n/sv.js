export default {
  invitePage: {
    title: 'Du är inbjuden',
    subtitle: 'Någon som står dig nära vill dela ett barns minnen med dig.',
    browserTitle: 'Utan app',
    browserMessage: 'Se foton och videor direkt här. Allt du behöver är en e-postadress.',
    continue: 'Fortsätt i webbläsaren',
    appTitle: 'Med appen',
    openApp: 'Öppna i Minnebo',
    instructions: 'Öppnas inte appen? Installera Minnebo på din telefon och ange den här koden:',
    validity:
      'En inbjudan gäller i 7 dagar och kan användas en gång. Bara de som är inbjudna kan se dagboken.',
  },
  familyPage: {
    title: '{{name, possessive}} dagbok',
    open: 'Öppna dagboken',
    deviceName: 'Webbläsare',
    signedInAs: 'Inloggad som {{email}}',
    children: 'Dagböcker',
    sections: { memories: 'Minnen', recaps: 'Återblickar', email: 'Mejl' },
    noJournalTitle: 'Ingen dagbok här än',
    noJournalMessage:
      'Öppna länken i din inbjudan för att gå med i en dagbok. Gick du med under en annan e-postadress? Logga ut och använd den.',
    empty: {
      memories: 'Inget har delats än. Nya minnen dyker upp här.',
      recaps: 'Inga återblickar än. De du får dyker upp här.',
      new: 'Det finns inget nytt just nu.',
    },
    newTitle: 'Nytt sedan förra mejlet',
    showAll: 'Visa alla minnen',
    showOlder: 'Visa äldre',
    openPhoto: 'Visa i full storlek',
    saveVideo: 'Spara videon',
    missingFile: 'Fotot, videon eller inspelningen har inte kommit fram än.',
    hearts_one: 'Ett hjärta från {{names, list}}',
    hearts_other: 'Hjärtan från {{names, list}}',
    commentHint: 'Alla i dagboken kan läsa den.',
    deleteComment: 'Radera',
    saveFrequency: 'Spara mitt val',
    frequencySaved: 'Ditt val är sparat.',
  },
  codeMessage: {
    validity: 'Koden gäller i 10 minuter och kan bara användas en gång. Dela den inte med någon.',
    signIn: {
      subject: 'Din inloggningskod till Minnebo',
      title: 'Här är din kod',
      subtitle: 'Skriv in den i Minnebo för att logga in.',
      footer: 'Om du inte har bett om en kod kan du bortse från det här mejlet.',
    },
    emailChange: {
      subject: 'Bekräfta din nya adress i Minnebo',
      title: 'Här är din kod',
      subtitle: 'Skriv in den i appen för att byta kontots adress till {{newEmail}}.',
      footer:
        'Inget ändras utan koden. Om du använder Minnebo och inte har bett om den kan du gå till Inställningar, Konto, Enheter och logga ut dem du inte känner igen.',
    },
    accountDeletion: {
      subject: 'Din kod för att radera ditt Minnebo-konto',
      title: 'Här är din kod',
      subtitle: 'Skriv in den på sidan för att radera ditt konto för gott.',
      footer: 'Har du inte bett om den kan du bortse från mejlet. Inget raderas utan koden.',
    },
  },
  recapMessage: {
    titles: {
      week: '{{name, possessive}} vecka',
      month: '{{name, possessive}} månad',
      year: '{{name, possessive}} år',
    },
    photo: 'Foto {{number}}',
    open: 'Se den i dagboken',
    footer:
      'Du får det här mejlet eftersom du följer dagboken i Minnebo. Du kan lämna den under Familj i appen.',
  },
  digestMessage: {
    title: 'Nytt i {{name, possessive}} dagbok',
    subtitles: { daily: 'Dagens nytt', weekly: 'Veckans nytt' },
    counts: {
      memory_one: '{{count}} nytt minne',
      memory_other: '{{count}} nya minnen',
      comment_one: '{{count}} ny kommentar',
      comment_other: '{{count}} nya kommentarer',
      recap_one: '{{count}} ny återblick',
      recap_other: '{{count}} nya återblickar',
    },
    open: 'Se vad som är nytt',
    footer: 'Du har valt det här mejlet i Minnebo. Vi mejlar bara när något är nytt.',
  },
  unsubscribe: {
    submit: 'Stäng av mejlen',
    title: 'Stänga av mejlen?',
    message:
      'Du får inga fler mejl om det som är nytt i dagboken. Du kan fortfarande öppna den som vanligt.',
    doneTitle: 'Mejlen är avstängda',
    doneMessage: 'Du kan slå på dem igen under Familj i appen, eller under Mejl här i dagboken.',
  },
  accountDeletion: {
    title: 'Radera konto',
    message: 'Skriv in e-postadressen till ditt Minnebo-konto, så skickar vi en kod.',
    warning:
      'Kontot raderas med sina hjärtan, sina kommentarer och de dagböcker det äger, och medlemmarna kan inte längre se dem. Ska en annan ägare behålla en dagbok lämnar du först över den i appen.\n\nMinnen du har delat i någon annans dagbok finns kvar där. Dina telefoner behåller sin egen kopia.',
    subscription:
      'Om du betalar för Premium behöver du avsluta prenumerationen i appbutiken där du köpte den. Den upphör inte när kontot raderas.',
    doneTitle: 'Ditt konto är raderat',
    noAccountTitle: 'Det finns inget konto att radera',
    noAccountMessage: 'Inget Minnebo-konto har adressen {{email}}.',
  },
  errorPage: {
    title: 'Det gick inte',
    otherOrigin: 'Det här kom inte från Minnebos egen sida. Öppna sidan och försök igen.',
  },
};
