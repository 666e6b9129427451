import { MAX_SUMMARY_WORD_COUNT, splitSearchWords } from '@elsesaid/domain';
import { labelFraming } from '../framing/labelFraming';
import { memoize } from '../text/memoize';
import { type ArticleSentence, hasQuotation, type ParsedArticle } from '../text/parseArticle';
import { computeTermShare, countWords, type Sentence } from '../text/parseSentences';
import type { Candidate } from './listCandidates';
import { collectTerms, selectNext } from './selection';
import { toDraftClaims } from './toDraftClaims';

const MAX_SENTENCE_COUNT = 3;
const OPENING_SENTENCE_COUNT = 12;
const HALF_WEIGHT_INDEX = 1.5;
const LEAD_LENGTH_EXPONENT = 0.7;
const SLANTED_LEAD_FACTOR = 0.5;
const LEAD_FACTOR = 1.3;
const QUOTATION_FACTOR = 0.8;
const MAX_TOLD_TERM_SHARE = 0.35;
/** A third sentence is added only to a summary that is shorter than this. */
const TARGET_WORD_COUNT = 45;

const getHeadlineFraming = memoize(({ source }: ParsedArticle) => labelFraming(source.title).framing);

const countSentenceWords = memoize(({ text }: Sentence) => countWords(text));
const getWordPairs = memoize(({ text }: Sentence) => {
  const words = splitSearchWords(text);
  return [...new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`))];
});

/** Weighs each pair of adjacent words by how many of `articles` use it, and how near the top. */
function weighWordPairs(articles: ParsedArticle[]): Map<string, number> {
  const weightByPair = new Map<string, number>();
  for (const { sentences, prose } of articles) {
    const seenPairs = new Set<string>();
    for (const sentence of [...sentences.slice(0, 1), ...prose.slice(0, OPENING_SENTENCE_COUNT)]) {
      for (const pair of getWordPairs(sentence)) {
        if (!seenPairs.has(pair))
          weightByPair.set(
            pair,
            (weightByPair.get(pair) ?? 0) + 1 / (1 + (sentence.proseIndex ?? 0) / HALF_WEIGHT_INDEX),
          );
        seenPairs.add(pair);
      }
    }
  }
  return weightByPair;
}

/** The summary opens best with an article's own first sentence, unless that article's headline is slanted. */
function getLeadFactor({ article, proseIndex }: ArticleSentence): number {
  const isSlanted = getHeadlineFraming(article) !== 'neutral';
  return (proseIndex === 0 ? LEAD_FACTOR : 1) * (isSlanted ? SLANTED_LEAD_FACTOR : 1);
}

function countSummaryWords(selection: Candidate[]): number {
  return toDraftClaims(selection).reduce((sum, { text }) => sum + countWords(text), 0);
}

/** Selects the sentences richest in wording that the outlets share, which also passes over one outlet's colouring. */
export function selectSummary(candidates: Candidate[], articles: ParsedArticle[]): Candidate[] {
  const weightByPair = weighWordPairs(articles);
  const weighSentence = ({ sentence }: Candidate) =>
    getWordPairs(sentence).reduce((sum, pair) => sum + (weightByPair.get(pair) ?? 0) ** 2, 0) *
    (hasQuotation(sentence) ? QUOTATION_FACTOR : 1);
  const scoreLead = (candidate: Candidate) =>
    (weighSentence(candidate) / countSentenceWords(candidate.sentence) ** LEAD_LENGTH_EXPONENT) *
    Math.sqrt(candidate.importance) *
    getLeadFactor(candidate.sentence);
  const scoreAddition = (candidate: Candidate) =>
    (weighSentence(candidate) / countSentenceWords(candidate.sentence)) * candidate.importance;

  const summary: Candidate[] = [];
  let next = selectNext(candidates, summary, scoreLead, 0);
  while (
    next &&
    summary.length < MAX_SENTENCE_COUNT &&
    countSummaryWords([...summary, next]) <= MAX_SUMMARY_WORD_COUNT
  ) {
    summary.push(next);
    for (const pair of getWordPairs(next.sentence)) weightByPair.delete(pair);
    const remainingWordCount = MAX_SUMMARY_WORD_COUNT - countSummaryWords(summary);
    const toldTerms = collectTerms(summary);
    const additions = candidates.filter(
      ({ sentence }) =>
        countSentenceWords(sentence) <= remainingWordCount &&
        computeTermShare(sentence, toldTerms) <= MAX_TOLD_TERM_SHARE,
    );
    const isLongEnough = summary.length > 1 && MAX_SUMMARY_WORD_COUNT - remainingWordCount >= TARGET_WORD_COUNT;
    next = isLongEnough ? undefined : selectNext(additions, summary, scoreAddition, 0);
  }
  return summary;
}
