import { labelFraming } from '../analysis/framing/labelFraming';
import { extractStems } from './extractStems';

const MAX_HEADLINE_LENGTH = 130;

/** Titles that do not state the event on their own. */
const UNSUITABLE_TITLE_PATTERNS = [
  /\?|\.\.\.|…/,
  // Section labels, outlet names and ornaments.
  /^[A-Z]{5,}:|^Watch |[\p{So}\u2190-\u21ff]/u,
  /\||•|^(?:live|watch|video|opinion|analysis|explainer|exclusive|breaking|editorial|review)\b[^:]{0,10}:/i,
  /\blive(?: updates| blog|:)|[-–—] (?:live|video|as it happened)$/i,
  // Explainers, unmarked questions and first-person pieces.
  /^(?:How|Why|What|Who|Is|Are|Can|Could|Does|Should|Will|I|We)\b/,
  /^The \w+ (?:of|behind) /i,
  /\b(?:what (?:to|we|you need to) know|here['’]s)\b/i,
];

const isSuitable = (title: string) =>
  title.length <= MAX_HEADLINE_LENGTH && !UNSUITABLE_TITLE_PATTERNS.some((pattern) => pattern.test(title));
const isNeutral = (title: string) => labelFraming(title).framing === 'neutral';

/** Sorts by the cosine similarity to the other titles taken together; the earlier title wins a tie. */
function sortByCentrality(titles: string[]): string[] {
  const titleStems = titles.map((title) => ({ title, stems: [...new Set(extractStems(title))] }));
  const titleCounts = new Map<string, number>();
  for (const stem of titleStems.flatMap(({ stems }) => stems)) titleCounts.set(stem, (titleCounts.get(stem) ?? 0) + 1);
  const computeCentrality = (stems: string[]) =>
    stems.reduce((sum, stem) => sum + titleCounts.get(stem)! - 1, 0) / Math.sqrt(stems.length || 1);
  return titleStems
    .map(({ title, stems }) => ({ title, centrality: computeCentrality(stems) }))
    .sort((a, b) => b.centrality - a.centrality)
    .map(({ title }) => title);
}

/** Returns the most central neutral title, preferring one that states the event; `titles` must not be empty. */
export function selectHeadline(titles: string[]): string {
  const sortedTitles = sortByCentrality(titles);
  return (
    sortedTitles.find((title) => isSuitable(title) && isNeutral(title)) ??
    sortedTitles.find(isNeutral) ??
    sortedTitles[0]!
  );
}
