import { MAX_SUMMARY_WORD_COUNT, splitSearchWords } from '@elsesaid/domain';
import { memoize } from '../text/memoize';
import type { ParsedArticle } from '../text/parseArticle';
import { countWords, type Sentence } from '../text/parseSentences';
import type { Candidate } from './listCandidates';
import { toDraftClaims } from './references';
import { selectNext } from './selection';

const MAX_SENTENCE_COUNT = 3;
const OPENING_SENTENCE_COUNT = 12;
const LENGTH_EXPONENT = 0.7;
const IMPORTANCE_EXPONENT = 0.5;
const LEAD_FACTOR = 1.3;
const QUOTATION_FACTOR = 0.8;
/** Relative to the first sentence, the score that the second and the third need. */
const MIN_RELATIVE_SCORES = [0, 0.02, 0.25];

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
          weightByPair.set(pair, (weightByPair.get(pair) ?? 0) + 2 / (2 + (sentence.proseIndex ?? 0)));
        seenPairs.add(pair);
      }
    }
  }
  return weightByPair;
}

/** Selects the sentences richest in wording that the outlets share, which also passes over one outlet's colouring. */
export function selectSummary(candidates: Candidate[], articles: ParsedArticle[]): Candidate[] {
  const weightByPair = weighWordPairs(articles);
  const summary: Candidate[] = [];
  const getScore = ({ sentence, importance }: Candidate) => {
    const weight = getWordPairs(sentence).reduce((sum, pair) => sum + (weightByPair.get(pair) ?? 0) ** 2, 0);
    return (
      (weight / countWords(sentence.text) ** LENGTH_EXPONENT) *
      importance ** IMPORTANCE_EXPONENT *
      (summary.length === 0 && sentence.proseIndex === 0 ? LEAD_FACTOR : 1) *
      (/["“]/.test(sentence.text) ? QUOTATION_FACTOR : 1)
    );
  };
  const countSummaryWords = (selection: Candidate[]) =>
    countWords(
      toDraftClaims(selection)
        .map(({ text }) => text)
        .join(' '),
    );

  let firstScore = 0;
  while (summary.length < MAX_SENTENCE_COUNT) {
    const remainingWordCount = MAX_SUMMARY_WORD_COUNT - countSummaryWords(summary);
    const fitting = candidates.filter(({ sentence }) => countWords(sentence.text) <= remainingWordCount);
    const next = selectNext(fitting, summary, getScore, firstScore * (MIN_RELATIVE_SCORES[summary.length] ?? 1));
    if (!next || countSummaryWords([...summary, next]) > MAX_SUMMARY_WORD_COUNT) break;
    if (summary.length === 0) firstScore = getScore(next);
    summary.push(next);
    for (const pair of getWordPairs(next.sentence)) weightByPair.delete(pair);
  }
  return summary;
}
