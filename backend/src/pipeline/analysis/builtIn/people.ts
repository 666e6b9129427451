import type { ParsedArticle } from '../text/parseArticle';

export const SPEECH_VERB = `(?:said|says|told|tells|added|adds|wrote|writes|tweeted|posted|stated|explained|warned|argued|noted|continued|declared|insisted|replied|responded|asked|recalled|announced|testified|claimed)`;

const HONORIFIC = String.raw`(?:Mrs?|Ms|Dr|Prof|Sir|Dame)\.?`;
const TITLE = String.raw`(?:${HONORIFIC}|(?:Sen|Rep|Gov|Gen|Lt|Col|Sgt|Capt|Adm|Rev)\.?|President|Minister|Secretary|Senator|Representative|Governor|Leader|Speaker|Chair(?:man|woman)?|Director|General|Judge|Justice|Mayor|Chief|Chancellor|Commissioner|Ambassador|Counsel|Attorney|Sheriff|Professor|Officer|Executive|CEO)`;
const WEEKDAY = '(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day';
const NAME_WORD = String.raw`(?!(?:${WEEKDAY}|The|A|An|But|And|In|On|As|When|While|If|After|He|She|They|It|I|We)\b)(?:(?:\p{Lu}\.)+|${TITLE}(?!\p{L})|(?:al-)?\p{Lu}(?:[\p{L}-]|['’](?!s\b)(?=\p{L}))*)`;
/** Capitalized words in a row, such as "Prime Minister Ana de Souza". */
export const NAME = String.raw`${NAME_WORD}(?: (?:(?:van|von|der|de|da|del|bin|al|of(?= (?:State|Defen[cs]e|Staff) \p{Lu})) )*${NAME_WORD})*`;
/** A description set off after a name, such as ", a safety inspector". */
export const APPOSITIVE = String.raw`, (?:an?|the|(?!(?:who|which|while|before|after|and|but|according|in|on|at|as|with|during|when|said|told)\b)(?!\w+(?:ing|ed)\b)(?=\p{Ll})|(?=(?:\p{Lu}[\p{L}.]* ){0,3}\p{Lu}[\p{L}.]*['’]s |CEO ))(?:[^,.;:“”"()]|(?<=\b\p{Lu})\.)+`;

const NAME_PATTERN = new RegExp(String.raw`(?<![\p{L}@#-])(?<name>${NAME})(?=(?<appositive>${APPOSITIVE})?)`, 'gu');
const TITLES_PATTERN = new RegExp(String.raw`^(?:.* )?${TITLE}(?: of \w+)? `, 'u');
const HONORIFIC_PATTERN = new RegExp(`^${HONORIFIC} `, 'u');
const SPEECH_AFTER_PATTERN = new RegExp(
  String.raw`^(?:,[^,]{1,90},)? (?:has |had |also )?${SPEECH_VERB}\b|^, who\b`,
  'u',
);
const SPEECH_BEFORE_PATTERN = /[”"’'] (?:said|says) $/;
/** After such a word a title is complete; after "former" or "Canada's" it is not. */
const TITLE_BOUNDARY_PATTERN = /(?:^|[.,:”"] |\b(?:said|says|and|but|that|by|with|to|from|after|when|as) )$/i;
const MAX_NAME_WORD_COUNT = 4;
const MAX_ROLE_LENGTH = 70;

export interface Person {
  /** Without titles, such as "Helen Okoro". */
  name: string;
  /** As first introduced, such as "Fire Chief Helen Okoro". */
  titledName: string;
  /** Such as "a safety inspector". */
  role: string | null;
}

export interface NameMention {
  text: string;
  start: number;
  surname: string;
  /** True for "Okoro" and "Ms Okoro". */
  isSurnameOnly: boolean;
  role: string | null;
}

/** Shortens ", the head of research at the firm that made it" to "head of research at the firm". */
function parseRole(appositive = ''): string | null {
  const role = appositive
    .replace(/^, /, '')
    .replace(/ (?:who|that|which|whose|in an? (?:statement|interview|e?-?mail|note)|on \w+day)\b.*/, '');
  return role !== '' && role.length <= MAX_ROLE_LENGTH ? role : null;
}

export function findNames(text: string): NameMention[] {
  return [...text.matchAll(NAME_PATTERN)].map(({ index, groups = {} }) => {
    const { name = '', appositive } = groups;
    const words = name.replace(HONORIFIC_PATTERN, '').split(' ');
    return {
      text: name,
      start: index,
      surname: words.at(-1) ?? '',
      isSurnameOnly: words.length === 1,
      role: parseRole(appositive),
    };
  });
}

function indexPeople(article: ParsedArticle): Map<string, Person | null> {
  const mentions = article.prose.flatMap(({ text }) =>
    findNames(text).map((mention) => ({
      ...mention,
      name: mention.text.replace(TITLES_PATTERN, ''),
      textBefore: text.slice(0, mention.start),
      textAfter: text.slice(mention.start + mention.text.length),
    })),
  );
  const surnames = mentions
    .filter(({ text, name, textBefore, textAfter }) => {
      if (/\bthe $/i.test(textBefore)) return false;
      return name !== text || SPEECH_BEFORE_PATTERN.test(textBefore) || SPEECH_AFTER_PATTERN.test(textAfter);
    })
    .map(({ surname }) => surname);

  const personBySurname = new Map<string, Person | null>();
  for (const { text, name, surname, role, textBefore } of mentions) {
    const wordCount = name.split(' ').length;
    if (
      wordCount === 1 ||
      wordCount > MAX_NAME_WORD_COUNT ||
      !surnames.includes(surname) ||
      /\bthe $/i.test(textBefore)
    )
      continue;
    const person = personBySurname.get(surname);
    if (person === undefined) {
      personBySurname.set(surname, { name, titledName: TITLE_BOUNDARY_PATTERN.test(textBefore) ? text : name, role });
    } else if (person && !person.name.endsWith(name) && !name.endsWith(person.name)) {
      personBySurname.set(surname, null);
    }
  }
  return personBySurname;
}

const peopleByArticle = new WeakMap<ParsedArticle, Map<string, Person | null>>();

/** Returns the person whom `article` introduces with `surname`; null when there is none, or more than one. */
export function findPerson(article: ParsedArticle, surname: string): Person | null {
  const people = peopleByArticle.get(article) ?? indexPeople(article);
  peopleByArticle.set(article, people);
  return people.get(surname) ?? null;
}
