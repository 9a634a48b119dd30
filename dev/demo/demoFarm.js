// An invented farm on the Östergötland plain, and a neighbour's two rented fields.
//
// `date` is [years ago, month and day]. `general` has one character per question and each of
// `layers` one per layer question: the answer's value, or ? for "Don't know". A level is
// [depthCm, minutes, remainingWaterMm?] in a 15 cm ring with 450 ml.

const OAK = { siteName: 'Vid eken', lat: 58.4372, lng: 15.5214 };
const HEADLAND = { siteName: 'Vändtegen', lat: 58.4384, lng: 15.5243 };
const HOLLOW = { siteName: 'Svackan', lat: 58.4401, lng: 15.5139 };
const HOME = { siteName: 'Bakom logen', lat: 58.4338, lng: 15.5251 };
const PYLON = { siteName: 'Kraftledningen', lat: 58.4318, lng: 15.5152 };
const FOREST = { siteName: 'Mot skogen', lat: 58.4419, lng: 15.5281 };
const DITCH = { siteName: 'Vid diket', lat: 58.4296, lng: 15.5238 };

export const DEMO_FIELDS = [
  {
    field: {
      name: 'Norrgärdet',
      areaHa: 24.5,
      crop: 'Höstvete',
      soilType: 'clay',
      farmName: 'Ekbacken',
    },
    sessions: [
      {
        ...OAK,
        date: [4, '10-11'],
        crop: 'Vårkorn',
        general: '2210222111',
        depthsCm: [22, 40],
        layers: ['11110', '22221', '12110'],
        levels: [
          [0, 150],
          [25, 120, 21],
        ],
      },
      {
        ...OAK,
        date: [3, '10-14'],
        crop: 'Höstraps',
        general: '22102211?1',
        depthsCm: [23, 40],
        layers: ['11110', '22221', '11110'],
        levels: [
          [0, 105],
          [25, 120, 18],
        ],
      },
      {
        ...OAK,
        date: [2, '10-03'],
        crop: 'Havre',
        general: '1110211101',
        depthsCm: [23, 40],
        layers: ['11110', '22221', '11110'],
        levels: [
          [0, 71],
          [23, 120, 13],
        ],
      },
      {
        ...HEADLAND,
        date: [2, '09-20'],
        crop: 'Havre',
        depthsCm: [20, 42],
        layers: ['22110', '22222', '12210'],
        levels: [[0, 120, 17]],
      },
      {
        ...HEADLAND,
        date: [1, '05-18'],
        crop: 'Höstvete',
        soilMoisture: 'dry',
        depthsCm: [22, 42],
        layers: ['11110', '22221', '12110'],
        levels: [
          [0, 95],
          [0, 130],
        ],
      },
      {
        ...OAK,
        date: [1, '10-09'],
        crop: 'Höstvete',
        earthwormCount: 6,
        spadeTreadCount: 3,
        notes: 'Rättikans rötter har tagit sig en bit ner i plogsulan.',
        general: '1100211100',
        depthsCm: [25, 40],
        layers: ['10100', '22210', '11110'],
        levels: [
          [0, 40],
          [25, 120, 17],
        ],
      },
    ],
    actions: [
      { measureKey: 'retainStraw', note: 'Hackad och nedbrukad', doneDate: [2, '09-05'] },
      { measureKey: 'coverCrop', note: 'Oljerättika efter skörd', doneDate: [1, '08-12'] },
      { measureKey: 'lowerTyrePressure', note: 'Gödseltunnan först', season: 'spring' },
      { measureKey: 'structureLiming', note: 'Efter skörd, i torr jord', season: 'autumn' },
      { customText: 'Spola utloppet vid ån', season: 'spring' },
    ],
  },
  {
    field: {
      name: 'Åkanten',
      areaHa: 8.2,
      crop: 'Havre',
      soilType: 'clay',
      farmName: 'Ekbacken',
      notes: 'Täckdikat på 1960-talet. Ån går över i snösmältningen.',
    },
    sessions: [
      {
        ...HOLLOW,
        date: [3, '10-02'],
        general: '2211211111',
        depthsCm: [20, 38],
        layers: ['11110', '21121', '12220'],
        levels: [[0, 170]],
      },
      {
        ...HOLLOW,
        date: [1, '10-12'],
        soilMoisture: 'wet',
        earthwormCount: 1,
        general: '2211222211',
        depthsCm: [20, 38],
        layers: ['11111', '22222', '12221'],
        levels: [
          [0, 120, 19],
          [20, 180, 24],
        ],
      },
    ],
    actions: [{ measureKey: 'pipeDrainage', note: 'Be om offert i vinter', season: 'summer' }],
  },
  {
    field: { name: 'Hemskiftet', areaHa: 16, crop: 'Vall', soilType: 'silt', farmName: 'Ekbacken' },
    sessions: [
      {
        ...HOME,
        date: [4, '09-25'],
        crop: 'Vårvete',
        general: '0021101011',
        depthsCm: [24, 40],
        layers: ['11100', '11110', '11000'],
        levels: [[0, 55]],
      },
      { ...HOME, date: [2, '09-30'], general: '0010101010', levels: [[0, 31]] },
      {
        ...HOME,
        date: [1, '09-28'],
        earthwormCount: 14,
        spadeTreadCount: 1,
        general: '0000000000',
        depthsCm: [26, 42],
        layers: ['00000', '00000', '11000'],
        levels: [
          [0, 16],
          [25, 28],
        ],
      },
    ],
    actions: [
      { measureKey: 'ley', note: 'Klöver och timotej', doneDate: [3, '05-06'] },
      { measureKey: 'farmyardManure', doneDate: [2, '04-22'] },
    ],
  },
  {
    field: {
      name: 'Storängen',
      areaHa: 31.4,
      crop: 'Höstraps',
      soilType: 'clay',
      farmName: 'Ekbacken',
    },
    sessions: [
      { ...PYLON, date: [3, '05-09'], general: '1110111110' },
      { ...PYLON, date: [2, '05-14'], depthsCm: [24, 38], layers: ['10100', '21210', '11100'] },
    ],
  },
  {
    field: {
      name: 'Sandbacken',
      areaHa: 6.8,
      crop: 'Potatis',
      soilType: 'sand',
      farmName: 'Ekbacken',
    },
    sessions: [{ ...FOREST, date: [2, '10-20'], general: '00021001?2', levels: [[0, 9]] }],
  },
  { field: { name: 'Kvarnängen', areaHa: 5.7, crop: 'Vall', farmName: 'Ekbacken' } },
  {
    field: {
      name: 'Mossen',
      areaHa: 9.3,
      crop: 'Havre',
      soilType: 'organic',
      farmName: 'Lillgården',
    },
    sessions: [
      {
        ...DITCH,
        date: [1, '06-03'],
        levels: [
          [0, 22],
          [30, 85],
        ],
      },
    ],
  },
  {
    field: { name: 'Östra vallen', areaHa: 11, crop: 'Vårkorn', farmName: 'Lillgården' },
    sessions: [
      {
        date: [1, '02-16'],
        soilMoisture: null,
        notes: 'Nytt arrende, ifyllt vid köksbordet.',
        general: '1?0?1??1?0',
      },
    ],
  },
];
