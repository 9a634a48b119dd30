/**
 * The questions asked about each soil layer, in display order.
 * An option's index is its stored score (0 no problem, 2 worst), so options must not be reordered.
 * Option 0 must also describe an undamaged subsoil, which is paler than the topsoil, has little
 * smell and holds fewer roots. Option labels are unique, because summaries list them on their own.
 */
export const LAYER_QUESTIONS = [
  {
    key: 'aggregateShape',
    label: { sv: 'Aggregat', en: 'Aggregates' },
    title: { sv: 'Hur faller jorden sönder?', en: 'How does the soil break up?' },
    options: [
      {
        label: { sv: 'Grynig', en: 'Crumbs' },
        description: {
          sv: 'Lös eller i småbitar som lätt smulas sönder',
          en: 'Loose, or small pieces that crumble easily',
        },
      },
      {
        label: { sv: 'Kantiga kokor', en: 'Blocks' },
        description: {
          sv: 'Större och fasta, går att bryta med en hand',
          en: 'Larger, firm and angular, break in one hand',
        },
      },
      {
        label: { sv: 'Skivig eller massiv', en: 'Plates or solid' },
        description: {
          sv: 'Liggande skivor eller klump, svår att bryta',
          en: 'Flat slabs or one mass, hard to break',
        },
      },
    ],
  },
  {
    key: 'roots',
    label: { sv: 'Rötter', en: 'Roots' },
    title: {
      sv: 'Hur tar sig rötterna fram i skiktet?',
      en: 'How do roots get through the layer?',
    },
    options: [
      {
        label: { sv: 'Rötter växer fritt', en: 'Roots spread freely' },
        description: {
          sv: 'Väl förgrenade. Färre på djupet är normalt',
          en: 'Well branched. Fewer at depth is normal',
        },
      },
      {
        label: { sv: 'Rötter bara i sprickor', en: 'Roots only in cracks' },
        description: {
          sv: 'Följer sprickor och gångar runt kokorna',
          en: 'They follow cracks and channels round clods',
        },
      },
      {
        label: { sv: 'Rötter stoppas', en: 'Roots blocked' },
        description: {
          sv: 'Viker av åt sidan eller kommer inte in',
          en: 'They turn sideways or cannot get in',
        },
      },
    ],
  },
  {
    key: 'pores',
    label: { sv: 'Porer', en: 'Pores' },
    title: {
      sv: 'Ser du porer när du bryter en koka?',
      en: 'Can you see pores when you break a clod?',
    },
    options: [
      {
        label: { sv: 'Gott om porer', en: 'Many pores' },
        description: {
          sv: 'Små hål och gångar överallt, eller lös sand',
          en: 'Holes and channels all over, or loose sand',
        },
      },
      {
        label: { sv: 'En del porer', en: 'Some pores' },
        description: {
          sv: 'Enstaka hål med täta partier emellan',
          en: 'Scattered holes with tight soil between',
        },
      },
      {
        label: { sv: 'Nästan inga porer', en: 'Hardly any pores' },
        description: { sv: 'Brottytan är slät och tät', en: 'The broken face is smooth and tight' },
      },
    ],
  },
  {
    key: 'colorMottling',
    label: { sv: 'Färg', en: 'Colour' },
    title: { sv: 'Är färgen jämn eller fläckig?', en: 'Is the colour even or mottled?' },
    options: [
      {
        label: { sv: 'Jämn färg', en: 'Even colour' },
        description: {
          sv: 'Mörk eller ljus. Ljusare alv är normalt',
          en: 'Dark or pale. A paler subsoil is normal',
        },
      },
      {
        label: { sv: 'En del rostfläckar', en: 'Some rust mottles' },
        description: {
          sv: 'Tydliga roströda fläckar här och där',
          en: 'Distinct orange spots here and there',
        },
      },
      {
        label: { sv: 'Grå eller blå partier', en: 'Grey or blue patches' },
        description: {
          sv: 'Blygrått eller blåaktigt, inte bara ljust',
          en: 'Lead grey or bluish, not just pale',
        },
      },
    ],
  },
  {
    key: 'smell',
    label: { sv: 'Lukt', en: 'Smell' },
    title: { sv: 'Hur luktar en nybruten koka?', en: 'How does a freshly broken clod smell?' },
    options: [
      {
        label: { sv: 'Frisk eller ingen lukt', en: 'Earthy or no smell' },
        description: {
          sv: 'Doftar jord. Alven luktar sällan något',
          en: 'Fresh. Subsoil often smells of nothing',
        },
      },
      {
        label: { sv: 'Unken lukt', en: 'Musty smell' },
        description: { sv: 'Instängd, som en fuktig källare', en: 'Stale, like a damp cellar' },
      },
      {
        label: { sv: 'Sur eller rutten lukt', en: 'Sour or rotten smell' },
        description: { sv: 'Som dy eller ruttna ägg', en: 'Like pond mud or bad eggs' },
      },
    ],
  },
];
