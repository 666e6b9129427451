import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { isNoun, isVerb, type Token } from '../text/parseSentences';
import { findPerson, isSurname } from '../text/people';

const SINGULAR_PRONOUN_PATTERN = /^(?:he|she|him|his|her)$/;
const PRONOUN_PATTERN = /^(?:he|she|him|his|her|it|its|they|them|their)$/;
const POSSESSIVE_PATTERN = /^(?:his|her|its|their)$/;
const TIME_NOUN_PATTERN = /^(?:week|weekend|month|year|morning|afternoon|evening|spring|summer|autumn|fall|winter)$/;
/** "The move" and its like stand for the previous sentence, whatever was said earlier. */
const SUMMARIZING_NOUN_PATTERN =
  /^(?:move|step|news|comment|remark|statement|announcement|development|revelation|incident|episode|issue|matter|situation|idea|figure|number|change|action|effort|claim|response|result|rise|increase|fall|drop|decline|exchange|report|source|person|official|spokes\w+|group|pair|latter|observance)$/;
const COMPARISON_PATTERN =
  /\b(?:Yesterday|similar|then(?!-)|later(?! this)|eventually|again|another|both(?!.* and )|instead(?! of)|the same(?!-))\b/;
/** "There" before such a verb states existence, not a location. */
const EXISTENTIAL_VERB_PATTERN = /^(?:be|have|will|would)$/;
/** After a noun, such a word goes on to say which one is meant. */
const SPECIFYING_WORD_PATTERN = /^(?:of|that|who|to|for|between|by|from)$/;
const UNKNOWN_SUBJECT_COST = 2;
const SUMMARIZING_SUBJECT_COST = 4;

const isCommonNoun = ({ partOfSpeech, term }: Token) => partOfSpeech === 'NOUN' && term !== null;

function hasAntecedent(tokens: Token[], index: number, article: ParsedArticle): boolean {
  const pronoun = tokens[index]?.text.toLowerCase() ?? '';
  const earlierTokens = tokens.slice(0, index);
  const previousWord = earlierTokens.at(-1)?.text ?? '';
  // A pronoun that starts a clause, as in "Ten were hurt, he said", points to an earlier sentence.
  const startsClause =
    previousWord === ',' || (previousWord === 'say' && pronoun === 'it') || !earlierTokens.some(isVerb);
  if (startsClause && !POSSESSIVE_PATTERN.test(pronoun)) return false;

  const namesPerson = earlierTokens.some(({ text }) => isSurname(article, text));
  if (SINGULAR_PRONOUN_PATTERN.test(pronoun) && !namesPerson) return false;
  const needsThing = (pronoun === 'its' && namesPerson) || (pronoun === 'it' && earlierTokens.at(-2)?.text === 'to');
  if (needsThing && !earlierTokens.some(isCommonNoun)) return false;

  // An object pronoun cannot stand for the subject, so it needs a second noun phrase.
  const isObjectIt = pronoun === 'it' && (previousWord.endsWith('ing') || tokens[index + 1]?.text === 'as');
  const isObject = pronoun === 'him' || pronoun === 'them' || isObjectIt;
  const nounPhraseEnds = earlierTokens
    .map(isNoun)
    .filter((isInPhrase, tokenIndex, flags) => isInPhrase && !flags[tokenIndex + 1]);
  return nounPhraseEnds.length >= (isObject ? 2 : 1);
}

/** "That" as in "refused that approach", and not as in "said that prices rose". */
function isDemonstrativeThat(tokens: Token[], index: number): boolean {
  if (index === 0 || tokens[index - 1]?.partOfSpeech === 'ADP') return true;
  const [noun, following] = tokens.slice(index + 1);
  return (
    noun?.partOfSpeech === 'NOUN' &&
    noun.text === noun.lemma &&
    /^(?:PUNCT|ADP)$/.test(following?.partOfSpeech ?? '') &&
    following?.text !== '-' &&
    following?.text !== 'of'
  );
}

/** True when the token at `index` points to something outside the sentence. */
export function isDangling(tokens: Token[], index: number, article: ParsedArticle): boolean {
  const word = tokens[index]?.text.toLowerCase() ?? '';
  const nextWord = tokens[index + 1]?.lemma ?? '';
  const previousToken = tokens[index - 1];
  const followsNoun = previousToken !== undefined && isNoun(previousToken);
  if (word === 'there') return followsNoun && !EXISTENTIAL_VERB_PATTERN.test(nextWord);
  if (PRONOUN_PATTERN.test(word)) return !hasAntecedent(tokens, index, article);
  if (word === 'this') return !TIME_NOUN_PATTERN.test(nextWord);
  if (word === 'those') return !/^(?:who|with|in|of)$/.test(nextWord);
  if (word === 'that') return isDemonstrativeThat(tokens, index);
  return word === 'these' || word === 'here';
}

/** True when `sentence` opens with the last word of a longer name, which cannot be restored from the article. */
function opensWithUnknownSurname(
  { tokens, article, index }: ArticleSentence,
  knownTerms: ReadonlySet<string>,
): boolean {
  const [first, second] = tokens;
  if (first?.partOfSpeech !== 'PROPN' || !first.term || !second || isNoun(second)) return false;
  if (knownTerms.has(first.term) || findPerson(article, first.text)) return false;
  return article.sentences
    .slice(1, index)
    .some((earlier) =>
      earlier.tokens.some(
        ({ text }, tokenIndex) => text === first.text && earlier.tokens[tokenIndex - 1]?.partOfSpeech === 'PROPN',
      ),
    );
}

/**
 * Counts the phrases such as "the letter" whose noun is not in `knownTerms`. A phrase that goes on to say which one it
 * means, as "the head of the union" does, needs no earlier mention. A subject counts more than once.
 */
export function countUnknownReferences(sentence: ArticleSentence, knownTerms: ReadonlySet<string>): number {
  const { text, tokens } = sentence;
  const verbIndex = tokens.findIndex(isVerb);
  let count = COMPARISON_PATTERN.test(text) ? 1 : 0;
  if (opensWithUnknownSurname(sentence, knownTerms)) count += SUMMARIZING_SUBJECT_COST;
  tokens.forEach(({ lemma }, index) => {
    if (lemma !== 'the') return;
    const followingTokens = tokens.slice(index + 1);
    const length = followingTokens.findIndex(({ partOfSpeech }) => !['NOUN', 'ADJ', 'PROPN'].includes(partOfSpeech));
    const phrase = followingTokens.slice(0, length);
    const noun = phrase.at(-1);
    const isSpecified = phrase.length > 1 || SPECIFYING_WORD_PATTERN.test(followingTokens[length]?.lemma ?? '');
    if (noun?.partOfSpeech !== 'NOUN' || isSpecified) return;
    const isSubject = index < verbIndex;
    if (isSubject && SUMMARIZING_NOUN_PATTERN.test(noun.lemma)) count += SUMMARIZING_SUBJECT_COST;
    else if (noun.term && !knownTerms.has(noun.term)) count += isSubject ? UNKNOWN_SUBJECT_COST : 1;
  });
  return count;
}
