import { type OutletFrame, splitSearchWords, type TextRange } from '@elsesaid/domain';
import type { DraftFrame } from '../analysisDraft';
import { findSpeaker } from '../text/findSpeaker';
import { type ArticleSentence, listQuotationRanges, type ParsedArticle } from '../text/parseArticle';
import { normalizeWhitespace } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { foldPunctuation, trimQuote } from '../text/quotations';
import { hasEveryWord, hasWordsTogether } from './passages';

const MAX_QUOTE_LENGTH = 400;
const MAX_SPEAKER_LENGTH = 120;
/** A pronoun can stand for a speaker who was last named this many paragraphs before. */
const SPEAKER_PARAGRAPH_DISTANCE = 2;

type Quote = Pick<OutletFrame, 'quote' | 'speaker'>;

const NO_QUOTE: Quote = { quote: null, speaker: null };

/** True when the text names `speaker` near the quotation at `range`, and does not attribute it to someone else. */
function isSpeakerSupported(speaker: string, sentence: ArticleSentence, range: TextRange): boolean {
  const { article, paragraph } = sentence;
  const nameWords = splitSearchWords(speaker.split(',')[0] ?? '');
  const paragraphs = [...new Set(article.sentences.slice(0, sentence.index + 1).map((other) => other.paragraph))];
  const nearbyText = paragraphs
    .slice(-1 - SPEAKER_PARAGRAPH_DISTANCE)
    .map(({ text }) => text)
    .join(' ');
  const hasSurname = (text: string) => splitSearchWords(text).includes(nameWords.at(-1) ?? '');
  return (
    speaker.length <= MAX_SPEAKER_LENGTH &&
    hasEveryWord(article, speaker) &&
    hasWordsTogether(article, nameWords.slice(-2)) &&
    hasSurname(nearbyText) &&
    hasSurname(findSpeaker(article, paragraph, range) ?? speaker)
  );
}

/** Returns the whole quoted sentences that contain `draftText`, because a fragment can hide a negation. */
function locateQuotes(draftText: string, speaker: string | null, sentence: ArticleSentence): Quote[] {
  const { article, paragraph } = sentence;
  return listQuotationRanges(sentence).flatMap((range) => {
    const offset = foldPunctuation(paragraph.text.slice(range.start, range.end)).indexOf(draftText);
    if (offset === -1) return [];
    const findSentenceAt = (index: number) =>
      article.sentences.findLast((other) => other.paragraph === paragraph && other.start <= index) ?? sentence;
    const first = findSentenceAt(range.start + offset);
    const last = findSentenceAt(range.start + offset + draftText.length - 1);
    const quote = trimQuote(
      paragraph.text.slice(Math.max(range.start, first.start), Math.min(range.end, last.start + last.text.length)),
    );
    if (quote.length > MAX_QUOTE_LENGTH) return [];
    return [{ quote, speaker: speaker !== null && isSpeakerSupported(speaker, sentence, range) ? speaker : null }];
  });
}

/** A quote must stand inside quotation marks in `article`; it is returned as the article writes it. */
function verifyQuote({ quote, speaker }: Quote, article: ParsedArticle): Quote {
  const draftText = trimQuote(foldPunctuation(normalizeWhitespace(quote ?? '')).replace(/^"|"$/g, ''));
  if (draftText === '') return NO_QUOTE;
  const quotes = article.sentences.flatMap((sentence) => locateQuotes(draftText, speaker, sentence));
  return quotes.find((candidate) => candidate.speaker !== null) ?? quotes[0] ?? NO_QUOTE;
}

function locatePhrases(phrases: string[], headline: string): TextRange[] {
  const ranges = phrases.flatMap((phrase) => {
    const escapedPhrase = foldPunctuation(phrase.trim()).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    const match = new RegExp(`(?<!\\p{L})${escapedPhrase}(?!\\p{L})`, 'iu').exec(foldPunctuation(headline));
    return match?.[0] ? [{ start: match.index, end: match.index + match[0].length }] : [];
  });
  return ranges
    .sort((first, second) => first.start - second.start)
    .filter((range, index) => ranges.slice(0, index).every(({ end }) => end <= range.start));
}

/** Returns one frame per outlet, for its earliest article. An outlet without a draft gets a neutral frame. */
export function verifyFrames(drafts: DraftFrame[], story: ParsedStory): OutletFrame[] {
  return story.outlets.map(({ articles: [article] }) => {
    const { id, outletId, outlet, title, url, publishedAt, readDepth } = article.source;
    const draft = drafts.find(({ articleId }) => articleId === id);
    const framingHighlights = draft && draft.framing !== 'neutral' ? locatePhrases(draft.framingPhrases, title) : [];
    return {
      outletId,
      outlet,
      headline: title,
      articleUrl: url,
      publishedAt,
      ...verifyQuote(draft ?? NO_QUOTE, article),
      framing: draft && framingHighlights.length > 0 ? draft.framing : 'neutral',
      framingHighlights,
      isOpinion: article.isOpinion || draft?.isOpinion === true,
      readDepth,
    };
  });
}
