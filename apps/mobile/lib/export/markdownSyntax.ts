/** Each matches one character. Other punctuation is not escaped, so the source stays readable. */
const SYNTAX_PATTERNS = [
  // Inline markup, HTML, entities, headings, table cells, maths and email addresses.
  /[\\`*_~[\]<>&#|$@]/,
  // Bullets, rules, heading underlines and table delimiter rows.
  /^[-+=:]/,
  // Ordered list markers.
  /(?<=^\d+)[.)](?!\d)/,
  // Automatic links: "//", and a dot inside a word unless it is between digits.
  /\/(?=\/)/,
  /\.(?=[^\s\d.])|(?<!\d)\.(?=\d)/,
];

const SYNTAX_CHARACTER = new RegExp(SYNTAX_PATTERNS.map(({ source }) => source).join('|'), 'g');
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const HARD_LINE_BREAK = '  \n';

/** Returns Markdown that renders as `text` on one line. Each run of whitespace becomes a space. */
export function escapeText(text: string): string {
  return text.trim().replace(/\s+/g, ' ').replace(SYNTAX_CHARACTER, '\\$&');
}

/** Returns a block quote that renders as `text`, with its line breaks. */
export function quoteText(text: string): string {
  return text
    .trim()
    .split(LINE_BREAK)
    .map((line) => `> ${escapeText(line)}`)
    .join(HARD_LINE_BREAK);
}

/** Cells are Markdown: pass any user text through `escapeText` first. */
export function formatTable(header: readonly string[], rows: readonly string[][]): string {
  const delimiterRow = header.map(() => '---');
  return [header, delimiterRow, ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}
