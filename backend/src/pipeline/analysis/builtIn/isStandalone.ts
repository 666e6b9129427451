import { type ArticleSentence, getNarrationTokens } from '../text/parseArticle';
import { countWords, type Token } from '../text/parseSentences';

const MIN_WORD_COUNT = 7;
const MAX_WORD_COUNT = 52;
const MIN_NARRATION_SHARE = 0.55;

/** A connective that can be cut without changing what the sentence states. */
export const CONNECTIVE_PATTERN =
  /^(?:(?:But|And|Yet)(?: still,|,)?|(?:However|Meanwhile|Still|Also|Additionally|Moreover|Furthermore|Separately|Nevertheless|Nonetheless|Indeed|Notably|Elsewhere|In addition|In fact|For example|For instance|At the same time|In the meantime),) /;
const DEPENDENT_OPENING_PATTERN =
  /^(?:So|Or|Then|Thus|Hence|Instead|Rather|Otherwise|Similarly|Likewise|Such|Another|Others?|Both|Neither|Either|Each|Here|Now|Later|Afterwards?|Since then|Even|Not|Nor|Plus|Because|Which|What|Why|How|If|Asked|When asked|Of course|As a result|In (?:response|turn|contrast|return|other words|short|all)|By (?:then|contrast|comparison)|On the other|At (?:the time|one point)|For (?:now|\w+ part)|The (?:latter|former,|rest|same|other|two|three|pair)|(?:Some|Many|Most|One|None|All|Several)(?= (?:of th[eo][ms]|are|were|have|had|said|say)))\b|^(?:\S+ ){1,3}(?:later|earlier),/;
const PERSONAL_PATTERN = /^(?:I|me|[Mm]y|[Ww]e|us|[Oo]ur|[Yy]our?|[Ll]et|[Pp]lease)$/;
const SINGULAR_PRONOUN_PATTERN = /^(?:he|she|him|his|her)$/;
const OTHER_PRONOUN_PATTERN = /^(?:it|its|they|them|their)$/;
const DEMONSTRATIVE_PATTERN = /^(?:this|these|those|that)$/;
const TIME_NOUN_PATTERN = /^(?:week|weekend|month|year|morning|afternoon|evening|spring|summer|autumn|fall|winter)$/;

const isNoun = ({ partOfSpeech }: Token) => partOfSpeech === 'NOUN' || partOfSpeech === 'PROPN';

/** True when the token at `index` points to something outside the sentence. */
function isDangling(tokens: Token[], index: number): boolean {
  const word = tokens[index]?.text.toLowerCase() ?? '';
  if (SINGULAR_PRONOUN_PATTERN.test(word) || OTHER_PRONOUN_PATTERN.test(word)) {
    const earlierTokens = tokens.slice(0, index);
    // An antecedent comes before the main verb, so "On Monday, he said" has none.
    const hasVerb = earlierTokens.some(({ partOfSpeech }) => partOfSpeech === 'VERB' || partOfSpeech === 'AUX');
    const isAfterOpeningPhrase = earlierTokens.at(-1)?.text === ',' && tokens[0] && !isNoun(tokens[0]);
    if (!hasVerb && !/^(?:and|or)$/.test(earlierTokens.at(-1)?.text ?? '')) return true;
    if (isAfterOpeningPhrase || !earlierTokens.some(isNoun)) return true;
    return (
      SINGULAR_PRONOUN_PATTERN.test(word) &&
      !earlierTokens.some(({ partOfSpeech, term }) => partOfSpeech === 'PROPN' && term)
    );
  }
  if (!DEMONSTRATIVE_PATTERN.test(word)) return false;
  const nextWord = tokens[index + 1]?.lemma ?? '';
  if (word === 'this') return !TIME_NOUN_PATTERN.test(nextWord);
  if (word === 'those') return !/^(?:who|with|in|of)$/.test(nextWord);
  return word === 'these' || index === 0 || tokens[index - 1]?.partOfSpeech === 'ADP';
}

function hasBalancedMarks({ text, start, paragraph }: ArticleSentence): boolean {
  const end = start + text.length;
  const splitsQuotation = paragraph.quotations.some(
    (range) => (range.start <= start && range.end > start) || (range.start < end && range.end >= end),
  );
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return !splitsQuotation && countMatches(/["“”]/g) % 2 === 0 && countMatches(/\(/g) === countMatches(/\)/g);
}

/** True for a statement in the outlet's own voice that needs no earlier sentence for its pronouns and connectives. */
export function isStandalone(sentence: ArticleSentence): boolean {
  const text = sentence.text.replace(CONNECTIVE_PATTERN, '').replace(/^./, (letter) => letter.toUpperCase());
  const wordCount = countWords(text);
  if (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) return false;
  if (!/^[\p{L}\d][^?!]*\.["”’']?$/u.test(text) || DEPENDENT_OPENING_PATTERN.test(text) || !hasBalancedMarks(sentence))
    return false;

  const connectiveLength = sentence.text.length - text.length;
  const tokens = getNarrationTokens(sentence).filter(({ start }) => start >= connectiveLength);
  return (
    tokens.length >= MIN_NARRATION_SHARE * sentence.tokens.length &&
    tokens.some(({ partOfSpeech }) => partOfSpeech === 'VERB' || partOfSpeech === 'AUX') &&
    !tokens.some((token, index) => PERSONAL_PATTERN.test(token.text) || isDangling(tokens, index))
  );
}
