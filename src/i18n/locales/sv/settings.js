export default {
  settings: {
    preferences: 'Anpassa',
    language: 'Språk',
    theme: 'Tema',
    followSystem: 'Samma som telefonen',
    light: 'Ljust',
    dark: 'Mörkt',
    journal: 'Dagbok',
    recentlyDeleted: 'Senast raderade',
    deleteAllData: 'Radera all data',
    terms: 'Användarvillkor',
  },
  support: {
    contact: 'Kontakta oss',
    noMailApp:
      'Det gick inte att öppna någon e-postapp. Du kan skriva till oss på {{emailAddress}}.',
  },
  about: {
    title: 'Om Minnebo',
    appName: 'Minnebo',
    version: 'Version {{version}}',
    purposeTitle: 'Från födseln till 18',
    purpose:
      'Minnebo samlar en barndoms bilder, ord och ljud på ett ställe. Här finns inget offentligt flöde och ingen reklam. Du bestämmer vilka som bjuds in.',
    nameTitle: 'Namnet',
    name: 'Ett bo för minnen: en trygg plats där de får ligga kvar medan barnet växer.',
    creditsTitle: 'Tack till',
    credits:
      'Typsnittet är Work Sans, under SIL Open Font License. Ikonerna är Ionicons, under MIT-licensen.',
  },
};
