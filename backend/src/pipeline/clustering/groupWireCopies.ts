import { splitSearchWords } from '@elsesaid/domain';
import type { OutletReport } from './outletReport';

const MIN_TITLE_OVERLAP = 0.85;
// Two writers can arrive at the same short headline independently.
const MIN_COPIED_TITLE_WORD_COUNT = 6;
const COPIED_PASSAGE_WORD_COUNT = 14;

type ReportText = Pick<OutletReport, 'title' | 'description'>;

function listPassages(description: string | null): string[] {
  // Outlets quote the same statements independently, so quoted words are no evidence of copying.
  const words = splitSearchWords(description?.replace(/["“][^"”]*["”]?/g, ' ') ?? '');
  const startWords = words.slice(0, Math.max(0, words.length - COPIED_PASSAGE_WORD_COUNT + 1));
  return startWords.map((_, index) => words.slice(index, index + COPIED_PASSAGE_WORD_COUNT).join(' '));
}

function createFingerprint({ title, description }: ReportText) {
  return { titleWords: new Set(splitSearchWords(title)), passages: new Set(listPassages(description)) };
}
type Fingerprint = ReturnType<typeof createFingerprint>;

const countShared = (left: Set<string>, right: Set<string>) => [...left].filter((value) => right.has(value)).length;

function isCopy(left: Fingerprint, right: Fingerprint): boolean {
  const sharedWordCount = countShared(left.titleWords, right.titleWords);
  const titleOverlap = sharedWordCount / Math.max(left.titleWords.size, right.titleWords.size);
  if (sharedWordCount >= MIN_COPIED_TITLE_WORD_COUNT && titleOverlap >= MIN_TITLE_OVERLAP) return true;
  return countShared(left.passages, right.passages) > 0;
}

/** Groups the reports that share a headline or a long passage of their descriptions, in the order of `reports`. */
export function groupWireCopies<Report extends ReportText>(reports: Report[]): [Report, ...Report[]][] {
  const groups: { reports: [Report, ...Report[]]; fingerprints: Fingerprint[] }[] = [];
  for (const report of reports) {
    const fingerprint = createFingerprint(report);
    const group = groups.find(({ fingerprints }) => fingerprints.some((other) => isCopy(fingerprint, other)));
    group?.reports.push(report);
    group?.fingerprints.push(fingerprint);
    if (!group) groups.push({ reports: [report], fingerprints: [fingerprint] });
  }
  return groups.map((group) => group.reports);
}
