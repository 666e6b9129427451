import type { TextRange } from '@elsesaid/domain';
import model from 'wink-eng-lite-web-model';
import winkNlp, { type ItsFunction, type PartOfSpeech } from 'wink-nlp';
import { getTerm } from './terms';

const nlp = winkNlp(model, ['sbd', 'pos']);
const { its } = nlp;

const ABBREVIATION_PATTERN =
  /(?:(?:^|[ -])[A-Z]|\b(?:Mrs?|Ms|Dr|Prof|Sens?|Reps?|Govs?|Gen|Lt|Col|Maj|Sgt|Capt|Adm|Rev|St|Mt|No|vs?))\. $/;
const MAX_ABBREVIATION_LENGTH = 8;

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

export function normalizeWhitespace(text: string): string {
  return text
    .replace(/[\u200B\uFEFF\u00AD]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function createSentence(paragraph: string, paragraphTokens: Token[]): Sentence {
  const start = paragraphTokens[0]?.start ?? 0;
  const tokens = paragraphTokens.map((token) => ({ ...token, start: token.start - start, end: token.end - start }));
  const terms = new Set(tokens.map(({ term }) => term).filter((term) => term !== null));
  return { text: paragraph.slice(start, paragraphTokens.at(-1)?.end), start, tokens, terms };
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

/** Splits `paragraph`, whose whitespace must be normalized, into sentences of tagged tokens. */
export function parseSentences(paragraph: string): Sentence[] {
  const document = nlp.readDoc(paragraph);
  const lemmas = document.tokens().out(its.lemma as ItsFunction<string>);
  const partsOfSpeech = document.tokens().out(its.pos) as PartOfSpeech[];
  let offset = 0;
  const tokens = document
    .tokens()
    .out()
    .map((text, index): Token => {
      const start = Math.max(offset, paragraph.indexOf(text, offset));
      offset = start + text.length;
      const lemma = (lemmas[index] ?? text).toLowerCase();
      const partOfSpeech = partsOfSpeech[index] ?? 'X';
      return { text, start, end: offset, lemma, partOfSpeech, term: getTerm(text, lemma, partOfSpeech) };
    });
  if (tokens.length === 0) return [];

  const startIndexes = (document.sentences().out(its.span) as number[][])
    .map(([startIndex = 0]) => startIndex)
    .filter((startIndex) => startIndex === 0 || isSentenceStart(paragraph, tokens[startIndex]?.start ?? 0));
  return startIndexes.map((startIndex, index) =>
    createSentence(paragraph, tokens.slice(startIndex, startIndexes[index + 1])),
  );
}

/** Parses `text` as one sentence, wherever its full stops are. */
export function parseClaim(text: string): Sentence {
  const paragraph = normalizeWhitespace(text);
  const tokens = parseSentences(paragraph).flatMap(({ start, tokens }) =>
    tokens.map((token) => ({ ...token, start: token.start + start, end: token.end + start })),
  );
  return createSentence(paragraph, tokens);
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
