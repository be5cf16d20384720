import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hostileText } from '../../../../test/exportFixtures';
import { MAX_NAME_LENGTH } from '../limits';
import { buildFileName } from './fileName';

test.each([
  ['Athlete A', 'millimole-athlete-a-2024-05-12.csv'],
  ['../A/B: "C"?', 'millimole-a-b-c-2024-05-12.csv'],
  ['Athlète É', 'millimole-athlète-é-2024-05-12.csv'],
  ['選手 一', 'millimole-選手-一-2024-05-12.csv'],
  ['खिलाड़ी', 'millimole-खिलाड़ी-2024-05-12.csv'],
  ['🚴‍♀️', 'millimole-2024-05-12.csv'],
])('converts the name %s', (name, expected) => {
  expect(buildFileName([name, '2024-05-12'], 'csv')).toBe(expected);
});

test('contains no separator, reserved, control or whitespace character for any name', () => {
  fc.assert(
    fc.property(fc.oneof(hostileText, fc.string({ unit: 'binary' })), (name) => {
      expect(buildFileName([name], 'md')).toMatch(/^millimole[^\s\p{C}./\\:*?"<>|%#[\]]*\.md$/u);
    }),
  );
});

test('fits in 255 bytes for the longest name of four-byte letters', () => {
  const fileName = buildFileName(['𠮷'.repeat(MAX_NAME_LENGTH), 'all tests', '2024-05-12'], 'json');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
