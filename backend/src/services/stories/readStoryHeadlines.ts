import type { HeadlineEdit, OutletHeadline } from '@elsesaid/domain';
import { diffWords } from 'diff';
import type { OutletReport } from '../../pipeline/clustering/outletReport';
import type { ServerServices } from '../../serverServices';
import { followMerges } from './followMerges';
import { getStoryRecords } from './storyRecords';

function listEdits({ title, earlierTitles }: OutletReport): HeadlineEdit[] {
  return earlierTitles.map(({ title: earlierTitle, replacedAt }, index) => ({
    changedAt: replacedAt,
    parts: diffWords(earlierTitle, earlierTitles[index + 1]?.title ?? title).map(({ value, added, removed }) => ({
      text: value,
      change: added ? 'added' : removed ? 'removed' : 'kept',
    })),
  }));
}

/** Returns each outlet's headline, earliest first, in one read unless the story was merged; null when hidden or unknown. */
export async function readStoryHeadlines(
  { firestore }: Pick<ServerServices, 'firestore'>,
  storyId: string,
): Promise<{ storyId: string; headlines: OutletHeadline[] } | null> {
  const record = await followMerges(getStoryRecords(firestore), storyId);
  if (!record?.isPublished || record.isHidden) return null;
  const headlines = record.reports.map((report) => ({
    outletId: report.outletId,
    outlet: report.outlet,
    headline: report.title,
    articleUrl: report.url,
    publishedAt: report.publishedAt,
    edits: listEdits(report),
  }));
  return { storyId: record.id, headlines };
}
