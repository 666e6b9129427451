import { type ArticleSentence, getNarrationTokens } from '../text/parseArticle';
import { countWords, isNoun, isVerb, type Token } from '../text/parseSentences';
import { isSurname } from './people';

const MIN_WORD_COUNT = 7;
const MAX_WORD_COUNT = 58;
const MIN_NARRATION_SHARE = 0.55;

/** A connective that can be cut without changing what the sentence states. */
export const CONNECTIVE_PATTERN =
  /^(?:(?:But|And|Yet),?|(?:However|Meanwhile|Meantime|Still|Also|Additionally|Moreover|Furthermore|Separately|Nevertheless|Nonetheless|Indeed|Notably|Elsewhere|In addition|In fact|For example|For instance|At the same time|In the meantime),) /;
const DEPENDENT_PATTERNS = [
  /^(?:So|Or|Then|Thus|Hence|Instead|Rather|Otherwise|Similarly|Likewise|Such|Another|Others?|Both|Neither|Either|Each|Here|Now|Later|Afterwards?|Even|Not|Nor|Plus|Also|Still|Meanwhile|Meantime|However|Because|Which|What|Why|How|If|Asked|Again|Like|Unlike)\b/,
  /^(?:When asked|Of course|As a result|In (?:response|turn|contrast|return|other|short|all|doing so)|By (?:then|contrast|comparison)|On the other|At one point|For (?:now|\w+ part))\b/,
  /^(?:The (?:latter|former,|rest|same|other|two|three|pair)|(?:Some|Many|Most|One|None|All|Several) (?:of th[eo][ms]e?|are|were|have|had|said|say))\b/,
  /^(?:\S+ ){0,3}(?:later|earlier|after|afterwards?),/i,
  /\b(?:since then|the above|such (?!as\b)|at the time(?! of)|(?:do|did|done|doing) so|a (?:short )?while ago|the other [$£€\d]|as well\.|, too\.|either\.)/i,
  /^(?:A|The) (?:second|third|fourth|fifth|reminder)\b(?![ -]of)/,
  // A number that has lost its noun: "none of the four has", "18 percent had been restored"
  /\bthe (?:two|three|four|five|six) (?:ha[sd]|have|were|are)\b|(?:^|, )(?:[Oo]nly |[Aa]bout )?[\d.]+(?:%| per ?cent)? (?:ha[sd]|have|w(?:as|ere)|said)\b/,
];
/** A caption describes a scene in the present tense, or gives its full date. */
const CAPTION_PATTERN = / (?:as|during|near|outside) |\b\d{1,2}, 20\d\d\b/;
const NEWS_TENSE_PATTERN =
  /^(?:has|have|had|was|were|did|will|would|could|can|says?|remains?|faces?|comes?|plans?|expects?|wants?|shows?)$/;
const PERSONAL_PATTERN = /^(?:I|me|[Mm]y|[Ww]e|us|[Oo]ur|[Yy]our?|Let|[Pp]lease)$/;
const SINGULAR_PRONOUN_PATTERN = /^(?:he|she|him|his|her)$/;
const PRONOUN_PATTERN = /^(?:he|she|him|his|her|it|its|they|them|their)$/;
const POSSESSIVE_PATTERN = /^(?:his|her|its|their)$/;
const TIME_NOUN_PATTERN = /^(?:week|weekend|month|year|morning|afternoon|evening|spring|summer|autumn|fall|winter)$/;

