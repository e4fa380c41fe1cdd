export default {
  onboarding: {
    title: 'Välkommen till Minnebo',
    subtitle:
      'En privat dagbok om ditt barns liv. Den stannar i telefonen tills du väljer att dela den.',
    start: 'Starta dagboken',
    join: 'Jag har en inbjudan',
    signIn: 'Jag har redan en dagbok',
    restore: 'Återställ en säkerhetskopia',
  },
  child: {
    sectionTitle: 'Barn',
    add: 'Lägg till barn',
    editTitle: 'Redigera barn',
    switchLabel: '{{name}}, byt barn',
    name: 'Barnets namn',
    namePlaceholder: 'Förnamn eller smeknamn',
    birthDate: 'Födelsedatum',
    bornOn: 'Född {{date, longDate}}',
    addPhoto: 'Lägg till ett foto',
    fetchingPhoto: 'Hämtar fotot…',
    changePhoto: 'Byt foto',
    removePhoto: 'Ta bort foto',
    photoIsOptional: 'Valfritt',
    deleteJournal: 'Radera {{name, possessive}} dagbok',
    deleteWarning:
      'Alla minnen, foton, videor, inspelningar, återblickar, årsböcker och brev i {{name, possessive}} dagbok raderas. Om dagboken synkas försvinner den också från dina andra telefoner och för alla du delar den med.',
  },
};
