import type { TextRange } from '@elsesaid/domain';
import type { SourceArticle } from '../analyzer';
import { isBoilerplate, removeDateline } from './boilerplate';
import { isOpinion } from './isOpinion';
import { normalizeWhitespace, parseClaim, parseSentences, type Sentence, type Token } from './parseSentences';
import { findQuotations, foldPunctuation } from './quotations';

/** A longer body is cut, and then counts as partly read. */
const MAX_BODY_LENGTH = 60_000;
const COMPLETE_SENTENCE_PATTERN = /^["“‘']?[\p{Lu}\d].*(?<!\.\.)[.?!]["”’']{0,2}$/u;
const TITLE_CASE_PATTERN = /^(?!.* \p{Ll}{4})(?:.*? \p{Lu}){4}/u;

export interface Paragraph {
  text: string;
  quotations: TextRange[];
}

export interface ArticleSentence extends Sentence {
  article: ParsedArticle;
  paragraph: Paragraph;
  /** The index in `article.sentences`. */
  index: number;
  /** The index in `article.prose`; null for the title, a fragment or boilerplate. */
  proseIndex: number | null;
}

export interface ParsedArticle {
  source: SourceArticle;
  /** Everything that was read, starting with the title. */
  sentences: ArticleSentence[];
  /** The complete sentences of the report itself. */
  prose: ArticleSentence[];
  sentenceIndexesByTerm: Map<string, number[]>;
  isFullyRead: boolean;
  isOpinion: boolean;
}

/** Returns the tokens of `sentence` that are outside quotation marks. */
export function getNarrationTokens({ tokens, start, paragraph }: ArticleSentence): Token[] {
  if (paragraph.quotations.length === 0) return tokens;
  return tokens.filter((token) =>
    paragraph.quotations.every((range) => start + token.start < range.start || start + token.start >= range.end),
  );
}

function appendParagraph(article: ParsedArticle, text: string, sentences: Sentence[], canBeProse: boolean): void {
  const paragraph = { text, quotations: findQuotations(text) };
  for (const sentence of sentences) {
    const { start, tokens, terms } = sentence;
    const isProse =
      canBeProse && COMPLETE_SENTENCE_PATTERN.test(sentence.text) && !TITLE_CASE_PATTERN.test(sentence.text);
    const index = article.sentences.length;
    const proseIndex = isProse ? article.prose.length : null;
    const articleSentence = { text: sentence.text, start, tokens, terms, article, paragraph, index, proseIndex };
    article.sentences.push(articleSentence);
    if (isProse) article.prose.push(articleSentence);
    for (const term of terms) {
      const indexes = article.sentenceIndexesByTerm.get(term);
      if (indexes) indexes.push(index);
      else article.sentenceIndexesByTerm.set(term, [index]);
    }
  }
}

function splitParagraphs(text: string): string[] {
  return text
    .split('\n')
    .map((line) => removeDateline(normalizeWhitespace(line)))
    .filter((paragraph) => paragraph !== '');
}

export function parseArticle(source: SourceArticle): ParsedArticle {
  const body = source.body ?? '';
  const article: ParsedArticle = {
    source,
    sentences: [],
    prose: [],
    sentenceIndexesByTerm: new Map(),
    isFullyRead: source.readDepth === 'full' && body !== '' && body.length <= MAX_BODY_LENGTH,
    isOpinion: false,
  };
  const title = parseClaim(source.title);
  appendParagraph(article, title.text, [title], false);
  const bodyParagraphs = splitParagraphs(body.slice(0, MAX_BODY_LENGTH));
  const bodyText = foldPunctuation(bodyParagraphs.join(' '));
  // A description is either a standfirst, which precedes the body, or the body's own opening.
  for (const paragraph of splitParagraphs(source.description ?? '')) {
    const sentences = parseSentences(paragraph).filter(
      ({ text }) => !bodyText.includes(foldPunctuation(text).replace(/(?:\.+|…)$/, '')),
    );
    appendParagraph(article, paragraph, sentences, !isBoilerplate(paragraph));
  }
  for (const paragraph of bodyParagraphs) {
    appendParagraph(article, paragraph, parseSentences(paragraph), !isBoilerplate(paragraph));
  }
  article.isOpinion = isOpinion(source, article.prose.flatMap(getNarrationTokens));
  return article;
}

/** Returns the ranges, in its paragraph, of the quotations that open in `sentence`. */
export function listQuotationRanges({ text, start, paragraph }: ArticleSentence): TextRange[] {
  return paragraph.quotations.filter((range) => range.start >= start && range.start < start + text.length);
}

export function hasQuotation(sentence: ArticleSentence): boolean {
  return listQuotationRanges(sentence).length > 0;
}
