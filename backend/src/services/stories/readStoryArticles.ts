import type { Article } from '@elsesaid/domain';
import { compareByPublication } from '../../pipeline/clustering/outletReport';
import type { ServerServices } from '../../serverServices';
import { getArticles } from '../collections';
import { followMerges } from './followMerges';
import { readDocuments } from './readDocuments';
import { getStoryRecords } from './storyRecords';

/** Returns every article of the story that `storyId` stands for after merges, earliest first. */
export async function readStoryArticles(
  { firestore }: Pick<ServerServices, 'firestore'>,
  storyId: string,
): Promise<Article[]> {
  const record = await followMerges(getStoryRecords(firestore), storyId);
  const articles = await readDocuments(getArticles(firestore), record?.articleIds ?? []);
  return articles.sort(compareByPublication);
}
