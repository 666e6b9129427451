import { isSameWhenRounded } from '../text/amounts';
import { findQuantities, type Quantity } from '../text/findQuantities';
import type { Sentence } from '../text/parseSentences';

/** Smaller counts are too often incidental. */
const MIN_KEY_COUNT = 10;

function getMeasure({ unit, nounTokens }: Quantity): string | null {
  return unit ?? nounTokens.at(-1)?.term ?? null;
}

/** True when `passage` counts something that `claim` counts, and only with other values. */
export function hasConflictingAmount(claim: Sentence, passage: Sentence): boolean {
  const claimed = findQuantities(claim);
  return claimed.some((quantity) => {
    const measure = getMeasure(quantity);
    const stated = findQuantities(passage).filter((other) => measure !== null && getMeasure(other) === measure);
    return (
      stated.length > 0 && !stated.some((other) => claimed.some(({ value }) => isSameWhenRounded(value, other.value)))
    );
  });
}

/** True when the first half of `claim` turns on an amount, and none of `sentences` has it, even rounded. */
export function lacksKeyAmount(claim: Sentence, sentences: Sentence[]): boolean {
  const keyAmounts = findQuantities(claim).filter(
    ({ start, unit, value, nounTokens }) =>
      start < claim.text.length / 2 && (unit !== null || (value >= MIN_KEY_COUNT && nounTokens.length > 0)),
  );
  const hasAmount = (sentence: Sentence) =>
    findQuantities(sentence).some((other) => keyAmounts.some(({ value }) => isSameWhenRounded(value, other.value)));
  return keyAmounts.length > 0 && !sentences.some(hasAmount);
}
