import type { Article } from '@elsesaid/domain';

const MAX_REPORT_COUNT = 250;
/** Leaves room for the article ids and search terms in a story's record, which Firestore limits to 1 MiB. */
const MAX_TOTAL_REPORT_BYTES = 880_000;
const MAX_DESCRIPTION_LENGTH = 240;
const MAX_RECENT_TITLE_COUNT = 2;

/** The article that represents an outlet in a story: the outlet's earliest. */
export type OutletReport = Pick<
  Article,
  'id' | 'outletId' | 'outlet' | 'title' | 'earlierTitles' | 'url' | 'publishedAt' | 'description' | 'feedCategory'
>;

export function createOutletReport(article: OutletReport): OutletReport {
  const { id, outletId, outlet, title, earlierTitles, url, publishedAt, description, feedCategory } = article;
  return {
    id,
    outletId,
    outlet,
    title,
    // The original title is always kept.
    earlierTitles: earlierTitles.filter(
      (_, index) => index === 0 || index >= earlierTitles.length - MAX_RECENT_TITLE_COUNT,
    ),
    url,
    publishedAt,
    description: description && [...description].slice(0, MAX_DESCRIPTION_LENGTH).join(''),
    feedCategory,
  };
}

/** Earliest first; the id breaks ties, so that every reader of a story picks the same article for an outlet. */
export function compareByPublication(left: OutletReport, right: OutletReport): number {
  return left.publishedAt - right.publishedAt || (left.id < right.id ? -1 : 1);
}

/** Returns each outlet's earliest report, earliest first, as far as the count and size limits allow. */
export function selectEarliestReports(reports: OutletReport[]): OutletReport[] {
  const reportsByOutletId = new Map<string, OutletReport>();
  let byteCount = 0;
  for (const report of reports.toSorted(compareByPublication)) {
    if (reportsByOutletId.has(report.outletId)) continue;
    byteCount += Buffer.byteLength(JSON.stringify(report));
    if (byteCount > MAX_TOTAL_REPORT_BYTES || reportsByOutletId.size === MAX_REPORT_COUNT) break;
    reportsByOutletId.set(report.outletId, report);
  }
  return [...reportsByOutletId.values()];
}
