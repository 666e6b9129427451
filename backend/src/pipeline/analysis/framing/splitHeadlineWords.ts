import type { TextRange } from '@elsesaid/domain';

// A hyphen separates words, so "tone-deaf" and "tone deaf" are the same phrase.
const WORD_PATTERN = /[\p{L}\p{N}]+(?:['’]\p{L}+)?/gu;

export interface HeadlineWord extends TextRange {
  /** Lower-case, with a straight apostrophe. */
  text: string;
}

export function splitHeadlineWords(headline: string): HeadlineWord[] {
  return Array.from(headline.matchAll(WORD_PATTERN), ({ 0: word, index }) => ({
    text: word.toLowerCase().replace('’', "'"),
    start: index,
    end: index + word.length,
  }));
}
