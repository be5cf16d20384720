import { afterEach, expect, test, vi } from 'vitest';
import { formatIsoDate, formatReferenceHeader, isIsoDate, parseIsoDate } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'a date keeps its day in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatIsoDate(parseIsoDate('2024-09-08'))).toBe('2024-09-08');
  },
);

test('the day of an instant is the local one', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  expect(formatIsoDate(new Date('2024-05-11T20:00:00Z'))).toBe('2024-05-12');
});

test.each(['2025-02-30', '2024-5-12', '2024-05', '12/05/2024', ''])(
  '"%s" is not a date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test('the Zones header names the day', () => {
  expect(formatReferenceHeader('2024-05-12')).toBe('Based on test of 2024-05-12');
});
