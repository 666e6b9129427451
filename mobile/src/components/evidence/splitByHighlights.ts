import type { TextRange } from '@elsesaid/domain';

/** Splits `text` into consecutive parts. `highlights` may be unordered, overlap or run past the end. */
export function splitByHighlights(text: string, highlights: TextRange[]): { text: string; isHighlighted: boolean }[] {
  const parts = [];
  let offset = 0;
  for (const { start, end } of [...highlights].sort((first, second) => first.start - second.start)) {
    parts.push({ text: text.slice(offset, start), isHighlighted: false });
    parts.push({ text: text.slice(Math.max(offset, start), end), isHighlighted: true });
    offset = Math.max(offset, start, end);
  }
  parts.push({ text: text.slice(offset), isHighlighted: false });
  return parts.filter((part) => part.text !== '');
}
