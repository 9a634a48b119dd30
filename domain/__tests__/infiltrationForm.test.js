import {
  convertToLevelForm,
  createFirstLevelForm,
  startTimer,
  stopTimer,
  validateLevelForm,
} from '../infiltrationForm';
import { calculateElapsedSeconds } from '../timer';

function buildForm(changes) {
  return {
    ...createFirstLevelForm({ id: 'level', ringSetup: null, decimalSeparator: '.' }),
    seconds: '600',
    ...changes,
  };
}

test.each([
  ['depthCm', '0'],
  ['depthCm', '200'],
  ['ringDiameterCm', '5'],
  ['ringDiameterCm', '50'],
  ['volumeMl', '50'],
  ['volumeMl', '5 000'],
  ['seconds', '1'],
  ['seconds', '86400'],
])('accepts %s "%s"', (name, text) => {
  expect(validateLevelForm(buildForm({ [name]: text })).errorCodes).toEqual({});
});

test.each([
  ['depthCm', '-1'],
  ['depthCm', '200,1'],
  ['ringDiameterCm', '4.9'],
  ['ringDiameterCm', '50.1'],
  ['volumeMl', '49'],
  ['volumeMl', '5001'],
  ['seconds', '0'],
  ['seconds', '86401'],
])('refuses %s "%s"', (name, text) => {
  expect(validateLevelForm(buildForm({ [name]: text })).errorCodes).toEqual({
    [name]: 'outOfRange',
  });
});

test('adds minutes and seconds', () => {
  expect(validateLevelForm(buildForm({ minutes: '12', seconds: '48' })).level.seconds).toBe(768);
});

test('accepts decimal minutes', () => {
  expect(validateLevelForm(buildForm({ minutes: '2,5', seconds: '' })).level.seconds).toBe(150);
});

test('refuses more water left than was poured', () => {
  const form = buildForm({ isStillStanding: true, remainingWaterMm: '25,5' });

  expect(validateLevelForm(form).errorCodes).toEqual({ remainingWaterMm: 'outOfRange' });
});

test('a saved level is unchanged by editing', () => {
  const level = {
    id: 'level',
    depthCm: 22.5,
    ringDiameterCm: 15.245,
    volumeMl: 450,
    seconds: 7215,
    remainingWaterMm: 17,
    rateMmPerH: 3.8,
  };

  expect(validateLevelForm(convertToLevelForm(level, ',')).level).toEqual(level);
});

describe('the timer', () => {
  test.each([
    ['summer time begins', '2027-03-28T01:50:00+01:00', '2027-03-28T03:10:00+02:00'],
    ['summer time ends', '2027-10-31T02:50:00+02:00', '2027-10-31T02:10:00+01:00'],
    ['the time zone changes', '2027-05-15T10:00:00+02:00', '2027-05-15T11:20:00+03:00'],
  ])('measures 20 minutes while %s', (_, startTime, stopTime) => {
    const runningForm = startTimer(buildForm(), Date.parse(startTime));

    expect(stopTimer(runningForm, Date.parse(stopTime))).toMatchObject({
      minutes: '20',
      seconds: '0',
    });
  });

  test.each([
    ['2027-05-15T07:59:59Z', null],
    ['2027-05-16T08:00:00Z', 86_400],
    ['2027-05-16T08:00:01Z', null],
  ])('started on 15 May at 08:00 reads, at %s, %s', (time, expectedSeconds) => {
    expect(calculateElapsedSeconds('2027-05-15T08:00:00Z', Date.parse(time))).toBe(expectedSeconds);
  });
});
