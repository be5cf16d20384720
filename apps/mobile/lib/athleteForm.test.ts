import { describe, expect, it } from 'vitest';
import { formatAthleteTexts, parseAthleteForm, type AthleteTexts } from './athleteForm';

function parseFields(fields: Partial<AthleteTexts>) {
  return parseAthleteForm({ name: 'Athlete A', sport: 'running', massKg: '', ...fields });
}

describe('parseAthleteForm', () => {
  it('trims the name before counting its characters', () => {
    const name = 'a'.repeat(40);
    expect(parseFields({ name: `  ${name} ` })).toMatchObject({ value: { name } });
  });

  it.each(['A', '選手', 'رياضي', '𠮷'.repeat(40)])('accepts the name %s', (name) => {
    expect(parseFields({ name })).toMatchObject({ value: { name } });
  });

  it('counts a letter and its combining accent as one character', () => {
    expect(parseFields({ name: 'e\u0301'.repeat(40) })).toMatchObject({
      value: { name: '\u00e9'.repeat(40) },
    });
  });

  it.each(['', '   ', '\u200b'])('rejects the blank name %j', (name) => {
    expect(parseFields({ name })).toEqual({ errors: { name: 'Enter a name, 1–40 characters.' } });
  });

  it('rejects a name of 41 characters', () => {
    expect(parseFields({ name: 'a'.repeat(41) })).toEqual({
      errors: { name: 'Name must be 1–40 characters. This has 41.' },
    });
  });

  it.each([
    ['', null],
    ['72,5', 72.5],
    ['20', 20],
    ['300', 300],
  ])('parses the mass %j as %s', (massKg, expected) => {
    expect(parseFields({ massKg })).toMatchObject({ value: { massKg: expected } });
  });

  it.each(['19.9', '300.1', 'heavy'])('rejects the mass %s', (massKg) => {
    expect(parseFields({ massKg })).toEqual({
      errors: { massKg: expect.stringContaining('Body mass must be') },
    });
  });
});

describe('formatAthleteTexts', () => {
  it.each([72.5, null])('round-trips a profile with massKg %s', (massKg) => {
    const profile = { name: 'Athlete A', sport: 'swimming', massKg } as const;
    expect(parseAthleteForm(formatAthleteTexts(profile))).toEqual({ value: profile });
  });
});
