import { isClearMatch, matchWording, type WordingMatch } from '../coverage/matchWording';
import { sharesTermPair } from '../coverage/termPairs';
import { labelFraming } from '../framing/labelFraming';
import { findQuantities } from '../text/findQuantities';
import { type ArticleSentence, getNarrationTokens, type ParsedArticle } from '../text/parseArticle';
import { computeTermShare } from '../text/parseSentences';
import { findMeasurements } from './findMeasurements';
import { isStandalone } from './isStandalone';
import { SPEECH_VERB } from '../text/people';

const MAX_PROSE_INDEX = 30;
const HALF_PROMINENCE_INDEX = 6;
/** Two sentences share this much by chance. */
const CHANCE_SHARE = 0.2;
const MAX_REPEATED_TERM_SHARE = 0.5;
const MAX_PARALLEL_TERM_SHARE = 0.3;
/** Two outlets' first sentences nearly always tell the same news. */
const MAX_LEAD_TERM_SHARE = 0.15;
/** Two outlets' sentences that match the same sentences of other reports tell the same news. */
const MIN_SHARED_CONFIRMATION_COUNT = 2;
const FULL_SUPPORT_SHARE = 0.65;
const SUPPORT_WEIGHT = 0.7;
/** The first report counts this much less than the last, which knows more. */
const STALENESS_DISCOUNT = 0.15;
/** Loaded wording that other reports do not bear out is one outlet's view. */
const MIN_LOADED_SUPPORT = 0.25;
const LOADED_WORDING_FACTOR = 0.5;
const ATTRIBUTION_PATTERN = new RegExp(`\\b(?:${SPEECH_VERB}|[Aa]ccording to)\\b`);
/** Notes on the reporting itself. */
const PROCESS_PATTERN = /\b(?:for comment|to comment|not comment|anonymity|first reported|correspondent)\b/;

/** A sentence that could be shown outside its article. */
export interface Candidate {
  sentence: ArticleSentence;
  /** The sentences in which other outlets' independent reports say the same. */
  confirmations: ArticleSentence[];
  /** From 0 to 1: how many reports say it, and how early in their text. */
  importance: number;
  /** Two sentences that share a key state the same amount, or amounts of the same thing. */
  quantityKeys: string[];
}

/** From 1 for an article's first sentence towards 0. */
export function getProminence({ index, proseIndex }: ArticleSentence): number {
  return 1 / (1 + (proseIndex ?? index) / HALF_PROMINENCE_INDEX);
}

function getStaleness({ source }: ParsedArticle, articles: ParsedArticle[]): number {
  return articles.filter((other) => other.source.publishedAt > source.publishedAt).length / articles.length;
}

function listQuantityKeys(sentence: ArticleSentence): string[] {
  const amountKeys = findQuantities(sentence).flatMap(({ value, unit, nounTokens }) => {
    const measure = unit ?? nounTokens.at(-1)?.term;
    return measure ? [`${value} ${measure}`] : [];
  });
  return [...amountKeys, ...findMeasurements(sentence).map(({ key }) => key)];
}

/** True when another report shows that `sentence`, which names no speaker, is somebody's statement. */
function isUnmarkedQuotation(sentence: ArticleSentence, matches: WordingMatch[]): boolean {
  const isQuotedBy = ({ sentence: other, share }: WordingMatch) => {
    if (share < FULL_SUPPORT_SHARE) return false;
    const narrationTerms = new Set(getNarrationTokens(other).map(({ term }) => term ?? ''));
    return computeTermShare(sentence, narrationTerms) < computeTermShare(sentence, other.terms) / 3;
  };
  return matches.some(isQuotedBy) && !ATTRIBUTION_PATTERN.test(sentence.text);
}

function createCandidate(sentence: ArticleSentence, articles: ParsedArticle[]): Candidate | null {
  const matches = articles
    .filter(({ source }) => source.outletId !== sentence.article.source.outletId)
    .map((article) => matchWording(sentence, article))
    .filter((match) => match !== null);
  if (isUnmarkedQuotation(sentence, matches)) return null;
  const supports = matches.map((match) => {
    const strength = Math.min(1, Math.max(0, match.share - CHANCE_SHARE) / (FULL_SUPPORT_SHARE - CHANCE_SHARE));
    return (strength * (1 + 2 * getProminence(match.sentence))) / 3;
  });
  const support = supports.reduce((sum, value) => sum + value, 0) / Math.max(1, articles.length - 1);
  const confirmations = matches.filter((match) => isClearMatch(sentence, match)).map((match) => match.sentence);

  let importance = SUPPORT_WEIGHT * support + (1 - SUPPORT_WEIGHT) * getProminence(sentence);
  importance *= 1 - STALENESS_DISCOUNT * getStaleness(sentence.article, articles);
  if (support < MIN_LOADED_SUPPORT && labelFraming(sentence.text).framing !== 'neutral')
    importance *= LOADED_WORDING_FACTOR;
  return { sentence, confirmations, importance, quantityKeys: listQuantityKeys(sentence) };
}

/** Returns the standalone sentences of `articles`, most important first. */
export function listCandidates(articles: ParsedArticle[]): Candidate[] {
  return articles
    .flatMap(({ prose }) => prose.slice(0, MAX_PROSE_INDEX))
    .filter((sentence) => !PROCESS_PATTERN.test(sentence.text) && isStandalone(sentence))
    .map((sentence) => createCandidate(sentence, articles))
    .filter((candidate) => candidate !== null)
    .sort((first, second) => second.importance - first.importance);
}

/** Sentences with one verb need fewer shared terms to be the same news. Within an article they must share a phrase too. */
function isParallel(first: ArticleSentence, second: ArticleSentence): boolean {
  if (first.article === second.article && !sharesTermPair(first, second)) return false;
  return first.tokens.some(
    ({ partOfSpeech, term }) => partOfSpeech === 'VERB' && term !== null && second.terms.has(term),
  );
}

/** True when two candidates say much the same. */
export function isRepetition(first: Candidate, second: Candidate): boolean {
  if (first.confirmations.includes(second.sentence) || second.confirmations.includes(first.sentence)) return true;
  const sharedConfirmations = first.confirmations.filter((sentence) => second.confirmations.includes(sentence));
  if (first.sentence.article !== second.sentence.article && sharedConfirmations.length >= MIN_SHARED_CONFIRMATION_COUNT)
    return true;
  if (first.quantityKeys.some((key) => second.quantityKeys.includes(key))) return true;
  const share = Math.max(
    computeTermShare(first.sentence, second.sentence.terms),
    computeTermShare(second.sentence, first.sentence.terms),
  );
  if (first.sentence.proseIndex === 0 && second.sentence.proseIndex === 0) return share > MAX_LEAD_TERM_SHARE;
  return (
    share > MAX_REPEATED_TERM_SHARE || (share > MAX_PARALLEL_TERM_SHARE && isParallel(first.sentence, second.sentence))
  );
}
