import type { TextRange } from '@elsesaid/domain';

// A quotation that continues in the next paragraph has no closing mark. A single mark between letters is an apostrophe.
const QUOTATION_PATTERN =
  /(?:“|(?<![\p{L}\d.,!?])"(?=\S))(?<doubleQuoted>[^“”"]+)(?:[”"]|$)|(?<=^|[ (])[‘'](?=\p{L})(?<singleQuoted>(?:[^‘’'“”"]|(?<=\p{L})[’'](?=\p{L}))+)(?:[’'](?!\p{L})|$)/gu;
/** A quick test that spares most paragraphs the full pattern. */
const OPENING_MARK_PATTERN = /[“"]|(?:^|[ (])[‘']/;

/** Returns the ranges of `paragraph` that are inside quotation marks, without the marks. */
export function findQuotations(paragraph: string): TextRange[] {
  if (!OPENING_MARK_PATTERN.test(paragraph)) return [];
  return [...paragraph.matchAll(QUOTATION_PATTERN)].map(({ index, groups = {} }) => ({
    start: index + 1,
    end: index + 1 + (groups.doubleQuoted ?? groups.singleQuoted ?? '').length,
  }));
}

/** Removes the closing comma or full stop, which belongs to the reporter's sentence. */
export function trimQuote(text: string): string {
  return text.trim().replace(/(?<!\.)[.,]$/, '');
}

/** Replaces typographic quotation marks and dashes with ASCII ones, keeping every offset. */
export function foldPunctuation(text: string): string {
  return text.replace(/[“”]/g, '"').replace(/[‘’]/g, "'").replace(/[–—]/g, '-');
}
