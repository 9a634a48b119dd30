/**
 * Depth zones, from the surface down. A layer belongs to the zone of its midpoint, and the
 * open-ended lowest layer to the zone of its top. `pan` starts at ploughing depth and ends at the
 * greatest depth for which subsoiling is advised.
 */
export const DEPTH_ZONES = [
  { key: 'topsoil', bottomCm: 20 },
  { key: 'pan', bottomCm: 40 },
  { key: 'subsoil', bottomCm: Infinity },
];

/**
 * Restrictions that apply to a measure whichever rule names it.
 * - `onlySoilTypes`: the field must have one of these soil types; an unset type does not qualify.
 * - `exceptSoilTypes`: the field must have none of these soil types.
 * - `requiresDrainage`: with a wetness finding, a measure of the drainage group must precede it or
 *   be on the action list.
 */
export const MEASURE_RESTRICTIONS = {
  subsoiling: { requiresDrainage: true, exceptSoilTypes: ['organic'] },
  loosenTopsoil: { requiresDrainage: true },
  structureLiming: { requiresDrainage: true, onlySoilTypes: ['clay'] },
  shallowTillage: { requiresDrainage: true, exceptSoilTypes: ['sand'] },
  winterStubble: { exceptSoilTypes: ['clay'] },
  farmyardManure: { exceptSoilTypes: ['organic'] },
  compost: { exceptSoilTypes: ['organic'] },
};

/**
 * One rule per finding. Table order breaks ties between findings of equal severity.
 * - `when`: a general or layer `question` with its `answer` (0 best, 2 worst), or infiltration
 *   `rateClasses`. `zones` limits the rule to those DEPTH_ZONES.
 * - `severity`: 'serious', 'mild', or 'none' for maintenance advice.
 * - `problem`: 'wetness', 'compaction', 'surface' or 'fertility'. Ranking alternates between them.
 * - `text`: the finding as displayed; the caller interpolates %{range}, %{rate} and %{depth}.
 * - `measureKeys`: the measures to recommend, in order of preference.
 */
