import type { Framing } from '@elsesaid/domain';
import { ALARMIST_PHRASES } from './alarmistPhrases';
import { CRITICAL_PHRASES } from './criticalPhrases';
import { DISMISSIVE_PHRASES } from './dismissivePhrases';
import { LITERAL_PHRASES } from './literalPhrases';
import { SYMPATHETIC_PHRASES } from './sympatheticPhrases';
import { WEAK_CRITICAL_PHRASES } from './weakCriticalPhrases';

export interface LexiconEntry {
  framing: Framing;
  /** True when the phrase earns its label alone. */
  isStrong: boolean;
}

/** Keys are words joined by spaces. A phrase's prefixes map to null, so a search can stop at the first unknown key. */
type Lexicon = Map<string, LexiconEntry | null>;

// A list holds comma-separated lower-case patterns, in which `/` separates the alternatives for one word.
// No pattern may name a person or a party, so that swapping them never changes a label.
// Of two lists that hold the same phrase, the later one wins.
const PHRASE_LISTS: [string, LexiconEntry][] = [
  [WEAK_CRITICAL_PHRASES, { framing: 'critical', isStrong: false }],
  [SYMPATHETIC_PHRASES, { framing: 'sympathetic', isStrong: true }],
  [ALARMIST_PHRASES, { framing: 'alarmist', isStrong: true }],
  [DISMISSIVE_PHRASES, { framing: 'dismissive', isStrong: true }],
  [CRITICAL_PHRASES, { framing: 'critical', isStrong: true }],
  [LITERAL_PHRASES, { framing: 'neutral', isStrong: false }],
];

/** Returns each phrase that `pattern` stands for, as a list of words. */
function expandPattern(pattern: string): string[][] {
  let phrases: string[][] = [[]];
  for (const alternatives of pattern.split(' ')) {
    phrases = phrases.flatMap((words) => alternatives.split('/').map((word) => [...words, ...word.split('-')]));
  }
  return phrases;
}

export function buildLexicon(): Lexicon {
  const lexicon: Lexicon = new Map();
  for (const [phraseList, entry] of PHRASE_LISTS) {
    const patterns = phraseList
      .split(',')
      .map((pattern) => pattern.trim())
      .filter(Boolean);
    for (const words of patterns.flatMap(expandPattern)) {
      for (let wordCount = 1; wordCount < words.length; wordCount++) {
        const prefix = words.slice(0, wordCount).join(' ');
        if (!lexicon.has(prefix)) lexicon.set(prefix, null);
      }
      lexicon.set(words.join(' '), entry);
    }
  }
  return lexicon;
}
