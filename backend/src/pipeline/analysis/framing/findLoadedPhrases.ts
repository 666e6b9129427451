import type { Framing, TextRange } from '@elsesaid/domain';
import { ALARMIST_PHRASES } from './lexicon/alarmistPhrases';
import { CRITICAL_PHRASES } from './lexicon/criticalPhrases';
import { DISMISSIVE_PHRASES } from './lexicon/dismissivePhrases';
import { LITERAL_PHRASES } from './lexicon/literalPhrases';
import { SYMPATHETIC_PHRASES } from './lexicon/sympatheticPhrases';
import { type HeadlineWord, splitHeadlineWords } from './splitHeadlineWords';

interface LexiconEntry {
  framing: Framing;
  isStrong: boolean;
}

export type LoadedPhrase = LexiconEntry & TextRange;

/** Keys are phrases; an incomplete phrase maps to null, which lets a search stop at the first unknown prefix. */
type Lexicon = Map<string, LexiconEntry | null>;

function expandAlternatives(pattern: string): string[][] {
  return pattern
    .trim()
    .split(/\s+/)
    .reduce<string[][]>(
      (phrases, alternatives) =>
        phrases.flatMap((words) => alternatives.split('/').map((word) => [...words, ...word.split('-')])),
      [[]],
    );
}

function addPhrases(lexicon: Lexicon, phraseList: string, entry: LexiconEntry): void {
  const patterns = phraseList.split(',').filter((pattern) => pattern.trim() !== '');
  for (const words of patterns.flatMap(expandAlternatives)) {
    for (let wordCount = 1; wordCount < words.length; wordCount++) {
      const prefix = words.slice(0, wordCount).join(' ');
      if (!lexicon.has(prefix)) lexicon.set(prefix, null);
    }
    lexicon.set(words.join(' '), entry);
  }
}

function buildLexicon(): Lexicon {
  const lexicon: Lexicon = new Map();
  for (const { framing, strong, weak } of [
    CRITICAL_PHRASES,
    DISMISSIVE_PHRASES,
    ALARMIST_PHRASES,
    SYMPATHETIC_PHRASES,
  ]) {
    addPhrases(lexicon, weak, { framing, isStrong: false });
    addPhrases(lexicon, strong, { framing, isStrong: true });
  }
  addPhrases(lexicon, LITERAL_PHRASES, { framing: 'neutral', isStrong: false });
  return lexicon;
}

const LEXICON = buildLexicon();

/** Returns the lexicon's phrases in `headline` from left to right; of two that overlap, the earlier and longer wins. */
export function findLoadedPhrases(headline: string): LoadedPhrase[] {
  const words = splitHeadlineWords(headline);
  const phrases: LoadedPhrase[] = [];
  for (const [wordIndex, { start }] of words.entries()) {
    if (start < (phrases.at(-1)?.end ?? 0)) continue;
    const phrase = findLongestPhrase(words, wordIndex);
    if (phrase) phrases.push({ ...phrase, start });
  }
  return phrases.filter(({ framing }) => framing !== 'neutral');
}

function findLongestPhrase(words: HeadlineWord[], firstIndex: number): (LexiconEntry & { end: number }) | null {
  let longestPhrase = null;
  let key = '';
  for (const { text, end } of words.slice(firstIndex)) {
    key = key === '' ? text : `${key} ${text}`;
    const entry = LEXICON.get(key);
    if (entry === undefined) break;
    if (entry) longestPhrase = { ...entry, end };
  }
  return longestPhrase;
}
