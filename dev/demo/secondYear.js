export const SECOND_YEAR_ENTRIES = [
  {
    date: { ageMonths: 12 },
    kind: 'occasion',
    media: ['birthday.jpg', 'blocks.jpg', 'bedtime.jpg'],
    en: [
      'One year old',
      'Strawberry cake, new blocks from Grandpa, and asleep before the guests had left.',
    ],
    sv: [
      'Ett år',
      'Jordgubbstårta, nya klossar från morfar och du somnade innan gästerna hade gått.',
    ],
  },
  {
    date: { ageMonths: 12, days: 1 },
    kind: 'text',
    en: [
      'The best present',
      'The box that the blocks came in. You have been sitting in it since breakfast.',
    ],
    sv: ['Bästa presenten', 'Kartongen som klossarna låg i. Du har suttit i den sedan frukost.'],
  },
  {
    date: { ageMonths: 12, days: 2 },
    kind: 'quote',
    en: ['At the fridge, hopefully', 'Cake?'],
    sv: ['Hoppfullt vid kylskåpet', 'Tåta?'],
  },
  {
    date: { ageYears: 1, monthDay: '07-24' },
    kind: 'photo',
    media: ['beach.jpg'],
    en: ['A day by the sea', 'We built eleven sandcastles and you flattened ten.'],
    sv: ['En dag vid havet', 'Vi byggde elva sandslott och du plattade till tio.'],
  },
  {
    date: { ageMonths: 13, days: 14 },
    kind: 'text',
    en: ['Everything is a dog', 'The neighbour’s cat, a pigeon and, today, a man with a beard.'],
    sv: ['Allt är vovve', 'Grannens katt, en duva och i dag en man med skägg.'],
  },
  {
    date: { ageMonths: 14, days: 6 },
    kind: 'milestone',
    standardKey: 'preschool',
    en: [
      'First day at preschool',
      'You walked straight to the toy kitchen without turning round. We stood by the gate for a while.',
    ],
    sv: [
      'Första dagen på förskolan',
      'Du gick raka vägen till leksaksköket utan att vända dig om. Vi stod kvar en stund vid grinden.',
    ],
  },
  {
    date: { ageMonths: 15, days: 10 },
    kind: 'text',
    en: [
      'The missing keys',
      'Found after three days, in your rain boot, together with half a cracker.',
    ],
    sv: [
      'De försvunna nycklarna',
      'Återfunna efter tre dagar i din gummistövel, tillsammans med ett halvt kex.',
    ],
  },
  {
    date: { ageMonths: 16, days: 4 },
    kind: 'quote',
    en: ['About shoes, zips and stairs', 'Mira do it!'],
    sv: ['Om skor, dragkedjor och trappor', 'Kan själv!'],
  },
  {
    date: { ageMonths: 17, days: 12 },
    kind: 'text',
    en: ['The same book, nine times', 'We tried to skip a page. You noticed.'],
    sv: ['Samma bok nio gånger', 'Vi försökte hoppa över en sida. Du märkte det.'],
  },
  {
    date: { yearsAgo: 1 },
    kind: 'photo',
    media: ['bedtime.jpg'],
    en: [
      'Asleep at last',
      'Three songs, two sips of water and a goodnight to every lamp in the flat.',
    ],
    sv: [
      'Äntligen sover du',
      'Tre visor, två klunkar vatten och godnatt till varenda lampa i lägenheten.',
    ],
  },
  {
    date: { ageMonths: 18, days: 11 },
    kind: 'quote',
    en: ['At the window', 'Night night, moon.'],
    sv: ['Vid fönstret', 'Natti natti, månen.'],
  },
  {
    date: { ageMonths: 18, days: 12 },
    kind: 'text',
    en: ['Kitchen disco', 'Knees bent, one arm in the air, the same move for every song.'],
    sv: ['Köksdisko', 'Böjda knän, ena armen i luften och samma steg till alla låtar.'],
  },
  {
    date: { ageYears: 1, monthDay: '02-08' },
    kind: 'photo',
    media: ['snow.jpg'],
    en: ['Our first snowman', 'You named him Man and ate a piece of his nose.'],
    sv: ['Vår första snögubbe', 'Du döpte honom till Gubbe och åt en bit av hans näsa.'],
  },
  {
    date: { ageMonths: 20, days: 8 },
    kind: 'text',
    en: [
      'A day on the sofa',
      'A fever, a blanket and pear ice lollies. You gave Rabbit his medicine first.',
    ],
    sv: ['En dag i soffan', 'Feber, filt och päronglass. Du gav Kanin medicin först.'],
  },
  {
    date: { ageMonths: 21, days: 3 },
    kind: 'quote',
    en: ['When the banana broke', 'Fix it, Daddy.'],
    sv: ['När bananen gick av', 'Laga den, pappa.'],
  },
  {
    date: { ageYears: 1, monthDay: '05-17' },
    kind: 'photo',
    media: ['ducks.jpg'],
    en: ['Ducklings in the pond', 'You counted them carefully: one, two, two.'],
    sv: ['Ällingar i dammen', 'Du räknade dem noga: en, två, två.'],
  },
  {
    date: { ageMonths: 22, days: 16 },
    kind: 'text',
    en: [
      'A friend called Noah',
      'You say his name all the way to preschool. When you meet, you both stand quite still and grin.',
    ],
    sv: [
      'En kompis som heter Noah',
      'Du säger hans namn hela vägen till förskolan. När ni ses står ni alldeles stilla och ler.',
    ],
  },
  {
    date: { ageYears: 1, monthDay: '06-21' },
    kind: 'photo',
    media: ['midsummer.jpg'],
    en: ['Midsummer at Grandma’s', 'The wreath stayed on for almost the whole frog dance.'],
    sv: ['Midsommar hos mormor', 'Kransen satt kvar nästan hela Små grodorna.'],
  },
  {
    date: { ageMonths: 23, days: 18 },
    kind: 'quote',
    en: ['Watching the sprinkler', 'The grass is having a shower!'],
    sv: ['Tittar på vattenspridaren', 'Gräset duschar!'],
  },
];
