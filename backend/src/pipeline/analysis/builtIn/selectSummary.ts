import { MAX_SUMMARY_WORD_COUNT, splitSearchWords } from '@elsesaid/domain';
import { labelFraming } from '../framing/labelFraming';
import { memoize } from '../text/memoize';
import { type ArticleSentence, hasQuotation, type ParsedArticle } from '../text/parseArticle';
import { computeTermShare, countWords, type Sentence } from '../text/parseSentences';
import { type Candidate, getProminence } from './listCandidates';
import { collectTerms, findBest, selectNext } from './selection';
import { toDraftClaims } from './toDraftClaims';

const MAX_SENTENCE_COUNT = 3;
/** A shorter summary gets another sentence even if that lowers its score. */
const MIN_WORD_COUNT = 45;
const MAX_CANDIDATE_COUNT = 40;
const TRIED_LEAD_COUNT = 4;
const OPENING_SENTENCE_COUNT = 12;
/** Wording that every outlet uses counts far more than wording that some use. */
const AGREEMENT_EXPONENT = 3;
const IMPORTANCE_EXPONENT = 0.8;
/** Added to a summary's length in its score, so that the shortest summary does not always win. */
const TYPICAL_WORD_COUNT = 70;
const SLANTED_LEAD_FACTOR = 0.6;
const LEAD_FACTOR = 1.2;
const QUOTATION_FACTOR = 0.9;
const MAX_TOLD_TERM_SHARE = 0.35;

type WordPairWeights = ReadonlyMap<string, number>;

const getHeadlineFraming = memoize(({ source }: ParsedArticle) => labelFraming(source.title).framing);

const countSentenceWords = memoize(({ text }: Sentence) => countWords(text));
const getWordPairs = memoize(({ text }: Sentence) => {
  const words = splitSearchWords(text);
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
});

/** Weighs each pair of adjacent words by how many of `articles` use it, and how near the top. */
function weighWordPairs(articles: ParsedArticle[]): WordPairWeights {
  const weightByPair = new Map<string, number>();
  for (const { sentences, prose } of articles) {
    const seenPairs = new Set<string>();
    for (const sentence of [...sentences.slice(0, 1), ...prose.slice(0, OPENING_SENTENCE_COUNT)]) {
      for (const pair of getWordPairs(sentence)) {
        if (!seenPairs.has(pair)) weightByPair.set(pair, (weightByPair.get(pair) ?? 0) + getProminence(sentence));
        seenPairs.add(pair);
      }
    }
  }
  return weightByPair;
}

/** Sums the weights of the word pairs that `candidate` adds to `summary`. */
function weighAddition({ sentence, importance }: Candidate, summary: Candidate[], weights: WordPairWeights): number {
  const toldPairs = summary.map((selected) => getWordPairs(selected.sentence));
  let weight = 0;
  for (const pair of getWordPairs(sentence)) {
    const pairWeight = weights.get(pair);
    if (pairWeight && !toldPairs.some((pairs) => pairs.has(pair))) weight += pairWeight ** AGREEMENT_EXPONENT;
  }
  return weight * importance ** IMPORTANCE_EXPONENT * (hasQuotation(sentence) ? QUOTATION_FACTOR : 1);
}

/** The summary opens best with an article's own first sentence, unless that article's headline is slanted. */
function getLeadFactor({ article, proseIndex }: ArticleSentence): number {
  const isSlanted = getHeadlineFraming(article) !== 'neutral';
  return (proseIndex === 0 ? LEAD_FACTOR : 1) * (isSlanted ? SLANTED_LEAD_FACTOR : 1);
}

/** Scores the shared wording of `summary` against its length. */
function scoreSummary(summary: Candidate[], weights: WordPairWeights): number {
  const [lead] = summary;
  if (!lead) return 0;
  const weight = summary.reduce((sum, added, index) => sum + weighAddition(added, summary.slice(0, index), weights), 0);
  const wordCount = summary.reduce((sum, { sentence }) => sum + countSentenceWords(sentence), 0);
  return (getLeadFactor(lead.sentence) * weight) / (wordCount + TYPICAL_WORD_COUNT);
}

function countSummaryWords(summary: Candidate[]): number {
  return toDraftClaims(summary).reduce((sum, { text }) => sum + countWords(text), 0);
}

function selectLeads(candidates: Candidate[], weights: WordPairWeights): Candidate[] {
  const scoreLead = memoize((candidate: Candidate) => scoreSummary([candidate], weights));
  const leads: Candidate[] = [];
  while (leads.length < TRIED_LEAD_COUNT) {
    const remaining = candidates.filter((candidate) => !leads.includes(candidate));
    const lead = selectNext(remaining, [], scoreLead, 0);
    if (!lead) break;
    leads.push(lead);
  }
  return leads;
}

function completeSummary(lead: Candidate, candidates: Candidate[], weights: WordPairWeights): Candidate[] {
  const summary = [lead];
  while (summary.length < MAX_SENTENCE_COUNT) {
    const wordCount = countSummaryWords(summary);
    const toldTerms = collectTerms(summary);
    const additions = candidates.filter(
      ({ sentence }) =>
        wordCount + countSentenceWords(sentence) <= MAX_SUMMARY_WORD_COUNT &&
        computeTermShare(sentence, toldTerms) <= MAX_TOLD_TERM_SHARE,
    );
    const scoreAddition = (candidate: Candidate) =>
      weighAddition(candidate, summary, weights) / countSentenceWords(candidate.sentence);
    const next = selectNext(additions, summary, scoreAddition, 0);
    if (!next || countSummaryWords([...summary, next]) > MAX_SUMMARY_WORD_COUNT) break;
    const isImprovement = scoreSummary([...summary, next], weights) > scoreSummary(summary, weights);
    if (summary.length > 1 && wordCount >= MIN_WORD_COUNT && !isImprovement) break;
    summary.push(next);
  }
  return summary;
}

/**
 * Selects the sentences richest in wording that the outlets share, which also passes over one outlet's colouring.
 * `candidates` are in order of importance.
 */
export function selectSummary(candidates: Candidate[], articles: ParsedArticle[]): Candidate[] {
  const weights = weighWordPairs(articles);
  const shortlist = candidates.slice(0, MAX_CANDIDATE_COUNT);
  const summaries = selectLeads(shortlist, weights).map((lead) => completeSummary(lead, shortlist, weights));
  return findBest(summaries, (summary) => scoreSummary(summary, weights)) ?? [];
}
