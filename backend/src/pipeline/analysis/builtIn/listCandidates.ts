import { isClearMatch } from '../coverage/judgeCoverage';
import { matchWording } from '../coverage/matchWording';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { computeTermShare } from '../text/parseSentences';
import { isStandalone } from './isStandalone';

const MAX_PROSE_INDEX = 40;
/** Two sentences share this much by chance. */
const CHANCE_SHARE = 0.2;
const MAX_REPEATED_TERM_SHARE = 0.5;

/** A sentence that could be shown outside its article. */
export interface Candidate {
  sentence: ArticleSentence;
  /** The sentences in which other outlets' independent reports say the same. */
  confirmations: ArticleSentence[];
  /** From 0 to 1: how many reports say it, and how early in their text. */
  importance: number;
}

function getProminence({ index, proseIndex }: ArticleSentence): number {
  return 1 / (1 + (proseIndex ?? index) / 6);
}

function createCandidate(sentence: ArticleSentence, articles: ParsedArticle[]): Candidate {
  const matches = articles
    .filter(({ source }) => source.outletId !== sentence.article.source.outletId)
    .map((article) => matchWording(sentence, article))
    .filter((match) => match !== null);
  const support = matches.reduce(
    (sum, match) =>
      sum + Math.min(1, Math.max(0, match.share - CHANCE_SHARE) / 0.45) * (0.3 + 0.7 * getProminence(match.sentence)),
    0,
  );
  return {
    sentence,
    confirmations: matches.filter(isClearMatch).map((match) => match.sentence),
    importance: 0.7 * (support / Math.max(1, articles.length - 1)) + 0.3 * getProminence(sentence),
  };
}

/** Returns the standalone sentences of `articles`, most important first. */
export function listCandidates(articles: ParsedArticle[]): Candidate[] {
  return articles
    .flatMap(({ prose }) => prose.slice(0, MAX_PROSE_INDEX).filter(isStandalone))
    .map((sentence) => createCandidate(sentence, articles))
    .sort((first, second) => second.importance - first.importance);
}

/** True when two candidates say much the same. */
export function isRepetition(first: Candidate, second: Candidate): boolean {
  return (
    first.confirmations.includes(second.sentence) ||
    second.confirmations.includes(first.sentence) ||
    computeTermShare(first.sentence, second.sentence.terms) > MAX_REPEATED_TERM_SHARE ||
    computeTermShare(second.sentence, first.sentence.terms) > MAX_REPEATED_TERM_SHARE
  );
}
