import ageQuestions from './ageQuestions.js';

export default {
  questions: {
    overline: 'En fråga om {{name}}',
    answer: 'Svara',
    swap: 'Byt fråga',
    hide: 'Stäng av frågorna',
    hidden: 'Frågorna är avstängda. Du kan slå på dem i Inställningar.',
    weeklyTitle: 'Veckans fråga',
    emptyTitle: 'Ingen fråga den här veckan',
    emptyMessage: 'Frågorna handlar om dina egna barn. Du kan lägga till ett barn i Inställningar.',
  },
  interview: {
    title: 'Årets intervju',
    heading: 'Fem frågor till {{name}}, {{ageInYears}}\u00a0år',
    introduction: 'Samma frågor kommer tillbaka varje födelsedag. Spara svaren ordagrant.',
    start: 'Börja intervjun',
    continue: 'Fortsätt intervjun',
    dismiss: 'Hoppa över intervjun i år',
    dismissed: 'Intervjun visas inte mer i år.',
    addAnswer: 'Lägg till svaret',
    answerAge: 'Som {{ageInYears}}-åring',
  },
  questionTexts: {
    ...ageQuestions,
    interview: {
      activity: 'Vad är det roligaste du vet?',
      food: 'Vad är det godaste som finns?',
      company: 'Vem tycker du om att vara med?',
      happiness: 'Vad blir du riktigt glad av?',
      future: 'Vad vill du bli när du blir stor?',
    },
  },
};
