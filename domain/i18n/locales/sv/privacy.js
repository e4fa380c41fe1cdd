export default {
  privacy: {
    device: {
      title: 'Dagboken börjar i din telefon',
      text: 'Minnebo har inget offentligt flöde, ingen reklam och inga analysverktyg, och appen kontaktar bara sin egen server. Innan du börjar logga in skickar den ingenting, förutom en anmälan som du själv gör.',
    },
    backups: {
      title: 'Säkerhetskopior och exporter',
      text: 'På iPhone ingår dagboken i telefonens egen säkerhetskopia. I Androids molnkopia ingår den inte, men den kan följa med vid överföring till en ny telefon. Den som får en av dina exporter kan öppna minnena i den.',
    },
    account: {
      title: 'Ditt konto',
      text: 'Servern sparar din e-postadress, namnet du väljer, ditt språk, dina kvitton för Premium samt varje inloggad enhets modell och när den senast användes. Den kontrollerar kvitton från Google Play hos Google och loggar när ditt konto kontaktar den.',
    },
    sync: {
      title: 'Du väljer om du vill synka',
      text: 'Synk startar när du slår på den, loggar in för att hämta din dagbok, bjuder in någon eller går med i en dagbok. Då sparas hela din dagbok på servern, även privata minnen, brev och deras återställningskoder. Det som synkas är inte totalsträckskrypterat (end-to-end), så de som driver servern kan läsa det, även låsta brev.',
    },
    family: {
      title: 'Det här ser familjen',
      text: 'Medlemmar ser barnets namn, födelsedatum och foto, delade minnen med hjärtan och kommentarer, skickade återblickar och varandras namn. Bara ägarna ser deras e-postadresser. Ingen medlem ser dina privata minnen, brev eller årsböcker.\n\nEn ägare kan exportera alla delade minnen. De som inte är en annan ägares kan hen också ändra, dölja eller radera, även för den som lade till dem. När du döljer eller raderar något delat får servern veta det så snart du är uppkopplad och inloggad, även om synken är avstängd. Fram till dess visar Minnebo att familjen fortfarande ser det. Det försvinner från en medlems telefon nästa gång den synkar. Hos en borttagen medlem raderas familjens minnen vid nästa synk.\n\nEn återblick som du mejlar skickas som vanlig e-post. Mejl, skärmbilder och sparade kopior går inte att ta tillbaka.',
    },
    browser: {
      title: 'Mejl och familjesidan',
      text: 'Om du väljer att få mejl om det som är nytt innehåller de barnets namn, hur mycket som är nytt och en länk, men varken text eller foton. Medlemmar kan också läsa det som är delat i en webbläsare. Den sidan använder kakor bara för inloggningen och språket, och visar aldrig något privat.',
    },
    media: {
      title: 'Plats',
      text: 'Minnebo frågar aldrig var du är. Foton och videor sparas utan platsuppgift. Om den inte går att ta bort ur en video får du veta det. Vissa bilkameror och drönare sparar platsen i själva bilden, och där finns den kvar.',
    },
    suggestions: {
      title: 'Textförslag',
      text: 'Föreslagna rubriker och återblickarnas berättelser skrivs i telefonen. Inget skickas någonstans för att skriva dem.',
    },
    reports: {
      title: 'Anmälningar',
      text: 'När du anmäler skickas anledningen, ditt meddelande, minnets rubrik och text och en liten kopia av den första bilden till dem som driver Minnebo, även om minnet är privat. Anmäler du en kommentar skickas den i stället för minnet. Är du inloggad ser de också din e-postadress. Anmälan raderas efter 90 dagar, eller tidigare om minnet raderas permanent från servern.',
    },
    deletion: {
      title: 'Radera din data',
      text: 'Servern sparar raderade minnen och dagböcker i 30 dagar, så att du kan återställa dem.\n\nNär du raderar all data töms appen i den här telefonen, och det går inte att ångra. Är du inloggad raderas först ditt konto och de dagböcker du äger från servern. Minnen som du har delat i någon annans dagbok finns kvar, men dina hjärtan och kommentarer raderas. Anmälningar som skickats utan konto kan ligga kvar i upp till 90 dagar.\n\nRaderad data kan ligga kvar på serverns diskar och i dess säkerhetskopior. Dina andra telefoner, telefonernas säkerhetskopior och dina exporter påverkas inte. Inget raderas när du loggar ut eller stänger av synk.',
    },
  },
  deleteAllData: {
    confirmationWord: 'RADERA',
    deviceWarning:
      'Alla dagböcker med minnen, foton, videor, inspelningar, återblickar, årsböcker och brev raderas från Minnebo i den här telefonen.',
    accountWarning:
      'Allt i Minnebo raderas från den här telefonen. Kontot {{email}} och dess dagböcker raderas också, och familjen kommer inte åt dem längre. Minnen du har delat i någon annans dagbok finns kvar där. Dina andra telefoner behåller sin egen kopia.',
    signInFirst:
      'Du är utloggad. Logga in först om du även vill radera kontot och det som har synkats.',
    subscription:
      'Prenumerationen avslutas inte av det här. Avsluta den i appbutiken där du köpte den.',
    remainingTitle: 'En del finns kvar på servern',
    remainingMessages: {
      signedOut:
        'Du är utloggad, så bara den här telefonen töms. Ditt konto och det som har synkats raderas inte.',
      otherAccount:
        'Dagboken har synkats med ett annat konto än {{email}}. Det kontot och dess kopia raderas inte.',
      unsentPrivacyChanges:
        'Någon annans dagbok har fortfarande ett minne som du har raderat eller gjort privat. Synka först, annars blir det kvar där.',
    },
    remainingConfirm: 'Radera ändå',
    accountDeleted: 'Ditt konto och allt i appen har raderats',
    deviceDeleted: 'Allt i appen har raderats från telefonen',
    cacheRemains:
      'Dagboken har raderats, men några tillfälliga filer gick inte att radera. De kan innehålla foton eller en export. Avinstallera Minnebo för att ta bort dem.',
  },
  errors: {
    deletion_failed:
      'Servern gick inte att nå eller bekräftade inte raderingen, så din data kan finnas kvar där. Inget har raderats från telefonen. Försök igen senare.',
    deletion_failed_offline:
      'Du är offline, så kontot kunde inte raderas. Inget har raderats från telefonen. Anslut till internet och försök igen.',
    deletion_failed_unauthenticated:
      'Du har loggats ut, och inget har raderats från telefonen. Logga in och försök igen.',
    deletion_incomplete: 'En del data i telefonen kunde inte raderas. Försök igen.',
  },
};
