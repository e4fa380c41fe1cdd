export default {
  reactions: {
    hint: 'Tryck på hjärtat för att spara som favorit',
    count_one: '{{count}} hjärta',
    count_other: '{{count}} hjärtan',
  },
  comments: {
    title: 'Kommentarer',
    count_one: '{{count}} kommentar',
    count_other: '{{count}} kommentarer',
    show: 'Visa kommentarer',
    emptyTitle: 'Inga kommentarer än',
    privateNotice: 'Minnet är privat. Om du delar det ser familjen också kommentarerna.',
    time: '{{createdAt, shortDate}} · {{createdAt, clockTime}}',
    ownName: 'Du',
    ownTitle: 'Din kommentar',
    authorTitle: 'Kommentar från {{name}}',
    options: 'Alternativ: {{title}}',
    deleteTitle: 'Vill du radera kommentaren?',
    discardTitle: 'Vill du slänga kommentaren?',
    discardMessage: 'Den har inte skickats.',
  },
  memory: {
    conflictCopy_comment: 'Kommentaren skickades inte',
    conflictCopyExplanation_comment:
      'När kommentaren skulle skickas kunde du inte längre kommentera i dagboken, så texten finns kvar här. Bara du kan se den.',
  },
  backup: {
    counts: {
      comments_one: '{{count}} kommentar',
      comments_other: '{{count}} kommentarer',
      reactions_one: '{{count}} hjärta',
      reactions_other: '{{count}} hjärtan',
    },
  },
  report: {
    title_comment: 'Anmäl kommentar',
    content_comment:
      'Den anmälda kommentaren, anledningen och det du skriver här skickas till dem som driver Minnebo.',
    alreadySent_comment: 'Du anmälde kommentaren den {{sentAt, longDate}}.',
    alreadyQueued_comment: 'Din tidigare anmälan av kommentaren väntar på att skickas.',
  },
};
