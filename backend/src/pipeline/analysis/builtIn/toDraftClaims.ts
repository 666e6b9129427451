import type { DraftClaim } from '../analysisDraft';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { CONNECTIVE_PATTERN } from './isStandalone';
import { findNames, findPerson } from '../text/people';

const TICKER_PATTERN = / \((?:NYSE|NASDAQ|Nasdaq|LON|OTC\w*): ?[\w.]+\)| \([A-Z]{1,5}\.[A-Z]{1,2}\)/g;
/** Each removes a link to the previous sentence, or clutter, without changing what is stated. */
const EDITS: [pattern: RegExp, replacement: string][] = [
  [CONNECTIVE_PATTERN, ''],
  [/^([^“"‘]*?)(?<!but|and) (?:also|further(?= \w+ed\b))\b/, '$1'],
  [/^([^“"‘]*?), (?:however|meanwhile|though)(?:,|(?=[:.]))/, '$1'],
  [/^([^“"‘]*?) added(?= that |\.$)/, '$1 said'],
  [/^([^“"‘,]*? said), (?=\p{L})/u, '$1 '],
  [TICKER_PATTERN, ''],
];

/** A word after an article, or one that starts a longer name, is no surname. A quotation is never edited. */
const NON_SURNAME_BEFORE_PATTERN = /["“‘]|\b(?:the|an?) $/i;
const NON_SURNAME_AFTER_PATTERN = /^ (?:of|for|&) \p{Lu}/u;

/** Cuts the links to the sentence's own article, and names in full each person whom `precedingText` has not. */
export function toDraftClaim(sentence: ArticleSentence, precedingText: string): DraftClaim {
  let text = EDITS.reduce((edited, [pattern, replacement]) => edited.replace(pattern, replacement), sentence.text);
  const mentions = findNames(text);
  for (const mention of mentions.toReversed()) {
    const isFirstMention = mentions.find(({ surname }) => surname === mention.surname) === mention;
    if (!mention.isSurnameOnly || !isFirstMention || precedingText.includes(mention.surname)) continue;
    const textBefore = text.slice(0, mention.start);
    const person = findPerson(sentence.article, mention.surname);
    const textAfter = text.slice(mention.start + mention.text.length);
    if (
      !person?.isNamedInFullFirst ||
      NON_SURNAME_BEFORE_PATTERN.test(textBefore) ||
      NON_SURNAME_AFTER_PATTERN.test(textAfter)
    )
      continue;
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
  const isUsedAlone = article.prose
    .flatMap((sentence) => findNames(sentence.text))
    .some(({ isSurnameOnly, surname }) => isSurnameOnly && surname === mention.surname);
  return isUsedAlone ? mention.surname + text.slice(mention.text.length) : text;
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
