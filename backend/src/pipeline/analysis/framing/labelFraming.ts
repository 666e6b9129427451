import type { Framing, TextRange } from '@elsesaid/domain';
import { findAttributedRanges } from './findAttributedRanges';
import { findLoadedPhrases, type LoadedPhrase } from './findLoadedPhrases';

/** Later characters are ignored, which bounds the cost of the attribution patterns. */
const MAX_HEADLINE_LENGTH = 500;
const MIN_SENTENCE_CASE_WORD_COUNT = 3;

const FULL_SCORE = 2;
const WEAK_SCORE = 1;

/** In order of frequency in news, which breaks ties. */
const LOADED_FRAMINGS: Framing[] = ['critical', 'dismissive', 'sympathetic', 'alarmist'];

const TRAILING_NEGATION_PATTERN =
  /(?:\b(?:not|no|never|hardly|far from)|n['’]t) (?:(?:an?|the|so|as|that|be|really) )*$/i;
const TRAILING_POSSESSIVE_PATTERN = /\p{L}(?:['’]s|s['’]) (?:\S+ )?$/iu;
// Title case leaves short words in lower case too.
const LONG_LOWER_CASE_WORD_PATTERN = /(?<=\s)\p{Ll}{4,}/gu;

/** A capital in the middle of a sentence marks a name, as in "Storm delays Brave concert". */
function isProperName(headline: string, { start, end }: TextRange): boolean {
  const isSentenceCase = (headline.match(LONG_LOWER_CASE_WORD_PATTERN) ?? []).length >= MIN_SENTENCE_CASE_WORD_COUNT;
  const isInsideSentence = /[\p{L},] $/u.test(headline.slice(0, start));
  return isSentenceCase && isInsideSentence && /^\p{Lu}\p{Ll}/u.test(headline.slice(start, end));
}

/** Returns the loaded phrases that the outlet asserts in its own voice. */
function findOwnPhrases(headline: string): LoadedPhrase[] {
  const phrases = findLoadedPhrases(headline);
  if (phrases.length === 0) return [];
  const attributedRanges = findAttributedRanges(headline);
  return phrases.filter((phrase) => {
    const isAttributed = attributedRanges.some(({ start, end }) => phrase.start >= start && phrase.start < end);
    const isNegated = TRAILING_NEGATION_PATTERN.test(headline.slice(0, phrase.start));
    return !isAttributed && !isNegated && !isProperName(headline, phrase);
  });
}

/** A weak phrase counts in full after a possessive, which assigns the fault: "the mayor's failure". */
function scorePhrase(headline: string, { isStrong, start }: LoadedPhrase): number {
  return isStrong || TRAILING_POSSESSIVE_PATTERN.test(headline.slice(0, start)) ? FULL_SCORE : WEAK_SCORE;
}

/** Labels the outlet's own wording; `highlights` are the words of `headline` that earn a label other than neutral. */
export function labelFraming(headline: string): { framing: Framing; highlights: TextRange[] } {
  const ownPhrases = findOwnPhrases(headline.slice(0, MAX_HEADLINE_LENGTH));
  const candidates = LOADED_FRAMINGS.map((framing) => {
    const phrases = ownPhrases.filter((phrase) => phrase.framing === framing);
    return { framing, phrases, score: phrases.reduce((sum, phrase) => sum + scorePhrase(headline, phrase), 0) };
  });
  const best = candidates.reduce((leader, candidate) => (candidate.score > leader.score ? candidate : leader));
  if (best.score < FULL_SCORE) return { framing: 'neutral', highlights: [] };
  return { framing: best.framing, highlights: best.phrases.map(({ start, end }) => ({ start, end })) };
}
