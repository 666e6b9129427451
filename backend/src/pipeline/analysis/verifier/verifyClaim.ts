import type { DraftClaim } from '../analysisDraft';
import type { Claim } from '../coverage/checkClaim';
import { findAmounts } from '../text/amounts';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { computeTermShare, parseClaim, type Sentence } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { findNames, getNameSearchOffset } from '../text/people';
import { findQuotations, trimQuote } from '../text/quotations';
import { hasEveryWord, hasWordsTogether, locatePassages, locateText, MAX_PASSAGE_LENGTH } from './passages';

const MIN_SUPPORTED_TERM_SHARE = 0.5;
const NEGATION_PATTERN = /^(?:not|no|never|none|nobody|nothing|neither|nor|without)$/;

function hasOnlyKnownCapitalizedWords(sentence: Sentence, articles: ParsedArticle[]): boolean {
  return sentence.tokens.every(({ text, start, term, partOfSpeech }, index) => {
    // The "B" of "$10B" is no name.
    if (!/^\p{Lu}/u.test(text) || /\d/.test(sentence.text.charAt(start - 1))) return true;
    // Any word can be capitalized at the start of a sentence, so an inflection or a synonym is enough there.
    const isCommonWord = index === 0 && partOfSpeech !== 'PROPN';
    if (isCommonWord && (term === null || articles.some((article) => article.sentenceIndexesByTerm.has(term))))
      return true;
    // The tokenizer splits "G7" in two.
    const word = /^[\p{L}\d]+/u.exec(sentence.text.slice(start))?.[0] ?? '';
    return articles.some((article) => hasEveryWord(article, word.length > text.length ? word : text));
  });
}

/** True when `articles` have every name in `sentence`. One person's first name with another's surname is unknown. */
export function hasOnlyKnownNames(sentence: Sentence, articles: ParsedArticle[]): boolean {
  const offset = getNameSearchOffset(sentence);
  return (
    hasOnlyKnownCapitalizedWords(sentence, articles) &&
    findNames(sentence.text.slice(offset)).every(({ text }) =>
      articles.some((article) => hasWordsTogether(article, text.split(' ').slice(-2))),
    )
  );
}

export function hasOnlyKnownAmounts({ text }: Sentence, passages: Sentence[]): boolean {
  const knownAmounts = passages.flatMap((passage) => findAmounts(passage.text));
  return findAmounts(text).every(({ value, unit }) =>
    knownAmounts.some((known) => known.value === value && known.unit === unit),
  );
}

function hasOnlyKnownQuotations({ text }: Sentence, articles: ParsedArticle[]): boolean {
  return findQuotations(text).every(({ start, end }) => {
    const quotation = trimQuote(text.slice(start, end));
    return articles.some((article) => locateText(article, quotation).length > 0);
  });
}

/** Returns the first term after each negation in `sentence`. */
function listNegatedTerms({ tokens }: Sentence): string[] {
  return tokens.flatMap(({ lemma }, index) =>
    NEGATION_PATTERN.test(lemma) ? [tokens.slice(index + 1).find(({ term }) => term !== null)?.term ?? ''] : [],
  );
}

/** False when a term that both use is negated in only one, or when only `sentence` has a negation. */
function hasSamePolarity(sentence: Sentence, passages: Sentence[]): boolean {
  const claimedTerms = listNegatedTerms(sentence);
  const citedTerms = passages.flatMap(listNegatedTerms);
  if (claimedTerms.length > 0 && citedTerms.length === 0) return false;
  const isShared = (term: string) => sentence.terms.has(term) && passages.some(({ terms }) => terms.has(term));
  return [...claimedTerms, ...citedTerms]
    .filter(isShared)
    .every((term) => claimedTerms.includes(term) && citedTerms.includes(term));
}

export interface VerifiedClaim extends Claim {
  /** The sentences that the draft cites; `origin` is the closest of them. */
  citedSentences: ArticleSentence[];
}

/** Returns null unless the passages of `draft` exist and bear out its wording, names, numbers and quotations. */
export function verifyClaim(draft: DraftClaim, story: ParsedStory): VerifiedClaim | null {
  if (draft.text.length > MAX_PASSAGE_LENGTH) return null;
  const locatedSentences = locatePassages(draft.passages, story);
  const sentence = parseClaim(draft.text, locatedSentences);
  const citedSentences = locatedSentences
    .filter((cited) => computeTermShare(sentence, cited.terms) > 0)
    .sort((first, second) => computeTermShare(sentence, second.terms) - computeTermShare(sentence, first.terms));
  const [origin] = citedSentences;
  if (!origin) return null;

  const isVerbatim = citedSentences.some(({ text }) => text === sentence.text);
  if (isVerbatim) return { sentence, origin, citedSentences };

  const articles = [...new Set(citedSentences.map(({ article }) => article))];
  const isSupported =
    computeTermShare(sentence, new Set(citedSentences.flatMap(({ terms }) => [...terms]))) >=
      MIN_SUPPORTED_TERM_SHARE &&
    hasOnlyKnownNames(sentence, articles) &&
    hasOnlyKnownAmounts(sentence, citedSentences) &&
    hasOnlyKnownQuotations(sentence, articles) &&
    hasSamePolarity(sentence, citedSentences);
  return isSupported ? { sentence, origin, citedSentences } : null;
}
