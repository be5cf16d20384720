import MarkdownIt from 'markdown-it';

const parser = new MarkdownIt({ html: true, linkify: true });

export interface ParsedMarkdown {
  /** The type of every block and inline token. */
  tokenTypes: string[];
  /** The text of every heading and paragraph. A hard line break is "\n". */
  texts: string[];
  /** Each table's rows of cell texts, header first. */
  tables: string[][][];
}

export function parseMarkdown(markdown: string): ParsedMarkdown {
  const parsed: ParsedMarkdown = { tokenTypes: [], texts: [], tables: [] };
  let row: string[] | null = null;
  for (const token of parser.parse(markdown, {})) {
    parsed.tokenTypes.push(token.type);
    if (token.type === 'table_open') parsed.tables.push([]);
    if (token.type === 'tr_open') row = [];
    if (token.type === 'tr_close' && row) {
      parsed.tables.at(-1)?.push(row);
      row = null;
    }
    if (token.type !== 'inline') continue;

    let text = '';
    for (const child of token.children ?? []) {
      parsed.tokenTypes.push(child.type);
      text += child.type === 'hardbreak' ? '\n' : child.content;
    }
    (row ?? parsed.texts).push(text);
  }
  return parsed;
}
