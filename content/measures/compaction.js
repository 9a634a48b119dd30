export const COMPACTION_MEASURES = [
  {
    key: 'lowerTyrePressure',
    group: 'compaction',
    title: { sv: 'Sänk däcktrycket', en: 'Lower the tyre pressure' },
    summary: { sv: 'Mjukare däck skonar matjorden', en: 'Softer tyres spare the topsoil' },
    body: {
      sv: 'Ta reda på lasten per hjul och sänk till det lägsta tryck som däcktabellen tillåter i fält. Som tumregel tål fuktig lerig mo högst omkring 0,5 bar och fuktig mo 0,75 bar. I webbverktyget Terranimo kan du räkna på din egen jord och dina maskiner.',
      en: 'Find the load on each wheel and go down to the lowest field pressure that the tyre table allows. As a rough guide, moist fine sand or coarse silt bears at most 0.75 bar, or 0.5 bar if it is clayey. The Terranimo web tool gives a closer figure for your soil and machines.',
    },
    why: {
      sv: 'Det är främst däcktrycket som avgör hur hårt matjorden packas. Ett mjukare däck fördelar lasten på större yta och slirar mindre.',
      en: 'Tyre pressure is what mainly decides how hard the topsoil is squeezed. A softer tyre spreads the load and slips less.',
    },
    when: {
      sv: 'Före varje arbete i fält. Viktigast i vårbruket och vid gödselspridning.',
      en: 'Before every job in the field, above all spring work and manure spreading.',
    },
    effectTime: {
      sv: 'Spåren blir grundare direkt. Gamla skador i matjorden tar några år att läka.',
      en: 'Wheelings are shallower at once. Old topsoil damage takes a few years to heal.',
    },
    caution: {
      sv: 'Gå aldrig under tillverkarens lägsta tryck för lasten och farten. Pumpa upp igen före körning på väg.',
      en: "Never go below the maker's minimum for the load and speed. Inflate again before road work.",
    },
  },
  {
    key: 'reduceWheelLoad',
    group: 'compaction',
    title: { sv: 'Minska hjullasten', en: 'Lower the wheel load' },
    summary: { sv: 'Lättare lass skyddar alven', en: 'Lighter loads protect the subsoil' },
    body: {
      sv: 'Börja med de tyngsta ekipagen: tröskan, gödseltunnan och vagnarna. Töm oftare, kör med mindre lass när marken är fuktig och fördela vikten på fler axlar. Ta av frontvikter som inte behövs.',
      en: 'Start with the heaviest machines: the combine, the slurry tanker and the trailers. Unload more often, carry part loads on moist ground and spread the weight over more axles. Take off front weights that the job does not need.',
    },
    why: {
      sv: 'Hjullasten avgör hur djupt packningen når. I svenska försök packade 10 tons axellast jorden ner till 50 cm, och skadan fanns kvar efter 7–8 år.',
      en: 'Wheel load decides how deep compaction goes. In Swedish trials a 10-tonne axle load compacted the soil down to 50 cm, and the damage was still there after 7–8 years.',
    },
    when: {
      sv: 'Vid skörd och gödselspridning, och när du köper maskiner eller lejer in körning.',
      en: 'At harvest and manure spreading, and when you buy machines or book a contractor.',
    },
    effectTime: {
      sv: 'Förebygger nya skador direkt. Packning djupare än 40 cm är i stort sett bestående.',
      en: 'Prevents new damage at once. Compaction below 40 cm is practically permanent.',
    },
    caution: {
      sv: 'Mindre lass ger fler vändor, så håll dig till samma spår. Behåll den frontvikt som krävs för att styra säkert.',
      en: 'Smaller loads mean more trips, so keep to the same tracks. Keep the front weight needed to steer safely.',
    },
  },
  {
    key: 'avoidWetTraffic',
    group: 'compaction',
    title: { sv: 'Kör inte på blöt mark', en: 'Stay off wet soil' },
    summary: { sv: 'Vänta tills marken bär', en: 'Wait until the ground will carry you' },
    body: {
      sv: 'Stick ner spaden innan du kör ut och känn på jorden under bearbetningsdjupet också. Vänta om den kladdar eller går att forma som modellera. Ta de torraste skiftena först.',
      en: 'Dig a spadeful before you drive on, and feel the soil below working depth too. Wait if it is sticky or moulds like putty. Take the driest fields first.',
    },
    why: {
      sv: 'Blöt jord har dålig bärighet. En enda överfart kan trycka ihop porer som rötter och maskar har byggt upp under flera år.',
      en: 'Wet soil is weak. A single pass can close pores that roots and worms took years to build.',
    },
    when: {
      sv: 'Tidig vår, sen höst och efter ihållande regn.',
      en: 'In early spring, in late autumn and after long spells of rain.',
    },
    effectTime: { sv: 'Skyddar från första dagen.', en: 'Protects the soil from the first day.' },
    caution: {
      sv: 'En torr yta kan dölja en blöt alv. Måste skörden bärgas ändå, kör med små lass och lågt däcktryck.',
      en: 'A dry surface can hide a wet subsoil. If the harvest cannot wait, use small loads and low tyre pressure.',
    },
  },
  {
    key: 'widerTyres',
    group: 'compaction',
    title: { sv: 'Kör med breda däck', en: 'Fit wide tyres or duals' },
    summary: {
      sv: 'Större anläggningsyta ger lägre marktryck',
      en: 'A bigger footprint lowers the ground pressure',
    },
    body: {
      sv: 'Sätt på dubbelmontage, eller välj breda lågtrycksdäck vid nästa byte, och sänk sedan trycket. Glöm inte vagnar och tunnor, som ofta har gårdens hårdaste däck.',
      en: 'Fit dual wheels, or choose wide low-pressure tyres at the next change, then lower the pressure. Remember trailers and tankers, which often have the hardest tyres on the farm.',
    },
    why: {
      sv: 'Större däck bär samma last vid lägre tryck, så matjorden packas mindre.',
      en: 'Bigger tyres carry the same load at a lower pressure, so the topsoil is compacted less.',
    },
    when: {
      sv: 'Inför vårbruket och när däcken ändå ska bytas.',
      en: 'Before spring work, and when tyres are due for replacement.',
    },
    effectTime: {
      sv: 'Spåren blir grundare redan vid första körningen.',
      en: 'Wheelings are shallower from the first pass.',
    },
    caution: {
      sv: 'Breda däck gör inte maskinen lättare. Använd dem inte för att lasta tyngre eller köra när det är blötare.',
      en: 'Wide tyres do not make a machine lighter. Do not use them to carry more or to travel on wetter ground.',
    },
  },
  {
    key: 'fixedTrafficLanes',
    group: 'compaction',
    title: { sv: 'Kör i fasta körspår', en: 'Keep to fixed traffic lanes' },
    summary: {
      sv: 'Samla hjulen på en liten del av skiftet',
      en: 'Confine the wheels to a small part of the field',
    },
    body: {
      sv: 'Välj arbetsbredder som går jämnt upp i varandra och spara spårlinjerna i autostyrningen. Börja med spruta, spridare och gödseltunna, och använd samma spår år efter år.',
      en: 'Choose working widths that divide into each other and save the lines in your guidance system. Start with the sprayer, spreader and slurry tanker, and use the same lanes year after year.',
    },
    why: {
      sv: 'Den första överfarten gör störst skada. Jorden mellan spåren får vara i fred och kan återhämta sig.',
      en: 'The first pass does the most damage. Soil between the lanes is left alone and can recover.',
    },
    when: {
      sv: 'Planera på vintern och lägg ut spåren vid sådden.',
      en: 'Plan in winter and set out the lanes at drilling.',
    },
    effectTime: {
      sv: 'Jorden mellan spåren blir luckrare efter några säsonger.',
      en: 'Soil between the lanes loosens over a few seasons.',
    },
    caution: {
      sv: 'Spår rakt utför en sluttning leder vatten och kan ge erosion.',
      en: 'Lanes that run straight down a slope channel water and can start erosion.',
    },
  },
  {
    key: 'planFieldTransport',
    group: 'compaction',
    title: { sv: 'Planera transporterna i fält', en: 'Plan the field haulage' },
    summary: {
      sv: 'Kortaste vägen ut med fullt lass',
      en: 'Take full loads off by the shortest route',
    },
    body: {
      sv: 'Ställ vagnarna på vägen eller vid fältkanten. Lägg upp körningen så att tröskan blir full nära utfarten, och ordna fler infarter på långa skiften. Flytgödsel kan pumpas ut med matarslang.',
      en: 'Park trailers on the road or at the field edge. Plan the work so that the combine fills up near the gateway, and add gateways to long fields. Slurry can be pumped out through an umbilical hose.',
    },
    why: {
      sv: 'Fulla vagnar och tunnor hör till det tyngsta som rullar på skiftet. Ju kortare de går, desto mindre yta packas.',
      en: 'Full trailers and tankers are among the heaviest things on the field. The shorter their route, the less ground is compacted.',
    },
    when: {
      sv: 'Före skörd och gödselspridning. Gå igenom planen med alla som kör.',
      en: 'Before harvest and manure spreading. Go through the plan with every driver.',
    },
    effectTime: { sv: 'Färre spår redan samma säsong.', en: 'Fewer wheelings in the same season.' },
    caution: {
      sv: 'Vändtegen får ta mer trafik. Lägg inte körvägen genom en blöt svacka eller över täckdikesögon.',
      en: 'The headland takes more traffic. Keep the route out of wet hollows and off drain outlets.',
    },
  },
  {
    key: 'subsoiling',
    group: 'compaction',
    title: { sv: 'Alvluckra det täta skiktet', en: 'Subsoil the dense layer' },
    summary: {
      sv: 'Bryt en plogsula som du har sett i gropen',
      en: 'Break a pan that you have seen in the pit',
    },
    body: {
      sv: 'Gräv på flera ställen och luckra bara där skiktet finns. Kör inte djupare än skiktet kräver, ofta 20–30 cm. Gräv igen efter första draget och se efter att jorden har spruckit upp och inte smetats.',
      en: 'Dig in several places and loosen only where you find the layer. Go no deeper than the layer needs, often 20–30 cm. Dig again after the first run to check that the soil has cracked rather than smeared.',
    },
    why: {
      sv: 'Sprickorna släpper ner rötter och vatten genom skiktet. Sedan är det rötterna som håller dem öppna.',
      en: 'The cracks let roots and water through the layer. After that, it is the roots that keep them open.',
    },
    when: {
      sv: 'När jorden är torr nog att spricka på hela arbetsdjupet, i vall eller strax före en gröda med djupa rötter. Normalt inte på våren.',
      en: 'When the soil is dry enough to crack at full working depth, in a ley or just before a deep-rooted crop. Not normally in spring.',
    },
    effectTime: {
      sv: 'Märks direkt, men försvinner fort om körningen fortsätter som förut.',
      en: 'Shows at once, but is soon lost if traffic carries on as before.',
    },
    caution: {
      sv: 'Luckra aldrig blöt eller dåligt dränerad jord, och ta reda på var täckdiken och ledningar ligger. Luckrad jord återpackas lätt och lönsamheten är osäker, så prova på en remsa först.',
      en: 'Never loosen wet or poorly drained soil, and locate drains and cables first. Loosened soil recompacts easily and the return is uncertain, so try a strip first.',
    },
  },
];
