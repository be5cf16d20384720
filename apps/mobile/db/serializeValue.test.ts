import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { countValueBytes, serializeValue } from './serializeValue';

const entriesArbitrary = fc.array(fc.jsonValue({ stringUnit: 'grapheme' }));

it('writes the same text as JSON.stringify', () => {
  fc.assert(
    fc.property(entriesArbitrary, (records) => {
      expect(serializeValue(records)).toBe(JSON.stringify({ version: 1, records }));
    }),
  );
});

it('counts UTF-8 bytes', () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      expect(countValueBytes(entries)).toBe(Buffer.byteLength(serializeValue(entries)));
    }),
    { examples: [[['a', 'é', '乳', '🚴', '\ud800']]] },
  );
});

it('serializes an unchanged record once', () => {
  const record = { toJSON: vi.fn(() => 'text') };
  serializeValue([record]);
  serializeValue([record, {}]);
  expect(record.toJSON).toHaveBeenCalledOnce();
});
