export default {
  terms: {
    lastUpdated: 'Senast ändrade den {{date, longDate}}',
    license: {
      title: 'Att använda Minnebo',
      text: 'När du använder Minnebo godkänner du de här villkoren. Appen är till för vuxna som för eller följer ett barns dagbok, och du får använda den för privat bruk på dina egna telefoner. Villkoren i appbutiken där du hämtade den gäller också.',
    },
    content: {
      title: 'Dina minnen är dina',
      text: 'Du behåller alla rättigheter till det du sparar. När du synkar, delar eller gör en anmälan får vi lagra och förmedla innehållet, men bara i det syftet. Under Integritet står det vem som kan läsa det.',
    },
    conduct: {
      title: 'Dela med omtanke',
      text: 'Dela bara sådant som du har rätt att dela, och visa hänsyn till barnet och alla andra som syns eller hörs. Innehåll som är olagligt, kränkande eller hatiskt, eller som utnyttjar barn, är inte tillåtet.\n\nAlla minnen går att anmäla, och dagbokens ägare kan ta bort medlemmar. Vi får radera innehåll och konton som bryter mot reglerna.',
    },
    premium: {
      title: 'Premium',
      text: 'Premium är en prenumeration per månad eller år. Du ser priset före köpet och betalar via ditt konto i appbutiken. Prenumerationen förnyas automatiskt om du inte avslutar den i appbutiken senast 24 timmar innan perioden tar slut. Appbutiken sköter också återbetalningar.\n\nAllt du har sparat finns kvar när Premium upphör.',
    },
    backups: {
      title: 'Spara en kopia',
      text: 'Utan synk eller säkerhetskopia finns dagboken bara i den här telefonen, och vi kan inte återskapa den om telefonen försvinner. Synken har begränsat utrymme och kan ibland ligga nere, så exportera dagboken då och då. Om du skriver brev behöver du också spara återställningskoden.',
    },
    liability: {
      title: 'Vårt ansvar',
      text: 'Vi kan inte lova att Minnebo är felfritt. Informationen om milstolpar är allmän och ersätter inte råd från vården, och textförslag kan bli fel. I den mån lagen tillåter ansvarar vi inte för indirekta skador. Inget här begränsar dina rättigheter som konsument.',
    },
    termination: {
      title: 'Avslut och nya villkor',
      text: 'Du kan när som helst exportera dagboken och radera din data och ditt konto under Inställningar. En prenumeration avslutas inte av det, och inte heller av att du tar bort appen.\n\nOm villkoren ändras visas de nya här när du uppdaterar appen.',
    },
  },
};
