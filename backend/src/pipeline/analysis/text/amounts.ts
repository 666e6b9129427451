import type { TextRange } from '@elsesaid/domain';

const UNIT_WORDS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUE_BY_WORD = new Map([
  ...UNIT_WORDS.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
]);
const SCALE_BY_WORD: Record<string, number> = {
  dozen: 12,
  hundred: 100,
  thousand: 1e3,
  k: 1e3,
  million: 1e6,
  m: 1e6,
  billion: 1e9,
  bn: 1e9,
  b: 1e9,
  trillion: 1e12,
  tn: 1e12,
};

const DIGITS = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const DIGITS_PATTERN = new RegExp(`^${DIGITS}$`);
const WORDS = `(?:(?:${TENS_WORDS.join('|')})-)?(?:${[...VALUE_BY_WORD.keys()].join('|')})\\b`;
const AMOUNT_PATTERN = new RegExp(
  String.raw`(?<currency>[$£€¥₹])?(?<![\p{L}\d])(?<number>${DIGITS}|${WORDS})` +
    String.raw`(?:[ -]?(?<scale>dozen|hundred|thousand|[mb]illion|trillion|[bt]n|(?<=[$£€¥₹][\d.,]+)[kmb])\b)?` +
    String.raw`(?<percent> ?%|[ -]per ?cent\b)?`,
  'giu',
);

export interface Amount extends TextRange {
  /** As written, such as "$4.2 billion". */
  text: string;
  value: number;
  /** A currency symbol, "%", or null for a plain number. */
  unit: string | null;
}

/** Parses digits ("2,000") or a number below one hundred in words ("twenty-five"). */
export function parseNumber(text: string): number | null {
  if (DIGITS_PATTERN.test(text)) return Number(text.replaceAll(',', ''));
  let sum = 0;
  for (const word of text.toLowerCase().split('-')) {
    const value = VALUE_BY_WORD.get(word);
    if (value === undefined) return null;
    sum += value;
  }
  return sum;
}

export function findAmounts(text: string): Amount[] {
  return [...text.matchAll(AMOUNT_PATTERN)].map(({ 0: amountText, index, groups = {} }) => {
    const { currency, number = '', scale = '', percent } = groups;
    const value = (parseNumber(number) ?? 0) * (SCALE_BY_WORD[scale.toLowerCase()] ?? 1);
    return {
      text: amountText,
      start: index,
      end: index + amountText.length,
      // toPrecision removes the binary error of products such as 4.1 * 1e9.
      value: Number(value.toPrecision(12)),
      unit: percent ? '%' : (currency ?? null),
    };
  });
}

/** Two significant digits hide at most this much. */
const MAX_ROUNDING_RATIO = 1.05;
/** A number that ends in zeros can stand for one that is this much larger or smaller. */
const MAX_ROUND_NUMBER_RATIO = 1.25;

function getPrecisionStep(value: number): number {
  const [mantissa = '', exponent = '0'] = value.toExponential().split('e');
  return 10 ** (Number(exponent) - mantissa.replace('.', '').length + 1);
}

/** True when the values are equal, or one could be the other rounded up or down. */
export function isSameWhenRounded(first: number, second: number): boolean {
  if (first === second) return true;
  const ratio = Math.max(first, second) / Math.min(first, second);
  if (ratio > MAX_ROUND_NUMBER_RATIO) return false;
  const [smallStep = 1, largeStep = 1] = [first, second].map(getPrecisionStep).sort((a, b) => a - b);
  if (smallStep === largeStep) return smallStep > 1 && ratio <= MAX_ROUNDING_RATIO;
  return Math.abs(first - second) < largeStep;
}
