import { findAmounts } from '../text/amounts';
import { findQuantities } from '../text/findQuantities';
import { hasQuotation, type ParsedArticle } from '../text/parseArticle';
import { countWords, isName, parseClaim, type Sentence } from '../text/parseSentences';
import { type Candidate, getProminence } from './listCandidates';
import { countUnknownReferences } from './references';
import { collectTerms } from './selection';

const MAX_FACT_WORD_COUNT = 42;
const IDEAL_FACT_WORD_COUNT = 22;
const OPENING_SENTENCE_COUNT = 6;
const MAX_UNKNOWN_REFERENCE_COUNT = 2;
const MIN_WIDE_STORY_ARTICLE_COUNT = 6;
const MIN_SCORE = 0.2;
const PROMINENCE_WEIGHT = 0.75;
const FACTORS = { confirmed: 2, amount: 1.4, consequence: 1.7, quotation: 0.7, unknownReference: 0.6 };

/** A guess, a demand or a link between other sentences is not a fact that another outlet should have carried. */
const NON_FACT_PATTERN =
  /\b(?:could|might|may|perhaps|likely|unlikely|seem(?:s|ed)?|appear(?:s|ed)? to|unclear|not (?:yet |immediately )?(?:clear|known)|remains to be|should|must|similar|then|will be (?:key|crucial|critical))\b|^The \w+ (?:came|comes|follow(?:s|ed)|took place)\b/;
/** Such a sentence defines a word or introduces a person. */
const DEFINITION_PATTERN = /^(?:(?:\p{Lu}\S* ){1,3}(?:is|are) (?:an?|the|currently)|[^.]{1,60} is another of) /u;
/** A market price at one moment, which no other outlet could be expected to repeat. */
const MARKET_PRICE_PATTERN =
  /\btrading at\b|\bin (?:[\w-]+ )?trading\b|\b(?:[Ii]ndex|Average|S&P 500|Dow Jones|Nasdaq|FTSE(?: 100)?) (?:(?:is|was) (?:up|down)|gained|rose|fell|lost|closed)\b/;
const EXCLUDED_PATTERNS = [NON_FACT_PATTERN, DEFINITION_PATTERN, MARKET_PRICE_PATTERN];
/** An age, a date and a year are numbers, but not amounts. */
const NON_AMOUNT_PATTERN =
  /\bone\b|\d+-(?:year|month)-old|, \d\d,|\b(?:19|20)\d\d\b|\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]{0,6}\.? \d\d?\b/gi;
/** Harm, blame, money and official acts change how a reader judges a story. Synonyms count too. */
const CONSEQUENCE_TERMS = parseClaim(
  `the deaths, the injuries, the hospital, the damage, the failure, the warning, the error, the violation, the penalty, he was fined,
  the investigation, the inspection, the lawsuit, the arrest, the indictment, the conviction, the accusation, the denial, the admission,
  the resignation, the ban, the vote, the cost, the subsidy, the donation, the sponsor, the lobbying, the exemption, the funding, the debt, the layoffs, the unemployment, the poll,
  the evidence, the documents, the memo, the records`,
).terms;

/** Returns the terms that most of `articles` use in their opening sentences. */
function collectSubjectTerms(articles: ParsedArticle[]): Set<string> {
  const countByTerm = new Map<string, number>();
  for (const { sentenceIndexesByTerm } of articles) {
    sentenceIndexesByTerm.forEach(([firstIndex = 0], term) => {
      if (firstIndex < OPENING_SENTENCE_COUNT) countByTerm.set(term, (countByTerm.get(term) ?? 0) + 1);
    });
  }
  return new Set([...countByTerm].filter(([, count]) => count > articles.length / 2).map(([term]) => term));
}

const countTermsIn = ({ terms }: Sentence, otherTerms: Set<string>) =>
  [...terms].filter((term) => otherTerms.has(term)).length;

function scoreFact({ sentence, confirmations, importance }: Candidate, subjectTerms: Set<string>): number {
  const { text } = sentence;
  const wordCount = countWords(text);
  if (wordCount > MAX_FACT_WORD_COUNT || EXCLUDED_PATTERNS.some((pattern) => pattern.test(text))) return 0;
  const unknownReferenceCount = countUnknownReferences(sentence, subjectTerms);
  const isConfirmed = confirmations.length > 0;
  if (unknownReferenceCount > (isConfirmed ? MAX_UNKNOWN_REFERENCE_COUNT : 0)) return 0;
  const hasAmount =
    findQuantities(sentence).length > 0 && findAmounts(text.replace(NON_AMOUNT_PATTERN, ' ')).length > 0;
  const hasConsequence = countTermsIn(sentence, CONSEQUENCE_TERMS) > 0;
  const hasName = sentence.tokens.some(isName);
  // One report's word is enough only for a statement that is concrete in two ways, and about the story's subject.
  const concreteness = [hasAmount, hasConsequence, hasName].filter(Boolean).length;
  if (concreteness < (isConfirmed ? 1 : 2) || (!isConfirmed && countTermsIn(sentence, subjectTerms) === 0)) return 0;

  const prominence = Math.max(...[sentence, ...confirmations].map(getProminence));
  return (
    ((1 - PROMINENCE_WEIGHT) * importance + PROMINENCE_WEIGHT * prominence) *
    (isConfirmed ? FACTORS.confirmed : 1) *
    (hasAmount ? FACTORS.amount : 1) *
    (hasConsequence ? FACTORS.consequence : 1) *
    (hasQuotation(sentence) ? FACTORS.quotation : 1) *
    FACTORS.unknownReference ** unknownReferenceCount *
    Math.sqrt(Math.min(1, IDEAL_FACT_WORD_COUNT / wordCount))
  );
}

/** Returns the candidates that state a concrete fact, the most important first. */
export function rankFacts(candidates: Candidate[], articles: ParsedArticle[], summary: Candidate[]): Candidate[] {
  const subjectTerms = new Set([...collectSubjectTerms(articles), ...collectTerms(summary)]);
  // When many reports lack a detail that one has far down, it is that report's aside, not the others' omission.
  const isAside = ({ sentence, confirmations }: Candidate) =>
    articles.length >= MIN_WIDE_STORY_ARTICLE_COUNT &&
    confirmations.length === 0 &&
    sentence.index > OPENING_SENTENCE_COUNT;
  return candidates
    .filter((candidate) => !isAside(candidate))
    .map((candidate) => ({ candidate, score: scoreFact(candidate, subjectTerms) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
}
