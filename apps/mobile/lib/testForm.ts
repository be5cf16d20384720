import type { Athlete, StepTest, TestDetails } from '@/db/schemas';
import { isIsoDate } from './dates';
import { combineFields, type FormResult, type ParseResult } from './form';
import { formatIntensityValue, formatOptionalValue } from './format';
import {
  BODY_MASS,
  countCharacters,
  INCREMENTS,
  INTENSITIES,
  LACTATE,
  MAX_NOTES_LENGTH,
  STEP_MINUTES,
} from './limits';
import { parseOptionalQuantity, parseQuantity } from './parse';
import {
  ENTRY_UNITS_BY_SPORT,
  fromEntryValue,
  getEntryUnit,
  getTestUnit,
  type EntryUnit,
  type Sport,
} from './units';

const DEFAULT_STEP_MINUTES = 4;

interface ProtocolTexts {
  sport: Sport;
  entryUnit: EntryUnit;
  stepMinutes: string;
  startIntensity: string;
  increment: string;
}

export interface TestFormTexts extends ProtocolTexts {
  date: string;
  restingLactate: string;
  massKg: string;
  notes: string;
}

function formatProtocol(test: StepTest): ProtocolTexts {
  const entryUnit = getEntryUnit(test);
  return {
    sport: test.sport,
    entryUnit,
    stepMinutes: String(test.stepMinutes),
    startIntensity:
      test.startIntensity === null ? '' : formatIntensityValue(entryUnit, test.startIntensity),
    increment: formatOptionalValue(INCREMENTS[entryUnit], test.increment),
  };
}

/** The protocol of the first of `tests`, which are newest first, in `sport` and `entryUnit`. */
function getLastProtocol(
  tests: readonly StepTest[],
  sport: Sport,
  entryUnit?: EntryUnit,
): ProtocolTexts {
  const lastTest = tests.find(
    (test) => test.sport === sport && (!entryUnit || getEntryUnit(test) === entryUnit),
  );
  if (lastTest) return formatProtocol(lastTest);
  return {
    sport,
    entryUnit: entryUnit ?? ENTRY_UNITS_BY_SPORT[sport][0],
    stepMinutes: String(DEFAULT_STEP_MINUTES),
    startIntensity: '',
    increment: '',
  };
}

export function getNewTestTexts(
  athlete: Athlete,
  tests: readonly StepTest[],
  today: string,
  { sport = athlete.sport, entryUnit }: Partial<ProtocolTexts> = {},
): TestFormTexts {
  return {
    ...getLastProtocol(tests, sport, entryUnit),
    date: today,
    restingLactate: '',
    massKg: formatOptionalValue(BODY_MASS, athlete.massKg),
    notes: '',
  };
}

export function getTestTexts(test: StepTest): TestFormTexts {
  return {
    ...formatProtocol(test),
    date: test.date,
    restingLactate: formatOptionalValue(LACTATE, test.restingLactate),
    massKg: formatOptionalValue(BODY_MASS, test.massKg),
    notes: test.notes,
  };
}

function parseDate(date: string, maxDate: string): ParseResult<string> {
  if (!isIsoDate(date)) return { error: 'Choose the day of the test.' };
  return date > maxDate ? { error: 'The date cannot be in the future.' } : { value: date };
}

function parseNotes(text: string): ParseResult<string> {
  const notes = text.trim();
  const excessCount = countCharacters(notes) - MAX_NOTES_LENGTH;
  if (excessCount <= 0) return { value: notes };
  const limit = MAX_NOTES_LENGTH.toLocaleString('en-US');
  return { error: `Notes hold at most ${limit} characters. Remove ${excessCount}.` };
}

export function parseTestForm(
  texts: TestFormTexts,
  maxDate: string,
): FormResult<TestDetails, keyof TestFormTexts> {
  const { sport, entryUnit } = texts;
  const result = combineFields({
    date: parseDate(texts.date, maxDate),
    startIntensity: parseOptionalQuantity(INTENSITIES[entryUnit], texts.startIntensity),
    increment: parseOptionalQuantity(INCREMENTS[entryUnit], texts.increment),
    stepMinutes: parseQuantity(STEP_MINUTES, texts.stepMinutes),
    restingLactate: parseOptionalQuantity(LACTATE, texts.restingLactate),
    massKg: parseOptionalQuantity(BODY_MASS, texts.massKg),
    notes: parseNotes(texts.notes),
  });
  if ('errors' in result) return result;
  const { startIntensity } = result.value;
  return {
    value: {
      ...result.value,
      ...getTestUnit(entryUnit),
      sport,
      startIntensity: startIntensity === null ? null : fromEntryValue(entryUnit, startIntensity),
    },
  };
}
