import { splitSearchWords } from '@elsesaid/domain';
import type { PartOfSpeech } from 'wink-nlp';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import type { Sentence } from '../text/parseSentences';
import { findQuotations } from '../text/quotations';
import { hasConflictingAmount, lacksKeyAmount } from './compareAmounts';
import { computeSimilarity } from './computeSimilarity';
import { countSharedCommonTerms, matchWording, type WordingMatch } from './matchWording';
import { countSharedTermPairs } from './termPairs';

const MAX_OMITTED_SCORE = 0.405;
const MIN_REPORTED_SCORE = 0.648;
/** However alike the articles are, the matched sentence must have this much of the claim's own wording. */
const MIN_REPORTED_SHARE = 0.25;

const CONTEXT_SENTENCE_COUNT = 2;
const MIN_CONTEXT_TERM_COUNT = 4;
const CONTEXT_WEIGHT = 1.5;
/** For each word other than a name that the matched sentence shares, since a long claim is often told in part. */
const SHARED_WORD_BONUS = 0.02;
/** For each pair of terms that both put side by side, which happens by chance less often than a single term. */
const SHARED_PAIR_BONUS = 0.03;
const MAX_SHARED_PAIR_COUNT = 3;
const SHARED_NUMBER_BONUS = 0.1;
/** What one outlet opens with, the others seldom skip. */
const LEAD_BONUS = 0.1;
const LEAD_SENTENCE_COUNT = 3;
/** The more two articles have in common, the likelier it is that they share any one claim. */
const SIMILARITY_WEIGHT = 0.25;
const TYPICAL_SIMILARITY = 0.5;
const MIN_NEW_TERM_COUNT = 3;
const MIN_REPORTED_NEW_TERM_SHARE = 0.2;
const SUBJECT_ONLY_FACTOR = 0.6;
const ABSENT_DETAIL_PENALTY = 0.05;
const ABSENT_QUOTATION_PENALTY = 0.25;
const QUOTATION_RUN_WORD_COUNT = 4;

/** A statement, and the sentence of an article that it was taken from. */
export interface Claim {
  sentence: Sentence;
  origin: ArticleSentence;
}

type ClaimCheck = ({ status: 'reported' } & WordingMatch) | { status: 'omitted' | 'unverified' };

/** An article that reports the sentences around a claim probably reports the claim too, in words that did not match. */
function computeContextShare(origin: ArticleSentence, article: ParsedArticle): number {
  const shares = origin.article.sentences
    .slice(Math.max(0, origin.index - CONTEXT_SENTENCE_COUNT), origin.index + CONTEXT_SENTENCE_COUNT + 1)
    .filter((sentence) => sentence !== origin && sentence.terms.size >= MIN_CONTEXT_TERM_COUNT)
    .map((sentence) => matchWording(sentence, article)?.share ?? 0);
  return shares.reduce((sum, share) => sum + share, 0) / Math.max(1, shares.length);
}

/** True when `sentence` quotes someone and `article` has no run of the quoted words. */
function isQuotationAbsent({ text }: Sentence, article: ParsedArticle): boolean {
  const runs = findQuotations(text).flatMap(({ start, end }) => {
    const words = splitSearchWords(text.slice(start, end));
    return words
      .slice(QUOTATION_RUN_WORD_COUNT - 1)
      .map((_, index) => words.slice(index, index + QUOTATION_RUN_WORD_COUNT));
  });
  if (runs.length === 0) return false;
  const runPattern = new RegExp(runs.map((run) => run.join('\\W+')).join('|'), 'i');
  return !article.sentences.some((sentence) => runPattern.test(sentence.text));
}

/** Returns whether `article` has each number, or each name, of `sentence`. */
function listPresence({ tokens }: Sentence, partOfSpeech: PartOfSpeech, article: ParsedArticle): boolean[] {
  return tokens
    .filter((token) => token.term !== null && token.partOfSpeech === partOfSpeech)
    .map(({ term }) => article.sentenceIndexesByTerm.has(term ?? ''));
}

/** Of the terms that `claim` adds to the title and first sentence of `article`, returns the share that `article` has. */
function computeNewTermShare(claim: Sentence, { sentences, prose, sentenceIndexesByTerm }: ParsedArticle): number {
  const newTerms = [...claim.terms].filter((term) => !sentences[0]?.terms.has(term) && !prose[0]?.terms.has(term));
  if (newTerms.length < MIN_NEW_TERM_COUNT) return 1;
  return newTerms.filter((term) => sentenceIndexesByTerm.has(term)).length / newTerms.length;
}

/** Sums every sign that `article` touches on `claim`. */
function scoreTraces({ sentence, origin }: Claim, article: ParsedArticle, match: WordingMatch): number {
  const isLead = origin.proseIndex !== null && origin.proseIndex < LEAD_SENTENCE_COUNT;
  return (
    match.share * (1 + CONTEXT_WEIGHT * computeContextShare(origin, article)) +
    SHARED_WORD_BONUS * countSharedCommonTerms(sentence, match.sentence) +
    SHARED_PAIR_BONUS * Math.min(MAX_SHARED_PAIR_COUNT, countSharedTermPairs(sentence, article)) +
    (listPresence(sentence, 'NUM', article).includes(true) ? SHARED_NUMBER_BONUS : 0) +
    (isLead ? LEAD_BONUS : 0) +
    SIMILARITY_WEIGHT * (computeSimilarity(origin.article, article) - TYPICAL_SIMILARITY)
  );
}

function scoreAbsentDetails(sentence: Sentence, article: ParsedArticle): number {
  const numberPresence = listPresence(sentence, 'NUM', article);
  return (
    (numberPresence.length > 0 && !numberPresence.includes(true) ? ABSENT_DETAIL_PENALTY : 0) +
    (listPresence(sentence, 'PROPN', article).includes(false) ? ABSENT_DETAIL_PENALTY : 0) +
    (isQuotationAbsent(sentence, article) ? ABSENT_QUOTATION_PENALTY : 0)
  );
}

/** Judges whether the text that was read of `article` states `claim`. An absent detail counts only against `reported`. */
export function checkClaim(claim: Claim, article: ParsedArticle): ClaimCheck {
  const { sentence } = claim;
  const match = matchWording(sentence, article);
  // Naming the story's subject is not reporting what the claim says about it.
  const newTermShare = computeNewTermShare(sentence, article);
  const score = match ? scoreTraces(claim, article, match) * (newTermShare === 0 ? SUBJECT_ONLY_FACTOR : 1) : 0;
  if (!match || score <= MAX_OMITTED_SCORE) return { status: article.isFullyRead ? 'omitted' : 'unverified' };

  const isReported =
    match.share >= MIN_REPORTED_SHARE &&
    newTermShare >= MIN_REPORTED_NEW_TERM_SHARE &&
    score - scoreAbsentDetails(sentence, article) >= MIN_REPORTED_SCORE &&
    !hasConflictingAmount(sentence, match.sentence) &&
    !lacksKeyAmount(sentence, article.sentences);
  return isReported ? { status: 'reported', ...match } : { status: 'unverified' };
}
