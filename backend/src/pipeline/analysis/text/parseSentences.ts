import type { TextRange } from '@elsesaid/domain';
import model from 'wink-eng-lite-web-model';
import winkNlp, { type ItsFunction, type PartOfSpeech } from 'wink-nlp';
import { getTerm } from './terms';

const nlp = winkNlp(model, ['sbd', 'pos']);
const { its } = nlp;

const ABBREVIATION_PATTERN =
  /(?:(?:^|[ -])[A-Z]|\b(?:Mrs?|Ms|Dr|Prof|Sens?|Reps?|Govs?|Gen|Lt|Col|Maj|Sgt|Capt|Adm|Rev|St|Mt|No|vs?|Jan|Feb|Aug|Sept?|Oct|Nov|Dec))\. $/;
const MAX_ABBREVIATION_LENGTH = 8;
/** Several later steps take quadratic time in the length of a sentence. */
const MAX_SENTENCE_TOKEN_COUNT = 200;
/** The tokenizer takes quadratic time on a long run without a space. */
const OVERLONG_WORD_PATTERN = /(?<!\S)\S{100,}/g;
/** The tokenizer remembers new words, so whether it splits off a possessive would depend on what it has read before. */
const POSSESSIVE_PATTERN = /['’]s\b(?<=[\p{L}\d.]..)/gu;

/** The offsets are into the text of the token's sentence. */
export interface Token extends TextRange {
  text: string;
  lemma: string;
  partOfSpeech: PartOfSpeech;
  term: string | null;
}

export interface Sentence {
  text: string;
  /** The offset of `text` in its paragraph. */
  start: number;
  tokens: Token[];
  terms: Set<string>;
}

export const isNoun = ({ partOfSpeech }: Token) => partOfSpeech === 'NOUN' || partOfSpeech === 'PROPN';
/** The first word of a sentence is capitalized in any case, and a weekday has no term. */
export const isName = ({ partOfSpeech, term }: Token, index: number) =>
  index > 0 && partOfSpeech === 'PROPN' && term !== null;
export const isVerb = ({ partOfSpeech }: Token) => partOfSpeech === 'VERB' || partOfSpeech === 'AUX';

export function normalizeWhitespace(text: string): string {
  return text
    .replace(/[\u200B\uFEFF\u00AD]/g, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** Takes over `tokens`, whose offsets are into `paragraph`. */
function createSentence(paragraph: string, tokens: Token[]): Sentence {
  const start = tokens[0]?.start ?? 0;
  const text = paragraph.slice(start, tokens.at(-1)?.end);
  const terms = new Set<string>();
  for (const token of tokens) {
    token.start -= start;
    token.end -= start;
    if (token.term !== null) terms.add(token.term);
  }
  return { text, start, tokens, terms };
}

/** The model also ends a sentence after an initial or a rarer abbreviation, and inside `"Why?" he asked.` */
function isSentenceStart(paragraph: string, offset: number): boolean {
  const precedingText = paragraph.slice(Math.max(0, offset - MAX_ABBREVIATION_LENGTH), offset);
  return (
    precedingText.endsWith(' ') &&
    !ABBREVIATION_PATTERN.test(precedingText) &&
    /[^\p{Ll},;)]/u.test(paragraph.charAt(offset))
  );
}

function tagParagraph(paragraph: string): { tokens: Token[]; sentenceStartIndexes: number[] } {
  const document = nlp.readDoc(paragraph.replace(OVERLONG_WORD_PATTERN, ' ').replace(POSSESSIVE_PATTERN, ' $&'));
  const documentTokens = document.tokens();
  const lemmas = documentTokens.out(its.lemma as ItsFunction<string>);
  const partsOfSpeech = documentTokens.out(its.pos) as PartOfSpeech[];
  let offset = 0;
  const tokens = documentTokens.out().map((text, index): Token => {
    const start = Math.max(offset, paragraph.indexOf(text, offset));
    offset = start + text.length;
    const lemma = (lemmas[index] ?? text).toLowerCase();
    // The model tags the penalty in "a fine of" and "a $2 million fine" as an adjective.
    const isPenalty = text === 'fine' && /^(?:NUM|DET)$/.test(partsOfSpeech[index - 1] ?? '');
    const partOfSpeech = isPenalty ? 'NOUN' : (partsOfSpeech[index] ?? 'X');
    return { text, start, end: offset, lemma, partOfSpeech, term: getTerm(text, lemma, partOfSpeech) };
  });
  const spans = tokens.length > 0 ? (document.sentences().out(its.span) as number[][]) : [];
  return { tokens, sentenceStartIndexes: spans.map(([startIndex = 0]) => startIndex) };
}

function splitOverlongSentence(tokens: Token[]): Token[][] {
  return Array.from({ length: Math.ceil(tokens.length / MAX_SENTENCE_TOKEN_COUNT) }, (_, index) =>
    tokens.slice(index * MAX_SENTENCE_TOKEN_COUNT, (index + 1) * MAX_SENTENCE_TOKEN_COUNT),
  );
}

/** Splits `paragraph`, whose whitespace must be normalized, into sentences of tagged tokens. */
export function parseSentences(paragraph: string): Sentence[] {
  const { tokens, sentenceStartIndexes } = tagParagraph(paragraph);
  const startIndexes = sentenceStartIndexes.filter(
    (index) => index === 0 || isSentenceStart(paragraph, tokens[index]?.start ?? 0),
  );
  return startIndexes.flatMap((startIndex, index) =>
    splitOverlongSentence(tokens.slice(startIndex, startIndexes[index + 1])).map((part) =>
      createSentence(paragraph, part),
    ),
  );
}

/** Parses `text` as one sentence, wherever its full stops are. A sentence of `parsed` with that text is reused. */
export function parseClaim(text: string, parsed: Sentence[] = []): Sentence {
  const paragraph = normalizeWhitespace(text);
  return (
    parsed.find((sentence) => sentence.text === paragraph) ?? createSentence(paragraph, tagParagraph(paragraph).tokens)
  );
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/** Returns the share of the terms of `sentence` that are in `terms`, from 0 to 1. */
export function computeTermShare(sentence: Sentence, terms: ReadonlySet<string>): number {
  let sharedCount = 0;
  for (const term of sentence.terms) if (terms.has(term)) sharedCount += 1;
  return sharedCount / Math.max(1, sentence.terms.size);
}
