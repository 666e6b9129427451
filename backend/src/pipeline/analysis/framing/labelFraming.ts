import type { Framing, TextRange } from '@elsesaid/domain';
import { findAttributedRanges } from './findAttributedRanges';
import { findLoadedPhrases, type LoadedPhrase } from './findLoadedPhrases';

const STRONG_PHRASE_SCORE = 2;
const WEAK_PHRASE_SCORE = 1;
const COMMENTARY_SCORE = 1;
const MIN_LABEL_SCORE = 2;

/** In order of frequency, which breaks ties. */
const LOADED_FRAMINGS: Framing[] = ['critical', 'dismissive', 'sympathetic', 'alarmist'];

const TRAILING_NEGATION_PATTERN =
  /(?:\b(?:not|no|never|hardly|far from)|n['’]t) (?:(?:an?|the|so|as|that|be|really) )*$/i;
const COMMENTARY_PATTERN =
  /^(?:why|how|the|opinion|editorial|no,|yes,|sorry)\b|\b(?:is|are) (?:an?|the|just|so)\b|\b(?:we|our|you|your|must|should)\b/i;
const TRAILING_POSSESSIVE_PATTERN = /\p{L}(?:['’]s|s['’]) (?:\S+ )?$/iu;

function isSentenceCase(headline: string): boolean {
  return (headline.match(/(?<=\s)\p{Ll}{4,}/gu) ?? []).length >= 3;
}

function isProperName(headline: string, { start, end }: TextRange): boolean {
  return (
    isSentenceCase(headline) &&
    /[\p{L},] $/u.test(headline.slice(0, start)) &&
    /^\p{Lu}\p{Ll}/u.test(headline.slice(start, end))
  );
}

function findOwnPhrases(headline: string): LoadedPhrase[] {
  const phrases = findLoadedPhrases(headline);
  if (phrases.length === 0) return [];
  const attributedRanges = findAttributedRanges(headline);
  return phrases.filter(
    (phrase) =>
      !attributedRanges.some(({ start, end }) => phrase.start >= start && phrase.start < end) &&
      !TRAILING_NEGATION_PATTERN.test(headline.slice(0, phrase.start)) &&
      !isProperName(headline, phrase),
  );
}

function scorePhrases(headline: string, phrases: LoadedPhrase[]): number {
  if (phrases.length === 0) return 0;
  const phraseScore = phrases.reduce(
    (sum, { isStrong }) => sum + (isStrong ? STRONG_PHRASE_SCORE : WEAK_PHRASE_SCORE),
    0,
  );
  const isCommentary =
    COMMENTARY_PATTERN.test(headline) ||
    phrases.some(({ start }) => TRAILING_POSSESSIVE_PATTERN.test(headline.slice(0, start)));
  return phraseScore + (isCommentary ? COMMENTARY_SCORE : 0);
}

/** Labels the outlet's own wording; `highlights` are the words of `headline` that earn a label other than neutral. */
export function labelFraming(headline: string): { framing: Framing; highlights: TextRange[] } {
  const ownPhrases = findOwnPhrases(headline);
  const candidates = LOADED_FRAMINGS.map((framing) => {
    const phrases = ownPhrases.filter((phrase) => phrase.framing === framing);
    return { framing, phrases, score: scorePhrases(headline, phrases) };
  });
  const best = candidates.reduce((leader, candidate) => (candidate.score > leader.score ? candidate : leader));
  if (best.score < MIN_LABEL_SCORE) return { framing: 'neutral', highlights: [] };
  return { framing: best.framing, highlights: best.phrases.map(({ start, end }) => ({ start, end })) };
}
