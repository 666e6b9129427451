import type { TextRange } from '@elsesaid/domain';
import { findRanges } from './findRanges';
import { buildLexicon } from './lexicon/buildLexicon';

export const WORD_PATTERN = /[\p{L}\p{N}]+(?:['’]\p{L}+)?/gu;

export interface LoadedPhrase extends TextRange {
  /** The lexicon lists that hold the phrase. */
  listNames: string[];
}

const LEXICON = buildLexicon();

/** Makes "Tone-Deaf" and "tone deaf" the same key. Other punctuation stays, so no phrase spans two clauses. */
export function toLexiconKey(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/\s+|[-‑]/g, ' ');
}

/** Returns the longest phrase that begins at `start` and ends with one of `words`. */
function findLongestPhrase(headline: string, start: number, words: TextRange[]): LoadedPhrase | null {
  let longestPhrase: LoadedPhrase | null = null;
  for (const { end } of words) {
    const listNames = LEXICON.get(toLexiconKey(headline.slice(start, end)));
    if (listNames === undefined) break;
    if (listNames.length > 0) longestPhrase = { listNames, start, end };
  }
  return longestPhrase;
}

/** Returns the loaded phrases of `headline` from left to right; of two that overlap, the earlier wins. */
export function findLoadedPhrases(headline: string): LoadedPhrase[] {
  const words = findRanges(headline, WORD_PATTERN);
  const phrases: LoadedPhrase[] = [];
  for (const [wordIndex, { start }] of words.entries()) {
    if (start < (phrases.at(-1)?.end ?? 0)) continue;
    const phrase = findLongestPhrase(headline, start, words.slice(wordIndex));
    if (phrase) phrases.push(phrase);
  }
  return phrases.filter(({ listNames }) => !listNames.includes('literal'));
}
