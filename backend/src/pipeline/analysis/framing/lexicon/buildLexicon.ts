import { ALARMIST_PHRASES } from './alarmistPhrases';
import {
  ALARMIST_COMMENTARY,
  CRITICAL_COMMENTARY,
  DISMISSIVE_COMMENTARY,
  SYMPATHETIC_COMMENTARY,
} from './commentaryPhrases';
import { CRITICAL_PHRASES } from './criticalPhrases';
import { DISMISSIVE_PHRASES } from './dismissivePhrases';
import { FAULT_ADJECTIVES, FAULT_NOUNS, FAULT_VERBS } from './faultWords';
import { LITERAL_PHRASES } from './literalPhrases';
import { SYMPATHETIC_PHRASES } from './sympatheticPhrases';
import { COMPASSION_WORDS, FEAR_WORDS, MOCKERY_WORDS, PRAISE_WORDS } from './toneWords';
import { WEAK_CRITICAL_PHRASES } from './weakCriticalPhrases';

/**
 * Maps words joined by spaces to the names of the lists that hold them. A phrase's prefixes map to an empty array, so a
 * search can stop at the first unknown key.
 */
type Lexicon = Map<string, string[]>;

// A list holds comma-separated lower-case patterns, in which `/` separates the alternatives for one word.
// No pattern may name a person or a party, so that swapping them never changes a label.
// The weights refer to the lists by these names: refit them after any change.
const PHRASE_LISTS = {
  critical: CRITICAL_PHRASES,
  dismissive: DISMISSIVE_PHRASES,
  sympathetic: SYMPATHETIC_PHRASES,
  alarmist: ALARMIST_PHRASES,
  weakCritical: WEAK_CRITICAL_PHRASES,
  criticalCommentary: CRITICAL_COMMENTARY,
  dismissiveCommentary: DISMISSIVE_COMMENTARY,
  sympatheticCommentary: SYMPATHETIC_COMMENTARY,
  alarmistCommentary: ALARMIST_COMMENTARY,
  literal: LITERAL_PHRASES,
  faultAdjective: FAULT_ADJECTIVES,
};

/** Lists of base forms, which also match when inflected. */
const BASE_FORM_LISTS = {
  faultNoun: FAULT_NOUNS,
  faultVerb: FAULT_VERBS,
  mockery: MOCKERY_WORDS,
  praise: PRAISE_WORDS,
  compassion: COMPASSION_WORDS,
  fear: FEAR_WORDS,
};

/** Returns each phrase that `pattern` stands for, with hyphens as spaces. */
function expandPattern(pattern: string): string[] {
  let phrases = [''];
  for (const alternatives of pattern.split(' ')) {
    phrases = phrases.flatMap((prefix) => alternatives.split('/').map((word) => `${prefix} ${word}`));
  }
  return phrases.map((phrase) => phrase.trim().replaceAll('-', ' '));
}

function parseList(list: string): string[] {
  return list
    .split(',')
    .map((pattern) => pattern.trim())
    .filter(Boolean)
    .flatMap(expandPattern);
}

/** Returns `word` with its regular -s, -ed and -ing forms. A form that English lacks never matches. */
function inflectWord(word: string): string[] {
  if (word.endsWith('e')) return [word, `${word}s`, `${word}d`, `${word.slice(0, -1)}ing`];
  if (/[^aeiou]y$/.test(word)) return [word, `${word.slice(0, -1)}ies`, `${word.slice(0, -1)}ied`, `${word}ing`];
  const stem = /^[^aeiou]+[aeiou][bdgmnpt]$/.test(word) ? word + word.slice(-1) : word;
  return [word, /(?:[sxz]|[cs]h)$/.test(word) ? `${word}es` : `${word}s`, `${stem}ed`, `${stem}ing`];
}

function addPhrases(lexicon: Lexicon, listName: string, phrases: string[]): void {
  for (const phrase of new Set(phrases)) {
    for (const { index } of phrase.matchAll(/ /g)) {
      const prefix = phrase.slice(0, index);
      if (!lexicon.has(prefix)) lexicon.set(prefix, []);
    }
    lexicon.set(phrase, [...(lexicon.get(phrase) ?? []), listName]);
  }
}

export function buildLexicon(): Lexicon {
  const lexicon: Lexicon = new Map();
  for (const [listName, list] of Object.entries(PHRASE_LISTS)) addPhrases(lexicon, listName, parseList(list));
  for (const [listName, list] of Object.entries(BASE_FORM_LISTS)) {
    addPhrases(lexicon, listName, parseList(list).flatMap(inflectWord));
  }
  return lexicon;
}
