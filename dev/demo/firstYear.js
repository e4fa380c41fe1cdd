export const FIRST_YEAR_ENTRIES = [
  {
    date: { ageMonths: 0 },
    kind: 'photo',
    media: ['newborn.jpg'],
    en: [
      'Welcome, Mira',
      'Born at 04:12. 3,480 grams, 50 centimetres and one very determined curl.',
    ],
    sv: ['Välkommen, Mira', 'Född 04.12. 3 480 gram, 50 centimeter och en mycket bestämd lock.'],
  },
  {
    date: { ageMonths: 0, days: 2 },
    kind: 'text',
    en: [
      'Home',
      'Dad drove the whole way at thirty. We put the car seat on the kitchen table and just looked at you.',
    ],
    sv: [
      'Hemma',
      'Pappa körde i trettio hela vägen. Vi ställde babyskyddet på köksbordet och bara tittade på dig.',
    ],
  },
  {
    date: { ageMonths: 0, days: 4 },
    kind: 'text',
    en: [
      'Grandma came with buns',
      'She held you for two hours and let her coffee go cold. She says you have Grandpa’s ears.',
    ],
    sv: [
      'Mormor kom med bullar',
      'Hon höll dig i två timmar och lät kaffet kallna. Hon säger att du har morfars öron.',
    ],
  },
  {
    date: { ageMonths: 1, days: 12 },
    kind: 'milestone',
    standardKey: 'firstSmile',
    en: [
      'First smile',
      'On the changing table at six in the morning. It may have been meant for the lamp, but we are counting it.',
    ],
    sv: [
      'Första leendet',
      'På skötbordet klockan sex på morgonen. Det var kanske till lampan, men vi räknar det ändå.',
    ],
  },
  {
    date: { ageMonths: 2, days: 9 },
    kind: 'text',
    en: [
      'You found your hand',
      'You studied it for a quarter of an hour, very seriously, and then hit yourself on the nose.',
    ],
    sv: [
      'Du hittade din hand',
      'Du studerade den i en kvart, mycket allvarligt, och slog dig sedan på näsan.',
    ],
  },
  {
    date: { ageYears: 0, monthDay: '10-14' },
    kind: 'photo',
    media: ['pram.jpg'],
    en: [
      'One more lap of the park',
      'You sleep only while the wheels are turning. We know every tree by now.',
    ],
    sv: [
      'Ett varv till i parken',
      'Du sover bara när hjulen rullar. Vi kan vartenda träd vid det här laget.',
    ],
  },
  {
    date: { ageMonths: 3, days: 20 },
    kind: 'text',
    en: [
      'A real laugh',
      'Dad sneezed and you laughed from your belly. He pretended to sneeze for the rest of the evening.',
    ],
    sv: [
      'Ett riktigt skratt',
      'Pappa nös och du skrattade ända från magen. Han låtsasnös resten av kvällen.',
    ],
  },
  {
    date: { ageMonths: 4, days: 15 },
    kind: 'text',
    en: [
      'Seven hours in a row',
      'You slept all night. We woke up three times to check why it was so quiet.',
    ],
    sv: [
      'Sju timmar i sträck',
      'Du sov hela natten. Vi vaknade tre gånger för att se varför det var så tyst.',
    ],
  },
  {
    date: { ageMonths: 5, days: 6 },
    kind: 'text',
    en: [
      'Under the sofa',
      'We left you on the blanket and found you two rolls away, very pleased with yourself.',
    ],
    sv: [
      'Under soffan',
      'Vi lade dig på filten och hittade dig två varv bort, mycket nöjd med dig själv.',
    ],
  },
  {
    date: { yearsAgo: 2 },
    kind: 'photo',
    media: ['porridge.jpg'],
    en: [
      'Carrot everywhere',
      'One spoonful in your mouth, one on your cheek and the rest on the tablecloth.',
    ],
    sv: ['Morot överallt', 'En sked i munnen, en på kinden och resten på duken.'],
  },
  {
    date: { ageMonths: 6, days: 10 },
    kind: 'text',
    en: ['The verdict on broccoli', 'A long look, a shudder, and then your mouth open for more.'],
    sv: ['Domen över broccoli', 'En lång blick, en rysning och sedan gapade du efter mer.'],
  },
  {
    date: { ageMonths: 6, days: 11 },
    kind: 'text',
    en: [
      'Rabbit moves in',
      'Out of all your toys, you have chosen. You fall asleep holding his left ear.',
    ],
    sv: [
      'Kanin flyttar in',
      'Av alla dina gosedjur har du valt ett. Du somnar med hans vänstra öra i handen.',
    ],
  },
  {
    date: { ageMonths: 7, days: 8 },
    kind: 'milestone',
    standardKey: 'firstTooth',
    en: ['First tooth', 'We heard it before we saw it: a tiny clink against the spoon.'],
    sv: ['Första tanden', 'Vi hörde den innan vi såg den: ett litet klirr mot skeden.'],
  },
  {
    date: { ageMonths: 8, days: 3 },
    kind: 'photo',
    media: ['bath.jpg'],
    en: ['Captain of the bathtub', 'More water on the floor than in the tub. The duck made it.'],
    sv: ['Kapten i badkaret', 'Mer vatten på golvet än i karet. Ankan klarade sig.'],
  },
  {
    date: { ageMonths: 9, days: 5 },
    kind: 'text',
    en: [
      'Reverse gear only',
      'You can crawl, but only backwards. The harder you try, the further away the toy gets.',
    ],
    sv: [
      'Bara backväxel',
      'Du kan krypa, men bara baklänges. Ju mer du försöker, desto längre bort hamnar leksaken.',
    ],
  },
  {
    date: { ageMonths: 10, days: 11 },
    kind: 'text',
    en: [
      'Waving on the bus',
      'You waved to every passenger who got off. Nearly all of them waved back.',
    ],
    sv: ['Vinkar på bussen', 'Du vinkade till alla som gick av. Nästan alla vinkade tillbaka.'],
  },
  {
    date: { ageMonths: 11, days: 7 },
    kind: 'quote',
    en: ['Pointing at the ceiling', 'Lamp!'],
    sv: ['Pekar i taket', 'Lampa!'],
  },
  {
    date: { ageMonths: 11, days: 24 },
    kind: 'milestone',
    standardKey: 'firstSteps',
    media: ['steps.jpg'],
    en: [
      'First steps',
      'Four steps from the sofa to Mum, with both arms in the air. Then you sat down and applauded.',
    ],
    sv: [
      'Första stegen',
      'Fyra steg från soffan till mamma, med båda armarna i luften. Sedan satte du dig och applåderade.',
    ],
  },
];
