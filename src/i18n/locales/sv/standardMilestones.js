export default {
  homecoming: {
    title: 'Första dagen hemma',
    info: 'Första dygnet under eget tak. Skriv ner vilka som var där, hur vädret var och var alla sov.',
  },
  firstBath: {
    title: 'Första badet',
    info: 'En del blir alldeles stilla i det varma vattnet, andra protesterar högt. Den finaste bilden blir ofta i handduken efteråt.',
  },
  firstOuting: {
    title: 'Första utflykten',
    info: 'Ett varv runt kvarteret kan kännas som en expedition. Vart gick ni, och hur mycket packade ni?',
  },
  firstSmile: {
    title: 'Första leendet',
    info: 'En dag kommer ett leende som svar på ditt. Ofta är det ett ansikte nära och en välkänd röst som lockar fram det.',
  },
  liftsHead: {
    title: 'Lyfter huvudet',
    info: 'Några vingliga sekunder och en helt ny utsikt. Ditt bröst är en trygg plats att spana från.',
  },
  coos: {
    title: 'Första jollret',
    info: 'Mjuka små ljud blir ert första samtal. Svara, vänta på nästa replik och spela gärna in en stund.',
  },
  grasps: {
    title: 'Griper tag',
    info: 'Händerna visar sig gå att använda: till en skallra, ditt hår eller någons glasögon. Vad blev första fångsten?',
  },
  firstLaugh: {
    title: 'Första skrattet',
    info: 'Det kan vara en nysning, ett tokigt ljud eller hunden. Skriv ner skämtet, för det kanske bara fungerar en gång.',
  },
  rollsOver: {
    title: 'Vänder sig',
    info: 'Mest förvånad över första vändningen brukar barnet självt bli. En filt på golvet ger plats att prova.',
  },
  sits: {
    title: 'Sitter själv',
    info: 'Den som sitter har båda händerna fria att leka med. Även den långsamma vurpan ner i kuddarna är värd en film.',
  },
  standsAssisted: {
    title: 'Står med stöd',
    info: 'Dina händer, soffan eller ett byxben duger fint att hålla i. Plötsligt är soffbordet väldigt intressant.',
  },
  firstTaste: {
    title: 'Första smakportionen',
    info: 'Det mesta hamnar på utsidan. Skriv ner vad som låg på skeden och ha kameran redo för minen.',
  },
  babbles: {
    title: 'Ba-ba och da-da',
    info: 'Långa ramsor med samma melodi som riktigt prat. En ljudinspelning sparar det som inte syns på bild.',
  },
  crawls: {
    title: 'Tar sig fram',
    info: 'Krypa, hasa, rulla eller backa: allt räknas. En del barn hoppar över krypandet och hittar ett eget sätt.',
  },
  walksAssisted: {
    title: 'Går med stöd',
    info: 'I sidled längs soffan eller framåt med ett stadigt tag om dina fingrar. Vilken runda är favoriten?',
  },
  firstTooth: {
    title: 'Första tanden',
    info: 'Den kommer ofta framme i underkäken och känns innan den syns. Spara en bild på det tandlösa leendet också.',
  },
  standsAlone: {
    title: 'Står själv',
    info: 'Det händer ofta av bara farten, när båda händerna har något roligare för sig än att hålla i sig.',
  },
  waves: {
    title: 'Första vinkningen',
    info: 'Med hela armen eller bara fingrarna, gärna när gästen just har gått. Vem fick den första?',
  },
  firstWord: {
    title: 'Första ordet',
    info: 'Ett ljud som alltid betyder samma sak är ett ord, även om bara ni förstår det. Stava det som det lät.',
  },
  firstSteps: {
    title: 'Första stegen',
    info: 'Armarna ut, fötterna brett isär och någon att sikta på. Skriv ner var det hände och vems famn som väntade.',
  },
  firstHaircut: {
    title: 'Första klippningen',
    info: 'Vid köksbordet eller i frisörstolen. Ta en bild före och en efter, och spara kanske en lock.',
  },
  firstBirthday: {
    title: 'Första födelsedagen',
    info: 'Ett helt år tillsammans. Skriv ner vilka som kom, hur tårtan såg ut och om papperet slog presenterna.',
  },
  scribbles: {
    title: 'Första klottret',
    info: 'En krita i näven lämnar spår, och det är en stor upptäckt. Fota verket, oavsett om det hamnade på papper eller tapet.',
  },
  preschool: {
    title: 'Första dagen på förskolan',
    info: 'En egen krok och många nya ansikten. Skriv ner hur dagen kändes för er båda.',
  },
  twoWords: {
    title: 'Två ord i rad',
    info: '”Mer mjölk” och ”hejdå bil” är hela berättelser. Spara dem precis som de sas, på vilket språk som helst eller med tecken.',
  },
  runs: {
    title: 'Springer',
    info: 'Farten brukar komma före både styrning och broms. En kort film bevarar den alldeles egna stilen.',
  },
  jumps: {
    title: 'Jämfotahopp',
    info: 'Först många djupa knäböjningar, sedan lite luft under fötterna. Vattenpölar är en omtyckt övningsplats.',
  },
  saysName: {
    title: 'Säger sitt namn',
    info: 'Den första versionen av namnet lever ofta kvar som smeknamn. Spela in hur det låter just nu.',
  },
  firstFriend: {
    title: 'Första kompisen',
    info: 'Ett namn dyker upp gång på gång vid middagen. Skriv ner hur de träffades och vad de helst leker.',
  },
  ownOutfit: {
    title: 'Väljer kläder själv',
    info: 'Gummistövlar, baddräkt och toppluva kan vara helt rätt. Ta en bild i helfigur och fråga hur tanken gick.',
  },
  drawsPerson: {
    title: 'Första huvudfotingen',
    info: 'Ett stort huvud med ben som växer rakt ut. Fråga vem det är och spara svaret ihop med bilden.',
  },
  countsToTen: {
    title: 'Räknar till tio',
    info: 'Trappsteg, ärtor och tår går alla att räkna. Även en hemsnickrad sifferordning är värd att spela in.',
  },
  writesName: {
    title: 'Skriver sitt namn',
    info: 'Bokstäverna får vända hur de vill och fortsätta runt papperets hörn. Spara en bild på den första namnteckningen.',
  },
  ridesBike: {
    title: 'Cyklar själv',
    info: 'Du släpper taget och cykeln fortsätter. Skriv ner vilken gata det var, färgen på cykeln och vem som sprang bakom.',
  },
  swims: {
    title: 'Första simtagen',
    info: 'Några plaskiga tag utan att nudda botten. Var det i bassängen, sjön eller havet, och hur firade ni?',
  },
  losesTooth: {
    title: 'Första tappade tanden',
    info: 'Den kan vicka i veckor och sedan fastna i en smörgås. Fota gluggen och skriv ner vad tandfen betalade.',
  },
  school: {
    title: 'Första skoldagen',
    info: 'Stor ryggsäck och pirr i magen. Ta en bild vid dörren och fråga på kvällen vad som var bäst.',
  },
  readsBook: {
    title: 'Läser en bok',
    info: 'Serier, faktaböcker och böcker med mest bilder räknas också. Skriv ner titeln och var den bästa läsplatsen är.',
  },
  sleepover: {
    title: 'Första övernattningen',
    info: 'Tandborste, gosedjur och en massa viskande. Att bli hämtad vid midnatt blir också en bra historia.',
  },
  performance: {
    title: 'Första matchen eller uppträdandet',
    info: 'På en plan, en scen eller i vardagsrummet. Spara det som sas precis innan och på vägen hem.',
  },
  ownMoney: {
    title: 'Sparar ihop till något',
    info: 'Veckor av räknande och så det stora ögonblicket i kassan. Vad blev det, och vad kostade det?',
  },
  ownKey: {
    title: 'Egen nyckel',
    info: 'Att låsa upp själv är en liten sak som känns stor. Vad hängde i nyckelringen, och vad blev första mellanmålet?',
  },
  firstCamp: {
    title: 'Första lägret',
    info: 'Några nätter borta, med nya kompisar och ombyten som kanske kommer hem oanvända. Spara det första du får höra.',
  },
  cooksMeal: {
    title: 'Lagar mat åt familjen',
    info: 'Nu är det någon annan som bestämmer menyn. Spara receptet, omdömena och en bild på köket efteråt.',
  },
  firstConcert: {
    title: 'Första konserten',
    info: 'Egenvald musik på högsta volym. Skriv ner artisten, sällskapet och kvällens bästa låt.',
  },
  tripAlone: {
    title: 'Första resan på egen hand',
    info: 'Bussen till stan eller tåget genom landet. Spara biljetten och meddelandet där det stod ”framme”.',
  },
  teenager: {
    title: 'Tonåring',
    info: 'En bra dag för en liten intervju om favoritlåt, närmaste vänner och framtidsplaner. Fråga innan du tar bilden.',
  },
  firstJob: {
    title: 'Första jobbet',
    info: 'Barnvakt, gräsklippning eller en sommar bakom disken. Vad gick den första lönen till?',
  },
  upperSecondary: {
    title: 'Gymnasievalet',
    info: 'Ett första stort val om vad som ska komma. Skriv ner hur resonemanget gick, det blir roligt att läsa en dag.',
  },
  drivingLesson: {
    title: 'Första övningskörningen',
    info: 'En tom parkering och två djupt koncentrerade personer. Spara bådas version av hur det gick.',
  },
  graduation: {
    title: 'Studenten',
    info: 'Alla skolmorgnar slutar i en enda högljudd, lycklig dag. Bilden till plakatet finns kanske här i dagboken.',
  },
  eighteenthBirthday: {
    title: 'Artonårsdagen',
    info: 'En hel barndom, och någon du har känt hela vägen. Bläddra i dagboken tillsammans och välj var sin favorit.',
  },
};
