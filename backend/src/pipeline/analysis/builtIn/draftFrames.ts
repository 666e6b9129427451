import type { TextRange } from '@elsesaid/domain';
import type { DraftFrame } from '../analysisDraft';
import { labelFraming } from '../framing/labelFraming';
import { findSpeaker } from '../text/findSpeaker';
import { type ArticleSentence, hasQuotation, listQuotationRanges, type ParsedArticle } from '../text/parseArticle';
import { countWords, isVerb } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { trimQuote } from '../text/quotations';

const MIN_QUOTE_WORD_COUNT = 5;
const MAX_QUOTE_WORD_COUNT = 55;
const IDEAL_QUOTE_WORD_COUNT = 25;
const MAX_QUOTE_CANDIDATE_COUNT = 12;
/** Such a quote answers something that the reader of the quote alone has not seen. */
const DEPENDENT_OPENING_PATTERN =
  /^(?:And|But|So|Or|Because|That|Those|These|It|He|She|They|His|Her|Their|Also|Then|Yes|No,)\b/;
const MARKUP_PATTERN = /[@#[]|\.\.\.|…/;
const SCORES = {
  speaker: 3,
  wholeSentence: 3,
  headlineTerm: 0.5,
  dependentOpening: -1.5,
  markup: -1,
  extraWord: -0.1,
  alreadyShown: -2,
};

interface QuoteCandidate {
  quote: string;
  speaker: string | null;
  score: number;
}

function createQuoteCandidate(sentence: ArticleSentence, range: TextRange): QuoteCandidate | null {
  const { article, paragraph, start, tokens, proseIndex } = sentence;
  const quote = trimQuote(paragraph.text.slice(range.start, range.end));
  const wordCount = countWords(quote);
  const quotedTokens = tokens.filter((token) => start + token.start >= range.start && start + token.start < range.end);
  if (wordCount < MIN_QUOTE_WORD_COUNT || wordCount > MAX_QUOTE_WORD_COUNT || !quotedTokens.some(isVerb)) return null;
  // Words in title case are the name of a work.
  if (!/ \p{Ll}{4}/u.test(quote)) return null;

  const speaker = findSpeaker(article, paragraph, range);
  const isWholeSentence = /^[\p{Lu}\d]/u.test(quote);
  if (!speaker && !isWholeSentence) return null;
  const isOnHeadline = quotedTokens.some(({ term }) => term && article.sentences[0]?.terms.has(term));
  const score =
    (speaker ? SCORES.speaker : 0) +
    (isWholeSentence ? SCORES.wholeSentence : 0) +
    (isOnHeadline ? SCORES.headlineTerm : 0) +
    (DEPENDENT_OPENING_PATTERN.test(quote) ? SCORES.dependentOpening : 0) +
    (MARKUP_PATTERN.test(quote) ? SCORES.markup : 0) +
    Math.max(0, wordCount - IDEAL_QUOTE_WORD_COUNT) * SCORES.extraWord -
    Math.log1p(proseIndex ?? 0);
  return { quote, speaker, score };
}

function listQuotes(sentence: ArticleSentence): QuoteCandidate[] {
  return listQuotationRanges(sentence)
    .map((range) => createQuoteCandidate(sentence, range))
    .filter((candidate) => candidate !== null);
}

/** Prefers an early, whole, attributed quote that no earlier outlet's row shows. */
function selectQuote(article: ParsedArticle, shownQuotes: Set<string>): QuoteCandidate | undefined {
  const getScore = ({ quote, score }: QuoteCandidate) => score + (shownQuotes.has(quote) ? SCORES.alreadyShown : 0);
  return article.prose
    .filter(hasQuotation)
    .slice(0, MAX_QUOTE_CANDIDATE_COUNT)
    .flatMap(listQuotes)
    .sort((first, second) => getScore(second) - getScore(first))[0];
}

export function draftFrames({ outlets }: ParsedStory): DraftFrame[] {
  const shownQuotes = new Set<string>();
  return outlets.map(({ articles: [article] }) => {
    const { id, title } = article.source;
    const { quote = null, speaker = null } = selectQuote(article, shownQuotes) ?? {};
    if (quote) shownQuotes.add(quote);
    const { framing, highlights } = labelFraming(title);
    const framingPhrases = highlights.map(({ start, end }) => title.slice(start, end));
    return { articleId: id, quote, speaker, framing, framingPhrases, isOpinion: article.isOpinion };
  });
}
