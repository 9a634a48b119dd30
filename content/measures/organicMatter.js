export const ORGANIC_MATTER_MEASURES = [
  {
    key: 'coverCrop',
    group: 'organicMatter',
    title: { sv: 'Så mellangröda', en: 'Sow a cover crop' },
    summary: {
      sv: 'Levande rötter mellan två huvudgrödor',
      en: 'Living roots between two main crops',
    },
    body: {
      sv: 'Så en snabbväxande art eller blandning i stubben, till exempel oljerättika, honungsört, luddvicker eller råg. Låt den stå så länge som jorden och nästa gröda tillåter.',
      en: 'Sow a fast-growing species or mix into the stubble, such as oil radish, phacelia, hairy vetch or rye. Leave it for as long as the soil and the next crop allow.',
    },
    why: {
      sv: 'Mellangrödan skyddar ytan mot regn, binder ihop jorden och ger maskarna mat. Den lagrar in omkring 320 kg kol per hektar och år, men variationen är stor.',
      en: 'A cover crop shields the surface from rain, binds the soil and feeds the worms. It stores about 320 kg of carbon per hectare a year, though this varies widely.',
    },
    when: {
      sv: 'Direkt efter skörd, medan det finns värme och fukt kvar.',
      en: 'Straight after harvest, while there is still warmth and moisture.',
    },
    effectTime: {
      sv: 'Ytan skyddas redan första hösten. Mullhalten tar många år att höja.',
      en: 'The surface is protected in the first autumn. Organic matter takes many years to build.',
    },
    caution: {
      sv: 'Sen sådd ger liten nytta, så välj hellre insådd där hösten är kort. Undvik arter som för sjukdomar vidare i växtföljden, till exempel senap om du odlar raps.',
      en: 'Late sowing achieves little, so undersow instead where autumn is short. Avoid species that carry disease through the rotation, such as mustard if you grow oilseed rape.',
    },
  },
  {
    key: 'undersownCatchCrop',
    group: 'organicMatter',
    title: { sv: 'Så in en fånggröda', en: 'Undersow a catch crop' },
    summary: {
      sv: 'Marken är grön redan när du har tröskat',
      en: 'The ground is green as soon as you have combined',
    },
    body: {
      sv: 'Så in gräs, gärna med lite vitklöver, i stråsäden. Låt insådden växa vidare efter skörden och bryt den sent på hösten eller på våren.',
      en: 'Sow grass, perhaps with a little white clover, into the cereal. Let it grow on after harvest and destroy it in late autumn or spring.',
    },
    why: {
      sv: 'Gräsets täta rötter gör aggregaten stabilare och håller kvar både jord och kväve, utan någon extra körning på hösten.',
      en: 'Dense grass roots make the crumbs more stable and hold on to both soil and nitrogen, with no extra pass in autumn.',
    },
    when: {
      sv: 'Samtidigt med vårsådden eller strax efter.',
      en: 'With the spring cereal or just after it.',
    },
    effectTime: {
      sv: 'Bättre bärighet och mindre erosion första hösten.',
      en: 'Firmer ground and less erosion in the first autumn.',
    },
    caution: {
      sv: 'En kraftig insådd konkurrerar med grödan och begränsar ogräsbekämpningen. Avstå där kvickrot måste bekämpas efter skörd.',
      en: 'A strong catch crop competes with the cereal and limits weed control. Leave it out where couch must be tackled after harvest.',
    },
  },
  {
    key: 'retainStraw',
    group: 'organicMatter',
    title: { sv: 'Lämna halmen kvar', en: 'Leave the straw' },
    summary: {
      sv: 'Låt växtresterna gå tillbaka till jorden',
      en: 'Return crop residues to the soil',
    },
    body: {
      sv: 'Hacka halmen kort och sprid både halm och boss över hela skärbredden. Låt den ligga på ytan eller bruka ner den grunt.',
      en: 'Chop the straw short and spread both straw and chaff across the full cutting width. Leave it on the surface or mix it in shallowly.',
    },
    why: {
      sv: 'Växtrester är mat åt maskarna, dämpar regnets slag mot ytan och hjälper till att hålla mullhalten uppe.',
      en: 'Residues feed the worms, soften the impact of rain and help to keep organic matter up.',
    },
    when: {
      sv: 'Vid tröskningen, i första hand på skiften som inte får vall eller stallgödsel.',
      en: 'At combining, above all on fields that get no ley or manure.',
    },
    effectTime: {
      sv: 'Ytan skyddas direkt. Mullhalten ändras mycket långsamt.',
      en: 'The surface is protected at once. Organic matter changes very slowly.',
    },
    caution: {
      sv: 'Tjocka halmmattor stör sådden och gynnar sniglar och svampsjukdomar. Plöj inte ner halmen som ett lager i blöt jord.',
      en: 'Thick mats hinder drilling and favour slugs and fungal disease. Do not plough straw down as a layer in wet soil.',
    },
  },
  {
    key: 'farmyardManure',
    group: 'organicMatter',
    title: { sv: 'Sprid stallgödsel', en: 'Spread farmyard manure' },
    summary: {
      sv: 'Lägg gödseln där mullen behövs mest',
      en: 'Put manure where the soil needs it most',
    },
    body: {
      sv: 'Styr fastgödsel och djupströ till de mullfattigaste skiftena, även om de ligger långt från gården. Har du inga djur kan du byta halm mot gödsel med en granne.',
      en: 'Send solid manure and deep litter to the fields lowest in organic matter, even those far from the yard. If you keep no stock, swap straw for manure with a neighbour.',
    },
    why: {
      sv: 'Stallgödsel höjer mullhalten mer än mineralgödsel och ger mat åt det markliv som bygger aggregat.',
      en: 'Manure raises organic matter more than mineral fertiliser does, and feeds the soil life that builds crumbs.',
    },
    when: {
      sv: 'När marken bär och en gröda kan ta upp näringen.',
      en: 'When the ground is firm and a crop can use the nutrients.',
    },
    effectTime: {
      sv: 'Marklivet svarar snabbt. Mullhalten kräver upprepade givor under många år.',
      en: 'Soil life responds quickly. Organic matter needs repeated dressings over many years.',
    },
    caution: {
      sv: 'En tung spridare på blöt jord kan skada mer än gödseln hjälper. Följ reglerna för givor, spridningstider och nedbrukning.',
      en: 'A heavy spreader on wet soil can do more harm than the manure does good. Follow the rules on rates, timing and incorporation.',
    },
  },
  {
    key: 'compost',
    group: 'organicMatter',
    title: { sv: 'Tillför kompost', en: 'Bring in compost' },
    summary: {
      sv: 'Mull utifrån till gårdar utan djur',
      en: 'Organic matter for farms without livestock',
    },
    body: {
      sv: 'Sprid mogen kompost eller fast biogödsel och bruka ner den grunt. Räcker den inte till hela skiftet, lägg den där jorden slammar eller torkar ut först.',
      en: 'Spread mature compost or solid digestate and mix it in shallowly. If there is not enough for the whole field, put it where the soil crusts or dries out first.',
    },
    why: {
      sv: 'Mer mull i ytan gör att jorden tål regn bättre och håller mer vatten.',
      en: 'More organic matter near the surface helps the soil to withstand rain and hold water.',
    },
    when: {
      sv: 'Efter skörd på torr mark, eller före vårsådd om marken bär.',
      en: 'After harvest on dry ground, or before spring drilling if the ground is firm.',
    },
    effectTime: {
      sv: 'Ytan kan bli lättare att bruka efter några säsonger.',
      en: 'The surface can be easier to work after a few seasons.',
    },
    caution: {
      sv: 'Begär en analys, så att du inte får med plast, tungmetaller eller ogräsfrö. Räkna in fosforn i växtnäringsplanen. Behövs inte på mulljord.',
      en: 'Ask for an analysis, so that you do not bring in plastic, heavy metals or weed seeds. Count the phosphorus in your nutrient plan. Not needed on organic soil.',
    },
  },
  {
    key: 'encourageEarthworms',
    group: 'organicMatter',
    title: { sv: 'Gynna daggmaskarna', en: 'Look after the earthworms' },
    summary: { sv: 'Mer mat och mindre störning', en: 'More food and less disturbance' },
    body: {
      sv: 'Lämna växtrester på ytan och ha klöver i vall och mellangrödor. Hoppa över plöjningen när det går och var sparsam med kraftuttagsdrivna redskap.',
      en: 'Leave residues on the surface and include clover in leys and cover crops. Skip ploughing when you can, and go easy on power harrows and rotavators.',
    },
    why: {
      sv: 'Maskgångar leder ner vatten, luft och rötter, även genom täta skikt.',
      en: 'Worm channels take water, air and roots down, even through dense layers.',
    },
    when: {
      sv: 'Hela året. Maskarna är mest utsatta vår och höst, när de är nära ytan.',
      en: 'All year. Worms are most exposed in spring and autumn, when they are near the surface.',
    },
    effectTime: { sv: 'Maskarna blir fler på några år.', en: 'Numbers build up over a few years.' },
    caution: {
      sv: 'Sandjord och sur jord har ofta få maskar ändå, så titta på pH i markkarteringen. I torka och kyla går de på djupet och syns inte.',
      en: 'Sandy and acid soils often have few worms anyway, so check the pH in your soil analysis. In drought and cold they go deep and out of sight.',
    },
  },
];
