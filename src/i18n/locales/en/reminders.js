export default {
  common: { permissionTitle_notifications: 'Notifications are turned off' },
  errors: {
    permission_denied_notifications:
      'Minnebo is not allowed to send notifications. You can allow them in your phone’s settings.',
  },
  reminders: {
    title: 'Questions and reminders',
    timelineQuestions: 'Questions in the Timeline',
    timelineQuestionsHint: 'After a few quiet days, and around birthdays',
    notifications: 'Notifications',
    blocked: 'Your phone is not showing notifications from Minnebo.',
    allow: 'Allow',
    weekday: 'Day',
    time: 'Time',
    privacyNote: 'A notification never shows a name or anything else from your journal.',
    question: {
      name: 'Weekly question',
      hint: 'On a day and at a time that suit you',
      title: 'This week’s question',
      body: 'Here whenever you have a minute. One sentence is enough.',
    },
    letter: {
      name: 'Letters',
      hint: 'On the day a letter unlocks',
      title: 'The day has come',
      body: 'There is a letter to open in Minnebo.',
    },
    news: {
      name: 'News from the family',
      hint: 'When someone has added something. Needs sync.',
      title: 'News from the family',
      body: 'There is something new to see in Minnebo.',
    },
  },
};
