import type { TextRange } from '@elsesaid/domain';

/** Returns the range of each match of `pattern`, which must have the `g` flag. */
export function findRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: match.index + match[0].length }));
}
