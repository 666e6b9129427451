import { memoize } from './memoize';
import type { ParsedArticle } from './parseArticle';
import type { Sentence } from './parseSentences';

export const SPEECH_VERB = `(?:said|says|told|tells|added|adds|wrote|writes|tweeted|posted|stated|explained|warned|argued|noted|continued|declared|insisted|replied|responded|asked|recalled|announced|testified|claimed)`;

const HONORIFIC = String.raw`(?:Mrs?|Ms|Dr|Prof|Sir|Dame)\.?`;
const ABBREVIATED_TITLE = '(?:Mrs?|Ms|Dr|Prof|Sen|Rep|Gov|Gen|Lt|Col|Sgt|Capt|Adm|Rev)';
const TITLE = String.raw`(?:${ABBREVIATED_TITLE}\.?|Sir|Dame|President|Minister|Secretary|Senator|Representative|Governor|Leader|Speaker|Chair(?:man|woman)?|Director|General|Judge|Justice|Mayor|Chief|Chancellor|Commissioner|Ambassador|Counsel|Attorney|Sheriff|Professor|Officer|Executive|CEO)`;
const WEEKDAY = '(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day';
// No word may match two of the alternatives, or a long run of them would backtrack exponentially.
const NAME_WORD = String.raw`(?!(?:${WEEKDAY}|The|A|An|But|And|In|On|As|When|While|If|After|He|She|They|It|I|We)\b)(?:(?:\p{Lu}\.)+|${ABBREVIATED_TITLE}\.|(?:al-)?\p{Lu}(?:[\p{L}\d-]|['’](?!s\b)(?=\p{L}))*)`;
/** Capitalized words in a row, such as "Prime Minister Ana de Souza". */
export const NAME = String.raw`${NAME_WORD}(?: (?:(?:van|von|der|de|da|del|bin|al|of(?= (?:State|Defen[cs]e|Staff) \p{Lu})) )*${NAME_WORD})*`;
const ROLE_NOUN = String.raw`(?:CEO|chief|head|chair\w*|(?:co-?)?founder|president|minister|secretary|director|professor|spokes\w+|manager|officer|leader|partner|owner|author|editor|adviser|counsel|fellow|\w+ist|analyst)`;
/** A description set off after a name, such as ", a safety inspector". */
export const APPOSITIVE = String.raw`, (?=(?:an?|the) |(?!${SPEECH_VERB}|who|and|with|according)(?:[\p{L}.'’-]+ ){0,3}${ROLE_NOUN}\b(?! \p{Lu}))(?:[^,.;:“”"()]|(?<=\b\p{Lu})\.)+`;

