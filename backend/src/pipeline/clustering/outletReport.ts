import type { Article } from '@elsesaid/domain';

// The limits keep a story with MAX_REPORT_COUNT outlets within one Firestore document.
const MAX_REPORT_COUNT = 250;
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

/** Returns each outlet's earliest report, earliest first. */
export function selectEarliestReports(reports: OutletReport[]): OutletReport[] {
  const reportsByOutletId = new Map<string, OutletReport>();
  for (const report of reports.toSorted(compareByPublication)) {
    if (!reportsByOutletId.has(report.outletId)) reportsByOutletId.set(report.outletId, report);
  }
  return [...reportsByOutletId.values()].slice(0, MAX_REPORT_COUNT);
}
