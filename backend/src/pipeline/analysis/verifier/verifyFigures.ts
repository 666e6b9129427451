import type { FigureDifference, FigureValue } from '@elsesaid/domain';
import type { DraftClaim, DraftFigure } from '../analysisDraft';
import { findAmounts, isSameWhenRounded } from '../text/amounts';
import { computeTermShare, parseClaim, type Sentence } from '../text/parseSentences';
import type { ParsedStory } from '../text/parseStory';
import { createPassage, locatePassages, MAX_PASSAGE_COUNT } from './passages';
import { hasOnlyKnownAmounts, hasOnlyKnownNames } from './verifyClaim';

const MAX_FIGURE_COUNT = 3;
const MAX_VALUE_COUNT = 4;
const MAX_QUANTITY_LENGTH = 80;

function verifyValue(
  draft: DraftClaim,
  quantity: Sentence,
  story: ParsedStory,
): (FigureValue & { unit: string | null }) | null {
  const [amount] = findAmounts(draft.text);
  if (!amount) return null;
  const mentions = locatePassages(draft.passages, story).flatMap((sentence) => {
    const stated = findAmounts(sentence.text).find(({ value, unit }) => value === amount.value && unit === amount.unit);
    const namesQuantity =
      computeTermShare(quantity, sentence.terms) > 0 &&
      hasOnlyKnownNames(quantity, [sentence.article]) &&
      hasOnlyKnownAmounts(quantity, [sentence]);
    return stated && namesQuantity ? [{ sentence, stated, source: sentence.article.source }] : [];
  });
  if (mentions.length === 0) return null;

  const times = mentions.map(({ source }) => source.publishedAt);
  const passages = mentions
    .filter(({ source }, index) => mentions.findIndex((other) => other.source.outletId === source.outletId) === index)
    .slice(0, MAX_PASSAGE_COUNT)
    .map(({ sentence, stated: { start, end } }) => createPassage(sentence, [{ start, end }]));
  return {
    amount: amount.value,
    unit: amount.unit,
    // Values are compared side by side, so a number in words is shown in digits.
    text: /\d/.test(amount.text) ? amount.text : `${amount.value.toLocaleString('en')}${amount.unit ?? ''}`,
    passages,
    firstPublishedAt: Math.min(...times),
    lastPublishedAt: Math.max(...times),
  };
}

function verifyFigure(draft: DraftFigure, story: ParsedStory): FigureDifference | null {
  if (draft.quantity.length > MAX_QUANTITY_LENGTH) return null;
  const quantity = parseClaim(draft.quantity);
  const verifiedValues = draft.values
    .map((value) => verifyValue(value, quantity, story))
    .filter((value) => value !== null);
  const values = verifiedValues
    .filter(({ unit }) => unit === verifiedValues[0]?.unit)
    .filter(
      ({ amount }, index, others) => others.findIndex((other) => isSameWhenRounded(other.amount, amount)) === index,
    )
    .slice(0, MAX_VALUE_COUNT)
    .sort((first, second) => first.firstPublishedAt - second.firstPublishedAt || first.amount - second.amount)
    .map(({ unit, ...value }) => value);
  const outletIds = new Set(values.flatMap(({ passages }) => passages.map(({ outletId }) => outletId)));
  return values.length > 1 && outletIds.size > 1 ? { quantity: quantity.text, values } : null;
}

/** Keeps the figures for which outlets state values that differ by more than rounding. */
export function verifyFigures(drafts: DraftFigure[], story: ParsedStory): FigureDifference[] {
  return drafts
    .map((draft) => verifyFigure(draft, story))
    .filter((figure) => figure !== null)
    .slice(0, MAX_FIGURE_COUNT);
}
