import fc from 'fast-check';
import difference from 'lodash/difference';
import { expect, test } from 'vitest';
import { hostileText } from '../../../../test/exportFixtures';
import { parseMarkdown } from '../../../../test/parseMarkdown';
import { escapeText, formatTable, quoteText } from './markdownSyntax';

const QUOTE_CONTENT_TYPES = ['paragraph_open', 'inline', 'text', 'hardbreak', 'paragraph_close'];

function collapseWhitespace(text: string): string {
  return text.split(/\s+/).filter(Boolean).join(' ');
}

test('escapeText keeps any text inside one table cell', () => {
  fc.assert(
    fc.property(hostileText, (text) => {
      const { tables } = parseMarkdown(formatTable(['a', 'b'], [[escapeText(text), 'c']]));
      expect(tables[0]?.slice(1)).toEqual([[collapseWhitespace(text), 'c']]);
    }),
  );
});

test('escapeText leaves ordinary prose unchanged', () => {
  const prose = "Warm-up: 10 min at 4:30 /km (1.5 mmol/L). Didn't sleep, 21 °C!";
  expect(escapeText(prose)).toBe(prose);
});

test('quoteText renders any text as one block quote without markup', () => {
  fc.assert(
    fc.property(hostileText, (text) => {
      const { tokenTypes } = parseMarkdown(quoteText(text));
      expect(difference(tokenTypes, QUOTE_CONTENT_TYPES)).toEqual([
        'blockquote_open',
        'blockquote_close',
      ]);
    }),
  );
});

test('quoteText preserves the text of every line', () => {
  fc.assert(
    fc.property(hostileText, (text) => {
      const expected = text
        .split(/[\r\n\u2028]/)
        .map(collapseWhitespace)
        .filter(Boolean);
      expect(parseMarkdown(quoteText(text)).texts.join('\n').split('\n')).toEqual(expected);
    }),
  );
});

test('quoteText starts a paragraph after a blank line', () => {
  expect(parseMarkdown(quoteText('a\nb\n\nc')).texts).toEqual(['a\nb', 'c']);
});
