import { createHash } from 'node:crypto';
import { MAX_MISSING_FACT_COUNT, type MissingFact, type OutletCoverage } from '@elsesaid/domain';
import type { AnalysisDraft, DraftMissingFact } from '../analysisDraft';
import { judgeCoverage, type Verdict } from '../coverage/judgeCoverage';
import type { ParsedStory } from '../text/parseStory';
import { createPassage, findSharedRanges, MAX_PASSAGE_COUNT } from './passages';
import { verifyClaim } from './verifyClaim';

const FACT_ID_LENGTH = 16;
const MAX_CHECKED_FACT_COUNT = 4 * MAX_MISSING_FACT_COUNT;

function verifyMissingFact(
  draft: DraftMissingFact,
  opinionArticleIds: string[],
  story: ParsedStory,
): MissingFact | null {
  const claim = verifyClaim(draft, story);
  if (!claim) return null;
  const listOutletIds = (articleIds: string[]) =>
    story.articles.filter(({ source }) => articleIds.includes(source.id)).map(({ source }) => source.outletId);
  const accusedOutletIds = listOutletIds(draft.omittingArticleIds);
  const opinionOutletIds = listOutletIds(opinionArticleIds);
  const citedOutletIds = claim.citedSentences.map(({ article }) => article.source.outletId);

  const verdicts = judgeCoverage(claim, story.outlets);
  const reports = verdicts.filter((verdict) => verdict.status === 'reported');
  const closestReports = reports.toSorted((first, second) => second.share - first.share).slice(0, MAX_PASSAGE_COUNT);
  const toCoverage = (verdict: Verdict): OutletCoverage => {
    const { outletId } = verdict;
    if (verdict.status === 'reported') {
      const highlights = findSharedRanges(verdict.sentence, claim.sentence);
      return {
        status: 'reported',
        outletId,
        passage: closestReports.includes(verdict) ? createPassage(verdict.sentence, highlights) : null,
      };
    }
    if (verdict.status !== 'omitted') return verdict;
    // An omission stands only when the analyser and the check of the full text agree on it.
    if (opinionOutletIds.includes(outletId)) return { status: 'unverified', outletId, reason: 'opinion' };
    const isAgreed = accusedOutletIds.includes(outletId) && !citedOutletIds.includes(outletId);
    return isAgreed ? verdict : { status: 'unverified', outletId, reason: 'unsure' };
  };

  const coverage = verdicts.map(toCoverage);
  const omittedBy = coverage.filter(({ status }) => status === 'omitted').map(({ outletId }) => outletId);
  if (omittedBy.length === 0) return null;
  const fact = claim.sentence.text;
  return {
    id: createHash('sha256').update(fact).digest('hex').slice(0, FACT_ID_LENGTH),
    fact,
    reportedBy: reports.map(({ outletId }) => outletId),
    omittedBy,
    evidenceUrl: claim.origin.article.source.url,
    coverage,
  };
}

/** Keeps the verified facts that at least one outlet still omits after its full text is checked again. */
export function verifyMissingFacts({ missingFacts, frames }: AnalysisDraft, story: ParsedStory): MissingFact[] {
  const opinionArticleIds = frames.filter(({ isOpinion }) => isOpinion).map(({ articleId }) => articleId);
  return missingFacts
    .slice(0, MAX_CHECKED_FACT_COUNT)
    .map((draft) => verifyMissingFact(draft, opinionArticleIds, story))
    .filter((fact) => fact !== null)
    .filter((fact, index, facts) => facts.findIndex(({ id }) => id === fact.id) === index)
    .slice(0, MAX_MISSING_FACT_COUNT);
}
