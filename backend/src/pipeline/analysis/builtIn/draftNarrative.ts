import type { AnalysisDraft, DraftClaim } from '../analysisDraft';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { computeTermShare } from '../text/parseSentences';
import { type Candidate, getProminence } from './listCandidates';
import { countUnknownReferences } from './references';
import { collectTerms, findBest, selectNext } from './selection';
import { toDraftClaims } from './toDraftClaims';

const MAX_FULL_STORY_SENTENCE_COUNT = 8;
const MAX_PARAGRAPH_SENTENCE_COUNT = 2;
const MIN_DETAIL_SCORE = 0.07;
const ASIDE_FACTOR = 0.6;
const UNCONFIRMED_FACTOR = 0.7;
const SUCCESSOR_FACTOR = 1.3;
const SUCCESSOR_CLOSENESS = 0.5;
const CLOSENESS_WEIGHT = 2;
const UNKNOWN_REFERENCE_WEIGHT = 0.25;

function isSuccessor(sentence: ArticleSentence, previous: ArticleSentence): boolean {
  return sentence.article === previous.article && sentence.index === previous.index + 1;
}

function selectDetails(candidates: Candidate[], summary: Candidate[]): Candidate[] {
  const selection = [...summary];
  while (selection.length - summary.length < MAX_FULL_STORY_SENTENCE_COUNT) {
    const toldTerms = collectTerms(selection);
    const getScore = ({ sentence, importance, confirmations }: Candidate) => {
      const toldShare = computeTermShare(sentence, toldTerms);
      // A sentence should add something, but one with no link to the text so far is probably an aside.
      const novelty = toldShare === 0 ? ASIDE_FACTOR : 1 - toldShare;
      const follows = selection.some((other) => isSuccessor(sentence, other.sentence));
      return (
        importance * novelty * (follows ? SUCCESSOR_FACTOR : 1) * (confirmations.length > 0 ? 1 : UNCONFIRMED_FACTOR)
      );
    };
    const next = selectNext(candidates, selection, getScore, MIN_DETAIL_SCORE);
    if (!next) break;
    selection.push(next);
  }
  return selection.slice(summary.length);
}

/** Picks what the outlets put nearest the top, unless another sentence carries on from `paragraph`. */
function selectFollowing(
  remaining: Candidate[],
  paragraph: Candidate[],
  toldTerms: Set<string>,
): Candidate | undefined {
  const paragraphTerms = collectTerms(paragraph);
  const inArticleOrder = remaining.filter(({ sentence }) =>
    remaining.every((other) => other.sentence.article !== sentence.article || other.sentence.index >= sentence.index),
  );
  return findBest(inArticleOrder, ({ sentence, confirmations, importance }) => {
    const versions = [sentence, ...confirmations];
    const prominence = versions.reduce((sum, version) => sum + getProminence(version), 0) / versions.length;
    const follows = paragraph.some((other) => versions.some((version) => isSuccessor(version, other.sentence)));
    const closeness = computeTermShare(sentence, paragraphTerms) + (follows ? SUCCESSOR_CLOSENESS : 0);
    return (
      prominence +
      importance +
      CLOSENESS_WEIGHT * closeness -
      UNKNOWN_REFERENCE_WEIGHT * countUnknownReferences(sentence, toldTerms)
    );
  });
}

/** Splits `details` into paragraphs of even length. */
function arrangeParagraphs(details: Candidate[], summary: Candidate[]): Candidate[][] {
  const paragraphs: Candidate[][] = Array.from(
    { length: Math.ceil(details.length / MAX_PARAGRAPH_SENTENCE_COUNT) },
    () => [],
  );
  for (let index = 0; index < details.length; index += 1) {
    const arranged = paragraphs.flat();
    const paragraph = paragraphs[Math.floor((index * paragraphs.length) / details.length)] ?? [];
    const remaining = details.filter((candidate) => !arranged.includes(candidate));
    const next = selectFollowing(remaining, paragraph, collectTerms([...summary, ...arranged]));
    if (next) paragraph.push(next);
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
  summary: Candidate[],
  candidates: Candidate[],
  articles: ParsedArticle[],
): Pick<AnalysisDraft, 'summary' | 'fullStory'> {
  if (summary.length === 0) return { summary: draftHeadlineSummary(articles), fullStory: [] };

  const paragraphs = arrangeParagraphs(selectDetails(candidates, summary), summary);
  const claims = toDraftClaims([...summary, ...paragraphs.flat()]);
  return {
    summary: claims.splice(0, summary.length),
    fullStory: paragraphs.map(({ length }) => claims.splice(0, length)),
  };
}
