import type { DraftFigure } from '../analysisDraft';
import { isSameWhenRounded } from '../text/amounts';
import { findQuantities } from '../text/findQuantities';
import { memoize } from '../text/memoize';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import { computeTermShare } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { findMeasurements, type Measurement } from './findMeasurements';

const MIN_SHARED_CONTEXT = 0.4;
/** Values further apart than this measure different things. */
const MAX_VALUE_RATIO = 5;
const MAX_COMPARED_MEASUREMENT_COUNT = 40;
const CASUALTY_KEY_PATTERN = /^people (?:die|injur|miss|displac|evacu|hospit)$/;
const MAX_CASUALTY_PROSE_INDEX = 5;
const PERIOD_PATTERN =
  /\b(?:(?:19|20)\d\d|January|February|March|April|May|June|July|August|September|October|November|December|(?:last|next|this|a|per|each|every) (?:day|week|month|quarter|year)|(?<=\b(?:in|over|within) (?:\w+ ){1,3})(?:hours|days|weeks|months|years)|years ago|since(?! the)|previously|daily|annually)\b/g;

const listPeriods = memoize(({ text }: ArticleSentence) => [...new Set(text.match(PERIOD_PATTERN))].sort().join());
const listQuantities = memoize(({ prose }: ParsedArticle) => prose.flatMap(findQuantities));

function listNames({ tokens }: ArticleSentence): (string | null)[] {
  return tokens.filter(({ partOfSpeech, term }) => partOfSpeech === 'PROPN' && term !== null).map(({ term }) => term);
}

/** Sentences that both name places or people, and no common one, count different things. */
function hasDisjointNames(first: ArticleSentence, second: ArticleSentence): boolean {
  const [firstNames, secondNames] = [listNames(first), listNames(second)];
  return firstNames.length > 0 && secondNames.length > 0 && !firstNames.some((name) => secondNames.includes(name));
}

function hasSameContext(first: Measurement, second: Measurement): boolean {
  if (hasDisjointNames(first.sentence, second.sentence)) return false;
  if (listPeriods(first.sentence) !== listPeriods(second.sentence)) return false;
  // The casualties at the top of a report are those of its event, however the sentence runs.
  const isLeadingToll = ({ key, sentence }: Measurement) =>
    CASUALTY_KEY_PATTERN.test(key) && (sentence.proseIndex ?? 0) <= MAX_CASUALTY_PROSE_INDEX;
  if (isLeadingToll(first) && isLeadingToll(second)) return true;
  const shares = [
    computeTermShare(first.sentence, second.sentence.terms),
    computeTermShare(second.sentence, first.sentence.terms),
  ];
  return Math.max(...shares) >= MIN_SHARED_CONTEXT && Math.min(...shares) >= MIN_SHARED_CONTEXT / 2;
}

function isCompatible(first: Measurement, second: Measurement): boolean {
  const [low, high] = first.quantity.value < second.quantity.value ? [first, second] : [second, first];
  return isSameWhenRounded(low.quantity.value, high.quantity.value) || low.bound === 'lower' || high.bound === 'upper';
}

/** An article that also states the other value for the same noun treats the two as different quantities. */
function statesValueOf({ sentence }: Measurement, { quantity }: Measurement): boolean {
  return listQuantities(sentence.article).some(
    (other) =>
      other.unit === quantity.unit &&
      isSameWhenRounded(other.value, quantity.value) &&
      (other.unit !== null || other.nounTokens.at(-1)?.term === quantity.nounTokens.at(-1)?.term),
  );
}

function isDisagreement(first: Measurement, second: Measurement): boolean {
  const values = [first.quantity.value, second.quantity.value];
  return (
    Math.max(...values) <= MAX_VALUE_RATIO * Math.min(...values) &&
    first.sentence.article.source.outletId !== second.sentence.article.source.outletId &&
    !isCompatible(first, second) &&
    hasSameContext(first, second) &&
    !statesValueOf(first, second) &&
    !statesValueOf(second, first)
  );
}

/** Returns the measurements of one key by value, when every value disagrees with every other. */
function groupDisagreements(measurements: Measurement[]): Measurement[][] {
  const disputed = measurements.filter((first) => measurements.some((second) => isDisagreement(first, second)));
  const representatives: Measurement[] = [];
  for (const measurement of disputed) {
    if (representatives.every((other) => isDisagreement(measurement, other))) representatives.push(measurement);
  }
  return representatives.map((representative) =>
    measurements.filter(
      (other) => other.quantity.value === representative.quantity.value && hasSameContext(other, representative),
    ),
  );
}

function selectLabel(measurements: Measurement[]): string {
  return measurements.reduce((longest, { label }) => (label.length > longest.length ? label : longest), '');
}

/** `disputedSentences` state a value that a report no older than theirs contradicts. */
export function draftFigures({ articles }: ParsedStory): {
  figures: DraftFigure[];
  disputedSentences: Set<ArticleSentence>;
} {
  const measurementsByKey = new Map<string, Measurement[]>();
  for (const measurement of articles.flatMap(({ prose }) => prose.flatMap(findMeasurements))) {
    const earlierMeasurements = measurementsByKey.get(measurement.key)?.slice(1 - MAX_COMPARED_MEASUREMENT_COUNT) ?? [];
    measurementsByKey.set(measurement.key, [...earlierMeasurements, measurement]);
  }
  const disagreements = [...measurementsByKey.values()]
    .map(groupDisagreements)
    .filter((groups) => groups.length > 1)
    .sort((first, second) => second.flat().length - first.flat().length);

  const figures = disagreements.map((groups) => ({
    quantity: selectLabel(groups.flat()).replace(/^./, (letter) => letter.toUpperCase()),
    values: groups.map((group) => ({
      text: group[0]?.quantity.text ?? '',
      passages: group.map(({ sentence }) => ({ articleId: sentence.article.source.id, text: sentence.text })),
    })),
  }));
  const getLastTime = (group: Measurement[]) =>
    Math.max(...group.map(({ sentence }) => sentence.article.source.publishedAt));
  const disputedGroups = disagreements.flatMap((groups) =>
    groups.filter((group) => groups.some((other) => other !== group && getLastTime(other) > getLastTime(group))),
  );
  return { figures, disputedSentences: new Set(disputedGroups.flat().map(({ sentence }) => sentence)) };
}
