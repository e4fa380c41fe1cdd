export default {
  homecoming: {
    title: 'Coming home',
    info: 'The first day under your own roof. Note who was there, what the weather was like and where everyone slept.',
  },
  firstBath: {
    title: 'First bath',
    info: 'Some babies go still in warm water, and others protest loudly. The towel afterwards often makes the best picture.',
  },
  firstOuting: {
    title: 'First outing',
    info: 'Once around the block can feel like an expedition. Where did you go, and how much did you pack?',
  },
  firstSmile: {
    title: 'First smile',
    info: 'One day a smile comes back in answer to yours. A face up close and a familiar voice are often what bring it out.',
  },
  liftsHead: {
    title: 'Lifting the head',
    info: 'A few wobbly seconds, and a whole new view. Your chest is a cosy place to look around from.',
  },
  coos: {
    title: 'First coos',
    info: 'Soft oohs and aahs are your first conversation. Answer, wait for the reply, and save a recording of it.',
  },
  grasps: {
    title: 'Grabbing hold',
    info: 'Hands turn out to be good for things: a rattle, your hair, someone’s glasses. What was the first catch?',
  },
  firstLaugh: {
    title: 'First laugh',
    info: 'It can be a sneeze, a silly noise or the dog. Write down the joke, because it may only work once.',
  },
  rollsOver: {
    title: 'Rolling over',
    info: 'The first roll tends to surprise the one who did it most of all. A blanket on the floor gives room to try.',
  },
  sits: {
    title: 'Sitting up',
    info: 'Sitting leaves both hands free for play. The slow topple into the cushions is worth a video too.',
  },
  standsAssisted: {
    title: 'Standing with support',
    info: 'Your hands, a sofa or a trouser leg will do to hold on to. Suddenly the coffee table is very interesting.',
  },
  firstTaste: {
    title: 'First taste of food',
    info: 'Most of it ends up on the outside. Note what was on the spoon, and keep the camera ready for the face.',
  },
  babbles: {
    title: 'Babbling',
    info: 'Ba-ba and da-da, with all the melody of real speech. A voice recording keeps what a photo cannot.',
  },
  crawls: {
    title: 'On the move',
    info: 'Crawling, shuffling, rolling or reversing all count. Some children skip crawling and find a way of their own.',
  },
  walksAssisted: {
    title: 'Walking with support',
    info: 'Sideways along the sofa, or forwards with a firm grip on your fingers. Which route is the favourite?',
  },
  firstTooth: {
    title: 'First tooth',
    info: 'It often comes at the bottom front, and you may feel it before you see it. Save a picture of the toothless grin as well.',
  },
  standsAlone: {
    title: 'Standing alone',
    info: 'It often happens by accident, when both hands are busy with something more exciting than holding on.',
  },
  waves: {
    title: 'First wave',
    info: 'A whole arm or just the fingers, often once the guest has left. Who got the first one?',
  },
  firstWord: {
    title: 'First word',
    info: 'A sound that always means the same thing is a word, even if only you understand it. Spell it the way it sounded.',
  },
  firstSteps: {
    title: 'First steps',
    info: 'Arms out, feet wide apart and someone to aim for. Note where it happened and whose arms were waiting.',
  },
  firstHaircut: {
    title: 'First haircut',
    info: 'At the kitchen table or in a salon chair. Take one picture before and one after, and perhaps keep a lock.',
  },
  firstBirthday: {
    title: 'First birthday',
    info: 'A whole year together. Note the guests, the cake, and whether the wrapping paper beat the presents.',
  },
  scribbles: {
    title: 'First scribble',
    info: 'A crayon in a fist leaves a mark, and that is a discovery. Photograph the work, whether it is on paper or on the wall.',
  },
  preschool: {
    title: 'First day at preschool',
    info: 'A peg with a name on it, and many new faces. Write down how the day felt for both of you.',
  },
  twoWords: {
    title: 'Two words together',
    info: '“More milk” and “bye car” are whole stories. Save them exactly as they were said, in any language or in signs.',
  },
  runs: {
    title: 'Running',
    info: 'Speed tends to arrive before steering and brakes. A short video keeps that very particular style.',
  },
  jumps: {
    title: 'A jump with both feet',
    info: 'First come many deep knee bends, and then a little air. Puddles are a popular place to practise.',
  },
  saysName: {
    title: 'Saying their own name',
    info: 'The first version of a name often lives on as a nickname. Record how it sounds right now.',
  },
  firstFriend: {
    title: 'First friend',
    info: 'One name keeps coming up at dinner. Note how they met and what they like to play.',
  },
  ownOutfit: {
    title: 'Choosing an outfit',
    info: 'Wellies, a swimsuit and a woolly hat can be just right. Take a full-length picture and ask about the thinking.',
  },
  drawsPerson: {
    title: 'Drawing a person',
    info: 'Often a big head with legs growing straight out of it. Ask who it is, and save the answer with the picture.',
  },
  countsToTen: {
    title: 'Counting to ten',
    info: 'Stairs, peas and toes can all be counted. A home-made order of the numbers is worth recording too.',
  },
  writesName: {
    title: 'Writing their name',
    info: 'The letters may face any way and carry on around the corner of the page. Keep a picture of the first signature.',
  },
  ridesBike: {
    title: 'Riding a bike',
    info: 'You let go, and the bike keeps going. Note the street, the colour of the bike and who ran behind.',
  },
  swims: {
    title: 'First swimming strokes',
    info: 'A few splashy strokes without touching the bottom. Was it a pool, a lake or the sea, and how did you celebrate?',
  },
  losesTooth: {
    title: 'First lost tooth',
    info: 'It can wobble for weeks and then come out in a sandwich. Photograph the gap and note the tooth fairy’s rate.',
  },
  school: {
    title: 'First day of school',
    info: 'A big bag and butterflies in the stomach. Take a picture at the door, and ask in the evening what was best.',
  },
  readsBook: {
    title: 'Reading a book',
    info: 'Comics, fact books and books that are mostly pictures all count. Note the title and the favourite reading spot.',
  },
  sleepover: {
    title: 'First sleepover',
    info: 'A toothbrush, a soft toy and a lot of whispering. Being picked up at midnight makes a good story too.',
  },
  performance: {
    title: 'First match or performance',
    info: 'On a pitch, on a stage or in the living room. Save what was said just before, and on the way home.',
  },
  ownMoney: {
    title: 'Saving up for something',
    info: 'Weeks of counting, and then the big moment at the till. What was it, and what did it cost?',
  },
  ownKey: {
    title: 'A key of their own',
    info: 'Letting yourself in is a small thing that feels big. What hung on the key ring, and what was the first snack?',
  },
  firstCamp: {
    title: 'First camp',
    info: 'Some nights away, with new friends and a bag of clothes that may come home unused. Save the first story you hear.',
  },
  cooksMeal: {
    title: 'Cooking for the family',
    info: 'Someone else decides the menu. Keep the recipe, the reviews and a picture of the kitchen afterwards.',
  },
  firstConcert: {
    title: 'First concert',
    info: 'Music they chose themselves, at full volume. Note the artist, the company and the best song of the night.',
  },
  tripAlone: {
    title: 'First trip alone',
    info: 'A bus to town or a train across the country. Keep the ticket and the message that said “I’m here”.',
  },
  teenager: {
    title: 'Turning thirteen',
    info: 'A good day for a short interview: favourite song, closest friends and plans for the future. Ask before you take the picture.',
  },
  firstJob: {
    title: 'First job',
    info: 'Babysitting, mowing lawns or a summer behind a counter. What was the first pay spent on?',
  },
  upperSecondary: {
    title: 'Choosing what to study',
    info: 'A first big choice about what comes next. Write down the reasons in their own words, for the fun of reading them one day.',
  },
  drivingLesson: {
    title: 'First time behind the wheel',
    info: 'An empty car park and two people concentrating very hard. Save both versions of how it went.',
  },
  graduation: {
    title: 'Graduation',
    info: 'All those school mornings end in one loud, happy day. Put a picture from the very first school day beside it.',
  },
  eighteenthBirthday: {
    title: 'Turning eighteen',
    info: 'A whole childhood, and someone you have known all the way. Look through the journal together and pick a favourite each.',
  },
};
