import type { AthleteProfile } from '@/db/schemas';
import { combineFields, type FormResult, type ParseResult } from './form';
import { formatOptionalValue } from './format';
import { BODY_MASS, countCharacters, MAX_NAME_LENGTH } from './limits';
import { parseOptionalQuantity } from './parse';
import type { Sport } from './units';

export interface AthleteTexts {
  name: string;
  sport: Sport;
  massKg: string;
}

export const EMPTY_PROFILE: AthleteProfile = { name: '', sport: 'cycling', massKg: null };

/** Matches text of only white space, zero-width characters and direction marks. */
const BLANK_PATTERN = /^[\s\u200b-\u200f\u2060]*$/;

function parseName(text: string): ParseResult<string> {
  const name = text.normalize('NFC').trim();
  if (BLANK_PATTERN.test(name)) return { error: `Enter a name, 1–${MAX_NAME_LENGTH} characters.` };
  const characterCount = countCharacters(name);
  if (characterCount > MAX_NAME_LENGTH) {
    return { error: `Name must be 1–${MAX_NAME_LENGTH} characters. This has ${characterCount}.` };
  }
  return { value: name };
}

export function formatAthleteTexts({ name, sport, massKg }: AthleteProfile): AthleteTexts {
  return { name, sport, massKg: formatOptionalValue(BODY_MASS, massKg) };
}

export function parseAthleteForm(
  texts: AthleteTexts,
): FormResult<AthleteProfile, keyof AthleteTexts> {
  return combineFields<AthleteProfile>({
    name: parseName(texts.name),
    sport: { value: texts.sport },
    massKg: parseOptionalQuantity(BODY_MASS, texts.massKg),
  });
}
