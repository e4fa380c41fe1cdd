export default {
  onboarding: {
    title: 'Välkommen till Minnebo',
    subtitle:
      'Foton, roliga ord och första steg. Allt stannar i telefonen tills du synkar eller delar.',
    start: 'Starta dagboken',
    join: 'Jag har en inbjudan',
    signIn: 'Jag har redan en dagbok',
    restore: 'Återställ en säkerhetskopia',
  },
  child: {
    sectionTitle: 'Barn',
    add: 'Lägg till barn',
    editTitle: 'Om barnet',
    switchLabel: '{{name}}, byt barn',
    name: 'Barnets namn',
    namePlaceholder: 'Förnamn',
    birthDate: 'Födelsedatum',
    bornOn: 'Född {{date, longDate}}',
    addPhoto: 'Lägg till ett foto',
    fetchingPhoto: 'Hämtar fotot…',
    changePhoto: 'Byt foto',
    removePhoto: 'Ta bort foto',
    unnamed: 'Ditt barn',
    track: { birth: 'Dag ett', adulthood: '18 år', adulthoodYear: 'Fyller 18 år {{year}}' },
    deleteJournal: 'Radera {{name, possessive}} dagbok',
  },
  childDeletion: {
    contents_zero: '{{name, possessive}} dagbok har inga minnen.',
    contents_one: '{{name, possessive}} dagbok har {{count}} minne.',
    contents_other: '{{name, possessive}} dagbok har {{count}} minnen.',
    local:
      'Den raderas från telefonen med alla foton, videor, inspelningar, återblickar, årsböcker och brev.',
    syncedTitle: 'Går att återställa i {{dayCount}} dagar',
    synced:
      'Den raderas från alla dina telefoner med alla foton, videor, inspelningar, återblickar, årsböcker och brev, och familjen förlorar tillgången till den direkt.\n\nDu kan återställa den från Senast raderade, men får då bjuda in alla på nytt. Efter {{dayCount}} dagar är den borta för gott.',
    unsent_one:
      '{{count}} minne har inte synkats och går inte att återställa: {{names}}. Synka eller exportera först om du vill behålla det.',
    unsent_other:
      '{{count}} minnen har inte synkats och går inte att återställa: {{names}}. Synka eller exportera först om du vill behålla dem.',
    familyKeeps:
      'Telefonen har inte synkat dagboken, så familjen har den kvar. Slå först på synk om du vill radera den även för dem.',
    submit: 'Radera dagboken',
    unavailableTitle: 'Går inte att radera just nu',
    unavailableMessage:
      'Dagboken finns också på ditt konto och behöver raderas även där. {{reason}}',
  },
};
