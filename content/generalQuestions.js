/**
 * The questions of the general subtest, in display order.
 * An option's index is its stored score (0 no problem, 2 worst), so options must not be reordered.
 */
export const GENERAL_QUESTIONS = [
  {
    key: 'waterlogging',
    label: { sv: 'Stående vatten', en: 'Standing water' },
    title: {
      sv: 'Blir vatten stående på skiftet efter kraftigt regn?',
      en: 'Does water stand on the field after heavy rain?',
    },
    options: [
      {
        label: { sv: 'Sällan eller aldrig', en: 'Rarely or never' },
        description: { sv: 'Sjunker undan på några timmar', en: 'Gone within a few hours' },
      },
      {
        label: { sv: 'På några ställen', en: 'In some places' },
        description: {
          sv: 'Pölar står kvar upp till ett dygn',
          en: 'Puddles stay for up to a day',
        },
      },
      {
        label: { sv: 'Ofta', en: 'Often' },
        description: { sv: 'Vattnet står kvar i flera dygn', en: 'Water stands for several days' },
      },
    ],
  },
  {
    key: 'slowDrying',
    label: { sv: 'Upptorkning', en: 'Drying in spring' },
    title: { sv: 'Hur torkar skiftet upp på våren?', en: 'How does the field dry out in spring?' },
    options: [
      {
        label: { sv: 'Jämn och i tid', en: 'Even and on time' },
        description: {
          sv: 'Hela skiftet reder sig samtidigt',
          en: 'The whole field is fit to work at once',
        },
      },
      {
        label: { sv: 'Ojämn', en: 'Uneven' },
        description: { sv: 'Blöta fläckar släpar efter', en: 'Wet patches lag behind the rest' },
      },
      {
        label: { sv: 'Sen', en: 'Late' },
        description: {
          sv: 'Vårbruket försenas de flesta år',
          en: 'Spring work is held up in most years',
        },
      },
    ],
  },
  {
    key: 'crusting',
    label: { sv: 'Skorpa', en: 'Crusting' },
    title: {
      sv: 'Slammar ytan igen och bildar skorpa efter regn?',
      en: 'Does the surface seal and crust after rain?',
    },
    options: [
      {
        label: { sv: 'Sällan eller aldrig', en: 'Rarely or never' },
        description: {
          sv: 'Ytan håller sig öppen och grynig',
          en: 'The surface stays open and crumbly',
        },
      },
      {
        label: { sv: 'Vissa år', en: 'In some years' },
        description: {
          sv: 'Tunn skorpa som grödan tar sig igenom',
          en: 'A thin crust that seedlings get through',
        },
      },
      {
        label: { sv: 'De flesta år', en: 'In most years' },
        description: {
          sv: 'Hård skorpa som hindrar uppkomsten',
          en: 'A hard crust that holds seedlings back',
        },
      },
    ],
  },
  {
    key: 'erosion',
    label: { sv: 'Erosion', en: 'Erosion' },
    title: {
      sv: 'Förs jord bort med vatten eller vind?',
      en: 'Is soil carried off by water or wind?',
    },
    options: [
      {
        label: { sv: 'Inga tecken', en: 'No signs' },
        description: {
          sv: 'Jorden ligger kvar, dikesvattnet är klart',
          en: 'Soil stays put and ditches run clear',
        },
      },
      {
        label: { sv: 'Ibland', en: 'Sometimes' },
        description: {
          sv: 'Små rännilar, grumligt vatten eller damm',
          en: 'Small rills, cloudy water or blowing dust',
        },
      },
      {
        label: { sv: 'Ofta', en: 'Often' },
        description: {
          sv: 'Djupa fåror, slam i svackor eller jordflykt',
          en: 'Gullies, silted hollows or drifting soil',
        },
      },
    ],
  },
  {
    key: 'compactionSigns',
    label: { sv: 'Körskador', en: 'Traffic damage' },
    title: {
      sv: 'Syns körspåren i marken eller i grödan?',
      en: 'Do wheelings show in the soil or the crop?',
    },
    options: [
      {
        label: { sv: 'Knappt några', en: 'Hardly any' },
        description: {
          sv: 'Grunda spår som inte märks i grödan',
          en: 'Shallow tracks that leave the crop unmarked',
        },
      },
      {
        label: { sv: 'På vändtegarna', en: 'On the headlands' },
        description: {
          sv: 'Sämre växt där det körs som mest',
          en: 'Poorer growth where traffic is heaviest',
        },
      },
      {
        label: { sv: 'Över hela skiftet', en: 'Across the field' },
        description: {
          sv: 'Djupa spår eller ränder i grödan',
          en: 'Deep ruts, or stripes in the crop',
        },
      },
    ],
  },
  {
    key: 'tillageResistance',
    label: { sv: 'Bearbetning', en: 'Tillage' },
    title: { sv: 'Hur lätt är jorden att bruka?', en: 'How easy is the soil to work?' },
    options: [
      {
        label: { sv: 'Lättbrukad', en: 'Easy' },
        description: {
          sv: 'Faller sönder och ger lätt en bra såbädd',
          en: 'Breaks down readily to a good seedbed',
        },
      },
      {
        label: { sv: 'Tung på sina ställen', en: 'Heavy in places' },
        description: { sv: 'Kräver ibland en extra överfart', en: 'Sometimes needs an extra pass' },
      },
      {
        label: { sv: 'Tungbrukad', en: 'Heavy going' },
        description: {
          sv: 'Går tungt och ger stora, hårda kokor',
          en: 'Hard to pull through, leaves big clods',
        },
      },
    ],
  },
  {
    key: 'unevenEmergence',
    label: { sv: 'Uppkomst', en: 'Emergence' },
    title: { sv: 'Hur kommer grödan upp?', en: 'How does the crop come up?' },
    options: [
      {
        label: { sv: 'Snabb och jämn', en: 'Quick and even' },
        description: { sv: 'Fulla rader över hela skiftet', en: 'Full rows across the field' },
      },
      {
        label: { sv: 'Lite ojämn', en: 'A little uneven' },
        description: { sv: 'Sen eller gles på några ställen', en: 'Late or thin in a few places' },
      },
      {
        label: { sv: 'Ofta luckig', en: 'Often patchy' },
        description: {
          sv: 'Stora luckor, ibland omsådd',
          en: 'Large gaps, sometimes drilled again',
        },
      },
    ],
  },
  {
    key: 'yieldVariation',
    label: { sv: 'Skörd', en: 'Yield' },
    title: {
      sv: 'Hur jämn är skörden över skiftet och mellan åren?',
      en: 'How even is the yield, across the field and the years?',
    },
    options: [
      {
        label: { sv: 'Jämn och säker', en: 'Even and reliable' },
        description: {
          sv: 'Står sig både blöta och torra år',
          en: 'Holds up in wet and dry years',
        },
      },
      {
        label: { sv: 'Varierar en del', en: 'Varies somewhat' },
        description: {
          sv: 'Svaga fläckar syns under besvärliga år',
          en: 'Weak patches show in difficult years',
        },
      },
      {
        label: { sv: 'Varierar mycket', en: 'Varies a lot' },
        description: {
          sv: 'Stora tapp så fort det är blött eller torrt',
          en: 'Big losses whenever it is wet or dry',
        },
      },
    ],
  },
  {
    key: 'earthworms',
    label: { sv: 'Daggmaskar', en: 'Earthworms' },
    title: {
      sv: 'Ser du daggmaskar när du gräver eller plöjer?',
      en: 'Do you see earthworms when you dig or plough?',
    },
    options: [
      {
        label: { sv: 'Många', en: 'Plenty' },
        description: {
          sv: 'Mask i nästan varje spadtag fuktig jord',
          en: 'Worms in most spadefuls of moist soil',
        },
      },
      {
        label: { sv: 'Enstaka', en: 'A few' },
        description: {
          sv: 'En mask eller maskgång här och där',
          en: 'A worm or a channel here and there',
        },
      },
      {
        label: { sv: 'Nästan inga', en: 'Hardly any' },
        description: { sv: 'Inte ens när jorden är fuktig', en: 'Not even when the soil is moist' },
      },
    ],
  },
  {
    key: 'organicMatter',
    label: { sv: 'Organiskt material', en: 'Organic matter' },
    title: {
      sv: 'Hur ofta får skiftet organiskt material?',
      en: 'How often does the field get organic matter?',
    },
    options: [
      {
        label: { sv: 'Tillförs de flesta år', en: 'Added in most years' },
        description: {
          sv: 'Vall, stallgödsel, mellangröda eller halm',
          en: 'Ley, manure, cover crops or straw',
        },
      },
      {
        label: { sv: 'Tillförs ibland', en: 'Added now and then' },
        description: {
          sv: 'Någon enstaka gång i växtföljden',
          en: 'Once or twice in the rotation',
        },
      },
      {
        label: { sv: 'Tillförs sällan', en: 'Rarely added' },
        description: {
          sv: 'Halmen bärgas och inget kommer tillbaka',
          en: 'Straw is baled and nothing goes back',
        },
      },
    ],
  },
];
