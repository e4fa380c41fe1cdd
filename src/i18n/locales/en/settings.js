export default {
  settings: {
    preferences: 'Preferences',
    language: 'Language',
    theme: 'Theme',
    followSystem: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
    journal: 'Journal',
    recentlyDeleted: 'Recently deleted',
    deleteAllData: 'Delete all data',
    terms: 'Terms of Use',
  },
  support: {
    contact: 'Contact us',
    noMailApp: 'No email app could be opened. You can write to us at {{emailAddress}}.',
  },
  about: {
    title: 'About Minnebo',
    appName: 'Minnebo',
    version: 'Version {{version}}',
    purposeTitle: 'From birth to 18',
    purpose:
      'Minnebo keeps the photos, words and sounds of a childhood in one place. There is no public feed and no advertising. You decide who is invited.',
    nameTitle: 'The name',
    name: 'In Swedish, “minne” means memory and “bo” means nest.',
    creditsTitle: 'Credits',
    credits:
      'The typeface is Work Sans, under the SIL Open Font License. The icons are Ionicons, under the MIT License.',
  },
};
