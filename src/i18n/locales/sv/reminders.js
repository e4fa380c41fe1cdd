export default {
  common: { permissionTitle_notifications: 'Notiser är avstängda' },
  errors: {
    permission_denied_notifications:
      'Minnebo får inte skicka notiser. Du kan tillåta det i telefonens inställningar.',
  },
  reminders: {
    title: 'Frågor och påminnelser',
    timelineQuestions: 'Frågor i tidslinjen',
    timelineQuestionsHint: 'Efter några lugna dagar och kring födelsedagar',
    notifications: 'Notiser',
    blocked: 'Telefonen visar inga notiser från Minnebo.',
    allow: 'Tillåt',
    weekday: 'Dag',
    time: 'Tid',
    privacyNote: 'En notis visar aldrig namn eller något annat ur din dagbok.',
    question: {
      name: 'Veckans fråga',
      hint: 'Den dag och tid som passar dig',
      title: 'Veckans fråga',
      body: 'Ta den när du får en stund över. En mening räcker.',
    },
    letter: {
      name: 'Brev',
      hint: 'Samma dag som ett brev låses upp',
      title: 'Nu är det dags',
      body: 'Det finns ett brev att öppna i Minnebo.',
    },
    news: {
      name: 'Nytt från familjen',
      hint: 'När någon har lagt till något. Synk måste vara på.',
      title: 'Nytt från familjen',
      body: 'Det finns något nytt att titta på i Minnebo.',
    },
  },
};
