import { MAX_MISSING_FACT_COUNT } from '@elsesaid/domain';
import type { DraftMissingFact } from '../analysisDraft';
import { isClearMatch, judgeCoverage } from '../coverage/judgeCoverage';
import { findAmounts } from '../text/amounts';
import type { ParsedArticle } from '../text/parseArticle';
import { computeTermShare, countWords, parseClaim } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { type Candidate, isRepetition } from './listCandidates';
import { countUnknownReferences, toDraftClaim } from './references';

const MAX_FACT_WORD_COUNT = 42;
const IDEAL_FACT_WORD_COUNT = 22;
const MAX_JUDGED_CANDIDATE_COUNT = 30;
/** Facts from a single report are added only up to this many facts in all. */
const MAX_COUNT_WITH_UNCONFIRMED_FACTS = 3;
const LEAD_SENTENCE_COUNT = 3;
/** Guesses, appraisals and notes on the reporting itself are not facts that another outlet should have carried. */
const NON_FACT_PATTERN =
  /\b(?:could|might|may|perhaps|likely|unlikely|seem(?:s|ed)?|appear(?:s|ed)? to|unclear|not (?:yet |immediately )?(?:clear|known)|remains to be|for comment|to comment|not comment|anonymity|first reported|should|must)\b/;

/** Returns the terms that a reader of the story knows: those in the opening of at least half of `articles`. */
function collectSubjectTerms(articles: ParsedArticle[]): Set<string> {
  const openings = articles.map(
    ({ sentences, prose }) =>
      new Set([...sentences.slice(0, 1), ...prose.slice(0, LEAD_SENTENCE_COUNT)].flatMap(({ terms }) => [...terms])),
  );
  const terms = openings.flatMap((opening) => [...opening]);
  return new Set(terms.filter((term) => openings.filter((opening) => opening.has(term)).length >= articles.length / 2));
}

function scoreFact({ sentence, confirmations, importance }: Candidate, subjectTerms: Set<string>): number {
  const wordCount = countWords(sentence.text);
  if (wordCount > MAX_FACT_WORD_COUNT || NON_FACT_PATTERN.test(sentence.text)) return 0;
  const hasAmount = findAmounts(sentence.text).some(({ text }) => !/^one$/i.test(text));
  const hasName = sentence.tokens.some(({ partOfSpeech, term }) => partOfSpeech === 'PROPN' && term);
  const isOnSubject = computeTermShare(sentence, subjectTerms) > 0;
  if (!hasAmount && !hasName) return 0;
  if (confirmations.length === 0 && !isOnSubject) return 0;
  return (
    importance *
    (hasAmount ? 1.5 : 1) *
    (confirmations.length > 0 ? 2 : 1) *
    (/["“]/.test(sentence.text) ? 0.7 : 1) *
    Math.min(1, IDEAL_FACT_WORD_COUNT / wordCount) ** 0.5 *
    0.6 ** countUnknownReferences(sentence, subjectTerms)
  );
}

/** Returns the most important concrete statements that some outlet's full text lacks. */
export function draftMissingFacts(
  candidates: Candidate[],
  coreArticles: ParsedArticle[],
  story: ParsedStory,
): DraftMissingFact[] {
  const subjectTerms = collectSubjectTerms(coreArticles);
  const rankedCandidates = candidates
    .map((candidate) => ({ candidate, score: scoreFact(candidate, subjectTerms) }))
    .filter(({ score }) => score > 0.1)
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);

  const selected: Candidate[] = [];
  const facts: DraftMissingFact[] = [];
  let judgedCount = 0;
  for (const candidate of rankedCandidates) {
    if (facts.length === MAX_MISSING_FACT_COUNT || judgedCount === MAX_JUDGED_CANDIDATE_COUNT) break;
    if (candidate.confirmations.length === 0 && facts.length >= MAX_COUNT_WITH_UNCONFIRMED_FACTS) continue;
    if (selected.some((other) => isRepetition(other, candidate))) continue;
    judgedCount += 1;
    const draftClaim = toDraftClaim(candidate.sentence, '');
    const verdicts = judgeCoverage(
      { sentence: parseClaim(draftClaim.text), origin: candidate.sentence },
      story.outlets,
    );
    const omittingArticleIds = story.outlets
      .filter((_, index) => verdicts[index]?.status === 'omitted')
      .map(({ articles }) => articles[0].source.id);
    const reports = verdicts.filter((verdict) => verdict.status === 'reported');
    if (omittingArticleIds.length === 0 || reports.filter(isClearMatch).length <= reports.length / 2) continue;
    selected.push(candidate);
    facts.push({ ...draftClaim, omittingArticleIds });
  }
  return facts;
}
