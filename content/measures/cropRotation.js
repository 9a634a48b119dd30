export const CROP_ROTATION_MEASURES = [
  {
    key: 'ley',
    group: 'cropRotation',
    title: { sv: 'Ta in vall i växtföljden', en: 'Add a ley to the rotation' },
    summary: {
      sv: 'Rötter året om och vila från bearbetning',
      en: 'Roots all year and a rest from tillage',
    },
    body: {
      sv: 'Så en blandning av gräs och klöver och låt den ligga i flera år. Har du inga djur kan du samarbeta med en djurgård eller odla vallfrö.',
      en: 'Sow a mix of grass and clover and leave it down for several years. If you keep no stock, team up with a livestock farm or grow herbage seed.',
    },
    why: {
      sv: 'Vallen väver igenom jorden med rötter, torkar ut profilen och låter maskarna arbeta ostört. Rötter bidrar ungefär 2,5 gånger så mycket till markens kol som blad och strå.',
      en: 'A ley fills the soil with roots, dries the profile and leaves the worms in peace. Roots add about 2.5 times as much to soil carbon as shoots do.',
    },
    when: {
      sv: 'Som insådd i vårsäd, eller i renbestånd under sommaren.',
      en: 'Undersown in a spring cereal, or sown on its own in summer.',
    },
    effectTime: {
      sv: 'Märks när vallen bryts, och mer för varje varv i växtföljden.',
      en: 'Shows when the ley is broken, and more with each turn of the rotation.',
    },
    caution: {
      sv: 'Tunga vagnar och gödseltunnor på fuktig vall kan packa mer än rötterna hinner laga.',
      en: 'Heavy trailers and slurry tankers on a moist ley can compact more than the roots can repair.',
    },
  },
  {
    key: 'greenManure',
    group: 'cropRotation',
    title: { sv: 'Odla gröngödsling', en: 'Grow a green manure' },
    summary: { sv: 'Låt ett trött skifte hämta sig', en: 'Let a tired field recover' },
    body: {
      sv: 'Så klöver och gräs, putsa beståndet och låt grönmassan ligga kvar. Med bara ettåriga grödor kan 1–2 års gröngödslingsvall med 5–10 års mellanrum löna sig.',
      en: 'Sow clover and grass, top it and leave the cuttings. Where only annual crops are grown, 1–2 years of green manure every 5–10 years can pay.',
    },
    why: {
      sv: 'Allt som växer går tillbaka till jorden, och skiftet slipper tunga skördemaskiner. Du får också en sommar att dränera eller kalka på.',
      en: 'All the growth goes back to the soil, and the field is spared heavy harvest traffic. It also gives you a summer for draining or liming.',
    },
    when: {
      sv: 'Så in den året före, eller så på våren.',
      en: 'Undersow it the year before, or sow in spring.',
    },
    effectTime: { sv: 'Märks i grödan efter.', en: 'Shows in the following crop.' },
    caution: {
      sv: 'Du avstår en skörd, och kväve kan lakas ut om vallen bryts tidigt på hösten utan att något sås.',
      en: 'You give up a harvest, and nitrogen can leach if the ley is broken in early autumn with nothing sown after it.',
    },
  },
  {
    key: 'deepRootedCrops',
    group: 'cropRotation',
    title: { sv: 'Odla grödor med djupa rötter', en: 'Grow deep-rooted crops' },
    summary: {
      sv: 'Låt rötterna arbeta där redskapen inte når',
      en: 'Let roots work where implements cannot reach',
    },
    body: {
      sv: 'Ta med lusern, rödklöver, cikoria eller rörsvingel i vall eller gröngödsling. Låt dem stå mer än en säsong, så att rötterna hinner ner.',
      en: 'Include lucerne, red clover, chicory or tall fescue in a ley or green manure. Leave them for more than one season, so that the roots have time to get down.',
    },
    why: {
      sv: 'Fleråriga rötter torkar ut jorden på djupet och lämnar kanaler som vattnet och nästa gröda kan följa.',
      en: 'Perennial roots dry the soil at depth and leave channels for water and the next crop to follow.',
    },
    when: {
      sv: 'Så på våren eller försommaren, så att plantorna är starka före vintern.',
      en: 'Sow in spring or early summer, so that the plants are strong before winter.',
    },
    effectTime: {
      sv: 'Tar flera år, och längre ju djupare skadan sitter.',
      en: 'Takes several years, and longer the deeper the damage lies.',
    },
    caution: {
      sv: 'Lusern trivs inte i blöt eller sur jord. Räkna inte med att raps och rybs tar sig igenom ett tätt skikt.',
      en: 'Lucerne fails in wet or acid soil. Do not count on oilseed rape to break through a dense layer.',
    },
  },
  {
    key: 'winterCereals',
    group: 'cropRotation',
    title: { sv: 'Odla mer höstsäd', en: 'Grow more winter cereals' },
    summary: {
      sv: 'Djupare rötter och bevuxen mark på vintern',
      en: 'Deeper roots and green cover in winter',
    },
    body: {
      sv: 'Byt ut en del av vårsäden mot höstvete, råg eller rågvete. Så i god tid, så att grödan hinner täcka marken före vintern.',
      en: 'Replace some spring cereals with winter wheat, rye or triticale. Drill in good time, so that the crop covers the ground before winter.',
    },
    why: {
      sv: 'Höstsäd rotar sig djupare än vårsäd och klarar försommartorka bättre. Du slipper också harva och så när alven är som blötast.',
      en: 'Winter cereals root deeper than spring cereals and cope better with early summer drought. They also save you harrowing and drilling when the subsoil is at its wettest.',
    },
    when: {
      sv: 'Efter en förfrukt som skördas tidigt.',
      en: 'After a crop that is harvested early.',
    },
    effectTime: {
      sv: 'Djupare rötter redan första säsongen.',
      en: 'Deeper roots in the first season.',
    },
    caution: {
      sv: 'Tvinga inte fram sådden en blöt höst. Höstsäd utvintrar där vatten blir stående.',
      en: 'Do not force the drilling in a wet autumn. Winter cereals die out where water stands.',
    },
  },
  {
    key: 'variedRotation',
    group: 'cropRotation',
    title: { sv: 'Variera växtföljden', en: 'Vary the rotation' },
    summary: { sv: 'Olika rötter och friskare grödor', en: 'Different roots and healthier crops' },
    body: {
      sv: 'Växla mellan höstsått och vårsått, och varva vete och korn med havre, baljväxter, oljeväxter eller vall. Lägg sent skördade grödor på de skiften som bär bäst.',
      en: 'Alternate autumn and spring sowing, and break up wheat and barley with oats, pulses, oilseeds or a ley. Put late-harvested crops on the fields that carry traffic best.',
    },
    why: {
      sv: 'Avbrottsgrödor håller nere sjukdomar. En frisk gröda får större rotsystem, ger jämnare skörd och lämnar mer efter sig i jorden.',
      en: 'Break crops keep disease down. A healthy crop grows more roots, yields more evenly and leaves more behind in the soil.',
    },
    when: {
      sv: 'På vintern, när du gör växtodlingsplanen.',
      en: 'In winter, when you make the cropping plan.',
    },
    effectTime: {
      sv: 'Förfruktseffekten syns året efter. Strukturen ändras långsammare.',
      en: "A break crop shows in the next year's yield. Structure changes more slowly.",
    },
    caution: {
      sv: 'Odla oljeväxter högst vart femte år, och håll långa uppehåll också mellan ärter och åkerbönor.',
      en: 'Grow oilseeds no more than one year in five, and leave long gaps between pea and bean crops too.',
    },
  },
  {
    key: 'grassStrips',
    group: 'cropRotation',
    title: { sv: 'Så gräs där jorden är utsatt', en: 'Grass down vulnerable strips' },
    summary: {
      sv: 'Skydda vattenvägar, kanter och vändtegar',
      en: 'Protect runoff routes, edges and headlands',
    },
    body: {
      sv: 'Lägg flerårigt gräs i svackor där ytvattnet rinner, längs diken och på hårt körda vändtegar. Lyft redskapen när du korsar remsan.',
      en: 'Sow permanent grass in dips where runoff flows, along ditches and on heavily used headlands. Lift implements as you cross the strip.',
    },
    why: {
      sv: 'Grässvålen binder jorden, bromsar vattnet och bär maskiner bättre än öppen jord.',
      en: 'A sward binds the soil, slows the water and carries machines better than bare ground.',
    },
    when: {
      sv: 'Märk ut efter snösmältningen och så på våren eller sensommaren.',
      en: 'Mark the strips after the thaw and sow in spring or late summer.',
    },
    effectTime: {
      sv: 'Verkar så snart svålen har slutit sig.',
      en: 'Works as soon as the sward has closed.',
    },
    caution: {
      sv: 'Remsan tar odlingsyta och rättar inte till orsaken längre upp på skiftet. Kontrollera stödvillkoren innan du kör på en skyddszon.',
      en: 'A strip takes land out of cropping and does not cure the cause further up the field. Check the scheme rules before driving on a buffer strip.',
    },
  },
];
