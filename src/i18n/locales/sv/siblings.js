export default {
  siblings: {
    alsoSaveFor: 'Spara även för',
    alsoSavedFor: 'Även sparat för {{names}}',
    importHint: 'Bara det från och med {{date, longDate}}',
    editChanges: 'Dina ändringar gäller även {{names}}.',
    editIsShared: '{{names, possessive}} familj ser dem.',
    deleteTitle: 'Vill du radera det för {{names}}?',
    deleteMessage: 'Du kan återställa det för ett barn i taget från Senast raderade.',
    deleteConfirm: 'Radera för alla',
    transferRow: 'Lägg till eller flytta till ett annat barn',
    transferTitle: 'Lägg till eller flytta',
    destination: 'Till',
    actionLabel: 'Vad vill du göra?',
    add: {
      title: 'Spara för båda',
      hint: 'Det ligger kvar i {{name, possessive}} dagbok, och det du ändrar syns i båda',
      submit: 'Lägg till minnet',
      progress: 'Lägger till…',
      done: 'Tillagt i {{name, possessive}} dagbok',
    },
    move: {
      title: 'Flytta det',
      hint: 'Det tas bort från {{name, possessive}} dagbok',
      hint_shared:
        'Det tas bort från {{name, possessive}} dagbok, och kommentarer och hjärtan raderas',
      submit: 'Flytta minnet',
      progress: 'Flyttar…',
      done: 'Flyttat till {{name, possessive}} dagbok',
    },
    visibilityLabel: 'Får {{name, possessive}} familj se det?',
    visibilityLabel_several: 'Får {{name, possessive}} familj se minnena som läggs till?',
    visibility: {
      shared: 'Ja, dela det',
      shared_several: 'Ja, dela dem',
      private: 'Nej, håll det privat',
      private_several: 'Nej, håll dem privata',
    },
  },
  merge: {
    offer: 'Du har två dagböcker för {{name}}. Du kan slå ihop dem och behålla allt.',
    offerAction: 'Slå ihop',
    row: 'Slå ihop med en annan dagbok',
    title: 'Slå ihop dagböcker',
    introduction:
      'Två dagböcker om samma barn blir en. Alla minnen, brev, milstolpar och redigerade texter följer med.',
    otherJournal: 'Slå ihop med',
    startedOn: 'Startad {{date, longDate}}',
    result: 'Du får en enda dagbok för {{name}}, född {{date, longDate}}. Det går inte att ångra.',
    membersLoseAccess:
      'De som bara är med i {{name, possessive}} dagbok från {{date, longDate}} följer inte med och behöver en ny inbjudan.',
    visibilityHint: 'Privata minnen förblir privata.',
    submit: 'Slå ihop dagböckerna',
    progress: 'Slår ihop…',
    interrupted: 'Du avbröt, och inget har gått förlorat. Slå ihop igen för att flytta resten.',
    done: 'Nu har de två dagböckerna blivit en',
  },
  errors: {
    visibility_required: 'Välj om familjen ska få se det här.',
    date_before_birth_sibling: '{{name}} föddes efter det datumet, {{birthDate, longDate}}.',
    date_before_birth_merge:
      'Ett minne från {{date, longDate}} är äldre än födelsedatumet {{birthDate, longDate}}. Rätta födelsedatumet först.',
  },
};
