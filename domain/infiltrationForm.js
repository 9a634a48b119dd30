// A level's form holds its inputs as typed. `timerStartedAt` is set while its timer runs, and moves
// to `stoppedTimerStartedAt` at Stop, so that Stop can be undone.
import * as v from 'valibot';
import { calculateInfiltrationRate, calculatePouredDepthMm } from './infiltration';
import { formatNumberInput, parseDecimal, parseInteger } from './numberInput';
import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
  parseInput,
} from './schemas/inputs';
import { infiltrationLevelSchema } from './schemas/records';
import { createNumberSchema } from './schemas/values';
import { calculateElapsedSeconds } from './timer';

const SECONDS_PER_MINUTE = 60;

/** 450 ml makes about 25 mm of water in a 15 cm ring. */
const DEFAULT_RING_SETUP = { ringDiameterCm: 15, volumeMl: 450 };

const NO_TIME = {
  timerStartedAt: null,
  stoppedTimerStartedAt: null,
  hasTimeInputs: false,
  minutes: '',
  seconds: '',
  isStillStanding: false,
  remainingWaterMm: '',
};

const { entries } = infiltrationLevelSchema;
const depthSchema = createNumberInputSchema(parseDecimal, entries.depthCm);
const diameterSchema = createNumberInputSchema(parseDecimal, entries.ringDiameterCm);
const volumeSchema = createNumberInputSchema(parseInteger, entries.volumeMl);
const timePartSchema = v.pipe(v.number(), v.minValue(0, 'outOfRange'));
const minutesSchema = createOptionalNumberInputSchema(parseDecimal, timePartSchema);
const secondsSchema = createOptionalNumberInputSchema(parseInteger, timePartSchema);

function splitSeconds(totalSeconds) {
  return {
    hasTimeInputs: true,
    minutes: String(Math.floor(totalSeconds / SECONDS_PER_MINUTE)),
    seconds: String(totalSeconds % SECONDS_PER_MINUTE),
  };
}

/** Returns a surface level with the last used `ringSetup`, or with the default one for null. */
export function createFirstLevelForm({ id, ringSetup, decimalSeparator }) {
  const { ringDiameterCm, volumeMl } = ringSetup ?? DEFAULT_RING_SETUP;
  return {
    id,
    depthCm: '0',
    ringDiameterCm: formatNumberInput(ringDiameterCm, decimalSeparator),
    volumeMl: formatNumberInput(Math.round(volumeMl), decimalSeparator),
    ...NO_TIME,
  };
}

/** Returns a level with the ring set-up of `previousForm` and no depth. */
export function createNextLevelForm(id, previousForm) {
  return { ...previousForm, id, depthCm: '', ...NO_TIME };
}

export function convertToLevelForm(level, decimalSeparator) {
  return {
    ...createFirstLevelForm({ id: level.id, ringSetup: level, decimalSeparator }),
    ...splitSeconds(Math.round(level.seconds)),
    depthCm: formatNumberInput(level.depthCm, decimalSeparator),
    isStillStanding: level.remainingWaterMm !== null,
    remainingWaterMm: formatNumberInput(level.remainingWaterMm, decimalSeparator),
  };
}

export function startTimer(form, nowMs) {
  return { ...form, ...NO_TIME, timerStartedAt: new Date(nowMs).toISOString() };
}

/** Switches to a typed time, and stops the timer if it is running. */
export function showEmptyTimeInputs(form) {
  return { ...form, ...NO_TIME, hasTimeInputs: true, stoppedTimerStartedAt: form.timerStartedAt };
}

/** Puts the elapsed time in the time inputs. They stay empty if that time is invalid. */
export function stopTimer(form, nowMs) {
  const seconds = calculateElapsedSeconds(form.timerStartedAt, nowMs);
  return { ...showEmptyTimeInputs(form), ...(seconds !== null && splitSeconds(seconds)) };
}

/** The timer continues as if it had never been stopped. */
export function undoStop(form) {
  return { ...form, ...NO_TIME, timerStartedAt: form.stoppedTimerStartedAt };
}

function parseTime(form) {
  const minutes = parseInput(minutesSchema, form.minutes);
  const seconds = parseInput(secondsSchema, form.seconds);
  if (minutes.errorCode) return { errorCode: 'invalidMinutes' };
  if (seconds.errorCode) return seconds;
  if (minutes.value === null && seconds.value === null) return { errorCode: 'required' };
  const totalSeconds = Math.round((minutes.value ?? 0) * SECONDS_PER_MINUTE) + (seconds.value ?? 0);
  return parseInput(entries.seconds, totalSeconds);
}

function parseRemainingWater(form, pouredDepthMm) {
  if (!form.isStillStanding) return { value: null };
  const rangeSchema = createNumberSchema({ min: 0, max: pouredDepthMm ?? Infinity });
  return parseInput(createNumberInputSchema(parseDecimal, rangeSchema), form.remainingWaterMm);
}

/**
 * Returns `errorCodes` by input name, `pouredDepthMm` (null until the ring set-up is valid) and
 * `level`, the record with its rate (null until every input is valid).
 */
export function validateLevelForm(form) {
  const diameter = parseInput(diameterSchema, form.ringDiameterCm);
  const volume = parseInput(volumeSchema, form.volumeMl);
  const pouredDepthMm =
    diameter.errorCode || volume.errorCode
      ? null
      : calculatePouredDepthMm({ ringDiameterCm: diameter.value, volumeMl: volume.value });

  const inputs = Object.entries({
    depthCm: parseInput(depthSchema, form.depthCm),
    ringDiameterCm: diameter,
    volumeMl: volume,
    seconds: parseTime(form),
    remainingWaterMm: parseRemainingWater(form, pouredDepthMm),
  });
  const invalidInputs = inputs.filter(([, input]) => input.errorCode);
  const errorCodes = Object.fromEntries(
    invalidInputs.map(([name, input]) => [name, input.errorCode]),
  );
  if (invalidInputs.length > 0) return { errorCodes, pouredDepthMm, level: null };

  const readings = Object.fromEntries(inputs.map(([name, input]) => [name, input.value]));
  const level = { id: form.id, ...readings, rateMmPerH: calculateInfiltrationRate(readings) };
  return { errorCodes, pouredDepthMm, level };
}
