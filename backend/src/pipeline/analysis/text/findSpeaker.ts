import type { TextRange } from '@elsesaid/domain';
import type { Paragraph, ParsedArticle } from './parseArticle';
import { APPOSITIVE, findNames, findPerson, NAME, type Person, SPEECH_VERB } from './people';

const SOURCE_NOUN = String.raw`(?:spokes(?:man|woman|person)|officials?|company|agency|ministry|department|office|authority|group|board|bank|police|court|union|regulator|researchers|authors|resident|witness|president|minister|senator|governor|judge|lawyer)`;
const DESCRIPTION = String.raw`(?:[Aa]n?|[Tt]he|[Oo]ne) (?:[\p{L}.'’-]+ ){0,4}?${SOURCE_NOUN}\b(?! (?:for|of|\p{Lu}))`;
/** Such as "union leader ", before a name. */
const OCCUPATION = String.raw`(?:(?!${SPEECH_VERB} )[\p{L}.'’-]+ ){0,4}?(?!after |over |under |for )\p{Ll}+(?:er|or|ist|yst|ent|man|person|ary|ief|ive|ney) `;
const SUBJECT = String.raw`(?:[Ss]?[Hh]e\b|(?<description>${DESCRIPTION})|(?:${OCCUPATION}|the )?(?<name>${NAME})(?!['’]s|\p{L}))`;
const PARTY_OR_ROLE = String.raw`(?: \([^)]{1,20}\)|, [DRI]-[\p{L}. ]{2,15},|${APPOSITIVE},)?`;

/** `…,” said Okoro` and `…,” Okoro said` */
const FOLLOWING_ATTRIBUTION_PATTERNS = [
  new RegExp(
    String.raw`^[”"’'],? (?:said|says|added|wrote|explained|warned) ${SUBJECT}(?= ?[.,(]| (?:in|at|on|of|from|during|after|\w+day)\b|$)`,
    'u',
  ),
  new RegExp(String.raw`^[”"’'],? ${SUBJECT}${PARTY_OR_ROLE} (?:later |also |had |has )?${SPEECH_VERB}\b`, 'u'),
];
/** `Okoro told reporters: “…` */
const PRECEDING_ATTRIBUTION_PATTERN = new RegExp(
  String.raw`^(?:(?:In|On|At|Speaking|But) [^,]{1,80}, |But )?${SUBJECT}${PARTY_OR_ROLE} (?:later |also |had |has )?${SPEECH_VERB}(?: (?!that|he |she )[\p{L} ]{1,40})?[:,] [“"‘']$`,
  'u',
);
/** Text up to an opening quotation mark, whose only full stops are its last and those of abbreviations. */
const SINGLE_SENTENCE_END_PATTERN = /^(?:[^.]|(?<=\b\p{Lu}\w{0,2})\.)*\. .$/u;
const MAX_ANTECEDENT_DISTANCE = 2;

function describePerson({ name, titledName, role }: Person): string {
  return role && titledName === name ? `${name}, ${role.replace(/^(?:an?|the) /, '')}` : titledName;
}

/** Returns the only person named, outside quotations, in the nearest text before `offset` that names anyone. */
function findAntecedent(article: ParsedArticle, paragraph: Paragraph, offset: number): Person | null {
  const paragraphs = [...new Set(article.prose.map((sentence) => sentence.paragraph))];
  const index = paragraphs.indexOf(paragraph);
  for (const other of paragraphs.slice(Math.max(0, index - MAX_ANTECEDENT_DISTANCE), index + 1).reverse()) {
    const names = findNames(other === paragraph ? other.text.slice(0, offset) : other.text).filter(({ start }) =>
      other.quotations.every((range) => start < range.start || start >= range.end),
    );
    const people = new Set(
      names.map(({ surname }) => findPerson(article, surname)).filter((person) => person !== null),
    );
    const [firstName] = names;
    // The person must open the paragraph or follow its quotation; anyone else there could be the subject.
    if (firstName) return people.size === 1 ? findPerson(article, firstName.surname) : null;
    if (other !== paragraph && !/\bs?he\b/i.test(other.text)) return null;
  }
  return null;
}

/** Returns undefined when no attribution adjoins `range`, and null when its speaker cannot be identified. */
function readAttribution(article: ParsedArticle, paragraph: Paragraph, range: TextRange): string | null | undefined {
  const sentence = article.sentences.findLast((other) => other.paragraph === paragraph && other.start < range.start);
  const textAfter = paragraph.text.slice(range.end);
  const isSentenceEnd = paragraph.text.charAt(range.end - 1) === '.';
  const match =
    PRECEDING_ATTRIBUTION_PATTERN.exec(paragraph.text.slice(sentence?.start, range.start)) ??
    (isSentenceEnd ? null : FOLLOWING_ATTRIBUTION_PATTERNS.map((pattern) => pattern.exec(textAfter)).find(Boolean));
  if (!match?.groups) return undefined;

  const { description, name } = match.groups;
  if (description) return description.charAt(0).toUpperCase() + description.slice(1);
  const person = name
    ? findPerson(article, name.split(' ').at(-1) ?? '')
    : findAntecedent(article, paragraph, range.start);
  return person ? describePerson(person) : (name ?? null);
}

/** Returns who speaks the quotation at `range` of `paragraph`, when the text makes that certain. */
export function findSpeaker(article: ParsedArticle, paragraph: Paragraph, range: TextRange): string | null {
  const speaker = readAttribution(article, paragraph, range);
  if (speaker !== undefined) return speaker;

  // In `“One,” Okoro said. “Two.”` the second quotation continues the first.
  const previousRange = paragraph.quotations[paragraph.quotations.indexOf(range) - 1];
  const isContinuation =
    previousRange && SINGLE_SENTENCE_END_PATTERN.test(paragraph.text.slice(previousRange.end, range.start));
  return isContinuation ? (readAttribution(article, paragraph, previousRange) ?? null) : null;
}
