/** Letters and digits of any script, with their combining marks. */
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Joins the words of `parts` with hyphens, and drops every other character. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const words = parts.flatMap((part) => part.toLowerCase().match(WORD) ?? []);
  return `${['millimole', ...words].join('-')}.${extension}`;
}
