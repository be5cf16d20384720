import type { ParseResult } from './form';
import { formatRange, formatTenths, formatValue } from './format';
import { isInRange, type Quantity } from './limits';

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const METER_LIMIT_PATTERN = /^([<>≤≥]|lo$|hi$)/i;
const SEPARATED_PACE_PATTERN = /^(\d{0,2})[:.](\d*)$/;
const COMPACT_PACE_PATTERN = /^(\d{0,2}?)(\d{1,2})$/;

/** Arabic and Persian number pads type these. Each block starts at a multiple of 16. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DECIMAL_SEPARATORS = /[,\u066b]/g;

/** Unifies regional digits, decimal separators and stray spaces. Spaces between digits stay. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replaceAll(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll(DECIMAL_SEPARATORS, '.')
    .replaceAll(/\s*([.:])\s*/g, '$1');
}

function formatExample(quantity: Quantity): string {
  return formatValue(quantity, quantity.example);
}

export function describePaceNotation(quantity: Quantity): string {
  const example = formatExample(quantity);
  return `Type ${example.replace(':', '')} for ${example}`;
}

function parseInteger(quantity: Quantity, text: string): ParseResult<number> {
  // "1.000" is refused: its point may be a thousands separator.
  return /^\d+(\.0?)?$/.test(text)
    ? { value: Number(text) }
    : { error: `${quantity.name} must be a whole number, ${formatRange(quantity)}.` };
}

function parseTenths(quantity: Quantity, text: string): ParseResult<number> {
  if (METER_LIMIT_PATTERN.test(text)) {
    return { error: `Type the limit itself as a plain number, ${formatRange(quantity)}.` };
  }
  if (!DECIMAL_PATTERN.test(text)) {
    return {
      error: `${quantity.name} must be a number like ${formatExample(quantity)}, ${formatRange(quantity)}.`,
    };
  }
  const value = Number(text);
  const hasExtraDecimals = /\.\d+[1-9]/.test(text);
  if (hasExtraDecimals && isInRange(quantity, value)) {
    const lower = Math.floor(value * 10) / 10;
    return {
      error: `${quantity.name} takes one decimal: type ${formatTenths(lower)} or ${formatTenths(lower + 0.1)}.`,
    };
  }
  return { value };
}

function parsePace(quantity: Quantity, text: string): ParseResult<number> {
  const separated = SEPARATED_PACE_PATTERN.exec(text);
  const [, minutes = '', seconds = ''] = separated ?? COMPACT_PACE_PATTERN.exec(text) ?? [];
  if (separated && seconds.length !== 2) {
    return { error: `Give the seconds as two digits. ${describeQuantity(quantity)}` };
  }
  if (seconds === '') {
    return { error: describeRangeError(quantity) };
  }
  if (Number(seconds) > 59) {
    return { error: `Seconds run from 00 to 59. ${describeQuantity(quantity)}` };
  }
  return { value: Number(minutes) * 60 + Number(seconds) };
}

/** Plain digits are seconds. "0:15" and "0.15" are read as a pace is. */
function parseSeconds(quantity: Quantity, text: string): ParseResult<number> {
  const isPaceNotation = /^(\d?:|0\.)[0-5]\d$/.test(text);
  return isPaceNotation ? parsePace(quantity, text) : parseInteger(quantity, text);
}

const PARSERS = {
  integer: parseInteger,
  tenths: parseTenths,
  pace: parsePace,
  seconds: parseSeconds,
};

function describeRangeError(quantity: Quantity): string {
  const rule = `${quantity.name} must be ${formatRange(quantity)}.`;
  return quantity.notation === 'pace' ? `${rule} ${describePaceNotation(quantity)}.` : rule;
}

/** The hint that tells what `quantity` accepts. */
export function describeQuantity(quantity: Quantity): string {
  const range = formatRange(quantity);
  if (quantity.notation === 'pace') return `${describePaceNotation(quantity)}, within ${range}.`;
  return quantity.notation === 'tenths' ? `${range}, one decimal` : range;
}

/** Reads typed text exactly: nothing is cut or rounded. */
export function parseQuantity(quantity: Quantity, typedText: string): ParseResult<number> {
  const text = normalizeNumberText(typedText);
  if (text === '') {
    return { error: `Enter the ${quantity.name.toLowerCase()}, ${formatRange(quantity)}.` };
  }
  const parsed = PARSERS[quantity.notation](quantity, text);
  if ('value' in parsed && !isInRange(quantity, parsed.value)) {
    return { error: describeRangeError(quantity) };
  }
  return parsed;
}

export function parseOptionalQuantity(
  quantity: Quantity,
  typedText: string,
): ParseResult<number | null> {
  return typedText.trim() === '' ? { value: null } : parseQuantity(quantity, typedText);
}

/** Every prefix of a valid text becomes valid with one of these. */
const COMPLETIONS = ['0', '00', '000', '.0', '9', '50'];

/** Returns true when more digits can still turn `text` into a valid value. */
export function canBecomeValid(quantity: Quantity, text: string): boolean {
  return COMPLETIONS.some((digits) => 'value' in parseQuantity(quantity, text + digits));
}

/** Shows how a valid `text` was read: "430" becomes "4:30". An invalid one stays as typed. */
export function reformatText(quantity: Quantity, text: string): string {
  const parsed = parseQuantity(quantity, text);
  return 'value' in parsed ? formatValue(quantity, parsed.value) : text;
}
