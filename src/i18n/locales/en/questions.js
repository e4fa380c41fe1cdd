import ageQuestions from './ageQuestions.js';

export default {
  questions: {
    overline: 'A question about {{name}}',
    answer: 'Answer',
    swap: 'Another question',
    hide: 'Turn off questions',
    hidden: 'Questions are off. You can turn them on in Settings.',
    weeklyTitle: 'This week’s question',
    emptyTitle: 'No question this week',
    emptyMessage: 'The questions are about your own children. You can add a child in Settings.',
  },
  interview: {
    title: 'Birthday interview',
    heading: 'Five questions for {{name}} at {{ageInYears}}',
    introduction: 'The same questions come back every birthday. Save the answers word for word.',
    start: 'Start the interview',
    continue: 'Continue the interview',
    dismiss: 'Skip the interview this year',
    dismissed: 'The interview is hidden for this year.',
    addAnswer: 'Add the answer',
    answerAge: 'At {{ageInYears}}',
  },
  questionTexts: {
    ...ageQuestions,
    interview: {
      activity: 'What do you like doing most of all?',
      food: 'What is the best thing to eat?',
      company: 'Who do you like being with?',
      happiness: 'What makes you really happy?',
      future: 'What do you want to be when you are older?',
    },
  },
};