const NAME_PATTERN = new RegExp(
  String.raw`(?=\p{Lu}|al-)(?<![\p{L}@#-])(?<name>${NAME})(?=(?<appositive>${APPOSITIVE})?)`,
  'gu',
);
const TITLES_PATTERN = new RegExp(String.raw`^(?:.* )?${TITLE}(?: of \w+)? `, 'u');
const HONORIFIC_PATTERN = new RegExp(`^${HONORIFIC} `, 'u');
const SPEECH_AFTER_PATTERN = new RegExp(
  String.raw`^(?:,[^,]{1,90},)? (?:has |had |also )?${SPEECH_VERB}\b|^, who\b`,
  'u',
);
const SPEECH_BEFORE_PATTERN = /[”"’'] (?:said|says) $/;
/** After such a word a title is complete; after "former" or "Canada's" it is not. */
const TITLE_BOUNDARY_PATTERN =
  /(?:^|[.,:”"] |\b(?:said|says|(?<!\b\p{Lu}\p{Ll}+ )and|but|that|by|with|to|from|after|when|as|But|And|After|When|As) )$/u;
/** In "Commissioner for Energy Ana Ruiz", the capitalized words start with the end of the title. */
const UNFINISHED_TITLE_PATTERN =
  /\b(?:commissioner|director|envoy|member|minister|rapporteur|representative|secretary|state) (?:of|for|on) $/i;
/** "Senate Republicans" is not the full name of "Republicans". */
const PARTY_MEMBERS_PATTERN = /^(?:Republican|Democrat|Conservative|Liberal)s$/;
const AFTER_ROLE_PATTERN = / (?:who|that|which|whose|in an? (?:statement|interview|e?-?mail|note)|on \w+day)\b.*/;
const MAX_NAME_WORD_COUNT = 4;
const MAX_ROLE_LENGTH = 70;

export interface Person {
  /** Without titles, such as "Helen Okoro". */
  name: string;
  /** As first introduced, such as "Fire Chief Helen Okoro". */
  titledName: string;
  /** Such as "a safety inspector". */
  role: string | null;
  /** False when the article uses the last word alone first, as it does for a company in a longer name. */
  isNamedInFullFirst: boolean;
}

interface NameMention {
  text: string;
  start: number;
  surname: string;
  /** True for "Okoro" and "Ms Okoro". */
  isSurnameOnly: boolean;
  role: string | null;
}

/** Shortens ", the head of research at the firm that made it" to "head of research at the firm". */
function parseRole(appositive = ''): string | null {
  const role = appositive.replace(/^, /, '').replace(AFTER_ROLE_PATTERN, '');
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

/** A sentence's first word is capitalized whether or not it belongs to a name, so it is skipped unless it is one. */
export function getNameSearchOffset({ tokens: [first] }: Sentence): number {
  return !first || first.partOfSpeech === 'PROPN' ? 0 : first.end;
}

function removeTitles(text: string, textBefore: string): string {
  const name = text.replace(TITLES_PATTERN, '');
  return name === text && UNFINISHED_TITLE_PATTERN.test(textBefore) ? name.split(' ').slice(-2).join(' ') : name;
}

function indexPeople(article: ParsedArticle): Map<string, Person | null> {
  const mentions = article.prose
    .flatMap((sentence) => {
      const offset = getNameSearchOffset(sentence);
      return findNames(sentence.text.slice(offset)).map(({ text, start, surname, isSurnameOnly, role }) => {
        const textBefore = sentence.text.slice(0, offset + start);
        const textAfter = sentence.text.slice(offset + start + text.length);
        return { text, surname, isSurnameOnly, role, name: removeTitles(text, textBefore), textBefore, textAfter };
      });
    })
    .filter(({ textBefore }) => !/\b[Tt]he $/.test(textBefore));
  const surnames = mentions
    .filter(
      ({ text, name, textBefore, textAfter }) =>
        name !== text || SPEECH_BEFORE_PATTERN.test(textBefore) || SPEECH_AFTER_PATTERN.test(textAfter),
    )
    .map(({ surname }) => surname)
    .filter((surname) => !PARTY_MEMBERS_PATTERN.test(surname));

  const personBySurname = new Map<string, Person | null>();
  for (const surname of new Set(surnames)) {
    const introductions = mentions.filter(
      (mention) =>
        mention.surname === surname && !mention.isSurnameOnly && mention.name.split(' ').length <= MAX_NAME_WORD_COUNT,
    );
    const first = introductions.find(({ name }) => name !== surname) ?? introductions[0];
    const isUnique = first && introductions.every(({ name }) => name.endsWith(first.name) || first.name.endsWith(name));
    if (!isUnique) {
      personBySurname.set(surname, null);
      continue;
    }
    const { name, role, text, textBefore } = first;
    personBySurname.set(surname, {
      name,
      role,
      titledName: TITLE_BOUNDARY_PATTERN.test(textBefore) ? text : name,
      isNamedInFullFirst: mentions.find((mention) => mention.surname === surname)?.isSurnameOnly === false,
    });
  }
  return personBySurname;
}

const getPeople = memoize(indexPeople);

export function isSurname(article: ParsedArticle, word: string): boolean {
  return getPeople(article).has(word);
}

/** Returns the person whom `article` introduces with `surname`; null when there is none, or more than one. */
export function findPerson(article: ParsedArticle, surname: string): Person | null {
  return getPeople(article).get(surname) ?? null;
}
