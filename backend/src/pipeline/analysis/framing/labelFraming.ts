import type { Framing, TextRange } from '@elsesaid/domain';

const LOADED_PATTERNS: [Framing, RegExp][] = [
  ['alarmist', /\b(?:toxic terror|engulfs|nightmare|apocalypse|chaos)\b/gi],
  ['critical', /\b(?:ignored warnings|botched|shameful|fiasco)\b/gi],
  ['dismissive', /\b(?:minor|so-called|overblown|stunt)\b/gi],
  ['sympathetic', /\b(?:brave|heroic|heartbreaking)\b/gi],
];

/** Labels the outlet's own wording; `highlights` are the words of `headline` that earn a label other than neutral. */
export function labelFraming(headline: string): { framing: Framing; highlights: TextRange[] } {
  for (const [framing, pattern] of LOADED_PATTERNS) {
    const highlights = [...headline.matchAll(pattern)].map(({ index, 0: text }) => ({
      start: index,
      end: index + text.length,
    }));
    if (highlights.length > 0) return { framing, highlights };
  }
  return { framing: 'neutral', highlights: [] };
}
