import * as fc from 'fast-check';
import { parseCoordinates } from '../coordinateInput';
import { describeCoordinates } from '../locationDescriptions';

function expectPosition(text, lat, lng) {
  expect(parseCoordinates(text)).toEqual({
    value: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
  });
}

test.each([
  '58.4372, 15.5214',
  '58.4372,15.5214',
  ' 58.4372\t15.5214\n',
  '(58.4372000, 15.5214000)',
  '58,4372 15,5214',
  '58,4372, 15,5214',
  '58,4372,15,5214',
  '58,4372;15,5214',
  '58.4372 / 15.5214.',
  '\u200E58.4372,\u00A015.5214',
  '58.43720° N, 15.52140° E',
  '58,43720° N, 15,52140° Ö',
  '58,4372 n 15,5214 o\u0308',
  'N58.4372 O15.5214',
  '58.4372N15.5214E',
  'E 15.5214, N 58.4372',
  `58°26'13.9"N 15°31'17.0"E`,
  '58° 26′ 13,9″ N, 15° 31′ 17″ O',
  '58º26’13.9”N 15º31’17.0”E',
  `58°26'13.9'' 15°31'17''`,
  '58 26 13.9 15 31 17.0',
  `N 58° 26.232' E 015° 31.284'`,
  'Lat: 58.4372 Long: 15.5214',
  'Lat 58.4372° N Lon 15.5214° E',
  'WGS84 longitud 15,5214 latitud 58,4372',
  'geo:58.4372,15.5214',
  'https://maps.apple.com/?ll=58.4372,15.5214&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=58.4372%2C15.5214',
  'https://www.google.com/maps/@58.4372,15.5214,17z',
  'https://www.google.com/maps/place/Ekbacken/@58.1,15.1,12z/data=!3d58.4372!4d15.5214',
])('reads %j', (text) => {
  expectPosition(text, 58.4372, 15.5214);
});

test.each([
  '-33.5, -70.25',
  '−33,5 −70,25',
  `33°30'S 70°15'W`,
  'S 33,5 V 70,25',
  `-33°30', -70°15'`,
])('reads %j as south and west', (text) => {
  expectPosition(text, -33.5, -70.25);
});

test.each([
  ['', 'incomplete'],
  ['58.4372', 'incomplete'],
  ['58,15', 'incomplete'],
  ['58.4372, ', 'incomplete'],
  ['58,43,15', 'ambiguous'],
  ['58 26 15 31', 'ambiguous'],
  ['91.5, 15.5', 'outOfRange'],
  ['58.4, 181', 'outOfRange'],
  ['6477512, 530441', 'gridCoordinates'],
  ['N 6 477 512 E 530 441', 'gridCoordinates'],
  ['X=6479321 Y=1483377', 'gridCoordinates'],
  ['https://maps.app.goo.gl/abc123', 'linkWithoutCoordinates'],
  [`58°61'N 15°31'E`, 'unreadable'],
  ['58.4 N 15.5 N', 'unreadable'],
  ['by the oak', 'unreadable'],
])('refuses %j as %s', (text, errorCode) => {
  expect(parseCoordinates(text)).toEqual({ errorCode });
});

test('reads back any coordinates that the app shows', () => {
  const generateDegrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(generateDegrees(90), generateDegrees(180), (lat, lng) => {
      expectPosition(describeCoordinates({ lat, lng }), lat, lng);
    }),
    { seed: 1 },
  );
});