export const RECOMMENDATION_RULES = [
  // Serious findings
  {
    key: 'frequentStandingWater',
    when: { question: 'waterlogging', answer: 2 },
    severity: 'serious',
    problem: 'wetness',
    text: { sv: 'Vatten står ofta kvar efter regn', en: 'Water often stands after rain' },
    measureKeys: ['checkDrains', 'clearDitches', 'surfaceInlets', 'pipeDrainage'],
  },
  {
    key: 'greyPatches',
    when: { question: 'colorMottling', answer: 2 },
    severity: 'serious',
    problem: 'wetness',
    text: { sv: 'Grå eller blå partier på %{range}', en: 'Grey or blue patches at %{range}' },
    measureKeys: ['checkDrains', 'clearDitches', 'pipeDrainage'],
  },
  {
    key: 'slowDeepInfiltration',
    when: { rateClasses: ['low'], zones: ['pan', 'subsoil'] },
    severity: 'serious',
    problem: 'wetness',
    text: { sv: 'Bara %{rate} mm/h %{depth}', en: 'Only %{rate} mm/h %{depth}' },
    measureKeys: ['checkDrains', 'deepRootedCrops', 'reduceWheelLoad'],
  },
  {
    key: 'lateDrying',
    when: { question: 'slowDrying', answer: 2 },
    severity: 'serious',
    problem: 'wetness',
    text: { sv: 'Skiftet torkar upp sent', en: 'The field dries late in spring' },
    measureKeys: ['checkDrains', 'avoidWetTraffic', 'pipeDrainage'],
  },
  {
    key: 'rottenSmell',
    when: { question: 'smell', answer: 2 },
    severity: 'serious',
    problem: 'wetness',
    text: { sv: 'Sur eller rutten lukt på %{range}', en: 'Sour or rotten smell at %{range}' },
    measureKeys: ['checkDrains', 'avoidWetTraffic', 'repairDrains'],
  },
  {
    key: 'densePan',
    when: { question: 'aggregateShape', answer: 2, zones: ['pan'] },
    severity: 'serious',
    problem: 'compaction',
    text: { sv: 'Skivigt eller massivt på %{range}', en: 'Plates or solid soil at %{range}' },
    measureKeys: ['reduceWheelLoad', 'deepRootedCrops', 'subsoiling', 'onLandPloughing'],
  },
  {
    key: 'denseTopsoil',
    when: { question: 'aggregateShape', answer: 2, zones: ['topsoil'] },
    severity: 'serious',
    problem: 'compaction',
    text: { sv: 'Skivigt eller massivt på %{range}', en: 'Plates or solid soil at %{range}' },
    measureKeys: ['lowerTyrePressure', 'avoidWetTraffic', 'loosenTopsoil', 'structureLiming'],
  },
  {
    key: 'denseSubsoil',
    when: { question: 'aggregateShape', answer: 2, zones: ['subsoil'] },
    severity: 'serious',
    problem: 'compaction',
    text: { sv: 'Skivigt eller massivt på %{range}', en: 'Plates or solid soil at %{range}' },
    measureKeys: ['reduceWheelLoad', 'deepRootedCrops'],
  },
  {
    key: 'widespreadTrafficDamage',
    when: { question: 'compactionSigns', answer: 2 },
    severity: 'serious',
    problem: 'compaction',
    text: { sv: 'Körskador över hela skiftet', en: 'Traffic damage across the field' },
    measureKeys: ['lowerTyrePressure', 'avoidWetTraffic', 'reduceWheelLoad', 'fixedTrafficLanes'],
  },
  {
    key: 'blockedTopsoilRoots',
    when: { question: 'roots', answer: 2, zones: ['topsoil'] },
    severity: 'serious',
    problem: 'compaction',
    text: { sv: 'Rötterna stoppas på %{range}', en: 'Roots blocked at %{range}' },
    measureKeys: ['ley', 'lowerTyrePressure', 'tillWhenFriable'],
  },
  {
    key: 'blockedDeepRoots',
    when: { question: 'roots', answer: 2, zones: ['pan', 'subsoil'] },
    severity: 'serious',
    problem: 'compaction',
    text: { sv: 'Rötterna stoppas på %{range}', en: 'Roots blocked at %{range}' },
    measureKeys: ['deepRootedCrops', 'reduceWheelLoad', 'ley'],
  },
  {
    key: 'closedTopsoilPores',
    when: { question: 'pores', answer: 2, zones: ['topsoil'] },
    severity: 'serious',
    problem: 'compaction',
    text: { sv: 'Nästan inga porer på %{range}', en: 'Hardly any pores at %{range}' },
    measureKeys: ['lowerTyrePressure', 'encourageEarthworms', 'widerTyres'],
  },
  {
    key: 'closedDeepPores',
    when: { question: 'pores', answer: 2, zones: ['pan', 'subsoil'] },
    severity: 'serious',
    problem: 'compaction',
    text: { sv: 'Nästan inga porer på %{range}', en: 'Hardly any pores at %{range}' },
    measureKeys: ['reduceWheelLoad', 'deepRootedCrops', 'encourageEarthworms'],
  },
  {
    key: 'heavyTillage',
    when: { question: 'tillageResistance', answer: 2 },
    severity: 'serious',
    problem: 'compaction',
    text: { sv: 'Jorden är tungbrukad', en: 'The soil is heavy to work' },
    measureKeys: ['tillWhenFriable', 'structureLiming', 'ley'],
  },
  {
    key: 'frequentErosion',
    when: { question: 'erosion', answer: 2 },
    severity: 'serious',
    problem: 'surface',
    text: { sv: 'Jord förs ofta bort', en: 'Soil is often carried off' },
    measureKeys: ['coverCrop', 'grassStrips', 'winterStubble', 'structureLiming'],
  },
  {
    key: 'slowTopsoilInfiltration',
    when: { rateClasses: ['low'], zones: ['topsoil'] },
    severity: 'serious',
    problem: 'surface',
    text: { sv: 'Bara %{rate} mm/h %{depth}', en: 'Only %{rate} mm/h %{depth}' },
    measureKeys: ['coverCrop', 'lowerTyrePressure', 'encourageEarthworms', 'structureLiming'],
  },
  {
    key: 'frequentCrusting',
    when: { question: 'crusting', answer: 2 },
    severity: 'serious',
    problem: 'surface',
    text: { sv: 'Hård skorpa de flesta år', en: 'A hard crust in most years' },
    measureKeys: ['gentleSeedbed', 'compost', 'shallowTillage', 'structureLiming'],
  },
  {
    key: 'patchyEmergence',
    when: { question: 'unevenEmergence', answer: 2 },
    severity: 'serious',
    problem: 'surface',
    text: { sv: 'Uppkomsten är ofta luckig', en: 'Emergence is often patchy' },
    measureKeys: ['tillWhenFriable', 'gentleSeedbed', 'lowerTyrePressure'],
  },
  {
    key: 'rareOrganicInput',
    when: { question: 'organicMatter', answer: 2 },
    severity: 'serious',
    problem: 'fertility',
    text: { sv: 'Organiskt material tillförs sällan', en: 'Organic matter is rarely added' },
    measureKeys: ['retainStraw', 'coverCrop', 'farmyardManure', 'greenManure'],
  },
  {
    key: 'scarceEarthworms',
    when: { question: 'earthworms', answer: 2 },
    severity: 'serious',
    problem: 'fertility',
    text: { sv: 'Nästan inga daggmaskar', en: 'Hardly any earthworms' },
    measureKeys: ['encourageEarthworms', 'ley', 'farmyardManure'],
  },
  {
    key: 'unstableYield',
    when: { question: 'yieldVariation', answer: 2 },
    severity: 'serious',
    problem: 'fertility',
    text: { sv: 'Skörden varierar mycket', en: 'The yield varies a lot' },
    measureKeys: ['variedRotation', 'ley', 'deepRootedCrops'],
  },

  // Mild findings. Blocks, roots in cracks and fewer pores are normal in the subsoil zone.
  {
    key: 'localStandingWater',
    when: { question: 'waterlogging', answer: 1 },
    severity: 'mild',
    problem: 'wetness',
    text: { sv: 'Vatten står kvar på några ställen', en: 'Water stands in some places' },
    measureKeys: ['checkDrains', 'surfaceInlets', 'levelHollows'],
  },
  {
    key: 'unevenDrying',
    when: { question: 'slowDrying', answer: 1 },
    severity: 'mild',
    problem: 'wetness',
    text: { sv: 'Skiftet torkar upp ojämnt', en: 'The field dries unevenly' },
    measureKeys: ['checkDrains', 'repairDrains'],
  },
  {
    key: 'rustMottles',
    when: { question: 'colorMottling', answer: 1 },
    severity: 'mild',
    problem: 'wetness',
    text: { sv: 'Rostfläckar på %{range}', en: 'Rust mottles at %{range}' },
    measureKeys: ['checkDrains', 'avoidWetTraffic'],
  },
  {
    key: 'mustySmell',
    when: { question: 'smell', answer: 1 },
    severity: 'mild',
    problem: 'wetness',
    text: { sv: 'Unken lukt på %{range}', en: 'Musty smell at %{range}' },
    measureKeys: ['checkDrains', 'avoidWetTraffic'],
  },
  {
    key: 'headlandTrafficDamage',
    when: { question: 'compactionSigns', answer: 1 },
    severity: 'mild',
    problem: 'compaction',
    text: { sv: 'Körskador på vändtegarna', en: 'Traffic damage on the headlands' },
    measureKeys: ['planFieldTransport', 'lowerTyrePressure'],
  },
  {
    key: 'blockyTopsoil',
    when: { question: 'aggregateShape', answer: 1, zones: ['topsoil'] },
    severity: 'mild',
    problem: 'compaction',
    text: { sv: 'Kantiga kokor på %{range}', en: 'Blocks at %{range}' },
    measureKeys: ['lowerTyrePressure', 'coverCrop'],
  },
  {
    key: 'blockyPan',
    when: { question: 'aggregateShape', answer: 1, zones: ['pan'] },
    severity: 'mild',
    problem: 'compaction',
    text: { sv: 'Kantiga kokor på %{range}', en: 'Blocks at %{range}' },
    measureKeys: ['reduceWheelLoad', 'deepRootedCrops'],
  },
  {
    key: 'confinedRoots',
    when: { question: 'roots', answer: 1, zones: ['topsoil', 'pan'] },
    severity: 'mild',
    problem: 'compaction',
    text: { sv: 'Rötter bara i sprickor på %{range}', en: 'Roots only in cracks at %{range}' },
    measureKeys: ['ley', 'deepRootedCrops'],
  },
  {
    key: 'reducedPores',
    when: { question: 'pores', answer: 1, zones: ['topsoil', 'pan'] },
    severity: 'mild',
    problem: 'compaction',
    text: { sv: 'Glest mellan porerna på %{range}', en: 'Only some pores at %{range}' },
    measureKeys: ['encourageEarthworms', 'avoidWetTraffic'],
  },
  {
    key: 'locallyHeavyTillage',
    when: { question: 'tillageResistance', answer: 1 },
    severity: 'mild',
    problem: 'compaction',
    text: { sv: 'Tungbrukat på sina ställen', en: 'Heavy to work in places' },
    measureKeys: ['tillWhenFriable', 'retainStraw'],
  },
  {
    key: 'occasionalErosion',
    when: { question: 'erosion', answer: 1 },
    severity: 'mild',
    problem: 'surface',
    text: { sv: 'Jord förs bort ibland', en: 'Soil is sometimes carried off' },
    measureKeys: ['coverCrop', 'winterStubble'],
  },
  {
    key: 'occasionalCrusting',
    when: { question: 'crusting', answer: 1 },
    severity: 'mild',
    problem: 'surface',
    text: { sv: 'Skorpa vissa år', en: 'A crust in some years' },
    measureKeys: ['gentleSeedbed', 'retainStraw'],
  },
  {
    key: 'unevenEmergence',
    when: { question: 'unevenEmergence', answer: 1 },
    severity: 'mild',
    problem: 'surface',
    text: { sv: 'Uppkomsten är lite ojämn', en: 'Emergence is a little uneven' },
    measureKeys: ['tillWhenFriable', 'gentleSeedbed'],
  },
  {
    key: 'occasionalOrganicInput',
    when: { question: 'organicMatter', answer: 1 },
    severity: 'mild',
    problem: 'fertility',
    text: {
      sv: 'Organiskt material tillförs bara ibland',
      en: 'Organic matter is only added now and then',
    },
    measureKeys: ['retainStraw', 'undersownCatchCrop'],
  },
  {
    key: 'fewEarthworms',
    when: { question: 'earthworms', answer: 1 },
    severity: 'mild',
    problem: 'fertility',
    text: { sv: 'Bara enstaka daggmaskar', en: 'Only a few earthworms' },
    measureKeys: ['encourageEarthworms', 'coverCrop'],
  },
  {
    key: 'variableYield',
    when: { question: 'yieldVariation', answer: 1 },
    severity: 'mild',
    problem: 'fertility',
    text: { sv: 'Skörden varierar en del', en: 'The yield varies somewhat' },
    measureKeys: ['variedRotation', 'winterCereals'],
  },

  // Good signs, used only when no rule above matches
  {
    key: 'noStandingWater',
    when: { question: 'waterlogging', answer: 0 },
    severity: 'none',
    text: { sv: 'Vatten blir sällan stående', en: 'Water rarely stands' },
    measureKeys: ['checkDrains'],
  },
  {
    key: 'noTrafficDamage',
    when: { question: 'compactionSigns', answer: 0 },
    severity: 'none',
    text: { sv: 'Knappt några körskador', en: 'Hardly any traffic damage' },
    measureKeys: ['avoidWetTraffic'],
  },
  {
    key: 'crumblyTopsoil',
    when: { question: 'aggregateShape', answer: 0, zones: ['topsoil'] },
    severity: 'none',
    text: { sv: 'Grynig jord på %{range}', en: 'Crumbs at %{range}' },
    measureKeys: ['lowerTyrePressure', 'coverCrop'],
  },
  {
    key: 'regularOrganicInput',
    when: { question: 'organicMatter', answer: 0 },
    severity: 'none',
    text: {
      sv: 'Organiskt material tillförs de flesta år',
      en: 'Organic matter is added in most years',
    },
    measureKeys: ['retainStraw'],
  },
  {
    key: 'freeRoots',
    when: { question: 'roots', answer: 0 },
    severity: 'none',
    text: { sv: 'Rötterna växer fritt på %{range}', en: 'Roots spread freely at %{range}' },
    measureKeys: ['variedRotation'],
  },
  {
    key: 'adequateInfiltration',
    when: { rateClasses: ['moderate', 'high'] },
    severity: 'none',
    text: {
      sv: 'Jorden tar emot %{rate} mm/h %{depth}',
      en: 'The soil takes in %{rate} mm/h %{depth}',
    },
    measureKeys: ['avoidWetTraffic', 'encourageEarthworms'],
  },
  {
    key: 'plentifulEarthworms',
    when: { question: 'earthworms', answer: 0 },
    severity: 'none',
    text: { sv: 'Gott om daggmaskar', en: 'Plenty of earthworms' },
    measureKeys: ['encourageEarthworms'],
  },
  {
    key: 'stableYield',
    when: { question: 'yieldVariation', answer: 0 },
    severity: 'none',
    text: { sv: 'Jämn och säker skörd', en: 'An even, reliable yield' },
    measureKeys: ['variedRotation'],
  },
];