function hasAntecedent(pronoun: string, earlierTokens: Token[], { article }: ArticleSentence): boolean {
  // After a comma a pronoun starts a new clause, as in "Ten were hurt, he said."
  if (earlierTokens.at(-1)?.text === ',' && !POSSESSIVE_PATTERN.test(pronoun)) return false;
  if (!earlierTokens.some(isVerb) && !POSSESSIVE_PATTERN.test(pronoun)) return false;
  const isPerson = ({ text }: Token) => isSurname(article, text);
  if (SINGULAR_PRONOUN_PATTERN.test(pronoun) && !earlierTokens.some(isPerson)) return false;
  if (
    pronoun === 'its' &&
    earlierTokens.some(isPerson) &&
    !earlierTokens.some(({ partOfSpeech }) => partOfSpeech === 'NOUN')
  )
    return false;
  const isCommonNoun = ({ partOfSpeech, term }: Token) => partOfSpeech === 'NOUN' && term !== null;
  if (pronoun === 'it' && earlierTokens.at(-2)?.text === 'to' && !earlierTokens.some(isCommonNoun)) return false;
  // An object pronoun cannot stand for the subject, so it needs a second noun phrase.
  const nounPhraseCount = earlierTokens.filter(
    (token, index) => isNoun(token) && !earlierTokens.slice(index + 1, index + 2).some(isNoun),
  ).length;
  const isObject =
    pronoun === 'him' || pronoun === 'them' || (pronoun === 'it' && earlierTokens.at(-1)?.text.endsWith('ing'));
  return nounPhraseCount >= (isObject ? 2 : 1);
}

/** True when the token at `index` points to something outside the sentence. */
function isDangling(tokens: Token[], index: number, sentence: ArticleSentence): boolean {
  const word = tokens[index]?.text.toLowerCase() ?? '';
  const nextWord = tokens[index + 1]?.lemma ?? '';
  if (word === 'there') return tokens[index - 1]?.partOfSpeech === 'NOUN' && !/^(?:be|have|will|would)$/.test(nextWord);
  if (PRONOUN_PATTERN.test(word)) return !hasAntecedent(word, tokens.slice(0, index), sentence);
  if (word === 'this') return !TIME_NOUN_PATTERN.test(nextWord);
  if (word === 'those') return !/^(?:who|with|in|of)$/.test(nextWord);
  if (word === 'that') return index === 0 || tokens[index - 1]?.partOfSpeech === 'ADP';
  return word === 'these' || word === 'here';
}

function hasBalancedMarks({ text, start, paragraph }: ArticleSentence): boolean {
  const end = start + text.length;
  const splitsQuotation = paragraph.quotations.some(
    (range) => (range.start <= start && range.end > start) || (range.start < end && range.end >= end),
  );
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return !splitsQuotation && countMatches(/["“”]/g) % 2 === 0 && countMatches(/\(/g) === countMatches(/\)/g);
}

function isCaption(text: string, tokens: Token[]): boolean {
  const isNewsTense = (token: Token, index: number) => {
    const isPast =
      token.partOfSpeech === 'VERB' && token.text.toLowerCase() !== token.lemma && !/(?:s|ing)$/.test(token.text);
    const isPresentPassive = /^(?:is|are)$/.test(tokens[index - 1]?.text ?? '');
    return NEWS_TENSE_PATTERN.test(token.text) || (isPast && !isPresentPassive);
  };
  const isProgressive = /\b(?:is|are) (?:\w+ing|set|expected|due)\b/.test(text);
  return CAPTION_PATTERN.test(text) && !isProgressive && !tokens.some(isNewsTense);
}

/** True for a statement in the outlet's own voice that needs no earlier sentence for its pronouns and connectives. */
export function isStandalone(sentence: ArticleSentence): boolean {
  const text = sentence.text.replace(CONNECTIVE_PATTERN, '').replace(/^./, (letter) => letter.toUpperCase());
  const wordCount = countWords(text);
  if (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) return false;
  if (!/^[\p{L}\d][^?!]*\.["”’']?$/u.test(text) || !hasBalancedMarks(sentence)) return false;
  if (DEPENDENT_PATTERNS.some((pattern) => pattern.test(text))) return false;

  const connectiveLength = sentence.text.length - text.length;
  const tokens = getNarrationTokens(sentence).filter(({ start }) => start >= connectiveLength);
  return (
    tokens.length >= MIN_NARRATION_SHARE * sentence.tokens.length &&
    tokens.some(isVerb) &&
    !isCaption(text, tokens) &&
    !tokens.some((token, index) => PERSONAL_PATTERN.test(token.text) || isDangling(tokens, index, sentence))
  );
}
