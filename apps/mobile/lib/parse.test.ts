import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatValue } from './format';
import { BODY_MASS, HEART_RATE, INCREMENTS, INTENSITIES, LACTATE, STEP_MINUTES } from './limits';
import { canBecomeValid, parseOptionalQuantity, parseQuantity } from './parse';

const { watts, secPerKm, secPer100m, kmh } = INTENSITIES;
const QUANTITIES = [
  LACTATE,
  HEART_RATE,
  BODY_MASS,
  STEP_MINUTES,
  ...Object.values(INTENSITIES),
  ...Object.values(INCREMENTS),
];

function formatAndParse(quantity, value) {
  return parseQuantity(quantity, formatValue(quantity, value)).value;
}

function listValidValues({ notation, min, max }) {
  const scale = notation === 'tenths' ? 10 : 1;
  const first = Math.round(min * scale);
  return Array.from({ length: max * scale - first + 1 }, (_, index) => (first + index) / scale);
}

describe.each([
  { quantity: LACTATE, ends: ['0.3', '25.0'], outside: ['0.2', '25.1'], range: '0.3–25.0 mmol/L' },
  { quantity: HEART_RATE, ends: ['40', '230'], outside: ['39', '231'], range: '40–230 bpm' },
  { quantity: watts, ends: ['20', '2000'], outside: ['19', '2001'], range: '20–2000 W' },
  {
    quantity: secPerKm,
    ends: ['2:00', '12:00'],
    outside: ['1:59', '12:01'],
    range: '2:00–12:00 /km',
  },
  {
    quantity: secPer100m,
    ends: ['0:50', '3:30'],
    outside: ['0:49', '3:31'],
    range: '0:50–3:30 /100 m',
  },
  { quantity: kmh, ends: ['5.0', '30.0'], outside: ['4.9', '30.1'], range: '5–30 km/h' },
  {
    quantity: BODY_MASS,
    ends: ['20.0', '300.0'],
    outside: ['19.9', '300.1'],
    range: '20–300 kg',
  },
  {
    quantity: STEP_MINUTES,
    ends: ['1.0', '10.0'],
    outside: ['0.9', '10.1'],
    range: '1–10 min',
  },
  { quantity: INCREMENTS.watts, ends: ['1', '1980'], outside: ['0', '1981'], range: '1–1980 W' },
  { quantity: INCREMENTS.secPerKm, ends: ['1', '600'], outside: ['0', '601'], range: '1–600 s' },
  { quantity: INCREMENTS.secPer100m, ends: ['1', '160'], outside: ['0', '161'], range: '1–160 s' },
  {
    quantity: INCREMENTS.kmh,
    ends: ['0.1', '25.0'],
    outside: ['0', '25.1'],
    range: '0.1–25.0 km/h',
  },
])('the range $range', ({ quantity, ends, outside, range }) => {
  test.each(ends)('accepts %s', (text) => {
    expect(formatValue(quantity, parseQuantity(quantity, text).value)).toBe(text);
  });

  test.each(outside)('rejects %s and states the range', (text) => {
    expect(parseQuantity(quantity, text).error).toContain(range);
  });
});

describe('decimals', () => {
  test.each([
    ['2,4', 2.4],
    [' 2.4 ', 2.4],
    ['2, 4', 2.4],
    ['2.4\u00a0', 2.4],
    ['２．４', 2.4],
    ['٢٫٤', 2.4],
    ['۲٫۴', 2.4],
    ['2.40', 2.4],
    ['.9', 0.9],
    ['2', 2],
    ['2.', 2],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseQuantity(LACTATE, text)).toEqual({ value });
  });

  test.each(['1e1', '-1', '+2', '2.4.1', '2 4', '0x10', 'Infinity', '.'])(
    'rejects "%s"',
    (text) => {
      expect(parseQuantity(LACTATE, text).error).toContain('must be a number like 2.4');
    },
  );

  test('offers both neighbours of a value with two decimals', () => {
    expect(parseQuantity(LACTATE, '2.45').error).toContain('type 2.4 or 2.5');
  });

  test.each(['<0.5', '> 25', 'Lo'])('says what to type for the meter limit "%s"', (text) => {
    expect(parseQuantity(LACTATE, text).error).toContain('Type the limit itself');
  });
});

describe('whole numbers', () => {
  test.each(['200.5', '1.000', '1,000', '2 00', '2e2', '-200'])('rejects "%s" watts', (text) => {
    expect(parseQuantity(watts, text).error).toContain('whole number');
  });
});

describe('pace', () => {
  test.each(['430', '4:30', '4.30', '4,30', '04:30', ' 4 : 30 '])('reads "%s" as 4:30', (text) => {
    expect(parseQuantity(secPerKm, text)).toEqual({ value: 270 });
  });

  test('reads two digits as seconds', () => {
    expect(parseQuantity(secPer100m, '55')).toEqual({ value: 55 });
  });

  test.each(['4:75', '475', '4.60'])('rejects the seconds of "%s"', (text) => {
    expect(parseQuantity(secPerKm, text).error).toContain('00 to 59');
  });

  test.each(['4.5', '4:5', '4.', '4.305'])('rejects the ambiguous "%s"', (text) => {
    expect(parseQuantity(secPerKm, text).error).toContain('two digits');
  });

  test.each(['15', '0:15', '0,15', ':15'])('reads the increment "%s" as 15 seconds', (text) => {
    expect(parseQuantity(INCREMENTS.secPerKm, text)).toEqual({ value: 15 });
  });
});

test('blank text is null for an optional quantity', () => {
  expect(parseOptionalQuantity(HEART_RATE, '  ')).toEqual({ value: null });
});

test('blank text is an error for a required quantity', () => {
  expect(parseQuantity(LACTATE, '')).toEqual({ error: 'Enter the lactate, 0.3–25.0 mmol/L.' });
});

describe.each(QUANTITIES)('$name in $unitLabel', (quantity) => {
  test('parsing undoes formatting for every valid value', () => {
    const values = listValidValues(quantity);
    expect(values.map((value) => formatAndParse(quantity, value))).toEqual(values);
  });

  test('formatting loses nothing of any accepted text', () => {
    const values = fc
      .sample(fc.stringMatching(/^ ?[0-9]{0,2}[.,:]?[0-9]{1,2} ?$/), 1000)
      .flatMap((text) => parseQuantity(quantity, text).value ?? []);
    expect(values.length).toBeGreaterThan(10);
    expect(values.map((value) => formatAndParse(quantity, value))).toEqual(values);
  });

  test('every prefix of a valid text can become valid', () => {
    const prefixes = listValidValues(quantity)
      .map((value) => formatValue(quantity, value))
      .flatMap((text) => [text, text.replace(':', ''), text.replace(/^0:?/, '')])
      .flatMap((text) => Array.from(text.slice(1), (_, index) => text.slice(0, index + 1)));
    expect(prefixes.filter((prefix) => !canBecomeValid(quantity, prefix))).toEqual([]);
  });
});
