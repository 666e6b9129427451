import type { OutletCoverage } from '@elsesaid/domain';
import type { SourceArticle } from '../analyzer';
import { memoize } from '../text/memoize';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { computeTermShare, countWords } from '../text/parseSentences';
import type { ParsedOutlet } from '../text/parseStory';
import { checkClaim, type Claim } from './checkClaim';
import { computeSimilarity } from './computeSimilarity';
import { isClearMatch, type WordingMatch } from './matchWording';

/** Below this, an article is about another side of the story, and had no reason to mention the claim. */
const MIN_SAME_SUBJECT_SIMILARITY = 0.3;
const MAX_ALTERNATIVE_WORDING_COUNT = 3;
/** Below this, a sentence says much more than the claim, and a match could be with the rest of it. */
const MIN_ALTERNATIVE_WORDING_SHARE = 0.4;

export type Verdict =
  Exclude<OutletCoverage, { status: 'reported' }> | ({ status: 'reported'; outletId: string } & WordingMatch);

const countBodyWords = memoize(({ body }: SourceArticle) => countWords(body ?? ''));

/** Returns the closest sentence of any of `articles` that report `claim`, or null. */
function findReport(claim: Claim, articles: ParsedArticle[]): WordingMatch | null {
  if (articles.includes(claim.origin.article)) return { sentence: claim.origin, share: 1 };
  const reports = articles.map((article) => checkClaim(claim, article)).filter((check) => check.status === 'reported');
  return reports.toSorted((first, second) => second.share - first.share)[0] ?? null;
}

/** Like `findReport`, but only a sentence in which a reader can see the claim counts. */
export function findClearReport(claim: Claim, articles: ParsedArticle[]): WordingMatch | null {
  const report = findReport(claim, articles);
  return report && isClearMatch(claim.sentence, report) ? report : null;
}

function judgeNonReportingOutlet(
  { id: outletId, articles }: ParsedOutlet,
  claim: Claim,
  otherWordings: ArticleSentence[],
  firstReportedAt: number,
): Verdict {
  if (!articles.every(({ isFullyRead }) => isFullyRead))
    return { status: 'unverified', outletId, reason: 'partialText' };

  const isAbsent = (article: ParsedArticle) =>
    checkClaim(claim, article).status === 'omitted' &&
    !otherWordings.some((sentence) => findClearReport({ sentence, origin: sentence }, [article]));
  const laterArticles = articles.filter(({ source }) => source.publishedAt >= firstReportedAt);
  const laterNews = laterArticles.filter(({ isOpinion }) => !isOpinion);
  if (laterArticles.length > 0 && laterNews.length === 0) return { status: 'unverified', outletId, reason: 'opinion' };
  if (!articles.every(isAbsent)) return { status: 'unverified', outletId, reason: 'unsure' };

  const sources = articles.map(({ source }) => source);
  if (laterArticles.length === 0) {
    return {
      status: 'predatesFact',
      outletId,
      publishedAt: Math.max(...sources.map(({ publishedAt }) => publishedAt)),
    };
  }
  if (laterNews.every((article) => computeSimilarity(article, claim.origin.article) < MIN_SAME_SUBJECT_SIMILARITY)) {
    return { status: 'unverified', outletId, reason: 'unsure' };
  }
  const wordCount = sources.reduce((sum, source) => sum + countBodyWords(source), 0);
  return { status: 'omitted', outletId, wordCount, readAt: Math.max(...sources.map(({ readAt }) => readAt)) };
}

/** Returns one verdict on `claim` for each of `outlets`, judged across all its articles. */
export function judgeCoverage(claim: Claim, outlets: ParsedOutlet[]): Verdict[] {
  const reports = outlets.map(({ articles }) => findReport(claim, articles));
  const matches = reports.filter((report) => report !== null);
  const firstReportedAt = Math.min(
    ...[claim.origin, ...matches.map(({ sentence }) => sentence)].map(({ article }) => article.source.publishedAt),
  );
  // An outlet that matches another outlet's wording of the claim is not accused either.
  const otherWordings = matches
    .filter((match) => match.sentence !== claim.origin && isClearMatch(claim.sentence, match))
    .map(({ sentence }) => sentence)
    .filter((sentence) => computeTermShare(sentence, claim.sentence.terms) >= MIN_ALTERNATIVE_WORDING_SHARE)
    .slice(0, MAX_ALTERNATIVE_WORDING_COUNT);

  return outlets.map((outlet, index) => {
    const report = reports[index];
    if (!report) return judgeNonReportingOutlet(outlet, claim, otherWordings, firstReportedAt);
    return { status: 'reported', outletId: outlet.id, sentence: report.sentence, share: report.share };
  });
}
