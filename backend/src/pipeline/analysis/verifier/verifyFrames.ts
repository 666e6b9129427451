import { type OutletFrame, splitSearchWords, type TextRange } from '@elsesaid/domain';
import type { DraftFrame } from '../analysisDraft';
import type { ParsedArticle } from '../text/parseArticle';
import { normalizeWhitespace } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { foldPunctuation } from '../text/quotations';
import { hasEveryWord } from './passages';

const MAX_QUOTE_LENGTH = 400;
const MAX_SPEAKER_LENGTH = 120;
/** A pronoun can stand for a speaker who was last named this many paragraphs before. */
const SPEAKER_PARAGRAPH_DISTANCE = 2;

type Quote = Pick<OutletFrame, 'quote' | 'speaker'>;

function isSpeakerNamed(speaker: string, article: ParsedArticle, nearbyText: string): boolean {
  const lastNameWord = splitSearchWords(speaker.split(',')[0] ?? '').at(-1) ?? '';
  return (
    speaker.length <= MAX_SPEAKER_LENGTH &&
    hasEveryWord(article, speaker) &&
    splitSearchWords(nearbyText).includes(lastNameWord)
  );
}

/** A quote must stand inside quotation marks in `article`; it is returned as the article writes it. */
function verifyQuote(draft: Quote, article: ParsedArticle): Quote {
  const draftText = foldPunctuation(normalizeWhitespace(draft.quote ?? '')).replace(/^"|[.,]?"?$/g, '');
  if (draftText === '' || draftText.length > MAX_QUOTE_LENGTH) return { quote: null, speaker: null };

  const paragraphs = [...new Set(article.sentences.map(({ paragraph }) => paragraph))];
  const paragraphTexts = paragraphs.map(({ text }) => text);
  const quotes = paragraphs.flatMap(({ text, quotations }, index) =>
    quotations.flatMap(({ start, end }) => {
      const offset = foldPunctuation(text.slice(start, end)).indexOf(draftText);
      if (offset === -1) return [];
      const nearbyText = paragraphTexts.slice(Math.max(0, index - SPEAKER_PARAGRAPH_DISTANCE), index + 1).join(' ');
      const isNamed = draft.speaker !== null && isSpeakerNamed(draft.speaker, article, nearbyText);
      return [
        {
          quote: text.slice(start + offset, start + offset + draftText.length),
          speaker: isNamed ? draft.speaker : null,
        },
      ];
    }),
  );
  return quotes.find(({ speaker }) => speaker !== null) ?? quotes[0] ?? { quote: null, speaker: null };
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
      ...verifyQuote(draft ?? { quote: null, speaker: null }, article),
      framing: draft && framingHighlights.length > 0 ? draft.framing : 'neutral',
      framingHighlights,
      isOpinion: article.isOpinion || draft?.isOpinion === true,
      readDepth,
    };
  });
}
