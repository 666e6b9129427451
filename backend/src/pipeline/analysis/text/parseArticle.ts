import type { TextRange } from '@elsesaid/domain';
import type { SourceArticle } from '../analyzer';
import { isBoilerplate, removeDateline } from './boilerplate';
import { isOpinion } from './isOpinion';
import {
  countWords,
  normalizeWhitespace,
  parseClaim,
  parseSentences,
  type Sentence,
  type Token,
} from './parseSentences';
import { findQuotations } from './quotations';

/** A longer body is cut, and then counts as partly read. */
const MAX_BODY_LENGTH = 60_000;
const COMPLETE_SENTENCE_PATTERN = /^["“‘']?[\p{Lu}\d].*(?<!\.\.)[.?!]["”’']{0,2}$/u;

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
  wordCount: number;
  isFullyRead: boolean;
  isOpinion: boolean;
}

/** Returns the tokens of `sentence` that are outside quotation marks. */
export function getNarrationTokens({ tokens, start, paragraph }: ArticleSentence): Token[] {
  return tokens.filter((token) =>
    paragraph.quotations.every((range) => start + token.start < range.start || start + token.start >= range.end),
  );
}

function appendParagraph(article: ParsedArticle, text: string, sentences: Sentence[], canBeProse: boolean): void {
  const paragraph = { text, quotations: findQuotations(text) };
  for (const sentence of sentences) {
    const isProse = canBeProse && COMPLETE_SENTENCE_PATTERN.test(sentence.text);
    const index = article.sentences.length;
    const articleSentence = {
      ...sentence,
      article,
      paragraph,
      index,
      proseIndex: isProse ? article.prose.length : null,
    };
    article.sentences.push(articleSentence);
    if (isProse) article.prose.push(articleSentence);
    for (const term of sentence.terms) {
      const indexes = article.sentenceIndexesByTerm.get(term) ?? [];
      indexes.push(index);
      article.sentenceIndexesByTerm.set(term, indexes);
    }
  }
}

function appendText(article: ParsedArticle, text: string, canBeProse: boolean): void {
  for (const line of text.split('\n')) {
    const paragraph = removeDateline(normalizeWhitespace(line));
    if (paragraph !== '')
      appendParagraph(article, paragraph, parseSentences(paragraph), canBeProse && !isBoilerplate(paragraph));
  }
}

export function parseArticle(source: SourceArticle): ParsedArticle {
  const body = source.body ?? '';
  const description = source.description ?? '';
  const article: ParsedArticle = {
    source,
    sentences: [],
    prose: [],
    sentenceIndexesByTerm: new Map(),
    wordCount: countWords(body),
    isFullyRead: source.readDepth === 'full' && body !== '' && body.length <= MAX_BODY_LENGTH,
    isOpinion: false,
  };
  const title = parseClaim(source.title);
  appendParagraph(article, title.text, [title], false);
  // The description stands in for the lead of a body that was not read in full.
  if (!article.isFullyRead) appendText(article, description, true);
  appendText(article, body.slice(0, MAX_BODY_LENGTH), true);
  if (article.isFullyRead) appendText(article, description, false);
  article.isOpinion = isOpinion(source, article.prose.flatMap(getNarrationTokens));
  return article;
}
