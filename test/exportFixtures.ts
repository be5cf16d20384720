import fc from 'fast-check';
import type { AthleteLog } from '@/lib/export/types';
import { deriveResults, groupResultsByTest } from '@/state/results';
import { buildAthlete, buildTest } from './builders';

/** Defaults to one typical test. `resultsByTest` defaults to the results detected from `tests`. */
export function buildAthleteLog({
  athlete = buildAthlete(),
  tests = [buildTest({ athleteId: athlete.id })],
  resultsByTest = groupResultsByTest(tests.flatMap((test) => deriveResults(test))),
  stepDrafts = [],
  zoneSystem = 'three',
}: Partial<AthleteLog> = {}): AthleteLog {
  return { athlete, tests, resultsByTest, stepDrafts, zoneSystem };
}

const FRAGMENTS = [
  '!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~'.split(''),
  ['\n', '\r\n', '\r', '\n\n', ' ', '    ', '\t', '\u2028'],
  ['a', 'word', '1', '12', 'é', '漢', 'я', '🚴'],
  ['# ', '- ', '1. ', '2) ', '> ', '---', '===', '```', '~~a~~', '**a**', '| a |', ':-:'],
  ['<b>', '<!--', '&amp;', '[a](b)', '![a](b)', '[a]: b', '../', '=1+1'],
  ['https://example.com', 'www.example.com', 'example.com', 'a@example.com', '//localhost'],
];

/** Non-blank text that is dense in Markdown, HTML, link, path and spreadsheet syntax. */
export const hostileText = fc
  .string({
    unit: fc.oneof(...FRAGMENTS.map((fragments) => fc.constantFrom(...fragments))),
    maxLength: 20,
    size: 'max',
  })
  .filter((text) => text.trim() !== '');
