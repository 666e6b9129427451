import { type Passage, splitSearchWords, type TextRange } from '@elsesaid/domain';
import type { DraftPassage } from '../analysisDraft';
import { removeDateline } from '../text/boilerplate';
import { memoize } from '../text/memoize';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { normalizeWhitespace, type Sentence } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { foldPunctuation } from '../text/quotations';

/** With `MAX_PASSAGE_LENGTH`, this keeps a story with hundreds of outlets within Firestore's document limit. */
export const MAX_PASSAGE_COUNT = 6;
export const MAX_PASSAGE_LENGTH = 600;
const MAX_HIGHLIGHT_GAP_TOKEN_COUNT = 2;

const getFoldedText = memoize(({ sentences }: ParsedArticle) =>
  foldPunctuation(sentences.map(({ text }) => text).join(' ')),
);
const getSentenceWords = memoize(({ text }: Sentence) => new Set(splitSearchWords(text)));

/** True when each word of `text` is a word of `article`, in any case. */
export function hasEveryWord(article: ParsedArticle, text: string): boolean {
  return splitSearchWords(text).every((word) => hasWordsTogether(article, [word]));
}

/** True when one sentence of `article` has all of `words`, in any case. */
export function hasWordsTogether({ sentences }: ParsedArticle, words: string[]): boolean {
  const searchWords = words.flatMap(splitSearchWords);
  return sentences.some((sentence) => searchWords.every((word) => getSentenceWords(sentence).has(word)));
}

/** Returns the sentences of `article` that contain `text`, ignoring only the style of whitespace and punctuation. */
export function locateText(article: ParsedArticle, text: string): ArticleSentence[] {
  const foldedText = foldPunctuation(removeDateline(normalizeWhitespace(text)));
  if (foldedText === '') return [];
  const start = getFoldedText(article).indexOf(foldedText);
  if (start === -1) return [];
  let offset = 0;
  return article.sentences.filter((sentence) => {
    const sentenceStart = offset;
    offset += sentence.text.length + 1;
    return sentenceStart < start + foldedText.length && offset - 1 > start;
  });
}

/** Returns whole sentences, because a fragment can hide a negation or an attribution. */
export function locatePassages(passages: DraftPassage[], story: ParsedStory): ArticleSentence[] {
  return passages.flatMap(({ articleId, text }) => {
    const article = story.articles.find(({ source }) => source.id === articleId);
    return article ? locateText(article, text) : [];
  });
}

/** Returns the runs of words that `sentence` shares with `claim`. */
export function findSharedRanges(sentence: Sentence, claim: Sentence): TextRange[] {
  const ranges: TextRange[] = [];
  let previousIndex = -Infinity;
  sentence.tokens.forEach(({ term, start, end }, index) => {
    if (term === null || !claim.terms.has(term)) return;
    const previousRange = ranges.at(-1);
    if (previousRange && index - previousIndex <= MAX_HIGHLIGHT_GAP_TOKEN_COUNT + 1) previousRange.end = end;
    else ranges.push({ start, end });
    previousIndex = index;
  });
  return ranges;
}

/** An overlong sentence is cut to the part that starts at its first highlight. */
export function createPassage({ article, text }: ArticleSentence, highlights: TextRange[]): Passage {
  const offset = text.length > MAX_PASSAGE_LENGTH ? (highlights[0]?.start ?? 0) : 0;
  return {
    outletId: article.source.outletId,
    articleUrl: article.source.url,
    text: text.slice(offset, offset + MAX_PASSAGE_LENGTH),
    highlights: highlights
      .map(({ start, end }) => ({ start: start - offset, end: end - offset }))
      .filter(({ end }) => end <= MAX_PASSAGE_LENGTH),
  };
}
