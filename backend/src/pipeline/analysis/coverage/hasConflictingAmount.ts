import { isSameWhenRounded } from '../text/amounts';
import { findQuantities, type Quantity } from '../text/findQuantities';
import type { Sentence } from '../text/parseSentences';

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
