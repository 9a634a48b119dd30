/**
 * The guidance card of each subtest. `durationMinutes` is a planning estimate, a tool's `icon` is a
 * MaterialCommunityIcons name, and a step's `key` selects its illustration.
 */
export const GUIDANCE = {
  general: {
    durationMinutes: 5,
    why: {
      sv: 'Du vet redan mycket om skiftet. Tio frågor samlar det du har sett och visar om något tyder på dålig markstruktur.',
      en: 'You already know a lot about the field. Ten questions gather what you have seen and show whether anything points to poor soil structure.',
    },
    when: {
      sv: 'När som helst på året, i hytten eller vid köksbordet.',
      en: 'Any time of year, in the cab or at the kitchen table.',
    },
    tools: [
      { icon: 'notebook-outline', label: { sv: 'Odlingsjournal', en: 'Field records' } },
      {
        icon: 'map-outline',
        label: { sv: 'Skördekarta, om du har', en: 'Yield map, if you have one' },
      },
    ],
    steps: [
      {
        key: 'thinkBack',
        title: { sv: 'Tänk några år tillbaka', en: 'Think back a few years' },
        body: {
          sv: 'Svara för hur skiftet brukar vara, både blöta och torra år. Låt inte ett enda extremår avgöra.',
          en: 'Answer for how the field usually behaves, in wet years and dry ones. Do not let one extreme year decide.',
        },
      },
      {
        key: 'wholeField',
        title: { sv: 'Se till hela skiftet', en: 'Picture the whole field' },
        body: {
          sv: 'Gå igenom skiftet i tanken: svackor, backar, vändtegar och infart. Lägg de sämsta ställena på minnet, för där är det värt att gräva.',
          en: 'Go over the field in your mind: hollows, slopes, headlands and the gateway. Remember the worst places, as they are worth digging.',
        },
      },
      {
        key: 'chooseAnswer',
        title: { sv: 'Välj det svar som ligger närmast', en: 'Choose the closest answer' },
        body: {
          sv: 'Inget svar behöver stämma exakt. Välj hellre ”Vet inte” än att gissa. Det ger inga poäng, men visas bredvid resultatet.',
          en: "No answer has to fit exactly. Choose “Don't know” rather than guess. It adds no points, but is shown beside the result.",
        },
      },
    ],
  },
  structure: {
    durationMinutes: 40,
    why: {
      sv: 'I gropen ser du det som inte syns från traktorn: hur djupt rötter, luft och vatten kommer, och var det tar stopp.',
      en: 'A pit shows what you cannot see from the tractor: how deep roots, air and water get, and where they are stopped.',
    },
    when: {
      sv: 'Vår eller höst, när jorden är fuktig men inte kladdig. Rötterna syns bäst i en väletablerad gröda eller strax efter skörd.',
      en: 'In spring or autumn, when the soil is moist but not sticky. Roots show best under a well-established crop or soon after harvest.',
    },
    tools: [
      { icon: 'shovel', label: { sv: 'Spade', en: 'Spade' } },
      { icon: 'knife', label: { sv: 'Kniv', en: 'Knife' } },
      { icon: 'ruler', label: { sv: 'Tumstock', en: 'Folding rule' } },
      { icon: 'texture-box', label: { sv: 'Säck eller presenning', en: 'Sack or tarpaulin' } },
    ],
    steps: [
      {
        key: 'chooseSpot',
        title: { sv: 'Välj plats', en: 'Choose a spot' },
        body: {
          sv: 'Välj en plats som är typisk för skiftet, en bit från vändteg, körspår och nedgrävda ledningar. Vill du förstå en dålig fläck gör du ett eget test där och jämför.',
          en: 'Pick a spot that is typical of the field, away from headlands, tramlines and buried cables. To understand a poor patch, do a separate test there and compare.',
        },
      },
      {
        key: 'digPit',
        title: { sv: 'Gräv gropen', en: 'Dig the pit' },
        body: {
          sv: 'Räkna spadtrampen i första spadtaget: hur många tramp som behövs för att få ner hela bladet. Gräv sedan tvärs över körriktningen till omkring 40 cm djup, och lägg matjord och alv i var sin hög. Spara en vägg som du inte trampar vid eller bänder mot.',
          en: 'On the first cut, count how many treads it takes to push the whole blade in. Then dig across the direction of work to about 40 cm, with topsoil and subsoil in separate heaps. Keep one wall that you neither stand above nor lever against.',
        },
      },
      {
        key: 'cleanWall',
        title: { sv: 'Putsa väggen', en: 'Clean the wall' },
        body: {
          sv: 'Spaden smetar igen ytan. Stick in knivspetsen och vicka loss små bitar, uppifrån och ner, tills sprickor, rötter och maskgångar syns. Skrapa inte.',
          en: 'The spade smears the wall. Push in the tip of the knife and flick out small pieces, from the top down, until cracks, roots and worm channels show. Do not scrape.',
        },
      },
      {
        key: 'photograph',
        title: { sv: 'Fotografera väggen', en: 'Photograph the wall' },
        body: {
          sv: 'Ställ tumstocken mot väggen med nollan vid markytan. Håll telefonen lågt och rakt mot väggen, så att både markytan och botten kommer med. Skugga hela väggen om solen är skarp.',
          en: 'Stand the rule against the wall with zero at the soil surface. Hold the phone low and square to the wall, with both the surface and the bottom in view. In bright sun, shade the whole wall.',
        },
      },
      {
        key: 'findLayers',
        title: { sv: 'Hitta skikten', en: 'Find the layers' },
        body: {
          sv: 'Stick kniven i väggen, uppifrån och ner, och läs av djupet där motståndet, färgen eller rötterna ändras. Ofta finns en mörk matjord, en tätare plogsula strax under plöjningsdjupet (20–25 cm) och därunder ljusare alv. Rita en linje på fotot vid varje gräns.',
          en: 'Prod the wall with the knife from the top down, and read the depth wherever the resistance, colour or roots change. There is often a dark topsoil, a tighter plough pan just below ploughing depth (20–25 cm) and then paler subsoil. Draw a line on the photo at each boundary.',
        },
      },
      {
        key: 'breakClods',
        title: { sv: 'Bryt isär jorden', en: 'Break up the soil' },
        body: {
          sv: 'Ta en knytnävsstor koka ur varje skikt och bryt den försiktigt med händerna. Se hur den delar sig, leta efter porer, rötter och fläckar och lukta på brottytan. Även en frisk alv är ljusare än matjorden och har färre rötter.',
          en: 'Take a fist-sized clod from each layer and ease it apart in your hands. See how it breaks, look for pores, roots and mottles, and smell the fresh face. Even a healthy subsoil is paler than the topsoil and has fewer roots.',
        },
      },
      {
        key: 'countWorms',
        title: { sv: 'Räkna maskar och fyll igen', en: 'Count worms and refill' },
        body: {
          sv: 'Smula sönder ett spadtag matjord på säcken och räkna daggmaskarna. Ska du mäta infiltrationen i gropen gör du det nu. Fyll sedan igen, med alven först och matjorden överst.',
          en: 'Crumble one spadeful of topsoil on the sack and count the earthworms. If you plan to measure infiltration in the pit, do it now. Then refill it, subsoil first and topsoil on top.',
        },
      },
    ],
  },
  infiltration: {
    durationMinutes: 45,
    why: {
      sv: 'Hur fort vattnet sjunker undan visar om porerna är öppna och hänger ihop. Mäter du på flera djup ser du vilket skikt som bromsar.',
      en: 'How fast water soaks away shows whether the pores are open and connected. Measuring at several depths shows which layer holds it back.',
    },
    when: {
      sv: 'I fuktig jord, helst ihop med markstrukturtestet. Låt vattenmättad jord torka ett par dagar först. Torr, sprucken lera ger för höga värden.',
      en: 'In moist soil, ideally along with the soil structure test. Let saturated soil dry for a day or two first. Dry, cracked clay reads too high.',
    },
    tools: [
      {
        icon: 'circle-double',
        label: {
          sv: 'Ring eller rörbit, ca 15 cm i diameter',
          en: 'Ring or pipe, about 15 cm across',
        },
      },
      { icon: 'hammer', label: { sv: 'Klubba och brädbit', en: 'Mallet and board' } },
      { icon: 'watering-can', label: { sv: 'Vattendunk', en: 'Can of water' } },
      { icon: 'beaker-outline', label: { sv: 'Litermått', en: 'Measuring jug' } },
      { icon: 'paper-roll-outline', label: { sv: 'Plastfolie', en: 'Cling film' } },
      { icon: 'ruler', label: { sv: 'Tumstock', en: 'Folding rule' } },
      { icon: 'shovel', label: { sv: 'Spade', en: 'Spade' } },
      { icon: 'knife', label: { sv: 'Kniv', en: 'Knife' } },
    ],
    steps: [
      {
        key: 'chooseLevels',
        title: { sv: 'Välj nivåer', en: 'Choose the levels' },
        body: {
          sv: 'Mät vid markytan, och gärna också ovanpå plogsulan och i alven. Gräv en plan hylla för varje djup och peta bort tillsmetad jord med kniven. Sätter du flera ringar på samma djup blir värdet säkrare.',
          en: 'Measure at the surface and, if you can, on top of the plough pan and in the subsoil. Dig a flat shelf for each depth and pick off smeared soil with the knife. Several rings at one depth give a more reliable figure.',
        },
      },
      {
        key: 'driveRing',
        title: { sv: 'Slå ner ringen', en: 'Drive in the ring' },
        body: {
          sv: 'Mät ringens innerdiameter och skär av växterna utan att rubba jorden. Lägg brädbiten över ringen och slå ner den rakt, 7–8 cm. Tryck till jorden längs innerkanten med ett finger så att det inte läcker.',
          en: 'Measure the inner diameter of the ring and trim off any plants without disturbing the soil. Lay the board across the ring and drive it straight in, 7–8 cm deep. Firm the soil round the inside edge with a finger so that it cannot leak.',
        },
      },
      {
        key: 'preWet',
        title: { sv: 'Förvattna', en: 'Wet the soil first' },
        body: {
          sv: 'Häll försiktigt i en första omgång vatten, lika mycket som du ska mäta med, och låt det sjunka undan utan att ta tid. Torr jord suger åt sig vatten och verkar annars mer genomsläpplig än den är.',
          en: 'Gently pour in a first lot of water, as much as you will measure with, and let it soak away untimed. Dry soil sucks up water and would otherwise seem to drain better than it does.',
        },
      },
      {
        key: 'pourWater',
        title: { sv: 'Häll i vattnet', en: 'Pour in the water' },
        body: {
          sv: 'Klä ringen med plastfolie och häll i en uppmätt mängd vatten. I en ring på 15 cm motsvarar 450 ml ungefär 25 mm regn. Dra försiktigt bort folien och starta klockan direkt.',
          en: 'Line the ring with cling film and pour in a measured amount of water. In a 15 cm ring, 450 ml equals about 25 mm of rain. Slide the film out gently and start the timer at once.',
        },
      },
      {
        key: 'timeWater',
        title: { sv: 'Ta tiden', en: 'Time the water' },
        body: {
          sv: 'Stoppa när vattnet är borta och ytan bara glänser. Är ytan ojämn stoppar du när halva ytan syns. Klockan går även om du stänger appen, så du kan börja på nästa nivå under tiden.',
          en: 'Stop when the water has gone and the surface just glistens. If the surface is uneven, stop when half of it shows. The timer keeps running if you close the app, so you can start on the next level meanwhile.',
        },
      },
      {
        key: 'measureRemaining',
        title: { sv: 'Om vattnet står kvar', en: 'If the water is still standing' },
        body: {
          sv: 'I tät jord kan det ta timmar, och du behöver inte vänta ut det. När vattnet har sjunkit mätbart, eller du måste gå, trycker du på ”Vatten står kvar”. Mät med tumstocken från jordytan i ringen upp till vattenytan och skriv in hur många mm som är kvar.',
          en: 'In tight soil it can take hours, and you need not wait it out. Once the water has dropped enough to measure, or you have to leave, tap “Still standing”. Measure from the soil in the ring up to the water surface and enter the mm of water left.',
        },
      },
    ],
  },
};
