export const THIRD_YEAR_ENTRIES = [
  {
    date: { ageMonths: 24 },
    kind: 'occasion',
    media: ['swing.jpg', 'ducks.jpg', 'swing.mp4', 'xylophone.m4a'],
    en: [
      'Two years old',
      'You planned the day yourself: swings, ducks, pancakes and a concert on the new xylophone.',
    ],
    sv: [
      'Två år',
      'Du bestämde dagen själv: gungor, änder, pannkakor och konsert på den nya xylofonen.',
    ],
  },
  {
    date: { ageMonths: 24, days: 1 },
    kind: 'quote',
    en: ['The morning after', 'Am I still two?'],
    sv: ['Morgonen efter', 'Är jag två i dag också?'],
  },
  {
    date: { ageMonths: 24, days: 3 },
    kind: 'text',
    en: ['Thank-you cards', 'You signed each one with a circle. Grandpa’s got two.'],
    sv: ['Tackkort', 'Du skrev under alla med en ring. Morfar fick två.'],
  },
  {
    date: { ageMonths: 25, days: 9 },
    kind: 'photo',
    media: ['forest.jpg'],
    en: ['In the forest', 'Two hundred metres in an hour. Every stick had to be looked at.'],
    sv: ['I skogen', 'Tvåhundra meter på en timme. Varenda pinne skulle undersökas.'],
  },
  {
    date: { ageMonths: 25, days: 21 },
    kind: 'quote',
    en: ['About a snail', 'He’s got his house on. Where’s his kitchen?'],
    sv: ['Om en snigel', 'Han har huset på sig. Var är köket?'],
  },
  {
    date: { ageMonths: 26, days: 5 },
    kind: 'text',
    en: [
      'The big bed',
      'The first night without bars. We found you asleep on the rug, with Rabbit tucked in on the pillow.',
    ],
    sv: [
      'Stora sängen',
      'Första natten utan spjälor. Vi hittade dig sovande på mattan, med Kanin nedbäddad på kudden.',
    ],
  },
  {
    date: { ageMonths: 26, days: 19 },
    kind: 'quote',
    en: ['Tasting sparkling water', 'It’s prickly!'],
    sv: ['Smakar bubbelvatten', 'Det är taggigt!'],
  },
  {
    date: { ageMonths: 27, days: 2 },
    kind: 'text',
    en: [
      'At the library',
      'You borrowed the tractor book again. The librarian had put it aside for you.',
    ],
    sv: [
      'På biblioteket',
      'Du lånade traktorboken igen. Bibliotekarien hade lagt undan den åt dig.',
    ],
  },
  {
    date: { ageMonths: 27, days: 15 },
    kind: 'milestone',
    standardKey: 'jumps',
    en: [
      'A jump with both feet',
      'After weeks of bending your knees and shouting “jump”, there was air under your socks.',
    ],
    sv: [
      'Jämfotahopp',
      'Efter veckor av att böja på knäna och ropa ”hopp” blev det luft under strumporna.',
    ],
  },
  {
    date: { ageMonths: 27, days: 26 },
    kind: 'quote',
    en: ['On the phone with Grandma', 'Are you in there? Come out!'],
    sv: ['I telefon med mormor', 'Är du där inne? Kom ut!'],
  },
  {
    date: { ageMonths: 28, days: 8 },
    kind: 'text',
    en: ['Cinnamon buns', 'You were in charge of the pearl sugar. One bun got all of it.'],
    sv: ['Kanelbullar', 'Du hade hand om pärlsockret. En bulle fick alltihop.'],
  },
  {
    date: { ageMonths: 28, days: 22 },
    kind: 'text',
    en: ['Hide and seek', 'You hide behind the same curtain every time and call out “not here”.'],
    sv: ['Kurragömma', 'Du gömmer dig bakom samma gardin varje gång och ropar ”inte här”.'],
  },
  {
    date: { daysAgo: 33 },
    kind: 'quote',
    en: ['At bedtime', 'My legs aren’t tired. Only my eyes.'],
    sv: ['Vid läggningen', 'Benen är inte trötta. Bara ögonen.'],
  },
  {
    date: { daysAgo: 27 },
    kind: 'text',
    en: [
      'Doctor Mira',
      'Dad has been examined with a wooden spoon. He needs four plasters and a raisin.',
    ],
    sv: [
      'Doktor Mira',
      'Pappa har blivit undersökt med en träslev. Han behöver fyra plåster och ett russin.',
    ],
  },
  {
    date: { daysAgo: 20 },
    kind: 'text',
    isPrivate: true,
    en: [
      'A note to myself',
      'A hard morning, and I raised my voice over a pair of mittens. Tonight you patted my cheek and said “all better”. I want to remember how quickly you forgive.',
    ],
    sv: [
      'En lapp till mig själv',
      'En tung morgon, och jag höjde rösten för ett par vantar. I kväll klappade du mig på kinden och sa ”bra nu”. Jag vill minnas hur fort du förlåter.',
    ],
  },
  {
    date: { daysAgo: 16 },
    kind: 'text',
    en: ['Setting the table', 'Three plates, seven spoons and a place for Rabbit.'],
    sv: ['Dukar bordet', 'Tre tallrikar, sju skedar och en plats åt Kanin.'],
  },
  {
    date: { daysAgo: 13 },
    kind: 'quote',
    en: ['In the dark hall', 'Who turned off the outside?'],
    sv: ['I den mörka hallen', 'Vem har släckt ute?'],
  },
  {
    date: { daysAgo: 11 },
    kind: 'video',
    media: ['swing.mp4'],
    en: ['Higher!', 'Twenty minutes on the swing, and it was still too soon to go home.'],
    sv: ['Högre!', 'Tjugo minuter i gungan, och det var ändå för tidigt att gå hem.'],
  },
  {
    date: { daysAgo: 9 },
    kind: 'text',
    en: [
      'Reading aloud',
      'You read the tractor book to Rabbit, upside down and almost word for word.',
    ],
    sv: ['Högläsning', 'Du läste traktorboken för Kanin, upp och ner och nästan ordagrant.'],
  },
  {
    date: { daysAgo: 8 },
    kind: 'quote',
    en: ['Explaining the empty plate', 'The biscuit wanted to live in my tummy.'],
    sv: ['Förklarar det tomma fatet', 'Kakan ville bo i min mage.'],
  },
  {
    date: { daysAgo: 7 },
    kind: 'photo',
    media: ['puddle.jpg'],
    en: ['Every single puddle', 'The walk home takes five minutes. Today it took forty.'],
    sv: ['Varenda vattenpöl', 'Vägen hem tar fem minuter. I dag tog den fyrtio.'],
  },
  {
    date: { daysAgo: 5 },
    kind: 'text',
    en: [
      'A pocket full of treasure',
      'Four stones, a pine cone and a bottle top. All of them have names.',
    ],
    sv: ['Fickan full av skatter', 'Fyra stenar, en kotte och en kapsyl. Alla har namn.'],
  },
  {
    date: { daysAgo: 3 },
    kind: 'voice',
    media: ['xylophone.m4a'],
    en: ['Twinkle, Twinkle', 'Dad pointed and you played.'],
    sv: ['Blinka lilla stjärna', 'Pappa pekade och du spelade.'],
  },
  {
    date: { daysAgo: 2 },
    kind: 'quote',
    en: ['At breakfast', 'I love you all the way to preschool.'],
    sv: ['Vid frukosten', 'Jag älskar dig ända till förskolan.'],
  },
  {
    date: { daysAgo: 1 },
    kind: 'photo',
    media: ['blocks.jpg'],
    en: [
      'The tallest tower yet',
      'Five blocks and a roof. We all had to whisper so that it would not fall.',
    ],
    sv: [
      'Högsta tornet hittills',
      'Fem klossar och ett tak. Alla fick viska så att det inte skulle rasa.',
    ],
  },
];
