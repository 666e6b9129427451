import { MAX_SENTENCES_PER_ARTICLE, MAX_SUMMARY_WORD_COUNT } from '@elsesaid/domain';
import type { AnalysisDraft, DraftClaim } from '../analysisDraft';
import type { ParsedArticle } from '../text/parseArticle';
import { computeTermShare, countWords } from '../text/parseSentences';
import { type Candidate, isRepetition } from './listCandidates';
import { countUnknownReferences, toDraftClaim } from './references';

const MAX_SUMMARY_SENTENCE_COUNT = 3;
const MAX_FULL_STORY_SENTENCE_COUNT = 9;
const MAX_PARAGRAPH_SENTENCE_COUNT = 3;
const MAX_TOLD_TERM_SHARE = 0.6;
const MIN_SCORE = 0.08;

/** The sentences chosen so far, in reading order. */
type Selection = Candidate[];

const collectTerms = (selection: Selection) => new Set(selection.flatMap(({ sentence }) => [...sentence.terms]));

function findBest<Item>(items: Item[], getScore: (item: Item) => number, minScore = -Infinity): Item | undefined {
  const scores = items.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore >= minScore ? items[scores.indexOf(bestScore)] : undefined;
}

function toDraftClaims(selection: Selection): DraftClaim[] {
  const claims: DraftClaim[] = [];
  for (const { sentence } of selection) claims.push(toDraftClaim(sentence, claims.map(({ text }) => text).join(' ')));
  return claims;
}

/** The opening sentence says what the headlines say, and assumes nothing. */
function selectLead(candidates: Candidate[], articles: ParsedArticle[]): Candidate | undefined {
  const titles = articles.flatMap(({ sentences }) => sentences.slice(0, 1));
  return findBest(candidates, ({ sentence, importance }) => {
    const titleShare = titles.reduce((sum, title) => sum + computeTermShare(title, sentence.terms), 0) / titles.length;
    const openingBonus = sentence.proseIndex === 0 ? 0.2 : 0;
    return importance + 1 * titleShare + openingBonus - 0.05 * countUnknownReferences(sentence, new Set());
  });
}

/** Returns the most important of `candidates` that adds to `selection` and can be understood after it. */
function selectNext(candidates: Candidate[], selection: Selection): Candidate | undefined {
  const toldTerms = collectTerms(selection);
  const unused = candidates.filter(
    (candidate) =>
      computeTermShare(candidate.sentence, toldTerms) <= MAX_TOLD_TERM_SHARE &&
      selection.filter(({ sentence }) => sentence.article === candidate.sentence.article).length <
        MAX_SENTENCES_PER_ARTICLE &&
      !selection.some((selected) => isRepetition(selected, candidate)),
  );
  return findBest(
    unused,
    ({ sentence, importance }) => {
      const toldShare = computeTermShare(sentence, toldTerms);
      const relevance = toldShare === 0 ? 0.5 : 1;
      return importance * relevance * (1 - 0.8 * toldShare) * 0.6 ** countUnknownReferences(sentence, toldTerms);
    },
    MIN_SCORE,
  );
}

function selectSummary(lead: Candidate, candidates: Candidate[]): Selection {
  const summary = [lead];
  while (summary.length < MAX_SUMMARY_SENTENCE_COUNT) {
    const toldText = toDraftClaims(summary)
      .map(({ text }) => text)
      .join(' ');
    const remainingWordCount = MAX_SUMMARY_WORD_COUNT - countWords(toldText);
    const next = selectNext(
      candidates.filter(({ sentence }) => countWords(sentence.text) <= remainingWordCount),
      summary,
    );
    if (!next || countWords(toDraftClaim(next.sentence, toldText).text) > remainingWordCount) break;
    summary.push(next);
  }
  return summary;
}

/** Orders `details` so that each follows the one that it is closest to, starting from the earliest in its article. */
function arrangeParagraphs(details: Selection, summary: Selection): Selection[] {
  const paragraphs: Selection[] = [];
  let remaining = details;
  while (remaining.length > 0) {
    const paragraph = paragraphs.at(-1) ?? [];
    const toldTerms = collectTerms([...summary, ...paragraphs.flat()]);
    const paragraphTerms = collectTerms(paragraph);
    const continues =
      paragraph.length > 0 &&
      paragraph.length < MAX_PARAGRAPH_SENTENCE_COUNT &&
      (paragraph.length === 1 || remaining.length !== 2);
    const next = findBest(remaining, ({ sentence }) => {
      const closeness = continues ? computeTermShare(sentence, paragraphTerms) : 0;
      return 4 * closeness - Math.log(3 + (sentence.proseIndex ?? 0)) - countUnknownReferences(sentence, toldTerms);
    });
    if (!next) break;
    if (continues) paragraph.push(next);
    else paragraphs.push([next]);
    remaining = remaining.filter((candidate) => candidate !== next);
  }
  return paragraphs;
}

/** With no usable sentence, the headline that shares most with the others is the summary. */
function draftHeadlineSummary(articles: ParsedArticle[]): DraftClaim[] {
  const titles = articles.flatMap(({ sentences }) => sentences.slice(0, 1));
  const title = findBest(titles, (candidate) =>
    titles.reduce((sum, other) => sum + computeTermShare(other, candidate.terms), 0),
  );
  return title ? [{ text: title.text, passages: [{ articleId: title.article.source.id, text: title.text }] }] : [];
}

export function draftNarrative(
  candidates: Candidate[],
  articles: ParsedArticle[],
): Pick<AnalysisDraft, 'summary' | 'fullStory'> {
  const lead = selectLead(candidates, articles);
  if (!lead) return { summary: draftHeadlineSummary(articles), fullStory: [] };

  const summary = selectSummary(lead, candidates);
  const details: Selection = [];
  while (details.length < MAX_FULL_STORY_SENTENCE_COUNT) {
    const next = selectNext(candidates, [...summary, ...details]);
    if (!next) break;
    details.push(next);
  }
  const paragraphs = arrangeParagraphs(details, summary);
  const claims = toDraftClaims([...summary, ...paragraphs.flat()]);
  return {
    summary: claims.splice(0, summary.length),
    fullStory: paragraphs.map(({ length }) => claims.splice(0, length)),
  };
}
