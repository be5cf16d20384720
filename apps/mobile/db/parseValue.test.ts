import { beforeEach, expect, it, vi } from 'vitest';
import { buildTest, createId, type TestFields } from '../../../test/builders';
import { NewerFormatError, parseValue } from './parseValue';
import { stepTestSchema } from './schemas';
import { serializeValue } from './serializeValue';

function parseTests(text: string | null) {
  return parseValue('tests', text, { schema: stepTestSchema, getId: (test) => test.id });
}

beforeEach(() => {
  vi.restoreAllMocks();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

it('returns no entries for a missing value', () => {
  expect(parseTests(null)).toEqual({ records: [], skippedEntries: [] });
});

it('accepts readings at both ends of their ranges', () => {
  const steps = [
    { intensity: 20, heartRate: 40, lactate: 0.3 },
    { intensity: 2000, heartRate: 230, lactate: 25 },
  ];
  const test = buildTest({ steps });
  expect(parseTests(serializeValue([test])).records).toEqual([test]);
});

it.each<[string, TestFields]>([
  ['lactate out of range', { steps: [{ intensity: 200, lactate: 25.1 }] }],
  ['power out of range', { steps: [{ intensity: 19, lactate: 1 }] }],
  ['heart rate out of range', { steps: [{ intensity: 200, lactate: 1, heartRate: 231 }] }],
  ["another test's step", { steps: [{ intensity: 200, lactate: 1, testId: createId() }] }],
  ["another sport's unit", { sport: 'swimming' }],
  ['a day that does not exist', { date: '2025-02-30' }],
])('skips a test with %s, and loads its neighbours', (_defect, fields) => {
  const [first, invalid, last] = [buildTest(), buildTest(fields), buildTest()];
  expect(parseTests(serializeValue([first, invalid, last]))).toEqual({
    records: [first, last],
    skippedEntries: [invalid],
  });
});

it('skips a second record with the same id', () => {
  const test = buildTest();
  const duplicate = { ...test, notes: 'Duplicate' };
  expect(parseTests(serializeValue([test, duplicate]))).toEqual({
    records: [test],
    skippedEntries: [duplicate],
  });
});

it.each(['', '{"version":1,"records":[{"id"', 'null', '[]', '{"version":0,"records":[]}'])(
  'keeps the whole text %j as one skipped entry',
  (text) => {
    expect(parseTests(text)).toEqual({ records: [], skippedEntries: [text] });
  },
);

it('throws for a newer version, whatever its shape', () => {
  expect(() => parseTests('{"version":2,"rows":{}}')).toThrow(NewerFormatError);
});

it('logs only the key and index of a skipped record', () => {
  parseTests(serializeValue([buildTest(), buildTest({ date: 'invalid' })]));
  expect(console.warn).toHaveBeenCalledExactlyOnceWith(
    'Skipped the unreadable record at index 1 of key tests',
  );
});
