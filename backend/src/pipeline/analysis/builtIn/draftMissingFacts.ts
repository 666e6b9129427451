import { MAX_MISSING_FACT_COUNT } from '@elsesaid/domain';
import type { DraftMissingFact } from '../analysisDraft';
import { checkClaim } from '../coverage/checkClaim';
import { judgeCoverage, type Verdict } from '../coverage/judgeCoverage';
import { isClearMatch } from '../coverage/matchWording';
import type { ParsedArticle } from '../text/parseArticle';
import { computeTermShare, parseClaim, type Sentence } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { type Candidate, isRepetition } from './listCandidates';
import { rankFacts } from './rankFacts';
import { toDraftClaim } from './toDraftClaims';

const MAX_JUDGED_CANDIDATE_COUNT = 30;
const MIN_CLEAR_REPORT_SHARE = 0.8;
const MIN_ELABORATION_TERM_SHARE = 0.25;
const MAX_UNSURE_SHARE = 0.4;
/** A fact from a single report is added only up to this many facts in all. */
const MAX_COUNT_WITH_UNCONFIRMED_FACTS = 3;

/** True when nearly every reporting passage shows `fact`, and the check is sure about most outlets that were read. */
function hasClearVerdicts(fact: Sentence, verdicts: Verdict[]): boolean {
  const reports = verdicts.filter((verdict) => verdict.status === 'reported');
  const clearCount = reports.filter((report) => isClearMatch(fact, report)).length;
  const unsureCount = verdicts.filter(
    (verdict) => verdict.status === 'unverified' && verdict.reason === 'unsure',
  ).length;
  return clearCount >= MIN_CLEAR_REPORT_SHARE * reports.length && unsureCount <= MAX_UNSURE_SHARE * verdicts.length;
}

/** True for neighbouring sentences on one matter, such as a poll's result and its details. */
function isElaboration({ sentence: first }: Candidate, { sentence: second }: Candidate): boolean {
  const isAdjacent = first.article === second.article && Math.abs(first.index - second.index) === 1;
  return isAdjacent && computeTermShare(second, first.terms) >= MIN_ELABORATION_TERM_SHARE;
}

/** Returns the most important concrete statements that some outlet's full text lacks. */
export function draftMissingFacts(
  summary: Candidate[],
  candidates: Candidate[],
  coreArticles: ParsedArticle[],
  story: ParsedStory,
): DraftMissingFact[] {
  const [lead] = summary;
  if (!lead) return [];
  // An outlet that lacks even the main news wrote about something else, and owed its readers none of the details.
  const leadClaim = { sentence: lead.sentence, origin: lead.sentence };
  const onSubjectOutlets = story.outlets.filter(({ articles }) =>
    articles.some((article) => checkClaim(leadClaim, article).status !== 'omitted'),
  );
  const headlineText = coreArticles.map(({ source }) => source.title).join(' ');

  const selected = [lead];
  const facts: DraftMissingFact[] = [];
  let judgedCount = 0;
  for (const candidate of rankFacts(candidates, coreArticles, summary)) {
    if (facts.length === MAX_MISSING_FACT_COUNT || judgedCount === MAX_JUDGED_CANDIDATE_COUNT) break;
    if (candidate.confirmations.length === 0 && facts.length >= MAX_COUNT_WITH_UNCONFIRMED_FACTS) continue;
    if (selected.some((other) => isRepetition(other, candidate) || isElaboration(other, candidate))) continue;
    judgedCount += 1;

    const draftClaim = toDraftClaim(candidate.sentence, headlineText);
    const sentence = parseClaim(draftClaim.text, [candidate.sentence]);
    const verdicts = judgeCoverage({ sentence, origin: candidate.sentence }, story.outlets);
    const omittingArticleIds = onSubjectOutlets
      .filter(({ id }) => verdicts.some(({ outletId, status }) => outletId === id && status === 'omitted'))
      .map(({ articles }) => articles[0].source.id);
    if (omittingArticleIds.length === 0 || !hasClearVerdicts(sentence, verdicts)) continue;
    selected.push(candidate);
    facts.push({ ...draftClaim, omittingArticleIds });
  }
  return facts;
}
