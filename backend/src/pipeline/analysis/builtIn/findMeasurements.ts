import { findQuantities, type Quantity } from '../text/findQuantities';
import { memoize } from '../text/memoize';
import type { ArticleSentence } from '../text/parseArticle';
import type { Token } from '../text/parseSentences';

const HEDGE_PATTERN =
  /(?:\b(?:at least|more than|fewer than|less than|as many as|as much as|up to|close to|an estimated|about|around|nearly|almost|roughly|approximately|over|under|some|just|only) )+$/i;
const LOWER_BOUND_PATTERN = /(?:more than|over) $/i;
const UPPER_BOUND_PATTERN = /(?:fewer than|less than|as many as|as much as|up to|under) $/i;
/** A part, an increment, a rate or an end of a range is not the quantity itself. */
const PARTIAL_BEFORE_PATTERN =
  /(?:\b(?:another|additional|further|extra|other|first|last|remaining|including|where|which \w+|between|from|of the|every|each)|\d\S* (?:to|and|or)|[\d-]) ?$/i;
const PARTIAL_AFTER_PATTERN =
  /^(?:[-–:]| (?:more|other|additional|extra|of (?:the|them|those|whom|which|its|their)|out of|in \d+|(?:to|or|and) \W?\d)\b)/i;
/** A unit does not say what is measured. */
const UNIT_NOUN_PATTERN =
  /^(?:second|minute|hour|day|week|month|quarter|year|decade|century|time|[ap]\.?m\.?|cent|point|dollar|euro|pound|foot|mile|(?:kilo)?met(?:er|re)|km|degree)$/;
/** Such a noun does not say what changed. */
const CHANGE_NOUN_PATTERN =
  /^(?:increase|rise|gain|growth|jump|hike|climb|fall|drop|decline|decrease|cut|rate|year|month|range)$/;
const LABEL_BY_MONEY_VERB = new Map([
  ['cost', 'cost'],
  ['fine', 'fine'],
  ['pay', 'amount paid'],
  ['raise', 'amount raised'],
]);
const PERSONAL_RELATIVE_PATTERN = /^(people|customers|workers|residents|patients) that/;
const PEOPLE_NOUN_PATTERN = /^(?:people|person)$/;
const TOLL_PATTERN = /\b(?:death toll|number of (?:dead|deaths))\b[^,.\d]{0,60}\b(?:to|at|of|reached|is) $/i;

const CLAUSE_ENDS = new Set(['PUNCT', 'CCONJ', 'SCONJ', 'NUM', 'PROPN']);
const MAX_CLAUSE_LENGTH = 60;

/** An amount with what it measures. Two measurements of one quantity have the same `key`. */
export interface Measurement {
  sentence: ArticleSentence;
  quantity: Quantity;
  key: string;
  /** Such as "people treated in hospital". */
  label: string;
  bound: 'lower' | 'upper' | null;
}

type Subject = Pick<Measurement, 'key' | 'label'>;

const joinTokens = (tokens: Token[]) =>
  tokens
    .map(({ text }) => text)
    .join(' ')
    .replaceAll(' - ', '-');

/** Returns the clause that `tokens` start with, or null when it is too long for a label or runs into a list. */
function readClause(tokens: Token[]): string | null {
  const length = tokens.findIndex(
    ({ text, partOfSpeech }) =>
      text !== '-' && (partOfSpeech === 'ADP' ? text !== 'of' : CLAUSE_ENDS.has(partOfSpeech)),
  );
  const clause = joinTokens(tokens.slice(0, length));
  const isCutShort = tokens[length]?.text === ',' && tokens[length + 1]?.partOfSpeech === 'NOUN';
  return clause.length <= MAX_CLAUSE_LENGTH && !isCutShort ? clause : null;
}

