import { splitSearchWords } from '@elsesaid/domain';
import type { PartOfSpeech } from 'wink-nlp';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import type { Sentence } from '../text/parseSentences';
import { findQuotations } from '../text/quotations';
import { hasConflictingAmount } from './hasConflictingAmount';
import { matchWording, type WordingMatch } from './matchWording';

const MAX_OMITTED_SCORE = 0.29;
const MIN_REPORTED_SCORE = 0.47;

const CONTEXT_SENTENCE_COUNT = 2;
const MIN_CONTEXT_TERM_COUNT = 4;
const CONTEXT_WEIGHT = 0.3;
const SHARED_NUMBER_BONUS = 0.1;
/** What one outlet opens with, the others seldom skip. */
const LEAD_BONUS = 0.1;
const LEAD_SENTENCE_COUNT = 3;
const ABSENT_DETAIL_PENALTY = 0.05;
const ABSENT_QUOTATION_PENALTY = 0.15;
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

/** Judges whether the text that was read of `article` states `claim`. */
export function checkClaim({ sentence, origin }: Claim, article: ParsedArticle): ClaimCheck {
  const listPresence = (partOfSpeech: PartOfSpeech) =>
    sentence.tokens.flatMap(({ term, partOfSpeech: tokenPartOfSpeech }) =>
      term && tokenPartOfSpeech === partOfSpeech ? [article.sentenceIndexesByTerm.has(term)] : [],
    );
  const numberPresence = listPresence('NUM');
  const match = matchWording(sentence, article);

  // Any trace of the claim rules out `omitted`.
  let score = (match?.share ?? 0) + CONTEXT_WEIGHT * computeContextShare(origin, article);
  if (numberPresence.includes(true)) score += SHARED_NUMBER_BONUS;
  if (!match || score <= MAX_OMITTED_SCORE) return { status: article.isFullyRead ? 'omitted' : 'unverified' };

  // `reported` also needs the claim's details.
  if (origin.proseIndex !== null && origin.proseIndex < LEAD_SENTENCE_COUNT) score += LEAD_BONUS;
  if (numberPresence.length > 0 && !numberPresence.includes(true)) score -= ABSENT_DETAIL_PENALTY;
  if (listPresence('PROPN').includes(false)) score -= ABSENT_DETAIL_PENALTY;
  if (score >= MIN_REPORTED_SCORE && isQuotationAbsent(sentence, article)) score -= ABSENT_QUOTATION_PENALTY;
  const isReported = score >= MIN_REPORTED_SCORE && !hasConflictingAmount(sentence, match.sentence);
  return isReported ? { status: 'reported', ...match } : { status: 'unverified' };
}
