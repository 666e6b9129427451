import type { DraftFrame } from '../analysisDraft';
import { labelFraming } from '../framing/labelFraming';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { countWords, isVerb } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { findSpeaker } from './findSpeaker';

const MIN_QUOTE_WORD_COUNT = 5;
const MAX_QUOTE_WORD_COUNT = 55;
const IDEAL_QUOTE_WORD_COUNT = 25;
const MAX_QUOTE_CANDIDATE_COUNT = 12;
/** Such a quote answers something that the reader of the quote alone has not seen. */
const DEPENDENT_OPENING_PATTERN =
  /^(?:And|But|So|Or|Because|That|Those|These|It|He|She|They|His|Her|Their|Also|Then|Yes|No,)\b/;

interface QuoteCandidate {
  quote: string;
  speaker: string | null;
  score: number;
}

function listQuotes(sentence: ArticleSentence): QuoteCandidate[] {
  const { article, paragraph, start, text, tokens } = sentence;
  const titleTerms = article.sentences[0]?.terms;
  return paragraph.quotations
    .filter((range) => range.start >= start && range.start < start + text.length)
    .flatMap((range) => {
      const quote = paragraph.text
        .slice(range.start, range.end)
        .trim()
        .replace(/(?<!\.)[.,]$/, '');
      const wordCount = countWords(quote);
      const quotedTokens = tokens.filter(
        (token) => start + token.start >= range.start && start + token.start < range.end,
      );
      const hasVerb = quotedTokens.some(isVerb);
      if (wordCount < MIN_QUOTE_WORD_COUNT || wordCount > MAX_QUOTE_WORD_COUNT || !hasVerb) return [];
      // Words in title case are the name of a work.
      if (!/ \p{Ll}{4}/u.test(quote)) return [];

      const speaker = findSpeaker(sentence, range);
      const isWholeSentence = /^[\p{Lu}\d]/u.test(quote);
      if (!speaker && !isWholeSentence) return [];
      const titleTermCount = quotedTokens.filter(({ term }) => term && titleTerms?.has(term)).length;
      const score =
        (speaker ? 3 : 0) +
        (isWholeSentence ? 3 : 0) +
        (DEPENDENT_OPENING_PATTERN.test(quote) ? -1.5 : 0) +
        (/[@#[]|\.\.\.|…/.test(quote) ? -1 : 0) +
        Math.min(titleTermCount, 2) * 0.4 -
        Math.max(0, wordCount - IDEAL_QUOTE_WORD_COUNT) * 0.06 -
        Math.log1p(sentence.proseIndex ?? 0);
      return [{ quote, speaker, score }];
    });
}

/** Prefers an early, whole, attributed quote that no earlier outlet's row shows. */
function selectQuote(article: ParsedArticle, shownQuotes: Set<string>): QuoteCandidate | undefined {
  const getScore = ({ quote, score }: QuoteCandidate) => score - (shownQuotes.has(quote) ? 2 : 0);
  return article.prose
    .filter(({ text }) => /[“"‘]| '|^'/.test(text))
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