/** Reads "were treated in hospital" from the tokens that follow a noun phrase. `label` continues that phrase. */
function readPredicate(tokens: Token[]): Subject | null {
  const verbIndex = tokens.findIndex(({ partOfSpeech }) => partOfSpeech !== 'AUX' && partOfSpeech !== 'ADV');
  const [verb, particle, object] = tokens.slice(verbIndex);
  const isParticiple = /^(?:dead|missing)$/.test(verb?.text ?? '');
  const verbKey = isParticiple || verb?.partOfSpeech === 'VERB' ? verb?.term : null;
  if (verbKey && (isParticiple || tokens.slice(0, verbIndex).some(({ lemma }) => lemma === 'be'))) {
    const hasBareObject =
      /^(?:in|to)$/.test(particle?.text ?? '') && object?.partOfSpeech === 'NOUN' && object.text === object.lemma;
    return { key: verbKey, label: ` ${joinTokens(tokens.slice(verbIndex, verbIndex + (hasBareObject ? 3 : 1)))}` };
  }
  const key = verbKey ?? (tokens[0]?.lemma === 'have' ? 'have' : null);
  const clause = readClause(tokens);
  return key ? { key, label: clause ? ` that ${clause}` : '' } : null;
}

function readCountSubject({ nounTokens }: Quantity, tokensBefore: Token[], tokensAfter: Token[]): Subject | null {
  const noun = nounTokens.at(-1);
  if (!noun?.term || UNIT_NOUN_PATTERN.test(noun.lemma)) return null;
  const nounKey = PEOPLE_NOUN_PATTERN.test(noun.lemma) ? 'people' : nounTokens.map(({ term }) => term).join(' ');
  const nounLabel = joinTokens(nounTokens);

  const governingVerb = tokensBefore.at(-1);
  const predicate = readPredicate(tokensAfter.slice(nounTokens.length));
  if (predicate) {
    const label = `${nounLabel}${predicate.label}`.replace(PERSONAL_RELATIVE_PATTERN, '$1 who');
    return { key: `${nounKey} ${predicate.key}`, label };
  }
  if (governingVerb?.partOfSpeech !== 'VERB' || !governingVerb.term) return null;
  const verbText = governingVerb.text.replace(/^(kill|injur|wound)ing$/, '$1ed');
  return {
    key: `${nounKey} ${governingVerb.term}`,
    label: verbText.endsWith('ed') ? `${nounLabel} ${verbText}` : nounLabel,
  };
}

/** Reads "a $4 million fine", "a fine of $4 million" and "will cost $4 million". */
function readMoneySubject({ unit, nounTokens }: Quantity, tokensBefore: Token[]): Subject | null {
  const [noun, link] = tokensBefore.slice(-2);
  const verbLabel = LABEL_BY_MONEY_VERB.get(link?.lemma ?? '');
  if (verbLabel && nounTokens.length === 0) return { key: `${unit} ${link?.term}`, label: verbLabel };

  const followsNoun = noun?.partOfSpeech === 'NOUN' && /^(?:of|at)$/.test(link?.text ?? '');
  const labelTokens = nounTokens.length === 0 && followsNoun ? [noun] : nounTokens;
  const head = labelTokens.at(-1);
  if (!head?.term || CHANGE_NOUN_PATTERN.test(head.lemma)) return null;
  return { key: `${unit} ${head.term}`, label: joinTokens(labelTokens) };
}

export const findMeasurements = memoize((sentence: ArticleSentence): Measurement[] => {
  const { text, tokens } = sentence;
  return findQuantities(sentence).flatMap((quantity): Measurement[] => {
    const hedge = HEDGE_PATTERN.exec(text.slice(0, quantity.start))?.[0] ?? '';
    const textBefore = text.slice(0, quantity.start - hedge.length);
    const isYear = /^(?:19|20)\d\d$/.test(quantity.text);
    if (isYear || PARTIAL_BEFORE_PATTERN.test(textBefore) || PARTIAL_AFTER_PATTERN.test(text.slice(quantity.end)))
      return [];

    const tokensBefore = tokens.filter(({ end }) => end <= textBefore.length);
    const tokensAfter = tokens.filter(({ start }) => start >= quantity.end);
    let subject: Subject | null;
    if (TOLL_PATTERN.test(textBefore)) subject = { key: 'people die', label: 'deaths' };
    else if (quantity.unit) subject = readMoneySubject(quantity, tokensBefore);
    else subject = readCountSubject(quantity, tokensBefore, tokensAfter);

    const bound = LOWER_BOUND_PATTERN.test(hedge) ? 'lower' : UPPER_BOUND_PATTERN.test(hedge) ? 'upper' : null;
    return subject ? [{ sentence, quantity, bound, ...subject }] : [];
  });
});
