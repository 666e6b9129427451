import type { Article, Outlet } from '@elsesaid/domain';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import type { ArticleText } from '../../pipeline/articleText/extractArticleText';
import type { ServerServices } from '../../serverServices';
import { getOutlets } from '../collections';
import { getCollection } from '../getCollection';

/** `articleTexts/{articleId}`: the outcome of one attempt to read an article's page. */
export interface ArticleTextDocument {
  /** Null when the page could not or may not be read. */
  text: ArticleText | null;
  /** The article's title at the time; a later edit of the title suggests that the text changed too. */
  title: string;
  readAt: number;
  expiresAt: Timestamp;
}

interface ArticleReading {
  article: Article;
  /** Undefined unless the outlet allows its pages to be read. */
  readableOutlet: Outlet | undefined;
  /** Undefined when the page has not been tried, or the result has expired. */
  textDocument: ArticleTextDocument | undefined;
}

export const getArticleTexts = (firestore: Firestore) => getCollection<ArticleTextDocument>(firestore, 'articleTexts');

export async function loadArticleReadings(
  { firestore, getCurrentTime }: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  articles: Article[],
): Promise<ArticleReading[]> {
  if (articles.length === 0) return [];
  const outletIds = [...new Set(articles.map(({ outletId }) => outletId))];
  const [outletSnapshots, textSnapshots] = await Promise.all([
    firestore.getAll(...outletIds.map((id) => getOutlets(firestore).doc(id))),
    firestore.getAll(...articles.map(({ id }) => getArticleTexts(firestore).doc(id))),
  ]);
  const outlets = new Map(outletSnapshots.map((snapshot) => [snapshot.id, snapshot.data() as Outlet | undefined]));
  return articles.map((article, index) => {
    const outlet = outlets.get(article.outletId);
    const textDocument = textSnapshots[index]?.data() as ArticleTextDocument | undefined;
    // A TTL policy deletes a document up to a day after it expires.
    const isCurrent = textDocument && textDocument.expiresAt.toMillis() > getCurrentTime();
    return {
      article,
      readableOutlet: outlet?.isFullTextAllowed ? outlet : undefined,
      textDocument: isCurrent ? textDocument : undefined,
    };
  });
}
