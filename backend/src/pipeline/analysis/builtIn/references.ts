import type { DraftClaim } from '../analysisDraft';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { isVerb, type Sentence } from '../text/parseSentences';
import { CONNECTIVE_PATTERN } from './isStandalone';
import { findNames, findPerson } from './people';

/** "The move" and its like stand for the previous sentence, whatever was said earlier. */
const SUMMARIZING_NOUN_PATTERN =
  /^(?:move|step|news|comment|remark|statement|announcement|development|revelation|incident|episode|issue|matter|situation|idea|figure|number|change|action|effort|claim|response|result|rise|increase|fall|drop|decline|exchange|report|source|person|official|spokes\w+|group|pair|latter)$/;

const TICKER_PATTERN = / \((?:NYSE|NASDAQ|Nasdaq|LON|OTC\w*): ?[\w.]+\)| \([A-Z]{1,5}\.[A-Z]{1,2}\)/g;
const COMPARISON_PATTERN = /\b(?:similar|then(?!-)|later(?! this)|eventually|again|instead(?! of)|the same(?!-))\b/;

/**
 * Counts the phrases such as "the letter" whose noun is not in `knownTerms`. A phrase that goes on to say which one it
 * means, as "the head of the union" does, needs no earlier mention.
 */
export function countUnknownReferences({ text, tokens }: Sentence, knownTerms: ReadonlySet<string>): number {
  const verbIndex = tokens.findIndex(isVerb);
  let count = COMPARISON_PATTERN.test(text) ? 1 : 0;
  tokens.forEach(({ lemma }, index) => {
    if (lemma !== 'the') return;
    const followingTokens = tokens.slice(index + 1);
    const length = followingTokens.findIndex(({ partOfSpeech }) => !['NOUN', 'ADJ', 'PROPN'].includes(partOfSpeech));
    const phrase = followingTokens.slice(0, length);
    const noun = phrase.at(-1);
    const isSpecified =
      phrase.length > 1 || /^(?:of|that|who|to|for|between|by|from)$/.test(followingTokens[length]?.lemma ?? '');
    if (noun?.partOfSpeech !== 'NOUN' || isSpecified) return;
    const isSubject = index < verbIndex;
    if (isSubject && SUMMARIZING_NOUN_PATTERN.test(noun.lemma)) count += 4;
    else if (noun.term && !knownTerms.has(noun.term)) count += isSubject ? 2 : 1;
  });
  return count;
}

/** Cuts the links to the sentence's own article, and names in full each person whom `precedingText` has not. */
export function toDraftClaim(sentence: ArticleSentence, precedingText: string): DraftClaim {
  let text = sentence.text
    .replace(CONNECTIVE_PATTERN, '')
    .replace(TICKER_PATTERN, '')
    .replace(/^([^“"‘]*?)(?<!but|and) (?:also|further(?= \w+ed\b))\b/, '$1')
    .replace(/^([^“"‘]*?), (?:however|meanwhile|though)(?:,|(?=[:.]))/, '$1')
    .replace(/^([^“"‘]*?) added(?= that |\.$)/, '$1 said')
    .replace(/^([^“"‘,]*? said), (?=\p{L})/u, '$1 ');
  const mentions = findNames(text);
  for (const mention of mentions.toReversed()) {
    const isFirstMention = mentions.find(({ surname }) => surname === mention.surname) === mention;
    if (!mention.isSurnameOnly || !isFirstMention || precedingText.includes(mention.surname)) continue;
    const textBefore = text.slice(0, mention.start);
    const person = findPerson(sentence.article, mention.surname);
    if (!person || /["“‘]|\b(?:the|an?) $/i.test(textBefore)) continue;
    const textAfter = text.slice(mention.start + mention.text.length);
    const isSubject = /(?:^|, )$/.test(textBefore) && textAfter.startsWith(' ');
    const introduction = person.role ? `${person.name}, ${person.role},` : person.titledName;
    text = textBefore + (isSubject ? introduction : person.name) + textAfter;
  }
  return {
    text: text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase()).replace(/ ([,.])(?= |$)/g, '$1'),
    passages: [{ articleId: sentence.article.source.id, text: sentence.text }],
  };
}

/** Cuts a name that opens `text` to the surname, when `precedingText` has already given it in full. */
function shortenOpeningName(text: string, precedingText: string, article: ParsedArticle): string {
  const [mention] = findNames(text);
  const person = mention?.start === 0 ? findPerson(article, mention.surname) : null;
  if (!mention || !person || !precedingText.includes(person.name) || !mention.text.endsWith(person.name)) return text;
  // The last word is not the family name in every language, so the article must use it that way too.
  if (
    !article.prose.some((other) =>
      findNames(other.text).some((name) => name.isSurnameOnly && name.surname === mention.surname),
    )
  )
    return text;
  return mention.surname + text.slice(mention.text.length);
}

/** Like `toDraftClaim`, for sentences that are read one after the other. */
export function toDraftClaims(selection: { sentence: ArticleSentence }[]): DraftClaim[] {
  let precedingText = '';
  return selection.map(({ sentence }) => {
    const claim = toDraftClaim(sentence, precedingText);
    const text = shortenOpeningName(claim.text, precedingText, sentence.article);
    precedingText += ` ${text}`;
    return { ...claim, text };
  });
}
