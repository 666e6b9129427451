import type { Article, ReadDepth } from '@elsesaid/domain';
import type { SourceArticle } from '../../pipeline/analysis/analyzer';
import type { ServerServices } from '../../serverServices';
import { type ArticleTextDocument, loadArticleReadings } from './articleTextDocuments';

function getReadDepth(article: Article, textDocument: ArticleTextDocument | undefined): ReadDepth {
  // Text that was read under an earlier title may lack what the outlet has since added.
  if (textDocument?.text?.isComplete && textDocument.title === article.title) return 'full';
  return textDocument?.text || article.description ? 'excerpt' : 'headline';
}

/** Returns `articles`, in order, with the text that is stored for each. */
export async function readSourceArticles(
  services: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  articles: Article[],
): Promise<SourceArticle[]> {
  const readings = await loadArticleReadings(services, articles);
  return readings.map(({ article, readableOutlet, textDocument }) => {
    const { id, outletId, outlet, title, url, publishedAt, description } = article;
    const usableDocument = readableOutlet && textDocument;
    return {
      id,
      outletId,
      outlet,
      title,
      url,
      publishedAt,
      description,
      body: usableDocument?.text?.body ?? null,
      readDepth: getReadDepth(article, usableDocument),
      readAt: usableDocument?.readAt ?? article.firstSeenAt,
    };
  });
}
