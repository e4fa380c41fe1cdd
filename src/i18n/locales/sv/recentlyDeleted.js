export default {
  recentlyDeleted: {
    explanation: 'Minnen som du raderar ligger kvar här i {{dayCount}} dagar, ifall du ångrar dig.',
    sharingNote: 'Familjen ser dem bara om du återställer dem.',
    emptyTitle: 'Inget har raderats på sistone',
    noMemoriesTitle: 'Inga raderade minnen',
    daysLeft_one: '1 dag kvar',
    daysLeft_other: '{{count}} dagar kvar',
    undelete: 'Återställ',
    undeleted: 'Minnet från {{date, longDate}} är tillbaka',
    purge: 'Radera nu',
    purgeAll: 'Radera alla nu',
    purgeTitle_one: 'Vill du radera minnet för gott?',
    purgeTitle_other: 'Vill du radera {{count}} minnen för gott?',
    purgeMessage: 'Text, foton, videor och inspelningar försvinner. Det går inte att ångra.',
  },
  deletedChildren: {
    title: '{{name, possessive}} dagbok',
    deadline:
      'Du kan få tillbaka den fram till den {{purgeAt, longDate}}. Familjen behöver bjudas in igen.',
    unavailable: 'Det gick inte att söka efter raderade dagböcker. {{reason}}',
    undeleteTitle: 'Vill du återställa {{name, possessive}} dagbok?',
    undeleteMessage:
      'Då slås synk på, och alla dagböcker på telefonen sparas på ditt konto, även privata minnen och brev.',
    undeleteConfirm: 'Synka och återställ',
    undeleted: '{{name, possessive}} dagbok är tillbaka',
  },
};
