import type { TextRange } from '@elsesaid/domain';
import { stemmer } from 'stemmer';
import { findAttributedRanges } from './findAttributedRanges';
import { findLoadedPhrases, toLexiconKey, WORD_PATTERN, type LoadedPhrase } from './findLoadedPhrases';
import { findRanges } from './findRanges';
import { CONTEXT_WORDS } from './lexicon/contextWords';

const MIN_SENTENCE_CASE_WORD_COUNT = 3;

const TRAILING_NEGATION_PATTERN =
  /(?:\b(?:not|no|never|hardly|far from)|n['’]t) (?:(?:an?|the|so|as|that|be|really) )*$/i;
const TRAILING_POSSESSIVE_PATTERN = /\p{L}(?:['’]s|s['’]) (?:\S+ )?$/iu;
// Title case leaves short words in lower case too.
const LONG_LOWER_CASE_WORD_PATTERN = /(?<=\s)\p{Ll}{4,}/gu;

const FORM_PATTERNS = {
  number: /\d/,
  question: /\?/,
  twoSentences: /\p{Ll}{3}[.?] \p{Lu}/u,
  possessive: /\p{L}(?:['’]s|s['’]) /u,
};

/** A loaded phrase in the outlet's own voice. */
export interface Candidate extends TextRange {
  /** Keys of the weights, each in the form `template:value`. */
  features: string[];
}

/** A capital in the middle of a sentence marks a name, as in "Storm delays Brave concert". */
function isProperName(headline: string, { start, end }: TextRange): boolean {
  const isSentenceCase = (headline.match(LONG_LOWER_CASE_WORD_PATTERN) ?? []).length >= MIN_SENTENCE_CASE_WORD_COUNT;
  const isInsideSentence = /[\p{L},] $/u.test(headline.slice(0, start));
  return isSentenceCase && isInsideSentence && /^\p{Lu}\p{Ll}/u.test(headline.slice(start, end));
}

function getKey(headline: string, { start, end }: TextRange): string {
  return toLexiconKey(headline.slice(start, end));
}

/** Only context words yield features, so all names are indistinguishable. */
function listHeadlineFeatures(headline: string, ownWords: TextRange[]): string[] {
  const words = ownWords.map((word) => getKey(headline, word));
  const listWordFeatures = (template: string, values: string[]) =>
    values.filter((word) => CONTEXT_WORDS.has(word)).map((word) => `${template}:${word}`);
  return [
    ...Object.entries(FORM_PATTERNS).map(([name, pattern]) => `${name}:${pattern.test(headline)}`),
    ...listWordFeatures('firstWord', words.slice(0, 1)),
    ...listWordFeatures('word', [...new Set(words)]),
  ];
}

function listPhraseFeatures(headline: string, phrase: LoadedPhrase): string[] {
  return [
    ...phrase.listNames.map((listName) => `list:${listName}`),
    `phrase:${stemmer(getKey(headline, phrase))}`,
    `afterPossessive:${TRAILING_POSSESSIVE_PATTERN.test(headline.slice(0, phrase.start))}`,
  ];
}

/** Returns the loaded phrases of `headline` that are not attributed, negated or part of a name, from left to right. */
export function findCandidates(headline: string): Candidate[] {
  const phrases = findLoadedPhrases(headline);
  if (phrases.length === 0) return [];
  const attributedRanges = findAttributedRanges(headline);
  const isOwnVoice = ({ start }: TextRange) =>
    !attributedRanges.some((range) => start >= range.start && start < range.end);
  const isNegated = ({ start }: TextRange) => TRAILING_NEGATION_PATTERN.test(headline.slice(0, start));
  const ownPhrases = phrases.filter(
    (phrase) => isOwnVoice(phrase) && !isNegated(phrase) && !isProperName(headline, phrase),
  );
  const headlineFeatures = [
    `attribution:${attributedRanges.length > 0}`,
    ...listHeadlineFeatures(headline, findRanges(headline, WORD_PATTERN).filter(isOwnVoice)),
  ];
  return ownPhrases.map((phrase) => ({
    start: phrase.start,
    end: phrase.end,
    features: [...headlineFeatures, ...listPhraseFeatures(headline, phrase)],
  }));
}
