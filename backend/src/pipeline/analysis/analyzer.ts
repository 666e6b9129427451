import type { ReadDepth } from '@elsesaid/domain';

export interface SourceArticle {
  id: string;
  outletId: string;
  outlet: string;
  title: string;
  url: string;
  publishedAt: number;
  description: string | null;
  /** Paragraphs separated by blank lines; it is the whole article only when `readDepth` is `full`. */
  body: string | null;
  readDepth: ReadDepth;
  readAt: number;
}

export interface Analyzer {
  /** Stored as `Analysis.model`. */
  model: string;
  /** Resolves to an unvalidated draft. Rejects only on an outage, which is retried and flags nothing. */
  analyze(articles: SourceArticle[]): Promise<unknown>;
}
