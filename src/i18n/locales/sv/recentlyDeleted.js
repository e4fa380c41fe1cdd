export default {
  recentlyDeleted: {
    explanation: 'Minnen som du raderar ligger kvar här i {{dayCount}} dagar, ifall du ångrar dig.',
    sharingNote: 'Familjen ser dem bara om du återställer dem.',
    emptyTitle: 'Inget har raderats på sistone',
    daysLeft_one: '1 dag kvar',
    daysLeft_other: '{{count}} dagar kvar',
    restore: 'Återställ',
    restored: 'Minnet från {{date, longDate}} är tillbaka',
    purge: 'Radera nu',
    purgeAll: 'Radera alla nu',
    purgeTitle_one: 'Vill du radera minnet för gott?',
    purgeTitle_other: 'Vill du radera {{count}} minnen för gott?',
    purgeMessage: 'Text, foton, videor och inspelningar försvinner. Det går inte att ångra.',
  },
};
